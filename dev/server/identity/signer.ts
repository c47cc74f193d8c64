import { randomUUID } from 'node:crypto';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

const LIFETIME_SECONDS = 600;

/** A key pair made for this run. Claims given to `sign` override the usual ones. */
export async function createSigner() {
  const kid = randomUUID();
  const { publicKey, privateKey } = await generateKeyPair('RS256');

  return {
    keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), kid }] }),
    sign(claims: JWTPayload): Promise<string> {
      const iat = Math.floor(Date.now() / 1000);
      return new SignJWT({ iat, exp: iat + LIFETIME_SECONDS, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(privateKey);
    },
  };
}

export type Signer = Awaited<ReturnType<typeof createSigner>>;
