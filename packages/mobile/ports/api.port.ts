import type { Endpoint, EndpointData, ErrorCode, Locale } from '@tidebell/shared';

export interface ApiRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  accessToken?: string;
  locale?: Locale;
  signal?: AbortSignal;
}

/** The server's own codes, and the two ways of not hearing from it. */
export type FailureCode = ErrorCode | 'UNREACHABLE' | 'TIMED_OUT';

export class ApiFailure extends Error {
  override name = 'ApiFailure';

  constructor(
    readonly code: FailureCode,
    message: string,
    readonly details?: unknown,
    /** True if this answers a second attempt, in which case the first may have been carried out. */
    readonly retried = false,
  ) {
    super(message);
  }
}

export interface ApiPort {
  /** Resolves to the reply's `data`, or rejects with an `ApiFailure`. */
  send<E extends Endpoint>(endpoint: E, request: ApiRequest): Promise<EndpointData<E>>;
}
