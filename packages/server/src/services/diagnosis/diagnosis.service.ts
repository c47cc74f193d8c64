import { NO_SCORE } from '@tidebell/analytics/diagnosis';
import type { Diagnosis, DiagnosisSummary, ReportCard, StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import * as models from '../../repositories/diagnosis/model.repository';
import { requirePremium, type Viewer } from '../viewer';
import { backtestSimilarDays } from './similar-days';
import { loadStockFile, type Scoring, type StockFile } from './stock-file';
import { smallPrint, summaryOf } from './summary';
import { explainFactors } from './wording/factors';
import { notesFor } from './wording/notes';

const HISTORY_DAYS = 120;
const NO_RECORD = { short: null, mid: null };

const UNSCORED: Omit<Diagnosis, keyof DiagnosisSummary> = {
  score: null,
  fundamental: null,
  technical: null,
  capitalFlow: null,
  winRate: null,
  avgReturn: null,
  samples: 0,
  chance: null,
  factors: [],
  reasonsFor: [],
  reasonsAgainst: [],
  marketRank: null,
  sectorRank: null,
  scoreHistory: [],
  backtest: null,
  modelVersion: null,
};

function recentScores({ snapshot, security }: StockFile, { history }: Scoring): Diagnosis['scoreHistory'] {
  const calendar = snapshot.calendarOf(security.symbol);
  const recent = [];
  for (let day = history.scores.length - 1; day >= 0 && recent.length < HISTORY_DAYS; day--) {
    const score = history.scores[day];
    if (score !== NO_SCORE) recent.push({ date: calendar.dateOf(history.days[day]), score });
  }
  return recent.reverse();
}

export const diagnosisService = defineService((context) => ({
  summary: async (viewer: Viewer, symbol: string): Promise<DiagnosisSummary> =>
    summaryOf(context, await loadStockFile(context, viewer, symbol), viewer.locale),

  async full(viewer: Viewer, symbol: string): Promise<Diagnosis> {
    requirePremium(viewer);
    const file = await loadStockFile(context, viewer, symbol);
    const summary = summaryOf(context, file, viewer.locale);
    const { scoring } = file;
    if (!scoring) return { ...summary, ...UNSCORED };

    const { reading, model, version } = scoring;
    const { score, parts, chance, marketRank, sectorRank } = reading;
    const backtest = await backtestSimilarDays(context, file, scoring);
    const notes = notesFor(
      [
        reading.flowEstimated && 'flowEstimated',
        parts.fundamental === null ? 'noFundamentals' : !model.fundamentalsLearned && 'fundamentalsNotBacktested',
        backtest.pooled && 'pooled',
      ],
      viewer.locale,
    );
    return {
      ...summary,
      score,
      ...parts,
      winRate: backtest.signal?.winRate ?? null,
      avgReturn: backtest.signal?.avgReturn ?? null,
      samples: backtest.signal?.samples ?? 0,
      chance,
      ...explainFactors(reading, viewer.locale),
      marketRank,
      sectorRank,
      scoreHistory: recentScores(file, scoring),
      backtest,
      modelVersion: version,
      notes: [...summary.notes, ...notes],
    };
  },

  async reportCard(viewer: Viewer, market: StockMarket): Promise<ReportCard> {
    requirePremium(viewer);
    const fitted = await models.inUse(context.db, market);
    return {
      market,
      date: fitted?.date ?? null,
      modelVersion: fitted?.version ?? null,
      outOfSample: fitted?.model.outOfSample ?? NO_RECORD,
      issued: fitted?.model.issued ?? NO_RECORD,
      ...smallPrint(context, viewer.locale),
    };
  },
}));
