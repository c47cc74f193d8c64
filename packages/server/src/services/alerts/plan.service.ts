import { PLAN_LIMITS } from '@tidebell/shared';
import { defineService } from '../../context';
import { DAY, isoInstant } from '../../lib/time';
import type { Transaction } from '../../ports/database.port';
import * as owners from '../../repositories/alerts/owner.repository';
import { pauseUncovered } from '../../repositories/alerts/upkeep.repository';
import { userChanged } from '../user.service';
import { alertEventService } from './event.service';

/** How far back the schedule looks. An older lapse is still caught before any alert is listed, saved or fired. */
const RECENT_LAPSE = 3 * DAY;

/** Pauses, with notice, the alerts that a user's plan or real-time entitlement has stopped covering. */
export const alertPlanService = defineService((context) => {
  const { db, clock, bus } = context;

  /** It also keeps the accounts from being deleted until the transaction ends. */
  async function enforceIn(transaction: Transaction, userIds: string[]): Promise<void> {
    await owners.hold(transaction, userIds);
    const paused = await pauseUncovered(transaction, userIds, isoInstant(clock.now()), PLAN_LIMITS.free.activeAlerts);
    await alertEventService(context).record(
      transaction,
      paused.map((alert) => ({ alert, facts: { kind: 'paused', reason: alert.pausedFor } })),
    );
  }

  const enforce = (userIds: string[]) => db.transaction((transaction) => enforceIn(transaction, userIds));

  bus.subscribe(userChanged, (user) => enforce([user.id]));

  return {
    enforceIn,
    enforce,

    async enforceLapses(): Promise<void> {
      const now = clock.now();
      const lapsed = await owners.listLapsedBetween(db, isoInstant(now - RECENT_LAPSE), isoInstant(now));
      await enforce(lapsed.map(({ id }) => id));
    },
  };
});
