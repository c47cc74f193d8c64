import { defineService, type Store } from '../../context';
import { SetupError } from '../../lib/errors';
import { historyService } from '../market/history.service';
import { snapshotService } from '../market/snapshot.service';
import { readCandles, type CandleSeries } from './candles/read-candles';
import { listFiles, readBytes, symbolInName } from './files';
import { importFiles, MayOverlap, type FileListener, type FileOutcome, type ImportTask } from './import-files';
import { Notes } from './notes';
import type { ImportOptions } from './options';
import type { Importer } from './source';

const importCandles: Importer<Store> = async (context, transaction, source) => {
  const { interval = 'day', raw } = source.options;
  const series = readCandles(source);
  if (source.shared && series.some(({ symbol }) => symbol !== symbolInName(source.file))) throw new MayOverlap();
  let imported = 0;
  for (const { symbol, bars } of series) {
    const result = await historyService(context).write(transaction, { symbol, interval, bars, raw });
    imported += source.notes.tally(result, bars);
  }
  return imported;
};

/** Price history from files. */
export const importService = defineService((context: Store) => {
  const run = (task: ImportTask, onFile: FileListener) => importFiles(context, importCandles, task, onFile);

  return {
    run,

    /** Imports the candles of a file or a folder. */
    async candles(location: string, options: ImportOptions = {}): Promise<FileOutcome[]> {
      const outcomes: FileOutcome[] = [];
      await run({ files: await listFiles(location), options }, (outcome) => outcomes.push(outcome));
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
