import { fundamentalEndpoints } from '@tidebell/shared';
import { fundamentalController } from '../controllers/fundamental.controller';
import { routeGroup } from './route-group';

export const fundamentalRoutes = [routeGroup('Fundamentals feed', fundamentalEndpoints, fundamentalController)];
