import type { Market, Quote } from '@tidebell/shared';
import { topic } from '../../ports/bus.port';

/** The feed's quotes, oldest first. */
export const quotesArrived = topic<Quote[]>('quotes-arrived');

/** These symbols have new or corrected bars, or an action took effect, so their quotes may have moved. */
export const barsArrived = topic<string[]>('bars-arrived');

/** A trading day has closed for a whole market. */
export const dayClosed = topic<{ market: Market; tradeDate: string }>('day-closed');
