export { Header } from './Header';
export { Screen, useScrollProps } from './Screen';
export { TabScreen } from './TabScreen';
