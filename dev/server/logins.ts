import type { Context } from '@tidebell/server/context';
import { ApiError } from '@tidebell/server/lib/errors';
import { DAY, isoInstant } from '@tidebell/server/lib/time';
import { userService } from '@tidebell/server/services/user.service';

export const DEV_PASSWORD = 'tidebell-dev';

export const DEV_LOGINS = [
  { email: 'free@tidebell.test', displayName: 'Free Account', role: 'user', premium: false },
  { email: 'premium@tidebell.test', displayName: 'Premium Account', role: 'user', premium: true },
  { email: 'editor@tidebell.test', displayName: 'Editor Account', role: 'editor', premium: true },
] as const;

export async function seedLogins(context: Context): Promise<void> {
  const users = userService(context);
  const premiumUntil = isoInstant(context.clock.now() + 3650 * DAY);

  await Promise.all(
    DEV_LOGINS.map(async ({ email, displayName, role, premium }) => {
      try {
        const { id } = await users.create({ email, displayName, password: DEV_PASSWORD, locale: 'en' });
        await users.update(id, { role, premiumUntil: premium ? premiumUntil : null });
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'EMAIL_TAKEN')) throw error;
      }
    }),
  );
}
