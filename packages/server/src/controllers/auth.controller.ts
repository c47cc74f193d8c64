import type { authEndpoints } from '@tidebell/shared';
import { bearerToken } from '../middleware/access.middleware';
import { deleteAccount } from '../services/account/delete-account';
import { sessionService } from '../services/session.service';
import { userService } from '../services/user.service';
import type { Controller } from './controller';
import { clearSessionCookie, cookieRefreshToken, handOverSession } from './session-cookie';

export const authController: Controller<typeof authEndpoints> = (context) => {
  const users = userService(context);
  const sessions = sessionService(context);

  return {
    async signUp({ body, viewer, response }) {
      const user = await users.create({ ...body, locale: body.locale ?? viewer.locale });
      return handOverSession(response, await sessions.open(user));
    },
    async signIn({ body, response }) {
      const { user, passwordHash } = await users.checkPassword(body);
      return handOverSession(response, await sessions.open(user, passwordHash));
    },
    async refresh({ body, request, response }) {
      return handOverSession(response, await sessions.refresh(body.refreshToken ?? cookieRefreshToken(request)));
    },
    async signOut({ body, request, response }) {
      await sessions.end({
        accessToken: bearerToken(request),
        refreshToken: body.refreshToken ?? cookieRefreshToken(request),
      });
      return clearSessionCookie(response);
    },
    me: ({ viewer }) => viewer.user,
    updateMe: ({ viewer, body }) => users.update(viewer.user.id, body),
    async deleteMe({ viewer, response }) {
      await deleteAccount(context, viewer.user.id);
      return clearSessionCookie(response);
    },
  };
};
