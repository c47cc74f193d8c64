import {
  conditionSchema,
  FORMULA_FIELD,
  type Condition,
  type ConditionOp,
  type Interval,
  type Locale,
  type ValueUnit,
} from '@tidebell/shared';
import { readSeries, seriesId, type Catalogue, type Series } from './series';
import { rescale, typingUnit } from './units';

type TypedNumber = number | null;

/** A condition while it is edited. Each choice keeps its own value, so that switching between them loses nothing. */
export interface ConditionDraft {
  source: 'field' | 'formula';
  left: Series | undefined;
  formula: string;
  op: ConditionOp;
  against: 'number' | 'series';
  /** As typed, in the unit that is shown beside them. */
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
  locale: Locale,
): ConditionDraft {
  const left = readSeries(field, catalogue);
  const { size } = typingUnit(left?.field.unit ?? 'number', locale);
  const numberIn = (operand: unknown) => (typeof operand === 'number' ? rescale(operand, 1 / size) : null);
  const seriesIn = (operand: unknown) => (typeof operand === 'string' ? readSeries(operand, catalogue) : undefined);
  return {
    source: field === FORMULA_FIELD ? 'formula' : 'field',
    left,
    formula,
    op,
    against: typeof value === 'string' ? 'series' : 'number',
    numbers: [numberIn(value), numberIn(value2)],
    series: [seriesIn(value), seriesIn(value2)],
    interval,
  };
}

export const unitOf = ({ source, left }: ConditionDraft): ValueUnit =>
  (source === 'field' && left?.field.unit) || 'number';

/** Fundamentals have no period to choose, and are read on daily bars. */
export const hasPeriod = ({ source, left }: ConditionDraft): boolean =>
  source === 'formula' || left?.field.group !== 'fundamental';

function comparisonOf(draft: ConditionDraft, locale: Locale) {
  const { op, against, numbers, series } = draft;
  const { size } = typingUnit(unitOf(draft), locale);
  const [value, value2] =
    against === 'number' ? numbers.map((typed) => rescale(typed, size)) : series.map((side) => side && seriesId(side));
  return { op, value, ...(op === 'between' && { value2 }) };
}

/** Undefined until the draft is complete and valid. */
export function conditionOf(draft: ConditionDraft, locale: Locale): Condition | undefined {
  const { source, left, formula, interval } = draft;
  const subject = source === 'formula' ? { field: FORMULA_FIELD, formula } : { field: left && seriesId(left) };
  const test = unitOf(draft) === 'flag' ? IS_TRUE : comparisonOf(draft, locale);
  return conditionSchema.safeParse({ ...subject, ...test, interval: hasPeriod(draft) ? interval : 'day' }).data;
}
