import type { Gateway } from './gateway';

export const alertGateway: Gateway = () => {};
