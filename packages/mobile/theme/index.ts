export { brand, withOpacity, type Hue } from './colors';
export * from './fonts';
export * from './metrics';
export * from './theme';
