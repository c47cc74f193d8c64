import type { AlertEvent, AlertEventPage } from '@tidebell/shared';
import { defineService } from '../../context';
import { isoInstant } from '../../lib/time';
import { topic } from '../../ports/bus.port';
import type { Transaction } from '../../ports/database.port';
import type { AlertRow } from '../../repositories/alerts/alert.repository';
import * as events from '../../repositories/alerts/event.repository';
import { listSettings } from '../../repositories/alerts/owner.repository';
import type { Member } from '../viewer';
import { mutedBy, withDefaults } from './notification.service';
import { pushQueue } from './push.service';
import { presentEvent } from './wording/event-text';

/** Ids alone travel between servers. Each server loads the events of the users connected to it. */
export const eventsRecorded = topic<[eventId: string, userId: string][]>('alert-events');

interface Occurrence {
  alert: Pick<AlertRow, 'id' | 'userId' | 'market' | 'overrideQuietHours'>;
  facts: events.EventFacts;
  barKey?: string;
}

export const ownersOf = (alerts: readonly { userId: string }[]): string[] => [
  ...new Set(alerts.map(({ userId }) => userId)),
];

export const alertEventService = defineService(({ db, clock, bus, jobs }) => ({
  /** Writes events with their push jobs, so that both exist if the transaction commits, and neither otherwise. */
  async record(transaction: Transaction, occurrences: Occurrence[]): Promise<void> {
    if (occurrences.length === 0) return;
    const now = clock.now();
    const changed = await listSettings(transaction, ownersOf(occurrences.map(({ alert }) => alert)));
    const settings = new Map(changed.map((changes) => [changes.userId, changes]));

    const rows = occurrences.map(({ alert, facts, barKey }) => ({
      alertId: alert.id,
      barKey,
      facts,
      delivery: mutedBy(withDefaults(settings.get(alert.userId)), alert, now) ?? 'pending',
    }));
    const recorded = await events.insert(transaction, rows, isoInstant(now));

    transaction.afterCommit(() =>
      bus.publish(
        eventsRecorded,
        recorded.map(({ id, userId }) => [id, userId]),
      ),
    );
    const pushes = recorded.filter(({ delivery }) => delivery === 'pending').map(({ id }) => ({ eventId: id }));
    await jobs.enqueue(pushQueue, pushes, transaction);
  },

  async page({ user, locale }: Member, query: AlertEventPage): Promise<AlertEvent[]> {
    return (await events.page(db, user.id, query)).map((row) => presentEvent(row, locale));
  },

  /** Each event in its owner's language. */
  async forOwners(ids: string[]): Promise<{ userId: string; event: AlertEvent }[]> {
    const rows = await events.listByIds(db, ids);
    return rows.map((row) => ({ userId: row.userId, event: presentEvent(row, row.ownerLocale) }));
  },

  unread: (userId: string) => events.countUnread(db, userId),

  async markRead(userId: string, upTo?: string): Promise<{ count: number }> {
    await events.markRead(db, userId, upTo);
    return events.countUnread(db, userId);
  },
}));
