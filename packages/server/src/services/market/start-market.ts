import type { Context } from '../../context';
import { intakeService } from './intake.service';

/** Connects the market feed that the entry point handed in. */
export async function startMarket(context: Context): Promise<void> {
  const stop = await context.feed.start?.(intakeService(context));
  if (stop) context.onStop(stop);
}
