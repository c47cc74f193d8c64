import type { IndicatorDef, IndicatorParams, IndicatorSeries, Locale } from '@tidebell/shared';
import { compactUnit, formatCompact, NO_VALUE } from '../../lib/format';
import { directionOf } from '../geometry/axis';
import { paneRange } from '../geometry/ranges';
import { clamp, writeNumber } from '../scales/numbers';
import { VOLUME_PANE, type BarColumns, type Palette, type Pane } from '../types';
import { plotColumns, stylePlots, type LegendEntry } from './plots';

export const LEGEND_LINE = 16;
export const LEGEND_MARGIN = 2;
const RECENT_BARS = 250;
const MOST_DECIMALS = 6;

/** The words over a pane. React draws them, as the canvas's font has no Chinese. */
export interface Legend {
  title: string;
  entries: LegendEntry[];
  /** The names of a strip's rows. */
  rows: { key: string; label: string }[];
  /** 萬 or 億, where the axis counts in it. */
  unit: string;
  write(value: number): string;
}

export interface LabelledPane {
  pane: Pane;
  legend: Legend;
}

export interface PaneContext {
  bars: BarColumns;
  palette: Palette;
  locale: Locale;
  priceDecimals: number;
}

function labelled(parts: Pick<Pane, 'id' | 'columns' | 'plots' | 'guides'>, words: Partial<Legend>, decimals: number) {
  const numbers = { decimals, divisor: 1, suffix: '' };
  const write = (value: number) => (Number.isFinite(value) ? writeNumber(value, numbers) : NO_VALUE);
  const pane: Pane = { ...parts, numbers, markers: [], legendHeight: LEGEND_LINE + 2 * LEGEND_MARGIN };
  return { pane, legend: { title: '', entries: [], rows: [], unit: '', ...words, write } };
}

const recentRange = (pane: Pane, { ts }: BarColumns) =>
  paneRange(pane, { first: Math.max(0, ts.length - RECENT_BARS), last: ts.length - 1 });

function recentSize(pane: Pane, bars: BarColumns): number {
  const { low, high } = recentRange(pane, bars);
  return Math.max(-low, high, 0);
}

function inLargeUnits({ pane, legend }: LabelledPane, { bars, locale }: PaneContext): LabelledPane {
  const [divisor, name] = compactUnit(recentSize(pane, bars), locale);
  const write = (value: number) => (Number.isFinite(value) ? formatCompact(value, locale) : NO_VALUE);
  return {
    pane: { ...pane, numbers: { decimals: divisor > 1 ? 2 : 0, divisor, suffix: locale === 'en' ? name : '' } },
    legend: { ...legend, write, unit: locale === 'en' ? '' : name },
  };
}

export const barePricePane = ({ priceDecimals }: PaneContext): LabelledPane =>
  labelled({ id: 'Price', columns: {}, plots: [], guides: [] }, {}, priceDecimals);

export function volumePane(title: string, context: PaneContext): LabelledPane {
  const { bars, palette } = context;
  const { plots, entries } = stylePlots(
    [{ kind: 'histogram', key: 'volume', label: '', trendKey: 'direction' }],
    palette,
  );
  const columns = { volume: bars.volume, direction: bars.close.map((_, index) => directionOf(bars, index)) };
  return inLargeUnits(labelled({ id: VOLUME_PANE, columns, plots, guides: [] }, { title, entries }, 0), context);
}

export function indicatorTitle({ label }: IndicatorDef, params: IndicatorParams): string {
  const values = Object.values(params);
  return values.length > 0 ? `${label}(${values.join()})` : label;
}

/** A family of lines, one for each parameter, reads MA5, MA10…; any other line named after its indicator needs no name. */
function legendWords(def: IndicatorDef, params: IndicatorParams, entries: LegendEntry[]) {
  const values = Object.values(params);
  const isFamily =
    values.length > 1 && values.length === entries.length && entries.every(({ label }) => label === def.label);
  if (isFamily)
    return { title: '', entries: entries.map((entry, at) => ({ ...entry, label: `${def.label}${values[at]}` })) };
  const named = entries.map((entry) => (entry.label === def.label ? { ...entry, label: '' } : entry));
  return { title: indicatorTitle(def, params), entries: named };
}

export function indicatorPane(
  def: IndicatorDef,
  params: IndicatorParams,
  pages: IndicatorSeries[],
  context: PaneContext,
): LabelledPane {
  const { plots, entries } = stylePlots(def.plots, context.palette);
  const parts = { id: def.id, plots, columns: plotColumns(plots, context.bars.ts, pages), guides: def.guides };
  const rows = def.plots.flatMap((plot) => (plot.kind === 'strip' ? plot.rows : []));
  const words = { ...legendWords(def, params, entries), rows };
  const inPrices = labelled(parts, words, context.priceDecimals);
  if (def.pane === 'main') return inPrices;
  if (def.unit === 'volume' || def.unit === 'money') return inLargeUnits(inPrices, context);

  // A penny stock's MACD would read 0.000 in the usual decimals.
  const threeFigures = 2 - Math.floor(Math.log10(recentSize(inPrices.pane, context.bars) || 100));
  const usual = def.precision ?? context.priceDecimals;
  return labelled(parts, words, usual === 0 ? 0 : clamp(threeFigures, usual, MOST_DECIMALS));
}

/** Rough advances in the legend's font, by the first class that a character is in. */
const ADVANCES: [RegExp, number][] = [
  [/[ .,Iil]/, 3.3],
  [/[a-z]/, 6.3],
  [/[MW%]/, 10.5],
  [/[!-~]/, 7.3],
];
const CHINESE_ADVANCE = 11;

const legendWidth = (text: string) =>
  [...text].reduce((sum, letter) => sum + (ADVANCES.find(([kind]) => kind.test(letter))?.[1] ?? CHINESE_ADVANCE), 0);

/** Worked out from the words rather than measured, so that the panes keep still as the figures change. */
export function withLegendRoom({ pane, legend }: LabelledPane, width: number, bars: BarColumns): Pane {
  const sign = recentRange(pane, bars).low < 0 ? -1 : 1;
  const longest = legend.write(sign * recentSize(pane, bars) || (bars.close.at(-1) ?? 0));
  const figures = legend.entries.map(({ label }) => `${label} ${longest}`);
  let lines = 0;
  let room = 0;
  for (const text of [legend.title, ...figures].filter(Boolean)) {
    const needed = legendWidth(text) + 8;
    if (needed > room) [lines, room] = [lines + 1, width - 24];
    room -= needed;
  }
  return { ...pane, legendHeight: lines * LEGEND_LINE + 2 * LEGEND_MARGIN };
}
