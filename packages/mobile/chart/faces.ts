import { loadData, Skia, type DataSourceParam } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { create } from 'zustand';
import { fontFiles } from '../theme';
import { LABEL_SIZE } from './geometry/boxes';
import type { Face, Faces } from './layers/skia-pen';

const CHARACTERS = [...Array.from({ length: 95 }, (_, place) => String.fromCharCode(32 + place)), ...'▲▼◇'];

const useLoadedFaces = create<Faces>(() => ({ regular: null, bold: null }));

async function loadFace(file: DataSourceParam): Promise<Face | null> {
  const typeface = await loadData(file, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)).catch(() => null);
  if (!typeface) return null;
  const font = Skia.Font(typeface, LABEL_SIZE);
  font.setLinearMetrics(true);
  const ids = font.getGlyphIDs(CHARACTERS.join(''));
  const advances = font.getGlyphWidths(ids);
  const glyphs = CHARACTERS.map((character, at) => [character, { id: ids[at], advance: advances[at] }]);
  return { font, glyphs: Object.fromEntries(glyphs) };
}

async function loadMissingFaces(): Promise<void> {
  const loaded = useLoadedFaces.getState();
  if (loaded.regular && loaded.bold) return;
  const [regular, bold] = await Promise.all([fontFiles.Inter_400Regular, fontFiles.Inter_600SemiBold].map(loadFace));
  useLoadedFaces.setState({ regular, bold });
}

/** The fonts of the chart's figures. They are read once and kept, where `useFont` would read them for every chart. */
export function useFaces(): Faces {
  useEffect(() => void loadMissingFaces(), []);
  return useLoadedFaces();
}
