import { indicatorEndpoints, MARKETS, watchlistEndpoints } from '@tidebell/shared';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useMarketStatuses } from '../../../hooks/useMarketStatus';
import { useWatchlist } from '../../../hooks/useWatchlist';
import { invalidate } from '../../../lib/query-client';
import { useUser } from '../../../store/session';
import { TabScreen, useScrollProps } from '../../layout';
import { DelayBanner, Footnotes, GuestPrompt, QueryView, type MarketFilter } from '../../shared';
import { Button, EmptyState, Text } from '../../ui';
import { arrange, type Order } from './arrange';
import { followScroll, resetScroll } from './NearViewport';
import { WatchlistToolbar } from './WatchlistToolbar';
import { WatchRows } from './WatchRows';

const openSearch = () => router.push('/search');

/** One banner for several markets, in which an outage comes before a standing delay. */
function Delays({ markets }: { markets: MarketFilter[] }) {
  const statuses = useMarketStatuses()?.filter(({ market }) => markets.includes(market));
  return (
    <DelayBanner
      status={statuses?.find((status) => status.feedDownSince) ?? statuses?.find((status) => !status.realtime)}
    />
  );
}

function OwnWatchlist() {
  const { t } = useTranslation(['watchlist', 'common']);
  const watchlist = useWatchlist();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrollProps = useScrollProps(() => invalidate(watchlistEndpoints.list, indicatorEndpoints.badges));
  const [chosenMarket, setMarket] = useState<MarketFilter>('all');
  const [order, setOrder] = useState<Order>('own');
  useEffect(() => resetScroll, []);

  const markets = MARKETS.filter((name) => watchlist.data?.some((item) => item.market === name));
  const market = markets.find((name) => name === chosenMarket) ?? 'all';
  const shown = useMemo(() => arrange(watchlist.data ?? [], market, order), [watchlist.data, market, order]);

  return (
    <TabScreen
      scroll={false}
      title={t('common:tabs.watchlist')}
      toolbar={
        markets.length > 0 && (
          <WatchlistToolbar markets={markets} market={market} order={order} onMarket={setMarket} onOrder={setOrder} />
        )
      }
    >
      <Animated.ScrollView ref={scroller} {...scrollProps} onScroll={followScroll} scrollEventThrottle={16}>
        <QueryView
          query={watchlist}
          empty={
            <EmptyState
              icon={Star}
              title={t('empty.title')}
              hint={t('empty.hint')}
              action={{ label: t('empty.action'), icon: Search, onPress: openSearch }}
            />
          }
        >
          {(items) => (
            <>
              <Delays markets={market === 'all' ? markets : [market]} />
              <WatchRows items={items} shown={shown} inOwnOrder={order === 'own'} scroller={scroller} />
              <Button compact variant="tonal" icon={Plus} label={t('add')} onPress={openSearch} />
              <Text size={11} tone="secondary" align="center">
                {t('gestures')}
              </Text>
              <Footnotes />
            </>
          )}
        </QueryView>
      </Animated.ScrollView>
    </TabScreen>
  );
}

export function WatchlistScreen() {
  const { t } = useTranslation(['watchlist', 'common']);
  if (useUser()) return <OwnWatchlist />;
  return (
    <TabScreen title={t('common:tabs.watchlist')}>
      <GuestPrompt icon={Star} title={t('guest.title')} hint={t('guest.hint')} />
    </TabScreen>
  );
}
