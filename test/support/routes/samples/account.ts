import { hash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { issuerName } from '../../../../dev/server/identity/provider';
import { PASSWORD } from '../../callers';
import { sample } from './sample';

async function identityProof({ accounts }) {
  const nonce = randomUUID();
  const claims = { iss: issuerName('google'), aud: 'google-web', sub: randomUUID(), nonce: hash('sha256', nonce) };
  return { body: { provider: 'google', idToken: await accounts.signIdentityToken(claims), nonce, displayName: 'Mei' } };
}

async function passwordReset({ accounts, owner }) {
  const { email } = owner.user;
  const mail = () => accounts.mails.find(({ to }) => to === email);
  await owner.data('post', '/auth/forgot-password', { email });
  while (!mail()) await setTimeout(5);
  return { body: { email, code: /\d{8}/.exec(mail().text)[0], password: 'another long password' } };
}

export const accountSamples = [
  sample('GET /health', 'open'),
  sample('GET /ready', 'open'),
  sample('POST /auth/sign-up', 'open', () => ({
    body: { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Mei', locale: 'zh-Hant' },
  })),
  sample('POST /auth/sign-in', 'open', ({ owner }) => ({ body: { email: owner.user.email, password: PASSWORD } })),
  sample('POST /auth/refresh', 'open', ({ owner }) => ({ body: { refreshToken: owner.refreshToken } })),
  sample('POST /auth/sign-out', 'open', ({ owner }) => ({ body: { refreshToken: owner.refreshToken } })),
  sample('GET /auth/methods', 'open', { query: { platform: 'ios' } }),
  sample('POST /auth/identity', 'open', identityProof),
  sample('POST /auth/forgot-password', 'open', ({ owner }) => ({ body: { email: owner.user.email } })),
  sample('POST /auth/reset-password', 'open', passwordReset),
  sample('GET /me', 'members'),
  sample('PATCH /me', 'members', { body: { displayName: '陳大文', locale: 'zh-Hant' } }),
  sample('DELETE /me', 'members'),
  sample('POST /me/purchases', 'buyer', ({ owner }) => ({
    body: { receipt: `dev-receipt:${owner.user.id}:${randomUUID()}` },
  })),
];
