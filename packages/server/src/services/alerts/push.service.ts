import { pushMessageOf, type Device } from '@tidebell/shared';
import DataLoader from 'dataloader';
import { defineService } from '../../context';
import type { Queue } from '../../ports/job-queue.port';
import type { Push } from '../../ports/push.port';
import * as deliveries from '../../repositories/alerts/delivery.repository';
import * as events from '../../repositories/alerts/event.repository';
import { presentEvent } from './wording/event-text';

const RETRIES = 11;
/** Each wait is about twice the last, and all of them together come to less than this. */
const RETRY_SECONDS = 2 ** (RETRIES + 1);
const GATHER_MS = 5;

/** A job names only its event, so the queue holds nothing about a user. */
export const pushQueue: Queue<{ eventId: string }> = {
  name: 'send-push',
  retries: { limit: RETRIES, firstDelaySeconds: 1 },
  timeoutSeconds: 30,
};

function composePush(row: events.EventRow, devices: Device[]): Push {
  const locale = row.ownerLocale;
  const event = presentEvent(row, locale);
  return { id: row.id, userId: row.userId, devices, locale, ...pushMessageOf(event, locale), event };
}

export const pushService = defineService(({ db, push: sender }) => {
  async function loadPushes(eventIds: readonly string[]): Promise<(Push | undefined)[]> {
    const rows = await events.listByIds(db, eventIds);
    const owners = await deliveries.listDevices(
      db,
      rows.map(({ userId }) => userId),
    );
    const devicesOf = new Map(owners.map(({ userId, devices }) => [userId, devices]));
    const pushes = new Map(rows.map((row) => [row.id, composePush(row, devicesOf.get(row.userId) ?? [])]));
    return eventIds.map((id) => pushes.get(id));
  }

  async function saveOutcomes(outcomes: readonly deliveries.Outcome[]) {
    await deliveries.setDeliveries(db, outcomes);
    return outcomes;
  }

  // The jobs that run together share their queries, so that a burst of pushes leaves the pool to the feed and the API.
  const pushes = new DataLoader(loadPushes, { cache: false });
  const outcomes = new DataLoader(saveOutcomes, {
    cache: false,
    batchScheduleFn: (save) => setTimeout(save, GATHER_MS),
  });

  return {
    /** Reads the event and its devices at each attempt, so that a sign-out or a deleted account holds for retries too. */
    async deliver(eventId: string): Promise<void> {
      const push = await pushes.load(eventId);
      if (!push) return;
      await sender?.send(push);
      await outcomes.load({ eventId, delivery: sender && push.devices.length > 0 ? 'delivered' : 'noDevice' });
    },

    markShown: (eventId: string) => outcomes.load({ eventId, delivery: 'delivered' }),

    /** Marks as failed the events whose retries have run out. */
    giveUpOverdue: () => deliveries.failPendingFor(db, RETRY_SECONDS),
  };
});
