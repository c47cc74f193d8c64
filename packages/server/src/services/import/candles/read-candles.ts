import { BAR_COLUMNS, type Bar } from '@tidebell/analytics/bars';
import { impliedSecurity } from '@tidebell/shared';
import { groupBy } from '../../../lib/collections';
import { VENUE_TIME_ZONES, type Venue } from '../../../ports/market.port';
import { startOf } from '../../market/history.service';
import { venueOf } from '../../market/venues';
import type { Notes, Numbered } from '../notes';
import type { Source } from '../source';
import type { Moment } from '../table/dates';
import { readCandleRows } from './candle-rows';
import { dayStart, instantsIn } from './instants';
import { requireDays, requireExchangeTime, requireInterval, requireStartStamps } from './time-checks';

export interface CandleSeries {
  symbol: string;
  /** Oldest first, and stamped at the start. */
  bars: Numbered<Bar>[];
}

function startsOf(moments: Moment[], venue: Venue, { options, market }: Source): number[] {
  const { interval, stamp, timezone } = options;
  const calendar = market.calendars[venue];
  if (interval === undefined || interval === 'day' || interval === 'week') {
    requireDays(moments, { stated: interval !== undefined });
    return moments.map((moment) => dayStart(calendar, moment));
  }

  requireInterval(moments, interval);
  const instants = moments.map(instantsIn(timezone ?? VENUE_TIME_ZONES[venue]));
  if (!timezone) requireExchangeTime(calendar, moments, instants);
  if (!stamp) requireStartStamps(calendar, instants, interval);
  return stamp === 'end' ? instants.map((end) => startOf(calendar, interval, end)) : instants;
}

/** Of rows with the same time the last one counts, as a correction is appended to a file. */
function inOrderOnce(bars: Numbered<Bar>[], notes: Notes): Numbered<Bar>[] {
  return bars
    .sort((a, b) => a.ts - b.ts)
    .filter((bar, index, sorted) => {
      const next = sorted.at(index + 1);
      if (next?.ts !== bar.ts) return true;
      const same = BAR_COLUMNS.every((column) => bar[column] === next[column]);
      notes.skip(bar.row, same ? 'Repeated further down' : 'A row further down has the same time and other values');
      return false;
    });
}

/** The candles of each security in a file. */
export function readCandles(source: Source): CandleSeries[] {
  const bySymbol = groupBy(readCandleRows(source), ({ symbol }) => symbol);
  return Array.from(bySymbol, ([symbol, rows]) => {
    const venue = venueOf(source.market.securities.get(symbol) ?? impliedSecurity(symbol));
    const moments = rows.map(({ moment }) => moment);
    const starts = startsOf(moments, venue, source);
    const bars = rows.map(({ row, open, high, low, close, volume, turnover }, index) => {
      return { row, ts: starts[index], open, high, low, close, volume, turnover };
    });
    return { symbol, bars: inOrderOnce(bars, source.notes) };
  });
}
