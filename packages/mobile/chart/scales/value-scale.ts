'worklet';

export interface Range {
  low: number;
  high: number;
}

/** Puts `high` at the y of `top`, and `low` at that of `bottom`. */
export interface ValueScale extends Range {
  top: number;
  bottom: number;
  logarithmic: boolean;
}

const ROUND_STEPS = [1, 2, 2.5, 5, 10];

/** A flat range is opened up, an empty one becomes 0 to 1, and one that reaches zero cannot be logarithmic. */
export function fitScale({ low, high }: Range, top: number, bottom: number, logarithmic: boolean): ValueScale {
  if (low > high) return { low: 0, high: 1, top, bottom, logarithmic: false };
  const opening = low === high ? Math.abs(low) * 0.02 || 1 : 0;
  return { low: low - opening, high: high + opening, top, bottom, logarithmic: logarithmic && low > 0 };
}

export function yOfValue({ low, high, top, bottom, logarithmic }: ValueScale, value: number): number {
  const share = logarithmic ? Math.log(value / low) / Math.log(high / low) : (value - low) / (high - low);
  return bottom - share * (bottom - top);
}

export function valueAt({ low, high, top, bottom, logarithmic }: ValueScale, y: number): number {
  const share = (bottom - y) / (bottom - top);
  return logarithmic ? low * (high / low) ** share : low + share * (high - low);
}

/** The smallest round step of at least `least` that is a whole number of `unit`s. */
export function roundStep(least: number, unit: number): number {
  const units = Math.max(least / unit, 1);
  const magnitude = 10 ** Math.floor(Math.log10(units));
  const steps = ROUND_STEPS.map((step) => step * magnitude);
  return (steps.find((step) => step >= units && Number.isInteger(step)) ?? magnitude * 10) * unit;
}

interface TickRules {
  /** The stretch of y to fill. */
  top: number;
  bottom: number;
  /** The least distance between two ticks, in points. */
  gap: number;
  /** The smallest difference that a label can show. */
  unit: number;
  /** The value from which steps are counted. */
  origin: number;
}

/** Round values, lowest first. On a logarithmic scale the step grows on the way up. */
export function valueTicks(scale: ValueScale, { top, bottom, gap, unit, origin }: TickRules): number[] {
  const ticks: number[] = [];
  const highest = valueAt(scale, top);
  let y = bottom + gap;
  while (y > top) {
    const least = valueAt(scale, y - gap);
    const step = roundStep(Number((least - valueAt(scale, y)).toPrecision(6)), unit);
    const tick = origin + Math.ceil((least - origin) / step - 1e-6) * step;
    if (tick > highest) break;
    if (tick !== ticks[ticks.length - 1]) ticks.push(tick);
    y = Math.min(yOfValue(scale, tick), y - gap);
  }
  return ticks;
}
