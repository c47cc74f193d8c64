import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useFaces } from './faces';
import type { Scene } from './geometry/frame';
import { listenToBrowser } from './gestures/browser-input';
import type { ChartTouch } from './gestures/editing';
import { useChartGestures } from './gestures/useChartGestures';
import { showScene } from './gestures/view';
import { paintChart } from './layers/chart';
import { paintCrosshair } from './layers/crosshair';
import { recordPicture } from './layers/skia-pen';
import type { Chart } from './useChart';

/** Two pictures, so that moving the crosshair does not record the bars again. */
const Pictures = memo(function Pictures({ chart: { view, frame } }: { chart: Chart }) {
  const { drag, crosshair } = view;
  const faces = useFaces();

  const bars = useDerivedValue(() => {
    const shown = frame.get();
    return recordPicture(faces, (pen) => shown && paintChart(pen, shown, drag.get()));
  });
  // Null throughout a pan or a zoom, so that neither records an empty crosshair for each frame.
  const aimedFrame = useDerivedValue(() => crosshair.get() && frame.get());
  const hairs = useDerivedValue(() => {
    const shown = aimedFrame.get();
    const aim = crosshair.get();
    return recordPicture(faces, (pen) => shown && aim && paintCrosshair(pen, shown, aim));
  });

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={bars} />
      <Picture picture={hairs} />
    </Canvas>
  );
});

interface ChartCanvasProps {
  chart: Chart;
  /** While this is null, the last scene stays. */
  scene: Scene | null;
  onTouch(touch: ChartTouch): void;
}

export function ChartCanvas({ chart, scene, onTouch }: ChartCanvasProps) {
  const { view } = chart;
  const surface = useRef<View>(null);
  const gesture = useChartGestures(view, onTouch);
  useEffect(() => listenToBrowser(surface.current, view), [view]);
  useEffect(() => {
    if (scene) scheduleOnUI(showScene, view, scene);
  }, [view, scene]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={surface} collapsable={false} testID="chart-canvas" style={StyleSheet.absoluteFill}>
        <Pictures chart={chart} />
      </View>
    </GestureDetector>
  );
}
