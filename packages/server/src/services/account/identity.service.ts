import {
  asDisplayName,
  IDENTITY_PROVIDERS,
  inLocale,
  type AppPlatform,
  type Bilingual,
  type IdentityProof,
  type Locale,
  type ProviderClient,
  type User,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { HOUR, isoInstant, SECOND } from '../../lib/time';
import * as identities from '../../repositories/account/identity.repository';
import * as users from '../../repositories/user.repository';
import { userService } from '../user.service';
import { appleTokenService } from './apple-token.service';
import { refusedToken, verifyIdentityToken, type IdentityClaims } from './identity-token';

const UNNAMED: Bilingual = ['Investor', '投資者'];

export const identityService = defineService((context) => {
  const { db, clock, identity: issuers } = context;
  const { withPlan } = userService(context);

  const newUser = (claims: IdentityClaims, proof: IdentityProof, locale: Locale): users.NewUser => ({
    email: claims.email_verified ? claims.email : null,
    displayName: asDisplayName(claims.name) ?? proof.displayName ?? inLocale(UNNAMED, locale),
    passwordHash: null,
    locale,
    createdAt: isoInstant(clock.now()),
  });

  return {
    clientsFor: (platform: AppPlatform): ProviderClient[] =>
      IDENTITY_PROVIDERS.flatMap((provider) => {
        const { clientIds, authorizationEndpoint, tokenEndpoint } = issuers[provider];
        const clientId = clientIds[platform];
        return clientId ? [{ provider, clientId, authorizationEndpoint, tokenEndpoint }] : [];
      }),

    /** Never joins accounts by address: whoever had registered someone else's would then share their account. */
    async findOrCreate(proof: IdentityProof, locale: Locale): Promise<User> {
      const claims = await verifyIdentityToken(issuers[proof.provider], proof);
      const identity = { provider: proof.provider, subject: claims.sub };
      const refreshToken = await appleTokenService(context).refreshTokenFor(proof.idToken);

      return db.transaction(async (transaction) => {
        const fresh = await identities.spendNonce(transaction, claims.nonce, new Date(claims.exp * SECOND));
        if (!fresh) throw refusedToken('it has been used before');
        const known = await identities.holdAndFindUser(transaction, identity);
        const user = known ?? (await users.insert(transaction, newUser(claims, proof, locale)));
        if (!user) throw new Error('An account without a password conflicted with another');
        if (!known) await identities.link(transaction, identity, user.id);
        if (refreshToken) await identities.setRefreshToken(transaction, identity, refreshToken);
        return withPlan(user);
      });
    },

    prune: () => identities.forgetNonces(db, new Date(Date.now() - HOUR)),
  };
});
