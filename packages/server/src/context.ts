import type { Config } from './config';
import type { Logger } from './lib/logger';
import type { Ports } from './ports';
import type { Bus } from './ports/bus.port';
import type { Database } from './ports/database.port';
import type { JobQueue } from './ports/job-queue.port';

/** Everything that one running server, or one admin command, works with. */
export type Context = Ports & {
  config: Config;
  log: Logger;
  db: Database;
  bus: Bus;
  jobs: JobQueue;
  /** Registers clean-up for shutdown. It runs last in, first out, while the database is still open. */
  onStop(cleanUp: () => unknown): void;
};

/** All that it takes to read and write market history. */
export type Store = Pick<Context, 'db' | 'clock' | 'calendar'>;

/** Declares a service. It is built once per context, on first use, so it may keep state such as a cache. */
export function defineService<Service, Needs extends object = Context>(
  build: (context: Needs) => Service,
): (context: Needs) => Service {
  const instances = new WeakMap<Needs, Service>();
  return (context) => {
    const instance = instances.get(context) ?? build(context);
    instances.set(context, instance);
    return instance;
  };
}
