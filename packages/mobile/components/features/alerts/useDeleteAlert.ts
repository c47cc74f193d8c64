import { alertEndpoints, type Alert } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { api } from '../../../lib/api';
import { failedWith } from '../../../lib/failures';
import { confirm, showFailure, showToast } from '../../ui';
import { forgetAlert } from './useAlerts';

/** Asks, deletes, and resolves to whether the alert is gone. */
export function useDeleteAlert(): (alert: Alert) => Promise<boolean> {
  const { t } = useTranslation(['alerts', 'common']);

  return async ({ id, symbol, ruleText }) => {
    const message = t('remove.message', { symbol, rule: ruleText });
    if (!(await confirm({ title: t('remove.title'), message, confirmLabel: t('common:delete'), destructive: true })))
      return false;
    try {
      await api.call(alertEndpoints.remove, { params: { id } });
    } catch (error) {
      if (!failedWith(error, 'NOT_FOUND')) {
        showFailure(error);
        return false;
      }
    }
    forgetAlert(id);
    showToast({ message: t('remove.done') });
    return true;
  };
}
