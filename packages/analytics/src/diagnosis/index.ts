export { trendsAt, type Trends } from './trend';
