import { defineService } from '../../context';
import { isoInstant } from '../../lib/time';
import type { Transaction } from '../../ports/database.port';
import { markFired } from '../../repositories/alerts/sweep.repository';
import type { SweepBatch } from '../market/hand-off';
import { alertEventService, ownersOf } from './event.service';
import type { Firings } from './firing';
import { alertMetricsService } from './metrics.service';
import { alertPlanService } from './plan.service';
import { sideBySide } from './side-by-side';
import { sweepLevels } from './sweep-levels';
import { signalSweepService } from './sweep-signals.service';

export const alertSweepService = defineService((context) => {
  /** A statement moves an alert once, so those that fire on several bars of a batch take a round for each. */
  async function fireRound(transaction: Transaction, firings: Firings[], round: number): Promise<void> {
    const due = firings.map(({ alert, hits }) => ({ alert, ...hits[round] }));
    const claims = due.map(({ alert: { id, armedAt }, tradeDate, barKey }) => ({ id, armedAt, tradeDate, barKey }));
    const moved = new Set((await markFired(transaction, claims, isoInstant(context.clock.now()))).map(({ id }) => id));
    await alertEventService(context).record(
      transaction,
      due.filter(({ alert }) => moved.has(alert.id)),
    );
  }

  async function fire(transaction: Transaction, firings: Firings[]): Promise<void> {
    let due = firings.filter(({ hits }) => hits.length > 0);
    if (due.length > 0) await alertPlanService(context).enforceIn(transaction, ownersOf(due.map(({ alert }) => alert)));
    for (let round = 0; due.length > 0; round++) {
      await fireRound(transaction, due, round);
      due = due.filter(({ hits }) => hits.length > round + 1);
    }
  }

  return {
    /** Runs in the transaction that stores the bars, so that a bar is never kept without its events. */
    async sweep(transaction: Transaction, { market, minutes, closed }: SweepBatch): Promise<void> {
      transaction.afterCommit(alertMetricsService(context).timeSweep(market));
      await sideBySide(transaction, [
        async (shared) => fire(shared, await signalSweepService(context).sweep(shared, closed)),
        async (shared) => fire(shared, await sweepLevels(shared, minutes)),
      ]);
    },
  };
});
