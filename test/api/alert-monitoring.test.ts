import { afterAll, beforeAll, expect, test } from 'vitest';
import { above, below, moves, newInvestor, turns, when } from '../support/alerts/investor';
import { newStage } from '../support/alerts/stage';
import { bar } from '../support/market';
import { startTestServer } from '../support/server';

let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2026-01-01T00:00:00Z' });
});
afterAll(() => server.stop());

test('an alert tells its present value and its distance', async () => {
  const { symbol, trade, at } = await newStage(server);
  const investor = await newInvestor(server);
  await trade('Mon 15:00', 100);
  await trade('Tue 10:00', 78, 79, 80);
  const monitoringOf = async (draft) => (await investor.arm(draft)).monitoring;

  expect(await monitoringOf(above(symbol, 100))).toMatchObject({ value: 80, distance: 25, alreadyTrue: false });
  expect(await monitoringOf(below(symbol, 80))).toMatchObject({ distance: 0, alreadyTrue: true });
  expect(await monitoringOf(moves(symbol, 40))).toMatchObject({ price: 80, value: expect.closeTo(-20), distance: -25 });

  const average = await investor.arm(turns(symbol, 'sma', '1m', { params: { period: 3 } }));
  expect(average.monitoring).toMatchObject({ value: expect.closeTo(79), distance: null, lastCheckedAt: null });
  await trade('Tue 10:03', 81);
  expect((await investor.reload(average)).monitoring).toMatchObject({
    value: expect.closeTo(80),
    lastCheckedAt: at('Tue 10:04'),
  });
});

test('an alert tells why it is quiet', async () => {
  const { symbol, trade, wait, at } = await newStage(server);
  const investor = await newInvestor(server);
  const alert = await investor.arm(above(symbol, 50, { repeat: 'daily' }));
  async function quietAt(moment) {
    wait(moment);
    return (await investor.reload(alert)).monitoring.quiet;
  }

  await trade('Mon 10:00', 49);
  expect((await investor.reload(alert)).monitoring).toMatchObject({ quiet: null, lastCheckedAt: at('Mon 10:01') });
  expect(await quietAt('Mon 10:30')).toMatchObject({ reason: 'feedDown', since: at('Mon 10:01') });
  expect(await quietAt('Mon 12:30')).toMatchObject({ reason: 'lunch', until: at('Mon 13:00') });
  expect(await quietAt('Mon 18:00')).toMatchObject({ reason: 'marketClosed', until: at('Tue 09:30') });

  await trade('Tue 10:00', 51);
  expect(await quietAt('Tue 13:00')).toEqual({ reason: 'firedToday', since: at('Tue 10:01'), until: at('Wed 09:00') });
  expect(await quietAt('Wed 09:30')).toBeNull();
  await investor.edit(alert, { state: 'paused' });
  expect(await quietAt('Wed 09:31')).toMatchObject({ reason: 'paused' });
});

test('a rehearsal shows the days on which a level was reached, and saves nothing', async () => {
  const { symbol, at, wait, importBars } = await newStage(server);
  const investor = await newInvestor(server, { locale: 'zh-Hant' });
  expect(await investor.rehearse(turns(symbol, 'macd', 'week'))).toMatchObject({
    count: 0,
    tradingDays: 0,
    outcome: null,
  });

  wait('Fri 18:00');
  const days = { Mon: 100, Tue: [100, 106, 99, 101], Wed: 102, Thu: [96, 97, 95, 96], Fri: [107, 108, 106, 107] };
  await importBars(Object.entries(days).map(([day, prices]) => bar(symbol, at(`${day} 00:00`), prices, 100, 'day')));

  expect(await investor.rehearse(above(symbol, 105))).toMatchObject({
    ruleText: '價格升至 105.00 或以上',
    standing: { price: 107, alreadyTrue: true },
    tradingDays: 5,
    count: 2,
    firings: [
      { ts: at('Tue 00:00'), index: 1, price: 106 },
      { ts: at('Fri 00:00'), index: 4, price: 107 },
    ],
    series: { close: [100, 101, 102, 96, 107] },
    outcome: { verdict: 'tooFew' },
  });
  const { firings } = await investor.rehearse(moves(symbol, 5));
  expect(firings.map(({ price }) => price)).toEqual([106, 96, 107]);
  const weekly = await investor.rehearse(when(symbol, [{ field: 'close', op: 'gt', value: 105, interval: 'week' }]));
  expect(weekly).toMatchObject({ interval: 'week', tradingDays: 5, count: 1, standing: { alreadyTrue: true } });
  expect(await investor.data('get', '/alerts')).toEqual([]);
});
