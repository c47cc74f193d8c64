export { BUILT_INS, findHits, type ModelHit } from './built-ins';
export { averageTurnover, isLiquid } from './liquidity';
export type { BuiltIn } from './model';
export { joinReasons } from './reason';
