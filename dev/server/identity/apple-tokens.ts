import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { jwtVerify } from 'jose';

interface Grant {
  email: string;
  redirectUri: string;
  idToken: string;
}

/** Apple's token and revocation endpoints, with the developer's key that they accept. */
export function appleTokenEndpoints() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const settings = {
    APPLE_SERVICE_ID: 'apple-service',
    APPLE_TEAM_ID: 'LOCALTEAM1',
    APPLE_KEY_ID: 'LOCALKEY01',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  const byCode = new Map<string, Grant>();
  const byRefreshToken = new Map<string, Grant>();
  /** The addresses whose Apple account lists the app. */
  const authorized = new Set<string>();

  async function isKnownClient({ client_id, client_secret }: Record<string, string>): Promise<boolean> {
    const secret = await jwtVerify(client_secret, publicKey, {
      algorithms: ['ES256'],
      issuer: settings.APPLE_TEAM_ID,
      subject: settings.APPLE_SERVICE_ID,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => undefined);
    return client_id === settings.APPLE_SERVICE_ID && secret?.protectedHeader.kid === settings.APPLE_KEY_ID;
  }

  const router = Router()
    .use(express.urlencoded(), async (request, response, next) => {
      if (await isKnownClient(request.body)) next();
      else response.status(400).json({ error: 'invalid_client' });
    })
    .post('/token', ({ body }, response) => {
      const grant = byCode.get(body.code);
      byCode.delete(body.code);
      if (!grant || body.grant_type !== 'authorization_code' || body.redirect_uri !== grant.redirectUri) {
        return void response.status(400).json({ error: 'invalid_grant' });
      }
      const tokens = { access_token: randomUUID(), refresh_token: randomUUID(), id_token: grant.idToken };
      byRefreshToken.set(tokens.refresh_token, grant);
      response.json({ ...tokens, token_type: 'Bearer', expires_in: 3600 });
    })
    .post('/revoke', ({ body }, response) => {
      const grant = byRefreshToken.get(body.token);
      if (grant && body.token_type_hint === 'refresh_token') authorized.delete(grant.email);
      // Apple answers a token that it does not know in the same way.
      response.end();
    });

  function issueCode(grant: Grant): string {
    const code = randomUUID();
    byCode.set(code, grant);
    authorized.add(grant.email);
    return code;
  }

  return { settings, router, issueCode, authorized };
}

export type AppleTokenEndpoints = ReturnType<typeof appleTokenEndpoints>;
