import { STOCK_MARKETS } from '@tidebell/shared';
import { dailyService } from '../services/diagnosis/daily.service';
import { defineJob } from './job';

export const diagnosisJobs = STOCK_MARKETS.map((market) =>
  defineJob({
    queue: { name: `end-of-day-${market}` },
    schedule: '*/5 * * * *',
    async run(context) {
      const outcome = await dailyService(context).runIfDue(market);
      if (outcome) context.log.info('The end-of-day work is done', { market, ...outcome });
    },
  }),
);
