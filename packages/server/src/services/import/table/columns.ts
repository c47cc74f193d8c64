import { SetupError } from '../../../lib/errors';
import { quoted } from '../notes';

/** The columns that one kind of file can have. */
export interface Layout<Field extends string> {
  /** Each field's usual headings, separated by commas, the best first. Its own name always counts. */
  headings: Record<Field, string>;
  /** A file needs at least one field of each list. */
  required: NoInfer<Field>[][];
  /** A value of `--columns` to show in messages. */
  example: string;
}

export type Positions<Field extends string> = Partial<Record<Field, number>>;

export const defineLayout = <Field extends string>(layout: Layout<Field>): Layout<Field> => layout;

export const SYMBOL_HEADINGS =
  'ticker, ticker symbol, stock code, stock symbol, security code, code, act symbol, ts code, ' +
  '股份代號, 股份代号, 股票代號, 股票代碼, 股票代码, 股票編號, 證券代號, 證券代碼, 证券代码, 代號, 代号, 代碼, 代码';

/** Text without its case, punctuation and bracketed remarks: "Close/Last (HK$)" gives "closelast". */
export const keyOf = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]|[^\p{L}\p{N}]/gu, '');

const fieldsOf = <Field extends string>(layout: Layout<Field>) => Object.keys(layout.headings) as Field[];

/** Finds a layout's fields in a row of headings. Of two equal headings, the first is taken. */
export function columnFinder<Field extends string>(layout: Layout<Field>): (header: string[]) => Positions<Field> {
  const wanted = fieldsOf(layout).map((field) => ({
    field,
    keys: [field, ...layout.headings[field].split(',')].map(keyOf),
  }));
  return (header) => {
    const given = header.map(keyOf);
    const positions: Positions<Field> = {};
    for (const { field, keys } of wanted) {
      const key = keys.find((candidate) => given.includes(candidate));
      if (key) positions[field] = given.indexOf(key);
    }
    return positions;
  };
}

export function requireColumns<Field extends string>(layout: Layout<Field>, found: Positions<Field>, header: string[]) {
  const missing = layout.required.filter((choices) => !choices.some((field) => field in found));
  if (missing.length === 0) return;
  const names = missing.map((choices) => choices.join(' or ')).join(', ');
  const problem =
    Object.keys(found).length === 0
      ? `No header row names the columns (the file starts ${quoted(header.join(','))})`
      : `No column for ${names} among ${header.slice(0, 12).map(quoted).join(', ')}`;
  throw new SetupError(`${problem}: name them in order with --columns, as in --columns ${layout.example}`);
}
