import {
  FIELD_GROUPS,
  inLocale,
  type Bilingual,
  type ConditionField,
  type FieldGroup,
  type Locale,
} from '@tidebell/shared';
import { refuse } from '../formula';
import { CATALOGUE, keywordsOf, outputsOf, type Declaration } from '../indicators';
import type { Field } from './field';
import { indicatorField, signalField } from './indicator-fields';
import { FIXED_FIELDS, marketField, PERIOD_FIELDS } from './market-fields';
import { PATTERN_FIELDS } from './pattern-fields';

const SIGNAL_PREFIX = 'signal.';

const GROUP_NAMES: Record<FieldGroup, Bilingual> = {
  price: ['Price', '價格'],
  volume: ['Volume', '成交'],
  average: ['Averages', '均線'],
  indicator: ['Indicators', '技術指標'],
  signal: ['Indicator signals', '指標訊號'],
  pattern: ['K-line patterns', 'K線形態'],
  fundamental: ['Fundamentals', '基本面'],
};

/** One spelling for every way of typing a field's id. */
export const normalizeFieldId = (typed: string): string => typed.normalize('NFKC').replace(/\s/g, '').toLowerCase();

export function findField(typed: string): Field {
  const id = normalizeFieldId(typed);
  const field = id.startsWith(SIGNAL_PREFIX)
    ? signalField(id.slice(SIGNAL_PREFIX.length))
    : (marketField(id) ?? PATTERN_FIELDS.get(id) ?? indicatorField(id));
  return field ?? refuse([`There is no field called ${typed}`, `沒有名為 ${typed} 的欄位`]);
}

function idsOf(declaration: Declaration): string[] {
  const { id, signals } = declaration;
  const keys = [...outputsOf(declaration).keys()];
  return [
    ...keys.map((key, index) => (keys.length === 1 || (index === 0 && key === id) ? id : `${id}.${key}`)),
    ...signals.map(({ kind, direction }) => `${SIGNAL_PREFIX}${id}.${kind.startsWith('reversal') ? direction : kind}`),
  ];
}

/** The fields to offer in a picker, group by group. Other periods and parameters can be typed. */
export function listFields(locale: Locale): ConditionField[] {
  const ids = [
    ...Object.keys(FIXED_FIELDS),
    ...Object.entries(PERIOD_FIELDS).flatMap(([stem, { usual }]) => usual.map((bars) => stem + bars)),
    // The four-line overlay only repeats the averages above.
    ...CATALOGUE.filter(({ id }) => id !== 'ma').flatMap(idsOf),
    ...PATTERN_FIELDS.keys(),
  ];
  const fields = ids.map((id) => {
    const { name, aliases = name, group, unit, premium = false } = findField(id);
    const groupName = inLocale(GROUP_NAMES[group], locale);
    return {
      id,
      name: inLocale(name, locale),
      keywords: keywordsOf(id, name, aliases),
      group,
      groupName,
      unit,
      premium,
    };
  });
  return fields.sort((a, b) => FIELD_GROUPS.indexOf(a.group) - FIELD_GROUPS.indexOf(b.group));
}
