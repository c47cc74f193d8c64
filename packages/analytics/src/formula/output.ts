import type { Series } from '../series';
import type { Step } from './schedule';

/** One result of a plan: its step's values in the current run, of which those before `start` do not count. */
export class Output {
  private cutFrom: Series;
  private cut: Series;

  /** `isShared` means that something else needs the step's values before `start`. */
  constructor(
    private readonly step: Step,
    private readonly start: number,
    private readonly isShared: boolean,
  ) {
    this.cut = this.cutFrom = step.values;
  }

  at(bar: number): number {
    return bar < this.start ? NaN : this.step.values[bar];
  }

  /** On a short history, a call of `subarray` or `fill` costs as much as a whole step. */
  lend(length: number): Series {
    const { step, start } = this;
    if (this.cutFrom !== step.values || this.cut.length !== length) {
      this.cutFrom = step.values;
      this.cut = step.values.subarray(0, length);
    }
    const values = this.isShared && start > 0 ? this.cut.slice() : this.cut;
    for (let bar = Math.min(start, length) - 1; bar >= 0; bar--) values[bar] = NaN;
    return values;
  }
}
