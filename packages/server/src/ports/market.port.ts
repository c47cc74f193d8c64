import type { Bar } from '@tidebell/analytics/bars';
import type { CalendarDay, FeedResult, Interval } from '@tidebell/shared';

/** Where a security trades: the two stock markets, and the exchanges of their index futures. */
export const VENUES = ['HK', 'US', 'HKFE', 'CME'] as const;
export type Venue = (typeof VENUES)[number];

export const VENUE_TIME_ZONES: Record<Venue, string> = {
  HK: 'Asia/Hong_Kong',
  US: 'America/New_York',
  HKFE: 'Asia/Hong_Kong',
  CME: 'America/Chicago',
};

/** A stretch of continuous trading, in epoch milliseconds. */
export interface Session {
  open: number;
  close: number;
}

export interface TradingHours {
  /** In order, a night session first. None on a closed day. */
  sessions: Session[];
  /** When the opening auction starts. */
  auctionOpen?: number;
  /** When the closing auction ends. */
  auctionClose?: number;
  /** Trading may stop early or never start, so silence is no outage. */
  mayBeQuiet?: boolean;
}

export interface Calendar {
  /** The hours of one trade date, or null past the calendar's end. `added` holds the days that an operator imported. */
  hoursOn(venue: Venue, date: string, added: readonly CalendarDay[]): TradingHours | null;
}

/** The way in for market data. Records are those of `/api/feed/*`; a bad one is refused and the rest go on. */
export interface FeedIntake {
  securities(records: unknown[]): Promise<FeedResult>;
  quotes(records: unknown[]): Promise<FeedResult>;
  bars(records: unknown[]): Promise<FeedResult>;
  actions(records: unknown[]): Promise<FeedResult>;
  /** Each symbol's newest closed bar, from which a feed can resume. */
  latestBars(interval: Interval): Promise<Map<string, Bar>>;
}

interface MarketFeed {
  /** Shown beside prices and backtests. */
  source: string;
  /** Starts a feed that runs inside the server, and gives the function that stops it. */
  start?(intake: FeedIntake): Promise<() => unknown>;
}

export interface MarketPorts {
  calendar: Calendar;
  feed: MarketFeed;
}
