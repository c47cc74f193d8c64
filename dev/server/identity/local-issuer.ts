import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createAppleTokens } from '@tidebell/server/adapters/apple-tokens';
import type { IdentityIssuer } from '@tidebell/server/ports/account.port';
import { IDENTITY_PROVIDERS, type IdentityProvider } from '@tidebell/shared';
import express from 'express';
import { appleTokenEndpoints } from './apple-tokens';
import { issuerName, providerRouter } from './provider';
import { createSigner } from './signer';

/** Stands in for Google and Apple, on a free port of its own. */
export async function startLocalIssuer() {
  const signer = await createSigner();
  const apple = appleTokenEndpoints();
  const app = express().use('/apple/auth', apple.router);
  for (const provider of IDENTITY_PROVIDERS) app.use(`/${provider}`, providerRouter(provider, signer, apple));
  const server = app.listen(0).unref();
  await once(server, 'listening');
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  const issuerFor = (provider: IdentityProvider, clientIds: IdentityIssuer['clientIds']): IdentityIssuer => ({
    names: [issuerName(provider)],
    keys: signer.keys,
    authorizationEndpoint: `${url}/${provider}/authorize`,
    tokenEndpoint: `${url}/${provider}/token`,
    clientIds,
  });
  const serviceId = apple.settings.APPLE_SERVICE_ID;

  return {
    identity: {
      google: issuerFor('google', { web: 'google-web', ios: 'google-ios', android: 'google-android' }),
      apple: issuerFor('apple', { web: serviceId, ios: serviceId, android: serviceId }),
    },
    appleTokens: createAppleTokens(apple.settings, `${url}/apple`),
    authorizedAtApple: apple.authorized,
    sign: signer.sign,
    stop: () => server.close().closeAllConnections(),
  };
}
