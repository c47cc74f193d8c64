import type { Store } from '../../context';
import { SetupError } from '../../lib/errors';
import { snapshotService } from '../market/snapshot.service';
import { readBytes, type ImportFile } from './files';
import { Notes, type ImportNote } from './notes';
import type { Importer, Source } from './source';

export interface ImportTask extends Pick<Source, 'options' | 'shared'> {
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

/** A file in a shared folder holds more than its name says, as 2024.csv may. It is passed over, and has no outcome. */
export class MayOverlap extends Error {}

/** Each file has a transaction of its own, so one that fails changes nothing and the others go on. */
export async function importFiles<Needs extends Store>(
  context: Needs,
  importer: Importer<Needs>,
  { files, ...terms }: ImportTask,
  onFile: FileListener,
): Promise<void> {
  const market = await snapshotService(context).take();
  for (const file of files) {
    const notes = new Notes();
    const outcome: Omit<FileOutcome, 'notes'> = { file: file.path, imported: 0 };
    try {
      const source = { ...terms, file, bytes: await readBytes(file), notes, market };
      outcome.imported = await context.db.transaction(async (transaction) => {
        const imported = await importer(context, transaction, source);
        if (imported === 0) throw new SetupError('No row could be imported');
        return imported;
      });
    } catch (error) {
      if (error instanceof MayOverlap) continue;
      if (!(error instanceof SetupError)) throw error;
      outcome.failure = error.message;
    }
    onFile({ ...outcome, notes: notes.list() });
  }
}
