import type { IndicatorDef, IndicatorParams, Interval } from '@tidebell/shared';
import { persistedStore } from './persisted';

const MOST_PANELS = 2;

export const CHART_LAYERS = ['signals', 'patterns', 'levels', 'alerts', 'drawings'] as const;

export interface ChartSettings extends Record<(typeof CHART_LAYERS)[number], boolean> {
  interval: Interval;
  style: 'candles' | 'line';
  scale: 'linear' | 'log';
  compare: boolean;
  overlay: string | null;
  panels: string[];
  /** By indicator, kept also while it is off the chart. */
  params: Record<string, IndicatorParams | undefined>;
  favourites: string[];
}

export const useChartSettings = persistedStore<ChartSettings>('chart', {
  interval: 'day',
  style: 'candles',
  scale: 'linear',
  compare: false,
  overlay: 'ma',
  panels: ['macd'],
  params: {},
  favourites: ['ma', 'three-channel', 'trading-king', 'macd', 'kdj', 'rsi', 'six-dimension'],
  signals: true,
  patterns: true,
  levels: true,
  alerts: true,
  drawings: true,
});

export function setChartSettings(change: Partial<ChartSettings>): void {
  useChartSettings.setState(change);
}

export const isOnChart = ({ overlay, panels }: ChartSettings, id: string): boolean =>
  overlay === id || panels.includes(id);

/** A new overlay replaces the old one, and a third panel the older of the two. */
export function addIndicator({ id, pane }: IndicatorDef): void {
  const settings = useChartSettings.getState();
  if (isOnChart(settings, id)) return;
  setChartSettings(pane === 'main' ? { overlay: id } : { panels: [...settings.panels, id].slice(-MOST_PANELS) });
}

export function removeIndicator({ id, pane }: IndicatorDef): void {
  const { panels } = useChartSettings.getState();
  setChartSettings(pane === 'main' ? { overlay: null } : { panels: panels.filter((other) => other !== id) });
}

export function toggleFavourite(id: string): void {
  const { favourites } = useChartSettings.getState();
  const others = favourites.filter((other) => other !== id);
  setChartSettings({ favourites: favourites.includes(id) ? others : [...others, id] });
}

export function setIndicatorParams(id: string, params: IndicatorParams): void {
  setChartSettings({ params: { ...useChartSettings.getState().params, [id]: params } });
}

/** Every parameter of an indicator, in its own order. */
export const withDefaults = (def: IndicatorDef, chosen?: IndicatorParams): IndicatorParams =>
  Object.fromEntries(def.params.map((param) => [param.name, chosen?.[param.name] ?? param.default]));
