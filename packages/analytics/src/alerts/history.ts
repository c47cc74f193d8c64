import type { TradeSide } from '@tidebell/shared';
import type { Bars } from '../bars';
import type { ConditionSource } from '../conditions';
import { priceReached, type LevelRule } from './level';
import type { Hit } from './repeat';
import type { SignalWatch } from './signal';

interface PastHit extends Hit {
  index: number;
  price: number;
  side?: TradeSide;
}

type PeriodAt = (index: number) => Pick<Hit, 'end' | 'tradeDate'>;

/** The days from `first` on which a price or change rule was true. */
export function levelHistory(rule: LevelRule, days: Bars, first: number, periodAt: PeriodAt): PastHit[] {
  const hits = [];
  for (let index = first; index < days.length; index++) {
    const { end, tradeDate } = periodAt(index);
    const [ts, open, high, low, close] = [days.ts, days.open, days.high, days.low, days.close].map(
      (each) => each[index],
    );
    const price = priceReached(rule, { ts, end, open, high, low, close }, days.close[index - 1] ?? null, -Infinity);
    if (price !== undefined) hits.push({ index, price, end, tradeDate });
  }
  return hits;
}

/** The bars from `first` on which a signal rule was true. */
export function signalHistory(
  watch: SignalWatch,
  source: ConditionSource,
  first: number,
  periodAt: PeriodAt,
): PastHit[] {
  const closes = source.bars(watch.interval)?.close ?? [];
  return watch.history(source).flatMap(({ index, side }, place, all) => {
    if (index < first) return [];
    const { end, tradeDate } = periodAt(index);
    const heldSince = watch.lasting && all[place - 1]?.index === index - 1 ? periodAt(index - 1).end : undefined;
    return { index, side, price: closes[index], end, tradeDate, heldSince };
  });
}
