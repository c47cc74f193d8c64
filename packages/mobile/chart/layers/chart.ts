'worklet';

import { panelTicks, priceTags, priceTicks } from '../geometry/axis';
import type { Frame, PaneFrame } from '../geometry/frame';
import { withDrag, type Drag } from '../geometry/lines';
import { yOfValue } from '../scales/value-scale';
import { paintAxes, paintTag } from './axes';
import { paintAlerts, paintDrawings, paintLevels } from './lines';
import { paintMarkers } from './markers';
import type { Pen } from './pen';
import { paintPlot } from './plots';
import { paintCandles, paintCloseLine, paintComparison, paintExtremes, paintLastPrice } from './prices';
import { rule } from './strokes';

const plotArea = ({ layout }: Frame, { contentTop, bottom }: PaneFrame) => ({
  x: 0,
  y: contentTop,
  width: layout.plotWidth,
  height: bottom - contentTop,
});

function paintIndicator(pen: Pen, frame: Frame, paneFrame: PaneFrame): void {
  const { palette } = frame.model;
  const { pane, scale, markers } = paneFrame;
  pen.ink(palette.neutral.mark, 0.7);
  for (const guide of pane.guides) rule(pen, frame, yOfValue(scale, guide), { width: 0.5, dashed: true });
  for (const plot of pane.plots) paintPlot(pen, frame, paneFrame, plot);
  paintMarkers(pen, palette, markers);
}

function paintPricePane(pen: Pen, frame: Frame, heldId?: string): void {
  paintLevels(pen, frame);
  if (frame.model.current) paintLastPrice(pen, frame);
  if (frame.model.style === 'line') paintCloseLine(pen, frame);
  else paintCandles(pen, frame);
  paintComparison(pen, frame);
  paintIndicator(pen, frame, frame.panes[0]);
  paintExtremes(pen, frame);
  paintDrawings(pen, frame);
  paintAlerts(pen, frame, heldId);
}

/** Everything but the crosshair, back to front. */
export function paintChart(pen: Pen, atRest: Frame, drag: Drag | null): void {
  const frame = drag ? { ...atRest, model: withDrag(atRest.model, drag) } : atRest;
  const panels = frame.panes.slice(1);
  const tags = priceTags(frame);
  paintAxes(pen, frame, priceTicks(frame).concat(...panels.map(panelTicks)), tags);
  pen.clipped(plotArea(frame, frame.panes[0]), () => paintPricePane(pen, frame, drag?.id));
  panels.forEach((panel) => pen.clipped(plotArea(frame, panel), () => paintIndicator(pen, frame, panel)));
  for (const tag of tags) paintTag(pen, frame, tag);
}
