import { countBefore, type Bars } from '../bars';
import type { Series } from '../series';
import type { Anchor } from './carry';
import type { Step } from './schedule';
import { readInput, type SeriesSource } from './sources';

/** Shared by every plan, so that a run allocates nothing and stays in the processor's cache. Runs never overlap. */
const scratch: Series[] = [];

function scratchBuffer(index: number, length: number): Series {
  if (!(scratch[index]?.length >= length)) scratch[index] = new Float64Array(Math.ceil(length * 1.25));
  return scratch[index];
}

function isGap(inputs: Series[], index: number): boolean {
  for (const input of inputs) if (Number.isNaN(input[index])) return true;
  return false;
}

function runBetweenGaps({ run, warmUp, values, operandValues }: Step, from: number, to: number): void {
  for (let first = from, end = from; first < to; first = ++end) {
    while (end < to && !isGap(operandValues, end)) end++;
    if (end - first > warmUp) run?.(values, operandValues, first, end, NaN);
    for (let i = first; i < Math.min(end, first + warmUp); i++) values[i] = NaN;
    if (end < to) values[end] = NaN;
  }
}

/** Works out one step from the bar `from` on, once its operands have run. */
export function runStep(step: Step, source: SeriesSource, from: number, previous = NaN): void {
  const to = source.bars.length;
  const buffer = scratchBuffer(step.buffer, to);
  step.values = step.input ? readInput(step.input, source, buffer, from) : buffer;
  if (!step.run || to - from <= step.warmUp) return;
  const { operands, operandValues } = step;
  for (let i = 0; i < operands.length; i++) operandValues[i] = operands[i].values;
  if (step.restarts) runBetweenGaps(step, from, to);
  else step.run(buffer, operandValues, from, to, previous);
}

/** The first bar that a step must run over for the plan's latest values. */
export const tailStart = (step: Step, bars: Bars): number => Math.max(step.from, bars.length - step.span);

/** Where in these bars a running step can go on from its anchor, or −1 if it cannot. */
export function anchorIndex(step: Step, bars: Bars, anchor: Anchor | undefined): number {
  if (!anchor) return -1;
  const index = countBefore(bars, anchor.ts);
  const isInReach = index >= tailStart(step, bars) && index < bars.length - step.needed;
  return isInReach && bars.ts[index] === anchor.ts ? index : -1;
}

/** Runs a step on from its anchor if it can, or else from `from`, and moves the anchor up to the bars still needed. */
export function runAnchored(step: Step, source: SeriesSource, from: number, anchor: Anchor): void {
  const { bars } = source;
  const index = anchorIndex(step, bars, anchor);
  if (index < 0) runStep(step, source, from);
  else runStep(step, source, index + 1, anchor.level);

  const next = bars.length - step.needed - 1;
  if (next <= index || next < from) return;
  anchor.ts = bars.ts[next];
  anchor.level = step.values[next];
}
