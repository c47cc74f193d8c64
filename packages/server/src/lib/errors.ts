import type { ErrorCode, Failure, FieldProblem } from '@tidebell/shared';
import type { z } from 'zod';

/** A refusal that the caller can act on. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }

  toFailure(): Failure {
    return { ok: false, error: this.code, message: this.message, details: this.details };
  }
}

export const invalidField = (path: string, message: string) =>
  new ApiError('VALIDATION_FAILED', message, [{ path, message }]);

/** A mistake in an operator's settings, arguments or files. Commands print its message without a stack. */
export class SetupError extends Error {}

const MOST_PROBLEMS = 10;

export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const problems: FieldProblem[] = parsed.error.issues
    .slice(0, MOST_PROBLEMS)
    .map((issue) => ({ path: issue.path.join('.'), message: issue.message }));
  const summary = problems.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; ');
  throw new ApiError('VALIDATION_FAILED', summary, problems);
}
