import { normalizeSymbol } from '@tidebell/shared';
import { SetupError } from '../../../lib/errors';
import { utcDate } from '../../../lib/exchange-time';
import { quoted, RowProblem, type Notes, type Numbered } from '../notes';
import type { ImportOptions } from '../options';
import { columnFinder, requireColumns, type Layout, type Positions } from './columns';
import { detectDateOrder } from './date-order';
import { parseMoment, type Moment } from './dates';
import { readGrid, type Cell, type Grid, type Row } from './grid';
import { detectDecimalMark, magnitudeOfHeading, parseNumber } from './numbers';
import { unstackTickers } from './ticker-columns';

export interface TableSource {
  bytes: Buffer;
  options: ImportOptions;
  notes: Notes;
}

/** How programs write "no value". NA and NAN in capitals are left out, being real tickers. */
const NO_VALUE = /^(?:[Nn]ull|NULL|None|nan|NaN|NaT|[Nn]\/[Aa]|#N\/A|#[A-Z/0]+[!?]|[-–—]+|不適用|不适用)$/;
const TOTAL = /^(?:(?:grand |sub)?totals?|[合總总][計计]):?\s*$/i;
const NEEDS_CLEANING = /[^!#-~]/;

function refuseGarbled(text: string, row: number): void {
  if (!text.includes('\uFFFD')) return;
  throw new SetupError(
    `Row ${row} is not UTF-8 text: save the file as CSV UTF-8, or give --encoding, such as big5 or gbk`,
  );
}

/** Also unwraps ="00700", which exporters write to keep a spreadsheet from dropping the zeros. */
const cleanText = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B\u200E\u200F]+/gu, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1');

/** With `--columns`, the table starts at the first row that is wide enough, and that row is data. */
function gridUnder(headings: string[], source: Buffer | string): Grid {
  const { first, rows, ...grid } = readGrid(source, (cells, delimiter) => {
    if (cells.length < headings.length) return 0;
    // Decimal commas can make a row look wide enough too.
    return delimiter === ',' ? 1 : 2;
  });
  if (first.cells.length < headings.length) throw new SetupError('--columns names more columns than the file has');
  const cells = first.cells.map((_, index) => headings[index] ?? '');
  return { ...grid, first: { number: 0, cells }, rows: [first, ...rows] };
}

/** A file's rows, read by field. A cell that cannot be read throws a `RowProblem`, which `read` turns into a note. */
export class Table<Field extends string> {
  private readonly grid: Grid;
  private readonly positions: Positions<Field>;

  constructor(
    private readonly source: TableSource,
    layout: Layout<Field>,
  ) {
    const { encoding, columns } = source.options;
    const content = encoding ? new TextDecoder(encoding).decode(source.bytes) : source.bytes;
    const findColumns = columnFinder(layout);
    this.grid = columns
      ? gridUnder(columns.split(','), content)
      : unstackTickers(readGrid(content, (cells) => Object.keys(findColumns(cells)).length));

    const header = this.grid.first;
    refuseGarbled(header.cells.join(), header.number);
    this.positions = findColumns(header.cells);
    requireColumns(layout, this.positions, header.cells);
    if (this.grid.rows.length === 0) throw new SetupError('No rows follow the header');
  }

  has(field: Field): boolean {
    return field in this.positions;
  }

  heading(field: Field): string {
    return this.text(this.grid.first, field) ?? field;
  }

  /** Whether the row ends before this column, as the last row of a broken download does. */
  endsBefore(row: Row, field: Field): boolean {
    return row.cells.length <= (this.positions[field] ?? -1);
  }

  text(row: Row, field: Field): string | undefined {
    const position = this.positions[field];
    let text = position === undefined ? undefined : row.cells[position];
    if (text && NEEDS_CLEANING.test(text)) {
      refuseGarbled(text, row.number);
      text = cleanText(text);
    }
    return text && !NO_VALUE.test(text) ? text : undefined;
  }

  symbol(row: Row, field: Field): string {
    const text = this.text(row, field);
    const symbol = text && normalizeSymbol(text);
    if (!symbol) throw new RowProblem(text ? 'Not a Hong Kong or US symbol' : 'No symbol', text);
    return symbol;
  }

  /** The first of `meanings` whose pattern fits the cell. A cell that fits none is a problem. */
  choice<Meaning extends string>(row: Row, field: Field, meanings: Record<Meaning, RegExp>): Meaning | undefined {
    const text = this.text(row, field);
    if (!text) return undefined;
    const names = Object.keys(meanings) as Meaning[];
    const meaning = names.find((name) => meanings[name].test(text.normalize('NFKC')));
    if (!meaning) throw new RowProblem(`${quoted(this.heading(field))} is none of ${names.join(', ')}`, text);
    return meaning;
  }

  /** A reader for these columns, which between them settle the decimal mark. */
  numbers<Numeric extends Field>(fields: readonly Numeric[]): (row: Row, field: Numeric) => number | undefined {
    const mark = this.source.options.decimal ?? detectDecimalMark(this.cells(fields), this.grid.delimiter);
    const powers = new Map(fields.map((field) => [field, magnitudeOfHeading(this.heading(field))]));
    return (row, field) => {
      const text = this.text(row, field);
      if (text === undefined || text === 'NA') return undefined;
      const value = parseNumber(text, mark, powers.get(field));
      if (value === undefined) throw new RowProblem(`${quoted(this.heading(field))} is not a number`, text);
      return value;
    };
  }

  /** A reader for a column of dates, which may have its times in a second column. */
  moments(field: Field, timeField?: Field): (row: Row) => Moment {
    const order = detectDateOrder(this.cells([field]), this.heading(field), this.source.options.dateOrder);
    return (row) => {
      const date = this.text(row, field);
      if (!date) throw new RowProblem('No date');
      const time = timeField && this.text(row, timeField);
      const text = time ? `${date.replace(/ 0?0:00(:00)?$/, '')} ${time}` : date;
      // The second column may repeat the date, or hold an epoch.
      const moment = parseMoment(text, order) ?? (time && time.length > 8 ? parseMoment(time, order) : undefined);
      if (!moment) throw new RowProblem('Not a date', text);
      return moment;
    };
  }

  /** A reader for a column of calendar dates, which it gives as YYYY-MM-DD. */
  dates(field: Field): (row: Row) => string {
    const momentOf = this.moments(field);
    return (row) => utcDate(momentOf(row).wallClock);
  }

  /** Reads every row that holds data. Blank rows, totals and a header repeated on each page are only layout. */
  read<Value extends object>(readRow: (row: Row) => Value): Numbered<Value>[] {
    const values: Numbered<Value>[] = [];
    const header = this.grid.first.cells;
    for (const row of this.grid.rows) {
      const lead = row.cells.find(Boolean);
      if (!lead || TOTAL.test(lead) || row.cells.every((cell, index) => cell === header[index])) continue;
      try {
        if (row.cells.findLastIndex(Boolean) >= header.length)
          throw new RowProblem('More cells than there are columns');
        values.push(Object.assign(readRow(row), { row: row.number }));
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        this.source.notes.skip(row.number, error.message, error.example);
      }
    }
    return values;
  }

  *cells(fields: readonly Field[]): Generator<Cell> {
    for (const row of this.grid.rows) {
      for (const field of fields) {
        const text = this.text(row, field);
        if (text) yield { row: row.number, text };
      }
    }
  }
}
