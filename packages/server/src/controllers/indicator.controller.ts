import type { conditionEndpoints, indicatorEndpoints } from '@tidebell/shared';
import { badgeService } from '../services/indicators/badge.service';
import { catalogueService } from '../services/indicators/catalogue.service';
import { indicatorService } from '../services/indicators/indicator.service';
import type { Controller } from './controller';

export const indicatorController: Controller<typeof indicatorEndpoints> = (context) => ({
  list: ({ viewer }) => catalogueService(context).indicators(viewer.locale),
  series: ({ viewer, params, query }) => indicatorService(context).series(viewer, params.id, query, query.params),
  patterns: ({ viewer, query }) => indicatorService(context).patterns(viewer, query),
  levels: ({ viewer, query }) => indicatorService(context).levels(viewer, query),
  badges: ({ viewer, query }) => badgeService(context).latest(viewer, query.symbols),
});

export const conditionController: Controller<typeof conditionEndpoints> = (context) => ({
  fields: ({ viewer }) => catalogueService(context).fields(viewer.locale),
  checkFormula: ({ viewer, body }) => catalogueService(context).checkFormula(viewer.locale, body.formula),
});
