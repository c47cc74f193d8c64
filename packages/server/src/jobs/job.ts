import type { Context } from '../context';
import type { Queue } from '../ports/job-queue.port';

export interface Job<Payload extends object = object> {
  queue: Queue<Payload>;
  /** A cron line that wakes the job on one of the servers. The job asks the clock what is due. */
  schedule?: string;
  /** How many of the queue's jobs one server works on at a time. Each succeeds or fails by itself. */
  concurrency?: number;
  run(context: Context, payload: Payload): Promise<unknown>;
}

export const defineJob = <Payload extends object>(job: Job<Payload>): Job => job;
