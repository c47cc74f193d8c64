import type { systemEndpoints } from '@tidebell/shared';
import { healthService } from '../services/health.service';
import type { Controller } from './controller';

export const systemController: Controller<typeof systemEndpoints> = (context) => ({
  health: () => ({ status: 'ok' }),
  async ready() {
    await healthService(context).requireReady();
    return { status: 'ok' };
  },
});
