import type { Context } from '../../context';
import { fundamentalService } from '../fundamentals/fundamental.service';
import { referenceService } from '../market/reference.service';
import { snapshotService } from '../market/snapshot.service';
import { readActions } from './read-actions';
import { readCalendar } from './read-calendar';
import { readFundamentals } from './read-fundamentals';
import { readSecurities } from './read-securities';
import type { Importer } from './source';

export const REFERENCE_IMPORTERS = {
  async securities(context, transaction, source) {
    // Taken afresh, to see the securities that an earlier file of the folder added.
    const market = await snapshotService(context).take(transaction);
    const securities = readSecurities({ ...source, market });
    return source.notes.tally(await referenceService(context).writeSecurities(transaction, securities), securities);
  },

  async fundamentals(context, transaction, source) {
    const rows = readFundamentals(source);
    const { securities } = await snapshotService(context).take(transaction);
    const newcomers = rows.map(({ security }) => security).filter(({ symbol }) => !securities.has(symbol));
    await referenceService(context).writeSecurities(transaction, newcomers);
    const reports = rows.map(({ report }) => report);
    return source.notes.tally(await fundamentalService(context).write(transaction, reports), rows);
  },

  async actions(context, transaction, source) {
    const actions = readActions(source);
    return source.notes.tally(await referenceService(context).writeActions(transaction, actions), actions);
  },

  async calendar(context, transaction, source) {
    const days = readCalendar(source);
    return source.notes.tally(await referenceService(context).writeCalendarDays(transaction, days), days);
  },
} satisfies Record<string, Importer<Context>>;

export type ReferenceKind = keyof typeof REFERENCE_IMPORTERS;
