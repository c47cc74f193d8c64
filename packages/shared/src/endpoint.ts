import type { z } from 'zod';

/**
 * Who may call a route. Anyone may call `open` and `public` ones, but only `public` ones look at who it is.
 * Premium is decided by services, because a refusal can carry a teaser.
 */
export type Access = 'open' | 'public' | 'user' | 'editor' | 'feed';

/** A tighter allowance on top of the general one: `credentials` for guessable secrets, `compute` for costly work. */
type RateClass = 'credentials' | 'compute';

/** One route, declared once for the server's validation, the app's client and the OpenAPI page. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below `/api`, with `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  rate?: RateClass;
  status?: 201;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** For a body whose items are judged one by one: what a good item is. */
  record?: z.ZodType;
  response: z.ZodType;
}

export const REQUEST_PARTS = ['params', 'query', 'body'] as const;
type RequestPart = (typeof REQUEST_PARTS)[number];

/** What a client sends. */
export type EndpointRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };
/** What a controller receives. */
export type EndpointInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };
/** The `data` of a successful reply. */
export type EndpointData<E extends Endpoint> = z.output<E['response']>;

export const defineEndpoints = <Group extends Record<string, Endpoint>>(group: Group): Group => group;
