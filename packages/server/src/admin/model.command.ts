import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { FEWEST_STOCKS } from '@tidebell/analytics/diagnosis';
import { dateSchema, stockMarketSchema } from '@tidebell/shared';
import { Command } from 'commander';
import { z } from 'zod';
import { SetupError, validate } from '../lib/errors';
import { resolveTyped } from '../lib/process';
import { dailyService } from '../services/diagnosis/daily.service';
import type { Progress } from '../services/diagnosis/model-tasks';
import { modelService } from '../services/diagnosis/model.service';
import { reportLines, scoreLines } from './evaluation-report';
import { withContext } from './with-context';

const optionsSchema = z.object({
  market: z.string().toUpperCase().pipe(stockMarketSchema),
  date: dateSchema.optional(),
  from: dateSchema.optional(),
  scores: z.string().optional(),
});

const STEPS = { loading: 'Loading stocks', scoring: 'Scoring each day' };
const TOO_LITTLE = `the model needs at least ${FEWEST_STOCKS} actively traded stocks with about 16 months of daily bars`;

/** Prints each quarter of each step, apart from the results so that those can be piped. */
function progressPrinter(): (progress: Progress) => void {
  let printed = '';
  return ({ step, share }) => {
    const line = `${STEPS[step]}: ${25 * Math.floor(4 * share)}%`;
    if (line !== printed) console.error((printed = line));
  };
}

const dailyCommand = new Command('daily')
  .description('run the end-of-day work: model, diagnoses and screens')
  .requiredOption('--market <market>', 'HK or US')
  .option('--date <date>', 'YYYY-MM-DD; by default the last stored trading day')
  .action((given: object) => {
    const { market, date } = validate(optionsSchema, given);
    return withContext(async (context) => {
      const { model, ...run } = await dailyService(context).run(market, { date, onProgress: progressPrinter() });
      console.log(
        model
          ? `${market} ${model.date}: ${model.diagnosed} stocks diagnosed by model ${model.version}`
          : `${market} ${run.date}: no scores, because ${TOO_LITTLE}`,
      );
    });
  });

const evaluateCommand = new Command('evaluate')
  .description('report how the score has done, walking forward through the stored history')
  .requiredOption('--market <market>', 'HK or US')
  .option('--from <date>', 'report on the days from this one on')
  .option('--scores <file>', 'write date,symbol,score,short,mid for every out-of-sample day')
  .action((given: object) => {
    const { market, from, scores } = validate(optionsSchema, given);
    return withContext(async (context) => {
      const evaluation = await modelService(context).evaluate(market, { from, onProgress: progressPrinter() });
      if (evaluation.days.length === 0) throw new SetupError(`Nothing to evaluate in ${market}: ${TOO_LITTLE}`);
      console.log(
        `${market}, ${evaluation.symbols.length} stocks. IC is the mean daily rank correlation of score and return.`,
      );
      console.log(reportLines(evaluation).join('\n'));
      if (!scores) return;

      const file = await open(resolveTyped(scores), 'w').catch((error: Error) => {
        throw new SetupError(`Cannot write the scores: ${error.message}`);
      });
      await pipeline(scoreLines(evaluation), file.createWriteStream());
      console.log(`\nWrote the scores of ${evaluation.days.length} days to ${scores}`);
    });
  });

export const modelCommands = [dailyCommand, evaluateCommand];
