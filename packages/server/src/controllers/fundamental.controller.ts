import type { fundamentalEndpoints } from '@tidebell/shared';
import { flowService } from '../services/fundamentals/flow.service';
import { fundamentalService } from '../services/fundamentals/fundamental.service';
import type { Controller } from './controller';

export const fundamentalController: Controller<typeof fundamentalEndpoints> = (context) => ({
  fundamentals: ({ body }) => fundamentalService(context).store(body),
  flows: ({ body }) => flowService(context).store(body),
});
