import type { AccountPorts } from './account.port';
import type { Clock } from './clock.port';
import type { MarketPorts } from './market.port';
import type { PushPorts } from './push.port';

/** What an entry point hands the server. Production, development and tests differ in nothing else. */
export type Ports = { clock: Clock } & MarketPorts & PushPorts & AccountPorts;
