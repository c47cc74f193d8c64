import type { AlertRepeat } from '@tidebell/shared';

/** A bar on which a rule was true. */
export interface Hit {
  end: number;
  tradeDate: string;
  /** If the rule has merely stayed true since the bar before: that bar's end. */
  heldSince?: number;
}

/** Those of a rule's hits, oldest first, on which an alert fires. */
export function firingsAmong<H extends Hit>(hits: readonly H[], alert: { repeat: AlertRepeat; armedAt: number }): H[] {
  const seen = hits.filter(({ end }) => end > alert.armedAt);
  switch (alert.repeat) {
    case 'once':
      return seen.slice(0, 1);
    case 'daily':
      return seen.filter((hit, index) => hit.tradeDate !== seen[index - 1]?.tradeDate);
    case 'everySignal':
      return seen.filter(({ heldSince }) => heldSince === undefined || heldSince <= alert.armedAt);
  }
}
