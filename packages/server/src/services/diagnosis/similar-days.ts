import { backtest, type Subject } from '@tidebell/analytics/backtest';
import { countBefore, sliceBars, type Bars } from '@tidebell/analytics/bars';
import { bandOf, HOLD_DAYS, SCORE_BANDS, similarDays } from '@tidebell/analytics/diagnosis';
import type { Diagnosis } from '@tidebell/shared';
import type { Context } from '../../context';
import * as stocks from '../../repositories/diagnosis/stock.repository';
import { barWindowService } from '../market/bar-window.service';
import { benchmarkOf } from '../market/security.service';
import type { Scoring, StockFile } from './stock-file';

/** What followed the days on which the stock, or failing that its peers too, scored as it does now. */
export async function backtestSimilarDays(
  context: Context,
  { snapshot, security, bars }: StockFile,
  { reading, history, peers, version }: Scoring,
): Promise<NonNullable<Diagnosis['backtest']>> {
  const { market } = security;
  const end = bars.ts[bars.length - 1] + 1;

  async function loadDays(symbols: string[]): Promise<Bars[]> {
    const windows = symbols.map((symbol) => ({ symbol, interval: 'day' as const, length: Infinity }));
    const loaded = await barWindowService(context).read(context.db, windows, snapshot);
    return loaded.map((days) => sliceBars(days, 0, countBefore(days, end)));
  }
  const subject = (symbol: string, days: Bars, scores: Uint8Array): Subject => ({
    symbol,
    bars: days,
    delisted: snapshot.security(symbol).status === 'delisted',
    ...similarDays(days, { days: history.days, scores }, reading.score),
  });

  const benchmark = benchmarkOf(snapshot, security.symbol);
  const [index] = benchmark ? await loadDays([benchmark]) : [];
  const rules = { market, holdBars: HOLD_DAYS.short, index };
  const band = SCORE_BANDS[bandOf(reading.score)];

  const own = subject(security.symbol, bars, history.scores);
  const alone = backtest([own], rules);
  const others = alone.verdict === 'tooFew' ? await stocks.listScores(context.db, version, peers) : [];
  if (others.length === 0) return { ...alone, ...band, pooled: false };

  const theirBars = await loadDays(others.map(({ symbol }) => symbol));
  const pool = others.map(({ symbol, scores }, place) => subject(symbol, theirBars[place], scores));
  return { ...backtest([own, ...pool], rules), ...band, pooled: true };
}
