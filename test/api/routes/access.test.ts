import { afterAll, expect, test } from 'vitest';
import { FEED_KEY } from '../../support/callers';
import { SAMPLES } from '../../support/routes/samples';
import { ENDPOINTS, send } from '../../support/routes/send';
import { ALL_RIGHTS, DELAYED, EDITOR, PREMIUM, startWorld } from '../../support/routes/world';

const world = await startWorld();
afterAll(world.stop);

const [OK, EMPTY, SIGN_IN, PAY, LIVE] = ['ok', 'empty', 'UNAUTHENTICATED', 'PREMIUM_REQUIRED', 'REALTIME_REQUIRED'];
const [HIDDEN, FORBIDDEN] = ['NOT_FOUND', 'FORBIDDEN'];
const STATUSES = { [SIGN_IN]: 401, PURCHASE_REFUSED: 402, [PAY]: 403, [LIVE]: 403, [FORBIDDEN]: 403, [HIDDEN]: 404 };

/** `delayed` is a subscriber without real-time prices. `stranger` has every right, but asks about another's things. */
const CALLERS = ['guest', 'free', 'premium', 'editor', 'delayed', 'stranger', 'feed'];
const OUTCOMES = {
  open: [OK, OK, OK, OK, OK, OK, OK],
  everyone: [OK, OK, OK, OK, OK, OK, SIGN_IN],
  premium: [PAY, PAY, OK, PAY, OK, OK, SIGN_IN],
  members: [SIGN_IN, OK, OK, OK, OK, OK, SIGN_IN],
  subscribers: [SIGN_IN, PAY, OK, PAY, OK, OK, SIGN_IN],
  realTime: [SIGN_IN, OK, OK, OK, LIVE, OK, SIGN_IN],
  realTimeSubscribers: [SIGN_IN, PAY, OK, PAY, LIVE, OK, SIGN_IN],
  ownList: [SIGN_IN, OK, OK, OK, OK, EMPTY, SIGN_IN],
  // Alerts watch real-time prices, so they rest while their owner has none.
  ownEvents: [SIGN_IN, OK, OK, OK, EMPTY, EMPTY, SIGN_IN],
  owner: [SIGN_IN, OK, OK, OK, OK, HIDDEN, SIGN_IN],
  realTimeOwner: [SIGN_IN, OK, OK, OK, LIVE, HIDDEN, SIGN_IN],
  premiumOwner: [SIGN_IN, PAY, OK, PAY, OK, HIDDEN, SIGN_IN],
  unlisted: [HIDDEN, OK, OK, OK, OK, HIDDEN, SIGN_IN],
  unlistedPremium: [HIDDEN, PAY, OK, PAY, OK, HIDDEN, SIGN_IN],
  buyer: [SIGN_IN, OK, OK, OK, OK, 'PURCHASE_REFUSED', SIGN_IN],
  editors: [SIGN_IN, FORBIDDEN, FORBIDDEN, OK, FORBIDDEN, OK, SIGN_IN],
  feed: [SIGN_IN, SIGN_IN, SIGN_IN, SIGN_IN, SIGN_IN, SIGN_IN, OK],
};
const RIGHTS = { premium: PREMIUM, editor: EDITOR, delayed: { ...PREMIUM, ...DELAYED } };
const UNPAID = ['guest', 'free', 'editor', 'feed'];

async function call({ route, prepare }, caller) {
  const owner = await world.member(RIGHTS[caller]);
  const { accessToken } = caller === 'stranger' ? await world.member(ALL_RIGHTS) : owner;
  const token = { guest: '', feed: FEED_KEY }[caller] ?? accessToken;
  return { owner, reply: await send(world.server.url, route, await prepare(world, owner), token) };
}

const outcomeOf = ({ error, data }) => error ?? data?.rejected?.[0]?.reason ?? (data?.length === 0 ? EMPTY : OK);

const objectsIn = (value) => (value instanceof Object ? [value, ...Object.values(value).flatMap(objectsIn)] : []);

const DIAGNOSIS_PARTS = ['technical', 'capitalFlow', 'chance', 'factors', 'marketRank', 'scoreHistory', 'outOfSample'];

function isPremiumData(part) {
  const ofPremiumIndicator = ['trading-king', 'six-dimension'].includes(part.indicatorId);
  if (ofPremiumIndicator) return 'ts' in part || part.monitoring?.value != null || part.monitoring?.readings.length > 0;
  if (part.error === PAY) return Object.keys(part.details ?? {}).some((key) => key !== 'hitCount');
  if ('shortTrend' in part && 'score' in part) return true;
  return part.strategyId === 'dual-trend' || DIAGNOSIS_PARTS.some((key) => key in part);
}

test('every route has a sample request', () => {
  expect(new Set(SAMPLES.map(({ route }) => route))).toEqual(new Set(ENDPOINTS.keys()));
});

test.for(SAMPLES.map((sample) => [sample.name, sample]))('%s', async ([, sample]) => {
  const { response, status = 200 } = ENDPOINTS.get(sample.route);
  for (const [column, caller] of CALLERS.entries()) {
    const { owner, reply } = await call(sample, caller);
    const expected = OUTCOMES[sample.audience][column];
    expect
      .soft([outcomeOf(reply), reply.status], `${caller}: ${reply.message}`)
      .toEqual([expected, STATUSES[expected] ?? status]);
    // Parsing drops what the schema does not name, so this also finds fields that slipped out.
    if (reply.ok) expect(reply.data, caller).toEqual(response.parse(reply.data));
    if (UNPAID.includes(caller)) expect(objectsIn(reply).filter(isPremiumData), caller).toEqual([]);
    if (caller === 'stranger' && sample.audience !== 'open') expect(reply.text).not.toContain(owner.user.id);
  }
});

test.for([
  'GET /diagnosis/:symbol',
  'GET /report-card',
  'GET /screens/:id/results, dual trend',
  'GET /indicators/:id/series, Trading King',
  'GET /alerts/:id, Trading King',
])("the search for premium data does find it in a subscriber's %s", async (wanted) => {
  const { reply } = await call(
    SAMPLES.find(({ name }) => name === wanted),
    'premium',
  );
  expect(objectsIn(reply).some(isPremiumData)).toBe(true);
});
