import type { Gateway } from './gateway';

export const quoteGateway: Gateway = () => {};
