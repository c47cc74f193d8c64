import type { Bars } from '../bars';
import { Graph, Plan, Scope, type Term } from '../formula';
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
  const scope = new Scope(graph);
  scope.add(ANATOMY);
  return patterns.map((pattern) => scope.add(ruleOf(pattern)));
}

let plan: Plan | undefined;

/** Every pattern in these bars, oldest first, each at its closing candle. */
export function findPatterns(bars: Bars): { index: number; pattern: Pattern }[] {
  plan ??= new Plan('patterns', patternTerms(new Graph(), PATTERNS));
  return flagged(plan.view({ bars }), PATTERNS).map(({ index, rule }) => ({ index, pattern: rule }));
}
