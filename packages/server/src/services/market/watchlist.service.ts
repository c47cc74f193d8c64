import { PLAN_LIMITS, type WatchItem } from '@tidebell/shared';
import { defineService } from '../../context';
import { ApiError } from '../../lib/errors';
import { isoInstant } from '../../lib/time';
import { lockForSave } from '../../repositories/alerts/owner.repository';
import * as watchlist from '../../repositories/market/watchlist.repository';
import type { Member } from '../viewer';
import { quoteService } from './quote.service';
import { securityService } from './security.service';

export const watchlistService = defineService((context) => {
  const { db, clock } = context;

  async function list(member: Member): Promise<WatchItem[]> {
    const items = await watchlist.list(db, member.user.id);
    const rows = await quoteService(context).quoted(
      member,
      items.map(({ symbol }) => symbol),
    );
    return rows.map((row, position) => ({ ...row, position, addedAt: items[position].addedAt }));
  }

  /** One user's changes take turns, so each sees the list as the last one left it. */
  async function change(member: Member, rearrange: (symbols: string[]) => string[]): Promise<WatchItem[]> {
    const userId = member.user.id;
    await db.transaction(async (transaction) => {
      if (!(await lockForSave(transaction, userId))) throw new ApiError('UNAUTHENTICATED', 'Sign in again');
      const symbols = (await watchlist.list(transaction, userId)).map(({ symbol }) => symbol);
      await watchlist.replace(transaction, userId, rearrange(symbols), isoInstant(clock.now()));
    });
    return list(member);
  }

  return {
    list,

    /** A symbol that is already on the list stays where it is. */
    async add(member: Member, symbol: string, position = Infinity) {
      await securityService(context).get(symbol);
      const limit = PLAN_LIMITS[member.user.plan].watchlist;
      return change(member, (symbols) => {
        if (symbols.includes(symbol)) return symbols;
        if (symbols.length >= limit)
          throw new ApiError('WATCHLIST_LIMIT_REACHED', `A watchlist holds up to ${limit} symbols`, { limit });
        return symbols.toSpliced(position, 0, symbol);
      });
    },

    /** Symbols that another device added meanwhile follow the named ones, and those that it removed stay away. */
    reorder: (member: Member, first: string[]) =>
      change(member, (symbols) => [...new Set([...first.filter((symbol) => symbols.includes(symbol)), ...symbols])]),

    remove: (member: Member, symbol: string) => change(member, (symbols) => symbols.filter((each) => each !== symbol)),
  };
});
