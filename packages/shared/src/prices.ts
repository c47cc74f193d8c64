const SIGNIFICANT_DIGITS = 7;
const MOST_DECIMALS = 20;
const POWERS_OF_TEN = Array.from({ length: MOST_DECIMALS + 1 }, (_, power) => 10 ** power);

/**
 * The decimal that a price stands for. Vendors pass prices through 32-bit floats, which hold seven digits, so
 * 172.3699951 means 172.37. Past five whole digits, the cents are kept instead.
 */
export function cleanPrice(price: number): number {
  const wholeDigits = Math.floor(Math.log10(Math.abs(price))) + 1;
  const scale = POWERS_OF_TEN[Math.min(MOST_DECIMALS, Math.max(2, SIGNIFICANT_DIGITS - wholeDigits))];
  return Math.round(price * scale) / scale;
}

/** How many decimals show a price in full: up to three in Hong Kong, and four in the US below a dollar. */
export function priceDecimals(symbol: string, price: number): number {
  const size = Math.abs(price);
  if (!symbol.endsWith('.HK')) return size < 1 ? 4 : 2;
  return size < 10 ? 3 : 2;
}

const formats = new Map<string, Intl.NumberFormat>();

function withDecimals(value: number, least: number, most: number): string {
  const key = `${least}-${most}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat('en-US', { minimumFractionDigits: least, maximumFractionDigits: most });
    formats.set(key, format);
  }
  return format.format(value);
}

/** A price with its market's decimals. A difference between prices takes the decimals of `beside`. */
export function formatPrice(symbol: string, price: number, beside = price): string {
  const decimals = priceDecimals(symbol, beside);
  return withDecimals(price, decimals, decimals);
}

/** A level that a user typed, with every decimal that they gave. */
export const formatLevel = (symbol: string, level: number): string =>
  withDecimals(level, priceDecimals(symbol, level), 6);

/** A change in percent, always with its sign: +7.69%. */
export function formatPercent(percent: number, decimals = 2): string {
  const size = withDecimals(Math.abs(percent), decimals, decimals);
  const sign = /[1-9]/.test(size) ? (percent > 0 ? '+' : '-') : '';
  return `${sign}${size}%`;
}
