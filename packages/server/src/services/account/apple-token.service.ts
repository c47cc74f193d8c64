import { hash } from 'node:crypto';
import { defineService } from '../../context';
import { ApiError } from '../../lib/errors';
import type { AppleCode } from '../../ports/account.port';
import type { Queue } from '../../ports/job-queue.port';
import * as codes from '../../repositories/account/apple-code.repository';

/** Each wait is about twice the last, so the tries span a day or so. */
export const revocationQueue: Queue<{ refreshToken: string }> = {
  name: 'revoke-apple-token',
  retries: { limit: 16, firstDelaySeconds: 1 },
  timeoutSeconds: 30,
};

const hashOf = (idToken: string) => hash('sha256', idToken);

/** Apple wants a deleted account's token revoked, and gives that token only for the code of a sign-in. */
export const appleTokenService = defineService(({ db, log, appleTokens }) => ({
  async keepCode(idToken: string, code: AppleCode): Promise<void> {
    if (appleTokens) await codes.insert(db, hashOf(idToken), code);
  },

  /** Exchanges the code that came with this identity token, if one did. */
  async refreshTokenFor(idToken: string): Promise<string | undefined> {
    const code = await codes.find(db, hashOf(idToken));
    if (!code) return undefined;
    const refreshToken = await appleTokens?.exchange(code).catch((error: unknown) => {
      log.error("Apple's code could not be exchanged", { redirectUri: code.redirectUri, error });
      throw new ApiError('NOT_READY', 'Apple did not confirm the sign-in. Try again shortly.');
    });
    await codes.remove(db, hashOf(idToken));
    return refreshToken;
  },

  async revoke(refreshToken: string): Promise<void> {
    if (!appleTokens) throw new Error('APPLE_PRIVATE_KEY is no longer set');
    await appleTokens.revoke(refreshToken);
  },

  prune: () => codes.removeOld(db),
}));
