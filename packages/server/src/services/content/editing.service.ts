import {
  CONTENT_DRAFTS,
  type ContentChange,
  type ContentDrafts,
  type ContentKind,
  type ContentPage,
  type Piece,
} from '@tidebell/shared';
import type { z } from 'zod';
import { defineService } from '../../context';
import { ApiError, validate } from '../../lib/errors';
import { isoInstant } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import * as pieces from '../../repositories/content/piece.repository';
import { snapshotService } from '../market/snapshot.service';
import { pieceChanged } from './topics';

const notFound = () => new ApiError('NOT_FOUND', 'Nothing has this id');
const dateTaken = () => new ApiError('CONFLICT', 'That day already has a briefing: edit it instead', { field: 'date' });
const editedMeanwhile = () => new ApiError('CONFLICT', 'Someone else has edited this since', { field: 'version' });

function symbolsOf(draft: ContentDrafts[ContentKind]): string[] {
  if ('symbols' in draft) return draft.symbols;
  return 'symbol' in draft ? [draft.symbol] : [];
}

export const editingService = defineService((context) => {
  const { db, bus, clock } = context;

  async function requireKnownSymbols(sql: Sql, draft: ContentDrafts[ContentKind]): Promise<void> {
    const market = await snapshotService(context).take(sql);
    for (const symbol of symbolsOf(draft)) market.security(symbol);
  }

  return {
    list: <Kind extends ContentKind>(kind: Kind, page: ContentPage) => pieces.list(db, kind, page),

    async get<Kind extends ContentKind>(kind: Kind, id: string): Promise<Piece<Kind>> {
      const piece = await pieces.find(db, kind, id);
      if (!piece) throw notFound();
      return piece;
    },

    async create<Kind extends ContentKind>(kind: Kind, draft: ContentDrafts[Kind]): Promise<Piece<Kind>> {
      await requireKnownSymbols(db, draft);
      const piece = await pieces.insert(db, kind, draft, isoInstant(clock.now()));
      if (!piece) throw dateTaken();
      if (!piece.hidden) bus.publish(pieceChanged, { kind, id: piece.id, isNew: true });
      return piece;
    },

    update: <Kind extends ContentKind>(kind: Kind, id: string, change: ContentChange<Kind>): Promise<Piece<Kind>> =>
      db.transaction(async (transaction) => {
        const before = await pieces.lock(transaction, kind, id);
        if (!before) throw notFound();
        if ((change.version ?? before.version) !== before.version) throw editedMeanwhile();
        const draft = validate<z.ZodType<ContentDrafts[Kind]>>(CONTENT_DRAFTS[kind], { ...before, ...change });
        await requireKnownSymbols(transaction, draft);

        const isNew = before.publishedAt === null && !draft.hidden;
        const piece = await pieces.update(transaction, kind, id, draft, isNew ? isoInstant(clock.now()) : null);
        if (!piece) throw dateTaken();
        if (!before.hidden || !piece.hidden)
          transaction.afterCommit(() => bus.publish(pieceChanged, { kind, id, isNew }));
        return piece;
      }),

    async remove(kind: ContentKind, id: string): Promise<null> {
      const removed = await pieces.remove(db, kind, id);
      if (!removed) throw notFound();
      if (!removed.hidden) bus.publish(pieceChanged, { kind, id, isNew: false });
      return null;
    },
  };
});
