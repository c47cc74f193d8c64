import type { Config } from '../config';
import type { AccountPorts } from '../ports/account.port';
import { createAppleTokens } from './apple-tokens';
import { appleIssuer, googleIssuer } from './identity-issuers';
import { createSmtpMailer } from './smtp-mailer';

export const accountPorts = (config: Config): AccountPorts => ({
  identity: { google: googleIssuer(config), apple: appleIssuer(config) },
  appleTokens: createAppleTokens(config),
  mailer: config.SMTP_URL && config.MAIL_FROM ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
  billing: null,
});
