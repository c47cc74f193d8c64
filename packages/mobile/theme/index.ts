export { brand, withOpacity } from './colors';
export * from './fonts';
export * from './metrics';
export * from './theme';
