import { screenEndpoints, strategyEndpoints } from '@tidebell/shared';
import { screenController, strategyController } from '../controllers/screen.controller';
import { routeGroup } from './route-group';

export const screenRoutes = [
  routeGroup('Screens', screenEndpoints, screenController),
  routeGroup('Saved strategies', strategyEndpoints, strategyController),
];
