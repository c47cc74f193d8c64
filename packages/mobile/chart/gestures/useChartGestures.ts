import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { createListeners } from '../../lib/listeners';
import { handleGesture, tapGesture, type ChartTouch, type Grab } from './editing';
import { crosshairGesture, panGesture, pinchGesture } from './moving';
import type { ChartView } from './view';

/** The gestures are built once, so that a render in mid-drag does not disturb them. */
export function useChartGestures(view: ChartView, onTouch: (touch: ChartTouch) => void) {
  const focus = useSharedValue(0);
  const grab = useSharedValue<Grab | null>(null);
  const [touches] = useState(createListeners<ChartTouch>);
  useEffect(() => touches.add(onTouch), [touches, onTouch]);

  return useMemo(
    () =>
      Gesture.Race(
        handleGesture(view, grab, touches.notify),
        Gesture.Simultaneous(panGesture(view), pinchGesture(view, focus)),
        crosshairGesture(view),
        tapGesture(view, touches.notify),
      ),
    [view, focus, grab, touches],
  );
}
