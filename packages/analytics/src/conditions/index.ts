export { asNumber } from './condition';
export { compileConditions, type ConditionSet, type ConditionSource } from './condition-set';
export { listFields } from './fields';
export { typedFormulaField } from './typed-formula';
export { formatValue, INTERVAL_NAMES } from './wording';
