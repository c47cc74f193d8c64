import {
  briefingDeadline,
  type ContentKind,
  type ContentPage,
  type LatestBriefing,
  type Piece,
  type QuotedReport,
  type QuotedSecurity,
  type QuotedTopic,
  type TaggedPost,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { isoInstant } from '../../lib/time';
import * as pieces from '../../repositories/content/piece.repository';
import { quoteService } from '../market/quote.service';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import type { Viewer } from '../viewer';

const withTags = (market: MarketSnapshot, post: Piece<'posts'>): TaggedPost => ({
  ...post,
  securities: post.symbols.map(market.security).map(({ symbol, name, nameZh }) => ({ symbol, name, nameZh })),
});

/** What readers get: never a draft, a hidden piece, or one dated after today in Hong Kong. */
export const readingService = defineService((context) => {
  const { db } = context;
  const snapshots = snapshotService(context);

  async function read<Kind extends ContentKind>(kind: Kind, page: ContentPage) {
    const market = await snapshots.take();
    const today = market.calendars.HK.dateOf(market.now);
    return { market, today, found: await pieces.list(db, kind, page, today) };
  }

  async function quoter(viewer: Viewer, market: MarketSnapshot, symbols: string[]) {
    const quotes = new Map((await quoteService(context).quotes(viewer, symbols)).map((quote) => [quote.symbol, quote]));
    return (symbol: string): QuotedSecurity => ({ ...market.security(symbol), quote: quotes.get(symbol) ?? null });
  }

  return {
    async briefing(): Promise<LatestBriefing> {
      const { market, today, found } = await read('briefings', { limit: 1 });
      const briefing = found.at(0) ?? null;
      const pending = briefing?.date !== today && market.calendars.HK.dayOn(today) !== null;
      const deadline = briefingDeadline(today);
      return {
        briefing,
        today,
        pending,
        dueAt: pending ? isoInstant(deadline) : null,
        overdue: pending && market.now >= deadline,
      };
    },

    async topics(viewer: Viewer, page: ContentPage): Promise<QuotedTopic[]> {
      const { market, found } = await read('topics', page);
      const tagged = found.flatMap(({ symbols }) => symbols);
      const quoted = await quoter(viewer, market, tagged);
      return found.map((topic) => ({ ...topic, securities: topic.symbols.map(quoted) }));
    },

    async reports(viewer: Viewer, page: ContentPage): Promise<QuotedReport[]> {
      const { market, found } = await read('reports', page);
      const covered = found.map(({ symbol }) => symbol);
      const quoted = await quoter(viewer, market, covered);
      return found.map((report) => ({ ...report, security: quoted(report.symbol) }));
    },

    async posts(page: ContentPage): Promise<TaggedPost[]> {
      const { market, found } = await read('posts', page);
      return found.map((post) => withTags(market, post));
    },

    async post(id: string): Promise<TaggedPost | undefined> {
      const market = await snapshots.take();
      const post = await pieces.find(db, 'posts', id);
      return post && !post.hidden ? withTags(market, post) : undefined;
    },
  };
});
