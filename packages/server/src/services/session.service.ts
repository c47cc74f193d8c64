import { createHmac, createSecretKey, hash, randomBytes, randomUUID } from 'node:crypto';
import type { Session, User } from '@tidebell/shared';
import { jwtVerify, SignJWT } from 'jose';
import { defineService } from '../context';
import { ApiError } from '../lib/errors';
import { DAY, SECOND } from '../lib/time';
import { topic } from '../ports/bus.port';
import * as sessions from '../repositories/session.repository';
import { userService, wrongCredentials } from './user.service';
import type { Member } from './viewer';

/** Long, because someone who only waits for a push may not open the app for months. Each refresh starts it anew. */
export const SESSION_LIFETIME = 365 * DAY;
const ACCESS_TOKEN_LIFETIME = '15 minutes';
/**
 * A replaced token serves until its successor has reached the app, as the reply can be lost, and this much longer for
 * a second tab. Any later use of it ends the session.
 */
const ROTATION_GRACE = 30 * SECOND;

export const sessionsEnded = topic<string[]>('sessions-ended');

const ended = () => new ApiError('UNAUTHENTICATED', 'Your session has ended. Sign in again.');
const hashOf = (token: string) => hash('sha256', token);

// Tokens age by the system's time: the clock port may be replaying another year, many times faster.
const termsOf = (refreshToken: string): sessions.TokenTerms => ({
  tokenHash: hashOf(refreshToken),
  now: new Date(),
  expiresAt: new Date(Date.now() + SESSION_LIFETIME),
});

export const sessionService = defineService((context) => {
  const { db, bus, config } = context;
  const { withPlan } = userService(context);
  const key = createSecretKey(config.SESSION_SECRET, 'utf8');

  const accessTokenFor = (claims: sessions.TokenClaims) =>
    new SignJWT({ ...claims, jti: randomUUID() })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(ACCESS_TOKEN_LIFETIME)
      .sign(key);

  const claimsIn = (accessToken: string) =>
    jwtVerify<sessions.TokenClaims>(accessToken, key, { algorithms: ['HS256'] }).then(
      ({ payload }) => payload,
      () => undefined,
    );

  function announceEnded(ids: string[]): void {
    if (ids.length > 0) bus.publish(sessionsEnded, ids);
  }

  return {
    /** Checking a password takes long enough for a reset to overtake it, so the hash that matched must still stand. */
    async open(user: User, passwordHash?: string): Promise<Required<Session>> {
      const refreshToken = randomBytes(32).toString('base64url');
      const claims = await sessions.insert(db, user.id, termsOf(refreshToken), passwordHash);
      if (!claims) throw wrongCredentials();
      return { accessToken: await accessTokenFor(claims), refreshToken, user };
    },

    async refresh(presented: string | undefined): Promise<Required<Session>> {
      if (!presented) throw ended();
      // The next token follows from this one, so that a repeated request gets the same answer.
      const refreshToken = createHmac('sha256', key).update(`refresh:${presented}`).digest('base64url');
      const graceFrom = new Date(Date.now() - ROTATION_GRACE);
      const found = await sessions.rotate(db, hashOf(presented), termsOf(refreshToken), graceFrom);
      if (!found) {
        announceEnded(await sessions.remove(db, { tokenHash: hashOf(presented) }));
        throw ended();
      }
      const { sessionId, rotations, ...row } = found;
      return { accessToken: await accessTokenFor({ sessionId, rotations }), refreshToken, user: withPlan(row) };
    },

    /** Reads the session on every call, so that a sign-out, a deletion or a change of plan holds at once. */
    async authenticate(accessToken: string): Promise<Member> {
      const claims = await claimsIn(accessToken);
      const row = claims && (await sessions.findUser(db, claims, new Date()));
      if (!claims || !row) throw ended();
      return { user: withPlan(row), sessionId: claims.sessionId, locale: row.locale };
    },

    async end({ accessToken, refreshToken }: { accessToken?: string; refreshToken?: string }): Promise<void> {
      const id = accessToken && (await claimsIn(accessToken))?.sessionId;
      announceEnded(await sessions.remove(db, { id, tokenHash: refreshToken && hashOf(refreshToken) }));
    },

    endedAmong: (ids: string[]) => sessions.listMissing(db, ids),

    endAll: (userId: string) => sessions.remove(db, { userId }).then(announceEnded),

    prune: () => sessions.removeExpired(db, new Date()).then(announceEnded),
  };
});
