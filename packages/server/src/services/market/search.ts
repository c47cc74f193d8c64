import { normalizeSymbol, type Security } from '@tidebell/shared';
import { Converter } from 'opencc-js/t2cn';

const MOST_MATCHES = 30;
const TYPE_ORDER = { index: 0, stock: 0, future: 1, warrant: 2, cbbc: 2 };
const DELISTED_ORDER = 3;

const simplify = Converter({ from: 'hk', to: 'cn' });

/** Without case, width, punctuation or variant characters (滙, 匯 and 汇), and with a space before each word. */
function fold(text: string): string {
  const plain = simplify(text.normalize('NFKC')).toLowerCase();
  return ` ${plain.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()}`;
}

const foldCode = (text: string) => fold(text.replace(/^0+(?=.)|\.(HK|IDX|FUT)$/g, ''));

const standing = ({ type, status }: Security) => (status === 'delisted' ? DELISTED_ORDER : TYPE_ORDER[type]);

const entryOf = (security: Security) => ({
  security,
  code: foldCode(security.symbol),
  names: [security.name, security.nameZh ?? []].flat().map(fold),
});

/** The ways in which a security can match, best first. */
function matchersFor(text: string): ((entry: ReturnType<typeof entryOf>) => boolean)[] {
  const symbol = normalizeSymbol(text);
  const query = fold(text);
  const codeQuery = foldCode(text);
  const words = query.split(' ').filter(Boolean);
  const wordStarts = words.map((word) => ` ${word}`);
  if (words.length === 0) return [];
  return [
    ({ security }) => security.symbol === symbol,
    ({ code, names }) => code === codeQuery || names.includes(query),
    ({ code }) => code.startsWith(codeQuery),
    ({ names }) => names.some((name) => name.startsWith(query)),
    ({ names }) => names.some((name) => wordStarts.every((start) => name.includes(start))),
    ({ names }) => names.some((name) => words.every((word) => name.includes(word))),
  ];
}

/** Gives a function that finds securities by code or name, best first. */
export function createSearch(securities: Iterable<Security>): (text: string) => Security[] {
  const entries = Array.from(securities, entryOf).sort(
    (a, b) => standing(a.security) - standing(b.security) || a.code.length - b.code.length,
  );

  return (text) => {
    const matchers = matchersFor(text);
    const byRank: Security[][] = [];
    for (const entry of entries) {
      const rank = matchers.findIndex((matches) => matches(entry));
      if (rank < 0) continue;
      // Warrants carry their underlying's name by the hundred, and must not crowd out other stocks.
      const comesLast = rank > 0 && standing(entry.security) > TYPE_ORDER.future;
      (byRank[comesLast ? rank + matchers.length : rank] ??= []).push(entry.security);
    }
    return byRank.flatMap((found) => found.slice(0, MOST_MATCHES)).slice(0, MOST_MATCHES);
  };
}
