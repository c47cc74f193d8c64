import type { MarketStatus } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useOnline } from '../../../store/connection';
import { MarketPhasePill } from '../../shared';
import { Row, Text } from '../../ui';

/** A market's phase and, while it rests, when it next opens by the phone's clock. */
export function SessionLabel({ status }: { status: MarketStatus | undefined }) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const nextOpen = useOnline() && status?.phase !== 'open' && status?.nextOpen;
  return (
    <Row>
      {nextOpen ? (
        <Text size={11} tone="secondary">
          {t('opens', { time: format.near(nextOpen, status.now) })}
        </Text>
      ) : null}
      <MarketPhasePill status={status} />
    </Row>
  );
}
