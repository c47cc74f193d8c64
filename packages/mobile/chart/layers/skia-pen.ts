'worklet';

import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkColor,
  type SkFont,
  type SkPaint,
  type SkPathBuilder,
  type SkPicture,
} from '@shopify/react-native-skia';
import { LABEL_SIZE } from '../geometry/boxes';
import type { Pen } from './pen';

/** A font with the advance of each character, so that measuring a label costs no call into Skia. */
export interface Face {
  font: SkFont;
  advances: Record<string, number>;
}

export type Faces = Record<'regular' | 'bold', Face | null>;

const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };
/** Half the height of Inter's figures. */
const BASELINE_DROP = LABEL_SIZE * 0.364;

function createPen(
  canvas: SkCanvas,
  faces: Faces,
  builder: SkPathBuilder,
  [fill, sharp, solid, dashes]: SkPaint[],
): Pen {
  const parsed: Record<string, SkColor> = {};
  const current = new Float32Array(4);
  const bounds = Skia.XYWHRect(0, 0, 0, 0);
  const strokePaint = (paint: SkPaint, width: number) => {
    paint.setColor(current);
    paint.setStrokeWidth(width);
    return paint;
  };
  const drawPath = (points: number[], paint: SkPaint) => {
    if (points.length < 4) return;
    builder.moveTo(points[0], points[1]);
    for (let at = 2; at < points.length; at += 2) builder.lineTo(points[at], points[at + 1]);
    const path = builder.detach();
    canvas.drawPath(path, paint);
    path.dispose();
  };

  return {
    ink: (color, opacity) => {
      parsed[color] = parsed[color] ?? Skia.Color(color);
      current.set(parsed[color]);
      current[3] *= opacity ?? 1;
      fill.setColor(current);
      sharp.setColor(current);
    },
    rect: (x, y, width, height) => {
      bounds.setXYWH(x, y, width, height);
      canvas.drawRect(bounds, sharp);
    },
    roundRect: (rect, radius) => canvas.drawRRect({ rect, rx: radius, ry: radius }, fill),
    circle: (x, y, radius) => canvas.drawCircle(x, y, radius, fill),
    line: (x1, y1, x2, y2, { width, dashed }) =>
      canvas.drawLine(x1, y1, x2, y2, strokePaint(dashed ? dashes : solid, width)),
    polyline: (points, width) => drawPath(points, strokePaint(solid, width)),
    polygon: (points) => drawPath(points, fill),
    fade: (points, top, bottom) => {
      const colors = [1, 0].map((alpha) => Float32Array.of(current[0], current[1], current[2], alpha));
      const shader = Skia.Shader.MakeLinearGradient(
        { x: 0, y: top },
        { x: 0, y: bottom },
        colors,
        null,
        TileMode.Clamp,
      );
      const paint = fill.copy();
      paint.setShader(shader);
      drawPath(points, paint);
      paint.dispose();
      shader.dispose();
    },
    text: (text, x, y, { align, bold }) => {
      const face = bold ? faces.bold : faces.regular;
      if (!face) return;
      let width = 0;
      for (let at = 0; at < text.length; at++) width += face.advances[text[at]];
      canvas.drawText(text, x - width * ALIGNMENTS[align], y + BASELINE_DROP, fill, face.font);
    },
    clipped: (box, draw) => {
      canvas.save();
      canvas.clipRect(box, ClipOp.Intersect, false);
      draw();
      canvas.restore();
    },
  };
}

/** On the web, Skia's objects live in WebAssembly memory that no garbage collector frees, so each is disposed of. */
export function recordPicture(faces: Faces, draw: (pen: Pen) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  const builder = Skia.PathBuilder.Make();
  const paints = [Skia.Paint(), Skia.Paint(), Skia.Paint(), Skia.Paint()];
  const [, sharp, solid, dashes] = paints;
  const dash = Skia.PathEffect.MakeDash([3, 3], 0);
  for (const stroke of [solid, dashes]) {
    stroke.setStyle(PaintStyle.Stroke);
    stroke.setStrokeJoin(StrokeJoin.Bevel);
  }
  dashes.setPathEffect(dash);
  // Rectangles lie on whole pixels, so smoothing their edges would only cost time.
  sharp.setAntiAlias(false);

  draw(createPen(recorder.beginRecording(), faces, builder, paints));
  const picture = recorder.finishRecordingAsPicture();
  for (const used of [...paints, dash, builder, recorder]) used.dispose();
  return picture;
}
