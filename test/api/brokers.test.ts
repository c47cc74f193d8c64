import { userService } from '@tidebell/server/services/user.service';
import { afterAll, expect, test } from 'vitest';
import { simulateOrderBooks } from '../../dev/server/content/order-books';
import { hk, marketOf } from '../support/market';
import { startTestServer } from '../support/server';

const first = await startTestServer({ now: hk('2026-11-03 10:00') });
const second = await startTestServer({ database: first.database, clock: first.clock });
afterAll(() => second.stop().then(first.stop));
const { list, feedAll } = marketOf(first);
const user = await first.signUp();
await list('0001.HK', '0002.HK', '0003.HK', '0004.HK', '0005.HK', '0006.HK', '0700.HK', 'HSI.IDX', 'AAPL');

const level = (symbol, side, rank, price, more = {}) => ({ symbol, side, level: rank, price, brokerIds: [], ...more });
const pricesOf = (levels) => levels.map(({ side, price }) => `${side} ${price}`).join(', ');
const bookOf = async (symbol) => pricesOf(await user.data('get', `/brokers/${symbol}`));
const heard = (socket) => socket.received('depth').map(({ symbol, levels }) => `${symbol}: ${pricesOf(levels)}`);

test('ten levels a side come best first, with seats in queue order and the names that are known', async () => {
  const ranks = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  const book = [
    ...ranks.map((rank) => level('0700.HK', 'bid', rank, 601 - rank)),
    ...ranks.map((rank) => level('0700.HK', 'ask', rank, 600 + rank, { size: rank * 100 })),
  ];
  await feedAll('seats', [
    { id: '0123', name: 'Old name' },
    { id: 123, name: 'A broker', nameZh: '某證券' },
  ]);
  await feedAll(
    'depth',
    [{ ...book[0], symbol: 'HK.00700', brokerIds: [123, '4567', '0123'] }, ...book.slice(1)].reverse(),
  );

  const named = { id: '0123', name: 'A broker', nameZh: '某證券' };
  const brokers = [named, { id: '4567', name: null, nameZh: null }, named];
  expect(await user.data('get', '/brokers/700')).toMatchObject([
    { ...book[0], size: null, brokerIds: ['0123', '4567', '0123'], brokers, ts: hk('2026-11-03 10:00') },
    ...book.slice(1),
  ]);
});

test('a side is replaced whole, never by an older one, and can be emptied', async () => {
  await feedAll('depth', [level('1', 'bid', 1, 50), level('1', 'bid', 2, 49.95), level('1', 'ask', 1, 50.05)]);
  await feedAll('depth', [level('1', 'bid', 1, 49.9000015)]);
  await feedAll('depth', [level('1', 'bid', 1, 48, { ts: hk('2026-11-03 09:59') })]);
  expect(await bookOf('1')).toBe('bid 49.9, ask 50.05');
  await feedAll('depth', [level('1', 'ask', 1, 0)]);
  expect(await bookOf('1')).toBe('bid 49.9');
});

test('a bad record is refused with its reason, and the rest go on', async () => {
  const { accepted, rejected } = await first.feed('depth', [
    level('2', 'bid', 1, 10),
    level('2', 'bid', 11, 9),
    level('2', 'ask', 1, undefined),
    level('2', 'ask', 1, 11, { brokerIds: ['<b>'] }),
    level('2', 'ask', 1, 11, { ts: hk('2026-11-03 11:00') }),
    level('AAPL', 'bid', 1, 200),
    level('9999', 'bid', 1, 1),
  ]);
  const reasons = [/^level/, /^price/, /^brokerIds.0/, /future/, /no broker queue/, /Unknown symbol/];
  expect(rejected).toEqual(
    reasons.map((reason, index) => ({ index: index + 1, reason: expect.stringMatching(reason) })),
  );
  expect([accepted, await bookOf('2')]).toEqual([1, 'bid 10']);
  expect((await first.feed('seats', [{ id: 1, name: ' ' }])).rejected).toEqual([
    { index: 0, reason: 'name: Expected a name' },
  ]);
});

test('only what trades in Hong Kong has a queue', async () => {
  const replies = await Promise.all(['AAPL', 'HSI', '9999'].map((symbol) => user.get(`/brokers/${symbol}`)));
  expect(replies.map(({ body }) => body.error)).toEqual(['NOT_FOUND', 'NOT_FOUND', 'UNKNOWN_SYMBOL']);
});

test('a socket follows one book, whichever server the feed posts to', async () => {
  const socket = await second.connect(user.accessToken);
  expect(await socket.emitWithAck('followDepth', '3')).toEqual({ ok: true, data: '0003.HK' });
  await expect.poll(() => heard(socket)).toEqual(['0003.HK: ']);
  await feedAll('depth', [level('3', 'bid', 1, 30)]);
  await expect.poll(() => heard(socket)).toHaveLength(2);

  socket.emit('followDepth', '2');
  socket.emit('followDepth', '4');
  await expect.poll(() => heard(socket).at(-1)).toBe('0004.HK: ');
  const before = heard(socket);
  await feedAll('depth', [level('2', 'bid', 1, 21), level('3', 'bid', 1, 31), level('4', 'bid', 1, 41)]);
  await expect.poll(() => heard(socket)).toEqual([...before, '0004.HK: bid 41']);
  expect(before[1]).toBe('0003.HK: bid 30');
});

test('without real-time Hong Kong prices there is no queue, by route or by socket', async () => {
  const member = await first.signUp();
  const earlier = await second.connect(member.accessToken);
  await earlier.emitWithAck('followDepth', '5');
  await userService(first.context).update(member.user.id, { realtimeMarkets: ['US'] });
  await expect.poll(() => earlier.connected).toBe(false);

  const sockets = await Promise.all([undefined, member.accessToken, user.accessToken].map(second.connect));
  const replies = await Promise.all(sockets.map((socket) => socket.emitWithAck('followDepth', '5')));
  expect(replies.map(({ error }) => error)).toEqual(['UNAUTHENTICATED', 'REALTIME_REQUIRED', undefined]);
  await feedAll('depth', [level('5', 'bid', 1, 50)]);
  await expect
    .poll(() => sockets.map((socket) => heard(socket).at(-1)))
    .toEqual([undefined, undefined, '0005.HK: bid 50']);

  expect((await first.guest.get('/brokers/5')).status).toBe(401);
  expect((await member.get('/brokers/5')).body.error).toBe('REALTIME_REQUIRED');
});

test("the simulated book steps by the exchange's ticks, which widen above 100", async () => {
  await simulateOrderBooks(first.context);
  await feedAll('quotes', [{ symbol: '6', ts: hk('2026-11-03 10:00'), last: 99.95 }]);
  await expect.poll(() => bookOf('6')).toMatch(/^bid 99.95, bid 99.9, .*bid 99.5, ask 100, ask 100.1, .*ask 100.9$/);
});
