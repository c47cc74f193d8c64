import { isDeepStrictEqual } from 'node:util';
import { dailyService } from '@tidebell/server/services/diagnosis/daily.service';
import { afterAll, expect, test } from 'vitest';
import { bar, hk, marketOf, minutes } from '../../support/market';
import { SAMPLES } from '../../support/routes/samples';
import { ENDPOINTS, send } from '../../support/routes/send';
import { ALL_RIGHTS, DELAYED, INDICES, startWorld, TODAY } from '../../support/routes/world';

const world = await startWorld();
const { server } = world;
const { feedAll } = marketOf(server);
afterAll(world.stop);

/** Each request that changes nothing, ready to be sent again and again. */
async function readsAs(rights) {
  const reads = [];
  for (const { name, route, prepare } of SAMPLES) {
    const { method, rate } = ENDPOINTS.get(route);
    if (method !== 'get' && rate !== 'compute') continue;
    // Its averages over every stock and years of days move with each close, but hold no price.
    if (route === 'GET /report-card') continue;
    const owner = await world.member(rights);
    reads.push({ name, route, request: await prepare(world, owner), token: rights && owner.accessToken });
  }
  return reads;
}

const READS = {
  guest: await readsAs(undefined),
  delayed: await readsAs({ ...ALL_RIGHTS, ...DELAYED }),
  live: await readsAs(ALL_RIGHTS),
};

/** The real-time user reads first, so that whatever the server keeps in memory holds the newest prices. */
async function readEverything() {
  await server.restart();
  const replies = { live: {}, guest: {}, delayed: {} };
  for (const [caller, ofCaller] of Object.entries(replies)) {
    for (const { name, route, request, token } of READS[caller]) {
      ofCaller[name] = JSON.parse((await send(server.url, route, request, token)).text);
    }
  }
  return replies;
}

const eachSymbol = (recordsOf) => [...world.symbols, ...INDICES].flatMap(recordsOf);

/**
 * Plays the last 15 minutes twice, as a boom and as a crash. A reply that is the same after both tells nothing of those
 * minutes, not even through an average or a rank. Gives the names of the replies that differ in real time.
 */
async function expectNoTraceOf(playLastMinutes) {
  await playLastMinutes(400);
  const boom = await readEverything();
  await playLastMinutes(4);
  const crash = await readEverything();
  const differing = (caller) =>
    Object.keys(boom[caller]).filter((name) => !isDeepStrictEqual(boom[caller][name], crash[caller][name]));
  expect.soft({ guest: differing('guest'), delayed: differing('delayed') }).toEqual({ guest: [], delayed: [] });
  return differing('live');
}

const PRICED = [
  'GET /quotes',
  'GET /candles',
  'GET /markets/movers',
  'GET /watchlist',
  'GET /alerts',
  'GET /topics',
  'POST /screens/run, minutes',
];

test('while the market trades, the last 15 minutes reach only those with real time', async () => {
  const live = await expectNoTraceOf(async (price) => {
    await feedAll(
      'bars',
      eachSymbol((symbol) => minutes(symbol, hk(`${TODAY} 10:15`), 15, () => price)),
    );
    for (const time of ['10:15:31', '10:30:30']) {
      await feedAll(
        'quotes',
        eachSymbol((symbol) => ({ symbol, ts: hk(`${TODAY} ${time}`), last: price })),
      );
    }
  });
  expect(live).toEqual(expect.arrayContaining(PRICED));
});

test('so does the close, with the diagnoses and screens made from it', async () => {
  server.clock.set(hk(`${TODAY} 16:13`));
  const live = await expectNoTraceOf(async (price) => {
    await feedAll(
      'bars',
      eachSymbol((symbol) => minutes(symbol, hk(`${TODAY} 15:58`), 2, () => price)),
    );
    await feedAll(
      'bars',
      eachSymbol((symbol, number) => bar(symbol, TODAY, price + number, 9e6, 'day')),
    );
    await dailyService(server.context).run('HK');
  });
  expect(live).toEqual(expect.arrayContaining(['GET /candles', 'GET /diagnosis/:symbol/summary', 'GET /screens']));
});
