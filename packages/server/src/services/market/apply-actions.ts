import type { Market } from '@tidebell/shared';
import type { Context } from '../../context';
import { utcDate } from '../../lib/exchange-time';
import { DAY } from '../../lib/time';
import type { Transaction } from '../../ports/database.port';
import * as actionStore from '../../repositories/market/action.repository';
import { alertActionService } from '../alerts/action.service';
import { loadAdjustments, timeAction } from './adjustments';
import { saveSecurities } from './save-securities';
import type { MarketSnapshot } from './snapshot.service';
import { barsArrived } from './topics';

/** Brings alerts and statuses in line with each action whose ex-date has opened, once. It needs the market's lock. */
export async function applyDueActions(
  context: Context,
  transaction: Transaction,
  snapshot: MarketSnapshot,
  market: Market,
) {
  const due = (await actionStore.listWaiting(transaction, market, utcDate(snapshot.now + DAY)))
    .map((action) => timeAction(snapshot, action))
    .filter(({ openAt }) => openAt <= snapshot.now);
  if (due.length === 0) return;

  const adjustments = await loadAdjustments(
    transaction,
    snapshot,
    due.map(({ symbol, from }) => ({ symbol, since: from })),
  );
  const applied = due.map((action, index) => {
    const own = adjustments[index].find(({ exDate, kind }) => exDate === action.exDate && kind === action.kind);
    return { ...action, factor: own?.factor ?? 1 };
  });
  const rescalings = applied.flatMap(({ symbol, kind, exDate, openAt, factor, appliedFactor }) =>
    kind === 'delisting' || factor === appliedFactor
      ? []
      : { symbol, kind, exDate, openAt, factor: factor / appliedFactor },
  );
  const delisted = due.filter(({ kind }) => kind === 'delisting').map(({ symbol }) => symbol);

  if (rescalings.length > 0) await alertActionService(context).rescale(transaction, rescalings);
  if (delisted.length > 0) {
    await saveSecurities(
      transaction,
      delisted.map((symbol) => ({ symbol, status: 'delisted' })),
    );
    await alertActionService(context).expire(transaction, delisted);
  }
  await actionStore.markApplied(transaction, applied);
  transaction.afterCommit(() => context.bus.publish(barsArrived, [...new Set(due.map(({ symbol }) => symbol))]));
}
