import { isDeepStrictEqual } from 'node:util';
import {
  ALERT_BOUNDS,
  alertDraftSchema,
  PLAN_LIMITS,
  type Alert,
  type AlertChange,
  type AlertDraft,
  type AlertFilter,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { ApiError, validate } from '../../lib/errors';
import { isoInstant } from '../../lib/time';
import type { Transaction } from '../../ports/database.port';
import * as alerts from '../../repositories/alerts/alert.repository';
import { lockForSave } from '../../repositories/alerts/owner.repository';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import { userService } from '../user.service';
import type { Member } from '../viewer';
import { alertMonitoringService } from './monitoring.service';
import { alertPlanService } from './plan.service';
import { requireCover, resolveRule } from './resolve-rule';
import { watchOf } from './watches';

/** One user's turn to save: the member is as the database has them now. */
interface Turn {
  transaction: Transaction;
  member: Member;
  snapshot: MarketSnapshot;
}

const noSuchAlert = () => new ApiError('NOT_FOUND', 'No such alert');

function termsOf(draft: AlertDraft, { member, snapshot }: Turn) {
  const rule = resolveRule(draft, member.locale);
  return {
    symbol: draft.symbol,
    market: snapshot.security(draft.symbol).market,
    rule,
    premium: watchOf(rule)?.premium ?? false,
    repeat: draft.repeat,
    note: draft.note || null,
    overrideQuietHours: draft.overrideQuietHours ?? false,
  };
}

/** A new rule starts afresh, and wakes a spent alert. Switching off and on does not let a daily one fire twice. */
function applyChange(alert: alerts.AlertRow, change: AlertChange, turn: Turn): alerts.AlertTerms {
  const otherIndicator = change.indicatorId && change.indicatorId !== alert.rule.indicatorId;
  const draft = { ...alert, ...alert.rule, ...(otherIndicator && { params: null }), ...change };
  const terms = termsOf(validate(alertDraftSchema, draft), turn);

  const isNewRule = terms.symbol !== alert.symbol || !isDeepStrictEqual(terms.rule, alert.rule);
  const state = change.state ?? (isNewRule && alert.state !== 'paused' ? 'active' : alert.state);
  const isResumed = state === 'active' && alert.state !== 'active';
  return {
    ...terms,
    state,
    pausedFor: state === 'paused' ? alert.pausedFor : null,
    armedAt: isNewRule || isResumed ? turn.snapshot.now : alert.armedAt,
    firedOn: isNewRule ? null : alert.firedOn,
  };
}

async function requireAllowed(
  terms: alerts.AlertTerms,
  { transaction, member, snapshot }: Turn,
  former?: alerts.AlertRow,
) {
  const security = snapshot.security(terms.symbol);
  if (security.status === 'delisted' && terms.state !== 'expired') {
    throw new ApiError('SYMBOL_DELISTED', `${security.symbol} has been delisted`);
  }
  if (terms.state !== 'active') return;
  requireCover(member, security, terms.premium);
  if (former?.state === 'active') return;

  const { id, plan } = member.user;
  const limit = PLAN_LIMITS[plan].activeAlerts;
  const { active, saved } = await alerts.count(transaction, id);
  if (active >= limit)
    throw new ApiError('ALERT_LIMIT_REACHED', `Your plan allows ${limit} active alerts`, { limit, plan });
  if (!former && saved >= ALERT_BOUNDS.saved) {
    throw new ApiError('CONFLICT', `An account keeps up to ${ALERT_BOUNDS.saved} alerts. Delete some old ones first`);
  }
}

export const alertService = defineService((context) => {
  const { db } = context;
  const plans = alertPlanService(context);
  const { present } = alertMonitoringService(context);

  async function save(caller: Member, write: (turn: Turn) => Promise<alerts.AlertRow>): Promise<Alert> {
    const snapshot = await snapshotService(context).take();
    const saved = await db.transaction(async (transaction) => {
      const owner = await lockForSave(transaction, caller.user.id);
      if (!owner) throw new ApiError('UNAUTHENTICATED', 'This account has been deleted');
      await plans.enforceIn(transaction, [owner.id]);
      const member = { ...caller, user: userService(context).withPlan(owner) };
      return write({ transaction, member, snapshot });
    });
    return (await present(caller, [saved]))[0];
  }

  async function list(member: Member, filter: AlertFilter & { id?: string }): Promise<Alert[]> {
    await plans.enforce([member.user.id]);
    return present(member, await alerts.list(db, member.user.id, filter));
  }

  return {
    list,

    async get(member: Member, id: string): Promise<Alert> {
      const [alert] = await list(member, { id });
      if (!alert) throw noSuchAlert();
      return alert;
    },

    create: (member: Member, draft: AlertDraft) =>
      save(member, async (turn) => {
        const { now } = turn.snapshot;
        const terms = {
          ...termsOf(draft, turn),
          state: 'active' as const,
          pausedFor: null,
          armedAt: now,
          firedOn: null,
        };
        await requireAllowed(terms, turn);
        return alerts.insert(turn.transaction, member.user.id, terms, isoInstant(now));
      }),

    update: (member: Member, id: string, change: AlertChange) =>
      save(member, async (turn) => {
        const alert = await alerts.lock(turn.transaction, member.user.id, id);
        if (!alert) throw noSuchAlert();
        const terms = applyChange(alert, change, turn);
        await requireAllowed(terms, turn, alert);
        return alerts.update(turn.transaction, id, terms);
      }),

    async remove({ user }: Member, id: string): Promise<void> {
      if (!(await alerts.remove(db, user.id, id))) throw noSuchAlert();
    },
  };
});
