import type { Gateway } from './gateway';

export const contentGateway: Gateway = () => {};
