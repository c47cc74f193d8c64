import { normalizeSymbol, type Security } from '@tidebell/shared';
import { Converter } from 'opencc-js/t2cn';

const MOST_MATCHES = 30;
const TYPE_ORDER = { index: 0, stock: 0, future: 1, warrant: 2, cbbc: 2 };

const simplify = Converter({ from: 'hk', to: 'cn' });

/** Without case, width, punctuation or variant characters (滙, 匯 and 汇), and with a space before each word. */
function fold(text: string): string {
  const plain = simplify(text.normalize('NFKC')).toLowerCase();
  return ` ${plain.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()}`;
}

interface Entry {
  security: Security;
  code: string;
  names: string[];
}

/** Smaller is better: the symbol itself, a whole name, a start of either, starts of words, any part of a name. */
function closeness({ security, code, names }: Entry, symbol: string | null, query: string, words: string[]) {
  if (security.symbol === symbol) return 0;
  if (names.includes(query) || code === query) return 1;
  if (code.startsWith(query) || (/^ 0+[1-9]/.test(query) && code.startsWith(query.replace(/^ 0+/, ' ')))) return 2;
  if (names.some((name) => name.startsWith(query))) return 3;
  if (names.some((name) => words.every((word) => name.includes(` ${word}`)))) return 4;
  return names.some((name) => words.every((word) => name.includes(word))) ? 5 : undefined;
}

/** Gives a function that finds securities by code or name, best first. */
export function createSearch(securities: Iterable<Security>): (text: string) => Security[] {
  const entries = Array.from(securities, (security) => ({
    security,
    code: fold(security.symbol.replace(/^0+|\.(HK|IDX|FUT)$/g, '')),
    names: [security.name, security.nameZh ?? []].flat().map(fold),
  }));
  // Warrants carry their underlying's name by the hundred, and must not crowd out other stocks.
  const standing = ({ type, status }: Security) => (status === 'delisted' ? 3 : TYPE_ORDER[type]);
  const demoted = (security: Security, rank: number) => rank > 0 && standing(security) > TYPE_ORDER.future;

  return (text) => {
    const query = fold(text);
    const words = query.split(' ').filter(Boolean);
    if (words.length === 0) return [];
    const symbol = normalizeSymbol(text);

    const matches = [];
    for (const entry of entries) {
      const rank = closeness(entry, symbol, query, words);
      if (rank !== undefined) matches.push({ ...entry, rank: demoted(entry.security, rank) ? rank + 10 : rank });
    }
    return matches
      .sort((a, b) => a.rank - b.rank || standing(a.security) - standing(b.security) || a.code.length - b.code.length)
      .slice(0, MOST_MATCHES)
      .map(({ security }) => security);
  };
}
