import type { watchlistEndpoints } from '@tidebell/shared';
import { watchlistService } from '../services/market/watchlist.service';
import type { Controller } from './controller';

export const watchlistController: Controller<typeof watchlistEndpoints> = (context) => {
  const watchlist = watchlistService(context);
  return {
    list: ({ viewer }) => watchlist.list(viewer),
    add: ({ viewer, body }) => watchlist.add(viewer, body.symbol, body.position),
    reorder: ({ viewer, body }) => watchlist.reorder(viewer, body.symbols),
    remove: ({ viewer, params }) => watchlist.remove(viewer, params.symbol),
  };
};
