import { REQUEST_LIMITS, symbolSchema } from '@tidebell/shared';
import { z } from 'zod';
import { ApiError } from '../lib/errors';
import { DELAYED_STEP } from '../services/market/delay';
import { quoteService } from '../services/market/quote.service';
import { snapshotService } from '../services/market/snapshot.service';
import { barsArrived, quotesArrived } from '../services/market/topics';
import { seesRealTime } from '../services/viewer';
import { followClock } from './follow-clock';
import { answering, type Gateway } from './gateway';
import { createQuoteChannel } from './quote-channel';
import type { AppSocket } from './socket-server';

const { symbolsPerSocket } = REQUEST_LIMITS;
const symbolsSchema = z.array(symbolSchema).max(symbolsPerSocket);
const MOST_WAITING_EVENTS = symbolsPerSocket;

export const quoteGateway: Gateway = (context, io) => {
  const live = createQuoteChannel(io, 'live', quoteService(context).live);
  const delayed = createQuoteChannel(io, 'delayed', quoteService(context).delayed);
  context.bus.subscribe(quotesArrived, (quotes) => quotes.forEach(live.offer));
  context.bus.subscribe(barsArrived, live.refresh);
  // Delayed prices move because time passes.
  followClock(context, DELAYED_STEP, delayed.refresh, 'Delayed quotes could not be read');

  async function subscribe(socket: AppSocket, held: Set<string>, symbols: string[]) {
    const { securities } = await snapshotService(context).take();
    const added = [...new Set(symbols)].flatMap((symbol) => (held.has(symbol) ? [] : (securities.get(symbol) ?? [])));
    if (held.size + added.length > symbolsPerSocket) {
      throw new ApiError('VALIDATION_FAILED', `One connection can follow up to ${symbolsPerSocket} symbols`);
    }
    const symbolsWith = (realTime: boolean) =>
      added.filter(({ market }) => seesRealTime(socket.data.viewer, market) === realTime).map(({ symbol }) => symbol);
    for (const { symbol } of added) held.add(symbol);
    await Promise.all([live.join(socket, symbolsWith(true)), delayed.join(socket, symbolsWith(false))]);
  }

  function unsubscribe(socket: AppSocket, held: Set<string>, symbols: string[]) {
    for (const symbol of symbols) held.delete(symbol);
    for (const channel of [live, delayed]) channel.leave(socket, symbols);
  }

  io.on('connection', (socket) => {
    const held = new Set<string>();
    let last: Promise<unknown> = Promise.resolve();
    let waiting = 0;

    /** Events take effect in the order sent, and each is answered with the symbols that the socket then follows. */
    const inOrder = (change: (socket: AppSocket, held: Set<string>, symbols: string[]) => unknown) =>
      answering(context, symbolsSchema, (symbols) => {
        if (waiting >= MOST_WAITING_EVENTS) throw new ApiError('RATE_LIMITED', 'Too many changes at once');
        waiting++;
        const apply = async () => {
          waiting--;
          await change(socket, held, symbols);
          return [...held];
        };
        return (last = last.then(apply, apply));
      });

    socket.on('subscribe', inOrder(subscribe));
    socket.on('unsubscribe', inOrder(unsubscribe));
  });
};
