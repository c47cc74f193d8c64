export type MarketPorts = object;
