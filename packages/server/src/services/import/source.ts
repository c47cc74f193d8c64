import { normalizeSymbol } from '@tidebell/shared';
import { SetupError } from '../../lib/errors';
import type { Transaction } from '../../ports/database.port';
import type { MarketSnapshot } from '../market/snapshot.service';
import { symbolOfFile, type ImportFile } from './files';
import { RowProblem } from './notes';
import type { Row } from './table/grid';
import type { Table, TableSource } from './table/table';

/** Everything that a reader has to go on. */
export interface Source extends TableSource {
  file: ImportFile;
  market: Pick<MarketSnapshot, 'securities' | 'calendars'>;
  /** Other processes are importing other files of its folder. */
  shared?: boolean;
}

/** Reads one file and hands it to the writer that the feed uses, giving the number of records stored. */
export type Importer<Needs> = (context: Needs, transaction: Transaction, source: Source) => Promise<number>;

/**
 * Whose each row is: by the symbol column, or else by the file's name. `--symbol` names a file of one security, and
 * picks that security out of a file of several.
 */
export function symbolReader<Field extends string>(
  table: Table<Field | 'symbol'>,
  source: Source,
): (row: Row) => string {
  const chosen = source.options.symbol;
  const spellings = new Set(Array.from(table.cells(['symbol']), ({ text }) => text));
  if (spellings.size === 0) {
    const symbol = chosen ?? symbolOfFile(source.file, source.market.securities);
    return () => symbol;
  }
  if (chosen && spellings.size === 1) {
    const [named] = [...spellings].map(normalizeSymbol);
    // A slip of the finger must not write one company's history over another's.
    if (named && named !== chosen && source.market.securities.has(chosen)) {
      throw new SetupError(`The file holds ${named}, but --symbol says ${chosen}`);
    }
    return () => chosen;
  }
  return (row) => {
    const symbol = table.symbol(row, 'symbol');
    if (chosen && symbol !== chosen) throw new RowProblem(`A security other than ${chosen}`);
    return symbol;
  };
}
