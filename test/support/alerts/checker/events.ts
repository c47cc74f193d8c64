import { dateOf, intradayPeriod } from './candles';
import { SIGNALS, truthOf } from './lines';

const MINUTE = 60_000;
const PERIODS = ['1m', '5m', '15m', '60m', 'day', 'week'];

/** Whole thousandths, so that no comparison depends on binary rounding. */
const mills = (value) => Math.round(value * 1000);

function meets({ kind, threshold, direction }, price, prevClose) {
  if (kind === 'priceAbove') return mills(price) >= mills(threshold);
  if (kind === 'priceBelow') return mills(price) <= mills(threshold);
  const move = (mills(price) - mills(prevClose)) * 100_000;
  const needed = mills(prevClose) * mills(threshold);
  return (direction !== 'down' && move >= needed) || (direction !== 'up' && -move >= needed);
}

/** Each minute with its date and the close of the day before. */
export function withPreviousCloses(earlierDays, minutes) {
  let prevClose;
  return minutes.map((minute, i) => {
    const before = minutes[i - 1] ?? earlierDays.at(-1);
    if (dateOf(before.ts) !== dateOf(minute.ts)) prevClose = before.close;
    return { ...minute, date: dateOf(minute.ts), shownAt: intradayPeriod(minute.ts, 1).ts, prevClose };
  });
}

function levelHits(alert, { minutes }) {
  return minutes.flatMap(({ ts, open, high, low, close, date, shownAt, prevClose }) => {
    const price = (alert.armedAt <= ts ? [open, high, low] : [close]).find((each) => meets(alert, each, prevClose));
    return price ? { ts: shownAt, end: ts + MINUTE, date, price } : [];
  });
}

function indicatorHits({ indicatorId, params, interval, direction }, { candles }) {
  const own = candles[interval];
  const { up, down } = SIGNALS[indicatorId](
    own.map(({ close }) => close),
    params,
    own,
  );
  return own.filter((_, i) => (direction !== 'down' && up[i]) || (direction !== 'up' && down[i]));
}

function conditionHits({ conditions }, { candles }) {
  let hits = candles[PERIODS.find((period) => conditions.some(({ interval }) => interval === period))];
  for (const condition of conditions) {
    const own = candles[condition.interval];
    const truth = truthOf(own, condition);
    let closed = 0;
    hits = hits.filter(({ end }) => {
      while (own[closed]?.end <= end) closed++;
      return truth[closed - 1];
    });
  }
  return hits;
}

/** Walks an alert through the bars on which its rule is true. */
export function firedOn(hits, { armedAt, repeat }, isNews = (_hit) => true) {
  const fired = [];
  for (const hit of hits) {
    const last = fired.at(-1);
    const isArmed = { once: !last, daily: last?.date !== hit.date, everySignal: isNews(hit) }[repeat];
    if (isArmed && hit.end > armedAt) fired.push(hit);
  }
  return fired.map(({ ts, price, close }) => ({ ts, price: price ?? close }));
}

/** The bar and price of every event that an alert should give on one stock. */
export function expectedEvents(alert, stock) {
  if (alert.kind === 'indicatorReversal') return firedOn(indicatorHits(alert, stock), alert);
  if (alert.kind !== 'condition') return firedOn(levelHits(alert, stock), alert);

  const hits = conditionHits(alert, stock);
  if (alert.conditions.some(({ op }) => op.startsWith('cross'))) return firedOn(hits, alert);
  const own = Object.values(stock.candles).find((list) => list.includes(hits[0])) ?? [];
  const seen = new Set(hits.filter(({ end }) => end > alert.armedAt));
  const continuing = new Set(own.filter((_, i) => seen.has(own[i - 1])));
  return firedOn(hits, alert, (hit) => !continuing.has(hit));
}
