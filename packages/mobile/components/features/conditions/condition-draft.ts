import {
  conditionSchema,
  FORMULA_FIELD,
  type Condition,
  type ConditionOp,
  type Interval,
  type ValueUnit,
} from '@tidebell/shared';
import { readSeries, seriesId, type Catalogue, type Series } from './series';

type TypedNumber = number | null;

/** A condition while it is edited. Each choice keeps its own value, so that switching between them loses nothing. */
export interface ConditionDraft {
  source: 'field' | 'formula';
  left: Series | undefined;
  formula: string;
  op: ConditionOp;
  against: 'number' | 'series';
  numbers: [TypedNumber, TypedNumber];
  series: [Series | undefined, Series | undefined];
  interval: Interval;
}

/** How a signal, a pattern or a yes-or-no formula is tested. */
const IS_TRUE = { op: 'gt', value: 0 } as const;

export const asksIfTrue = ({ op, value }: Condition): boolean => op === IS_TRUE.op && value === IS_TRUE.value;

export const emptyDraft = (interval: Interval): ConditionDraft => ({
  source: 'field',
  left: undefined,
  formula: '',
  op: 'gt',
  against: 'number',
  numbers: [null, null],
  series: [undefined, undefined],
  interval,
});

export function draftOf(
  { field, formula = '', op, value, value2, interval }: Condition,
  catalogue: Catalogue,
): ConditionDraft {
  const numberIn = (operand: unknown) => (typeof operand === 'number' ? operand : null);
  const seriesIn = (operand: unknown) => (typeof operand === 'string' ? readSeries(operand, catalogue) : undefined);
  return {
    source: field === FORMULA_FIELD ? 'formula' : 'field',
    left: readSeries(field, catalogue),
    formula,
    op,
    against: typeof value === 'string' ? 'series' : 'number',
    numbers: [numberIn(value), numberIn(value2)],
    series: [seriesIn(value), seriesIn(value2)],
    interval,
  };
}

export const unitOf = ({ source, left }: ConditionDraft): ValueUnit | undefined =>
  source === 'formula' ? 'number' : left?.field.unit;

function comparisonOf({ op, against, numbers, series }: ConditionDraft) {
  const [value, value2] = against === 'number' ? numbers : series.map((side) => side && seriesId(side));
  return { op, value, ...(op === 'between' && { value2 }) };
}

/** Undefined until the draft is complete and valid. */
export function conditionOf(draft: ConditionDraft): Condition | undefined {
  const { source, left, formula, interval } = draft;
  const subject = source === 'formula' ? { field: FORMULA_FIELD, formula } : { field: left && seriesId(left) };
  const test = unitOf(draft) === 'flag' ? IS_TRUE : comparisonOf(draft);
  return conditionSchema.safeParse({ ...subject, ...test, interval }).data;
}
