export * from './data';
export * from './endpoints';
export * from './events';
export * from './feed';
