import type { RouteGroup } from './route-group';

export const fundamentalRoutes: RouteGroup[] = [];
