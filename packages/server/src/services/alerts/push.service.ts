import { pushMessageOf, type Device } from '@tidebell/shared';
import { defineService } from '../../context';
import type { Queue } from '../../ports/job-queue.port';
import type { Push } from '../../ports/push.port';
import * as deliveries from '../../repositories/alerts/delivery.repository';
import * as events from '../../repositories/alerts/event.repository';
import { presentEvent } from './wording/event-text';

const RETRIES = 11;
/** Each wait is about twice the last, and all of them together come to less than this. */
const RETRY_SECONDS = 2 ** (RETRIES + 1);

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

export const pushService = defineService(({ db, push }) => ({
  /** Reads the event and its devices at each attempt, so that a sign-out or a deleted account stops the retries too. */
  async deliver(eventId: string): Promise<void> {
    const [row] = await events.listByIds(db, [eventId]);
    if (!row) return;
    const devices = await deliveries.listDevices(db, row.userId);
    await push?.send(composePush(row, devices));
    await deliveries.setDelivery(db, eventId, push && devices.length > 0 ? 'delivered' : 'noDevice');
  },

  /** Marks as failed the events whose retries have run out. */
  giveUpOverdue: () => deliveries.failPendingFor(db, RETRY_SECONDS),
}));
