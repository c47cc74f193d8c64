import type { Endpoint, EndpointData, EndpointRequest } from '@tidebell/shared';
import { ports } from '../ports';
import { ApiFailure, type ApiRequest } from '../ports/api.port';
import { noteHeard, useConnection } from '../store/connection';
import { usePreferences } from '../store/preferences';
import { useSession } from '../store/session';
import { failedWith } from './failures';
import { createListeners } from './listeners';
import { accessToken, expireSession } from './tokens';

/** The request, which may be left out where the route takes none, and then the options. */
export type CallArguments<E extends Endpoint, Options> = keyof EndpointRequest<E> extends never
  ? [request?: EndpointRequest<E>, options?: Options]
  : [request: EndpointRequest<E>, options?: Options];

const failures = createListeners<{ endpoint: Endpoint; failure: ApiFailure }>();
export const onApiFailure = failures.add;

const currentUserId = () => useSession.getState().user?.id;

async function sendAsUser<E extends Endpoint>(endpoint: E, request: ApiRequest): Promise<EndpointData<E>> {
  const { locale } = usePreferences.getState();
  const send = (token?: string) => ports().api.send(endpoint, { ...request, locale, accessToken: token });
  if (endpoint.access === 'open') return send();

  const caller = currentUserId();
  const tokenRefused = (error: unknown) => caller && caller === currentUserId() && failedWith(error, 'UNAUTHENTICATED');
  const token = await accessToken();
  try {
    return await send(token);
  } catch (error) {
    if (!tokenRefused(error)) throw error;
  }
  return send(await accessToken(token)).catch(async (error: unknown) => {
    if (tokenRefused(error)) await expireSession(error);
    throw error;
  });
}

/** `api.call` without its check of the request's type, for code that is generic over endpoints. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  request?: object,
  options?: { signal?: AbortSignal },
): Promise<EndpointData<E>> {
  try {
    const data = await sendAsUser(endpoint, { ...request, ...options });
    noteHeard();
    return data;
  } catch (failure) {
    if (failure instanceof ApiFailure) {
      // One slow route is no outage while the socket still hears from the server.
      const silent = failure.code === 'TIMED_OUT' && useConnection.getState().socket !== 'connected';
      useConnection.setState({ reachable: failure.code !== 'UNREACHABLE' && !silent });
      failures.notify({ endpoint, failure });
    }
    throw failure;
  }
}

interface Api {
  /** Calls a route as the current user, in their language. */
  call<E extends Endpoint>(endpoint: E, ...rest: CallArguments<E, { signal?: AbortSignal }>): Promise<EndpointData<E>>;
}

export const api: Api = { call: (endpoint, ...[request, options]) => callEndpoint(endpoint, request, options) };
