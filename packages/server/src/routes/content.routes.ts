import type { RouteGroup } from './route-group';

export const contentRoutes: RouteGroup[] = [];
