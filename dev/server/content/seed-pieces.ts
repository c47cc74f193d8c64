import type { Context } from '@tidebell/server/context';
import { isoInstant, MINUTE } from '@tidebell/server/lib/time';
import * as pieces from '@tidebell/server/repositories/content/piece.repository';
import { snapshotService } from '@tidebell/server/services/market/snapshot.service';
import { briefingDeadline, type ContentDrafts, type ContentKind } from '@tidebell/shared';
import { SAMPLE_BRIEFING, SAMPLE_POSTS, SAMPLE_REPORTS, SAMPLE_TOPICS } from './samples';

const BETWEEN_PIECES = 47 * MINUTE;

/** Gives the last trading day a briefing, leaves today's for an editor to write, and fills the lists that are empty. */
export async function seedPieces(context: Context): Promise<void> {
  const { db } = context;
  const { now, calendars, securities } = await snapshotService(context).take();
  const date = calendars.HK.dayBefore(calendars.HK.dateOf(now))?.date;
  if (!date) return;

  async function fill<Kind extends ContentKind>(kind: Kind, drafts: ContentDrafts[Kind][]): Promise<void> {
    if ((await pieces.list(db, kind, { limit: 1 })).length > 0) return;
    for (const [index, draft] of drafts.entries()) {
      await pieces.insert(db, kind, draft, isoInstant(now - (drafts.length - index) * BETWEEN_PIECES));
    }
  }

  const published = <Sample>(sample: Sample) => ({ ...sample, date, hidden: false });
  // A replay holds only some of the securities.
  const withKnownTags = <Sample extends { symbols: string[] }>(sample: Sample) =>
    published({ ...sample, symbols: sample.symbols.filter((symbol) => securities.has(symbol)) });

  await pieces.insert(db, 'briefings', published(SAMPLE_BRIEFING), isoInstant(briefingDeadline(date) - 25 * MINUTE));
  await fill('topics', SAMPLE_TOPICS.map(withKnownTags));
  await fill('reports', SAMPLE_REPORTS.filter(({ symbol }) => securities.has(symbol)).map(published));
  await fill('posts', SAMPLE_POSTS.map(withKnownTags));
}
