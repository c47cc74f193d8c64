import { clamp, writeNumber } from '../scales/numbers';
import { VOLUME_PANE, type ChartModel, type Pane, type Size } from '../types';
import { roomForText } from './boxes';

const TIME_AXIS_HEIGHT = 22;
const STRIP_ROW_HEIGHT = 13;
const AXIS_PADDING = 11;
const LEAST_PRICE_SHARE = 0.4;

export interface Band {
  top: number;
  bottom: number;
}

export interface ChartLayout extends Size {
  pixelRatio: number;
  /** The value axis takes the rest of the width. */
  plotWidth: number;
  /** The time axis takes the rest of the height. */
  plotHeight: number;
  panes: Band[];
}

function wantedHeight({ id, plots, legendHeight }: Pane, plotHeight: number): number {
  const strip = plots.find((plot) => plot.kind === 'strip');
  if (strip) return legendHeight + strip.rows.length * STRIP_ROW_HEIGHT;
  return legendHeight + (id === VOLUME_PANE ? clamp(plotHeight * 0.09, 20, 70) : clamp(plotHeight * 0.14, 36, 120));
}

/** The axis is sized by the latest price, so that it keeps its width as older bars load. */
function axisWidth({ bars, panes, comparison }: ChartModel): number {
  const price = writeNumber((bars.close.at(-1) ?? 0) * 2, panes[0].numbers);
  return Math.ceil(Math.max(roomForText(price), roomForText(comparison ? '+00.00%.' : '000.00'))) + AXIS_PADDING;
}

export function layOut(model: ChartModel, size: Size, pixelRatio: number): ChartLayout {
  const plotHeight = size.height - TIME_AXIS_HEIGHT;
  const wanted = model.panes.slice(1).map((pane) => wantedHeight(pane, plotHeight));
  const total = wanted.reduce((sum, height) => sum + height, 0);
  const squeeze = Math.min(1, (plotHeight * (1 - LEAST_PRICE_SHARE)) / total);

  let edge = 0;
  const panes = [plotHeight - total * squeeze, ...wanted.map((height) => height * squeeze)].map((height) => {
    const top = Math.round(edge);
    edge += height;
    return { top, bottom: Math.round(edge) };
  });
  return { ...size, pixelRatio, plotWidth: size.width - axisWidth(model), plotHeight, panes };
}
