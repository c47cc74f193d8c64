import { cleanPrice, type AlertRule, type Condition, type ValueUnit } from '@tidebell/shared';
import { asNumber, compileConditions } from '../conditions';

interface Action {
  kind: 'split' | 'dividend';
  /** What earlier prices are multiplied by. */
  factor: number;
}

function rescaleCondition(condition: Condition, unit: ValueUnit, { kind, factor }: Action): Condition {
  const shares = kind === 'split' ? 1 / factor : 1;
  const multipliers: Partial<Record<ValueUnit, number>> = {
    price: factor,
    volume: shares,
    pricePerVolume: factor / shares,
  };
  const multiplier = multipliers[unit] ?? 1;
  if (multiplier === 1) return condition;
  const scale = <Operand extends Condition['value2']>(operand: Operand) => {
    const level = asNumber(operand ?? 0);
    return level ? cleanPrice(level * multiplier) : operand;
  };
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
