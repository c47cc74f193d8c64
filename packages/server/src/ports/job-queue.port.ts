import type { Transaction } from './database.port';

declare const payloadType: unique symbol;

export interface Queue<Payload extends object> {
  name: string;
  retries?: { limit: number; firstDelaySeconds: number };
  /** After this long, a job whose server died is handed to another. */
  timeoutSeconds?: number;
  readonly [payloadType]?: Payload;
}

/** Durable work, done once by one of the servers. */
export interface JobQueue {
  /** Given a transaction, the jobs exist only if it commits. */
  enqueue<Payload extends object>(queue: Queue<Payload>, payloads: Payload[], transaction?: Transaction): Promise<void>;
}
