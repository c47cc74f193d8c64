import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Config } from './config';
import type { Context } from './context';
import { createHttpApp } from './http-app';
import { SetupError } from './lib/errors';
import { SECOND } from './lib/time';
import type { Ports } from './ports';
import { serveSockets } from './realtime';
import { openRuntime } from './runtime';
import { warmUpAlerts } from './services/alerts/warm-up';
import { startMarket } from './services/market/start-market';

/** A connection that never finishes its request does not count as idle, and would hold up a shutdown for ever. */
const LONGEST_DRAIN = 8 * SECOND;

interface RunningServer {
  context: Context;
  port: number;
  /** Stops taking requests, finishes the work in hand and closes every connection. */
  stop(): Promise<void>;
}

/** The one way in which a server starts, in production, in development and in tests. */
export async function startServer(config: Config, ports: Ports, webAppFolder?: string): Promise<RunningServer> {
  const runtime = await openRuntime(config, ports);
  const { context, io } = runtime;

  const server = http.createServer(createHttpApp(context, webAppFolder));
  serveSockets(context, io.attach(server));
  try {
    await once(server.listen(config.PORT), 'listening');
  } catch (error) {
    await runtime.close();
    throw new SetupError(`Cannot listen on port ${config.PORT} (${(error as Error).message}): set PORT`);
  }
  await runtime.startJobs();
  warmUpAlerts(context);
  await startMarket(context);

  return {
    context,
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server.close(), 'close');
      // Closing the transport, unlike a disconnect, tells apps to reconnect, which they do at another server.
      io.engine.close();
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
      await runtime.close();
    },
  };
}
