import { ERROR_STATUS } from '@tidebell/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Context } from '../context';
import { ApiError } from '../lib/errors';
import { REQUEST_ID_HEADER } from './request-log.middleware';

// PostgreSQL's class for a value that it cannot hold, such as text with a NUL in it or the year 0000.
const DATA_EXCEPTION = /^22...$/;

function asApiError(error: Error & { status?: number; code?: unknown; limit?: number }): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError('PAYLOAD_TOO_LARGE', `The body is larger than ${error.limit} bytes`);
  if (error.status === 404) return new ApiError('NOT_FOUND', 'No such file');
  if (error.status && error.status < 500) return new ApiError('VALIDATION_FAILED', error.message);
  if (DATA_EXCEPTION.test(String(error.code))) return new ApiError('VALIDATION_FAILED', error.message);
  return undefined;
}

export const unknownRoute: RequestHandler = () => {
  throw new ApiError('NOT_FOUND', 'No such route');
};

export function replyWithFailure({ log }: Context): ErrorRequestHandler {
  return (error: Error, request, response, next) => {
    if (response.headersSent) return next(error);
    let failure = asApiError(error);
    if (!failure) {
      log.error('Request failed', { requestId: response.get(REQUEST_ID_HEADER), path: request.path, error });
      failure = new ApiError('INTERNAL_ERROR', 'Something went wrong on our side');
    }
    response.status(ERROR_STATUS[failure.code]).json(failure.toFailure());
  };
}
