import type { RouteGroup } from './route-group';

export const screenRoutes: RouteGroup[] = [];
