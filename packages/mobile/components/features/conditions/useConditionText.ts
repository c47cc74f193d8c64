import { FORMULA_FIELD, type Condition } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../store/preferences';
import { asksIfTrue } from './condition-draft';
import { readSeries, seriesName, type Catalogue } from './series';
import { formatAmount } from './units';

/** A condition in words, and its period unless it has none. */
export function useConditionText(condition: Condition, catalogue: Catalogue): { phrase: string; period?: string } {
  const { t } = useTranslation(['conditions', 'common']);
  const locale = useLocale();
  const { field, formula = '', op, value, value2, interval } = condition;
  const { unit = 'number', group } = readSeries(field, catalogue)?.field ?? {};

  function nameOf(operand: string | number): string {
    if (typeof operand === 'number') return formatAmount(operand, unit, locale);
    const series = readSeries(operand, catalogue);
    return series ? seriesName(series) : operand;
  }

  const typed = field === FORMULA_FIELD;
  const left = typed ? formula.trim() : nameOf(field);
  const speaksForItself = asksIfTrue(condition) && (typed || unit === 'flag');
  return {
    phrase: speaksForItself ? left : t(`phrase.${op}`, { left, right: nameOf(value), upper: nameOf(value2 ?? 0) }),
    period: group === 'fundamental' ? undefined : t(`common:interval.${interval}`),
  };
}
