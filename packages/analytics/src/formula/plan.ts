import type { Series } from '../series';
import type { Anchor } from './carry';
import { anchorIndex, runAnchored, runStep, tailStart } from './execute';
import type { Term } from './graph';
import { schedule, type Step } from './schedule';
import { BAR_SLOTS, lendSlot, loadSlots, slots } from './slots';
import type { Input, SeriesSource } from './sources';

/** One result of a plan: a slot's values, of which those before `start` do not count. */
interface Output {
  slot: number;
  start: number;
  /** True if something else needs the values before `start`. */
  isShared: boolean;
}

function lend({ slot, start, isShared }: Output, length: number): Series {
  const values = isShared && start > 0 ? slots[slot].slice(0, length) : lendSlot(slot, length);
  return values.fill(NaN, 0, start);
}

/** Some terms of a graph, ready to be worked out on any bars. */
export class Plan {
  /** How many recent bars give the same latest values as the whole history. */
  readonly window: number;
  readonly stepsPerBar: number;
  /** Steps for the latest values. */
  readonly work: number;
  private readonly steps: Step[];
  private readonly outputs: Output[];
  private readonly running: Step[];
  private readonly origins: Input['origin'][];
  private readonly slotCount: number;

  /**
   * `key` names the plan in a carry: plans with the same key must have the same steps.
   * `statesSettle` is false if a state may hold for any length of time, and so needs its history as a total does.
   */
  constructor(
    private readonly key: string,
    terms: readonly Term[],
    private readonly statesSettle = true,
  ) {
    const { steps, results } = schedule(terms);
    this.steps = steps.filter((step) => step.input?.origin !== 'bars');
    this.origins = steps.flatMap((step) => step.input?.origin ?? []);
    this.slotCount = Math.max(BAR_SLOTS.length, ...steps.map((step) => step.slot + 1));
    this.outputs = results.map((step, index) => {
      const { start } = terms[index];
      const isShared = Boolean(step.input) || results.some((other, at) => other === step && terms[at].start < start);
      return { slot: step.slot, start, isShared };
    });
    this.running = steps.filter((step) => step.carries);
    this.window = Math.max(1, ...steps.map((step) => step.span + step.from), ...terms.map((term) => term.start + 1));
    this.stepsPerBar = steps.reduce((sum, step) => sum + step.cost, 0);
    this.work = steps.reduce((sum, step) => sum + step.warmUp + step.cost * (step.span - step.warmUp), 0);
  }

  reads(origin: Input['origin']): boolean {
    return this.origins.includes(origin);
  }

  /** Each term on every bar. The arrays are lent: they hold only until any plan next runs, and are not to be changed. */
  view(source: SeriesSource): Series[] {
    const { length } = source.bars;
    loadSlots(source.bars, this.slotCount);
    for (const step of this.steps) runStep(step, source, step.from);
    return this.outputs.map((output) => lend(output, length));
  }

  /** Each term on the last bar. Every step runs only over the bars that still matter to it. */
  latest(source: SeriesSource): number[] {
    const { bars } = source;
    const fromTheStart = this.lacksHistory(source);
    const anchors = this.anchorsIn(source);
    let anchored = 0;
    loadSlots(bars, this.slotCount);
    for (const step of this.steps) {
      const from = fromTheStart ? step.from : tailStart(step, bars);
      if (anchors && step.carries) runAnchored(step, source, from, anchors[anchored++]);
      else runStep(step, source, from);
    }
    const last = bars.length - 1;
    return this.outputs.map(({ slot, start }) => (last < start ? NaN : slots[slot][last]));
  }

  /** True if it has a running total whose level the source does not carry, so that these bars must be all there are. */
  lacksHistory({ bars, carry }: SeriesSource): boolean {
    if (this.running.length === 0) return false;
    const anchors = carry?.get(this.key);
    return this.running.some(
      (step, at) => (step.carries === 'total' || !this.statesSettle) && anchorIndex(step, bars, anchors?.[at]) < 0,
    );
  }

  private anchorsIn({ carry }: SeriesSource): Anchor[] | undefined {
    if (!carry || this.running.length === 0) return undefined;
    const anchors = carry.get(this.key) ?? this.running.map(() => ({ ts: NaN, level: NaN }));
    carry.set(this.key, anchors);
    return anchors;
  }
}
