import type { FeedResult } from '@tidebell/shared';
import type { z } from 'zod';

interface Screened<Row> {
  rows: Row[];
  result: FeedResult;
}

/** Keeps what `check` turns into a row. A text from it is the reason why that record is refused. */
export function screen<Item, Row extends object>(
  items: readonly Item[],
  check: (item: Item) => Row | string,
): Screened<Row> {
  const rows: Row[] = [];
  const rejected: FeedResult['rejected'] = [];
  items.forEach((item, index) => {
    const outcome = check(item);
    if (typeof outcome === 'string') rejected.push({ index, reason: outcome });
    else rows.push(outcome);
  });
  return { rows, result: { accepted: rows.length, rejected } };
}

/** The same for records from outside, which must first pass a schema. */
export function screenRecords<Parsed extends object, Row extends object = Parsed>(
  schema: z.ZodType<Parsed>,
  records: readonly unknown[],
  check: (record: Parsed) => Row | string = (record) => record as Parsed & Row,
): Screened<Row> {
  return screen(records, (record) => {
    const parsed = schema.safeParse(record);
    if (parsed.success) return check(parsed.data);
    const [{ path, message }] = parsed.error.issues;
    return path.length > 0 ? `${path.join('.')}: ${message}` : message;
  });
}

export const unknownSymbol = (symbol: string): string => `Unknown symbol ${symbol}: add the security first`;
