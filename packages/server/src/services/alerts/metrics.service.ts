import type { Market } from '@tidebell/shared';
import { defineService } from '../../context';
import { SECOND } from '../../lib/time';
import { countPending } from '../../repositories/alerts/delivery.repository';

interface SweepRecord {
  market: Market;
  at: number;
  seconds: number;
}

/** For the operator: this server's last sweep of each market, and how many pushes wait across all servers. */
export const alertMetricsService = defineService(({ db, clock }) => {
  const lastSweeps = new Map<Market, SweepRecord>();

  return {
    /** Gives the function to call when the sweep has committed. */
    timeSweep(market: Market): () => void {
      const started = performance.now();
      return () => lastSweeps.set(market, { market, at: clock.now(), seconds: (performance.now() - started) / SECOND });
    },

    read: async () => ({ lastSweeps: [...lastSweeps.values()], pushBacklog: await countPending(db) }),
  };
});
