import { sliceBars, type Bars } from '../bars';
import { Graph, Plan, scopeOf, type Term } from '../formula';
import { flagged } from '../indicators';
import { ANATOMY, ruleOf, type Pattern } from './declaration';
import { ONE_CANDLE } from './one-candle';
import { SEVERAL_CANDLES } from './several-candles';
import { TWO_CANDLES } from './two-candles';

export type { Pattern };

/** Longest first, which is also the order of patterns that end on the same candle. */
export const PATTERNS: readonly Pattern[] = [...SEVERAL_CANDLES, ...TWO_CANDLES, ...ONE_CANDLE];

/** Adds to a graph a flag for each of these patterns. */
export function patternTerms(graph: Graph, patterns: readonly Pattern[]): Term[] {
  const scope = scopeOf(ANATOMY, {}, graph);
  return patterns.map((pattern) => scope.add(ruleOf(pattern)));
}

let plan: Plan | undefined;

/** Every pattern that closes at or after the bar `from`, oldest first, each at its closing candle. */
export function findPatterns(bars: Bars, from = 0): { index: number; pattern: Pattern }[] {
  plan ??= new Plan('patterns', patternTerms(new Graph(), PATTERNS));
  const skipped = Math.max(0, from - plan.window);
  return flagged(plan.view({ bars: sliceBars(bars, skipped) }), PATTERNS, from - skipped).map(({ index, rule }) => ({
    index: skipped + index,
    pattern: rule,
  }));
}
