import { authEndpoints } from '@tidebell/shared';
import { authController } from '../controllers/auth.controller';
import { routeGroup } from './route-group';

export const authRoutes = [routeGroup('Accounts', authEndpoints, authController)];
