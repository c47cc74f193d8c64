import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SignalWatch } from '@tidebell/analytics/alerts';
import type { Bars } from '@tidebell/analytics/bars';
import { isoInstant } from '../../lib/time';
import type { WatchedRule, WatchedSeries } from '../../repositories/alerts/sweep.repository';
import type { ClosedPeriod } from '../market/hand-off';
import type { BarHit } from './firing';
import type { SourceAt } from './signal-source.service';

export type KeyedWatch = SignalWatch & { ruleKey: string };

/** One symbol on one period: the bars that have just closed, oldest first, and the distinct rules that watch it. */
interface Docket extends WatchedSeries {
  periods: ClosedPeriod[];
  watches: KeyedWatch[];
}

export type RuleHit = WatchedRule & BarHit;

/** Between turns, the other markets and the sockets are served. */
const JUDGEMENTS_PER_TURN = 500;

function describeHit(
  period: ClosedPeriod,
  ruleKey: string,
  bars: Bars,
  read: ReturnType<SignalWatch['read']>,
): RuleHit {
  const { symbol, interval, ts, end, tradeDate } = period;
  const last = bars.length - 1;
  const [open, high, low, close] = [bars.open[last], bars.high[last], bars.low[last], bars.close[last]];
  const bar = { interval, ts: isoInstant(ts), open, high, low, close };
  return {
    symbol,
    interval,
    ruleKey,
    end,
    tradeDate,
    barKey: `${interval} ${ts}`,
    facts: { kind: 'fired', price: close, bar, ...read },
  };
}

/** Judges each rule once on each bar, as things stood at that bar's close. */
export async function judgeSignals(dockets: Docket[], sourceAt: SourceAt): Promise<RuleHit[]> {
  const hits: RuleHit[] = [];
  let judged = 0;

  for (const { symbol, interval, periods, watches } of dockets) {
    for (const period of periods) {
      for (const watch of watches) {
        if (++judged % JUDGEMENTS_PER_TURN === 0) await nextTurn();
        const source = await sourceAt(symbol, watch, period.end);
        const bars = source.bars(interval);
        if (bars?.ts[bars.length - 1] !== period.ts || !watch.holds(source)) continue;

        const hit = describeHit(period, watch.ruleKey, bars, watch.read(source));
        const before = watch.lasting && bars.length > 1 && source.closeTime?.(interval, bars.ts[bars.length - 2]);
        if (before && watch.holds(await sourceAt(symbol, watch, before))) hit.heldSince = before;
        hits.push(hit);
      }
    }
  }
  return hits;
}
