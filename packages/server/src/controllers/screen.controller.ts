import type { screenEndpoints, strategyEndpoints } from '@tidebell/shared';
import { scanMarket } from '../services/screens/scan';
import { screenService } from '../services/screens/screen.service';
import { strategyService } from '../services/screens/strategy.service';
import type { Controller } from './controller';

export const screenController: Controller<typeof screenEndpoints> = (context) => {
  const screens = screenService(context);
  return {
    list: ({ viewer, query }) => screens.list(viewer, query),
    results: ({ viewer, params, query }) => screens.results(viewer, params.id, query),
    run: ({ viewer, body }) => scanMarket(context, viewer, body),
  };
};

export const strategyController: Controller<typeof strategyEndpoints> = (context) => {
  const strategies = strategyService(context);
  return {
    list: ({ viewer }) => strategies.list(viewer),
    create: ({ viewer, body }) => strategies.create(viewer, body),
    get: ({ viewer, params }) => strategies.get(viewer, params.id),
    update: ({ viewer, params, body }) => strategies.update(viewer, params.id, body),
    remove: ({ viewer, params }) => strategies.remove(viewer, params.id),
    trackRecord: ({ viewer, params }) => strategies.trackRecord(viewer, params.id),
  };
};
