import type { RouteGroup } from './route-group';

export const indicatorRoutes: RouteGroup[] = [];
