import type { Quote } from '@tidebell/shared';
import { topic } from '../../ports/bus.port';

/** The feed's quotes, oldest first. */
export const quotesArrived = topic<Quote[]>('quotes-arrived');

/** These symbols have new or corrected bars, or an action took effect, so their quotes may have moved. */
export const barsArrived = topic<string[]>('bars-arrived');
