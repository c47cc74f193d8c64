import type { RouteGroup } from './route-group';

export const marketRoutes: RouteGroup[] = [];
