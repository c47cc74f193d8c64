export * from './data';
export * from './events';
