'worklet';

import type { NumberStyle } from '../types';

export const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** The first of `count` places at which `reached` holds, given that it then holds at all the later ones. */
export function firstWhere(count: number, reached: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (reached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Written by hand because an Intl formatter cannot be sent to the UI thread, and is too slow to build per frame. */
export function writeNumber(value: number, { decimals, divisor, suffix }: NumberStyle): string {
  const digits = Math.abs(value / divisor).toFixed(decimals);
  const sign = value < 0 && Number(digits) > 0 ? '-' : '';
  if (Number(digits) < 1000) return sign + digits + suffix;
  const [whole, fraction] = digits.split('.');
  return `${sign}${whole.replace(/\B(?=(\d{3})+$)/g, ',')}${fraction ? `.${fraction}` : ''}${suffix}`;
}

export function writePercent(value: number, base: number): string {
  const percent = (value / base - 1) * 100;
  const text = writeNumber(percent, { decimals: Math.abs(percent) < 99.995 ? 2 : 0, divisor: 1, suffix: '%' });
  return percent >= 0.005 ? `+${text}` : text;
}
