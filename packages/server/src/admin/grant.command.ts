import { marketSchema, ROLES } from '@tidebell/shared';
import { Command } from 'commander';
import { z } from 'zod';
import { SetupError, validate } from '../lib/errors';
import { DAY, isoInstant } from '../lib/time';
import { userService } from '../services/user.service';
import { withContext } from './with-context';

const optionsSchema = z
  .object({
    premiumDays: z.coerce.number().int().min(0).max(36_500),
    role: z.enum(ROLES),
    realtime: z
      .string()
      .transform((text) => (text === 'none' ? [] : text.toUpperCase().split(',')))
      .pipe(z.array(marketSchema)),
  })
  .partial();

export const grantCommand = new Command('grant')
  .description("set an account's plan, role or real-time markets")
  .argument('<email>', "the account's e-mail address, or its id")
  .option('--premium-days <days>', 'premium for this many days from now; 0 ends it')
  .option('--role <role>', ROLES.join(' or '))
  .option('--realtime <markets>', 'the markets seen in real time, such as HK,US,FUT, or none')
  .action((email: string, given: object) => {
    if (Object.keys(given).length === 0) throw new SetupError('Give --premium-days, --role or --realtime');
    const { premiumDays, role, realtime } = validate(optionsSchema, given);

    return withContext(async (context) => {
      const users = userService(context);
      const premiumUntil = premiumDays === undefined ? undefined : isoInstant(context.clock.now() + premiumDays * DAY);
      const user = await users.update((await users.find(email)).id, { premiumUntil, role, realtimeMarkets: realtime });
      const plan = user.plan === 'premium' ? `premium until ${user.premiumUntil}` : 'free';
      console.log(`${email}: ${user.role}, ${plan}, real time in ${user.realtimeMarkets.join(', ') || 'no market'}`);
    });
  });
