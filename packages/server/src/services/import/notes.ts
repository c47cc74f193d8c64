import type { FeedResult } from '@tidebell/shared';

/** What a reader made of a row, with the row's number for the report. */
export type Numbered<Value> = Value & { row: number };

/** One thing that happened to some rows of a file. */
export interface ImportNote {
  skipped: boolean;
  reason: string;
  count: number;
  /** The first few of them, numbered as a spreadsheet would. */
  rows: number[];
  example?: string;
}

const ROWS_NAMED = 3;
const LONGEST_EXAMPLE = 40;

/** Thrown while reading a row, to leave that row out. */
export class RowProblem extends Error {
  constructor(
    reason: string,
    readonly example?: string,
  ) {
    super(reason);
  }
}

/** Collects what was skipped or changed in one file, grouped by reason. */
export class Notes {
  private readonly byReason = new Map<string, ImportNote>();

  skip(row: number, reason: string, example?: string): void {
    this.add(row, { skipped: true, reason, example });
  }

  /** The row was imported, but not quite as it was written. */
  remark(row: number, reason: string): void {
    this.add(row, { skipped: false, reason });
  }

  /** Notes a writer's refusals, and gives the number of records that it stored. */
  tally({ accepted, rejected }: FeedResult, records: Numbered<object>[]): number {
    for (const { index, reason } of rejected) this.skip(records[index].row, reason);
    return accepted;
  }

  count(reason: string): number {
    return this.byReason.get(reason)?.count ?? 0;
  }

  /** The commonest first. */
  list(): ImportNote[] {
    return [...this.byReason.values()].sort((a, b) => b.count - a.count);
  }

  private add(row: number, first: Omit<ImportNote, 'count' | 'rows'>): void {
    const note = this.byReason.get(first.reason) ?? { ...first, count: 0, rows: [] };
    this.byReason.set(first.reason, note);
    if (note.count++ < ROWS_NAMED) note.rows.push(row);
  }
}

/** A file's own text, made safe to print. */
export const quoted = (text: string): string => JSON.stringify(text.slice(0, LONGEST_EXAMPLE));

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export function describeNote({ skipped, reason, count, rows, example }: ImportNote): string {
  const where = `${count === 1 ? 'row' : 'rows'} ${rows.toSorted((a, b) => a - b).join(', ')}${count > rows.length ? ', …' : ''}`;
  const sample = example ? `; ${quoted(example)}` : '';
  return `${counted(count, 'row')} ${skipped ? 'skipped' : 'kept'}: ${reason} (${where}${sample})`;
}
