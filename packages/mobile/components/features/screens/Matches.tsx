import type { UseQueryResult } from '@tanstack/react-query';
import type { ScreenResult } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../lib/failures';
import { PremiumBlur, QueryView } from '../../shared';
import { Banner } from '../../ui';
import { describeRefusal } from '../conditions/refusal';
import { HitList } from './HitList';

/** What a user's own conditions find. */
export function Matches({ query }: { query: UseQueryResult<ScreenResult[]> }) {
  const { t } = useTranslation('screens');
  if (failedWith(query.error, 'VALIDATION_FAILED', 'INVALID_FORMULA')) {
    return <Banner tone="red" message={describeRefusal(query.error)} />;
  }
  return (
    <QueryView query={query} locked={<PremiumBlur title={t('locked.indicator')} hint={t('locked.indicatorHint')} />}>
      {(hits) => <HitList hits={hits} emptyHint={t('results.noneHint')} />}
    </QueryView>
  );
}
