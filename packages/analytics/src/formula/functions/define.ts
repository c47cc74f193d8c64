import { FORMULA_LIMITS } from '@tidebell/shared';
import { overVaryingWindow, type Primitive, type Statistic } from '../../series';
import type { Graph, Term } from '../graph';
import { refuse } from '../rule-error';

/** A function that maps straight onto primitives. */
export interface NativeFunction {
  arity: number;
  build(graph: Graph, name: string, terms: Term[]): Term;
}

/** An argument that must be a plain number. */
interface Setting {
  min: number;
  max: number;
  whole?: boolean;
  mayBeMissing?: boolean;
}

export const periodFrom = (min: number): Setting => ({ min, max: FORMULA_LIMITS.window, whole: true });
export const PERIOD = periodFrom(1);

export function readSetting({ value }: Term, { min, max, whole, mayBeMissing }: Setting): number {
  if (value === undefined) {
    refuse(['This needs a fixed number, not one that changes by the bar', '這個參數須為固定數字，不可逐根K線變動']);
  }
  if (value < min || value > max || (Number.isNaN(value) && !mayBeMissing)) {
    refuse([
      `This needs a number from ${min} to ${max}, not ${value}`,
      `這個參數須介乎 ${min} 至 ${max}，不能是 ${value}`,
    ]);
  }
  return whole ? Math.floor(value) : value;
}

/** A function of `seriesCount` series followed by some settings. */
export const native = (
  seriesCount: number,
  settings: Setting[],
  primitive: (...values: number[]) => Primitive,
): NativeFunction => ({
  arity: seriesCount + settings.length,
  build(graph, name, terms) {
    const values = settings.map((setting, index) => readSetting(terms[seriesCount + index], setting));
    return graph.apply(`${name}(${values.join()})`, primitive(...values), terms.slice(0, seriesCount));
  },
});

export const plain = (seriesCount: number, primitive: Primitive): NativeFunction =>
  native(seriesCount, [], () => primitive);

/** The window may reach back to where X starts, although the period itself starts later. */
export function overVarying(graph: Graph, name: string, statistic: Statistic, x: Term, period: Term): Term {
  const wait = Math.max(0, period.start - x.start);
  return graph.apply(`${name} after ${wait}`, overVaryingWindow(statistic, wait), [
    x,
    { node: period.node, start: x.start },
  ]);
}

/** NAME(X,N), where N is a number, a series or, if there is a `wholeHistory` form, zero. */
export const windowed = (
  fixed: (period: number) => Primitive,
  varying: Statistic,
  wholeHistory?: Primitive,
): NativeFunction => ({
  arity: 2,
  build(graph, name, [x, period]) {
    if (period.value === undefined) return overVarying(graph, name, varying, x, period);
    if (period.value === 0 && wholeHistory) return graph.apply(name, wholeHistory, [x]);
    return native(1, [PERIOD], fixed).build(graph, name, [x, period]);
  },
});
