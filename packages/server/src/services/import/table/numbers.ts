import { SetupError } from '../../../lib/errors';
import { quoted } from '../notes';
import type { ImportOptions } from '../options';
import type { Cell } from './grid';

type DecimalMark = NonNullable<ImportOptions['decimal']>;

/** Powers of ten, by the words that stand for them. */
const MAGNITUDES = new Map(
  Object.entries({
    3: "k thousand thousands 000 '000 000s 千",
    4: '萬 万',
    6: 'm mn mm mil million millions 百萬 百万',
    7: '千萬 千万',
    8: '億 亿',
    9: 'b bn bil billion billions 十億 十亿',
    12: 't tn trillion 萬億 万亿 兆',
  }).flatMap(([power, words]) => words.split(' ').map((word) => [word, Number(power)] as const)),
);

const UNITS = /(?:hk|us)?\$|[¥€£%]|hkd|usd|cny|rmb|[港美]?元|港[幣币]|人民[幣币]|shares|股|倍|x$|^in |\s/g;
const PLAIN = /^-?\d+(?:\.\d+)?$/;
const NEGATIVE = /^\((.*)\)$|^[-−–](.*)$|^(.*)-$/;
const NUMBER = {
  point: /^\+?(\d*|[1-9]\d{0,2}(?:[,'’]\d{3})+)(?:\.(\d*))?(?:e([-+]?\d+))?(\D*)$/,
  comma: /^\+?(\d*|[1-9]\d{0,2}(?:[.'’]\d{3})+)(?:,(\d*))?(?:e([-+]?\d+))?(\D*)$/,
};

const withoutUnits = (text: string) => text.normalize('NFKC').toLowerCase().replace(UNITS, '');

/** The power of ten that a heading gives its column, as in "Market cap (HK$ m)" or "成交額(萬元)". */
export function magnitudeOfHeading(heading: string): number {
  const brackets = heading.normalize('NFKC').matchAll(/[([]([^)\]]*)/g);
  return Array.from(brackets, ([, unit]) => MAGNITUDES.get(withoutUnits(unit))).find(Boolean) ?? 0;
}

/** Reads "$1,234.50", "2.07B", "(0.5)" or "3.2億". `power` scales a number that names no magnitude of its own. */
export function parseNumber(text: string, mark: DecimalMark, power = 0): number | undefined {
  if (mark === 'point' && power === 0 && PLAIN.test(text)) return Number(text);

  const bare = withoutUnits(text);
  const negated = NEGATIVE.exec(bare)?.slice(1).join('');
  const parts = NUMBER[mark].exec(negated ?? bare);
  if (!parts) return undefined;
  const [, whole, fraction = '', exponent = '0', suffix] = parts;
  const magnitude = suffix ? MAGNITUDES.get(suffix) : power;
  if (magnitude === undefined) return undefined;
  // Scaling in the text keeps 2.07B at exactly 2,070,000,000, which multiplying does not.
  const size = Number(`${whole.replace(/\D/g, '')}.${fraction}e${Number(exponent) + magnitude}`);
  if (!Number.isFinite(size)) return undefined;
  return negated === undefined ? size : -size;
}

const ENOUGH_VOTES = 50;

/** A file has one decimal mark. The numbers that can be read only one way decide it for those such as 1,234. */
export function detectDecimalMark(cells: Iterable<Cell>, delimiter: string): DecimalMark {
  let leadOfPoint = 0;
  let doubtful: Cell | undefined;
  for (const cell of cells) {
    const byPoint = parseNumber(cell.text, 'point');
    const byComma = parseNumber(cell.text, 'comma');
    if (byPoint === byComma) continue;
    if (byComma === undefined) leadOfPoint++;
    else if (byPoint === undefined) leadOfPoint--;
    else if (cell.text.includes(',')) doubtful ??= cell;
    if (Math.abs(leadOfPoint) >= ENOUGH_VOTES) break;
  }
  // Programs that write decimal commas separate their fields with something else.
  if (leadOfPoint === 0 && doubtful && delimiter !== ',') {
    throw new SetupError(
      `The comma in ${quoted(doubtful.text)} (row ${doubtful.row}) could mark thousands or decimals: ` +
        'give --decimal point or --decimal comma',
    );
  }
  return leadOfPoint < 0 ? 'comma' : 'point';
}
