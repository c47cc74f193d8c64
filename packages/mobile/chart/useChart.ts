import { useMemo, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import { buildFrame, type Frame, type Scene } from './geometry/frame';
import type { Drag } from './geometry/lines';
import type { ChartView } from './gestures/view';
import { readBar, type Reading, type Readout } from './model/readings';
import { summarise, type Summary } from './model/summary';
import { USUAL_BAR_WIDTH } from './scales/time-scale';
import type { Crosshair } from './types';

/** More bars are asked for while this many still lie beyond the screen's edge. */
const SPARE_BARS = 150;

/** What the UI thread tells React. Components select from it, so that only those whose figures changed render. */
export interface ChartStatus {
  /** The bar under the crosshair, or else the last. */
  readout: Readout | null;
  aiming: boolean;
  /** Changes with every bar that scrolls by: never render from it directly. */
  summary: Summary | null;
  nearOldest: boolean;
  nearNewest: boolean;
  atLatest: boolean;
}

export interface Chart {
  view: ChartView;
  frame: DerivedValue<Frame | null>;
  status: StoreApi<ChartStatus>;
}

function useView(): ChartView {
  const scene = useSharedValue<Scene | null>(null);
  const live = useSharedValue<Reading | null>(null);
  const scroll = useSharedValue(0);
  const shift = useSharedValue(0);
  const barWidth = useSharedValue(USUAL_BAR_WIDTH);
  const crosshair = useSharedValue<Crosshair | null>(null);
  const drag = useSharedValue<Drag | null>(null);
  const holding = useSharedValue(false);
  return useState({ scene, live, scroll, shift, barWidth, crosshair, drag, holding })[0];
}

const createStatus = () =>
  createStore<ChartStatus>(() => ({
    readout: null,
    aiming: false,
    summary: null,
    nearOldest: false,
    nearNewest: false,
    atLatest: true,
  }));

export function useChart(): Chart {
  const view = useView();
  const { scene, scroll, shift, barWidth, crosshair } = view;
  const [status] = useState(createStatus);
  const report: (change: Partial<ChartStatus>) => void = status.setState;

  const frame = useDerivedValue(() => {
    const shown = scene.get();
    return shown && buildFrame(shown, scroll.get() + shift.get(), barWidth.get());
  });

  useAnimatedReaction(
    () => ({ shown: scene.get(), index: crosshair.get()?.index }),
    ({ shown, index }, before) => {
      if (!shown || (shown === before?.shown && index === before.index)) return;
      const readout = readBar(shown.model, index ?? shown.model.bars.ts.length - 1);
      scheduleOnRN(report, { readout, aiming: index !== undefined });
    },
  );

  useAnimatedReaction(
    () => frame.get(),
    (now, before) => {
      if (!now) return;
      const { model, first, last } = now;
      if (model === before?.model && first === before.first && last === before.last) return;
      const count = model.bars.ts.length;
      scheduleOnRN(report, {
        summary: summarise(model.bars, now),
        nearOldest: first < SPARE_BARS,
        nearNewest: last >= count - SPARE_BARS,
        atLatest: model.current && last === count - 1,
      });
    },
  );

  return useMemo(() => ({ view, frame, status }), [view, frame, status]);
}
