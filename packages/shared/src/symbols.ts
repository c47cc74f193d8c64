/** The canonical spelling of a symbol, or null if the text cannot be one. */
export function normalizeSymbol(text: string): string | null {
  const upper = text.normalize('NFKC').trim().toUpperCase();
  const hongKong = /^(?:HK\.|HKEX:)?(\d{1,5})(?:\.HK)?$/.exec(upper);
  if (hongKong) return `${String(Number(hongKong[1])).padStart(4, '0')}.HK`;
  return /^[A-Z][A-Z0-9]{0,9}(\.[A-Z]{1,3})?$/.test(upper) ? upper : null;
}
