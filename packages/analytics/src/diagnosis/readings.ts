import type { FactorGroup } from '@tidebell/shared';
import { orNull } from '../series';
import { spreadOf, weigh } from './cross-section';
import { FACTORS } from './factors';
import { perHorizon, type Horizon } from './horizons';
import type { Panel } from './panel';
import { pointsOf, rankValues, valueOf } from './ranks';
import type { ScoredDay } from './walk-forward';

interface Rank {
  position: number;
  of: number;
}

interface FactorValue {
  value: number;
  percentile: number | null;
  effect: number;
}

/** What the model makes of one stock on one day. */
export interface Reading {
  score: number;
  parts: Record<FactorGroup, number | null>;
  chance: Record<Horizon, number>;
  /** By factor id. One without data is left out. */
  factors: Partial<Record<string, FactorValue>>;
  marketRank: Rank;
  sectorRank: (Rank & { sector: string }) | null;
  thinlyTraded: boolean;
  flowEstimated: boolean;
}

/** Scores are spread evenly over 100 points, which gives them this standard deviation. */
const SCORE_SPREAD = 100 / Math.sqrt(12);

function partRanks({ section, weights }: ScoredDay, group: FactorGroup): Float64Array {
  const sums = weigh(
    section,
    weights.map((weight, factor) => (FACTORS[factor].group === group ? weight : 0)),
  );
  const known = group === 'fundamental' ? sums.map((sum, row) => (section.hasFundamentals[row] ? sum : NaN)) : sums;
  return rankValues(known, section.liquid);
}

/** The reading of each stock that was scored, by its place in the panel. */
export function readingsOf(panel: Panel, scored: ScoredDay): Map<number, Reading> {
  const { section, weights, sums, scores, forecasts } = scored;
  const technical = partRanks(scored, 'technical');
  const capitalFlow = partRanks(scored, 'capitalFlow');
  const fundamental = partRanks(scored, 'fundamental');
  const partOf = (rank: number) => orNull(pointsOf(rank));
  const pointsPerUnit = SCORE_SPREAD / spreadOf(section, sums);
  const sectors = section.stocks.map((place) => panel.stocks[place].sector);

  function rankOf(row: number, sector?: string): Rank {
    const rank = { position: 1, of: 0 };
    for (let other = 0; other < sums.length; other++) {
      if (sector && sectors[other] !== sector) continue;
      rank.of++;
      if (sums[other] > sums[row]) rank.position++;
    }
    return rank;
  }

  function factorsOf(row: number, keys: Uint16Array): Reading['factors'] {
    const factors: Reading['factors'] = {};
    FACTORS.forEach(({ id }, factor) => {
      const value = valueOf(keys[section.day * FACTORS.length + factor]);
      if (Number.isNaN(value)) return;
      const rank = section.ranks[factor][row];
      factors[id] = {
        value: Number(value.toPrecision(3)),
        percentile: section.known[factor][row] ? pointsOf(rank) : null,
        effect: Number((weights[factor] * rank * pointsPerUnit).toFixed(1)),
      };
    });
    return factors;
  }

  return new Map(
    section.stocks.map((place, row) => {
      const { sector, keys, flowEstimated } = panel.stocks[place];
      const reading: Reading = {
        score: scores[row],
        parts: {
          technical: partOf(technical[row]),
          capitalFlow: partOf(capitalFlow[row]),
          fundamental: partOf(fundamental[row]),
        },
        chance: perHorizon((horizon) => forecasts[horizon].chances[row]),
        factors: factorsOf(row, keys),
        marketRank: rankOf(row),
        sectorRank: sector ? { ...rankOf(row, sector), sector } : null,
        thinlyTraded: row >= section.liquid,
        flowEstimated,
      };
      return [place, reading];
    }),
  );
}
