import { formatLevel, type Alert } from '@tidebell/shared';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { latestQuote } from '../../../lib/quotes';
import { showToast } from '../../ui';
import { useMoveAlertLevel } from '../alerts/useAlerts';

/** Saves an alert at the level where its line was dropped, and offers to put it back. */
export function useAlertDrop(): (alert: Alert, level: number) => void {
  const { t } = useTranslation(['chart', 'common']);
  const move = useMoveAlertLevel();
  return (alert, level) => {
    const { symbol, threshold, monitoring } = alert;
    if (threshold == null || threshold === level) return;
    showToast({
      tone: 'amber',
      icon: Bell,
      message: t('alertMoved', { price: formatLevel(symbol, level) }),
      action: { label: t('common:undo'), onPress: () => move(alert, threshold) },
    });
    move(alert, level, latestQuote(symbol)?.last ?? monitoring.price ?? undefined);
  };
}
