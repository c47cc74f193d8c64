import type { Bars } from '@tidebell/analytics/bars';
import { findHits, isLiquid } from '@tidebell/analytics/screens';
import { BENCHMARKS, type CbbcTerms, type StockMarket } from '@tidebell/shared';
import type { Context } from '../../context';
import { chunksOf } from '../../lib/collections';
import * as hitStore from '../../repositories/screens/hit.repository';
import { marketBarsService } from '../market/market-bars.service';
import { securitiesOf } from '../market/security.service';
import { snapshotService } from '../market/snapshot.service';
import { lastPrice, tradedOn } from './last-price';

/** Enough for the longest memory among the models, that of RSI(14), to agree with the chart. */
const DAYS_READ = 320;
const HITS_PER_INSERT = 1000;

/** Runs every built-in screen as of the close of `date`, and puts the hits in the place of the market's last run. */
export async function runDailyScreens(context: Context, market: StockMarket, date: string): Promise<void> {
  const snapshot = await snapshotService(context).take();
  const calendar = snapshot.calendars[market];
  const runDate = (calendar.dayOn(date) ?? calendar.dayBefore(date))?.date ?? date;
  const dayTs = calendar.midnight(runDate);

  const hits: hitStore.Hit[] = [];
  function screen(symbol: string, candidate: Parameters<typeof findHits>[0]): void {
    const { bars } = candidate;
    const standing = { symbol, ...lastPrice(bars, bars, dayTs), liquid: isLiquid(market, bars) };
    for (const hit of findHits(candidate)) hits.push({ ...hit, ...standing });
  }

  const read = (symbols?: ReadonlySet<string>) =>
    marketBarsService(context).stream(market, { symbols, before: dayTs + 1, limit: DAYS_READ });
  const underlyings = securitiesOf(snapshot, market).flatMap(({ cbbc }) => cbbc?.underlying ?? []);
  const references = new Map<string, Bars>();
  for await (const { security, bars } of read(new Set([BENCHMARKS[market], ...underlyings]))) {
    references.set(security.symbol, bars);
  }
  const index = references.get(BENCHMARKS[market]);

  function screenCertificate(symbol: string, bars: Bars, terms: CbbcTerms): void {
    const underlying = references.get(terms.underlying);
    if (underlying && terms.expiry > runDate) screen(symbol, { bars, cbbc: { terms, underlying } });
  }

  for await (const { security, bars } of read()) {
    const { symbol, type, status, cbbc } = security;
    if (status !== 'listed' || !tradedOn(bars, dayTs)) continue;
    if (type === 'stock') screen(symbol, { bars, index });
    else if (cbbc) screenCertificate(symbol, bars, cbbc);
  }

  await context.db.transaction(async (transaction) => {
    await hitStore.startRun(transaction, market, { runDate, hasIndex: index?.ts.at(-1) === dayTs });
    for (const some of chunksOf(hits, HITS_PER_INSERT)) await hitStore.insert(transaction, market, some);
  });
}
