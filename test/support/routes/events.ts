import { STOCK } from './world';

/** A valid payload for each event that an app emits. */
export const CLIENT_EVENTS = { subscribe: [STOCK], unsubscribe: ['0002.HK'], followDepth: STOCK };
