import { REQUEST_LIMITS, REQUEST_PARTS, type Endpoint } from '@tidebell/shared';
import express, { type RequestHandler } from 'express';
import type { Context } from '../context';
import type { Call, Controller, Handler } from '../controllers/controller';
import { validate } from '../lib/errors';
import { viewerOf } from '../middleware/access.middleware';
import { oncePerKey } from '../middleware/idempotency.middleware';

export interface RouteGroup {
  /** The heading under which the API reference lists these routes. */
  title: string;
  endpoints: Record<string, Endpoint>;
  controller: Controller<Record<string, Endpoint>>;
}

export const routeGroup = <Group extends Record<string, Endpoint>>(
  title: string,
  endpoints: Group,
  controller: Controller<Group>,
): RouteGroup => ({ title, endpoints, controller }) as unknown as RouteGroup;

/** Reads and validates the request, runs the handler and wraps its result in the envelope. */
export function serve(context: Context, endpoint: Endpoint, handler: Handler<Endpoint>): RequestHandler[] {
  const limit = endpoint.access === 'feed' ? REQUEST_LIMITS.feedBodyBytes : REQUEST_LIMITS.bodyBytes;

  const answer: RequestHandler = async (request, response) => {
    const call: Record<string, unknown> = { viewer: viewerOf(response), request, response };
    for (const part of REQUEST_PARTS) {
      if (endpoint[part]) call[part] = validate(endpoint[part], request[part]);
    }
    const run = async () => handler(call as Call<Endpoint>);
    // A computation writes nothing, and its reply is too large to be worth keeping.
    const data = await (endpoint.rate === 'compute' ? run() : oncePerKey(context, response, call.body, run));
    response
      .status(endpoint.status ?? 200)
      .set('Cache-Control', 'no-store')
      .json({ ok: true, data });
  };

  return endpoint.body ? [express.json({ limit }), answer] : [answer];
}
