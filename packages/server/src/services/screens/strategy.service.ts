import { PLAN_LIMITS, type Strategy, type StrategyDraft, type TrackRecord } from '@tidebell/shared';
import { defineService } from '../../context';
import { ApiError } from '../../lib/errors';
import { HOUR, isoInstant } from '../../lib/time';
import type { Sql, Transaction } from '../../ports/database.port';
import { lockForSave } from '../../repositories/alerts/owner.repository';
import * as strategies from '../../repositories/screens/strategy.repository';
import { snapshotService } from '../market/snapshot.service';
import type { Member } from '../viewer';
import { compileFor } from './compile-rule';
import { recordOf } from './strategy-record';

function existing<Found>(found: Found | undefined): Found {
  if (!found) throw new ApiError('NOT_FOUND', 'You have no strategy with this id');
  return found;
}

export const strategyService = defineService((context) => {
  const { db, clock } = context;
  const find = async (sql: Sql, { user }: Member, id: string) => existing(await strategies.find(sql, user.id, id));

  const inTurn = <Result>({ user }: Member, work: (transaction: Transaction) => Promise<Result>) =>
    db.transaction(async (transaction) => {
      if (!(await lockForSave(transaction, user.id))) throw new ApiError('UNAUTHENTICATED', 'Sign in again');
      return work(transaction);
    });

  return {
    list: ({ user }: Member) => strategies.list(db, user.id),

    get: async (member: Member, id: string): Promise<Strategy> => (await find(db, member, id)).strategy,

    create(member: Member, draft: StrategyDraft): Promise<Strategy> {
      const { premium } = compileFor(member, draft.conditions);
      const { id: ownerId, plan } = member.user;
      const limit = PLAN_LIMITS[plan].strategies;
      return inTurn(member, async (transaction) => {
        if ((await strategies.count(transaction, ownerId)) >= limit) {
          throw new ApiError('STRATEGY_LIMIT_REACHED', `Your plan keeps up to ${limit} strategies`, { limit });
        }
        return strategies.insert(transaction, ownerId, { ...draft, premium }, isoInstant(clock.now()));
      });
    },

    update(member: Member, id: string, change: Partial<StrategyDraft>): Promise<Strategy> {
      const rule = change.conditions && { premium: compileFor(member, change.conditions).premium };
      return inTurn(member, async (transaction) => {
        const { strategy } = await find(transaction, member, id);
        return existing(await strategies.update(transaction, id, { ...strategy, ...change, ...rule }));
      });
    },

    async remove({ user }: Member, id: string): Promise<null> {
      existing(await strategies.remove(db, user.id, id));
      return null;
    },

    /** Worked out afresh when daily bars have come in, or the hour has turned. */
    async trackRecord(member: Member, id: string): Promise<TrackRecord> {
      const { strategy, version, basis: storedBasis } = await find(db, member, id);
      const { now, revision } = await snapshotService(context).take();
      const basis = `${Math.floor(now / HOUR)} ${revision(`${strategy.market} day`)}`;
      if (strategy.trackRecord && basis === storedBasis) return strategy.trackRecord;

      const record = await recordOf(context, member, strategy);
      await strategies.saveTrackRecord(db, { id, version, basis }, record);
      return record;
    },
  };
});
