import { groupBy } from '../../lib/group-by';
import { MINUTE } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import type { BarRow } from '../../repositories/market/bar-write.repository';
import type { ClosedPeriod, SweptMinute } from './hand-off';
import { loadPreviousCloses } from './load-quotes';
import type { Change } from './roll-up';
import type { MarketSnapshot } from './snapshot.service';
import type { Period, TradingCalendar } from './trading-calendar';

const LATE_BAR_ALLOWANCE = 15 * MINUTE;

type MayFire = (period: Pick<Period, 'end' | 'tradeDate'>) => boolean;

/** A bar fires alerts if it belongs to the current trading day, or has only just ended. */
export function firesAt(calendar: TradingCalendar, now: number): MayFire {
  const today = calendar.latestDay(now)?.date;
  return ({ end, tradeDate }) => tradeDate === today || now - end < LATE_BAR_ALLOWANCE;
}

export async function sweptMinutes(sql: Sql, market: MarketSnapshot, calendar: TradingCalendar, bars: BarRow[]) {
  const mayFire = firesAt(calendar, market.now);
  const minutes: SweptMinute[] = [];
  const rows = bars.filter(({ level }) => level === '1m' || level === 'part').sort((a, b) => a.ts - b.ts);

  for (const [day, ofDay] of groupBy(rows, ({ ts }) => calendar.dayAt(ts))) {
    const firing = ofDay.filter(({ end }) => mayFire({ end, tradeDate: day.date }));
    if (firing.length === 0) continue;
    const closes = await loadPreviousCloses(sql, market, [...new Set(firing.map(({ symbol }) => symbol))], day);
    for (const { symbol, ts, end, open, high, low, close } of firing) {
      const candleTs = calendar.periodOf('1m', ts)?.ts ?? ts;
      const prevClose = closes.get(symbol) ?? null;
      minutes.push({ symbol, ts, end, tradeDate: day.date, open, high, low, close, prevClose, candleTs });
    }
  }
  return minutes;
}

export function closedPeriods(calendar: TradingCalendar, changes: Change[], mayFire: MayFire): ClosedPeriod[] {
  const closed: ClosedPeriod[] = [];
  for (const { symbol, level, ts, end } of changes) {
    if (level === 'part') continue;
    const period = calendar.periodOf(level, ts);
    if (period && mayFire(period)) closed.push({ symbol, interval: level, ts, end, tradeDate: period.tradeDate });
  }
  return closed.sort((a, b) => a.end - b.end);
}
