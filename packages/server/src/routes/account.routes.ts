import { identityEndpoints, passwordResetEndpoints, purchaseEndpoints } from '@tidebell/shared';
import { identityController, passwordResetController, purchaseController } from '../controllers/account.controller';
import { routeGroup } from './route-group';

export const accountRoutes = [
  routeGroup('Google and Apple sign-in', identityEndpoints, identityController),
  routeGroup('Password reset', passwordResetEndpoints, passwordResetController),
  routeGroup('Purchases', purchaseEndpoints, purchaseController),
];
