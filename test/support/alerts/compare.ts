import { isDeepStrictEqual } from 'node:util';
import { dateOf, dayPeriod } from './checker/candles';
import { expectedEvents, firedOn } from './checker/events';

// Each comparison takes an alert from a replay and its stock, and gives the firings `got` and `expected`.

const eventsOf = (alert) => alert.events.map(({ bar, price }) => ({ ts: Date.parse(bar.ts), price }));

export const withChecker = (alert, stock) => ({ got: eventsOf(alert), expected: expectedEvents(alert, stock) });

export const withMarkers = (client) => async (alert, stock) => {
  const { symbol, indicatorId, interval, params = {}, direction } = alert;
  const marked = new Set();
  const query = { symbol, interval, params: JSON.stringify(params), limit: 1000 };
  for (let page; !page || (page.ts.length > 0 && Date.parse(page.ts[0]) > alert.armedAt); query.before = page.ts[0]) {
    page = await client.data('get', `/indicators/${indicatorId}/series?${new URLSearchParams(query)}`);
    for (const signal of page.signals)
      if ([signal.direction, 'either'].includes(direction)) marked.add(Date.parse(signal.ts));
  }
  return {
    got: eventsOf(alert),
    expected: firedOn(
      stock.candles[interval].filter(({ ts }) => marked.has(ts)),
      alert,
    ),
  };
};

/** Over the stretch for which the rehearsal and the checker both have bars. */
export const withRehearsal = (client) => async (alert, stock) => {
  const { events, ...draft } = alert;
  const { series, firings, interval } = await client.rehearse(draft);
  const isLevel = draft.threshold !== undefined;
  const from = Math.max(Date.parse(series.ts[0]), isLevel ? dayPeriod(stock.minutes[0].date).ts : 0);
  const armedAt = stock.candles[interval].findLast(({ ts }) => ts < from)?.end ?? 0;

  const expected = expectedEvents(
    { ...draft, armedAt, repeat: draft.repeat === 'once' ? 'daily' : draft.repeat },
    stock,
  );
  return {
    got: firings.map(({ ts }) => ({ ts: Date.parse(ts) })).filter(({ ts }) => ts >= from),
    expected: expected
      .map(({ ts }) => ({ ts: isLevel ? dayPeriod(dateOf(ts)).ts : ts }))
      .filter(({ ts }) => ts <= Date.parse(series.ts.at(-1))),
  };
};

/** How many firings were expected in all, and the first difference of each alert that has one. */
export async function compareAll(alerts, stocks, comparison) {
  const outcome = { firings: 0, differences: [] };
  for (const alert of alerts) {
    const { got, expected } = await comparison(
      alert,
      stocks.find(({ symbol }) => symbol === alert.symbol),
    );
    outcome.firings += expected.length;
    if (isDeepStrictEqual(got, expected)) continue;
    const at = [...got, undefined].findIndex((firing, index) => !isDeepStrictEqual(firing, expected[index]));
    outcome.differences.push({ ...alert, events: got.length, got: got[at], expected: expected[at] });
  }
  return outcome;
}
