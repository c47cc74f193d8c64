import type { Quote } from '@tidebell/shared';
import { createListeners, type Listeners } from './listeners';
import { realtime } from './realtime';

const QUOTES_KEPT = 400;

/** In order of arrival, the oldest first. */
const latest = new Map<string, Quote>();
const watchers = new Map<string, Listeners<Quote>>();
let subscribed = new Set<string>();
let pendingSync: ReturnType<typeof setTimeout> | undefined;

function syncSubscriptions(): void {
  pendingSync = undefined;
  const dropped = [...subscribed].filter((symbol) => !watchers.has(symbol));
  const added = [...watchers.keys()].filter((symbol) => !subscribed.has(symbol));
  subscribed = new Set(watchers.keys());
  if (dropped.length > 0) realtime.emit('unsubscribe', dropped);
  if (added.length > 0) realtime.emit('subscribe', added);
}

/** The rows of a list mount together, and so make one message. */
function syncSoon(): void {
  pendingSync ??= setTimeout(syncSubscriptions);
}

/** Calls back with each tick of a symbol, which stays subscribed for as long as anyone watches it. */
export function watchQuote(symbol: string, listener: (quote: Quote) => void): () => void {
  const listeners = watchers.get(symbol) ?? createListeners<Quote>();
  watchers.set(symbol, listeners);
  const remove = listeners.add(listener);
  syncSoon();
  return () => {
    remove();
    if (watchers.get(symbol)?.isEmpty()) watchers.delete(symbol);
    syncSoon();
  };
}

export const latestQuote = (symbol: string): Quote | undefined => latest.get(symbol);
export const latestQuotes = (): Quote[] => [...latest.values()];
export const forgetQuotes = (): void => latest.clear();

export function newerQuote(ticked: Quote | undefined, fetched: Quote | null | undefined): Quote | undefined {
  if (!ticked || !fetched) return ticked ?? fetched ?? undefined;
  return Date.parse(fetched.ts) > Date.parse(ticked.ts) ? fetched : ticked;
}

export function takeQuote(quote: Quote): void {
  latest.delete(quote.symbol);
  latest.set(quote.symbol, quote);
  if (latest.size > QUOTES_KEPT) {
    const [oldest] = latest.keys();
    latest.delete(oldest);
  }
  watchers.get(quote.symbol)?.notify(quote);
}

realtime.on('quote', takeQuote);
realtime.onConnect(() => {
  subscribed.clear();
  syncSubscriptions();
});
