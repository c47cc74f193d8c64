import { formatLevel, readingEndpoints } from '@tidebell/shared';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { PagedList } from '../../shared';
import { EmptyState, Pill, Row, Text } from '../../ui';
import { StoryCard } from './StoryCard';
import { useContentPages } from './useContent';

const RATING_TONES = { buy: 'rise', hold: 'neutral', sell: 'fall' } as const;

export function Reports() {
  const { t } = useTranslation('research');
  const format = useFormat();
  const query = useContentPages('reports', readingEndpoints.reports);
  return (
    <PagedList
      query={query}
      headingOf={({ date }) => format.time(date, 'date')}
      empty={<EmptyState icon={FileText} title={t('reports.empty')} hint={t('reports.emptyHint')} />}
    >
      {({ brokerName, title, rating, targetPrice, summary, security }) => (
        <StoryCard title={title} text={summary} securities={[security]}>
          <Text size={13} weight={600} tone="secondary">
            {brokerName}
          </Text>
          <Row wrap>
            <Pill size={13} tone={RATING_TONES[rating]} label={t(`rating.${rating}`)} />
            {targetPrice !== null && (
              <Text size={13} weight={700}>
                {t('reports.target', { currency: security.currency, price: formatLevel(security.symbol, targetPrice) })}
              </Text>
            )}
          </Row>
        </StoryCard>
      )}
    </PagedList>
  );
}
