import type { Context } from '../context';
import { SECOND } from '../lib/time';

/** Does the work whenever the clock has gone a step further, but never twice at once. */
export function followClock(
  { clock, log, onStop }: Context,
  stepMs: number,
  work: () => Promise<void>,
  failure: string,
): void {
  let step = -1;
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    const current = Math.floor(clock.now() / stepMs);
    if (running || current === step) return;
    step = current;
    running = work()
      .catch((error: unknown) => log.warn(failure, { error }))
      .finally(() => (running = undefined));
  }, SECOND / 4).unref();
  onStop(() => {
    clearInterval(timer);
    return running;
  });
}
