import type { ScreenResult } from '@tidebell/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { SourceLabel, StockRow } from '../../shared';
import { Button, EmptyState, ListCard, Row, Text } from '../../ui';

const HITS_PER_PAGE = 40;

export function HitList({ hits, emptyHint }: { hits: ScreenResult[]; emptyHint: string }) {
  const { t } = useTranslation('screens');
  const format = useFormat();
  const [shown, setShown] = useState(HITS_PER_PAGE);
  if (hits.length === 0) return <EmptyState icon={SearchX} tone="neutral" title={t('results.none')} hint={emptyHint} />;

  return (
    <>
      <Row justify="space-between" wrap>
        <Text size={13} weight={700} testID="hit-count">
          {t('hits', { count: hits.length })}
        </Text>
        <Text size={13} tone="secondary">
          {t('results.asOf', { date: format.time(hits[0].runDate, 'date') })}
        </Text>
      </Row>
      <ListCard testID="hits">
        {hits.slice(0, shown).map(({ symbol, name, nameZh, price, changePct, reason }) => (
          <StockRow key={symbol} security={{ symbol, name, nameZh }} price={{ last: price, changePct }} note={reason} />
        ))}
      </ListCard>
      {hits.length > shown && (
        <Button variant="tonal" label={t('results.more')} onPress={() => setShown(shown + HITS_PER_PAGE)} />
      )}
      <SourceLabel />
    </>
  );
}
