import { createTransport } from 'nodemailer';
import { SECOND } from '../lib/time';
import type { Mailer } from '../ports/account.port';

/** A shutdown waits for the mail in hand. */
const TIMEOUT = 15 * SECOND;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT },
    { from },
  );
  return { send: (mail) => transport.sendMail(mail) };
}
