import type { Bilingual, ErrorCode, FormulaProblem } from '@tidebell/shared';

type RuleErrorCode = Extract<ErrorCode, 'UNKNOWN_INDICATOR' | 'VALIDATION_FAILED' | 'INVALID_FORMULA'>;

/** A mistake in a formula, a condition or an indicator's parameters. `path` names the field of the request. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleErrorCode,
    readonly reason: Bilingual,
    readonly path: string,
    readonly place?: Omit<FormulaProblem, 'message'>,
  ) {
    super(reason[0]);
  }
}

/** A stretch of a formula's text. */
export interface Span {
  text: string;
  position: number;
  length: number;
}

export function formulaError({ text, position, length }: Span, reason: Bilingual): RuleError {
  const lines = text.slice(0, position).split('\n');
  const place = { position, length, line: lines.length, column: lines[lines.length - 1].length + 1 };
  return new RuleError('INVALID_FORMULA', reason, 'formula', place);
}

/** For code that knows the cause but not the place, which `locating` adds. */
export function refuse(reason: Bilingual): never {
  throw new RuleError('VALIDATION_FAILED', reason, 'params');
}

/** Reports any mistake that `work` finds as one at this span. */
export function locating<Result>(span: Span, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw error instanceof RuleError ? formulaError(span, error.reason) : error;
  }
}
