import { median, min } from 'simple-statistics';
import { SetupError } from '../../../lib/errors';
import { DAY, HOUR, MINUTE } from '../../../lib/time';
import { INTRADAY_LENGTHS, type TradingCalendar } from '../../market/trading-calendar';
import type { Moment } from '../table/dates';
import { hasTimeOfDay, instantsIn } from './instants';

// A wrong interval, stamp or time zone gives candles that look plausible and are not. These checks stop such a file.

type IntradayInterval = keyof typeof INTRADAY_LENGTHS;

/** Fewer rows than this can be far apart by chance, as in a stock that seldom trades. */
const FEWEST_TO_JUDGE = 10;
const LIKELY_ZONES = ['UTC', 'Asia/Hong_Kong', 'America/New_York'];

function gapsBetween(times: number[]): number[] {
  const sorted = Float64Array.from(times).sort();
  return Array.from(sorted.subarray(1), (time, index) => time - sorted[index]).filter(Boolean);
}

function adviceFor(gap: number): string {
  const interval = Object.entries(INTRADAY_LENGTHS).find(([, length]) => length === gap)?.[0];
  const apart = `The rows are ${gap === MINUTE ? 'a minute' : `${Number((gap / MINUTE).toFixed(2))} minutes`} apart`;
  return `${apart}: ${interval ? `give --interval ${interval}` : '--interval takes 1m, 5m, 15m, 60m or day'}`;
}

export function requireDays(moments: Moment[], { stated }: { stated: boolean }): void {
  const gaps = gapsBetween(moments.map(({ wallClock }) => wallClock));
  if (gaps.length === 0) return;
  const usualGap = median(gaps);
  if (usualGap <= 4 * HOUR) throw new SetupError(adviceFor(usualGap));
  if (!stated && gaps.length >= FEWEST_TO_JUDGE && usualGap >= 7 * DAY) {
    throw new SetupError(
      'The rows look like weeks or months, and charts are built from days. ' +
        'If they are the days of a stock that seldom trades, give --interval day',
    );
  }
}

export function requireInterval(moments: Moment[], interval: IntradayInterval): void {
  if (!moments.some(hasTimeOfDay)) throw new SetupError('The rows have no time of day: give --interval day');
  const length = INTRADAY_LENGTHS[interval];
  const gaps = gapsBetween(moments.map(({ wallClock }) => wallClock));
  if (gaps.length === 0) return;
  const usualGap = median(gaps);
  // The hour before Hong Kong's lunch is half as long as the others.
  if (usualGap < length / 2) throw new SetupError(adviceFor(usualGap));
  if (gaps.length < FEWEST_TO_JUDGE) return;
  const onCoarserGrid = min(gaps) > length && min(gaps) * 2 >= usualGap;
  if (usualGap < length || onCoarserGrid) throw new SetupError(adviceFor(usualGap));
}

/** End-stamped rows reach a session's close, and begin one period after the open of the day's last session. */
export function requireStartStamps(calendar: TradingCalendar, instants: number[], interval: IntradayInterval): void {
  const stamps = new Set(instants);
  const days = [...new Set(instants.map(calendar.latestDay))].filter((day) => day !== null);
  const opens = days.map(({ sessions }) => sessions[sessions.length - 1].open);
  const reachesClose = days.some(({ sessions }) => sessions.some(({ close }) => stamps.has(close)));
  const beginsLate =
    opens.some((open) => stamps.has(open + INTRADAY_LENGTHS[interval])) && !opens.some((open) => stamps.has(open));
  if (reachesClose && beginsLate) {
    throw new SetupError("The times look like each bar's end: give --stamp end, or --stamp start if they are not");
  }
}

export function requireExchangeTime(calendar: TradingCalendar, moments: Moment[], instants: number[]): void {
  const inHours = (times: number[]) => times.filter((time) => calendar.periodOf('1m', time)).length;
  const asRead = inHours(instants);
  if (moments.length < FEWEST_TO_JUDGE || asRead > moments.length / 2) return;
  const betterZone = LIKELY_ZONES.find((zone) => inHours(moments.map(instantsIn(zone))) > moments.length * 0.8);
  if (betterZone) {
    throw new SetupError(
      `Most times are outside trading hours, and would be inside them in ${betterZone}: give --timezone ${betterZone}`,
    );
  }
}
