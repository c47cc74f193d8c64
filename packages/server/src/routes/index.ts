import { Router } from 'express';
import type { Context } from '../context';
import { admit } from '../middleware/access.middleware';
import { createRateLimits } from '../middleware/rate-limit.middleware';
import { accountRoutes } from './account.routes';
import { alertRoutes } from './alert.routes';
import { authRoutes } from './auth.routes';
import { contentRoutes } from './content.routes';
import { diagnosisRoutes } from './diagnosis.routes';
import { fundamentalRoutes } from './fundamental.routes';
import { indicatorRoutes } from './indicator.routes';
import { marketRoutes } from './market.routes';
import { serve, type RouteGroup } from './route-group';
import { screenRoutes } from './screen.routes';
import { systemRoutes } from './system.routes';

export const routeGroups: RouteGroup[] = [
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...marketRoutes,
  ...fundamentalRoutes,
  ...indicatorRoutes,
  ...alertRoutes,
  ...diagnosisRoutes,
  ...screenRoutes,
  ...contentRoutes,
];

export function apiRouter(context: Context): Router {
  const router = Router();
  const rateLimitsOf = createRateLimits(context.config);

  for (const { endpoints, controller } of routeGroups) {
    const handlers = controller(context);
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const steps = [
        admit(context, endpoint.access),
        ...rateLimitsOf(endpoint),
        ...serve(context, endpoint, handlers[name]),
      ];
      router[endpoint.method](endpoint.path, ...steps);
    }
  }
  return router;
}
