import type { Bar } from '@tidebell/analytics/bars';
import type { Interval } from '@tidebell/shared';
import { LRUCache } from 'lru-cache';
import { defineService } from '../../context';
import { MINUTE } from '../../lib/time';
import { LEVELS } from '../../repositories/market/bar-levels';
import { listPieces } from '../../repositories/market/bar-read.repository';
import { listSlots, type QuoteRow, type QuoteSlot } from '../../repositories/market/quote.repository';
import { mergeBars } from './merge-bars';
import type { MarketSnapshot } from './snapshot.service';
import { asRows, withAdjustments } from './stored-bars';
import type { TradingCalendar } from './trading-calendar';
import { venueOf } from './venues';

/** One symbol's prices as far as a viewer may see them. */
export interface View {
  market: MarketSnapshot;
  symbol: string;
  level: Exclude<Interval, 'week'>;
  cutoff: number;
}

/** Outside continuous trading a quote need not be a trade, so it is left out. */
function ticksAsBars(calendar: TradingCalendar, slots: QuoteSlot[], since: number): (Bar & { quote: QuoteRow })[] {
  return slots.flatMap((slot, index) => {
    const { ts } = slot;
    const day = calendar.latestDay(ts);
    if (ts < since || !day?.sessions.some(({ open, close }) => ts >= open && ts < close)) return [];
    const earlier = index > 0 && slots[index - 1].ts >= day.open ? slots[index - 1] : slot;
    const volume = Math.max(0, (slot.volume ?? 0) - (earlier.volume ?? Infinity));
    return {
      ts,
      open: slot.firstTick,
      high: slot.highestTick,
      low: slot.lowestTick,
      close: slot.last,
      volume,
      quote: slot,
    };
  });
}

const withDayFigures = (day: Bar, quote: QuoteRow): Bar => ({
  ...day,
  open: quote.open ?? day.open,
  high: Math.max(day.high, quote.high ?? 0, quote.open ?? 0),
  low: Math.min(day.low, quote.low ?? Infinity, quote.open ?? Infinity),
  volume: Math.max(day.volume, quote.volume ?? 0),
});

const MOST_VIEWS_KEPT = 2000;

export const formingBarService = defineService(({ db }) => {
  const kept = new LRUCache<string, Awaited<ReturnType<typeof listPieces>>>({ max: MOST_VIEWS_KEPT });

  /** A chart's candles, indicators, patterns and levels all ask for these, and they change only when bars are written. */
  async function finerBars({ market, symbol, level, cutoff }: View, since: number | null) {
    const venue = venueOf(market.security(symbol));
    const revisions = LEVELS.map((each) => market.revision(`${venue} ${each}`));
    // Every bar ends on a whole minute.
    const key = [symbol, level, since, Math.floor(cutoff / MINUTE), ...revisions].join();
    const pieces = kept.get(key) ?? (await listPieces(db, level, [{ symbol, since }], cutoff));
    kept.set(key, pieces);
    return pieces;
  }

  return {
    /** The candles after `since`, from finer bars and, in real time, from the quotes that no bar covers yet. */
    async load(view: View, since: number | null): Promise<Bar[]> {
      const { market, symbol, level, cutoff } = view;
      const calendar = market.calendarOf(symbol);
      const pieces = await finerBars(view, since);
      const [stored] = await withAdjustments(db, market, [{ symbol }], pieces);

      const { passed, quotes: newestQuote } = market.progress[venueOf(market.security(symbol))];
      const uncovered = Math.max(
        pieces[0].tradedThrough ?? since ?? 0,
        passed,
        calendar.latestDay(market.now)?.open ?? 0,
      );
      const mayHaveTicks = cutoff === Infinity && newestQuote >= uncovered;
      const ticks = mayHaveTicks ? ticksAsBars(calendar, await listSlots(db, symbol, uncovered), uncovered) : [];

      const candles = mergeBars(calendar, level, [...asRows(stored), ...ticks]);
      const newest = ticks.at(-1);
      return level === 'day' && newest
        ? candles.with(-1, withDayFigures(candles[candles.length - 1], newest.quote))
        : candles;
    },
  };
});
