import { authEndpoints } from '@tidebell/shared';
import { api } from '../lib/api';
import { setUser } from '../lib/session';
import type { BillingPort, PlanStatus } from '../ports/account.port';
import { useSession } from '../store/session';

async function getPlan(): Promise<PlanStatus> {
  const user = await api.call(authEndpoints.me);
  setUser(user);
  return user;
}

/** Billing without a store: nothing is on sale, and the plan is whatever the operator has granted. */
export const grantedPlans: BillingPort = {
  offer: null,
  getPlan,
  purchase: async () => 'refused',
  restore: getPlan,
  onChange: (listener) =>
    useSession.subscribe(({ user }, { user: before }) => {
      if (user && user.id === before?.id && user.plan !== before.plan) listener(user);
    }),
};
