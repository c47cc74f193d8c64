import { randomLcg } from 'd3-random';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { timeOn } from '../support/alerts/checker/candles';
import { compareAll, withChecker, withMarkers, withRehearsal } from '../support/alerts/compare';
import { newInvestor } from '../support/alerts/investor';
import { randomDraft } from '../support/alerts/random-alerts';
import { prepareStocks, replayWithAlerts } from '../support/alerts/replay';
import { candlesOf, marketOf, MINUTE } from '../support/market';
import { startTestServer } from '../support/server';

const DAY = 24 * 60 * MINUTE;
/** A Thursday to a Monday, so that a week closes too. */
const DATES = ['2026-11-05', '2026-11-06', '2026-11-09'];
const random = randomLcg(0.7);
let servers, stocks, alerts, reader;

const times = (first, count, step) => Array.from({ length: count }, (_, index) => first + index * step);

/** A random walk in ticks, which fails to trade in some minutes. */
async function madeUpStock(symbol, liquidity) {
  let ticks = 2000;
  function nextBar(ts, stride) {
    const path = [0, 1, 2, 3].map(() => (ticks += Math.round((random() - 0.5) * stride)) / 20);
    const volume = 100 * Math.ceil(random() ** 4 * 500);
    return { ts, open: path[0], high: Math.max(...path), low: Math.min(...path), close: path[3], volume };
  }

  const history = times(timeOn(DATES[0], '00:00') - 300 * DAY, 300, DAY).map((ts) => nextBar(ts, 30));
  await marketOf(servers[0]).importBars(
    history.map((day) => ({ ...day, symbol, interval: 'day', ts: new Date(day.ts).toISOString() })),
  );
  const days = (await candlesOf(reader, symbol, 'day')).map((day) => ({ ...day, ts: Date.parse(day.ts) }));

  const rowsOn = (date) => [
    timeOn(date, '09:20'),
    ...times(timeOn(date, '09:30'), 150, MINUTE),
    ...times(timeOn(date, '13:00'), 180, MINUTE),
    timeOn(date, '16:08'),
  ];
  return { symbol, days, minutes: DATES.flatMap(rowsOn).flatMap((ts) => (random() < liquidity ? nextBar(ts, 8) : [])) };
}

beforeAll(async () => {
  const first = await startTestServer({ now: `${DATES[0]}T08:00:00+08:00` });
  servers = [first, await startTestServer({ database: first.database, clock: first.clock })];
  reader = await newInvestor(first, { premium: true });
  stocks = prepareStocks([await madeUpStock('0001.HK', 1), await madeUpStock('0002.HK', 0.6)]);
  const drafts = Array.from({ length: 150 }, (_, index) => randomDraft(random, stocks[index % 2]));
  alerts = await replayWithAlerts(servers, stocks, drafts, random);
});
afterAll(async () => {
  for (const server of servers.toReversed()) await server.stop();
});

test.each([
  ['events are exactly those of the checker', () => [alerts, withChecker]],
  ["events are exactly the chart's markers", () => [alerts.filter((alert) => alert.indicatorId), withMarkers(reader)]],
  ['rehearsals agree with the checker', () => [alerts, withRehearsal(reader)]],
])('random alerts on uneven batches at two servers: %s', async (_claim, choose) => {
  const [chosen, comparison] = choose();
  const { firings, differences } = await compareAll(chosen, stocks, comparison);
  expect(differences).toEqual([]);
  expect(firings).toBeGreaterThan(30);
});
