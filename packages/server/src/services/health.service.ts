import { defineService } from '../context';
import { ApiError } from '../lib/errors';
import { ping } from '../repositories/health.repository';

export const healthService = defineService(({ db }) => ({
  requireReady: () =>
    ping(db).catch(() => {
      throw new ApiError('NOT_READY', 'The database cannot be reached');
    }),
}));
