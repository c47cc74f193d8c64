export { backtest } from './backtest';
export { trackRecord } from './track-record';
export { hasTraded, type Subject } from './trades';
