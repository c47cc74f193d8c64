export * from './brokers';
export * from './console';
export * from './events';
export * from './pieces';
export * from './reading';
