import type { BookSide, BrokerLevel, SecurityDetail } from '@tidebell/shared';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useScrollProps } from '../../layout';
import { DelayBanner, FinePrint, MarketPhasePill, QueryView, SourceLabel } from '../../shared';
import { Banner, EmptyState, Row, Skeleton, Text } from '../../ui';
import { OrderBook } from './OrderBook';
import { seatFilter, type SeatFilter } from './seat-filter';
import { useBrokerQueue } from './useBrokerQueue';

function Matches({ levels, filter, text }: { levels: BrokerLevel[]; filter: SeatFilter; text: string }) {
  const { t } = useTranslation('brokers');
  const count = (side: BookSide) =>
    levels.flatMap((level) => (level.side === side ? level.brokers.filter(filter) : [])).length;
  const [bid, ask] = [count('bid'), count('ask')];
  return (
    <Banner tone="accent" icon={Eye} message={bid + ask > 0 ? t('matches', { bid, ask }) : t('noMatch', { text })} />
  );
}

interface QueueProps {
  security: SecurityDetail;
  /** The text of the seat filter. */
  followed: string;
  onFollow(seatId: string): void;
}

export function Queue({ security: { symbol, timeZone, marketStatus }, followed, onFollow }: QueueProps) {
  const { t } = useTranslation('brokers');
  const format = useFormat();
  const query = useBrokerQueue(symbol);
  const scrollProps = useScrollProps(query.refetch);
  const filter = seatFilter(followed);

  function timeOf(levels: BrokerLevel[]): string {
    const newest = Math.max(...levels.map(({ ts }) => Date.parse(ts)));
    return `${format.time(newest, 'day', timeZone)} ${format.time(newest, 'seconds', timeZone)}`;
  }

  return (
    <ScrollView {...scrollProps}>
      <DelayBanner status={marketStatus} />
      <QueryView
        query={query}
        skeleton={<Skeleton height={560} />}
        empty={<EmptyState icon={ListOrdered} title={t('empty')} hint={t('emptyHint')} />}
      >
        {(levels) => (
          <>
            <Row wrap justify="space-between">
              <MarketPhasePill status={marketStatus} />
              <Text size={11} tone="secondary">
                {t('asOf', { time: timeOf(levels) })}
              </Text>
            </Row>
            {filter && <Matches levels={levels} filter={filter} text={followed.trim()} />}
            <OrderBook levels={levels} filter={filter} onFollow={onFollow} />
            <FinePrint icon={Info} text={t('note')} />
            <SourceLabel />
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
