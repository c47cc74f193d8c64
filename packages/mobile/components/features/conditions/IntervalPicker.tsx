import { INTERVALS, type Interval } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../ui';

export function IntervalPicker(props: { value: Interval; onChange(interval: Interval): void }) {
  const { t } = useTranslation(['conditions', 'common']);
  return (
    <Choice label={t('period')} values={INTERVALS} nameOf={(interval) => t(`common:interval.${interval}`)} {...props} />
  );
}
