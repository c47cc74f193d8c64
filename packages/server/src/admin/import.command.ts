import path from 'node:path';
import { Command } from 'commander';
import { validate } from '../lib/errors';
import { importService } from '../services/import/import.service';
import { importOptionsSchema } from '../services/import/options';
import { printProgress, printTotals } from './import-report';
import { withContext } from './with-context';

type Kind = 'candles' | 'securities' | 'fundamentals' | 'actions' | 'calendar';

const FILE_OPTIONS = {
  '--columns <names>': 'the columns in order, for a file with no header; - skips one',
  '--date-order <order>': 'dmy, mdy or ymd, where dates such as 01/02/2024 leave it open',
  '--decimal <mark>': 'point or comma, where numbers such as 1,234 leave it open',
  '--encoding <name>': 'such as big5 or gbk, for a file that is not Unicode',
};
const SYMBOL_OPTION = { '--symbol <symbol>': "the security, if neither a column nor the file's name gives it" };

function kindCommand(kind: Kind, description: string, ownOptions: Record<string, string>): Command {
  const command = new Command(kind).description(description).argument('<path>', 'a CSV file, or a folder of them');
  for (const [flags, help] of Object.entries({ ...ownOptions, ...FILE_OPTIONS })) command.option(flags, help);

  return command.action((typedPath: string, given: object) => {
    const options = validate(importOptionsSchema, given);
    // npm runs scripts from the project's root, and keeps the folder that the operator is in as INIT_CWD.
    const location = path.resolve(process.env.INIT_CWD ?? '', typedPath);

    return withContext(async (context) => {
      const outcomes = await importService(context)[kind](location, options, printProgress(location));
      if (outcomes.length > 1) printTotals(outcomes);
      if (outcomes.some(({ failure }) => failure)) process.exitCode = 1;
    });
  });
}

const importCommand = new Command('import')
  .description('load market data from CSV files')
  .addCommand(
    kindCommand('candles', 'price history; creates the securities that are not known yet', {
      ...SYMBOL_OPTION,
      '--interval <interval>': '1m, 5m, 15m, 60m or day (default: day)',
      '--stamp <end>': "whether a time is its bar's start or end (default: start)",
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

export const importCommands = [importCommand];
