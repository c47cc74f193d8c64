import type { identityEndpoints, passwordResetEndpoints, purchaseEndpoints } from '@tidebell/shared';
import { identityService } from '../services/account/identity.service';
import { passwordResetService } from '../services/account/password-reset.service';
import { purchaseService } from '../services/account/purchase.service';
import { sessionService } from '../services/session.service';
import type { Controller } from './controller';
import { handOverSession } from './session-cookie';

export const identityController: Controller<typeof identityEndpoints> = (context) => ({
  methods: ({ query }) => ({
    providers: identityService(context).clientsFor(query.platform),
    passwordReset: passwordResetService(context).available,
  }),
  async signIn({ body, viewer, response }) {
    const user = await identityService(context).findOrCreate(body, viewer.locale);
    return handOverSession(response, await sessionService(context).open(user));
  },
});

export const passwordResetController: Controller<typeof passwordResetEndpoints> = (context) => ({
  sendCode({ body }) {
    passwordResetService(context).sendCode(body.email);
    return null;
  },
  async reset({ body, response }) {
    const user = await passwordResetService(context).reset(body);
    return handOverSession(response, await sessionService(context).open(user));
  },
});

export const purchaseController: Controller<typeof purchaseEndpoints> = (context) => ({
  redeem: ({ viewer, body }) => purchaseService(context).redeem(viewer.user.id, body.receipt),
});
