import path from 'node:path';
import { loadConfig } from '@tidebell/server/config';
import { DEV_APP_FOLDER } from '../../../dev/bundler';
import { seedDevDatabase, startDevServer } from '../../../dev/server/dev-server';
import { simulatedMarket } from '../../../dev/server/simulation';
import { callersOf } from '../../support/callers';
import { createTestDatabase, testSettings } from '../../support/server';

export const EXPORT_FOLDER = path.join(DEV_APP_FOLDER, 'dist/web');

/** A Tuesday in Hong Kong, well before the morning briefing is due. */
const START = Date.parse('2026-11-03T05:00:00+08:00');

/** Runs at the speed of life from START, and skips ahead when a test says so. */
function runningClock() {
  let offset = START - Date.now();
  return { now: () => Date.now() + offset, advance: (ms) => void (offset += ms) };
}

/** Seeds the database that every worker copies. */
export async function seedTemplate(databaseUrl) {
  const market = await simulatedMarket(databaseUrl, { now: () => START });
  await seedDevDatabase(loadConfig(testSettings(databaseUrl)), market);
}

/** The server of `npm run dev` on a copy of the template, serving the exported development app. */
export async function startSimulatedServer(template) {
  const database = await createTestDatabase(template);
  const clock = runningClock();
  const market = await simulatedMarket(database.url, clock);
  const server = await startDevServer(loadConfig(testSettings(database.url)), market, EXPORT_FOLDER);
  const callers = callersOf(`http://127.0.0.1:${server.port}`, () => server.context);

  return {
    ...server,
    ...callers,
    clock,
    async stop() {
      callers.closeSockets();
      await server.stop();
      await database.drop();
    },
  };
}
