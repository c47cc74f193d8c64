import type { Market } from '@tidebell/shared';
import { subDays } from 'date-fns/subDays';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useFormat } from '../../../../hooks/useFormat';
import { useServerNow } from '../../../../hooks/useMarketStatus';
import { useScrollProps } from '../../../layout';
import { Disclaimer, QueryView } from '../../../shared';
import { Button, Column, EmptyState, Text } from '../../../ui';
import { EventCard } from './EventCard';
import { useHistory } from './useHistory';

function useDayName(): (instant: string) => string {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const now = useServerNow() ?? 0;
  const names = {
    [format.time(now, 'date')]: t('history.today'),
    [format.time(subDays(now, 1).getTime(), 'date')]: t('history.yesterday'),
  };
  return (instant) => names[format.time(instant, 'date')] ?? format.time(instant, 'date');
}

export function History({ market }: { market: Market | undefined }) {
  const { t } = useTranslation(['alerts', 'common']);
  const { query, events } = useHistory(market);
  const scrollProps = useScrollProps(query.refetch);
  const dayOf = useDayName();

  function loadOlder(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const older = (
    <Button
      compact
      variant="text"
      label={t(query.isFetchNextPageError ? 'history.olderFailed' : 'history.older')}
      loading={query.isFetchingNextPage}
      onPress={loadOlder}
    />
  );
  const end = events.length > 0 ? <Disclaimer /> : null;

  return (
    <FlatList
      {...scrollProps}
      data={events}
      onEndReached={() => query.isFetchNextPageError || loadOlder()}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {(index === 0 || dayOf(events[index - 1].firedAt) !== dayOf(item.firedAt)) && (
            <Text size={13} weight={600} tone="secondary" role="heading">
              {dayOf(item.firedAt)}
            </Text>
          )}
          <EventCard event={item} />
        </Column>
      )}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => <EmptyState icon={Inbox} title={t('history.empty')} hint={t('history.emptyHint')} />}
        </QueryView>
      }
      ListFooterComponent={query.hasNextPage ? older : end}
    />
  );
}
