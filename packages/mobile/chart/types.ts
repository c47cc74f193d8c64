/** What the chart draws: plain data, since it is copied to the UI thread. NaN stands where a bar has no value. */
export interface ChartModel {
  /** While this stays the same, the view keeps its place from one model to the next. */
  key: string;
  /** The bar to open at, if not the latest. */
  focus: number | null;
  /** False for a stretch of old history whose later bars are not loaded. */
  current: boolean;
  bars: BarColumns;
  timeAxis: TimeAxis;
  /** The price first, then volume, then each sub-panel. */
  panes: Pane[];
  style: 'candles' | 'line';
  logarithmic: boolean;
  /** The index's close at each bar. With it, the price axis reads in percent. */
  comparison: Float64Array | null;
  levels: Level[];
  alerts: AlertLine[];
  alertsMovable: boolean;
  drawings: Drawing[];
  palette: Palette;
}

export type BarField = 'ts' | 'open' | 'high' | 'low' | 'close' | 'volume';
export type Bar = Record<BarField, number>;
export type BarColumns = Record<BarField, Float64Array>;

export interface TimeAxis {
  /** Each bar's start on the exchange's clock, to be read as UTC. */
  clock: Float64Array;
  /** The longest stretch of the calendar that each bar begins. */
  rank: Uint8Array;
  /** How many bars away the nearest one with a better claim to a label is. */
  room: Float64Array;
  intraday: boolean;
  /** Null where dates are written in figures. */
  monthNames: string[] | null;
}

export interface NumberStyle {
  decimals: number;
  divisor: number;
  suffix: string;
}

export const VOLUME_PANE = 'Volume';

export interface Pane {
  /** Its indicator's, which is in lower case, if it has one. */
  id: string;
  /** By name, as the plots refer to them. */
  columns: Record<string, Float64Array>;
  plots: Plot[];
  guides: number[];
  /** In order of bar. */
  markers: Marker[];
  numbers: NumberStyle;
  legendHeight: number;
}

/** Where a plot has a `trend`, the sign of that column colours each bar, and `color` is for zero. */
interface SeriesPlot<Kind> {
  kind: Kind;
  key: string;
  color: string;
  trend?: string;
}

export interface PlotKinds {
  line: SeriesPlot<'line'>;
  dots: SeriesPlot<'dots'>;
  histogram: SeriesPlot<'histogram'>;
  twoColour: SeriesPlot<'twoColour'>;
  band: { kind: 'band'; upper: string; lower: string; color: string };
  strip: { kind: 'strip'; rows: string[] };
}
export type Plot = PlotKinds[keyof PlotKinds];

export interface Marker {
  id: string;
  index: number;
  shape: 'badge' | 'bell' | 'arrow' | 'diamond';
  side: 'above' | 'below';
  color: string;
  letter?: string;
}

export interface Level {
  kind: 'support' | 'resistance';
  price: number;
  /** From 1 to 100. */
  strength: number;
}

export interface AlertLine {
  id: string;
  price: number;
}

/** A place on the chart that does not depend on which bars are loaded. */
export interface Spot {
  ts: number;
  price: number;
}

export interface Anchor {
  index: number;
  price: number;
}

/** One anchor makes a horizontal line, and two a trend line. */
export interface Drawing {
  id: string;
  anchors: Anchor[];
  selected: boolean;
}

export interface Crosshair {
  index: number;
  /** Null rests it on the bar's close. */
  y: number | null;
}

export interface Ink {
  mark: string;
  text: string;
}

export interface Palette extends Record<'rise' | 'fall' | 'neutral' | 'accent' | 'alert' | 'comparison', Ink> {
  background: string;
  grid: string;
  text: string;
  /** For an indicator's lines, in turn. */
  series: string[];
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;
