/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  VALIDATION_FAILED: 400,
  INVALID_FORMULA: 400,
  INVALID_RESET_CODE: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  INVALID_IDENTITY_TOKEN: 401,
  PURCHASE_REFUSED: 402,
  FORBIDDEN: 403,
  PREMIUM_REQUIRED: 403,
  REALTIME_REQUIRED: 403,
  ALERT_LIMIT_REACHED: 403,
  WATCHLIST_LIMIT_REACHED: 403,
  STRATEGY_LIMIT_REACHED: 403,
  NOT_FOUND: 404,
  UNKNOWN_SYMBOL: 404,
  UNKNOWN_INDICATOR: 404,
  EMAIL_TAKEN: 409,
  CONFLICT: 409,
  SYMBOL_DELISTED: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  NOT_CONFIGURED: 503,
  CALENDAR_ENDED: 503,
  NOT_READY: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface FieldProblem {
  path: string;
  message: string;
}

export interface Failure {
  ok: false;
  error: ErrorCode;
  message: string;
  details?: unknown;
}

export type Reply<Data> = { ok: true; data: Data } | Failure;
