// The checker shares no code with the product. It knows Hong Kong only, and does everything the slow, plain way.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const CLOSING_AUCTION = 10 * MINUTE;

export const dateOf = (ts) => new Date(ts + 8 * 60 * MINUTE).toISOString().slice(0, 10);
export const timeOn = (date, time) => Date.parse(`${date}T${time}+08:00`);
const shift = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
const mondayOf = (date) => shift(date, 1 - new Date(date).getUTCDay());
const closeOn = (date) => timeOn(date, /12-(24|31)$/.test(date) ? '12:00' : '16:00');

export const dayPeriod = (date) => ({ ts: timeOn(date, '00:00'), end: closeOn(date) + CLOSING_AUCTION, date });

export function intradayPeriod(rowTs, minutes) {
  const date = dateOf(rowTs);
  const isMorning = rowTs < timeOn(date, '12:30');
  const open = timeOn(date, isMorning ? '09:30' : '13:00');
  const close = timeOn(date, isMorning ? '12:00' : '16:00');
  const inSession = Math.min(Math.max(rowTs, open), close - MINUTE);
  const ts = open + Math.floor((inSession - open) / (minutes * MINUTE)) * minutes * MINUTE;
  const end = Math.min(ts + minutes * MINUTE, close);
  return { ts, end: end === closeOn(date) ? end + CLOSING_AUCTION : end, date };
}

function merge(rows, periodOf, keyOf = (row) => periodOf(row).ts) {
  const candles = new Map();
  for (const row of rows) {
    const sofar = candles.get(keyOf(row)) ?? { ...row, ts: periodOf(row).ts, volume: 0 };
    candles.set(keyOf(row), {
      ...periodOf(row),
      ts: sofar.ts,
      open: sofar.open,
      high: Math.max(sofar.high, row.high),
      low: Math.min(sofar.low, row.low),
      close: row.close,
      volume: sofar.volume + row.volume,
    });
  }
  return [...candles.values()];
}

/** One stock's closed candles on every period, from its earlier days and its minutes up to `feedEnd`. */
export function candlesFrom(earlierDays, minutes, feedEnd) {
  const days = merge([...earlierDays, ...minutes], ({ ts }) => dayPeriod(dateOf(ts)));
  const weeks = merge(
    days,
    ({ date }) => dayPeriod(date),
    ({ date }) => mondayOf(date),
  );
  Object.assign(weeks.at(-1), { end: dayPeriod(shift(mondayOf(weeks.at(-1).date), 4)).end });

  const all = { day: days, week: weeks };
  for (const length of [1, 5, 15, 60]) all[`${length}m`] = merge(minutes, ({ ts }) => intradayPeriod(ts, length));
  const closedBy = feedEnd >= closeOn(dateOf(feedEnd)) ? feedEnd + CLOSING_AUCTION : feedEnd;
  return Object.fromEntries(
    Object.entries(all).map(([name, list]) => [name, list.filter(({ end }) => end <= closedBy)]),
  );
}
