import { useMutation } from '@tanstack/react-query';
import { alertEndpoints, type Alert, type AlertDraft } from '@tidebell/shared';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { api } from '../../../../lib/api';
import { failedWith } from '../../../../lib/failures';
import { invalidate } from '../../../../lib/query-client';
import { showToast } from '../../../ui';
import { describeRefusal } from '../../conditions/refusal';
import { usePushPermission } from '../notifications/usePushPermission';
import { rememberAlert } from '../useAlerts';

function send(draft: AlertDraft, alert: Alert | undefined): Promise<Alert> {
  const body = { ...draft, note: draft.note || null };
  if (!alert) return api.call(alertEndpoints.create, { body });
  const state = alert.state === 'triggered' ? 'active' : undefined;
  return api.call(alertEndpoints.update, { params: { id: alert.id }, body: { ...body, state } });
}

/** Saves over `alert`, re-arming it if it has fired, or else saves a new one. */
export function useSaveAlert(alert: Alert | undefined, { onLimitReached }: { onLimitReached(): void }) {
  const { t } = useTranslation('alerts');
  const { permission, enable } = usePushPermission();

  function announce({ symbol, ruleText }: Alert): void {
    const title = t('editor.saved');
    if (permission !== 'denied') return showToast({ title, message: `${symbol} · ${ruleText}` });
    const action = { label: t('push.openSettings'), onPress: () => void enable() };
    showToast({ title, message: t('editor.savedSilent'), tone: 'amber', icon: BellOff, action });
  }

  return useMutation({
    mutationFn: (draft: AlertDraft) => send(draft, alert),
    onSuccess(saved) {
      rememberAlert(saved);
      announce(saved);
      // The system asks only once, and this is when the user can see why.
      if (permission === 'undetermined') void enable();
    },
    onError(error) {
      if (failedWith(error, 'ALERT_LIMIT_REACHED')) onLimitReached();
      else showToast({ tone: 'red', title: t('editor.notSaved'), message: describeRefusal(error) });
    },
    onSettled: () => void invalidate(alertEndpoints.list),
  });
}
