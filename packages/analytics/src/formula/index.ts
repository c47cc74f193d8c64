export { createCarry, type Carry } from './carry';
export { byName, checkWork, compileFormula, scopeOf, type Formula } from './formula';
export { Graph, type Term } from './graph';
export { Plan } from './plan';
export { locating, refuse, RuleError } from './rule-error';
export { Scope, type Lookup } from './scope';
export type { SeriesSource } from './sources';
