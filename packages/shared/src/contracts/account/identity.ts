import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { deviceSchema } from '../alerts';
import { displayNameSchema, sessionSchema } from '../auth';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

const platformSchema = deviceSchema.shape.platform;
export type AppPlatform = z.infer<typeof platformSchema>;

/** Where a provider's page hands its answer to the app. */
export const SIGN_IN_RETURN_PATH = '/sign-in-return';
export const PHONE_RETURN_URL = `tidebell:/${SIGN_IN_RETURN_PATH}`;
/** Apple answers only by a form post to an https address, so the server passes its answer on. */
export const APPLE_RETURN_PATH = '/api/auth/apple/return';

const providerClientSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
});
export type ProviderClient = z.infer<typeof providerClientSchema>;

const identityProofSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  idToken: z.string().min(1).max(8192),
  nonce: z.string().min(16).max(200).describe("A random text. Its SHA-256, in hex, must be the token's nonce."),
  displayName: displayNameSchema.optional().describe('Apple gives the name once, outside the token.'),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

/** A provider's name for someone, cut to what a profile holds. */
export const asDisplayName = (name: string | undefined): string | undefined =>
  displayNameSchema.safeParse(name?.slice(0, displayNameSchema.maxLength ?? undefined)).data;

export const identityEndpoints = defineEndpoints({
  methods: {
    method: 'get',
    path: '/auth/methods',
    summary: 'The sign-in providers set up for a platform, and whether a password can be reset',
    access: 'open',
    query: z.object({ platform: platformSchema.default('web') }),
    response: z.object({ providers: z.array(providerClientSchema), passwordReset: z.boolean() }),
  },
  signIn: {
    method: 'post',
    path: '/auth/identity',
    summary: 'Sign in with a Google or Apple identity token, creating the account the first time',
    access: 'open',
    rate: 'credentials',
    body: identityProofSchema,
    response: sessionSchema,
  },
});
