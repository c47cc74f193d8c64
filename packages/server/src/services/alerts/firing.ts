import type { Hit, LevelRule, Reading } from '@tidebell/analytics/alerts';
import { percentFrom } from '@tidebell/analytics/alerts';
import type { FiringFacts } from '../../repositories/alerts/event.repository';
import type { ArmedAlert } from '../../repositories/alerts/sweep.repository';

/** A bar on which a rule was true, with what its event would record. */
export interface BarHit extends Hit {
  barKey: string;
  facts: FiringFacts;
}

/** An alert, and the bars of one batch on which it fires, oldest first. */
export interface Firings {
  alert: ArmedAlert;
  hits: BarHit[];
}

export function levelReading(rule: LevelRule, price: number, prevClose: number | null, met: boolean): Reading {
  const test = { target: rule.threshold, met };
  return rule.kind === 'changePct'
    ? { label: ['Change %', '升跌幅 %'], value: prevClose ? percentFrom(prevClose, price) : null, ...test }
    : { label: ['Price', '價格'], value: price, ...test };
}
