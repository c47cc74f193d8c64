import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { instantSchema, symbolParams, symbolSchema } from '../common';
import type { Security } from '../market/data';
import { feedEndpoint, recordFields } from '../market/feed';

export const BOOK_SIDES = ['bid', 'ask'] as const;
export type BookSide = (typeof BOOK_SIDES)[number];
export const BOOK_DEPTH = 10;

/** HKEX sends no more than this for a whole side. */
const MOST_SEATS = 40;

export const hasBrokerQueue = ({ market, type }: Pick<Security, 'market' | 'type'>): boolean =>
  market === 'HK' && type !== 'index';

/** Some vendors send a seat as a number, which loses its leading zeros. */
const seatId = z.union([z.string(), z.int().min(0)]).transform((sent, context) => {
  const id = String(sent).trim();
  if (/^\d{1,4}$/.test(id)) return id.padStart(4, '0');
  if (!/^[\w-]{1,12}$/.test(id)) context.addIssue({ code: 'custom', message: 'Expected a seat ID such as 0123' });
  return id;
});

export const feedDepthSchema = z.object({
  symbol: symbolSchema,
  side: z.enum(BOOK_SIDES),
  level: z.int().min(1).max(BOOK_DEPTH).describe('1 is the best price.'),
  price: recordFields.priceIfAny.nonoptional().describe('0 or null for a level that is empty.'),
  size: recordFields.quantity.nullish().describe('In shares.'),
  brokerIds: z.array(seatId).max(MOST_SEATS).nullish().describe('In queue order.'),
  ts: instantSchema.nullish().describe('The time of arrival, unless given.'),
});
export type FeedDepth = z.output<typeof feedDepthSchema>;

export const feedSeatSchema = z.object({
  id: seatId,
  name: recordFields.label.pipe(z.string('Expected a name')),
  nameZh: recordFields.label.nullish(),
});
export type FeedSeat = z.output<typeof feedSeatSchema>;

const seatSchema = z.object({ id: z.string(), name: z.string().nullable(), nameZh: z.string().nullable() });
export type Seat = z.infer<typeof seatSchema>;

const brokerLevelSchema = z.object({
  symbol: z.string(),
  side: z.enum(BOOK_SIDES),
  level: z.int(),
  price: z.number(),
  size: z.number().nullable(),
  brokerIds: z.array(z.string()),
  brokers: z.array(seatSchema).describe('`brokerIds` with their names, where known.'),
  ts: instantSchema,
});
export type BrokerLevel = z.infer<typeof brokerLevelSchema>;

export const brokerEndpoints = defineEndpoints({
  queue: {
    method: 'get',
    path: '/brokers/:symbol',
    summary: 'The bids and then the asks of a Hong Kong security, best first. Needs real-time prices',
    access: 'user',
    params: symbolParams,
    response: z.array(brokerLevelSchema),
  },
  depth: feedEndpoint('/feed/depth', 'Send whole sides of order books', feedDepthSchema),
  seats: feedEndpoint('/feed/seats', 'Name broker seats', feedSeatSchema),
});
