import { sessionCloseService } from '@tidebell/server/services/market/session-close.service';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { above, below, when } from '../support/alerts/investor';
import { startRelay } from '../support/alerts/relay';
import { startTestServer } from '../support/server';
import { newScene } from './scene';

let server, second, relay;

beforeAll(async () => {
  relay = await startRelay();
  server = await startTestServer({ now: '2026-01-01T00:00:00Z', settings: relay.settings });
  second = await startTestServer({ database: server.database, clock: server.clock, settings: relay.settings });
});
afterAll(() => second.stop().then(server.stop).then(relay.stop));

/** Rules that hold on one bar each, in whatever order the bars come. */
const orderFree = (symbol) => [
  [above(symbol, 17, { repeat: 'daily' }), [9]],
  [below(symbol, 8), [7]],
  [
    when(symbol, [{ field: 'close', op: 'between', value: 11, value2: 11, interval: '1m' }], { repeat: 'everySignal' }),
    [2],
  ],
  [when(symbol, [{ field: 'high', op: 'gt', value: 14, interval: '5m' }], { repeat: 'everySignal' }), [5]],
];

test('two servers given the same bars tell a socket at either of each event once', async () => {
  const scene = await newScene(server, relay);
  const sockets = await Promise.all([server, second].map((each) => each.connect(scene.investor.accessToken)));
  scene.wait('Mon 10:10');
  for (const minute of scene.tape) await Promise.all([server, second].map((each) => each.feed('bars', [minute])));

  await scene.expectEachEventOnce();
  const ids = (events) => events.map(({ id }) => id).sort();
  const recorded = ids(await scene.investor.events());
  for (const socket of sockets) await expect.poll(() => ids(socket.received('alertEvent'))).toEqual(recorded);
});

test('two servers that take the minutes in turn', async () => {
  const scene = await newScene(server, relay);
  scene.wait('Mon 10:10');
  for (const [turn, minute] of scene.tape.entries()) await [server, second][turn % 2].feed('bars', [minute]);
  await scene.expectEachEventOnce();
});

test('two servers given different minutes at once', async () => {
  const scene = await newScene(server, relay, { watches: orderFree });
  scene.wait('Mon 10:10');
  await Promise.all(scene.tape.map((minute, turn) => [server, second][turn % 2].feed('bars', [minute])));
  await scene.expectEachEventOnce();
});

test.each([
  ['a period', 'Mon 10:00', 3, 'Mon 10:40'],
  ['the morning', 'Mon 11:50', 8, 'Mon 12:40'],
])('an outage across the end of %s closes nothing, and the backlog then fires', async (_end, start, sent, back) => {
  const scene = await newScene(server, relay, { start });
  await scene.play(scene.tape.slice(0, sent));
  scene.wait(back);
  await sessionCloseService(server.context).closeDue();
  await scene.play(scene.tape.slice(sent));
  await scene.expectEachEventOnce();
});

test('bars repeated, within a batch and across batches', async () => {
  const scene = await newScene(server, relay);
  for (const sent of [3, 5, 5, 8, 10, 10]) await scene.play([...scene.tape.slice(0, sent), scene.tape[sent - 1]]);
  await scene.expectEachEventOnce();
});

test('a batch in reverse is judged in time order', async () => {
  const scene = await newScene(server, relay);
  await scene.play(scene.tape.toReversed());
  await scene.expectEachEventOnce();
});

test('bars that come one by one, out of order and hours late', async () => {
  const scene = await newScene(server, relay, { watches: orderFree });
  scene.wait('Mon 15:00');
  for (const minute of [8, 1, 9, 0, 5, 3, 7, 2, 6, 4]) await scene.play([scene.tape[minute]]);
  await scene.expectEachEventOnce();
});

test('a corrected bar fires the alerts that it had not, and no other', async () => {
  const watches = (symbol) => [
    [above(symbol, 20), [9]],
    [when(symbol, [{ field: 'close', op: 'gt', value: 20, interval: '5m' }], { repeat: 'everySignal' }), [5]],
    [when(symbol, [{ field: 'close', op: 'crossUp', value: 16, interval: '1m' }], { repeat: 'everySignal' }), [9]],
    ...orderFree(symbol),
  ];
  const scene = await newScene(server, relay, { watches });
  await scene.play(scene.tape);
  await second.feed('bars', scene.bars('Mon 10:09', 21));
  await scene.trade('Mon 10:09', 22);
  await scene.expectEachEventOnce();
});

test('bars from the future or priced at zero are refused, and the rest go on', async () => {
  const scene = await newScene(server, relay);
  scene.wait('Mon 10:10');
  const bad = [...scene.bars('Mon 10:30', 99), ...scene.bars('Mon 10:00', 0, [12, 12, 0, 12])];
  const { accepted, rejected } = await server.feed('bars', [...scene.tape, ...bad]);
  expect([accepted, rejected.map(({ index }) => index)]).toEqual([10, [10, 11, 12]]);
  await scene.expectEachEventOnce();
});

test("an earlier day's bars and imports fire nothing", async () => {
  const scene = await newScene(server, relay);
  scene.wait('Tue 11:00');
  await scene.play(scene.tape);
  await scene.importBars(scene.bars('Tue 10:00', 5, 25, 5, 25, 5));
  await sessionCloseService(server.context).closeDue();
  expect(await scene.investor.events()).toEqual([]);
});

test('an event that fires while the app is cut off is in the history once when it is back', async () => {
  const scene = await newScene(server, relay);
  scene.wait('Mon 10:10');
  await server.restart(() => second.feed('bars', scene.tape));
  const socket = await server.connect(scene.investor.accessToken);
  await scene.play(scene.tape);
  await scene.expectEachEventOnce();
  expect(socket.received('alertEvent')).toEqual([]);
});
