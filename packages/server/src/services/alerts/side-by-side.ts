import type { Transaction } from '../../ports/database.port';

/**
 * Runs tasks together in one transaction, so that one computes while the database works for another. Their statements
 * take turns, as a connection runs one at a time.
 */
export async function sideBySide(transaction: Transaction, tasks: ((shared: Transaction) => Promise<void>)[]) {
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(run: () => Promise<Result>): Promise<Result> {
    const result = last.then(run);
    last = result;
    return result;
  }
  const shared: Transaction = {
    query: <Row>(text: string, values?: unknown[]) => inTurn(() => transaction.query<Row>(text, values)),
    first: <Row>(text: string, values?: unknown[]) => inTurn(() => transaction.first<Row>(text, values)),
    copyIn: (statement, chunks) => inTurn(() => transaction.copyIn(statement, chunks)),
    afterCommit: transaction.afterCommit,
  };

  const running = tasks.map((task) => task(shared));
  // Should one fail, the others must not go on using the connection after the rollback.
  await Promise.allSettled(running);
  await Promise.all(running);
}
