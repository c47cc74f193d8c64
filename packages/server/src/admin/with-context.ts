import { productionPorts } from '../adapters/production-ports';
import type { Context } from '../context';
import { openRuntime } from '../runtime';
import { loadAdminConfig } from './admin-config';

/** Runs an admin command's work against the database at `DATABASE_URL`. */
export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const config = loadAdminConfig();
  const runtime = await openRuntime(config, productionPorts(config));
  try {
    await work(runtime.context);
  } finally {
    await runtime.close();
  }
}
