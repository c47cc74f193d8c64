import type { Bilingual, IndicatorParams } from '@tidebell/shared';
import { refuse } from '../formula';

interface Param {
  name: string;
  label: Bilingual;
  default: number;
  min: number;
  max: number;
  step: number;
}

const bars = (label: Bilingual, min = 2, max = 250) => ({ label, min, max, step: 1 });
const factor = (label: Bilingual, min: number, max: number, step: number) => ({ label, min, max, step });

/** What each parameter's name stands for, with its usual bounds. */
const KINDS = {
  period: bars(['Period', '週期']),
  period1: bars(['First period', '週期一']),
  period2: bars(['Second period', '週期二']),
  period3: bars(['Third period', '週期三']),
  period4: bars(['Fourth period', '週期四']),
  fast: bars(['Fast period', '短週期']),
  medium: bars(['Medium period', '中週期']),
  slow: bars(['Slow period', '長週期']),
  lookback: bars(['Look-back', '回顧期']),
  atr: bars(['ATR period', 'ATR 週期'], 1, 100),
  signal: bars(['Signal period', '訊號線週期'], 2, 100),
  smooth: bars(['Smoothing', '平滑週期'], 1, 100),
  shift: bars(['Shift', '位移'], 1, 100),
  side: bars(['Bars each side', '左右K線數'], 1, 50),
  width: factor(['Width', '倍數'], 0.1, 10, 0.1),
  percent: factor(['Percent', '百分比'], 0.1, 50, 0.1),
  factor: factor(['Factor', '系數'], 0.05, 0.95, 0.05),
  step: factor(['Step', '步長'], 0.01, 0.2, 0.01),
  limit: factor(['Limit', '上限'], 0.05, 0.9, 0.05),
};

/** Each parameter's default, alone or with bounds of its own. */
export type ParamDeclarations = Partial<Record<keyof typeof KINDS, number | (Partial<Param> & { default: number })>>;

export const listParams = (declared: ParamDeclarations): Param[] =>
  Object.entries(declared).map(([name, own]) => ({
    name,
    ...KINDS[name as keyof typeof KINDS],
    ...(typeof own === 'number' ? { default: own } : own),
  }));

function checked({ label, min, max, step }: Param, value: number): number {
  if (value >= min && value <= max && (step !== 1 || Number.isInteger(value))) return value;
  const [kind, kindZh] = step === 1 ? ['a whole number', '整數'] : ['a number', '數字'];
  refuse([`${label[0]} must be ${kind} from ${min} to ${max}`, `${label[1]}須為 ${min} 至 ${max} 的${kindZh}`]);
}

/** Every parameter's value, from some given by name or in order. */
export function resolveParams(declared: ParamDeclarations, given: IndicatorParams | number[]): IndicatorParams {
  const params = listParams(declared);
  const values = Object.fromEntries(params.map((param) => [param.name, param.default]));
  for (const [key, value] of Object.entries(given)) {
    const param = Array.isArray(given) ? params.at(Number(key)) : params.find(({ name }) => name === key.toLowerCase());
    if (params.length === 0) refuse(['This indicator has no parameters', '這個指標沒有參數']);
    const names = Object.keys(values).join(', ');
    if (!param) refuse([`This indicator's only parameters are: ${names}`, `這個指標只有以下參數：${names}`]);
    values[param.name] = checked(param, value);
  }
  return values;
}
