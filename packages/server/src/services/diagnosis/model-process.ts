import { fork } from 'node:child_process';
import path from 'node:path';
import type { StockHistory } from '@tidebell/analytics/diagnosis';
import type { FromModel, ModelResults, ModelTask, Progress, ToModel } from './model-tasks';

// The worker lies beside this code both as source and once built.
const EXTENSION = path.extname(import.meta.filename);
const WORKER = path.join(import.meta.dirname, `model.worker${EXTENSION}`);

/**
 * Runs one task in a process of its own, so that alerts never wait for it and all of its memory goes back to the
 * system afterwards.
 */
export async function runInModelProcess<Task extends ModelTask>(
  histories: AsyncIterable<StockHistory>,
  task: Task,
  signal: AbortSignal,
  onProgress?: (progress: Progress) => void,
): Promise<ModelResults[Task['kind']]> {
  type Result = ModelResults[Task['kind']];
  const child = fork(WORKER, {
    cwd: import.meta.dirname,
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    signal,
  });

  const result = new Promise<Result>((resolve, reject) => {
    child.on('message', (message: FromModel<Result>) =>
      'result' in message ? resolve(message.result) : onProgress?.(message.progress),
    );
    child.on('error', reject);
    child.on('exit', (code, killedBy) => reject(new Error(`The model's process ended early (${killedBy ?? code})`)));
  });
  const send = (message: ToModel) =>
    new Promise<void>((resolve, reject) => child.send(message, (error) => (error ? reject(error) : resolve())));

  async function feed() {
    for await (const history of histories) await send({ kind: 'stock', history });
    await send(task);
  }

  try {
    return (await Promise.all([result, feed()]))[0];
  } finally {
    child.kill();
  }
}
