import type { Context } from '@tidebell/server/context';
import type { Clock } from '@tidebell/server/ports/clock.port';
import type { MarketPorts } from '@tidebell/server/ports/market.port';

/** A stand-in for the exchanges: the simulation, or a replay of files. */
export interface DevMarket {
  ports: MarketPorts & { clock: Clock };
  /** Stores whatever the database lacks before the feed starts. */
  seed(context: Context): Promise<void>;
}
