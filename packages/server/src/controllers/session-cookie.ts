import type { Session } from '@tidebell/shared';
import type { CookieOptions, Request, Response } from 'express';
import { SESSION_LIFETIME } from '../services/session.service';

const COOKIE = 'tidebell_refresh';

const options = (request: Request): CookieOptions => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: request.secure || request.get('Origin')?.startsWith('https:'),
  path: '/api/auth',
});

/** Browsers, which name their origin on every POST, get the refresh token only where their scripts cannot read it. */
export function handOverSession(response: Response, session: Required<Session>): Session {
  const { refreshToken, ...forBrowsers } = session;
  response.cookie(COOKIE, refreshToken, { ...options(response.req), maxAge: SESSION_LIFETIME });
  return response.req.get('Origin') ? forBrowsers : session;
}

export function cookieRefreshToken(request: Request): string | undefined {
  const token: unknown = request.cookies[COOKIE];
  return typeof token === 'string' ? token : undefined;
}

export function clearSessionCookie(response: Response): null {
  response.clearCookie(COOKIE, options(response.req));
  return null;
}
