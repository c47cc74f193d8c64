import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { userSchema } from '../auth';

export const purchaseEndpoints = defineEndpoints({
  redeem: {
    method: 'post',
    path: '/me/purchases',
    summary: 'Add the premium days of a receipt that the store confirms. A receipt counts once',
    access: 'user',
    rate: 'credentials',
    body: z.object({ receipt: z.string().min(1).max(65_536) }),
    response: userSchema,
  },
});
