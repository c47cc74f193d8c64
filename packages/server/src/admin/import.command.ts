import path from 'node:path';
import { Command } from 'commander';
import { SetupError, validate } from '../lib/errors';
import { resolveTyped } from '../lib/process';
import { listFiles } from '../services/import/files';
import type { FileListener, FileOutcome, ImportTask } from '../services/import/import-files';
import { importOptionsSchema } from '../services/import/options';
import type { ReferenceKind } from '../services/import/reference-importers';
import { importAcrossCores } from './import-across-cores';
import { printOutcome, printTotals } from './import-report';

const FILE_OPTIONS = {
  '--columns <names>': 'the columns in order, for a file with no header; - skips one',
  '--date-order <order>': 'dmy, mdy or ymd, where dates such as 01/02/2024 leave it open',
  '--decimal <mark>': 'point or comma, where numbers such as 1,234 leave it open',
  '--encoding <name>': 'such as big5 or gbk, for a file that is not Unicode',
};
const SYMBOL_OPTION = { '--symbol <symbol>': "the security, if neither a column nor the file's name gives it" };

/** Reference data can change alerts, so it needs the rest of the server's code, which candles do without. */
async function importReference(kind: ReferenceKind, task: ImportTask, onFile: FileListener): Promise<void> {
  const { withContext } = await import('./with-context');
  const { importFiles } = await import('../services/import/import-files');
  const { REFERENCE_IMPORTERS } = await import('../services/import/reference-importers');
  await withContext((context) => importFiles(context, REFERENCE_IMPORTERS[kind], task, onFile));
}

function kindCommand(
  kind: 'candles' | ReferenceKind,
  description: string,
  ownOptions: Record<string, string>,
): Command {
  const command = new Command(kind).description(description).argument('<path>', 'a CSV file, or a folder of them');
  for (const [flags, help] of Object.entries({ ...ownOptions, ...FILE_OPTIONS })) command.option(flags, help);

  return command.action(async (typedPath: string, given: object) => {
    const options = validate(importOptionsSchema, given);
    const location = resolveTyped(typedPath);
    const files = await listFiles(location);
    if (options.symbol && files.length > 1) throw new SetupError('--symbol is for one file, not for a folder');

    const outcomes: FileOutcome[] = [];
    const onFile: FileListener = (outcome) => {
      outcomes.push(outcome);
      const below = path.relative(location, outcome.file);
      printOutcome(below ? `[${outcomes.length}/${files.length}] ${below}` : path.basename(location), outcome);
    };
    if (kind === 'candles') await importAcrossCores({ files, options }, onFile);
    else await importReference(kind, { files, options }, onFile);
    if (outcomes.length > 1) printTotals(outcomes);
    if (outcomes.some(({ failure }) => failure)) process.exitCode = 1;
  });
}

export const importCommand = new Command('import')
  .description('load market data from CSV files')
  .addCommand(
    kindCommand('candles', 'price history; creates the securities that are not known yet', {
      ...SYMBOL_OPTION,
      '--interval <interval>': '1m, 5m, 15m, 60m or day (default: day)',
      '--stamp <start|end>': "whether a time is its bar's start or end (default: start)",
      '--timezone <zone>': "of times that state none, such as UTC (default: the exchange's)",
      '--raw': 'the prices are as traded, not yet adjusted for splits and dividends',
    }),
  )
  .addCommand(
    kindCommand('securities', 'names, lots, types and sectors', {
      '--rename': 'let a list of industries replace the names of Hong Kong securities',
    }),
  )
  .addCommand(
    kindCommand('fundamentals', 'valuation and earnings figures', {
      '--as-of <date>': 'the day on which undated figures were known, as YYYY-MM-DD',
      '--rates <unit>': 'fraction or percent: how rates without a % sign are written',
    }),
  )
  .addCommand(kindCommand('actions', 'splits, dividends and delistings', SYMBOL_OPTION))
  .addCommand(
    kindCommand('calendar', 'holidays and half days', {
      '--market <market>': "HK or US, if neither a column nor the file's name gives it",
    }),
  );
