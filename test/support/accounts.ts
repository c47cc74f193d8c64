import { createHash, randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { startAccountStandIns } from '../../dev/server/account-stand-ins';
import { startTestServer } from './server';

export const writeReceipt = (userId) => `dev-receipt:${userId}:${randomUUID()}`;

/** A test server with the local issuer, the stand-in store and a mailbox. */
export async function startAccountServer(options = {}) {
  const standIns = await startAccountStandIns({ LOG_LEVEL: 'error' });
  const server = await startTestServer({ ...options, ports: standIns.ports });
  server.context.onStop(standIns.stop);
  const mailsTo = (address) => standIns.mails.filter(({ to }) => to === address);

  return Object.assign(server, {
    ports: standIns.ports,
    authorizedAtApple: standIns.authorizedAtApple,
    mailsTo,

    /** The body of a sign-in with a good token, but for the given claims. */
    async proof(provider, claims = {}, sign = standIns.signIdentityToken) {
      const nonce = randomUUID();
      const idToken = await sign({
        iss: `https://${provider}.tidebell.test`,
        aud: standIns.ports.identity[provider].clientIds.ios,
        sub: randomUUID(),
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      });
      return { provider, idToken, nonce };
    },

    async resetCodeFor(email) {
      const earlier = mailsTo(email).length;
      await server.guest.data('post', '/auth/forgot-password', { email });
      const mail = await vi.waitUntil(() => mailsTo(email)[earlier], { timeout: 10_000, interval: 10 });
      return /\d{8}/.exec(mail.text)[0];
    },
  });
}
