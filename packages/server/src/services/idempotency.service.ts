import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { defineService } from '../context';
import { ApiError } from '../lib/errors';
import { SECOND } from '../lib/time';
import * as keys from '../repositories/idempotency.repository';

const LONGEST_WAIT = 20 * SECOND;
const POLL_INTERVAL = 100;

export const idempotencyService = defineService(({ db }) => ({
  /** Runs a write, or gives the result of the run that this request already had, waiting for it if need be. */
  async once(userId: string, request: string, write: () => Promise<unknown>): Promise<unknown> {
    const key = { userId, key: hash('sha256', request) };
    const deadline = performance.now() + LONGEST_WAIT;

    while (!(await keys.claim(db, key))) {
      const outcome = await keys.findOutcome(db, key);
      if (outcome) return outcome.data;
      if (performance.now() > deadline)
        throw new ApiError('CONFLICT', 'The first try of this request is still running');
      await sleep(POLL_INTERVAL);
    }

    const data = await write().catch(async (error: unknown) => {
      await keys.release(db, key);
      throw error;
    });
    await keys.saveOutcome(db, key, { data });
    return data;
  },

  prune: () => keys.deleteOld(db),
}));
