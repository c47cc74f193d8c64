import { historyService } from '@tidebell/server/services/market/history.service';
import { snapshotService } from '@tidebell/server/services/market/snapshot.service';

export const MINUTE = 60_000;

/** An instant from a wall-clock time in Hong Kong: hk('2026-11-03 09:30'). */
export const hk = (time) => new Date(`${time.replace(' ', 'T')}+08:00`).toISOString();

/** A feed record. `prices` is one price, or [open, high, low, close]. */
export function bar(symbol, ts, prices, volume = 100, interval = '1m') {
  const [open, high = open, low = open, close = open] = [prices].flat();
  return { symbol, interval, ts: new Date(ts).toISOString(), open, high, low, close, volume };
}

/** `count` consecutive minutes, priced by `pricesAt(0)`, `pricesAt(1)`… */
export const minutes = (symbol, start, count, pricesAt = (_minute): number | number[] => 10) =>
  Array.from({ length: count }, (_, minute) => bar(symbol, Date.parse(start) + minute * MINUTE, pricesAt(minute)));

/** The `count` trading days up to `last`, oldest first. */
export async function tradingDates(server, market, last, count) {
  const calendar = (await snapshotService(server.context).take()).calendars[market];
  const dates = [last];
  while (dates.length < count) dates.unshift(calendar.dayBefore(dates[0]).date);
  return dates;
}

/** Market shorthands for a test server. */
export function marketOf(server) {
  async function feedAll(kind, records) {
    const { rejected } = await server.feed(kind, records);
    if (rejected.length > 0) throw new Error(`The feed refused ${JSON.stringify(rejected.slice(0, 3))}`);
  }
  return {
    feedAll,
    list: (...symbols) =>
      feedAll(
        'securities',
        symbols.map((symbol) => ({ symbol })),
      ),
    /** Moves the clock on to the end of the newest minute, if it is not there yet, and sends the bars. */
    play(bars) {
      server.clock.set(bars.reduce((latest, { ts }) => Math.max(latest, Date.parse(ts) + MINUTE), server.clock.now()));
      return feedAll('bars', bars);
    },
    /** Writes one symbol's feed records as imported history. */
    importBars: (records, options = {}) =>
      server.context.db.transaction((transaction) =>
        historyService(server.context).write(transaction, {
          symbol: records[0].symbol,
          interval: records[0].interval,
          bars: records.map((record) => ({ ...record, ts: Date.parse(record.ts) })),
          ...options,
        }),
      ),
  };
}

export const candlesOf = (client, symbol, interval, query = 'limit=1000') =>
  client.data('get', `/candles?symbol=${symbol}&interval=${interval}&${query}`);

export const quoteOf = async (client, symbol) => (await client.data('get', `/quotes?symbols=${symbol}`))[0];

export const ohlcv = ({ open, high, low, close, volume }) => [open, high, low, close, volume];
