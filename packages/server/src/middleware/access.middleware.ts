import { hash, timingSafeEqual } from 'node:crypto';
import { localeOf, type Access } from '@tidebell/shared';
import type { Request, RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { ApiError } from '../lib/errors';
import { sessionService } from '../services/session.service';
import { GUEST, type Viewer } from '../services/viewer';

export const bearerToken = (request: Request): string | undefined =>
  /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];

export const viewerOf = (response: Response): Viewer => response.locals.viewer as Viewer;

const digest = (text: string) => hash('sha256', text, 'buffer');

/** For the operator's own systems. A key that is not set admits nobody. */
export function requireKey({ config }: Context, request: Request, setting: 'FEED_KEY' | 'METRICS_KEY'): void {
  const [token, key] = [bearerToken(request), config[setting]];
  if (token && key && timingSafeEqual(digest(token), digest(key))) return;
  throw new ApiError('UNAUTHENTICATED', `Send the server's ${setting} as a bearer token`);
}

async function identify(context: Context, access: Access, request: Request): Promise<Viewer> {
  if (access === 'feed') requireKey(context, request, 'FEED_KEY');
  if (access === 'feed' || access === 'open') return GUEST;
  const token = bearerToken(request);
  const viewer = token ? await sessionService(context).authenticate(token) : GUEST;
  if (access === 'public') return viewer;
  if (!viewer.user) throw new ApiError('UNAUTHENTICATED', 'Sign in first');
  if (access === 'editor' && viewer.user.role !== 'editor') throw new ApiError('FORBIDDEN', 'Only editors may do this');
  return viewer;
}

/** Finds out who is calling and in which language, and turns away those whom the route is not for. */
export function admit(context: Context, access: Access): RequestHandler {
  return async (request, response, next) => {
    const viewer = await identify(context, access, request);
    const [language = '*'] = request.acceptsLanguages();
    response.locals.viewer = language === '*' ? viewer : { ...viewer, locale: localeOf(language) };
    next();
  };
}
