import type { AlertEvent, Interval, Signal } from '@tidebell/shared';
import { barOfTime } from '../scales/time-scale';
import type { Marker, Palette } from '../types';
import { barStarting } from './columns';
import { longestBar } from './forming-bar';

const LETTERS: Partial<Record<Signal['kind'], string>> = { buy: 'B', reduce: 'R', sell: 'S' };

export const signalId = ({ indicatorId, ts, label }: Signal): string => `${indicatorId} ${ts} ${label}`;

/** Only the price pane has room for lettered badges. */
export function signalMarkers(
  signals: Signal[],
  starts: Float64Array,
  palette: Palette,
  pane: 'main' | 'sub',
): Marker[] {
  return signals.map((signal) => {
    const { kind, direction } = signal;
    const letter = pane === 'main' ? LETTERS[kind] : undefined;
    const inks = { up: palette.rise, down: kind === 'reduce' ? palette.alert : palette.fall, neutral: palette.neutral };
    const plainShape = kind === 'pattern' ? 'diamond' : 'arrow';
    return {
      id: signalId(signal),
      index: barStarting(starts, signal.ts),
      shape: letter ? 'badge' : plainShape,
      side: direction === 'up' ? 'below' : 'above',
      color: letter ? inks[direction].text : inks[direction].mark,
      letter,
    };
  });
}

/** A firing shows on the bar that holds it, whatever period its alert watched. */
export function firingMarkers(
  events: AlertEvent[],
  starts: Float64Array,
  palette: Palette,
  interval: Interval,
): Marker[] {
  const end = starts[starts.length - 1] + longestBar(interval);
  return events.map(({ id, bar }) => {
    const ts = bar ? Date.parse(bar.ts) : Infinity;
    return {
      id,
      index: ts < end ? barOfTime(starts, ts) : -1,
      shape: 'bell',
      side: 'above',
      color: palette.alert.mark,
    };
  });
}

export const inBarOrder = (markers: Marker[]): Marker[] =>
  markers.filter(({ index }) => index >= 0).sort((a, b) => a.index - b.index);
