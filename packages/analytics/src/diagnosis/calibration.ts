import { clamp } from '../series';
import { YEAR_BARS } from './factors';

/** Days of "no edge" that the evidence has to outweigh, so that a young model's chances stay near one half. */
const DOUBTING_DAYS = 120;
/** Older forecasts came from a model that had learned less, so their weight halves every three years. */
const DAILY_FADE = 0.5 ** (1 / (3 * YEAR_BARS));
/** Keeps the chances in the model's order where it has no edge: they then lie within half a point of one half. */
const LEAST_SLOPE = 0.001;
const FURTHEST = 3;

const bounded = (value: number, limit = FURTHEST) => clamp(value, -limit, limit);

/**
 * Turns a forecast, in standard deviations, into the chance of beating the median stock. It learns only from
 * forecasts that were made before their outcomes were known. The curve may bend, as the worst stocks can be easier to
 * pick than the best.
 */
export class Calibration {
  private slopes = 0;
  private bends = 0;
  private days = DOUBTING_DAYS;

  learn(forecasts: Float64Array, outcomeRanks: Float64Array): void {
    let slope = 0;
    let bend = 0;
    for (let row = 0; row < outcomeRanks.length; row++) {
      const forecast = bounded(forecasts[row]);
      const surprise = Math.sign(outcomeRanks[row]) / 2;
      // For standard forecasts, z and z² − 1 are uncorrelated, with variances of 1 and 2.
      slope += surprise * forecast;
      bend += (surprise * (forecast ** 2 - 1)) / 2;
    }
    this.slopes = DAILY_FADE * this.slopes + slope / outcomeRanks.length;
    this.bends = DAILY_FADE * this.bends + bend / outcomeRanks.length;
    this.days = DAILY_FADE * this.days + 1;
  }

  /** `slope` is the gain in chance for each standard deviation. `bend` is held to where the curve still only rises. */
  get curve(): { slope: number; bend: number } {
    const slope = Math.max(LEAST_SLOPE, this.slopes / this.days);
    return { slope, bend: bounded(this.bends / this.days, slope / (2 * FURTHEST)) };
  }

  chances(forecasts: Float64Array): Float64Array {
    const { slope, bend } = this.curve;
    return forecasts.map((forecast) => {
      const z = bounded(forecast);
      return 1 / (1 + Math.exp(-4 * (slope * z + bend * (z ** 2 - 1))));
    });
  }
}
