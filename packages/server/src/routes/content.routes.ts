import {
  brokerEndpoints,
  consoleEndpoints,
  CONTENT_KINDS,
  nextBriefingEndpoints,
  readingEndpoints,
  type ConsoleEndpoints,
  type ContentKind,
} from '@tidebell/shared';
import { brokerController } from '../controllers/broker.controller';
import { consoleController, nextBriefingController, readingController } from '../controllers/content.controller';
import { routeGroup } from './route-group';

const consoleRoutes = <Kind extends ContentKind>(kind: Kind) =>
  routeGroup<ConsoleEndpoints<Kind>>(`Console: ${kind}`, consoleEndpoints[kind], consoleController(kind));

export const contentRoutes = [
  routeGroup('Research and Insights', readingEndpoints, readingController),
  routeGroup('Console: next briefing', nextBriefingEndpoints, nextBriefingController),
  ...CONTENT_KINDS.map(consoleRoutes),
  routeGroup('Broker queue', brokerEndpoints, brokerController),
];
