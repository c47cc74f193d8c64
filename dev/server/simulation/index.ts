import { connect } from '@tidebell/server/db/pool';
import { SECOND } from '@tidebell/server/lib/time';
import type { Clock } from '@tidebell/server/ports/clock.port';
import { fundamentalService } from '@tidebell/server/services/fundamentals/fundamental.service';
import type { DevMarket } from '../dev-market';
import { playTapes } from '../tape-player';
import { simulateFundamentals } from './fundamentals';
import { fillHistory } from './history';
import { simulateMarket } from './market';

export const SIMULATION_SOURCE = 'Simulated data';

/** The moment when this database's simulation began, which is now the first time. */
async function startOfSimulation(databaseUrl: string, now: number): Promise<number> {
  const client = await connect(databaseUrl);
  try {
    await client.query(`CREATE TABLE IF NOT EXISTS dev_simulation AS SELECT ${now}::float8 AS started_at`);
    return (await client.query<{ started_at: number }>('SELECT started_at FROM dev_simulation')).rows[0].started_at;
  } finally {
    await client.end();
  }
}

export async function simulatedMarket(databaseUrl: string, clock: Clock): Promise<DevMarket> {
  const market = simulateMarket(await startOfSimulation(databaseUrl, clock.now()));

  return {
    ports: {
      clock,
      calendar: market.calendar,
      feed: {
        source: SIMULATION_SOURCE,
        start: (intake) =>
          playTapes(intake, { tapes: market.tapes, from: clock.now(), pauseMs: SECOND, advance: () => clock.now() }),
      },
    },
    async seed(context) {
      await fillHistory(context, market);
      await fundamentalService(context).store(simulateFundamentals(market, clock.now()));
    },
  };
}
