import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** Skia reads CanvasKit when it is first imported, so the routes must not load before it. */
export function whenGraphicsReady(start: () => void): void {
  void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).finally(start);
}
