import {
  FORMULA_FIELD,
  type Bilingual,
  type Condition,
  type ConditionOp,
  type Interval,
  type ValueUnit,
} from '@tidebell/shared';
import { Graph, Plan, refuse, RuleError, Scope, type Term } from '../formula';
import { orNull } from '../series';
import type { Field } from './field';
import { findField, normalizeFieldId } from './fields';
import { typedFormulaField } from './typed-formula';
import { comparisonPhrase, eventPhrase, formatValue, joinWords, onInterval, truthPhrase } from './wording';

/** A condition at one bar. A value is null where there is no data, or no such side. */
export interface ConditionReading {
  met: boolean;
  value: number | null;
  against: number | null;
  against2: number | null;
  unit: ValueUnit;
  readonly text: Bilingual;
}

export interface CompiledCondition {
  interval: Interval;
  premium: boolean;
  phrase: Bilingual;
  /** Gives the verdict, then the value of each side. */
  plan: Plan;
  read(results: number[]): ConditionReading;
}

const TESTS: Record<ConditionOp, string> = {
  gt: 'X>A',
  lt: 'X<A',
  crossUp: 'CROSS(X,A)',
  crossDown: 'CROSS(A,X)',
  between: 'X>=A AND X<=B',
};

/** Reports any mistake that `work` finds against this part of the request. */
function blaming<Result>(path: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    // Only a typed formula has text to point into, though other fields are formulas underneath.
    if (path.endsWith('.formula')) throw new RuleError(error.code, error.reason, path, error.place);
    throw new RuleError('VALIDATION_FAILED', error.reason, path);
  }
}

/** NaN for an operand that names a field. */
export const asNumber = (operand: number | string): number =>
  typeof operand === 'number' ? operand : Number(normalizeFieldId(operand));

export function compileCondition(condition: Condition, path: string): CompiledCondition {
  const { op, value, value2, formula = '' } = condition;
  const graph = new Graph();
  const sideFor = (field: Field) => ({ field, term: field.addTo(graph) });
  const operandAt = (part: string, operand: Condition['value2']): { field?: Field; term: Term } =>
    blaming(`${path}.${part}`, () => {
      if (operand == null) refuse(['Between needs a second value', '「介乎」需要第二個數值']);
      const number = asNumber(operand);
      return Number.isFinite(number) ? { term: graph.constant(number) } : sideFor(findField(String(operand)));
    });

  const isTyped = normalizeFieldId(condition.field) === FORMULA_FIELD;
  const left = isTyped
    ? blaming(`${path}.formula`, () => sideFor(typedFormulaField(formula)))
    : blaming(`${path}.field`, () => sideFor(findField(condition.field)));
  const sides = [left, operandAt('value', value), ...(op === 'between' ? [operandAt('value2', value2)] : [])];
  const terms = sides.map((side) => side.term);
  const [x, a, b = a] = terms;

  const rule =
    normalizeFieldId([condition.field, op, value, op === 'between' ? value2 : ''].join('|')) + (isTyped ? formula : '');
  // The event behind a user's own BARSLAST or VALUEWHEN can lie any way back.
  const plan = new Plan(rule, [new Scope(graph, { x, a, b }).add(TESTS[op]), ...terms], !isTyped);
  // Reports are dated by the day, so a test of them alone has no shorter period.
  const hasPeriod = plan.reads('bars') || !plan.reads('fundamentals');
  const interval = hasPeriod || condition.interval === 'week' ? condition.interval : 'day';
  if (plan.reads('fundamentals') && interval !== 'day' && interval !== 'week') {
    blaming(`${path}.interval`, () =>
      refuse(['Fundamentals need a daily or weekly period', '基本面數據只適用於日線或週線']),
    );
  }
  const { unit, name } = left.field;

  function phraseOf(met: boolean, values?: number[]): Bilingual {
    const asksIfTrue = op === 'gt' && a.value === 0;
    if (asksIfTrue && isTyped) return truthPhrase(name, met);
    if (asksIfTrue && unit === 'flag') return eventPhrase(name, met);
    const words = sides.map(({ field, term }, index) => {
      if (!field) return formatValue(term.value ?? NaN, unit);
      return values ? joinWords(field.name, formatValue(values[index], field.unit)) : field.name;
    });
    return comparisonPhrase(op, words, met);
  }
  const withPeriod = (phrase: Bilingual) => (hasPeriod ? onInterval(phrase, interval) : phrase);

  return {
    interval,
    premium: sides.some((side) => side.field?.premium),
    phrase: withPeriod(phraseOf(true)),
    plan,
    read: ([verdict, ...values]) => ({
      met: verdict > 0,
      value: orNull(values[0]),
      against: orNull(values[1]),
      against2: orNull(values[2]),
      unit,
      // Wording costs more than the test itself, and most readings are never shown.
      get text() {
        const missing = sides.find((_, index) => orNull(values[index]) === null)?.field;
        return withPeriod(
          missing ? joinWords(missing.name, ['has no data', '沒有數據']) : phraseOf(verdict > 0, values),
        );
      },
    }),
  };
}
