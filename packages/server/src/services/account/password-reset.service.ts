import { createHmac, randomInt } from 'node:crypto';
import { RESET_CODE, type PasswordReset, type User } from '@tidebell/shared';
import { defineService } from '../../context';
import { ApiError } from '../../lib/errors';
import { sealPassword } from '../../lib/passwords';
import type { Mailer } from '../../ports/account.port';
import * as resets from '../../repositories/account/password-reset.repository';
import * as users from '../../repositories/user.repository';
import { sessionService } from '../session.service';
import { userService } from '../user.service';
import { resetMail } from './reset-mail';

const newCode = () => String(randomInt(10 ** RESET_CODE.digits)).padStart(RESET_CODE.digits, '0');

/** Codes age by the system's time, as tokens do. */
export const passwordResetService = defineService((context) => {
  const { db, config, log, mailer } = context;
  const sending = new Set<Promise<unknown>>();
  context.onStop(() => Promise.all(sending));

  // Keyed, because a plain hash of so few digits is undone by trying them all.
  const hashOf = (email: string, code: string) =>
    createHmac('sha256', config.SESSION_SECRET).update(`reset:${email}:${code}`).digest('base64url');

  async function mailCode({ send }: Mailer, email: string): Promise<void> {
    const account = await users.findPasswordAccount(db, email);
    if (!account) return;
    const code = newCode();
    const issued = await resets.issue(db, account.id, hashOf(email, code), new Date());
    if (issued) await send(resetMail(email, code, account.locale));
  }

  return {
    available: mailer !== null,

    /** Returns before it looks the address up, so that neither time nor failure tells which have accounts. */
    sendCode(email: string): void {
      if (!mailer) throw new ApiError('NOT_CONFIGURED', 'This server sends no e-mail, so passwords cannot be reset');
      const work = mailCode(mailer, email)
        .catch((error: unknown) => log.error('A reset code could not be sent', { error }))
        .finally(() => sending.delete(work));
      sending.add(work);
    },

    async reset({ email, code, password }: PasswordReset): Promise<User> {
      const attempt = await resets.attempt(db, email, hashOf(email, code), new Date());
      if (!attempt?.accepted) throw new ApiError('INVALID_RESET_CODE', 'The code is wrong, expired or used up');
      await users.setPasswordHash(db, attempt.userId, await sealPassword(password));
      await sessionService(context).endAll(attempt.userId);
      return userService(context).get(attempt.userId);
    },
  };
});
