import { defineService } from '../../context';
import { SetupError } from '../../lib/errors';
import { snapshotService } from '../market/snapshot.service';
import { readCandles, type CandleSeries } from './candles/read-candles';
import { listFiles, readBytes, type ImportFile } from './files';
import { IMPORTERS, MayOverlap, type ImportKind } from './importers';
import { Notes, type ImportNote } from './notes';
import type { ImportOptions } from './options';
import type { Source } from './source';

export interface ImportTask extends Pick<Source, 'options' | 'shared'> {
  kind: ImportKind;
  files: ImportFile[];
}

export interface FileOutcome {
  file: string;
  imported: number;
  notes: ImportNote[];
  /** Why nothing of this file was stored. */
  failure?: string;
}

export type FileListener = (outcome: FileOutcome) => void;

export const importService = defineService((context) => {
  const store = (kind: ImportKind, source: Source) =>
    context.db.transaction(async (transaction) => {
      const imported = await IMPORTERS[kind](context, transaction, source);
      if (imported === 0) throw new SetupError('No row could be imported');
      return imported;
    });

  /**
   * Each file has a transaction of its own, so one that fails changes nothing and the others go on. Of a shared task,
   * a file that may overlap with another is passed over, and has no outcome.
   */
  async function run({ kind, files, ...terms }: ImportTask, onFile: FileListener): Promise<void> {
    const market = await snapshotService(context).take();
    for (const file of files) {
      const notes = new Notes();
      const outcome: Omit<FileOutcome, 'notes'> = { file: file.path, imported: 0 };
      try {
        outcome.imported = await store(kind, { ...terms, file, bytes: await readBytes(file), notes, market });
      } catch (error) {
        if (error instanceof MayOverlap) continue;
        if (!(error instanceof SetupError)) throw error;
        outcome.failure = error.message;
      }
      onFile({ ...outcome, notes: notes.list() });
    }
  }

  return {
    run,

    /** Imports the candles of a file or a folder. */
    async candles(location: string, options: ImportOptions = {}): Promise<FileOutcome[]> {
      const outcomes: FileOutcome[] = [];
      await run({ kind: 'candles', files: await listFiles(location), options }, (outcome) => outcomes.push(outcome));
      return outcomes;
    },

    /** Reads them without storing them. */
    async readCandles(location: string, options: ImportOptions = {}): Promise<CandleSeries[]> {
      const market = await snapshotService(context).take();
      const series: CandleSeries[] = [];
      for (const file of await listFiles(location)) {
        try {
          series.push(...readCandles({ file, bytes: await readBytes(file), options, notes: new Notes(), market }));
        } catch (error) {
          throw error instanceof SetupError ? new SetupError(`${file.path}: ${error.message}`) : error;
        }
      }
      return series;
    },
  };
});
