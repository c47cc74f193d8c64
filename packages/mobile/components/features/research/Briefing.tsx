import { BRIEFING_SECTIONS, readingEndpoints, type Piece } from '@tidebell/shared';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useApiQuery } from '../../../hooks/useApi';
import { useFormat } from '../../../hooks/useFormat';
import { HONG_KONG_TIME } from '../../../lib/format';
import { useScrollProps } from '../../layout';
import { Disclaimer, QueryView, SectionHeader } from '../../shared';
import { Banner, Card, Column, EmptyState, Skeleton, Text } from '../../ui';
import { useReloadOnChange } from './useContent';

/** Midnight and the deadline change the note without any editor's doing. */
const POLL_MS = 60_000;

const SECTION_LOOKS = {
  review: { icon: ChartLine, tone: 'blue' },
  outlook: { icon: Compass, tone: 'accent' },
  news: { icon: Newspaper, tone: 'neutral' },
  watch: { icon: Eye, tone: 'amber' },
} as const;

function Sections({ briefing }: { briefing: Piece<'briefings'> }) {
  const { t } = useTranslation('research');
  const format = useFormat();
  return (
    <>
      <Column>
        <Text size={20} weight={800} role="heading">
          {format.time(briefing.date, 'weekday')}
        </Text>
        <Text size={13} tone="secondary">
          {t('briefing.published', { time: format.time(briefing.createdAt, 'dayTime', HONG_KONG_TIME) })}
        </Text>
      </Column>
      {BRIEFING_SECTIONS.map((section) => (
        <Card key={section}>
          <SectionHeader flush title={t(`sections.${section}`)} {...SECTION_LOOKS[section]} />
          <Text selectable>{briefing[section]}</Text>
        </Card>
      ))}
      <Disclaimer />
    </>
  );
}

export function Briefing() {
  const { t } = useTranslation('research');
  const query = useApiQuery(readingEndpoints.briefing, {}, { offline: true, staleTime: 0, refetchInterval: POLL_MS });
  const scrollProps = useScrollProps(query.refetch);
  useReloadOnChange('briefings', readingEndpoints.briefing);
  const skeleton = BRIEFING_SECTIONS.map((section) => <Skeleton key={section} height={132} />);

  return (
    <ScrollView {...scrollProps}>
      <QueryView query={query} skeleton={skeleton}>
        {({ briefing, pending, overdue }) => (
          <>
            {pending && (
              <Banner
                icon={Clock}
                tone={overdue ? 'amber' : 'blue'}
                title={t('briefing.pending')}
                message={t(overdue ? 'briefing.overdue' : 'briefing.due')}
              />
            )}
            {briefing ? (
              <Sections briefing={briefing} />
            ) : (
              <EmptyState icon={Sunrise} title={t('briefing.empty')} hint={t('briefing.emptyHint')} />
            )}
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
