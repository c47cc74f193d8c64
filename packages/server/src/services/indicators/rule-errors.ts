import { RuleError } from '@tidebell/analytics/formula';
import { inLocale, type Locale } from '@tidebell/shared';
import { ApiError } from '../../lib/errors';

/** Compiles a user's rule, and turns a mistake in it into a refusal in their language. */
export function checkRule<Rule>(locale: Locale, compile: () => Rule): Rule {
  try {
    return compile();
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    const message = inLocale(error.reason, locale);
    throw new ApiError(error.code, message, [{ path: error.path, message, ...error.place }]);
  }
}
