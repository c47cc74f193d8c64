import { Calibration } from './calibration';
import { outcomeRanksOf, spreadOf, weigh, type CrossSection } from './cross-section';
import type { Panel } from './panel';
import { Ridge } from './ridge';

const FEWEST_TRAINING_DAYS = 60;

interface OpenCase {
  section: CrossSection;
  products: Float64Array;
  forecasts?: Float64Array;
}

export interface Forecast {
  /** Scaled so that their weighted sum has a spread of one across the market. */
  weights: number[];
  calibration: Calibration['curve'];
  chances: Float64Array;
}

/** The model of one holding period. A day's cases wait, unlearned, until that period has run out. */
export class HorizonModel {
  private readonly ridge = new Ridge();
  private readonly calibration = new Calibration();
  private readonly waiting: OpenCase[] = [];
  private learnedDays = 0;

  constructor(
    private readonly panel: Panel,
    private readonly holdDays: number,
  ) {}

  /** Moves on to the section's day, and forecasts once there is enough to go on. */
  step(section: CrossSection, products: Float64Array, withFundamentals: boolean): Forecast | undefined {
    const today: OpenCase = { section, products };
    this.waiting.push(today);
    const finished = this.waiting.findIndex((open) => open.section.day + this.holdDays > section.day);
    for (const open of this.waiting.splice(0, finished)) this.learn(open);
    if (this.learnedDays < FEWEST_TRAINING_DAYS) return undefined;

    const fitted = this.ridge.fit(section, withFundamentals);
    const sums = weigh(section, fitted);
    const spread = spreadOf(section, sums);
    today.forecasts = sums.map((sum) => sum / spread);
    return {
      weights: fitted.map((weight) => weight / spread),
      calibration: this.calibration.curve,
      chances: this.calibration.chances(today.forecasts),
    };
  }

  private learn({ section, products, forecasts }: OpenCase): void {
    const outcomeRanks = outcomeRanksOf(this.panel, section, this.holdDays).map((rank) => rank || 0);
    this.ridge.learn(section, products, outcomeRanks);
    if (forecasts) this.calibration.learn(forecasts, outcomeRanks);
    this.learnedDays++;
  }
}
