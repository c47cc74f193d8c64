// Skia is linked into the phone app, so there is nothing to wait for.
export { ChartCanvas } from '../chart/ChartCanvas';
