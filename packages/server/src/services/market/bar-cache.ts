import { BAR_COLUMNS, sliceBars, type Bars } from '@tidebell/analytics/bars';
import { LRUCache } from 'lru-cache';
import type { Sql, Transaction } from '../../ports/database.port';
import type { Level } from '../../repositories/market/bar-levels';
import { listRanges } from '../../repositories/market/bar-read.repository';
import * as revisions from '../../repositories/market/revision.repository';
import { effectiveActions } from './adjustments';
import type { MarketSnapshot } from './snapshot.service';
import { asBars, copyBars, emptyBars, withAdjustments } from './stored-bars';
import { venueOf } from './venues';

interface Series {
  symbol: string;
  level: Level;
  length: number;
}

export interface CachedBars {
  bars: Bars;
  /** The same object for as long as the series only gains bars, so that running totals can be carried on it. */
  lineage: object;
}

interface Stamp extends Pick<CachedBars, 'lineage'> {
  length: number;
  /** Changes with every write to the venue's bars of this level. */
  venueRevision: string;
  /** Changes when this series is written anywhere but at its end. */
  seriesRevision: string;
  /** When the newest adjustment took effect. */
  adjustedAt: number | undefined;
}

/** `bars` is the start of `room`, which leaves space for more to be added without copying. */
type Entry = Stamp & { bars: Bars; room: Bars };

interface Entries {
  get(key: string): Entry | undefined;
  set(key: string, entry: Entry): unknown;
}

interface Refresh {
  place: number;
  series: Series;
  stamp: Stamp;
  /** What is cached, for as long as it may lack nothing but newer bars. */
  base?: Entry;
}

const SPARE_BARS = 32;
/** Keeps each query's decoding short, so that the event loop stays free. */
const BARS_PER_QUERY = 40_000;
const USUAL_HISTORY = 4000;

const keyOf = ({ symbol, level }: Series) => `${symbol} ${level}`;

function grow({ base, stamp }: Refresh, added: Bars): Entry {
  if (base && added.length === 0) return { ...base, ...stamp };
  let room = base?.room;
  let kept = base?.bars.length ?? 0;
  if (!room || kept + added.length > room.length) {
    kept = Math.min(kept, Math.max(0, stamp.length - added.length));
    room = emptyBars(kept + added.length + Math.min(SPARE_BARS, stamp.length - 1));
    if (base) copyBars(sliceBars(base.bars, base.bars.length - kept), room, 0);
  }
  copyBars(added, room, kept);
  return { ...stamp, room, bars: sliceBars(room, 0, kept + added.length) };
}

async function checkRevisions(sql: Sql, refreshes: Refresh[]): Promise<void> {
  const subjects = refreshes.map(({ series }) => ({ symbol: series.symbol, subject: series.level }));
  (await revisions.list(sql, subjects)).forEach((revision, index) => {
    const { stamp, base } = refreshes[index];
    stamp.seriesRevision = revision;
    if (base?.seriesRevision === revision) stamp.lineage = base.lineage;
    if (base?.seriesRevision !== revision || base.length < stamp.length) refreshes[index].base = undefined;
  });
}

function* inBatches(refreshes: Refresh[]): Generator<Refresh[]> {
  let batch: Refresh[] = [];
  let size = 0;
  for (const refresh of refreshes) {
    batch.push(refresh);
    size += refresh.base ? 10 : Math.min(refresh.stamp.length, USUAL_HISTORY);
    if (size < BARS_PER_QUERY) continue;
    yield batch;
    [batch, size] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** The newest closed, adjusted bars of each series. Revisions in the database decide what is still good. */
export function createBarCache(maxBytes: number) {
  const entries = new LRUCache<string, Entry>({
    maxSize: maxBytes,
    sizeCalculation: ({ room }) => (room.length + SPARE_BARS) * BAR_COLUMNS.length * Float64Array.BYTES_PER_ELEMENT,
  });

  const uncommitted = new WeakMap<Transaction, Map<string, Entry>>();

  /** What a transaction reads may include its own writes, so it is shared only once that commits. */
  function entriesSeenBy(sql: Sql | Transaction): Entries {
    if (!('afterCommit' in sql)) return entries;
    const own = uncommitted.get(sql) ?? new Map<string, Entry>();
    if (!uncommitted.has(sql)) sql.afterCommit(() => own.forEach((entry, key) => entries.set(key, entry)));
    uncommitted.set(sql, own);
    return {
      get: (key) => own.get(key) ?? entries.get(key),
      set(key, entry) {
        own.set(key, entry);
        // After a rollback, nothing that was carried on the lineage may be used again.
        const shared = entries.peek(key);
        if (shared) shared.lineage = {};
      },
    };
  }

  return async function read(sql: Sql, market: MarketSnapshot, wanted: Series[]): Promise<CachedBars[]> {
    const seen = entriesSeenBy(sql);
    const results = new Array<CachedBars>(wanted.length);
    const refreshes: Refresh[] = [];

    wanted.forEach((series, place) => {
      const entry = seen.get(keyOf(series));
      const stamp = {
        length: Math.max(series.length, entry?.length ?? 1),
        venueRevision: market.revision(`${venueOf(market.security(series.symbol))} ${series.level}`),
        seriesRevision: '',
        adjustedAt: effectiveActions(market, series.symbol, -Infinity, 1).at(0)?.openAt,
        lineage: {},
      };
      const base = entry?.adjustedAt === stamp.adjustedAt ? entry : undefined;
      if (base?.venueRevision === stamp.venueRevision && base.length === stamp.length) results[place] = base;
      else refreshes.push({ place, series, stamp, base });
    });
    if (refreshes.length > 0) await checkRevisions(sql, refreshes);

    for (const batch of inBatches(refreshes)) {
      const ranges = batch.map(({ series, stamp, base }) => ({
        ...series,
        after: base?.bars.ts.at(-1),
        limit: stamp.length,
      }));
      const stored = await withAdjustments(sql, market, ranges, await listRanges(sql, ranges));
      batch.forEach((refresh, index) => {
        const entry = grow(refresh, asBars(stored[index]));
        seen.set(keyOf(refresh.series), entry);
        results[refresh.place] = entry;
      });
    }
    return results;
  };
}
