import { randomUUID } from 'node:crypto';
import { accountPorts } from '@tidebell/server/adapters/account-ports';
import { loadConfig } from '@tidebell/server/config';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createSigner } from '../../dev/server/identity/signer';
import { startAccountServer } from '../support/accounts';
import { apiClient } from '../support/callers';
import { testSettings } from '../support/server';

let server;
beforeAll(async () => void (server = await startAccountServer({ settings: { CORS_ORIGINS: 'https://app.example' } })));
afterAll(() => server.stop());

const send = (proof) => server.guest.post('/auth/identity', proof);
const signIn = async (provider, claims?, more?) =>
  server.guest.data('post', '/auth/identity', { ...(await server.proof(provider, claims)), ...more });

function replaceIssuers(issuers) {
  const before = { ...server.ports.identity };
  Object.assign(server.ports.identity, issuers);
  onTestFinished(() => void Object.assign(server.ports.identity, before));
}

describe('an account', () => {
  test('is made at the first sign-in, and found by its subject even under a new address', async () => {
    const sub = randomUUID();
    const first = await signIn('google', { sub, email: 'Mei@Example.com', email_verified: true, name: '陳美' });
    expect(first.user).toMatchObject({ email: 'mei@example.com', displayName: '陳美', plan: 'free', role: 'user' });

    const second = await signIn('google', { sub, aud: 'google-web', email: 'new@example.com', email_verified: true });
    expect((await apiClient(server.url, second.accessToken).data('get', '/me')).id).toBe(first.user.id);
  });

  test('is never joined to another by its address, or by a subject at the other provider', async () => {
    const { user } = await server.signUp();
    const claims = { sub: randomUUID(), email: user.email, email_verified: true };
    const others = [await signIn('google', claims), await signIn('apple', claims)];
    expect(new Set([user.id, ...others.map((session) => session.user.id)]).size).toBe(3);
  });

  test('is made once by first sign-ins that come together', async () => {
    const sub = randomUUID();
    const sessions = await Promise.all([1, 2, 3, 4].map(() => signIn('apple', { sub })));
    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
  });

  test.each([
    ['true', 'x@privaterelay.appleid.com'],
    ['false', null],
    [false, null],
    [undefined, null],
  ])('with email_verified %j has the address %j', async (email_verified, email) => {
    const { user } = await signIn('apple', { email: 'x@privaterelay.appleid.com', email_verified });
    expect(user.email).toBe(email);
  });

  test('is named by the token, by the app, or plainly', async () => {
    expect((await signIn('google', { name: 'n'.repeat(200) })).user.displayName).toBe('n'.repeat(60));
    expect((await signIn('apple', {}, { displayName: 'Ka Ho' })).user.displayName).toBe('Ka Ho');
    expect((await signIn('apple')).user.displayName).toBe('Investor');
  });
});

describe.each(['google', 'apple'])('a token from %s is refused', (provider) => {
  const other = provider === 'google' ? 'apple' : 'google';
  const withClaims = (claims) => () => server.proof(provider, claims);
  const signedBy = (sign) => () => server.proof(provider, {}, sign);

  async function withSubjectChanged() {
    const proof = await server.proof(provider);
    const [header, , signature] = proof.idToken.split('.');
    const claims = Buffer.from(JSON.stringify({ ...decodeJwt(proof.idToken), sub: 'another' })).toString('base64url');
    return { ...proof, idToken: [header, claims, signature].join('.') };
  }

  async function withItsOwnNonce() {
    const proof = await server.proof(provider);
    return { ...proof, nonce: decodeJwt(proof.idToken).nonce };
  }

  test.each([
    ['expired', withClaims({ exp: Math.floor(Date.now() / 1000) - 60 }), /"exp"/],
    ['without an expiry', withClaims({ exp: undefined }), /expiry/],
    ['for another audience', withClaims({ aud: 'another-app' }), /"aud"/],
    ['from another issuer', withClaims({ iss: `https://${other}.tidebell.test` }), /"iss"/],
    ['without a subject', withClaims({ sub: undefined }), /subject/],
    ['without a nonce', withClaims({ nonce: undefined }), /nonce/],
    ['sent by someone who holds only the token', withItsOwnNonce, /nonce/],
    ['changed after signing', withSubjectChanged, /signature/],
    ['signed with another key', signedBy(async (claims) => (await createSigner()).sign(claims)), /key/],
    ['unsigned', signedBy((claims) => new UnsecuredJWT(claims).setExpirationTime('5m').encode()), /"alg"/],
    [
      'signed with a shared secret',
      signedBy((claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32))),
      /"alg"/,
    ],
    ['not a token', signedBy(() => 'text'), /JWS/],
  ])('when %s', async (_, makeProof, reason) => {
    const { status, body } = await send(await makeProof());
    expect([status, body.error]).toEqual([401, 'INVALID_IDENTITY_TOKEN']);
    expect(body.message).toMatch(reason);
  });

  test('when replayed, at once or after its account is deleted', async () => {
    const proof = await server.proof(provider);
    const replies = await Promise.all([send(proof), send(proof), send(proof)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);

    await apiClient(server.url, replies.find(({ ok }) => ok).body.data.accessToken).data('delete', '/me');
    expect((await send(proof)).body.message).toMatch(/used before/);
  });
});

test('only the providers that are set up for a platform are offered', async () => {
  replaceIssuers(accountPorts(loadConfig(testSettings('unused', { GOOGLE_IOS_CLIENT_ID: 'for-ios' }))).identity);
  const offered = async (platform) => (await server.guest.data('get', `/auth/methods?platform=${platform}`)).providers;

  expect(await offered('ios')).toMatchObject([{ provider: 'google', clientId: 'for-ios' }]);
  expect(await offered('android')).toEqual([]);
  expect((await send({ provider: 'apple', idToken: 'text', nonce: randomUUID() })).body.error).toBe('NOT_CONFIGURED');
});

test('keys that cannot be fetched are not blamed on the token', async () => {
  replaceIssuers({ google: { ...server.ports.identity.google, keys: () => Promise.reject(new Error('No route')) } });
  expect((await send(await server.proof('google'))).body.error).toBe('NOT_READY');
});

test.each([
  ['1.tidebell://sign-in-return', 'tidebell://sign-in-return'],
  ['1.https://app.example/sign-in-return', 'https://app.example/sign-in-return'],
  ['1.https://elsewhere.example/sign-in-return', '/sign-in-return'],
])('Apple’s answer with the state %s is passed on to %s', async (state, app) => {
  const answer = { state, id_token: 'a.b.c', user: '{"name":{"firstName":"家豪 & #"}}' };
  const { status, headers } = await supertest(server.url).post('/api/auth/apple/return').type('form').send(answer);
  const [target, fragment] = headers.location.split('#');

  expect([status, target, headers['cross-origin-opener-policy']]).toEqual([303, app, 'unsafe-none']);
  expect(Object.fromEntries(new URLSearchParams(fragment))).toEqual(answer);
});
