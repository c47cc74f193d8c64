import type { Quote } from '@tidebell/shared';
import type { AppSocket, SocketServer } from './socket-server';

const COMPARED = ['ts', 'last', 'prevClose', 'high', 'low', 'volume', 'delayed'] as const;

/** The sockets that share one view of prices, live or delayed, in a room per symbol. */
export function createQuoteChannel(io: SocketServer, name: string, load: (symbols: string[]) => Promise<Quote[]>) {
  const prefix = `${name}:`;
  /** Each watched symbol, with the quote that its room was last sent. */
  const watched = new Map<string, Quote | undefined>();
  io.sockets.adapter.on(
    'delete-room',
    (room: string) => room.startsWith(prefix) && watched.delete(room.slice(prefix.length)),
  );

  /** A room never gets a quote twice, nor an older one after a newer. */
  function offer(quote: Quote): boolean {
    if (!watched.has(quote.symbol)) return false;
    const sent = watched.get(quote.symbol);
    if (sent && (quote.ts < sent.ts || COMPARED.every((field) => quote[field] === sent[field]))) return false;
    watched.set(quote.symbol, quote);
    io.local.to(prefix + quote.symbol).emit('quote', quote);
    return true;
  }

  return {
    offer,

    /** Joins the rooms at once, then sends where each symbol stands. */
    async join(socket: AppSocket, symbols: string[]): Promise<void> {
      if (symbols.length === 0 || !socket.connected) return;
      void socket.join(symbols.map((symbol) => prefix + symbol));
      for (const symbol of symbols) watched.set(symbol, watched.get(symbol));
      const before = new Map(symbols.map((symbol) => [symbol, watched.get(symbol)]));

      for (const quote of await load(symbols)) {
        const tickedMeanwhile = watched.get(quote.symbol) !== before.get(quote.symbol);
        if (!offer(quote) && !tickedMeanwhile) socket.emit('quote', quote);
      }
    },

    leave(socket: AppSocket, symbols: string[]): void {
      for (const symbol of symbols) void socket.leave(prefix + symbol);
    },

    /** Sends whatever has changed among these symbols, or among all that are watched. */
    async refresh(symbols = [...watched.keys()]): Promise<void> {
      const wanted = symbols.filter((symbol) => watched.has(symbol));
      if (wanted.length > 0) (await load(wanted)).forEach(offer);
    },
  };
}
