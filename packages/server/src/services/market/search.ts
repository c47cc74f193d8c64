import { normalizeSymbol, type Security } from '@tidebell/shared';
import { Converter } from 'opencc-js/t2cn';
import { groupBy } from '../../lib/collections';

const MOST_MATCHES = 30;
const TYPE_ORDER = { index: 0, stock: 0, future: 1, warrant: 2, cbbc: 2 };
const DELISTED_ORDER = 3;

const ASCII = /^[ -~]*$/;
const simplify = Converter({ from: 'hk', to: 'cn' });

/** Without case, width, punctuation or variant characters (滙, 匯 and 汇), and with a space before each word. */
function fold(text: string): string {
  const plain = (ASCII.test(text) ? text : simplify(text.normalize('NFKC'))).toLowerCase();
  return ` ${plain.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()}`;
}

const foldCode = (text: string) => fold(text.replace(/^0+(?=.)|\.(HK|IDX|FUT)$/g, ''));

const standingOf = ({ type, status }: Security) => (status === 'delisted' ? DELISTED_ORDER : TYPE_ORDER[type]);

function entryOf(security: Security) {
  const names = (security.nameZh ? [security.name, security.nameZh] : [security.name]).map(fold);
  return { security, standing: standingOf(security), code: foldCode(security.symbol), names, allNames: names.join() };
}
type Entry = ReturnType<typeof entryOf>;

/** Every match, best first. A security comes again for each further way in which it matches. */
function* matchesOf(tiers: Entry[][], text: string): Generator<Security> {
  const query = fold(text);
  const codeQuery = foldCode(text);
  const words = query.split(' ').filter(Boolean);
  const wordStarts = words.map((word) => ` ${word}`);
  if (words.length === 0) return;
  const startsItsCode = ({ code, security }: Entry) => code.startsWith(codeQuery) || security.symbol.startsWith(text);
  const ways: ((entry: Entry) => boolean)[] = [
    ({ code, names }) => code === codeQuery || names.includes(query),
    startsItsCode,
    ({ names }) => names.some((name) => name.startsWith(query)),
    ({ names }) => names.some((name) => wordStarts.every((start) => name.includes(start))),
    ({ names }) => names.some((name) => words.every((word) => name.includes(word))),
  ];

  for (const tier of tiers) {
    const candidates = tier.filter((entry) => entry.allNames.includes(words[0]) || startsItsCode(entry));
    for (const matches of ways) for (const entry of candidates) if (matches(entry)) yield entry.security;
  }
}

/** Gives a function that finds securities by code or name, best first. */
export function createSearch(securities: ReadonlyMap<string, Security>): (text: string) => Security[] {
  const entries = Array.from(securities.values(), entryOf).sort(
    (a, b) => a.standing - b.standing || a.code.length - b.code.length,
  );
  // Warrants carry their underlying's name by the hundred, and must not crowd out other stocks.
  const tiers = [...groupBy(entries, ({ standing }) => standing > TYPE_ORDER.future).values()];

  return (text) => {
    const exact = securities.get(normalizeSymbol(text) ?? '');
    const found = new Set(exact && [exact]);
    for (const security of matchesOf(tiers, text)) if (found.add(security).size === MOST_MATCHES) break;
    return [...found];
  };
}
