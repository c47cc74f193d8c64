import { hash } from 'node:crypto';
import { emailSchema, type IdentityProof } from '@tidebell/shared';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../lib/errors';
import type { IdentityIssuer } from '../../ports/account.port';

const CLOCK_TOLERANCE = '30 seconds';

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  exp: z.number(),
  nonce: z.string(),
  name: z.string().optional(),
  email: emailSchema.nullable().catch(null),
  // Apple sends this as a boolean or as text.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});
export type IdentityClaims = z.infer<typeof claimsSchema>;

export const refusedToken = (reason: string) =>
  new ApiError('INVALID_IDENTITY_TOKEN', `The identity token was refused: ${reason}`);

/** Tells a provider whose keys cannot be fetched from a token that names no key of theirs. */
const keysOf =
  (issuer: IdentityIssuer): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await issuer.keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('NOT_READY', "The provider's keys could not be fetched. Try again shortly.");
    }
  };

export async function verifyIdentityToken(issuer: IdentityIssuer, proof: IdentityProof): Promise<IdentityClaims> {
  const audience = Object.values(issuer.clientIds).filter(Boolean);
  if (audience.length === 0) throw new ApiError('NOT_CONFIGURED', `Sign-in with ${proof.provider} is not set up`);

  const { payload } = await jwtVerify(proof.idToken, keysOf(issuer), {
    algorithms: ['RS256'],
    issuer: issuer.names,
    audience,
    clockTolerance: CLOCK_TOLERANCE,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? refusedToken(error.message) : error;
  });

  const claims = claimsSchema.safeParse(payload).data;
  if (!claims) throw refusedToken('it lacks a subject, an expiry or a nonce');
  // The token holds only the hash, so whoever catches it on its way back to the app cannot use it.
  if (claims.nonce !== hash('sha256', proof.nonce)) throw refusedToken('its nonce does not match');
  return claims;
}
