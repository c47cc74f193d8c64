import type { User } from '@tidebell/shared';
import { defineService } from '../../context';
import { ApiError } from '../../lib/errors';
import { isoInstant } from '../../lib/time';
import * as purchases from '../../repositories/account/purchase.repository';
import { userChanged, userService } from '../user.service';

export const purchaseService = defineService((context) => {
  const { db, bus, clock, billing } = context;

  return {
    async redeem(userId: string, receipt: string): Promise<User> {
      if (!billing) throw new ApiError('NOT_CONFIGURED', 'Purchases are unavailable');
      const purchase = await billing.verify(receipt);
      if (purchase?.userId !== userId) {
        throw new ApiError('PURCHASE_REFUSED', 'The store does not confirm this receipt for this account');
      }
      await purchases.redeem(db, purchase, isoInstant(clock.now()));
      const user = await userService(context).get(userId);
      bus.publish(userChanged, user);
      return user;
    },
  };
});
