'worklet';

import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkHostRect,
  type SkPaint,
  type SkPictureRecorder,
} from '@shopify/react-native-skia';

type Nib = 'fill' | 'sharp' | 'solid' | 'dashes';

/** Skia's objects cost more to make than to draw with, so these are kept from one frame to the next. */
export interface Kit {
  recorder: SkPictureRecorder;
  bounds: SkHostRect;
  /** One for each colour, opacity and stroke that has been used, of which the palettes allow some hundreds. */
  paints: Map<string, SkPaint>;
}

/** A worklet is given only a copy of a module's variables, so each thread keeps its kit on its own global object. */
export function threadKit(): Kit {
  const thread = globalThis as { chartKit?: Kit };
  thread.chartKit = thread.chartKit ?? {
    recorder: Skia.PictureRecorder(),
    bounds: Skia.XYWHRect(0, 0, 0, 0),
    paints: new Map(),
  };
  return thread.chartKit;
}

export function paintFor({ paints }: Kit, color: string, opacity: number, nib: Nib, width: number): SkPaint {
  const key = `${color} ${opacity} ${nib} ${width}`;
  const kept = paints.get(key);
  if (kept) return kept;

  const paint = Skia.Paint();
  const tint = Skia.Color(color);
  tint[3] *= opacity;
  paint.setColor(tint);
  // Rectangles lie on whole pixels, so smoothing their edges would only cost time.
  paint.setAntiAlias(nib !== 'sharp');
  if (nib === 'solid' || nib === 'dashes') {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Bevel);
    paint.setStrokeWidth(width);
  }
  if (nib === 'dashes') paint.setPathEffect(Skia.PathEffect.MakeDash([3, 3], 0));
  paints.set(key, paint);
  return paint;
}
