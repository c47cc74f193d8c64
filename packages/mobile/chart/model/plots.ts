import type { IndicatorSeries, PlotDef } from '@tidebell/shared';
import type { Ink, Palette, Plot } from '../types';
import { barStarting } from './columns';

/** One figure in a pane's legend. With a `trend`, the sign of that column colours it. */
export interface LegendEntry {
  key: string;
  label: string;
  color: string;
  trend?: string;
}

interface Styled {
  plot: Plot;
  entries: LegendEntry[];
}

const LAYERS: Record<Plot['kind'], number> = { band: 0, strip: 0, histogram: 1, line: 2, twoColour: 3, dots: 4 };

function stylePlot(def: PlotDef, palette: Palette, nextInk: () => Ink): Styled {
  if (def.kind === 'strip') return { plot: { kind: 'strip', rows: def.rows.map(({ key }) => key) }, entries: [] };
  if (def.kind === 'band') {
    const color = nextInk().mark;
    const entries = [def.upper, def.lower].map((edge) => ({ ...edge, color }));
    return { plot: { kind: 'band', upper: def.upper.key, lower: def.lower.key, color }, entries };
  }

  const { kind, key, label } = def;
  const tone = 'tone' in def ? def.tone : undefined;
  const trendKey = ('trendKey' in def && def.trendKey) || (kind === 'histogram' ? key : undefined);
  const trend = tone ? undefined : trendKey;
  const tones = { up: palette.rise, down: palette.fall, neutral: palette.neutral };
  const ink = tone || trend ? tones[tone ?? 'neutral'] : nextInk();
  return { plot: { kind, key, trend, color: ink.mark }, entries: [{ key, label, trend, color: ink.text }] };
}

/** Gives an indicator's plots their colours, and puts them in order from back to front. */
export function stylePlots(defs: PlotDef[], palette: Palette): { plots: Plot[]; entries: LegendEntry[] } {
  let used = 0;
  function nextInk(): Ink {
    const color = palette.series[used++ % palette.series.length];
    return { mark: color, text: color };
  }
  const styled = defs.map((def) => stylePlot(def, palette, nextInk));
  return {
    plots: styled.map(({ plot }) => plot).sort((a, b) => LAYERS[a.kind] - LAYERS[b.kind]),
    entries: styled.flatMap(({ entries }) => entries),
  };
}

function keysOf(plot: Plot): string[] {
  if (plot.kind === 'strip') return plot.rows;
  if (plot.kind === 'band') return [plot.upper, plot.lower];
  return plot.trend ? [plot.key, plot.trend] : [plot.key];
}

/** A column for everything the plots read, lined up with the bars by time. Pages are given newest first. */
export function plotColumns(
  plots: Plot[],
  starts: Float64Array,
  pages: IndicatorSeries[],
): Record<string, Float64Array> {
  const oldestFirst = [...pages].reverse();
  const places = oldestFirst.map(({ ts }) => ts.map((time) => barStarting(starts, time)));
  const columns = plots.flatMap(keysOf).map((key) => {
    const column = new Float64Array(starts.length).fill(NaN);
    oldestFirst.forEach((page, at) => {
      places[at].forEach((index, row) => {
        if (index >= 0) column[index] = page.plots[key]?.[row] ?? NaN;
      });
    });
    return [key, column];
  });
  return Object.fromEntries(columns);
}
