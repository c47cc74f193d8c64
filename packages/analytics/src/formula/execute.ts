import { countBefore, type Bars } from '../bars';
import type { Anchor } from './carry';
import type { Step } from './schedule';
import { slots } from './slots';
import { alignInput, type SeriesSource } from './sources';

function runBetweenGaps(step: Step, from: number, to: number): void {
  const { run, warmUp } = step;
  const [out, a, b, c] = [slots[step.slot], slots[step.a], slots[step.b], slots[step.c]];
  for (let first = from, end = from; first < to; first = ++end) {
    while (end < to && !Number.isNaN(a[end] + b[end] + c[end])) end++;
    if (end - first > warmUp) run?.(out, first, end, a, b, c);
    for (let i = first; i < Math.min(end, first + warmUp); i++) out[i] = NaN;
    if (end < to) out[end] = NaN;
  }
}

/** Works out one step from the bar `from` on, once its operands have run. */
export function runStep(step: Step, source: SeriesSource, from: number, previous = NaN): void {
  const to = source.bars.length;
  if (to - from <= step.warmUp) return;
  const out = slots[step.slot];
  if (step.carries) out[from] = previous;
  if (step.input) alignInput(out, step.input, source, from);
  else if (step.restarts) runBetweenGaps(step, from, to);
  else step.run?.(out, from, to, slots[step.a], slots[step.b], slots[step.c]);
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
  anchor.level = slots[step.slot][next];
}
