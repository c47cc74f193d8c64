import { symbolSchema } from '@tidebell/shared';
import { ApiError } from '../lib/errors';
import { groupBy } from '../lib/collections';
import { brokerQueueService } from '../services/brokers/broker-queue.service';
import { depthArrived } from '../services/brokers/depth-intake.service';
import { answering, type Gateway } from './gateway';

const MOST_WAITING_EVENTS = 20;

const depthRoom = (symbol: string) => `depth:${symbol}`;

export const depthGateway: Gateway = (context, io) => {
  const queues = brokerQueueService(context);
  /** For each symbol, the rooms and single sockets that are owed its book. */
  let owed = new Map<string, Set<string>>();
  let sending = Promise.resolve();

  async function sendOwed(): Promise<void> {
    const round = owed;
    owed = new Map();
    const books = groupBy(await queues.levelsOf([...round.keys()]), ({ symbol }) => symbol);
    for (const [symbol, rooms] of round)
      io.local.to([...rooms]).emit('depth', { symbol, levels: books.get(symbol) ?? [] });
  }

  /** One read runs at a time, so books leave in order, and changes that come during it share the next. */
  function owe(symbol: string, room: string): void {
    if (owed.size === 0) {
      sending = sending
        .then(sendOwed)
        .catch((error: unknown) => void context.log.warn('Order books could not be read', { error }));
    }
    owed.set(symbol, (owed.get(symbol) ?? new Set<string>()).add(room));
  }

  context.onStop(() => sending);
  context.bus.subscribe(depthArrived, (symbols) => {
    for (const symbol of symbols) if (io.sockets.adapter.rooms.has(depthRoom(symbol))) owe(symbol, depthRoom(symbol));
  });

  io.on('connection', (socket) => {
    let wanted: string | null = null;
    let waiting = 0;

    async function follow(symbol: string | null): Promise<string | null> {
      if (wanted) void socket.leave(depthRoom(wanted));
      wanted = symbol;
      if (!symbol) return null;
      if (waiting >= MOST_WAITING_EVENTS) throw new ApiError('RATE_LIMITED', 'Too many changes at once');
      waiting++;
      await queues.admit(socket.data.viewer, symbol).finally(() => waiting--);
      if (wanted === symbol && socket.connected) {
        void socket.join(depthRoom(symbol));
        owe(symbol, socket.id);
      }
      return symbol;
    }

    socket.on('followDepth', answering(context, symbolSchema.nullable(), follow));
  });
};
