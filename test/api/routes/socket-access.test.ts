import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { alertEventSchema, brokerEndpoints, quoteSchema, readingEndpoints } from '@tidebell/shared';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { PROJECT } from '../../support/admin';
import { FEED_KEY } from '../../support/callers';
import { bar, hk, marketOf } from '../../support/market';
import { CLIENT_EVENTS } from '../../support/routes/events';
import { BOOK, published } from '../../support/routes/samples/content';
import { fireAlerts } from '../../support/routes/samples/rules';
import { ALL_RIGHTS, createMember, DELAYED, EDITOR, PREMIUM, STOCK, TODAY } from '../../support/routes/world';
import { startTestServer } from '../../support/server';

const server = await startTestServer({ now: hk(`${TODAY} 10:30:30`) });
const { feedAll, list } = marketOf(server);
const member = (rights) => createMember(server.context, server.url, rights);
afterAll(server.stop);

const RIGHTS = {
  free: {},
  premium: PREMIUM,
  editor: EDITOR,
  delayed: { ...PREMIUM, ...DELAYED },
  stranger: ALL_RIGHTS,
};
const MEMBERS = Object.keys(RIGHTS);
const EVERYONE = ['guest', ...MEMBERS];
const REAL_TIME = ['free', 'premium', 'editor', 'stranger'];

const REFUSALS = {
  subscribe: {},
  unsubscribe: {},
  followDepth: { guest: 'UNAUTHENTICATED', delayed: 'REALTIME_REQUIRED' },
};

/** The event, which of its kind, how to tell that one, and who hears it. */
const HEARD = [
  ['quote', 'of this moment', (quote) => quoteSchema.parse(quote).last === 51, REAL_TIME],
  ['quote', 'from 15 minutes ago', (quote) => quote.last === 50 && quote.delayed, ['guest', 'delayed']],
  ['depth', 'of a followed book', ({ levels }) => brokerEndpoints.queue.response.parse(levels).length > 0, REAL_TIME],
  ['alertEvent', "of the free user's alert", (event) => alertEventSchema.parse(event), ['free']],
  ['post', 'just published', (post) => readingEndpoints.posts.response.parse([post]), MEMBERS],
  ['contentChanged', 'for topics', (kind) => kind === 'topics', MEMBERS],
  ['contentChanged', 'for reports', (kind) => kind === 'reports', MEMBERS],
  ['contentChanged', 'for briefings', (kind) => kind === 'briefings', EVERYONE],
];

const [members, sockets] = [{}, {}];
const hearersOf = (event, isIt) => EVERYONE.filter((caller) => sockets[caller].received(event).some(isIt));

beforeAll(async () => {
  await list(STOCK);
  await feedAll('bars', [bar(STOCK, hk(`${TODAY} 10:14`), 50), bar(STOCK, hk(`${TODAY} 10:29`), 50.5)]);
  for (const caller of MEMBERS) members[caller] = await member(RIGHTS[caller]);
  for (const caller of EVERYONE) {
    sockets[caller] = await server.connect(members[caller]?.accessToken);
    for (const [event, payload] of Object.entries(CLIENT_EVENTS)) await sockets[caller].emitWithAck(event, payload);
  }

  await feedAll('quotes', [{ symbol: STOCK, ts: hk(`${TODAY} 10:30:30`), last: 51 }]);
  await feedAll('depth', BOOK);
  await fireAlerts({ server, size: { items: 1 }, owner: members.free });
  for (const kind of ['posts', 'topics', 'reports', 'briefings']) await published(kind)({ member });
  await vi.waitUntil(() => HEARD.every(([event, , isIt]) => hearersOf(event, isIt).length > 0), 20_000);
  // Each has been sent by now, so a round trip brings in whatever else is on its way to a socket.
  for (const socket of Object.values(sockets)) await socket.emitWithAck('unsubscribe', []);
});

test('the tables name every event that a gateway takes or sends', () => {
  const folder = path.join(PROJECT, 'packages/server/src/realtime');
  const source = readdirSync(folder)
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .join('');
  const namesIn = (call) => new Set(Array.from(source.matchAll(call), ([, name]) => name));
  expect(namesIn(/socket\.on\(\s*'(?!disconnect|error)(\w+)'/g)).toEqual(new Set(Object.keys(CLIENT_EVENTS)));
  expect(namesIn(/\.emit\(\s*'(\w+)'/g)).toEqual(new Set(HEARD.map(([event]) => event)));
});

test('the feed key opens no socket', () => expect(server.connect(FEED_KEY)).rejects.toThrow('UNAUTHENTICATED'));

test.for(Object.entries(CLIENT_EVENTS))('who may send %s', async ([event, payload]) => {
  const refusals = {};
  for (const caller of EVERYONE) refusals[caller] = (await sockets[caller].emitWithAck(event, payload)).error;
  expect(refusals).toEqual(REFUSALS[event]);
});

test.for(HEARD)('who hears %s %s', ([event, , isIt, audience]) => {
  expect(hearersOf(event, isIt)).toEqual(audience);
});
