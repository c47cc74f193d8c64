'worklet';

import { keptInRange, visibleBars, type TimeScale } from '../scales/time-scale';
import { fitScale, type ValueScale } from '../scales/value-scale';
import { VOLUME_PANE, type ChartModel, type Pane } from '../types';
import { extremeLabels, outlineRange, priceOutline, type ExtremeLabel } from './extremes';
import type { Band, ChartLayout } from './layout';
import { placeMarkers, type PlacedMarker } from './markers';
import { joined, paneRange, rangeOf, rebase, type Rebasing, type Span } from './ranges';

/** Above and below the prices there is room for a marker. */
const PRICE_PADDING = 22;
const PANEL_PADDING = 5;
/** How far an overlay may stretch the scale, as a share of the prices' range. A slow average would flatten them. */
const OVERLAY_REACH = 0.25;

export interface Scene {
  model: ChartModel;
  layout: ChartLayout;
}

export interface PaneFrame extends Band {
  pane: Pane;
  /** Where the legend ends. */
  contentTop: number;
  scale: ValueScale;
  markers: PlacedMarker[];
  /** True for a panel with no value in view to give it an axis. */
  blank?: boolean;
}

/** Where everything stands at one position and zoom. Painting and touch both read it, so they cannot disagree. */
export interface Frame extends Scene, Span {
  time: TimeScale;
  panes: PaneFrame[];
  extremes: ExtremeLabel[];
  rebasing: Rebasing | null;
}

function priceScale({ model, layout }: Scene, span: Span, rebasing: Rebasing | null): ValueScale {
  const prices = outlineRange(priceOutline(model), span);
  const overlay = paneRange(model.panes[0], span);
  const reach = (prices.high - prices.low) * OVERLAY_REACH;
  let range = joined(prices, {
    low: Math.max(overlay.low, prices.low - reach),
    high: Math.min(overlay.high, prices.high + reach),
  });
  if (model.comparison && rebasing) {
    const { low, high } = rangeOf(model.comparison, span);
    range = joined(range, { low: low * rebasing.factor, high: high * rebasing.factor });
  }
  // A wide band can dip below zero, where no price goes.
  if (range.low <= 0) range = { low: prices.low, high: range.high };

  const top = model.panes[0].legendHeight;
  const { bottom } = layout.panes[0];
  const padding = Math.min(PRICE_PADDING, (bottom - top) / 5);
  return fitScale(range, top + padding, bottom - padding, model.logarithmic);
}

function panelFrame(pane: Pane, { top, bottom }: Band, span: Span, time: TimeScale): PaneFrame {
  const contentTop = top + pane.legendHeight;
  const range = paneRange(pane, span);
  const scale = fitScale(range, contentTop + 2, pane.id === VOLUME_PANE ? bottom : bottom - PANEL_PADDING, false);
  const followed = pane.plots.find((plot) => plot.kind === 'line') ?? pane.plots.find((plot) => 'key' in plot);
  const blank = range.low > range.high;
  if (blank || !followed) return { pane, top, bottom, contentTop, scale, blank, markers: [] };

  const outline = { highs: pane.columns[followed.key], lows: pane.columns[followed.key] };
  const markers = placeMarkers(pane.markers, { top: contentTop, bottom, span, time, scale, outline, obstacles: [] });
  return { pane, top, bottom, contentTop, scale, markers };
}

/** Reads only the visible bars, so its cost does not grow with the history that is loaded. */
export function buildFrame(scene: Scene, right: number, barWidth: number): Frame {
  const { model, layout } = scene;
  const count = model.bars.ts.length;
  const time = keptInRange({ right, barWidth, width: layout.plotWidth }, count);
  const span = visibleBars(time, count);
  const rebasing = model.comparison && rebase(model.bars.close, model.comparison, span);
  const scale = priceScale(scene, span, rebasing);
  const extremes = extremeLabels(model, span, time, scale);

  const panes = model.panes.map((pane, at) => {
    if (at > 0) return panelFrame(pane, layout.panes[at], span, time);
    const { top, bottom } = layout.panes[0];
    const obstacles = extremes.map(({ box }) => box);
    const field = { top: pane.legendHeight, bottom, span, time, scale, outline: priceOutline(model), obstacles };
    return { pane, top, bottom, contentTop: field.top, scale, markers: placeMarkers(pane.markers, field) };
  });
  return { model, layout, first: span.first, last: span.last, time, panes, extremes, rebasing };
}
