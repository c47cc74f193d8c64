import { i18n } from '../i18n';
import { ApiFailure, type FailureCode } from '../ports/api.port';

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiFailure =>
  error instanceof ApiFailure && codes.includes(error.code);

/** What went wrong and what to do about it, in the user's language. */
export function describeFailure(error: unknown): string {
  const messages: Partial<Record<FailureCode, string>> = i18n.t('failures', { returnObjects: true });
  return (error instanceof ApiFailure && messages[error.code]) || i18n.t('failures.INTERNAL_ERROR');
}
