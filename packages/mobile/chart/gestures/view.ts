'worklet';

import { cancelAnimation, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { buildFrame, type Frame, type Scene } from '../geometry/frame';
import type { Drag } from '../geometry/lines';
import { barUnder } from '../geometry/touch';
import { overwriteLastBar, type Reading } from '../model/readings';
import { clamp } from '../scales/numbers';
import { keptInRange, scrollLimits, shiftBetween, zoomedAbout, type TimeScale } from '../scales/time-scale';
import type { Crosshair, Point } from '../types';

/** The chart's state, which lives on the UI thread. Everything in this file runs there. */
export interface ChartView {
  scene: SharedValue<Scene | null>;
  live: SharedValue<Reading | null>;
  /** With `shift`, the position at the right edge. Older bars add to `shift` alone, so a fling carries on smoothly. */
  scroll: SharedValue<number>;
  shift: SharedValue<number>;
  barWidth: SharedValue<number>;
  crosshair: SharedValue<Crosshair | null>;
  drag: SharedValue<Drag | null>;
  /** True while a finger holds the crosshair or a handle. */
  holding: SharedValue<boolean>;
}

const barCount = (view: ChartView) => view.scene.get()?.model.bars.ts.length ?? 0;

function timeScaleOf(view: ChartView): TimeScale {
  const width = view.scene.get()?.layout.plotWidth ?? 0;
  const right = view.scroll.get() + view.shift.get();
  return keptInRange({ right, barWidth: view.barWidth.get(), width }, barCount(view));
}

export function frameOf(view: ChartView): Frame | null {
  const scene = view.scene.get();
  return scene && buildFrame(scene, view.scroll.get() + view.shift.get(), view.barWidth.get());
}

function moveTo(view: ChartView, time: TimeScale): void {
  view.barWidth.set(time.barWidth);
  view.scroll.set(keptInRange(time, barCount(view)).right - view.shift.get());
}

const isAtLatest = (time: TimeScale, count: number): boolean => time.right > scrollLimits(time, count).latest - 1;

export function panBy(view: ChartView, points: number): void {
  const time = timeScaleOf(view);
  view.crosshair.set(null);
  moveTo(view, { ...time, right: time.right - points / time.barWidth });
}

export function zoomBy(view: ChartView, x: number, factor: number): void {
  view.crosshair.set(null);
  moveTo(view, zoomedAbout(timeScaleOf(view), x, factor));
}

export function fling(view: ChartView, pointsPerSecond: number): void {
  const time = timeScaleOf(view);
  const { oldest, latest } = scrollLimits(time, barCount(view));
  const shift = view.shift.get();
  view.scroll.set(withDecay({ velocity: -pointsPerSecond / time.barWidth, clamp: [oldest - shift, latest - shift] }));
}

export const halt = (view: ChartView): void => cancelAnimation(view.scroll);

export function glideToLatest(view: ChartView): void {
  const { latest } = scrollLimits(timeScaleOf(view), barCount(view));
  view.crosshair.set(null);
  view.scroll.set(withTiming(latest - view.shift.get()));
}

export function aimCrosshair(view: ChartView, { x, y }: Point): void {
  const frame = frameOf(view);
  if (!frame) return;
  view.crosshair.set({ index: barUnder(frame, x), y: clamp(y, frame.panes[0].contentTop, frame.layout.plotHeight) });
}

function centreOn(view: ChartView, index: number): void {
  const time = timeScaleOf(view);
  moveTo(view, { ...time, right: index + time.width / time.barWidth / 2 });
}

/** Moves the crosshair by whole bars, for those who cannot aim it. */
export function stepCrosshair(view: ChartView, bars: number): void {
  const frame = frameOf(view);
  if (!frame) return;
  const from = view.crosshair.get()?.index;
  const index = from === undefined ? frame.last : clamp(from + bars, 0, barCount(view) - 1);
  if (index <= frame.first || index >= frame.last) centreOn(view, index);
  view.crosshair.set({ index, y: null });
}

/** Takes new data without moving the bars on screen, except to follow the latest if the view was there. */
export function showScene(view: ChartView, scene: Scene): void {
  const { model } = scene;
  const before = view.scene.get()?.model;
  const moved = before?.key === model.key ? shiftBetween(before.bars.ts, model.bars.ts) : null;
  const following = before?.current && isAtLatest(timeScaleOf(view), barCount(view));
  const crosshair = view.crosshair.get();
  const live = view.live.get();

  if (moved === null) view.live.set(null);
  else if (live) overwriteLastBar(model, live);
  view.scene.set(scene);
  view.shift.set(view.shift.get() + (moved ?? 0));
  if (moved === null || following) moveTo(view, { ...timeScaleOf(view), right: Infinity });

  const index = crosshair && moved !== null ? crosshair.index + moved : -1;
  view.crosshair.set(crosshair && index >= 0 && index < barCount(view) ? { ...crosshair, index } : null);
  if (moved === null && model.focus !== null) {
    centreOn(view, model.focus);
    view.crosshair.set({ index: model.focus, y: null });
  }
}

/** Null once the forming bar has closed, as the model then has its final figures. */
export function showLive(view: ChartView, live: Reading | null): void {
  const scene = view.scene.get();
  view.live.set(live);
  if (!scene || !live) return;
  overwriteLastBar(scene.model, live);
  view.scene.set({ ...scene });
}
