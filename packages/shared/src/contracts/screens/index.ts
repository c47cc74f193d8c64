export * from './screens';
export * from './strategies';
