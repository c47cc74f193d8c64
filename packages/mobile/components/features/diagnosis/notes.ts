import type { DiagnosisNoteCode, DiagnosisSummary, FactorGroup } from '@tidebell/shared';

export type NotePlace = 'noScore' | 'overview' | 'backtest' | FactorGroup;

const PLACES: Record<DiagnosisNoteCode, NotePlace[]> = {
  notAStock: ['noScore'],
  shortHistory: ['noScore'],
  smallMarket: ['noScore'],
  modelPending: ['noScore'],
  notTrading: ['noScore'],
  newerPrices: ['overview'],
  noEdge: ['overview'],
  untested: ['overview'],
  thinlyTraded: ['overview', 'backtest'],
  flowEstimated: ['capitalFlow'],
  noFundamentals: ['fundamental'],
  fundamentalsNotBacktested: ['fundamental', 'backtest'],
  pooled: ['backtest'],
};

/** Each note stands beside the figures that it qualifies. */
export const notesAt = (place: NotePlace, notes: DiagnosisSummary['notes']) =>
  notes.filter(({ code }) => PLACES[code].includes(place));
