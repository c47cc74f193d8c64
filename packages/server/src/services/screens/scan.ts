import type { ConditionSet } from '@tidebell/analytics/conditions';
import { averageTurnover, isLiquid, joinReasons } from '@tidebell/analytics/screens';
import { inLocale, isIntraday, type Interval, type ScreenResult, type ScreenRule } from '@tidebell/shared';
import type { Context } from '../../context';
import { MINUTE } from '../../lib/time';
import { DELAY } from '../market/delay';
import type { Viewer } from '../viewer';
import { compileFor } from './compile-rule';
import { lastPrice, tradedOn } from './last-price';
import { openMarket, type Reading, type Stock } from './market-view';
import { createPace } from './pace';

/** Few lengths, so that screens share their copies of the market. */
const COPY_LENGTHS = [80, 300, 512];
/** The most bars that a delayed viewer loses from the end of a copy. */
const DELAYED_BARS = DELAY / MINUTE + 1;

/** A running total, or a memory longer than any copy, agrees with the chart only on the whole history. */
function readingFor(set: ConditionSet): Reading {
  const hasRunningTotal = set.lacksHistory({ bars: () => undefined });
  const lengths = new Map<Interval, number | undefined>([['day', COPY_LENGTHS[0]]]);
  for (const { interval, bars } of set.windows) {
    lengths.set(interval, hasRunningTotal ? undefined : COPY_LENGTHS.find((length) => length >= bars + DELAYED_BARS));
  }
  return {
    copies: Array.from(lengths, ([interval, length = COPY_LENGTHS[0]]) => ({ interval, length })),
    whole: [...lengths.keys()].filter((interval) => !lengths.get(interval)),
  };
}

/** The stocks that meet every condition on their last closed bars, most traded first. */
export async function scanMarket(
  context: Context,
  viewer: Viewer,
  { market, conditions, liquidOnly, id }: ScreenRule & { id?: string },
): Promise<ScreenResult[]> {
  const set = compileFor(viewer, conditions);
  const view = await openMarket(context, viewer, market, set, readingFor(set));
  const listed = view.stocks.filter(({ status }) => status === 'listed');

  const priced = isIntraday(set.interval) ? set.interval : 'day';
  const lastClosedDay = view.newestBar(listed, 'day');
  const newest = priced === 'day' ? lastClosedDay : Math.max(lastClosedDay, view.newestBar(listed, priced));
  if (newest === -Infinity) return [];
  const runDate = view.calendar.dateOf(newest);
  const runDay = view.calendar.midnight(runDate);

  // A stock whose bars have stopped would otherwise go on matching as of its last one.
  const isCurrent = ({ bars }: Stock) =>
    set.windows.every(({ interval }) =>
      isIntraday(interval)
        ? (bars(interval).ts.at(-1) ?? NaN) >= (interval === priced ? runDay : lastClosedDay)
        : tradedOn(bars('day'), lastClosedDay),
    );

  const found: { turnover: number; result: Omit<ScreenResult, 'score'> }[] = [];
  function judge(stock: Stock): void {
    const days = stock.bars('day');
    if (!isCurrent(stock) || (liquidOnly && !isLiquid(market, days)) || !set.matches(stock)) return;
    const { symbol, name, nameZh } = stock.security;
    const reason = inLocale(joinReasons(set.explain(stock).map(({ text }) => text)), viewer.locale);
    const { price, changePct } = lastPrice(stock.bars(priced), days, runDay);
    found.push({
      turnover: averageTurnover(days) || 0,
      result: { strategyId: id ?? null, runDate, symbol, name, nameZh, price, changePct, reason, models: [] },
    });
  }

  const forEach = createPace(viewer.locale);
  for await (const stocks of view.read(listed)) await forEach(stocks, judge);
  return found
    .sort((one, other) => other.turnover - one.turnover)
    .map(({ result }, place) => ({ ...result, score: Math.round(1000 * (1 - place / found.length)) / 10 }));
}
