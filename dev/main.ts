import { hash } from 'node:crypto';
import { loadConfig } from '@tidebell/server/config';
import { runCommand, stopOnSignal } from '@tidebell/server/lib/process';
import { runExpo } from './bundler';
import { readOptions } from './options';
import { dropDatabase, ensureDatabase } from './server/databases';
import { seedDevDatabase, startDevServer } from './server/dev-server';
import { DEV_LOGINS, DEV_PASSWORD } from './server/logins';
import { replayedMarket } from './server/replay';
import { simulatedMarket } from './server/simulation';

const APP_PORT = 8081;

await runCommand(async () => {
  const { replay, reset, app } = readOptions();
  const database = replay
    ? `tidebell_replay_${hash('sha1', replay.folder + replay.stamp).slice(0, 8)}`
    : 'tidebell_dev';
  if (reset) await dropDatabase(database);

  const config = loadConfig({
    SESSION_SECRET: 'for development only',
    FEED_KEY: 'dev-feed-key',
    CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    ...process.env,
    DATABASE_URL: await ensureDatabase(database),
  });

  console.log(`Seeding the database ${database}…`);
  const started = performance.now();
  const market = replay ? replayedMarket(replay) : await simulatedMarket(config.DATABASE_URL, { now: Date.now });
  await seedDevDatabase(config, market);
  const server = await startDevServer(config, market);

  const bundler = app ? runExpo('start', '--port', String(APP_PORT)) : undefined;
  stopOnSignal(() => {
    bundler?.kill();
    return server.stop();
  });

  console.log(`Seeded in ${((performance.now() - started) / 1000).toFixed(1)} s.

  App       ${app ? `http://localhost:${APP_PORT}` : 'not started'}
  API       http://localhost:${server.port}/api
  Market    ${market.ports.feed.source}
  Logins    ${DEV_LOGINS.map(({ email }) => email).join(', ')}
  Password  ${DEV_PASSWORD}
`);
});
