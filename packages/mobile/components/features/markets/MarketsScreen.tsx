import { BENCHMARKS, marketEndpoints, type MarketOverview, type StockMarket } from '@tidebell/shared';
import { useIsFocused } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApi';
import { useMarketStatus } from '../../../hooks/useMarketStatus';
import { invalidate } from '../../../lib/query-client';
import { useMarket } from '../../../store/preferences';
import { radius } from '../../../theme';
import { TabScreen } from '../../layout';
import {
  DelayBanner,
  MarketPhasePill,
  MarketTabs,
  QueryView,
  SectionHeader,
  SkeletonRows,
  SourceLabel,
  StockRow,
} from '../../shared';
import { EmptyState, ListCard, Skeleton } from '../../ui';
import { IndexCards } from './IndexCards';
import { MarketHero } from './MarketHero';
import { MoverList } from './MoverList';
import { SessionLabel } from './SessionLabel';
import type { MarketIndex } from './useLiveIndex';
import { useMovers } from './useMovers';

const SPARKLINE_REFRESH_MS = 60_000;

const isBenchmark = ({ symbol }: MarketIndex) => Object.values<string>(BENCHMARKS).includes(symbol);

/** This market's main index leads. Its others follow, then enough of the other market's to finish a row of two. */
function arrangeIndices(indices: MarketIndex[], market: StockMarket) {
  const ranked = [...indices].sort((a, b) => Number(isBenchmark(b)) - Number(isBenchmark(a)));
  const [lead, ...own] = ranked.filter((index) => index.market === market);
  const foreign = ranked.filter((index) => index.market !== market);
  return { lead, cards: [...own, ...foreign.slice(0, 2 - (own.length % 2))] };
}

interface BoardProps {
  market: StockMarket;
  overview: MarketOverview;
  movers: ReturnType<typeof useMovers>;
}

function Board({ market, overview, movers }: BoardProps) {
  const { t } = useTranslation('markets');
  const session = <SessionLabel status={useMarketStatus(market)} />;
  const futuresStatus = useMarketStatus('FUT');
  const { lead, cards } = arrangeIndices(overview.indices, market);

  return (
    <>
      {lead ? (
        <MarketHero index={lead} breadth={movers.data?.breadth}>
          {session}
        </MarketHero>
      ) : (
        session
      )}
      <IndexCards indices={cards} />
      <SourceLabel />
      <QueryView query={movers}>
        {({ gainers, losers, breadth }) =>
          breadth.up + breadth.flat + breadth.down === 0 ? (
            <EmptyState icon={ChartCandlestick} title={t('empty.title')} hint={t('empty.hint')} />
          ) : (
            <>
              <MoverList side="gainers" stocks={gainers} />
              <MoverList side="losers" stocks={losers} />
            </>
          )
        }
      </QueryView>
      {overview.futures.length > 0 && (
        <>
          <SectionHeader
            icon={CalendarClock}
            tone="amber"
            title={t('futures')}
            trailing={<MarketPhasePill status={futuresStatus} />}
          />
          {futuresStatus?.feedDownSince && <DelayBanner status={futuresStatus} />}
          <ListCard>
            {overview.futures.map((future) => (
              <StockRow key={future.symbol} security={future} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const boardSkeleton = (
  <>
    <Skeleton height={228} radius={radius.sheet} />
    <Skeleton height={86} />
    <SkeletonRows />
  </>
);

export function MarketsScreen() {
  const { t } = useTranslation();
  const market = useMarket();
  const status = useMarketStatus(market);
  const movers = useMovers(market);
  const overview = useApiQuery(
    marketEndpoints.overview,
    {},
    { offline: true, subscribed: useIsFocused(), refetchInterval: SPARKLINE_REFRESH_MS },
  );

  return (
    <TabScreen
      title={t('tabs.markets')}
      onRefresh={() => invalidate(marketEndpoints.overview, marketEndpoints.movers, marketEndpoints.status)}
      toolbar={
        <>
          <MarketTabs />
          <DelayBanner status={status} />
        </>
      }
    >
      <QueryView query={overview} skeleton={boardSkeleton}>
        {(data) => <Board market={market} overview={data} movers={movers} />}
      </QueryView>
    </TabScreen>
  );
}
