import { randomBytes } from 'node:crypto';
import { productionPorts } from '@tidebell/server/adapters/production-ports';
import { loadConfig } from '@tidebell/server/config';
import { startServer } from '@tidebell/server/server';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { callersOf, FEED_KEY } from './callers';

/** A clock that moves only when a test moves it. */
export function testClock(start) {
  let time = new Date(start).getTime();
  return {
    now: () => time,
    set: (instant) => void (time = new Date(instant).getTime()),
    advance: (ms) => void (time += ms),
  };
}

export async function createTestDatabase(template?) {
  const name = `tidebell_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name, template), drop: () => dropDatabase(name) };
}

/** Rate limits are off, except in the tests of those limits. */
export const testSettings = (databaseUrl, settings = {}) => ({
  DATABASE_URL: databaseUrl,
  SESSION_SECRET: 'a session secret for tests only',
  FEED_KEY,
  PORT: '0',
  DATABASE_POOL_SIZE: '6',
  LOG_LEVEL: 'error',
  RATE_LIMIT_GENERAL: '0',
  RATE_LIMIT_CREDENTIALS: '0',
  RATE_LIMIT_COMPUTE: '0',
  ...settings,
});

/**
 * The real server with the production adapters, a test clock and a database of its own. `ports` replaces adapters.
 * Given another server's `database` and `clock`, it runs beside that one.
 */
export async function startTestServer({
  now = '2026-11-03T10:00:00+08:00',
  clock = testClock(now),
  settings = {},
  ports = {},
  database: sharedDatabase = undefined,
  webAppFolder = undefined,
} = {}) {
  const database = sharedDatabase ?? (await createTestDatabase());
  const start = (port) => {
    const config = loadConfig(testSettings(database.url, { ...settings, PORT: String(port) }));
    return startServer(config, { ...productionPorts(config), clock, ...ports }, webAppFolder);
  };

  let running = await start(0);
  const { port } = running;
  const callers = callersOf(`http://127.0.0.1:${port}`, () => running.context);

  return {
    ...callers,
    clock,
    database,
    get context() {
      return running.context;
    },
    /** A new server at the same address, on the same data. `meanwhile` runs while none is up. */
    async restart(meanwhile?) {
      await running.stop();
      await meanwhile?.();
      running = await start(port);
    },
    async stop() {
      callers.closeSockets();
      await running.stop();
      if (!sharedDatabase) await database.drop();
    },
  };
}
