import type { Context } from '../../context';
import { signalSweepService } from './sweep-signals.service';

/** Runs in the background. A sweep that comes sooner loads for itself whatever is still missing. */
export function warmUpAlerts(context: Context): void {
  const stopping = new AbortController();
  const loading = signalSweepService(context)
    .loadWindows(stopping.signal)
    .catch((error: unknown) => context.log.warn('The bars that alerts read could not be loaded ahead', { error }));
  context.onStop(() => {
    stopping.abort();
    return loading;
  });
}
