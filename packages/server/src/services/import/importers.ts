import type { FeedResult } from '@tidebell/shared';
import type { Context } from '../../context';
import type { Transaction } from '../../ports/database.port';
import { fundamentalService } from '../fundamentals/fundamental.service';
import { historyService } from '../market/history.service';
import { referenceService } from '../market/reference.service';
import { snapshotService } from '../market/snapshot.service';
import { readCandles } from './candles/read-candles';
import { symbolInName } from './files';
import type { Notes, Numbered } from './notes';
import { readActions } from './read-actions';
import { readCalendar } from './read-calendar';
import { readFundamentals } from './read-fundamentals';
import { readSecurities } from './read-securities';
import type { Source } from './source';

/** Reads one file and hands it to the writer that the feed uses, giving the number of records stored. */
type Importer = (context: Context, transaction: Transaction, source: Source) => Promise<number>;

/** A file in a shared folder holds more than its name says, as 2024.csv may, so it could overlap with another. */
export class MayOverlap extends Error {}

/** Adds a writer's refusals to the file's notes. */
function tally({ accepted, rejected }: FeedResult, records: Numbered<object>[], notes: Notes): number {
  for (const { index, reason } of rejected) notes.skip(records[index].row, reason);
  return accepted;
}

export const IMPORTERS = {
  async candles(context, transaction, source) {
    const { interval = 'day', raw } = source.options;
    const series = readCandles(source);
    if (source.shared && series.some(({ symbol }) => symbol !== symbolInName(source.file))) throw new MayOverlap();
    let imported = 0;
    for (const { symbol, bars } of series) {
      const result = await historyService(context).write(transaction, { symbol, interval, bars, raw });
      imported += tally(result, bars, source.notes);
    }
    return imported;
  },

  async securities(context, transaction, source) {
    // Taken afresh, to see the securities that an earlier file of the folder added.
    const market = await snapshotService(context).take(transaction);
    const securities = readSecurities({ ...source, market });
    return tally(await referenceService(context).writeSecurities(transaction, securities), securities, source.notes);
  },

  async fundamentals(context, transaction, source) {
    const rows = readFundamentals(source);
    const { securities } = await snapshotService(context).take(transaction);
    const newcomers = rows.map(({ security }) => security).filter(({ symbol }) => !securities.has(symbol));
    await referenceService(context).writeSecurities(transaction, newcomers);
    const reports = rows.map(({ report }) => report);
    return tally(await fundamentalService(context).write(transaction, reports), rows, source.notes);
  },

  async actions(context, transaction, source) {
    const actions = readActions(source);
    return tally(await referenceService(context).writeActions(transaction, actions), actions, source.notes);
  },

  async calendar(context, transaction, source) {
    const days = readCalendar(source);
    return tally(await referenceService(context).writeCalendarDays(transaction, days), days, source.notes);
  },
} satisfies Record<string, Importer>;

export type ImportKind = keyof typeof IMPORTERS;
