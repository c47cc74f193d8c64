import { z } from 'zod';
import { describeFailure, failedWith } from '../../../lib/failures';

const problemsSchema = z.array(z.object({ message: z.string() })).min(1);

/** Whether the server turned down the rule itself, so that saving it cannot work either. */
export const refusesRule = (error: unknown): boolean =>
  failedWith(
    error,
    'VALIDATION_FAILED',
    'INVALID_FORMULA',
    'PREMIUM_REQUIRED',
    'REALTIME_REQUIRED',
    'SYMBOL_DELISTED',
    'UNKNOWN_SYMBOL',
    'UNKNOWN_INDICATOR',
  );

/** The server words a rule's problems in the user's language, and knows more than the error's code tells. */
export function describeRefusal(error: unknown): string {
  if (!failedWith(error, 'VALIDATION_FAILED', 'INVALID_FORMULA')) return describeFailure(error);
  return problemsSchema.safeParse(error.details).data?.[0].message ?? error.message;
}
