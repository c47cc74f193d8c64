import { BAR_COLUMNS, barsFromColumns, barsFromRows, type Bar, type Bars } from '@tidebell/analytics/bars';
import type { Sql } from '../../ports/database.port';
import { PACKED_FIELDS, type PackedBars } from '../../repositories/market/bar-read.repository';
import { factorAt, loadAdjustments, type Adjustment } from './adjustments';
import type { MarketSnapshot } from './snapshot.service';

const FIELD_BYTES = Float64Array.BYTES_PER_ELEMENT;
const BAR_BYTES = PACKED_FIELDS.length * FIELD_BYTES;
const [TS, OPEN, HIGH, LOW, CLOSE, VOLUME, TURNOVER, BASIS] = PACKED_FIELDS.map((_, place) => place * FIELD_BYTES);
const NO_BYTES = Buffer.alloc(0);

/** Bars as they came from the database, with what adjusts them. */
interface StoredBars {
  bytes: DataView;
  adjustments: Adjustment[];
}

export function emptyBars(length: number): Bars {
  const values = new Float64Array(length * BAR_COLUMNS.length);
  return barsFromColumns((name) => {
    const start = BAR_COLUMNS.indexOf(name) * length;
    return values.subarray(start, start + length);
  });
}

export function copyBars(source: Bars, target: Bars, at: number): void {
  for (const name of BAR_COLUMNS) target[name].set(source[name], at);
}

function oldestBasis(bytes: DataView): number {
  let oldest = Infinity;
  for (let at = 0; at < bytes.byteLength; at += BAR_BYTES) oldest = Math.min(oldest, bytes.getFloat64(at + BASIS));
  return oldest;
}

/** `since` asks for adjustments from further back than the bars need. */
export async function withAdjustments(
  sql: Sql,
  market: MarketSnapshot,
  owners: readonly { symbol: string; since?: number }[],
  found: readonly Pick<PackedBars, 'packed'>[],
): Promise<StoredBars[]> {
  const views = found.map(({ packed }) => {
    const { buffer, byteOffset, byteLength } = packed ?? NO_BYTES;
    return new DataView(buffer, byteOffset, byteLength);
  });
  const adjustments = await loadAdjustments(
    sql,
    market,
    owners.map(({ symbol, since = Infinity }, index) => ({
      symbol,
      since: Math.min(since, oldestBasis(views[index])),
    })),
  );
  return views.map((bytes, index) => ({ bytes, adjustments: adjustments[index] }));
}

/** Prices follow splits and dividends, and volume follows splits. */
function readRows({ bytes, adjustments }: StoredBars, estimateTurnover: boolean): Bar[] {
  const splits = adjustments.filter(({ kind }) => kind === 'split');
  const rows: Bar[] = [];
  for (let at = 0; at < bytes.byteLength; at += BAR_BYTES) {
    const basis = bytes.getFloat64(at + BASIS);
    const factor = factorAt(adjustments, basis);
    const close = bytes.getFloat64(at + CLOSE);
    const volume = bytes.getFloat64(at + VOLUME);
    const turnover = bytes.getFloat64(at + TURNOVER);
    const ifUnknown = estimateTurnover ? close * volume : null;
    rows.push({
      ts: bytes.getFloat64(at + TS),
      open: bytes.getFloat64(at + OPEN) * factor,
      high: bytes.getFloat64(at + HIGH) * factor,
      low: bytes.getFloat64(at + LOW) * factor,
      close: close * factor,
      volume: volume / factorAt(splits, basis),
      turnover: Number.isNaN(turnover) ? ifUnknown : turnover,
    });
  }
  return rows;
}

export const asRows = (stored: StoredBars): Bar[] => readRows(stored, false);

/** An unknown turnover is estimated from the prices as stored, so that no later dividend changes it. */
export const asBars = (stored: StoredBars): Bars => barsFromRows(readRows(stored, true));
