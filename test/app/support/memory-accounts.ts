import { randomUUID } from 'node:crypto';
import { ApiFailure } from '@tidebell/mobile/ports/api.port';
import { authEndpoints, MARKETS } from '@tidebell/shared';
import { NOW } from './fixed-market';

export const EMAIL = 'investor@example.com';
export const PASSWORD = 'correct horse battery';

/** Accounts and their rotating tokens. */
export function createMemoryAccounts() {
  const accounts = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();

  function openSession(user) {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user };
    accessTokens.set(session.accessToken, user);
    refreshTokens.set(session.refreshToken, user);
    return session;
  }

  function signUp({ email = EMAIL, password = PASSWORD, ...profile } = {}) {
    if (accounts.has(email)) throw new ApiFailure('EMAIL_TAKEN', 'Taken');
    const usual = { displayName: 'Test investor', plan: 'free', premiumUntil: null, role: 'user', locale: 'en' };
    const user = { id: randomUUID(), email, ...usual, realtimeMarkets: [...MARKETS], createdAt: NOW, ...profile };
    accounts.set(email, { user, password });
    return openSession(user);
  }

  return {
    signUp,
    userOf: (accessToken) => accessTokens.get(accessToken),
    expireAccessTokens: () => accessTokens.clear(),
    endSessions: () => [accessTokens, refreshTokens].forEach((tokens) => tokens.clear()),

    serve({ answer }) {
      answer(authEndpoints.signUp, ({ body }) => signUp(body));
      answer(authEndpoints.signIn, ({ body }) => {
        const account = accounts.get(body.email);
        if (account?.password !== body.password) throw new ApiFailure('INVALID_CREDENTIALS', 'Wrong');
        return openSession(account.user);
      });
      answer(authEndpoints.refresh, ({ body }) => {
        const user = refreshTokens.get(body.refreshToken);
        if (!refreshTokens.delete(body.refreshToken)) throw new ApiFailure('UNAUTHENTICATED', 'Ended');
        return openSession(user);
      });
      answer(authEndpoints.signOut, ({ body }) => void refreshTokens.delete(body.refreshToken));
      answer(authEndpoints.me, ({ user }) => user);
      answer(authEndpoints.updateMe, ({ user, body }) => Object.assign(user, body));
      answer(authEndpoints.deleteMe, ({ user }) => void accounts.delete(user.email));
    },
  };
}
