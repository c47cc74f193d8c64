import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { lazy, Suspense, type ComponentProps } from 'react';
import { ErrorState } from '../components/shared';

/** Long enough for the first prices to have the network to themselves. */
const PRELOAD_DELAY_MS = 1500;

/** Skia reads CanvasKit, which is 8 MB, when it is first imported. */
async function loadCanvas() {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return { default: (await import('../chart/ChartCanvas')).ChartCanvas };
}

// A failure here is met again, and shown, when a chart is opened.
setTimeout(() => Promise.allSettled([loadCanvas()]), PRELOAD_DELAY_MS);

/** Skia remembers a failed download, so only a new page can try again. */
const NotLoaded = () => <ErrorState error={null} onRetry={() => location.reload()} />;

const LoadedCanvas = lazy(() => loadCanvas().catch(() => ({ default: NotLoaded })));

export function ChartCanvas(props: ComponentProps<typeof LoadedCanvas>) {
  return (
    <Suspense>
      <LoadedCanvas {...props} />
    </Suspense>
  );
}
