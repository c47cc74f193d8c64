import { diagnosisEndpoints } from '@tidebell/shared';

const SMALL_PRINT = { source: 'Test feed', disclaimer: 'Not investment advice.' };
const [FROM, TO] = ['2024-01-01T16:00:00.000Z', '2026-11-01T16:00:00.000Z'];

const outcomes = (samples, winRate, avgReturn) => ({
  samples,
  winRate,
  winRateLow: winRate - 0.1,
  winRateHigh: winRate + 0.1,
  avgReturn,
  medianReturn: avgReturn / 2,
  worstDrawdown: -0.08,
});

const BACKTEST = {
  verdict: 'better',
  side: 'buy',
  holdBars: 5,
  cost: 0.003,
  stocks: 2,
  from: FROM,
  to: TO,
  scoreFrom: 60,
  scoreTo: 79,
  pooled: true,
  signal: outcomes(50, 0.62, 0.0123),
  anyDay: outcomes(1400, 0.48, -0.001),
  index: null,
  histogram: [
    { from: -0.02, to: 0, count: 19 },
    { from: 0, to: 0.02, count: 21 },
    { from: 0.02, to: 0.04, count: 10 },
  ],
  equity: [
    { ts: FROM, strategy: 1, buyAndHold: 1 },
    { ts: TO, strategy: 1.37, buyAndHold: 0.88 },
  ],
  cases: [
    {
      symbol: '0005.HK',
      signalTs: '2026-10-04T16:00:00.000Z',
      entryTs: '2026-10-05T16:00:00.000Z',
      exitTs: '2026-10-11T16:00:00.000Z',
      entryPrice: 100,
      exitPrice: 102,
      netReturn: 0.017,
    },
  ],
};

const DIAGNOSIS = {
  ...SMALL_PRINT,
  symbol: '0700.HK',
  market: 'HK',
  asOf: '2026-11-02T08:10:00.000Z',
  close: 500,
  shortTrend: 'up',
  midTrend: 'flat',
  lean: { short: 'positive', mid: 'neutral' },
  modelEdge: 'shown',
  strategy: {
    stance: 'buyDips',
    entry: { low: 480, high: 484.5, price: 484.5, alertKind: 'priceBelow' },
    invalidation: { price: 470, alertKind: 'priceBelow' },
    resistance: { price: 505, alertKind: 'priceAbove' },
  },
  strategyText: 'Wait for a dip.',
  notes: [
    { code: 'noFundamentals', text: 'It has no fundamentals.' },
    { code: 'pooled', text: 'Similar stocks are added.' },
  ],
  score: 72,
  technical: 80,
  capitalFlow: 35,
  fundamental: null,
  winRate: 0.62,
  avgReturn: 0.0123,
  samples: 50,
  chance: { short: 0.55, mid: 0.51 },
  factors: [
    { id: 'rsi', group: 'technical', name: 'RSI(14)', value: '31.0', percentile: 10, effect: 6.24 },
    { id: 'momentum', group: 'technical', name: 'Momentum', value: null, percentile: null, effect: 0 },
  ],
  reasonsFor: [{ factorId: 'rsi', text: 'RSI is low' }],
  reasonsAgainst: [],
  marketRank: { position: 22, of: 79 },
  sectorRank: null,
  scoreHistory: [
    { date: '2026-10-30', score: 64 },
    { date: '2026-11-02', score: 72 },
  ],
  backtest: BACKTEST,
  modelVersion: 'HK-1',
};

const WEEKLY_RECORD = {
  holdDays: 5,
  days: 900,
  from: '2023-01-16',
  to: '2026-10-26',
  rankCorrelation: 0.004,
  tStatistic: 0.6,
  edge: 'none',
  bands: [{ scoreFrom: 60, scoreTo: 79, samples: 9000, beatRate: 0.503, avgReturn: 0.002, avgExcess: 0.0001 }],
};

const REPORT_CARD = {
  ...SMALL_PRINT,
  market: 'HK',
  date: '2026-11-02',
  modelVersion: 'HK-1',
  outOfSample: { short: WEEKLY_RECORD, mid: null },
  issued: { short: null, mid: null },
};

export function serveDiagnosis(server, changes = {}) {
  server.answer(diagnosisEndpoints.summary, { ...DIAGNOSIS, ...changes });
  server.answer(diagnosisEndpoints.diagnosis, { ...DIAGNOSIS, ...changes });
  server.answer(diagnosisEndpoints.reportCard, REPORT_CARD);
}
