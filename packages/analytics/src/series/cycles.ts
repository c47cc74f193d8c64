import { clamp } from './numbers';
import { difference, SETTLING_BARS, type Primitive } from './primitive';

const [SHORTEST_CYCLE, LONGEST_CYCLE] = [6, 50];
const eased = (previous: number, next: number) => 0.2 * next + 0.8 * previous;

/** The last eight values of a series, on which Ehlers' short Hilbert transform works. */
class Taps {
  private readonly values = new Float64Array(8);
  private newest = 0;

  ago(bars: number): number {
    return this.values[(this.newest - bars) & 7];
  }

  /** Takes the next value, and gives the series shifted by a quarter of a cycle. */
  shifted(value: number): number {
    this.values[++this.newest & 7] = value;
    return 0.0962 * difference(value, this.ago(6)) + 0.5769 * difference(this.ago(2), this.ago(4));
  }
}

/** The length in bars of the strongest cycle in a smoothed price, or its phase in degrees, by homodyne discriminator. */
export const dominantCycle = (report: 'period' | 'phase'): Primitive => ({
  warmUp: 0,
  memory: 2 * SETTLING_BARS,
  cost: 40,
  run(out, from, to, x) {
    const [prices, detrended, inPhases, quadratures] = [new Taps(), new Taps(), new Taps(), new Taps()];
    let [period, real, imaginary, turnCos, turnSin] = [0, 0, 0, 0, 0];
    for (let i = from; i < to; i++) {
      const gain = 0.075 * period + 0.54;
      const quadrature = gain * detrended.shifted(gain * prices.shifted(x[i]));
      const inPhase = detrended.ago(3);
      const nextReal = eased(real, inPhase - gain * quadratures.shifted(quadrature));
      const nextImaginary = eased(imaginary, quadrature + gain * inPhases.shifted(inPhase));
      turnCos = eased(turnCos, nextReal * real + nextImaginary * imaginary);
      turnSin = eased(turnSin, nextReal * imaginary - nextImaginary * real);
      real = nextReal;
      imaginary = nextImaginary;

      const measured = turnCos !== 0 && turnSin !== 0 ? (2 * Math.PI) / Math.atan(turnSin / turnCos) : period;
      period = eased(period, clamp(clamp(measured, 0.67 * period, 1.5 * period), SHORTEST_CYCLE, LONGEST_CYCLE));
      if (report === 'period') out[i] = period;
      else out[i] = inPhase === 0 ? 0 : (180 / Math.PI) * Math.atan(quadrature / inPhase);
    }
  },
});
