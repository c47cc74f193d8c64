import type { AppPlatform, IdentityProvider } from '@tidebell/shared';
import type { JWTVerifyGetKey } from 'jose';

/** An OpenID provider, and the app's registrations with it. A platform without a client id does not offer it. */
export interface IdentityIssuer {
  /** Each spelling of `iss`. */
  names: string[];
  keys: JWTVerifyGetKey;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientIds: Partial<Record<AppPlatform, string>>;
}

export interface AppleCode {
  code: string;
  /** The address to which Apple sent it. */
  redirectUri: string;
}

export interface AppleTokens {
  /** Gives the refresh token that the code stands for. */
  exchange(code: AppleCode): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
}

export interface Purchase {
  /** The store's own id for the payment. */
  id: string;
  /** The account for which it was made. */
  userId: string;
  days: number;
}

export interface Billing {
  /** Asks the store what a receipt paid for. Null if the store does not vouch for it. */
  verify(receipt: string): Promise<Purchase | null>;
}

export interface AccountPorts {
  identity: Record<IdentityProvider, IdentityIssuer>;
  /** Without one, deleting an account revokes nothing at Apple. */
  appleTokens: AppleTokens | null;
  /** Without one, passwords cannot be reset. */
  mailer: Mailer | null;
  /** Without one, only `admin grant` sets a plan. */
  billing: Billing | null;
}
