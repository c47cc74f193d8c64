import type { feedEndpoints } from '@tidebell/shared';
import { intakeService } from '../services/market/intake.service';
import type { Controller } from './controller';

export const feedController: Controller<typeof feedEndpoints> = (context) => {
  const intake = intakeService(context);
  return {
    securities: ({ body }) => intake.securities(body),
    quotes: ({ body }) => intake.quotes(body),
    bars: ({ body }) => intake.bars(body),
    actions: ({ body }) => intake.actions(body),
  };
};
