import { formatValue } from '@tidebell/analytics/conditions';
import { FACTORS, type Factor, type Reading } from '@tidebell/analytics/diagnosis';
import {
  formatPercent,
  inLocale,
  type Bilingual,
  type Diagnosis,
  type FactorReading,
  type Locale,
} from '@tidebell/shared';

const REASONS_EACH_WAY = 3;
/** In points of the score. */
const LEAST_EFFECT = 1;

const SUFFIXES = { percent: ['%', '%'], multiple: ['×', '倍'], number: ['', ''] } as const;

function valueText(value: number, { unit }: Factor, locale: Locale): string {
  if (unit === 'millions') return inLocale(formatValue(value * 1_000_000, 'volume'), locale);
  const decimals = Math.abs(value) >= 100 ? 0 : Math.abs(value) >= 10 ? 1 : 2;
  if (unit === 'change') return formatPercent(value, decimals);
  return value.toFixed(decimals) + inLocale(SUFFIXES[unit], locale);
}

function reasonText({ name, value, percentile, group }: FactorReading, locale: Locale): string {
  const place = percentile ?? 50;
  const share = Math.min(99, Math.max(place, 100 - place));
  const [side, sideZh] = place >= 50 ? ['higher', '高'] : ['lower', '低'];
  const [others, othersZh]: Bilingual = group === 'fundamental' ? ['its peers', '同業'] : ['stocks', '股票'];
  return inLocale(
    [
      `${name}: ${value}, ${side} than ${share}% of ${others}`,
      `${name}：${value}，${sideZh}於 ${share}% 的${othersZh}`,
    ],
    locale,
  );
}

export function explainFactors(
  reading: Reading,
  locale: Locale,
): Pick<Diagnosis, 'factors' | 'reasonsFor' | 'reasonsAgainst'> {
  const factors = FACTORS.map((factor): FactorReading => {
    const known = reading.factors[factor.id];
    return {
      id: factor.id,
      group: factor.group,
      name: inLocale(factor.name, locale),
      value: known ? valueText(known.value, factor, locale) : null,
      percentile: known?.percentile ?? null,
      effect: known?.effect ?? 0,
    };
  }).sort((one, other) => Math.abs(other.effect) - Math.abs(one.effect) || Number(!one.value) - Number(!other.value));

  const reasons = (sign: 1 | -1) =>
    factors
      .filter(({ effect }) => sign * effect >= LEAST_EFFECT)
      .slice(0, REASONS_EACH_WAY)
      .map((factor) => ({ factorId: factor.id, text: reasonText(factor, locale) }));
  return { factors, reasonsFor: reasons(1), reasonsAgainst: reasons(-1) };
}
