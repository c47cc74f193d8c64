const PLAIN = /^[-+]?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * A number as people type it: in full-width digits, with thousands separators, or with the decimal comma that some
 * keypads offer. Null for an empty text, and NaN for any other.
 */
export function parseNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').replace('。', '.').replace('−', '-').trim();
  if (!text) return null;
  const plain = GROUPED.test(text) ? text.replaceAll(',', '') : text.replace(',', '.');
  return PLAIN.test(plain) ? Number(plain) : NaN;
}
