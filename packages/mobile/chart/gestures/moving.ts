import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { aimCrosshair, fling, halt, panBy, zoomBy, type ChartView } from './view';

/** A drag belongs to whichever it passes first: this far across moves the chart, this far down scrolls the page. */
const PAN_SLOP = 8;
const SCROLL_SLOP = 10;
const LONG_PRESS_MS = 280;

export const panGesture = (view: ChartView) =>
  Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-PAN_SLOP, PAN_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    .onBegin(() => halt(view))
    .onChange(({ changeX }) => panBy(view, changeX))
    .onEnd(({ velocityX }, released) => {
      if (released) fling(view, velocityX);
    });

export const pinchGesture = (view: ChartView, focus: SharedValue<number>) =>
  Gesture.Pinch()
    .onStart(({ focalX }) => focus.set(focalX))
    .onChange(({ focalX, scaleChange, numberOfPointers }) => {
      // As one finger lifts, the focus leaps to the other.
      if (numberOfPointers < 2) return;
      panBy(view, focalX - focus.get());
      zoomBy(view, focalX, scaleChange);
      focus.set(focalX);
    });

/** The crosshair stays when the finger lifts, so that it can be read, and an alert set from it. */
export const crosshairGesture = (view: ChartView) =>
  Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((touch) => {
      view.holding.set(true);
      aimCrosshair(view, touch);
    })
    .onUpdate((touch) => aimCrosshair(view, touch))
    .onEnd(() => view.holding.set(false));
