import type { Config } from '../config';
import type { MarketPorts } from '../ports/market.port';

export const marketPorts = (_config: Config): MarketPorts => ({});
