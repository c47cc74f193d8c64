import type { RouteGroup } from './route-group';

export const accountRoutes: RouteGroup[] = [];
