import type { View } from 'react-native';
import type { ChartView } from './view';

/** A phone has no wheel, and its gestures already keep the page still. */
export const listenToBrowser = (_surface: View | null, _view: ChartView): (() => void) | undefined => undefined;
