'worklet';

/** Lengths in points that are whole numbers of the screen's pixels, so that edges are sharp. */
export interface CandleWidths {
  wick: number;
  body: number;
}

export const snap = (points: number, pixelRatio: number): number => Math.round(points * pixelRatio) / pixelRatio;

/** A body is wider than its wick by the same number of pixels on each side, and never touches its neighbour. */
export function candleWidths(barWidth: number, pixelRatio: number): CandleWidths {
  const pixels = barWidth * pixelRatio;
  const widest = Math.max(1, Math.floor(pixels) - 1);
  const wick = Math.min(Math.max(1, Math.floor(pixelRatio)), widest);
  const side = Math.max(0, Math.min(Math.round((pixels * 0.72 - wick) / 2), Math.floor((widest - wick) / 2)));
  return { wick: wick / pixelRatio, body: (wick + 2 * side) / pixelRatio };
}

/** The left edge of the wick of a bar that is centred on `x`, and that of its body. */
export const wickLeft = (x: number, { wick }: CandleWidths, pixelRatio: number): number =>
  snap(x - wick / 2, pixelRatio);

export const bodyLeft = (x: number, widths: CandleWidths, pixelRatio: number): number =>
  wickLeft(x, widths, pixelRatio) - (widths.body - widths.wick) / 2;
