import type { AlertServerEvents } from './contracts/alerts';
import type { ContentClientEvents, ContentServerEvents } from './contracts/content';
import type { MarketClientEvents, MarketServerEvents } from './contracts/market';

/** What the app emits. A signed-in app connects with `auth: { token }`; a guest with none. */
export type ClientEvents = MarketClientEvents & ContentClientEvents;

/** What the server emits. */
export type ServerEvents = MarketServerEvents & AlertServerEvents & ContentServerEvents;
