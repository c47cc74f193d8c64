import { hkSymbol, sectorOf } from './made-up-market';
import { bar, marketOf, tradingDates } from './market';

/** Lists the stocks of `marketRows` on a test server, ready for their days to be sent. The last is `lastDate`. */
export async function storedMarket(server, rows, lastDate) {
  const { feedAll, list } = marketOf(server);
  const dates = await tradingDates(server, 'HK', lastDate, rows[0].length);
  const records = (symbol, ofStock) =>
    ofStock.map((row, day) => bar(symbol, dates[day], row.slice(0, 4), row[4], 'day'));
  await feedAll(
    'securities',
    rows.map((_, stock) => ({ symbol: hkSymbol(stock), sector: sectorOf(stock) })),
  );

  return {
    dates,
    /** `spanOf(symbol)` gives the first day to send, and the one after the last. */
    async sendDays(spanOf) {
      for (const [stock, ofStock] of rows.entries()) {
        const some = records(hkSymbol(stock), ofStock).slice(...spanOf(hkSymbol(stock)));
        if (some.length > 0) await feedAll('bars', some);
      }
    },
    async sendIndex() {
      await list('HSI.IDX');
      await feedAll('bars', records('HSI.IDX', rows[0]));
    },
  };
}
