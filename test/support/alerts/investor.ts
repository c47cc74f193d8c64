import { randomUUID } from 'node:crypto';
import * as users from '@tidebell/server/repositories/user.repository';
import { sessionService } from '@tidebell/server/services/session.service';
import { userService } from '@tidebell/server/services/user.service';
import { apiClient } from '../callers';

export const above = (symbol, threshold, more = {}) => ({ symbol, kind: 'priceAbove', threshold, ...more });
export const below = (symbol, threshold, more = {}) => ({ symbol, kind: 'priceBelow', threshold, ...more });
export const moves = (symbol, threshold, more = {}) => ({ symbol, kind: 'changePct', threshold, ...more });
export const when = (symbol, conditions, more = {}) => ({ symbol, kind: 'condition', conditions, ...more });
export const turns = (symbol, indicatorId, interval, more = {}) => ({
  symbol,
  kind: 'indicatorReversal',
  indicatorId,
  interval,
  ...more,
});

/** A signed-in API client with shorthands for alerts. It has no password, which saves hashing one. */
export async function newInvestor({ context, url }, { premium = false, locale = 'en' } = {}) {
  const profile = { email: `${randomUUID()}@example.com`, displayName: 'Test investor', locale };
  const { id } = await users.insert(context.db, { ...profile, passwordHash: null, createdAt: '2020-01-01T00:00:00Z' });
  const user = await userService(context).update(id, { premiumUntil: premium ? '2099-01-01T00:00:00Z' : null });
  const session = await sessionService(context).open(user);
  const client = apiClient(url, session.accessToken);

  /** Oldest first, through every page. */
  async function events(alert?) {
    const all = [];
    for (let page; page?.length !== 0; all.push(...page)) {
      const query = {
        limit: 1000,
        ...(alert && { alertId: alert.id }),
        ...(all.length > 0 && { before: all.at(-1).id }),
      };
      page = await client.data('get', `/alert-events?${new URLSearchParams(query)}`);
    }
    return all.reverse();
  }

  return {
    ...session,
    ...client,
    events,
    arm: (draft) => client.data('post', '/alerts', draft),
    edit: (alert, change) => client.data('patch', `/alerts/${alert.id}`, change),
    reload: (alert) => client.data('get', `/alerts/${alert.id}`),
    rehearse: (draft) => client.data('post', '/alerts/rehearsal', draft),
    pricesOf: async (alert) => (await events(alert)).flatMap(({ price }) => price ?? []),
    barsOf: async (alert) => (await events(alert)).flatMap(({ bar }) => bar?.ts ?? []),
  };
}
