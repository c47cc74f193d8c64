import type { Failure } from '@tidebell/shared';
import { AxiosError, create, isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import { ApiFailure, type ApiPort, type ApiRequest } from '../ports/api.port';

const TIMEOUT_MS = 8000;
/** Longer than the server allows costly work, which a retry would otherwise start a second time. */
const COMPUTE_TIMEOUT_MS = 35_000;
const RETRY_DELAY_MS = 400;
const GATEWAY_STATUSES = [502, 503, 504];

const replyOf = (error: AxiosError) => error.response?.data as Partial<Failure> | undefined;

/** No answer came, or only a proxy's. */
const wentUnanswered = (error: AxiosError) =>
  !error.response || (GATEWAY_STATUSES.includes(error.response.status) && !replyOf(error)?.error);

function toFailure(error: AxiosError): ApiFailure {
  const reply = replyOf(error);
  const retried = Boolean(error.config?.['axios-retry']?.retryCount);
  if (reply?.error) return new ApiFailure(reply.error, reply.message ?? error.message, reply.details, retried);
  if (error.code === AxiosError.ETIMEDOUT) return new ApiFailure('TIMED_OUT', error.message);
  return new ApiFailure(wentUnanswered(error) ? 'UNREACHABLE' : 'INTERNAL_ERROR', error.message);
}

const fillPath = (path: string, params: ApiRequest['params']) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));

export function createHttpApi(serverUrl: string, newKey: () => string): ApiPort {
  const http = create({
    baseURL: `${serverUrl}/api`,
    withCredentials: true,
    transitional: { clarifyTimeoutError: true },
  });
  axiosRetry(http, {
    retries: 1,
    shouldResetTimeout: true,
    retryDelay: () => RETRY_DELAY_MS,
    retryCondition: (error) => wentUnanswered(error) && !isCancel(error),
  });

  return {
    async send({ method, path, rate }, { params, query, body, accessToken, locale, signal }) {
      const headers = {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Accept-Language': locale,
        // The retry carries the same key, so the server does a write once.
        'Idempotency-Key': method === 'get' ? undefined : newKey(),
      };
      const timeout = rate === 'compute' ? COMPUTE_TIMEOUT_MS : TIMEOUT_MS;
      const { data: reply } = await http
        .request({ method, url: fillPath(path, params), params: query, data: body, headers, signal, timeout })
        .catch((error: unknown) => {
          throw isAxiosError(error) && !signal?.aborted ? toFailure(error) : error;
        });
      // A Wi-Fi login page answers every address with 200.
      if (!reply?.ok) throw new ApiFailure('UNREACHABLE', 'The answer did not come from the API');
      return reply.data;
    },
  };
}
