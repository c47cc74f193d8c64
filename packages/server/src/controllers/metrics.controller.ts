import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { requireKey } from '../middleware/access.middleware';
import { metricsService } from '../services/metrics.service';

export const metricsController =
  (context: Context): RequestHandler =>
  async (request, response) => {
    requireKey(context, request, 'METRICS_KEY');
    const metrics = metricsService(context);
    response.type(metrics.contentType).send(await metrics.read());
  };
