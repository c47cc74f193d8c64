import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import type { Context } from '../context';
import { SetupError } from '../lib/errors';
import { groupBy } from '../lib/collections';
import { areNamedApart } from '../services/import/files';
import { importService, type FileListener, type ImportTask } from '../services/import/import.service';

const MOST_PROCESSES = 4;
/** Less than this is read sooner than a process starts. */
const SMALLEST_SHARE_BYTES = 5e6;

function processCount({ kind, files }: ImportTask): number {
  // Files of one security may overlap, and then their order matters.
  if (kind !== 'candles' || !areNamedApart(files)) return 1;
  const bytes = files.reduce((total, { size }) => total + size, 0);
  return Math.min(Math.floor(bytes / SMALLEST_SHARE_BYTES) || 1, availableParallelism(), MOST_PROCESSES);
}

async function runInChild(task: ImportTask, onFile: FileListener): Promise<void> {
  const child = fork(new URL('import-share.ts', import.meta.url)).on('message', onFile);
  child.send(task);
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) throw new SetupError('Part of the import stopped early. Running it again is safe.');
}

/** Reading and checking rows costs more than storing them, so a large folder is shared between processes. */
export async function importAcrossCores(context: Context, task: ImportTask, onFile: FileListener): Promise<void> {
  const count = processCount(task);
  let turn = 0;
  const [own, ...others] = groupBy(task.files, () => turn++ % count).values();
  const results = await Promise.allSettled([
    ...others.map((files) => runInChild({ ...task, files }, onFile)),
    importService(context).run({ ...task, files: own }, onFile),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
