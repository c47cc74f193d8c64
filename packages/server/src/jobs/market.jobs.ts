import { sessionCloseService } from '../services/market/session-close.service';
import { upkeepService } from '../services/market/upkeep.service';
import { defineJob } from './job';

export const marketJobs = [
  defineJob({
    queue: { name: 'close-periods' },
    schedule: '* * * * *',
    async run(context) {
      await sessionCloseService(context).closeDue();
      await upkeepService(context).pruneQuotes();
    },
  }),
  defineJob({
    queue: { name: 'prune-minute-bars' },
    // Between the close in New York and the open in Hong Kong.
    schedule: '30 22 * * *',
    async run(context) {
      await upkeepService(context).warnOfCalendarEnd();
      await upkeepService(context).pruneMinuteBars();
    },
  }),
];
