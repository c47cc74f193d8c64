import type { SavedDrawing } from '../chart/model/drawings';
import { personalStore } from './session';

const NONE: SavedDrawing[] = [];

const useAllDrawings = personalStore<Record<string, SavedDrawing[] | undefined>>('drawings', {});

export const useDrawings = (symbol: string): SavedDrawing[] => useAllDrawings((bySymbol) => bySymbol[symbol] ?? NONE);

export function changeDrawings(symbol: string, change: (drawings: SavedDrawing[]) => SavedDrawing[]): void {
  useAllDrawings.setState((bySymbol) => ({ [symbol]: change(bySymbol[symbol] ?? NONE) }));
}
