import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { IdentityIssuer } from '@tidebell/server/ports/account.port';
import { IDENTITY_PROVIDERS, type IdentityProvider } from '@tidebell/shared';
import express from 'express';
import { issuerName, providerRouter } from './provider';
import { createSigner } from './signer';

/** Stands in for Google and Apple, on a free port of its own. */
export async function startLocalIssuer() {
  const signer = await createSigner();
  const app = express();
  for (const provider of IDENTITY_PROVIDERS) app.use(`/${provider}`, providerRouter(provider, signer));
  const server = app.listen(0).unref();
  await once(server, 'listening');
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  const issuerFor = (provider: IdentityProvider): IdentityIssuer => ({
    names: [issuerName(provider)],
    keys: signer.keys,
    authorizationEndpoint: `${url}/${provider}/authorize`,
    tokenEndpoint: `${url}/${provider}/token`,
    clientIds: { web: `${provider}-web`, ios: `${provider}-ios`, android: `${provider}-android` },
  });

  return {
    identity: { google: issuerFor('google'), apple: issuerFor('apple') },
    sign: signer.sign,
    stop: () => server.close().closeAllConnections(),
  };
}
