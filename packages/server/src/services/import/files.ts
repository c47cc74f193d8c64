import { statSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { normalizeSymbol } from '@tidebell/shared';
import { SetupError } from '../../lib/errors';

export interface ImportFile {
  path: string;
  size: number;
  inFolder: boolean;
}

const LARGEST_FILE_MB = 100;
const TABLE_FILE = /^[^.~].*\.(csv|tsv|txt)$/i;
const WORKBOOK = /\.(xls[xmb]?|ods|numbers)$/i;

function refuseUnreadable(error: NodeJS.ErrnoException): never {
  throw new SetupError(error.code === 'ENOENT' ? `There is no file or folder at ${error.path}` : error.message);
}

/** The file at `location`, or every table in that folder and the folders below it. */
export async function listFiles(location: string): Promise<ImportFile[]> {
  const found = await stat(location).catch(refuseUnreadable);
  if (!found.isDirectory()) return [{ path: location, size: found.size, inFolder: false }];

  const names = await readdir(location, { recursive: true }).catch(refuseUnreadable);
  const tables = names.filter((name) => TABLE_FILE.test(path.basename(name))).sort();
  if (tables.length === 0) throw new SetupError(`${location} holds no .csv, .tsv or .txt file`);
  return tables.map((name) => {
    const file = path.join(location, name);
    // A broken link fails by itself when it is read.
    return { path: file, size: statSync(file, { throwIfNoEntry: false })?.size ?? 0, inFolder: true };
  });
}

export async function readBytes(file: ImportFile): Promise<Buffer> {
  if (WORKBOOK.test(file.path)) throw new SetupError('This is a workbook: save its sheet as CSV UTF-8 first');
  if (file.size > LARGEST_FILE_MB * 1e6) throw new SetupError(`The file is over ${LARGEST_FILE_MB} MB: split it`);
  return readFile(file.path).catch(refuseUnreadable);
}

/** What downloads add to a name: "AAPL (1)", "HK.09988_2022-04-11_1M". */
const DOWNLOAD_SUFFIX = /( ?\(\d+\)|_\d{4}-\d\d-\d\d.*)$/;
const EXCHANGE_SUFFIX = /\.(HK|IDX|FUT)$/;
const SHORT_TICKER = /^[A-Z]{1,4}(\.[A-Z]{1,2})?$/;

const bareName = (file: ImportFile) => path.parse(file.path).name.replace(DOWNLOAD_SUFFIX, '');

export const symbolInName = (file: ImportFile): string | null => normalizeSymbol(bareName(file));

/** Whether each file is named after a security of its own. */
export const areNamedApart = (files: ImportFile[]): boolean =>
  new Set(files.map(symbolInName).filter(Boolean)).size === files.length;

/** Almost any word could be a US ticker, so a name such as prices.csv must not create a security. */
export function symbolOfFile(file: ImportFile, known: ReadonlyMap<string, unknown>): string {
  const name = bareName(file);
  const symbol = symbolInName(file);
  if (symbol) {
    const meantAsSymbol = name === name.toUpperCase() || (file.inFolder && SHORT_TICKER.test(symbol));
    if (meantAsSymbol || EXCHANGE_SUFFIX.test(symbol) || known.has(symbol)) return symbol;
  }
  throw new SetupError(
    "Neither a column nor the file's name says which security this is: give --symbol, or name it like AAPL.csv",
  );
}
