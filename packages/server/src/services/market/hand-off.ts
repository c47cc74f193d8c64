import type { Interval, Market } from '@tidebell/shared';

/** A new or corrected minute or auction row. Times are epoch milliseconds. */
export interface SweptMinute {
  symbol: string;
  ts: number;
  end: number;
  tradeDate: string;
  open: number;
  high: number;
  low: number;
  close: number;
  /** Adjusted for the actions of `tradeDate`. */
  prevClose: number | null;
  /** The start of the 1-minute candle that shows it, which for an auction row is not `ts`. */
  candleTs: number;
}

/** A candle that has just closed, or changed after it had closed. */
export interface ClosedPeriod {
  symbol: string;
  interval: Interval;
  ts: number;
  end: number;
  tradeDate: string;
}

/** What one transaction changed that is recent enough to fire alerts, oldest first. */
export interface SweepBatch {
  market: Market;
  minutes: SweptMinute[];
  closed: ClosedPeriod[];
}

/** A split or dividend taking effect. Prices from before `openAt` are multiplied by `factor`. */
export interface Rescaling {
  symbol: string;
  kind: 'split' | 'dividend';
  exDate: string;
  factor: number;
  openAt: number;
}
