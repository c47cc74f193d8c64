import type { HorizonRecord, ModelEdge } from '@tidebell/shared';
import { mean, sampleStandardDeviation } from 'simple-statistics';
import { tradeDateOf } from '../bars';
import { dot } from './cross-section';
import { outcomeOf, type Panel } from './panel';
import { rankValues } from './ranks';
import { bandOf, SCORE_BANDS } from './score-bands';

const FEWEST_PERIODS = 20;
const CONVINCING_T = 2;

/** Compares each day's scores with the returns that followed over one holding period. */
export class Scorekeeper {
  private readonly days: number[] = [];
  private readonly correlations: number[] = [];
  private readonly bands = SCORE_BANDS.map(() => ({ samples: 0, beats: 0, returns: 0, excess: 0 }));

  constructor(
    private readonly panel: Panel,
    private readonly holdDays: number,
  ) {}

  /** `scores[n]` is that of the panel's stock at `places[n]`. A day whose outcome is still open is passed over. */
  add(day: number, places: readonly number[], scores: ArrayLike<number>): void {
    if (day + this.holdDays >= this.panel.days.length) return;
    const given: number[] = [];
    const outcomes: number[] = [];
    places.forEach((place, row) => {
      const outcome = outcomeOf(this.panel.stocks[place], day, this.holdDays);
      if (Number.isNaN(outcome)) return;
      given.push(scores[row]);
      outcomes.push(outcome);
    });

    const count = outcomes.length;
    const scoreRanks = rankValues(given);
    const outcomeRanks = rankValues(outcomes);
    const correlation =
      dot(scoreRanks, outcomeRanks, count) /
      Math.sqrt(dot(scoreRanks, scoreRanks, count) * dot(outcomeRanks, outcomeRanks, count));
    if (Number.isNaN(correlation)) return;
    this.days.push(day);
    this.correlations.push(correlation);

    const average = mean(outcomes);
    for (let row = 0; row < count; row++) {
      const band = this.bands[bandOf(given[row])];
      band.samples++;
      band.beats += beatShare(outcomeRanks[row]);
      band.returns += outcomes[row];
      band.excess += outcomes[row] - average;
    }
  }

  record(): HorizonRecord | null {
    const { days, correlations, holdDays } = this;
    if (days.length === 0) return null;
    // Neighbouring days share most of their outcome, so only whole holding periods count as evidence.
    const periods = days.length / holdDays;
    const rankCorrelation = mean(correlations);
    const spread = periods >= 2 ? sampleStandardDeviation(correlations) : 0;
    const tStatistic = spread > 0 ? (rankCorrelation * Math.sqrt(periods)) / spread : null;

    let edge: ModelEdge = 'untested';
    if (tStatistic !== null && periods >= FEWEST_PERIODS) edge = tStatistic >= CONVINCING_T ? 'shown' : 'none';
    return {
      holdDays,
      days: days.length,
      from: tradeDateOf(this.panel.days[days[0]]),
      to: tradeDateOf(this.panel.days[days[days.length - 1]]),
      rankCorrelation,
      tStatistic,
      edge,
      bands: this.bands
        .map(({ samples, beats, returns, excess }, band) => ({
          ...SCORE_BANDS[band],
          samples,
          beatRate: beats / samples,
          avgReturn: returns / samples,
          avgExcess: excess / samples,
        }))
        .filter(({ samples }) => samples > 0),
    };
  }
}

/** 1 for beating the median stock and 0 for trailing it. The median stock itself counts half. */
export const beatShare = (outcomeRank: number): number => (1 + Math.sign(outcomeRank)) / 2;
