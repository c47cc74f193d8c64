import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { accountPorts } from '@tidebell/server/adapters/account-ports';
import { loadConfig } from '@tidebell/server/config';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startAccountServer } from '../support/accounts';
import { apiClient } from '../support/callers';
import { testSettings } from '../support/server';

const server = await startAccountServer();
const { authorizedAtApple, ports } = server;
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const postForm = (url, fields) => fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

/** Goes through the local issuer's page and back through the server, as a browser does. */
async function proofFor(email) {
  const nonce = randomUUID();
  const request = {
    client_id: ports.identity.apple.clientIds.ios,
    redirect_uri: `${server.url}/api/auth/apple/return`,
    response_type: 'code id_token',
    response_mode: 'form_post',
    state: '1',
    nonce: hash('sha256', nonce),
  };
  const page = await postForm(`${ports.identity.apple.authorizationEndpoint}?${new URLSearchParams(request)}`, {
    email,
    name: 'Mei',
  });
  const fields = Array.from((await page.text()).matchAll(/name="(\w+)" value="(.*?)"/g), (match) => match.slice(1));
  const { headers } = await postForm(request.redirect_uri, fields);
  const answer = new URLSearchParams(headers.get('location').split('#')[1]);
  expect(answer.has('code')).toBe(false);
  return { provider: 'apple', idToken: answer.get('id_token'), nonce };
}

const signIn = async (proof) =>
  apiClient(server.url, (await server.guest.data('post', '/auth/identity', proof)).accessToken);

test('deleting an account takes the app off its Apple account, and off nobody else’s', async () => {
  await signIn(await proofFor('staying@example.com'));
  await signIn(await proofFor('leaving@example.com'));
  const secondPhone = await signIn(await proofFor('leaving@example.com'));
  expect(authorizedAtApple).toContain('leaving@example.com');

  await secondPhone.data('delete', '/me');
  await expect.poll(() => [...authorizedAtApple]).toEqual(['staying@example.com']);
});

test('an account from before the key was set gets its token at the next sign-in', async () => {
  const email = 'early@example.com';
  const early = await signIn(await server.proof('apple', { sub: hash('sha1', email) }));
  await signIn(await proofFor(email));

  await early.data('delete', '/me');
  await expect.poll(() => authorizedAtApple.has(email)).toBe(false);
});

test('while Apple is down, an account is deleted at once and its token is revoked later', async () => {
  const member = await signIn(await proofFor('patient@example.com'));
  const revoke = vi.spyOn(ports.appleTokens, 'revoke').mockRejectedValue(new Error('No route'));
  await member.data('delete', '/me');
  await expect.poll(() => revoke).toHaveBeenCalled();
  expect(await server.context.db.query(`SELECT FROM users WHERE email = 'patient@example.com'`)).toEqual([]);

  revoke.mockRestore();
  await expect.poll(() => authorizedAtApple.has('patient@example.com')).toBe(false);
});

test('a sign-in whose code Apple refuses makes no account, and can be tried again, once', async () => {
  const proof = await proofFor('unlucky@example.com');
  const logged = vi.spyOn(server.context.log, 'error').mockReturnThis();
  const { exchange } = ports.appleTokens;
  vi.spyOn(ports.appleTokens, 'exchange').mockImplementationOnce((kept) => exchange({ ...kept, code: 'another' }));
  expect((await server.guest.post('/auth/identity', proof)).body.error).toBe('NOT_READY');
  expect(logged.mock.lastCall[1].error.message).toContain('invalid_grant');
  expect(await server.context.db.query(`SELECT FROM users WHERE email = 'unlucky@example.com'`)).toEqual([]);

  await signIn(proof);
  await expect(signIn(proof)).rejects.toThrow('used before');
});

test('the key is optional, but is checked at start-up with the ids that go with it', () => {
  const start = (settings) => accountPorts(loadConfig(testSettings('unused', { APPLE_SERVICE_ID: 'id', ...settings })));
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = { APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
  const ids = { APPLE_TEAM_ID: 'team', APPLE_KEY_ID: 'key' };

  expect(start({}).appleTokens).toBeNull();
  expect(start({ ...ids, ...key }).appleTokens).not.toBeNull();
  expect(() => start(key)).toThrow(/APPLE_TEAM_ID[^]*APPLE_KEY_ID/);
  expect(() => start(ids)).toThrow('APPLE_PRIVATE_KEY: is needed');
  expect(() => start({ ...ids, APPLE_PRIVATE_KEY: 'AuthKey.p8' })).toThrow('APPLE_PRIVATE_KEY: needs the whole text');
});
