import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { SetupError } from '../lib/errors';
import { groupBy } from '../lib/collections';
import { areNamedApart } from '../services/import/files';
import type { FileListener, ImportTask } from '../services/import/import-files';

const MOST_PROCESSES = 4;
/** Less than this is read sooner than a process starts. */
const SMALLEST_SHARE_BYTES = 5e6;

function processCount({ files }: ImportTask): number {
  // Files of one security may overlap, and then their order matters.
  if (!areNamedApart(files)) return 1;
  const bytes = files.reduce((total, { size }) => total + size, 0);
  return Math.min(Math.floor(bytes / SMALLEST_SHARE_BYTES) || 1, availableParallelism(), MOST_PROCESSES);
}

function startChild(task: ImportTask, onFile: FileListener) {
  const child = fork(new URL('import-share.ts', import.meta.url)).on('message', onFile);
  const closed = once(child, 'close');
  return {
    stop: () => child.kill(),
    async run(): Promise<void> {
      if (child.connected) child.send(task);
      const [exitCode] = await closed;
      if (exitCode !== 0) throw new SetupError('Part of the import stopped early. Running it again is safe.');
    },
  };
}

/** Reading and checking candles costs more than storing them, so a large folder is shared between processes. */
export async function importAcrossCores(task: ImportTask, onFile: FileListener): Promise<void> {
  const count = processCount(task);
  let turn = 0;
  const [own, ...others] = groupBy(task.files, () => turn++ % count).values();
  const shared = count > 1;
  const done = new Set<string>();
  const report: FileListener = (outcome) => {
    done.add(outcome.file);
    onFile(outcome);
  };
  const children = others.map((files) => startChild({ ...task, files, shared }, report));
  try {
    // Loaded only now, so that every process loads it at the same time.
    const { withStore } = await import('./with-store');
    const { importService } = await import('../services/import/import.service');
    await withStore(async (store) => {
      const results = await Promise.allSettled([
        ...children.map((child) => child.run()),
        importService(store).run({ ...task, files: own, shared }, report),
      ]);
      for (const result of results) if (result.status === 'rejected') throw result.reason;
      const passedOver = task.files.filter(({ path }) => !done.has(path));
      await importService(store).run({ ...task, files: passedOver }, onFile);
    });
  } finally {
    for (const child of children) child.stop();
  }
}
