import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server } from 'socket.io';
import { createPool } from '../db/pool';
import type { Logger } from '../lib/logger';
import type { Bus } from '../ports/bus.port';

/** The adapter replaces a cut listening connection without handing it back, which would drain the pool. */
function reclaimCutConnections(pool: pg.Pool): void {
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('end', () => setImmediate(() => lent.has(client) && client.release(true))));
}

/** Joins the servers of one database through Socket.IO's PostgreSQL adapter. */
export async function createPostgresBus(io: Server, databaseUrl: string, log: Logger) {
  // One connection listens and one sends, so messages leave in order.
  const pool = createPool({ connectionString: databaseUrl, max: 2 }, log);
  reclaimCutConnections(pool);
  io.adapter(
    createAdapter(pool, { errorHandler: (error) => log.warn('A message between servers was lost', { error }) }),
  );
  const sent = () => pool.query('SELECT');
  await sent();

  const listeners = new Map<string, ((payload: never) => unknown)[]>();
  const deliver = (name: string, payload: unknown) =>
    listeners.get(name)?.forEach(async (listener) => {
      try {
        await listener(payload as never);
      } catch (error) {
        log.error('A bus listener failed', { topic: name, error });
      }
    });
  io.on('bus', deliver);

  const bus: Bus = {
    publish(name, payload) {
      deliver(name, payload);
      io.serverSideEmit('bus', name, payload);
    },
    subscribe(name, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    },
  };

  async function close() {
    listeners.clear();
    // A large message takes two statements to send.
    await Promise.allSettled([sent().then(sent)]);
    await io.of('/').adapter.close();
    // The adapter does not wait for its goodbye to be sent, and a pool that is ending drops what is queued.
    await Promise.allSettled([sent()]);
    await pool.end();
  }

  return { bus, close };
}
