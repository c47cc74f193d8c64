import { cleanPrice, type AlertRule, type Condition, type ValueUnit } from '@tidebell/shared';
import { compileConditions } from '../conditions';

interface Action {
  kind: 'split' | 'dividend';
  /** What earlier prices are multiplied by. */
  factor: number;
}

function rescaleCondition(condition: Condition, unit: ValueUnit, { kind, factor }: Action): Condition {
  const sharesChange = unit === 'volume' && kind === 'split';
  if (unit !== 'price' && !sharesChange) return condition;
  const scale = <Operand>(operand: Operand) =>
    typeof operand === 'number' ? cleanPrice(sharesChange ? operand / factor : operand * factor) : operand;
  return {
    ...condition,
    value: scale(condition.value),
    ...(condition.op === 'between' && { value2: scale(condition.value2) }),
  };
}

/** The rule that means after a split or dividend what this one meant before. Numbers inside a formula stay. */
export function rescaleRule(rule: AlertRule, action: Action): AlertRule {
  const { kind, threshold, conditions } = rule;
  if (threshold !== null && kind !== 'changePct') return { ...rule, threshold: cleanPrice(threshold * action.factor) };
  if (!conditions) return rule;
  const readings = compileConditions(conditions).explain({ bars: () => undefined });
  return { ...rule, conditions: conditions.map((each, place) => rescaleCondition(each, readings[place].unit, action)) };
}
