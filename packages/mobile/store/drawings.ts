import type { Spot } from '../chart/types';
import { personalStore } from './session';

/** One spot makes a horizontal line, and two a trend line. */
export interface SavedDrawing {
  id: string;
  spots: Spot[];
}

const NONE: SavedDrawing[] = [];

const useAllDrawings = personalStore<Record<string, SavedDrawing[] | undefined>>('drawings', {});

export const useDrawings = (symbol: string): SavedDrawing[] => useAllDrawings((bySymbol) => bySymbol[symbol] ?? NONE);

export function changeDrawings(symbol: string, change: (drawings: SavedDrawing[]) => SavedDrawing[]): void {
  useAllDrawings.setState((bySymbol) => ({ [symbol]: change(bySymbol[symbol] ?? NONE) }));
}
