import type { RouteGroup } from './route-group';

export const diagnosisRoutes: RouteGroup[] = [];
