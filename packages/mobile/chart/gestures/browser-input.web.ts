import type { View } from 'react-native';
import { panBy, zoomBy, type ChartView } from './view';

const ZOOM_PER_PIXEL = 0.002;
/** A trackpad reports a pinch as small turns of the wheel with Ctrl held. */
const PINCH_ZOOM_PER_PIXEL = 0.01;

/** Adds the wheel, and stops the page from scrolling under a finger that the chart has taken. */
export function listenToBrowser(surface: View | null, view: ChartView): (() => void) | undefined {
  if (!(surface instanceof HTMLElement)) return undefined;
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };

  const turn = (event: WheelEvent) => {
    const { deltaX, deltaY, clientX, ctrlKey } = event;
    event.preventDefault();
    const factor = Math.exp(-deltaY * (ctrlKey ? PINCH_ZOOM_PER_PIXEL : ZOOM_PER_PIXEL));
    if (Math.abs(deltaX) > Math.abs(deltaY)) panBy(view, -deltaX);
    else zoomBy(view, clientX - surface.getBoundingClientRect().left, factor);
  };
  const holdPage = (event: TouchEvent) => {
    if (event.cancelable && (view.holding.get() || event.touches.length > 1)) event.preventDefault();
  };

  surface.addEventListener('wheel', turn, options);
  surface.addEventListener('touchmove', holdPage, options);
  // A browser follows a touch with a click, which would land on whatever the touch had just brought up.
  surface.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), options);
  return () => listening.abort();
}
