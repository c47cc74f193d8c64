import type { Market } from '@tidebell/shared';
import { subDays } from 'date-fns/subDays';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { useServerNow } from '../../../../hooks/useMarketStatus';
import { PagedList } from '../../../shared';
import { EmptyState } from '../../../ui';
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
  const { t } = useTranslation('alerts');
  const query = useHistory(market);
  const dayOf = useDayName();

  return (
    <PagedList
      query={query}
      headingOf={(event) => dayOf(event.firedAt)}
      empty={<EmptyState icon={Inbox} title={t('history.empty')} hint={t('history.emptyHint')} />}
    >
      {(event) => <EventCard event={event} />}
    </PagedList>
  );
}
