import { feedEndpoints, marketEndpoints, watchlistEndpoints } from '@tidebell/shared';
import { feedController } from '../controllers/feed.controller';
import { marketController } from '../controllers/market.controller';
import { watchlistController } from '../controllers/watchlist.controller';
import { routeGroup } from './route-group';

export const marketRoutes = [
  routeGroup('Markets', marketEndpoints, marketController),
  routeGroup('Watchlist', watchlistEndpoints, watchlistController),
  routeGroup('Feed', feedEndpoints, feedController),
];
