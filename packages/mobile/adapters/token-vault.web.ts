import type { TokenVaultPort } from '../ports/token-vault.port';

/** A browser keeps the refresh token in an HttpOnly cookie, which scripts can neither read nor write. */
export const tokenVault: TokenVaultPort = {
  read: async () => undefined,
  write: async () => undefined,
};
