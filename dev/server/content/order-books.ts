import type { Context } from '@tidebell/server/context';
import { lastOfEach } from '@tidebell/server/lib/collections';
import { SECOND } from '@tidebell/server/lib/time';
import { depthIntakeService } from '@tidebell/server/services/brokers/depth-intake.service';
import { snapshotService } from '@tidebell/server/services/market/snapshot.service';
import { quotesArrived } from '@tidebell/server/services/market/topics';
import { BOOK_DEPTH, BOOK_SIDES, hasBrokerQueue, type BookSide, type Quote } from '@tidebell/shared';
import { hongKongTick } from '../simulation/instruments';
import { randomFor } from '../simulation/random';

const LONGEST_REST = 10 * SECOND;

const FIRMS = [
  ['Coral', '珊瑚'],
  ['Kelp', '海帶'],
  ['Limpet', '帽貝'],
  ['Urchin', '海膽'],
  ['Starfish', '海星'],
  ['Barnacle', '藤壺'],
  ['Seahorse', '海馬'],
  ['Whelk', '峨螺'],
];

/** Each firm holds two seats. */
const SEATS = [...FIRMS, ...FIRMS].map(([name, nameZh], index) => ({
  id: String(9901 + index),
  name: `Sample ${name}`,
  nameZh: `示例${nameZh}證券`,
}));

function sideAround({ symbol, last, ts }: Quote, side: BookSide, lotSize: number) {
  const random = randomFor(symbol, side, ts);
  let price = last;
  return Array.from({ length: BOOK_DEPTH }, (_, index) => {
    // At the top of a band, the next price up already moves by the larger tick.
    if (side === 'ask') price += hongKongTick(price + 0.0005);
    else if (index > 0) price -= hongKongTick(price);
    price = Math.max(0, Number(price.toFixed(3)));

    const orders = Math.ceil(random.uniform(0.01, index < 2 ? 3 : 1.5));
    const brokerIds = Array.from({ length: orders }, () => SEATS[Math.floor(random.uniform(0, SEATS.length))].id);
    const size = Math.ceil(orders * random.uniform(5, 120)) * Math.max(1, lotSize);
    return { symbol, side, level: index + 1, price, size, brokerIds, ts };
  });
}

const needsNewBook = (quote: Quote, before: Quote | undefined) =>
  before?.last !== quote.last || Date.parse(quote.ts) - Date.parse(before.ts) >= LONGEST_REST;

/** Lays a new order book around a Hong Kong price whenever it moves, and now and then while it rests. */
export async function simulateOrderBooks(context: Context): Promise<void> {
  const intake = depthIntakeService(context);
  const { securities } = await snapshotService(context).take();
  await intake.seats(SEATS);

  const laidAround = new Map<string, Quote>();
  let writing: Promise<unknown> | undefined;
  let stopped = false;
  context.onStop(() => {
    stopped = true;
    return Promise.allSettled([writing]);
  });

  context.bus.subscribe(quotesArrived, (quotes) => {
    if (writing || stopped) return;
    const records = lastOfEach(quotes, ({ symbol }) => symbol).flatMap((quote) => {
      const security = securities.get(quote.symbol);
      if (!security || !hasBrokerQueue(security) || !needsNewBook(quote, laidAround.get(quote.symbol))) return [];
      laidAround.set(quote.symbol, quote);
      return BOOK_SIDES.flatMap((side) => sideAround(quote, side, security.lotSize));
    });
    if (records.length > 0) writing = intake.depth(records).finally(() => (writing = undefined));
    return writing;
  });
}
