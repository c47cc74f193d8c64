import { createRemoteJWKSet } from 'jose';
import type { Config } from '../config';
import type { IdentityIssuer } from '../ports/account.port';

export const googleIssuer = (config: Config): IdentityIssuer => ({
  names: ['https://accounts.google.com', 'accounts.google.com'],
  keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
  clientIds: {
    web: config.GOOGLE_WEB_CLIENT_ID,
    ios: config.GOOGLE_IOS_CLIENT_ID,
    android: config.GOOGLE_ANDROID_CLIENT_ID,
  },
});

export const APPLE = 'https://appleid.apple.com';

/** Every platform signs in on Apple's web page, and so under the one Services ID. */
export const appleIssuer = ({ APPLE_SERVICE_ID }: Config): IdentityIssuer => ({
  names: [APPLE],
  keys: createRemoteJWKSet(new URL(`${APPLE}/auth/keys`)),
  authorizationEndpoint: `${APPLE}/auth/authorize`,
  tokenEndpoint: `${APPLE}/auth/token`,
  clientIds: { web: APPLE_SERVICE_ID, ios: APPLE_SERVICE_ID, android: APPLE_SERVICE_ID },
});
