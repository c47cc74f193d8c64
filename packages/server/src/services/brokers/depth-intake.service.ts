import {
  cleanPrice,
  feedDepthSchema,
  feedSeatSchema,
  hasBrokerQueue,
  type FeedDepth,
  type FeedResult,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy, lastOfEach } from '../../lib/collections';
import { isoInstant } from '../../lib/time';
import { topic } from '../../ports/bus.port';
import * as books from '../../repositories/brokers/book.repository';
import * as seats from '../../repositories/brokers/seat.repository';
import { impossibleTime } from '../market/place-bar';
import { CLOCK_SKEW } from '../market/quote-intake';
import { screenRecords, unknownSymbol } from '../market/records';
import { snapshotService, type MarketSnapshot } from '../market/snapshot.service';
import { noBrokerQueue } from './broker-queue.service';

/** The order books of these symbols have changed. */
export const depthArrived = topic<string[]>('depth-arrived');

type TimedDepth = FeedDepth & { time: number };

function check(market: MarketSnapshot, record: FeedDepth): TimedDepth | string {
  const security = market.securities.get(record.symbol);
  if (!security) return unknownSymbol(record.symbol);
  if (!hasBrokerQueue(security)) return noBrokerQueue(record.symbol);
  const time = record.ts ? Date.parse(record.ts) : market.now;
  return impossibleTime(market.calendars.HK, time, market.now + CLOCK_SKEW) ?? { ...record, time };
}

/** The records of one symbol and side are the whole of that side. Of a level sent twice, the newer counts. */
function toSide(records: TimedDepth[]): books.SideRow {
  records.sort((a, b) => a.time - b.time);
  const { symbol, side, time } = records[records.length - 1];
  const levels = lastOfEach(records, ({ level }) => level)
    .sort((a, b) => a.level - b.level)
    .flatMap(({ level, price, size, brokerIds }) =>
      price ? { level, price: cleanPrice(price), size: size ?? null, brokerIds: brokerIds ?? [] } : [],
    );
  return { symbol, side, ts: isoInstant(time), levels };
}

export const depthIntakeService = defineService((context) => ({
  async depth(records: unknown[]): Promise<FeedResult> {
    const market = await snapshotService(context).take();
    const { rows, result } = screenRecords(feedDepthSchema, records, (record) => check(market, record));
    const sides = [...groupBy(rows, ({ symbol, side }) => `${symbol} ${side}`).values()].map(toSide);
    const changed = await books.replace(context.db, sides);
    if (changed.length > 0) context.bus.publish(depthArrived, changed);
    return result;
  },

  async seats(records: unknown[]): Promise<FeedResult> {
    const { rows, result } = screenRecords(feedSeatSchema, records);
    const distinct = lastOfEach(rows, ({ id }) => id);
    await seats.upsert(context.db, distinct);
    return result;
  },
}));
