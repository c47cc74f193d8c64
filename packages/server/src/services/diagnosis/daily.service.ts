import type { StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import { SetupError } from '../../lib/errors';
import type { Transaction } from '../../ports/database.port';
import * as runs from '../../repositories/diagnosis/run.repository';
import { DELAY } from '../market/delay';
import { marketBarsService } from '../market/market-bars.service';
import { snapshotService } from '../market/snapshot.service';
import { runDailyScreens } from '../screens/daily-screens';
import { modelService, type ModelOptions } from './model.service';
import { publishStudy, type Publication } from './publish-study';

interface DailyOutcome {
  date: string;
  /** Null if the market has too few stocks or days to learn from. */
  model: Publication | null;
}

/** The end-of-day work: the built-in screens, the model and the diagnoses. */
export const dailyService = defineService((context) => {
  const { db } = context;

  /**
   * `lock` holds the market's lock. Only a run that reaches its end is recorded, so a broken one is made again.
   * `revision` is read before `date` is chosen, so that a day which arrives in between is still due afterwards.
   */
  async function work(
    lock: Transaction,
    market: StockMarket,
    revision: string,
    date: string,
    options: ModelOptions = {},
  ): Promise<DailyOutcome> {
    await runDailyScreens(context, market, date);
    const study = await modelService(context).study(market, { ...options, date });
    const model = await publishStudy(context, market, study);
    await runs.finish(lock, market, revision);
    return { date, model };
  }

  return {
    /** Runs for `date`, by default the last stored trading day. */
    run: (market: StockMarket, options: ModelOptions = {}): Promise<DailyOutcome> =>
      db.transaction(async (lock) => {
        await runs.lock(lock, market);
        const revision = (await snapshotService(context).take(lock)).revision(`${market} day`);
        const last = await marketBarsService(context).lastTradeDate(market);
        if (!last) throw new SetupError(`No ${market} stock has daily bars yet: add them with "admin import candles"`);
        const { date = last } = options;
        if (date > last) throw new SetupError(`The ${market} daily bars end on ${last}, before ${date}`);
        return work(lock, market, revision, date, options);
      }),

    /** Runs if daily bars have come in since the last run, and no other server is at it. */
    runIfDue: (market: StockMarket): Promise<DailyOutcome | undefined> =>
      db.transaction(async (lock) => {
        if (!(await runs.tryLock(lock, market))) return undefined;
        const snapshot = await snapshotService(context).take(lock);
        const revision = snapshot.revision(`${market} day`);
        if (revision === (await runs.finishedRevision(lock, market))) return undefined;

        const date = await marketBarsService(context).lastTradeDate(market);
        // The wait lets the feed's own daily bars arrive, and keeps the close from reaching guests early.
        if (!date || snapshot.now < (snapshot.calendars[market].dayOn(date)?.end ?? 0) + DELAY) return undefined;
        return work(lock, market, revision, date);
      }),
  };
});
