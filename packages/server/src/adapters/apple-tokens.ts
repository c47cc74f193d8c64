import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../config';
import { SECOND } from '../lib/time';
import type { AppleTokens } from '../ports/account.port';
import { APPLE } from './identity-issuers';

type Settings = Pick<Config, 'APPLE_SERVICE_ID' | 'APPLE_TEAM_ID' | 'APPLE_KEY_ID' | 'APPLE_PRIVATE_KEY'>;

/** Someone who is signing in waits for the answer. */
const PATIENCE = 5 * SECOND;

const tokensSchema = z.object({ refresh_token: z.string() });

/** The token endpoints of Sign in with Apple's REST API, if the operator has given a key for them. */
export function createAppleTokens(settings: Settings, origin = APPLE): AppleTokens | null {
  const { APPLE_SERVICE_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: kid, APPLE_PRIVATE_KEY: pem } = settings;
  if (!clientId || !pem) return null;
  const key = createPrivateKey(pem);

  const post = async (path: string, fields: Record<string, string>): Promise<string> => {
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      redirect: 'error',
      signal: AbortSignal.timeout(PATIENCE),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status} ${text.slice(0, 200)}`);
    return text;
  };

  return {
    async exchange({ code, redirectUri }) {
      const answer = await post('/auth/token', { grant_type: 'authorization_code', code, redirect_uri: redirectUri });
      return tokensSchema.parse(JSON.parse(answer)).refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
