import type { marketEndpoints } from '@tidebell/shared';
import { browseService } from '../services/market/browse.service';
import { candleService } from '../services/market/candle.service';
import { moversService } from '../services/market/movers.service';
import { quoteService } from '../services/market/quote.service';
import { securityService } from '../services/market/security.service';
import { statusService } from '../services/market/status.service';
import type { Controller } from './controller';

export const marketController: Controller<typeof marketEndpoints> = (context) => ({
  search: ({ viewer, query }) => browseService(context).search(viewer, query.q),
  quotes: ({ viewer, query }) => quoteService(context).quotes(viewer, query.symbols),
  candles: ({ viewer, query }) => candleService(context).page(viewer, query),
  security: ({ viewer, params }) => browseService(context).detail(viewer, params.symbol),
  adjustments: ({ params }) => securityService(context).adjustments(params.symbol),
  status: ({ viewer }) => statusService(context).all(viewer),
  overview: ({ viewer }) => browseService(context).overview(viewer),
  movers: ({ viewer, query }) => moversService(context).of(viewer, query.market),
});
