import { roundStep } from '../../../../chart/scales/value-scale';

const STEPS = 5;
const ONE_PERCENT = 0.01;

/** Round percentages within the span of the returns, always with zero among them. */
export function returnTicks(returns: number[]): number[] {
  const [low, high] = [Math.min(0, ...returns), Math.max(0, ...returns)];
  const step = roundStep((high - low) / STEPS, ONE_PERCENT);
  const first = Math.ceil(low / step);
  const last = Math.floor(high / step);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}
