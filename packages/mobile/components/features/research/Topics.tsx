import { readingEndpoints } from '@tidebell/shared';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { PagedList } from '../../shared';
import { EmptyState, Pill, Row } from '../../ui';
import { StoryCard } from './StoryCard';
import { useContentPages } from './useContent';

export function Topics() {
  const { t } = useTranslation('research');
  const format = useFormat();
  const query = useContentPages('topics', readingEndpoints.topics);
  return (
    <PagedList
      query={query}
      headingOf={({ date }) => format.time(date, 'date')}
      empty={<EmptyState icon={Flame} title={t('topics.empty')} hint={t('topics.emptyHint')} />}
    >
      {({ title, sector, logic, securities }) => (
        <StoryCard title={title} text={logic} securities={securities}>
          <Row>
            <Pill tone="amber" icon={Flame} label={sector} />
          </Row>
        </StoryCard>
      )}
    </PagedList>
  );
}
