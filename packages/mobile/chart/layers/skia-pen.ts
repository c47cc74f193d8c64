'worklet';

import {
  BlendMode,
  ClipOp,
  PathVerb,
  Skia,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import { LABEL_SIZE } from '../geometry/boxes';
import type { Box, Point } from '../types';
import type { Pen } from './pen';
import { paintFor, threadKit, type Kit } from './skia-kit';

/** A font with each character's glyph and advance, so that laying out a label costs no call into Skia. */
export interface Face {
  font: SkFont;
  glyphs: Record<string, { id: number; advance: number }>;
}

export type Faces = Record<'regular' | 'bold', Face | null>;

const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };
/** Half the height of Inter's figures. */
const BASELINE_DROP = LABEL_SIZE * 0.364;
/** Fewer boxes are quicker drawn one by one. */
const LEAST_FOR_MESH = 8;

interface Ink {
  color: string;
  opacity: number;
  fill?: SkPaint;
  sharp?: SkPaint;
}

/** On the web, Skia's objects live in WebAssembly memory that no garbage collector frees, so each is disposed of. */
function createPen(canvas: SkCanvas, kit: Kit, faces: Faces): Pen {
  const { bounds } = kit;
  let ink: Ink = { color: 'black', opacity: 1 };
  const filling = (nib: 'fill' | 'sharp') => (ink[nib] = ink[nib] ?? paintFor(kit, ink.color, ink.opacity, nib, 0));
  const stroking = (nib: 'solid' | 'dashes', width: number) => paintFor(kit, ink.color, ink.opacity, nib, width);
  const drawPath = (points: number[], paint: SkPaint) => {
    if (points.length < 4) return;
    const steps = [];
    for (let at = 0; at < points.length; at += 2) {
      steps.push([at === 0 ? PathVerb.Move : PathVerb.Line, points[at], points[at + 1]]);
    }
    const path = Skia.Path.MakeFromCmds(steps);
    if (!path) return;
    canvas.drawPath(path, paint);
    path.dispose();
  };
  const drawBox = ({ x, y, width, height }: Box) => {
    bounds.setXYWH(x, y, width, height);
    canvas.drawRect(bounds, filling('sharp'));
  };
  const drawMesh = (boxes: Box[]) => {
    const corners: Point[] = [];
    const triangles: number[] = [];
    for (const { x, y, width, height } of boxes) {
      const first = corners.length;
      corners.push({ x, y }, { x: x + width, y }, { x, y: y + height }, { x: x + width, y: y + height });
      triangles.push(first, first + 1, first + 2, first + 1, first + 2, first + 3);
    }
    const mesh = Skia.MakeVertices(VertexMode.Triangles, corners, null, undefined, triangles);
    canvas.drawVertices(mesh, BlendMode.Src, filling('sharp'));
    mesh.dispose();
  };

  return {
    ink: (color, opacity) => {
      ink = { color, opacity: opacity ?? 1, fill: undefined, sharp: undefined };
    },
    rects: (boxes) => (boxes.length < LEAST_FOR_MESH ? boxes.forEach(drawBox) : drawMesh(boxes)),
    roundRect: (rect, radius) => canvas.drawRRect({ rect, rx: radius, ry: radius }, filling('fill')),
    circle: (x, y, radius) => canvas.drawCircle(x, y, radius, filling('fill')),
    line: (x1, y1, x2, y2, { width, dashed }) =>
      canvas.drawLine(x1, y1, x2, y2, stroking(dashed ? 'dashes' : 'solid', width)),
    polyline: (points, width) => drawPath(points, stroking('solid', width)),
    polygon: (points) => drawPath(points, filling('fill')),
    fade: (points, top, bottom) => {
      const colors = [1, 0].map((alpha) => Skia.Color(ink.color).fill(alpha, 3));
      const shader = Skia.Shader.MakeLinearGradient(
        { x: 0, y: top },
        { x: 0, y: bottom },
        colors,
        null,
        TileMode.Clamp,
      );
      const paint = filling('fill').copy();
      paint.setShader(shader);
      drawPath(points, paint);
      paint.dispose();
      shader.dispose();
    },
    texts: (labels, { align, bold }) => {
      const face = bold ? faces.bold : faces.regular;
      if (!face) return;
      const ids: number[] = [];
      const places: Point[] = [];
      for (const label of labels) {
        const glyphs = label.text.split('').map((character) => face.glyphs[character]);
        let x = label.x - glyphs.reduce((width, { advance }) => width + advance, 0) * ALIGNMENTS[align];
        for (const { id, advance } of glyphs) {
          ids.push(id);
          places.push({ x, y: label.y + BASELINE_DROP });
          x += advance;
        }
      }
      if (ids.length > 0) canvas.drawGlyphs(ids, places, 0, 0, face.font, filling('fill'));
    },
    clipped: ({ x, y, width, height }, draw) => {
      bounds.setXYWH(x, y, width, height);
      canvas.save();
      canvas.clipRect(bounds, ClipOp.Intersect, false);
      draw();
      canvas.restore();
    },
  };
}

export function recordPicture(faces: Faces, draw: (pen: Pen) => void): SkPicture {
  const kit = threadKit();
  draw(createPen(kit.recorder.beginRecording(), kit, faces));
  return kit.recorder.finishRecordingAsPicture();
}
