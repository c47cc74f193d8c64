import type { Bar } from '@tidebell/analytics/bars';
import { cleanPrice, LARGEST_PRICE, LARGEST_QUANTITY, type Interval } from '@tidebell/shared';
import { MINUTE } from '../../lib/time';
import type { BarRow } from '../../repositories/market/bar-write.repository';
import type { TradingCalendar } from './trading-calendar';

const EARLIEST = Date.UTC(1900, 0);

const isQuantity = (value: number) => value >= 0 && value <= LARGEST_QUANTITY;

/** Why nothing can have traded at that time, if that is so. */
export function impossibleTime(calendar: TradingCalendar, ts: number, latest: number): string | undefined {
  if (ts > latest) return 'The time is in the future';
  if (!(ts >= EARLIEST)) return 'The time is before 1900';
  return calendar.covers(ts) ? undefined : calendar.endedMessage(ts);
}

function placeInTime(calendar: TradingCalendar, interval: Interval, ts: number) {
  if (interval === 'week') return 'Weeks are built from days, so day bars are needed instead';
  const period = calendar.periodOf(interval, ts);
  if (!period) return interval === 'day' ? 'The market was closed on that date' : 'The time is outside trading hours';
  if (interval === 'day') return { level: interval, ts: period.ts, end: period.end };
  if (interval === '1m' ? ts % MINUTE !== 0 : ts !== period.ts)
    return `The time is not the start of a ${interval} period`;
  if (interval !== '1m') return { level: interval, ts, end: period.end };

  const sharesCandleWithAuction = period.end - period.from > MINUTE;
  return { level: sharesCandleWithAuction ? ('part' as const) : interval, ts, end: ts + MINUTE };
}

/** The row in which a start-stamped bar is stored, or the reason why it cannot be right. */
export function placeBar(calendar: TradingCalendar, symbol: string, interval: Interval, bar: Bar): BarRow | string {
  const open = cleanPrice(bar.open);
  const high = cleanPrice(bar.high);
  const low = cleanPrice(bar.low);
  const close = cleanPrice(bar.close);
  const { volume, turnover = null } = bar;
  if (!(Math.min(open, low, close) > 0 && high <= LARGEST_PRICE)) return 'A price is not above zero, or is too large';
  if (high < Math.max(open, close) || low > Math.min(open, close))
    return 'The high and low do not span the open and close';
  if (!isQuantity(volume) || !isQuantity(turnover ?? 0)) return 'The volume or turnover is negative, or is too large';

  const place = placeInTime(calendar, interval, bar.ts);
  if (typeof place === 'string') return place;
  return { symbol, level: place.level, ts: place.ts, end: place.end, open, high, low, close, volume, turnover };
}
