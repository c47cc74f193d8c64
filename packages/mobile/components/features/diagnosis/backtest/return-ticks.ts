import { roundStep } from '../../../../chart/scales/value-scale';

const STEPS = 4;
const ONE_PERCENT = 0.01;

/** Round percentages that enclose the returns and zero. There are always at least two. */
export function returnTicks(returns: number[]): number[] {
  const [low, high] = [Math.min(0, ...returns), Math.max(0, ...returns)];
  const step = roundStep((high - low) / STEPS, ONE_PERCENT);
  const first = Math.floor(low / step);
  const last = Math.max(Math.ceil(high / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}
