import { systemEndpoints } from '@tidebell/shared';
import { systemController } from '../controllers/system.controller';
import { routeGroup } from './route-group';

export const systemRoutes = [routeGroup('Operations', systemEndpoints, systemController)];
