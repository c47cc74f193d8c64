'worklet';

import { directionOf } from '../geometry/axis';
import { VOLUME_PANE, type Bar, type BarField, type ChartModel } from '../types';

const BAR_FIELDS: BarField[] = ['ts', 'open', 'high', 'low', 'close', 'volume'];

/** One bar across every pane. */
export interface Reading {
  bar: Bar;
  /** By pane, then by column. */
  values: Record<string, Record<string, number> | undefined>;
  comparison?: number;
}

export type Readout = Reading & { previousClose: number };

export function readBar({ bars, panes, comparison }: ChartModel, index: number): Readout {
  const bar = { ts: 0, open: 0, high: 0, low: 0, close: 0, volume: 0 };
  for (const field of BAR_FIELDS) bar[field] = bars[field][index];
  const values: Reading['values'] = {};
  panes.forEach(({ id, columns }) => {
    values[id] = Object.fromEntries(Object.keys(columns).map((key) => [key, columns[key][index]]));
  });
  return { bar, values, comparison: comparison?.[index], previousClose: bars.close[index - 1] ?? bar.open };
}

/** Writes the forming bar over the model's last, in place, so that a tick copies no history. */
export function overwriteLastBar({ bars, panes, comparison }: ChartModel, live: Reading): void {
  const last = bars.ts.length - 1;
  if (bars.ts[last] !== live.bar.ts) return;
  for (const field of BAR_FIELDS) bars[field][last] = live.bar[field];
  if (comparison && live.comparison) comparison[last] = live.comparison;
  for (const { id, columns } of panes) {
    const values =
      id === VOLUME_PANE ? { volume: live.bar.volume, direction: directionOf(bars, last) } : live.values[id];
    for (const [key, value] of Object.entries(values ?? {})) {
      if (key in columns) columns[key][last] = value;
    }
  }
}
