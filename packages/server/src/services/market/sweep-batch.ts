import type { Context } from '../../context';
import { groupBy } from '../../lib/collections';
import { MINUTE } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import type { Venue } from '../../ports/market.port';
import type { BarRow } from '../../repositories/market/bar-write.repository';
import type { ClosedPeriod, SweepBatch, SweptMinute } from './hand-off';
import { previousCloseService } from './previous-close.service';
import type { Change, IntervalPeriod } from './roll-up';
import type { Period, TradingCalendar } from './trading-calendar';
import { MARKET_OF } from './venues';

const LATE_BAR_ALLOWANCE = 15 * MINUTE;

type MayFire = (period: Pick<Period, 'end' | 'tradeDate'>) => boolean;

/** What one batch did to a venue's bars. */
interface Outcome {
  venue: Venue;
  calendar: TradingCalendar;
  now: number;
  given: BarRow[];
  changes: Change[];
  /** The periods that earlier batches left open, and that this one passed. */
  due: (IntervalPeriod & { live: boolean })[];
}

/** A bar fires alerts if it belongs to the current trading day, or has only just ended. */
export function firesAt(calendar: TradingCalendar, now: number): MayFire {
  const today = calendar.latestDay(now)?.date;
  return ({ end, tradeDate }) => tradeDate === today || now - end < LATE_BAR_ALLOWANCE;
}

/** The previous trade date, if its bars came in time but nothing closed its last periods until now. */
function dateClosedOvernight({ calendar, now, given, due }: Outcome): string | undefined {
  const today = calendar.latestDay(now);
  const eve = today && calendar.dayBefore(today.date);
  if (!eve || given.some(({ ts }) => ts < eve.end)) return undefined;
  return due.find(({ interval, tradeDate, live }) => live && interval !== 'week' && tradeDate === eve.date)?.tradeDate;
}

function closedPeriods(outcome: Outcome): ClosedPeriod[] {
  const { calendar, now, changes } = outcome;
  const onTime = firesAt(calendar, now);
  const overnight = dateClosedOvernight(outcome);
  const closed: ClosedPeriod[] = [];
  for (const { symbol, level, ts, end } of changes) {
    if (level === 'part') continue;
    const period = calendar.periodOf(level, ts);
    if (!period || !(onTime(period) || period.tradeDate === overnight)) continue;
    closed.push({ symbol, interval: level, ts, end, tradeDate: period.tradeDate });
  }
  return closed.sort((a, b) => a.end - b.end);
}

async function firingMinutes(context: Context, sql: Sql, { venue, calendar, now, given }: Outcome) {
  const onTime = firesAt(calendar, now);
  const minutes: SweptMinute[] = [];
  const rows = given.filter(({ level }) => level === '1m' || level === 'part').sort((a, b) => a.ts - b.ts);

  for (const [day, ofDay] of groupBy(rows, ({ ts }) => calendar.dayAt(ts))) {
    const firing = ofDay.filter(({ end }) => onTime({ end, tradeDate: day.date }));
    if (firing.length === 0) continue;
    const symbols = [...new Set(firing.map(({ symbol }) => symbol))];
    const closes = await previousCloseService(context).on(sql, venue, day, symbols);
    for (const { symbol, ts, end, open, high, low, close } of firing) {
      const candleTs = calendar.periodOf('1m', ts)?.ts ?? ts;
      const prevClose = closes.get(symbol) ?? null;
      minutes.push({ symbol, ts, end, tradeDate: day.date, open, high, low, close, prevClose, candleTs });
    }
  }
  return minutes;
}

export async function sweepBatchOf(context: Context, sql: Sql, outcome: Outcome): Promise<SweepBatch> {
  const minutes = await firingMinutes(context, sql, outcome);
  return { market: MARKET_OF[outcome.venue], minutes, closed: closedPeriods(outcome) };
}
