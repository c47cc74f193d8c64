/**
 * Where a repository's SQL runs: the pool, or one transaction. `bigint` and `numeric` columns come back as numbers,
 * `timestamptz` as ISO 8601 text and `date` as YYYY-MM-DD.
 */
export interface Sql {
  query<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  first<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
}

export interface Transaction extends Sql {
  /** Runs `COPY … FROM STDIN` on the given bytes. */
  copyIn(statement: string, chunks: Iterable<Buffer>): Promise<void>;
  /** Runs once the transaction has committed, and never if it rolls back. */
  afterCommit(action: () => void): void;
}

export interface Database extends Sql {
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}
