import type { SignIn, SignUp, User } from '@tidebell/shared';
import { defineService } from '../context';
import { ApiError } from '../lib/errors';
import { passwordMatches, sealPassword } from '../lib/passwords';
import { isoInstant } from '../lib/time';
import { topic } from '../ports/bus.port';
import * as users from '../repositories/user.repository';

export const userChanged = topic<User>('user-changed');

export const wrongCredentials = () => new ApiError('INVALID_CREDENTIALS', 'The e-mail address or password is wrong');

export const userService = defineService(({ db, clock, bus }) => {
  function withPlan(row: users.UserRow): User {
    const premium = row.premiumUntil !== null && Date.parse(row.premiumUntil) > clock.now();
    return { ...row, plan: premium ? 'premium' : 'free' };
  }

  function existing(row: users.UserRow | undefined): User {
    if (!row) throw new ApiError('NOT_FOUND', 'No such account');
    return withPlan(row);
  }

  return {
    withPlan,

    async create({ password, ...profile }: Required<SignUp>): Promise<User> {
      const passwordHash = await sealPassword(password);
      const row = await users.insert(db, { ...profile, passwordHash, createdAt: isoInstant(clock.now()) });
      if (!row) throw new ApiError('EMAIL_TAKEN', 'An account with this e-mail address already exists');
      return withPlan(row);
    },

    async checkPassword({ email, password }: SignIn): Promise<{ user: User; passwordHash: string }> {
      const account = await users.findPasswordAccount(db, email);
      const matches = await passwordMatches(password, account?.passwordHash);
      if (!account || !matches) throw wrongCredentials();
      const { passwordHash, ...row } = account;
      return { user: withPlan(row), passwordHash };
    },

    get: (id: string): Promise<User> => users.findById(db, id).then(existing),

    /** Google and Apple accounts can share an address with another account; then only the id will do. */
    async find(emailOrId: string): Promise<User> {
      const rows = await users.listByEmailOrId(db, emailOrId.trim().toLowerCase());
      if (rows.length > 1) {
        const choices = rows.map((row) => `${row.id} (${row.displayName}, created ${row.createdAt})`).join(', ');
        throw new ApiError('CONFLICT', `Several accounts have this address. Give one of their ids instead: ${choices}`);
      }
      return existing(rows[0]);
    },

    async update(id: string, change: users.UserChange): Promise<User> {
      const user = existing(await users.update(db, id, change));
      bus.publish(userChanged, user);
      return user;
    },
  };
});
