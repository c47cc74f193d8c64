import { CsvError, parse, type Info, type Options } from 'csv-parse/sync';
import { SetupError } from '../../../lib/errors';

/** `number` counts from the top of the file, as a spreadsheet does. */
export interface Row {
  number: number;
  cells: string[];
}

export interface Cell {
  row: number;
  text: string;
}

/** A file cut into cells. `first` is the row that looks most like the top of a table, and `rows` follow it. */
export interface Grid {
  delimiter: string;
  above: string[][];
  first: Row;
  rows: Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 40;
const LONGEST_ROW = 100_000;

const dialect = (delimiter: string): Options => ({
  delimiter,
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: LONGEST_ROW,
});

/** The rows at the top of a file, as far as they make sense with this delimiter. */
function topRows(source: Buffer | string, delimiter: string) {
  const rows: { cells: string[]; lastLine: number }[] = [];
  const collect = (cells: string[], { lines }: Info) => {
    rows.push({ cells, lastLine: lines });
    return cells;
  };
  try {
    parse(source, { ...dialect(delimiter), to: ROWS_SEARCHED, on_record: collect });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
  }
  return rows;
}

/** Title rows and decimal commas mislead a count of separators, so the delimiter is the one that reveals the best row. */
function findTop(source: Buffer | string, scoreOf: (cells: string[], delimiter: string) => number) {
  let best = { score: 0, delimiter: DELIMITERS[0], above: [] as ReturnType<typeof topRows> };
  for (const delimiter of DELIMITERS) {
    const rows = topRows(source, delimiter);
    rows.forEach(({ cells }, index) => {
      const score = scoreOf(cells, delimiter);
      if (score > best.score) best = { score, delimiter, above: rows.slice(0, index) };
    });
  }
  return best;
}

export function readGrid(source: Buffer | string, scoreOf: Parameters<typeof findTop>[1]): Grid {
  const { delimiter, above } = findTop(source, scoreOf);
  let records: string[][];
  try {
    records = parse(source, { ...dialect(delimiter), from_line: (above.at(-1)?.lastLine ?? 0) + 1 });
  } catch (error) {
    throw error instanceof CsvError ? new SetupError(`The file is not valid CSV. ${error.message}`) : error;
  }
  const rows = records.map((cells, index) => ({ number: above.length + index + 1, cells }));
  const first = rows.shift();
  if (!first) throw new SetupError('The file is empty');
  return { delimiter, above: above.map(({ cells }) => cells), first, rows };
}
