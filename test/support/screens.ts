import { bar, marketOf, tradingDates } from './market';

/** Imports a Hong Kong symbol's days up to `last`. Each row is a close, or [close, volume]. */
export async function importDays(server, symbol, rows, last = '2026-11-02') {
  const dates = await tradingDates(server, 'HK', last, rows.length);
  return marketOf(server).importBars(
    rows.map((row, day) => {
      const [close, volume = 1e6] = [row].flat();
      return bar(symbol, dates[day], close, volume, 'day');
    }),
  );
}

export const symbolsOf = (results) => results.map(({ symbol }) => symbol);

/** A condition, on daily bars unless `more` says otherwise. */
export const when = (field, op, value, more = {}) => ({ field, op, value, interval: 'day', ...more });
