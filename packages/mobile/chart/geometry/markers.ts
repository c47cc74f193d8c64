'worklet';

import { firstWhere } from '../scales/numbers';
import { xOfBar, type TimeScale } from '../scales/time-scale';
import { yOfValue, type ValueScale } from '../scales/value-scale';
import type { Box, Marker } from '../types';
import { nearest, overlaps } from './boxes';
import type { Outline } from './extremes';
import type { Band } from './layout';
import type { Span } from './ranges';

/** With a margin. The larger a marker is, the more it matters, and the sooner it is given a place. */
const MARKER_SIZES = { badge: 18, bell: 17, arrow: 12, diamond: 10 };
const CLEARANCE = 3;
const LANES = 3;

export interface PlacedMarker {
  marker: Marker;
  box: Box;
  /** Where it ended up, which is the far side of its bar if its own was full. */
  side: Marker['side'];
  /** Its own id, then those of markers that found no room and that it stands for. */
  ids: string[];
}

export interface MarkerField extends Band {
  span: Span;
  time: TimeScale;
  scale: ValueScale;
  outline: Outline;
  obstacles: Box[];
}

function freeBox(marker: Marker, side: Marker['side'], field: MarkerField, taken: Box[]): Box | null {
  const size = MARKER_SIZES[marker.shape];
  const above = side === 'above';
  const edge = yOfValue(field.scale, (above ? field.outline.highs : field.outline.lows)[marker.index]);
  const y = above ? edge - CLEARANCE - size : edge + CLEARANCE;
  const box = { x: xOfBar(field.time, marker.index) - size / 2, y, width: size, height: size };
  for (let lane = 0; lane < LANES && box.y >= field.top && box.y + size <= field.bottom; lane++) {
    const blocker = taken.find((other) => overlaps(box, other));
    if (!blocker) return box;
    box.y = above ? blocker.y - size - 0.5 : blocker.y + blocker.height + 0.5;
  }
  return null;
}

/** Places the visible markers so that none covers another. One with nowhere to go joins its nearest neighbour. */
export function placeMarkers(markers: Marker[], field: MarkerField): PlacedMarker[] {
  const from = firstWhere(markers.length, (at) => markers[at].index >= field.span.first);
  const to = firstWhere(markers.length, (at) => markers[at].index > field.span.last);
  const visible = markers.slice(from, to);
  visible.sort((a, b) => MARKER_SIZES[b.shape] - MARKER_SIZES[a.shape] || a.index - b.index);

  const placed: PlacedMarker[] = [];
  const taken = field.obstacles.slice();
  const place = (marker: Marker, side: Marker['side']) => {
    const box = freeBox(marker, side, field, taken);
    if (!box) return false;
    taken.push(box);
    placed.push({ marker, box, side, ids: [marker.id] });
    return true;
  };
  visible.forEach((marker) => {
    if (place(marker, marker.side) || place(marker, marker.side === 'above' ? 'below' : 'above')) return;
    nearest(placed, Infinity, (other) => Math.abs(other.marker.index - marker.index))?.ids.push(marker.id);
  });
  return placed;
}
