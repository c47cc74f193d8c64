import type { RouteGroup } from './route-group';

export const alertRoutes: RouteGroup[] = [];
