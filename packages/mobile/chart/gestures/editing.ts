import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { distance } from '../geometry/boxes';
import type { Frame } from '../geometry/frame';
import { withDrag, type Handle } from '../geometry/lines';
import { anchorUnder, handleUnder, priceUnder, targetUnder, type TapTarget } from '../geometry/touch';
import type { Anchor, Point, Spot } from '../types';
import { frameOf, type ChartView } from './view';

/** Less than the page needs to start scrolling. */
const DRAG_SLOP = 3;

export type ChartTouch =
  { kind: 'tap'; target: TapTarget | null; spot: Spot | null } | { kind: 'drop'; handle: Handle; spot: Spot };

export interface Grab {
  handle: Handle;
  from: Point;
}

function spotOf({ model }: Frame, { index, price }: Anchor): Spot {
  'worklet';
  return { ts: model.bars.ts[index], price };
}

export const tapGesture = (view: ChartView, report: (touch: ChartTouch) => void) =>
  Gesture.Tap()
    .maxDistance(10)
    .onEnd((point, tapped) => {
      const frame = frameOf(view);
      if (!frame || !tapped) return;
      const spot = point.y <= frame.panes[0].bottom ? spotOf(frame, anchorUnder(frame, point)) : null;
      view.crosshair.set(null);
      scheduleOnRN(report, { kind: 'tap', target: targetUnder(frame, point), spot });
    });

export const handleGesture = (view: ChartView, grab: SharedValue<Grab | null>, report: (touch: ChartTouch) => void) =>
  Gesture.Pan()
    .maxPointers(1)
    .manualActivation(true)
    .onTouchesDown(({ allTouches: [{ x, y }] }, gesture) => {
      const frame = frameOf(view);
      const handle = frame && handleUnder(frame, { x, y });
      grab.set(handle && { handle, from: { x, y } });
      if (!handle) gesture.fail();
    })
    .onTouchesMove(({ allTouches: [touch] }, gesture) => {
      const held = grab.get();
      if (held && distance(touch, held.from) > DRAG_SLOP) gesture.activate();
    })
    .onStart(() => {
      view.holding.set(true);
      view.crosshair.set(null);
    })
    .onUpdate(({ x, y }) => {
      const held = grab.get();
      const frame = frameOf(view);
      if (!held || !frame) return;
      const { handle, from } = held;
      const point = { x: handle.centre.x + x - from.x, y: handle.centre.y + y - from.y };
      const to = anchorUnder(frame, point);
      view.drag.set({ ...handle, to: handle.kind === 'alert' ? { ...to, price: priceUnder(frame, point.y) } : to });
    })
    .onEnd((_, released) => {
      const drag = view.drag.get();
      const frame = frameOf(view);
      view.holding.set(false);
      view.drag.set(null);
      if (!drag || !frame || !released) return;
      // The line stays where it was dropped until React sends the model that has it there.
      view.scene.set({ layout: frame.layout, model: withDrag(frame.model, drag) });
      scheduleOnRN(report, { kind: 'drop', handle: drag, spot: spotOf(frame, drag.to) });
    });
