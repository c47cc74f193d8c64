export * from './charts';
export * from './conditions';
export * from './definitions';
