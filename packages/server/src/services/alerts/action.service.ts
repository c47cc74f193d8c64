import { isDeepStrictEqual } from 'node:util';
import { rescaleRule } from '@tidebell/analytics/alerts';
import { defineService } from '../../context';
import { groupBy } from '../../lib/collections';
import type { Transaction } from '../../ports/database.port';
import type { AlertRow } from '../../repositories/alerts/alert.repository';
import type { EventFacts } from '../../repositories/alerts/event.repository';
import * as owners from '../../repositories/alerts/owner.repository';
import * as upkeep from '../../repositories/alerts/upkeep.repository';
import type { Rescaling } from '../market/hand-off';
import { alertEventService, ownersOf } from './event.service';
import { watchOf } from './watches';

async function lockAlertsOn(transaction: Transaction, symbols: string[]): Promise<AlertRow[]> {
  await owners.hold(transaction, ownersOf(await upkeep.listOwnersOn(transaction, symbols)));
  return upkeep.lockOn(transaction, symbols);
}

/** Keeps alerts in step with corporate actions. The market calls it once for each, inside its own transaction. */
export const alertActionService = defineService((context) => {
  /** A spent alert is changed too, as it can be armed again, but nobody is waiting on it to be told. */
  const tellOwners = (transaction: Transaction, notices: { alert: AlertRow; facts: EventFacts }[]) =>
    alertEventService(context).record(
      transaction,
      notices.filter(({ alert }) => alert.state !== 'triggered'),
    );

  return {
    async rescale(transaction: Transaction, rescalings: Rescaling[]): Promise<void> {
      const bySymbol = groupBy(rescalings, ({ symbol }) => symbol);
      const changes = (await lockAlertsOn(transaction, [...bySymbol.keys()])).flatMap((alert) => {
        if (alert.rule.conditions && !watchOf(alert.rule)) return [];
        const actions = (bySymbol.get(alert.symbol) ?? []).filter(({ openAt }) => alert.armedAt < openAt);
        const rule = actions.reduce(rescaleRule, alert.rule);
        if (isDeepStrictEqual(rule, alert.rule)) return [];
        const action = actions.some(({ kind }) => kind === 'split') ? 'split' : 'dividend';
        return { alert, rule, facts: { kind: 'rescaled', action, formerRule: alert.rule } satisfies EventFacts };
      });
      await upkeep.setRules(
        transaction,
        changes.map(({ alert, rule }) => ({ id: alert.id, rule })),
      );
      await tellOwners(transaction, changes);
    },

    async expire(transaction: Transaction, symbols: string[]): Promise<void> {
      const alerts = await lockAlertsOn(transaction, symbols);
      await upkeep.expire(
        transaction,
        alerts.map(({ id }) => id),
      );
      await tellOwners(
        transaction,
        alerts.map((alert) => ({ alert, facts: { kind: 'expired' } })),
      );
    },
  };
});
