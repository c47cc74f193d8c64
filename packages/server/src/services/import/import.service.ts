import type { FeedResult } from '@tidebell/shared';
import { defineService } from '../../context';
import { SetupError } from '../../lib/errors';
import type { Transaction } from '../../ports/database.port';
import { fundamentalService } from '../fundamentals/fundamental.service';
import { historyService } from '../market/history.service';
import { referenceService } from '../market/reference.service';
import { snapshotService } from '../market/snapshot.service';
import { readCandles, type CandleSeries } from './candles/read-candles';
import { listFiles, readBytes, type ImportFile } from './files';
import { Notes, type ImportNote, type Numbered } from './notes';
import type { ImportOptions } from './options';
import { readActions } from './read-actions';
import { readCalendar } from './read-calendar';
import { readFundamentals } from './read-fundamentals';
import { readSecurities } from './read-securities';
import type { Source } from './source';

export interface FileOutcome {
  file: string;
  imported: number;
  notes: ImportNote[];
  /** Why nothing of this file was stored. */
  failure?: string;
}

export type ProgressListener = (outcome: FileOutcome, progress: { done: number; total: number }) => void;

/** Reads one file and stores it, giving the number of records stored. */
type Importer = (source: Source, transaction: Transaction) => Promise<number>;

/** Adds a writer's refusals to the file's notes. */
function tally({ accepted, rejected }: FeedResult, records: Numbered<object>[], notes: Notes): number {
  for (const { index, reason } of rejected) notes.skip(records[index].row, reason);
  return accepted;
}

export const importService = defineService((context) => {
  const reference = referenceService(context);

  const open = async (file: ImportFile, rest: Omit<Source, 'file' | 'bytes'>): Promise<Source> => ({
    file,
    bytes: await readBytes(file),
    ...rest,
  });

  /** Each file has a transaction of its own, so one that fails changes nothing and the others go on. */
  const fileByFile =
    (importer: Importer) =>
    async (location: string, options: ImportOptions = {}, onFile?: ProgressListener): Promise<FileOutcome[]> => {
      const files = await listFiles(location);
      const market = await snapshotService(context).take();
      const outcomes: FileOutcome[] = [];
      if (options.symbol && files.length > 1) throw new SetupError('--symbol is for one file, not for a folder');

      for (const file of files) {
        const notes = new Notes();
        const outcome: FileOutcome = { file: file.path, imported: 0, notes: [] };
        try {
          const source = await open(file, { options, notes, market });
          outcome.imported = await context.db.transaction(async (transaction) => {
            const imported = await importer(source, transaction);
            if (imported === 0) throw new SetupError('No row could be imported');
            return imported;
          });
        } catch (error) {
          if (!(error instanceof SetupError)) throw error;
          outcome.failure = error.message;
        }
        outcome.notes = notes.list();
        outcomes.push(outcome);
        onFile?.(outcome, { done: outcomes.length, total: files.length });
      }
      return outcomes;
    };

  /** For readers that must see the securities which an earlier file of the folder added. */
  const refreshed = async (source: Source, transaction: Transaction): Promise<Source> => ({
    ...source,
    market: await snapshotService(context).take(transaction),
  });

  return {
    candles: fileByFile(async (source, transaction) => {
      const { interval = 'day', raw } = source.options;
      let imported = 0;
      for (const { symbol, bars } of readCandles(source)) {
        const result = await historyService(context).write(transaction, { symbol, interval, bars, raw });
        imported += tally(result, bars, source.notes);
      }
      return imported;
    }),

    securities: fileByFile(async (source, transaction) => {
      const securities = readSecurities(await refreshed(source, transaction));
      return tally(await reference.writeSecurities(transaction, securities), securities, source.notes);
    }),

    fundamentals: fileByFile(async (source, transaction) => {
      const rows = readFundamentals(source);
      const { market } = await refreshed(source, transaction);
      const newcomers = rows.map(({ security }) => security).filter(({ symbol }) => !market.securities.has(symbol));
      await reference.writeSecurities(transaction, newcomers);
      const reports = rows.map(({ report }) => report);
      return tally(await fundamentalService(context).write(transaction, reports), rows, source.notes);
    }),

    actions: fileByFile(async (source, transaction) => {
      const actions = readActions(source);
      return tally(await reference.writeActions(transaction, actions), actions, source.notes);
    }),

    calendar: fileByFile(async (source, transaction) => {
      const days = readCalendar(source);
      return tally(await reference.writeCalendarDays(transaction, days), days, source.notes);
    }),

    /** The candles of a file or a folder, without storing them. */
    async readCandles(location: string, options: ImportOptions = {}): Promise<CandleSeries[]> {
      const market = await snapshotService(context).take();
      const series: CandleSeries[] = [];
      for (const file of await listFiles(location)) {
        try {
          series.push(...readCandles(await open(file, { options, notes: new Notes(), market })));
        } catch (error) {
          throw error instanceof SetupError ? new SetupError(`${file.path}: ${error.message}`) : error;
        }
      }
      return series;
    },
  };
});
