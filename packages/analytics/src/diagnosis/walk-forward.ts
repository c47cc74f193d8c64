import { crossSection, weigh, type CrossSection } from './cross-section';
import { FACTORS, FIRST_FUNDAMENTAL, YEAR_BARS } from './factors';
import { HorizonModel, type Forecast } from './horizon-model';
import { HOLD_DAYS, perHorizon, type Horizon } from './horizons';
import type { Panel } from './panel';
import { pointsOf, rankValues } from './ranks';
import { productsOf } from './ridge';

/** The fewest liquid stocks that make a market to learn from. */
export const FEWEST_STOCKS = 10;

/** The 5-day model has four times as many separate periods to learn from, and so four times the say in the score. */
const SHORT_SHARE = 0.8;
/** Fundamentals are learned once most of the market has had them for this many days. */
const FUNDAMENTAL_DAYS = 2 * YEAR_BARS;
/** Until then they make this share of the score, in equal parts. */
export const PRESUMED_SHARE = 0.2;
const PRESUMED_WEIGHT = PRESUMED_SHARE / Math.sqrt((FACTORS.length - FIRST_FUNDAMENTAL) / 12);

export interface ScoredDay {
  section: CrossSection;
  forecasts: Record<Horizon, Forecast>;
  fundamentalsLearned: boolean;
  /** The score's own weights, and each stock's sum under them. */
  weights: number[];
  sums: Float64Array;
  scores: Float64Array;
}

function scoreWeights({ short, mid }: ScoredDay['forecasts'], fundamentalsLearned: boolean): number[] {
  return FACTORS.map(({ presumed = 0 }, factor) => {
    const learned = SHORT_SHARE * short.weights[factor] + (1 - SHORT_SHARE) * mid.weights[factor];
    return fundamentalsLearned ? learned : (1 - PRESUMED_SHARE) * learned + PRESUMED_WEIGHT * presumed;
  });
}

/**
 * Scores each day with a model refitted that evening on the cases finished by then. Today's diagnosis is the last
 * step of the same walk, so the record of the past is a record of the very method in use.
 */
export function* walkForward(panel: Panel): Generator<ScoredDay> {
  const models = perHorizon((horizon) => new HorizonModel(panel, HOLD_DAYS[horizon]));
  let daysWithFundamentals = 0;
  let liquidBefore = 0;

  for (let day = 0; day < panel.days.length; day++) {
    const section = crossSection(panel, day);
    // A day on which most of the market is missing is a vendor's stray rows, or a delivery still under way.
    const isWhole = section.liquid >= Math.max(FEWEST_STOCKS, liquidBefore / 2);
    liquidBefore = section.liquid;
    if (!isWhole) continue;

    const covered = section.hasFundamentals.subarray(0, section.liquid).reduce((count, has) => count + has, 0);
    if (covered >= section.liquid / 2) daysWithFundamentals++;
    const fundamentalsLearned = daysWithFundamentals > FUNDAMENTAL_DAYS;

    const products = productsOf(section);
    const { short, mid } = perHorizon((horizon) => models[horizon].step(section, products, fundamentalsLearned));
    if (!short || !mid) continue;

    const weights = scoreWeights({ short, mid }, fundamentalsLearned);
    const sums = weigh(section, weights);
    const scores = rankValues(sums, section.liquid).map(pointsOf);
    yield { section, forecasts: { short, mid }, fundamentalsLearned, weights, sums, scores };
  }
}
