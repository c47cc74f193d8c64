import { hasBrokerQueue, type BrokerLevel } from '@tidebell/shared';
import { defineService } from '../../context';
import { ApiError } from '../../lib/errors';
import * as books from '../../repositories/brokers/book.repository';
import * as seats from '../../repositories/brokers/seat.repository';
import { securityService } from '../market/security.service';
import { seesRealTime, type Viewer } from '../viewer';

export const noBrokerQueue = (symbol: string): string =>
  `${symbol} has no broker queue: only securities traded in Hong Kong do`;

export const brokerQueueService = defineService((context) => {
  const { db } = context;

  /** HKEX allows no delayed depth, so without real time there is nothing to show. */
  async function admit(viewer: Viewer, symbol: string): Promise<void> {
    if (!viewer.user) throw new ApiError('UNAUTHENTICATED', 'Sign in first');
    if (!seesRealTime(viewer, 'HK')) throw new ApiError('REALTIME_REQUIRED', 'This needs real-time Hong Kong prices');
    if (!hasBrokerQueue(await securityService(context).get(symbol)))
      throw new ApiError('NOT_FOUND', noBrokerQueue(symbol));
  }

  /** For viewers who have been admitted. */
  async function levelsOf(symbols: string[]): Promise<BrokerLevel[]> {
    const sides = await books.list(db, symbols);
    const levels = sides.flatMap(({ levels: prices, ...side }) => prices.map((level) => ({ ...side, ...level })));
    const queued = [...new Set(levels.flatMap(({ brokerIds }) => brokerIds))];
    const named = new Map((await seats.list(db, queued)).map((seat) => [seat.id, seat]));
    return levels.map((level) => ({
      ...level,
      brokers: level.brokerIds.map((id) => named.get(id) ?? { id, name: null, nameZh: null }),
    }));
  }

  return {
    admit,
    levelsOf,
    async queue(viewer: Viewer, symbol: string): Promise<BrokerLevel[]> {
      await admit(viewer, symbol);
      return levelsOf([symbol]);
    },
  };
});
