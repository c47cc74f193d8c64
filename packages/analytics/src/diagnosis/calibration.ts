/** Days of "no edge" that the evidence has to outweigh, so that a young model's chances stay near one half. */
const DOUBTING_DAYS = 120;
/** Keeps the chances in the model's order where it has no edge: they then lie within 0.3 points of one half. */
const LEAST_SLOPE = 0.001;
const FURTHEST = 3;

const bounded = (forecast: number) => Math.max(-FURTHEST, Math.min(FURTHEST, forecast));

/**
 * Turns a forecast, in standard deviations, into the chance of beating the median stock. It learns only from
 * forecasts that were made before their outcomes were known.
 */
export class Calibration {
  private slopes = 0;
  private days = 0;

  learn(forecasts: Float64Array, outcomeRanks: Float64Array): void {
    let payoff = 0;
    let size = 0;
    for (let row = 0; row < outcomeRanks.length; row++) {
      const forecast = bounded(forecasts[row]);
      payoff += (forecast * Math.sign(outcomeRanks[row])) / 2;
      size += forecast * forecast;
    }
    this.slopes += payoff / (size || 1);
    this.days++;
  }

  /** The gain in chance for each standard deviation, near one half. */
  get slope(): number {
    return Math.max(LEAST_SLOPE, this.slopes / (this.days + DOUBTING_DAYS));
  }

  chances(forecasts: Float64Array): Float64Array {
    const steepness = 4 * this.slope;
    return forecasts.map((forecast) => 1 / (1 + Math.exp(-steepness * bounded(forecast))));
  }
}
