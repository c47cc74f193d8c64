import { conditionEndpoints, indicatorEndpoints } from '@tidebell/shared';
import { conditionController, indicatorController } from '../controllers/indicator.controller';
import { routeGroup } from './route-group';

export const indicatorRoutes = [
  routeGroup('Indicators', indicatorEndpoints, indicatorController),
  routeGroup('Conditions', conditionEndpoints, conditionController),
];
