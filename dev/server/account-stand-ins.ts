import type { Config } from '@tidebell/server/config';
import type { AccountPorts, Billing, Mail } from '@tidebell/server/ports/account.port';
import { startLocalIssuer } from './identity/local-issuer';

/** Vouches for the receipts that the app's stand-in store writes. */
const billing: Billing = {
  async verify(receipt) {
    const [mark, userId, id] = receipt.split(':');
    return mark === 'dev-receipt' && id ? { id, userId, days: 30 } : null;
  },
};

export async function startAccountStandIns({ LOG_LEVEL }: Pick<Config, 'LOG_LEVEL'>) {
  const { identity, appleTokens, authorizedAtApple, sign, stop } = await startLocalIssuer();
  const mails: Mail[] = [];

  async function send(mail: Mail): Promise<void> {
    mails.push(mail);
    if (LOG_LEVEL !== 'error') console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}\n`);
  }

  const ports: AccountPorts = { identity, appleTokens, billing, mailer: { send } };
  return { ports, mails, authorizedAtApple, signIdentityToken: sign, stop };
}
