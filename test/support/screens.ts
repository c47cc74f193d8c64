import { snapshotService } from '@tidebell/server/services/market/snapshot.service';
import { bar, marketOf } from './market';

/** The `count` trading days up to `last`, oldest first. */
export async function tradingDates(server, market, last, count) {
  const calendar = (await snapshotService(server.context).take()).calendars[market];
  const dates = [last];
  while (dates.length < count) dates.unshift(calendar.dayBefore(dates[0]).date);
  return dates;
}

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
