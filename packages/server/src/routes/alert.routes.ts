import { alertEndpoints, alertEventEndpoints, notificationEndpoints } from '@tidebell/shared';
import { alertController, alertEventController, notificationController } from '../controllers/alert.controller';
import { routeGroup } from './route-group';

export const alertRoutes = [
  routeGroup('Alerts', alertEndpoints, alertController),
  routeGroup('Alert history', alertEventEndpoints, alertEventController),
  routeGroup('Notifications', notificationEndpoints, notificationController),
];
