import {
  MARKETS,
  type MarketOverview,
  type QuotedSecurity,
  type Security,
  type SecurityDetail,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { groupBy } from '../../lib/collections';
import { keepLatest } from '../../lib/latest';
import { DAY } from '../../lib/time';
import type { Viewer } from '../viewer';
import { BEST_KNOWN } from './best-known';
import { candleService } from './candle.service';
import { quoteService } from './quote.service';
import { createSearch } from './search';
import { securitiesOf } from './security.service';
import { shareByView } from './shared-views';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { statusService } from './status.service';
import { venueOf } from './venues';

const YEAR = 52 * 7 * DAY;
const SPARKLINE_DAYS = 30;
const HEADLINES_PER_MARKET = 4;
const LEADERS = [...BEST_KNOWN.keys()];

const prominence = ({ symbol }: Security) => (LEADERS.includes(symbol) ? LEADERS.indexOf(symbol) : LEADERS.length);

const headlineSymbols = (snapshot: MarketSnapshot) =>
  MARKETS.flatMap((market) =>
    securitiesOf(snapshot, market)
      .filter(({ type, status }) => (type === 'index' || type === 'future') && status !== 'delisted')
      .sort((a, b) => prominence(a) - prominence(b))
      .slice(0, HEADLINES_PER_MARKET)
      .map(({ symbol }) => symbol),
  );

/** Finding securities, and the summaries that lead to them. */
export const browseService = defineService((context) => {
  const snapshots = snapshotService(context);
  const quotes = quoteService(context);
  const candles = candleService(context);
  const keepSearch = keepLatest<ReturnType<typeof createSearch>>();
  const keepHeadlines = keepLatest<string[]>();
  const sharedSparklines = shareByView<number[][]>();

  /** The quote's own day in 5-minute steps or, where that has hardly begun or has no minutes, the last month. */
  async function sparkline(viewer: Viewer, snapshot: MarketSnapshot, { symbol, quote }: QuotedSecurity) {
    const day = quote && snapshot.calendarOf(symbol).latestDay(Date.parse(quote.ts) - 1);
    if (!day) return [];
    const steps = await candles.page(viewer, { symbol, interval: '5m', limit: 80 });
    const today = steps.filter(({ ts }) => Date.parse(ts) >= day.from);
    const shown =
      today.length > 1 ? today : await candles.page(viewer, { symbol, interval: 'day', limit: SPARKLINE_DAYS });
    return shown.map(({ close }) => close);
  }

  return {
    async search(viewer: Viewer, text: string): Promise<QuotedSecurity[]> {
      const { securities, revision } = await snapshots.take();
      const find = await keepSearch(revision('securities'), async () => createSearch(securities));
      return quotes.quoted(
        viewer,
        find(text).map(({ symbol }) => symbol),
      );
    },

    async detail(viewer: Viewer, symbol: string): Promise<SecurityDetail> {
      const [marketStatus, [security], days] = await Promise.all([
        statusService(context).ofSymbol(viewer, symbol),
        quotes.quoted(viewer, [symbol]),
        candles.page(viewer, { symbol, interval: 'day', limit: YEAR / DAY }),
      ]);
      const year = [...days, security.quote ?? []]
        .flat()
        .filter(({ ts }) => Date.parse(ts) > context.clock.now() - YEAR);
      return {
        ...security,
        yearHigh: year.length > 0 ? Math.max(...year.map(({ high }) => high)) : null,
        yearLow: year.length > 0 ? Math.min(...year.map(({ low }) => low)) : null,
        marketStatus,
      };
    },

    async overview(viewer: Viewer): Promise<MarketOverview> {
      const snapshot = await snapshots.take();
      const symbols = await keepHeadlines(snapshot.revision('securities'), async () => headlineSymbols(snapshot));
      const rows = await quotes.quoted(viewer, symbols);
      const byVenue = groupBy(
        rows.filter(({ type }) => type === 'index'),
        venueOf,
      );
      const indices = Array.from(byVenue, async ([venue, ofVenue]) => {
        const load = () => Promise.all(ofVenue.map((row) => sparkline(viewer, snapshot, row)));
        const sparklines = await sharedSparklines(viewer, snapshot, venue, load);
        return ofVenue.map((row, place) => ({ ...row, sparkline: sparklines[place] }));
      });
      return { indices: (await Promise.all(indices)).flat(), futures: rows.filter(({ type }) => type === 'future') };
    },
  };
});
