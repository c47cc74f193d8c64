import { randomUUID } from 'node:crypto';
import { productionPorts } from '../adapters/production-ports';
import { loadConfig } from '../config';
import type { Context } from '../context';
import { openRuntime } from '../runtime';

/** Runs an admin command's work against the database at `DATABASE_URL`. */
export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  // A command issues no tokens and takes no feed, so it does not ask for the server's secrets.
  const config = loadConfig({ ...process.env, SESSION_SECRET: randomUUID(), FEED_KEY: randomUUID() });
  const runtime = await openRuntime(config, productionPorts(config));
  try {
    await work(runtime.context);
  } finally {
    await runtime.close();
  }
}
