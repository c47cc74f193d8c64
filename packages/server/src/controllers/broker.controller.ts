import type { brokerEndpoints } from '@tidebell/shared';
import { brokerQueueService } from '../services/brokers/broker-queue.service';
import { depthIntakeService } from '../services/brokers/depth-intake.service';
import type { Controller } from './controller';

export const brokerController: Controller<typeof brokerEndpoints> = (context) => ({
  queue: ({ viewer, params }) => brokerQueueService(context).queue(viewer, params.symbol),
  depth: ({ body }) => depthIntakeService(context).depth(body),
  seats: ({ body }) => depthIntakeService(context).seats(body),
});
