import { formatPercent, isSignalKind, type Alert } from '@tidebell/shared';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../../../hooks/useQuote';
import { Pill, Row } from '../../../ui';
import { Readings } from '../Readings';
import { distanceToLevel } from '../rules';

const NEAR_PERCENT = 1;

function Distance({ alert }: { alert: Alert }) {
  const { t } = useTranslation('alerts');
  const quote = useQuote(alert.symbol);
  const distance = (quote && distanceToLevel(alert, quote.last)) ?? alert.monitoring.distance;
  if (distance === null) return null;
  const label = distance === 0 ? t('reached') : t('toGo', { move: formatPercent(distance) });
  return <Pill tone={Math.abs(distance) < NEAR_PERCENT ? 'amber' : 'accent'} label={label} />;
}

/** How near an active alert is to firing, and how it repeats. */
export function Standing({ alert }: { alert: Alert }) {
  const { t } = useTranslation('alerts');
  const { kind, repeat, overrideQuietHours, monitoring } = alert;
  const onSignal = isSignalKind(kind);

  return (
    <>
      {kind === 'indicatorReversal' && <Readings readings={monitoring.readings} />}
      {(!onSignal || repeat !== 'once' || overrideQuietHours) && (
        <Row wrap gap="xs">
          {!onSignal && <Distance alert={alert} />}
          {repeat !== 'once' && <Pill icon={Repeat} label={t(`repeat.${repeat}`)} />}
          {overrideQuietHours && <Pill icon={Moon} label={t('anyHour')} />}
        </Row>
      )}
    </>
  );
}
