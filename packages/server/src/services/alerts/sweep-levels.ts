import { firingsAmong, percentFrom, priceReached, type LevelRule } from '@tidebell/analytics/alerts';
import { groupBy } from '../../lib/collections';
import { isoInstant } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import { listLevelsInReach, type Reach } from '../../repositories/alerts/sweep.repository';
import type { SweptMinute } from '../market/hand-off';
import { levelReading, type BarHit, type Firings } from './firing';

/** Lets a change that equals its threshold, but for binary rounding, through to the exact test. */
const SLACK = 1e-9;

function reachOf(symbol: string, minutes: SweptMinute[]): Reach {
  const reach = { symbol, high: 0, low: Infinity, rise: 0, fall: 0, tradeDate: '' };
  for (const { high, low, prevClose, tradeDate } of minutes) {
    reach.high = Math.max(reach.high, high);
    reach.low = Math.min(reach.low, low);
    reach.tradeDate = tradeDate;
    if (!prevClose) continue;
    reach.rise = Math.max(reach.rise, percentFrom(prevClose, high) + SLACK);
    reach.fall = Math.max(reach.fall, SLACK - percentFrom(prevClose, low));
  }
  return reach;
}

function describeHit(rule: LevelRule, minute: SweptMinute, price: number): BarHit {
  const { ts, end, tradeDate, open, high, low, close, candleTs, prevClose } = minute;
  return {
    end,
    tradeDate,
    barKey: `1m ${ts}`,
    facts: {
      kind: 'fired',
      price,
      bar: { interval: '1m', ts: isoInstant(candleTs), open, high, low, close },
      readings: [levelReading(rule, price, prevClose, true)],
      findings: [],
    },
  };
}

function firstHitOfEachDay(alert: LevelRule & { armedAt: number }, minutes: SweptMinute[]): BarHit[] {
  const hits: BarHit[] = [];
  for (const minute of minutes) {
    if (minute.tradeDate === hits.at(-1)?.tradeDate) continue;
    const price = priceReached(alert, minute, minute.prevClose, alert.armedAt);
    if (price !== undefined) hits.push(describeHit(alert, minute, price));
  }
  return hits;
}

/** Price and change alerts: one statement finds those within the batch's range, and each is then put to its bar. */
export async function sweepLevels(sql: Sql, minutes: SweptMinute[]): Promise<Firings[]> {
  if (minutes.length === 0) return [];
  const minutesOf = groupBy(minutes, ({ symbol }) => symbol);
  const reaches = Array.from(minutesOf, ([symbol, own]) => reachOf(symbol, own));

  return (await listLevelsInReach(sql, reaches)).map((alert) => ({
    alert,
    hits: firingsAmong(firstHitOfEachDay(alert, minutesOf.get(alert.symbol) ?? []), alert),
  }));
}
