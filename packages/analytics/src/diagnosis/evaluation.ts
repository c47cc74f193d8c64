import type { ScoreRecord } from '@tidebell/shared';
import { tradeDateOf } from '../bars';
import { outcomeRanksOf } from './cross-section';
import { HOLD_DAYS, HORIZONS, perHorizon, type Horizon } from './horizons';
import type { Panel } from './panel';
import { beatShare } from './scorekeeper';
import { keepScore } from './study';
import { walkForward, type ScoredDay } from './walk-forward';

/** One tenth of all forecasts: the chance that they gave on average, and how often it came true. */
interface Decile {
  stated: number;
  observed: number;
}

/** Rows follow `stocks`, which holds places in the evaluation's `symbols`. */
type DayScores = Record<Horizon, Float32Array> & { date: string; stocks: Uint32Array; scores: Uint8Array };

export interface Evaluation {
  overall: ScoreRecord;
  years: { year: string; record: ScoreRecord }[];
  calibration: Record<Horizon, Decile[]>;
  symbols: string[];
  /** Every scored day, including those before the report's start. */
  days: DayScores[];
}

const CHANCE_BINS = 100_000;

function checkChances(panel: Panel, horizon: Horizon) {
  const counts = new Float64Array(CHANCE_BINS);
  const beats = new Float64Array(CHANCE_BINS);
  let total = 0;

  return {
    add({ section, forecasts }: ScoredDay): void {
      outcomeRanksOf(panel, section, HOLD_DAYS[horizon]).forEach((rank, row) => {
        if (Number.isNaN(rank)) return;
        const bin = Math.floor(forecasts[horizon].chances[row] * CHANCE_BINS);
        counts[bin]++;
        beats[bin] += beatShare(rank);
        total++;
      });
    },

    deciles(): Decile[] {
      const sums = Array.from({ length: 10 }, () => ({ count: 0, stated: 0, observed: 0 }));
      let passed = 0;
      counts.forEach((count, bin) => {
        if (count === 0) return;
        const sum = sums[Math.floor((10 * (passed + count / 2)) / total)];
        sum.count += count;
        sum.stated += (count * (bin + 0.5)) / CHANCE_BINS;
        sum.observed += beats[bin];
        passed += count;
      });
      return sums
        .filter(({ count }) => count > 0)
        .map(({ count, stated, observed }) => ({ stated: stated / count, observed: observed / count }));
    },
  };
}

/** How the walk-forward scores and chances have done, from the date `from` on. */
export function evaluateMarket(panel: Panel, from = '', onDay?: (day: number) => void): Evaluation {
  const overall = keepScore(panel);
  const years = new Map<string, ReturnType<typeof keepScore>>();
  const chances = perHorizon((horizon) => checkChances(panel, horizon));
  const days: DayScores[] = [];

  for (const scored of walkForward(panel)) {
    const { section, scores, forecasts } = scored;
    const date = tradeDateOf(panel.days[section.day]);
    days.push({
      date,
      stocks: new Uint32Array(section.stocks),
      scores: new Uint8Array(scores),
      ...perHorizon((horizon) => new Float32Array(forecasts[horizon].chances)),
    });
    onDay?.(section.day);
    if (date < from) continue;

    const year = years.get(date.slice(0, 4)) ?? keepScore(panel);
    years.set(date.slice(0, 4), year);
    year.addLiquid(scored);
    overall.addLiquid(scored);
    for (const horizon of HORIZONS) chances[horizon].add(scored);
  }

  return {
    overall: overall.record(),
    years: Array.from(years, ([year, keeper]) => ({ year, record: keeper.record() })),
    calibration: perHorizon((horizon) => chances[horizon].deciles()),
    symbols: panel.stocks.map(({ symbol }) => symbol),
    days,
  };
}
