import { ALERT_REPEATS, isSignalKind, notificationEndpoints } from '@tidebell/shared';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApi';
import { SectionHeader } from '../../../shared';
import { Choice, ListCard, SwitchRow, TextField } from '../../../ui';
import type { AlertForm } from './useAlertForm';

export function DeliveryFields({ form: { control, values, set } }: { form: AlertForm }) {
  const { t } = useTranslation('alerts');
  const quietHours = useApiQuery(notificationEndpoints.settings, {}, { offline: true }).data?.quietHours;

  return (
    <>
      <SectionHeader title={t('editor.delivery')} icon={BellRing} tone="amber" />
      <Choice
        label={t('editor.repeat')}
        hint={t(`repeatHint.${values.repeat}`)}
        values={ALERT_REPEATS.filter((repeat) => repeat !== 'everySignal' || isSignalKind(values.kind))}
        nameOf={(repeat) => t(`repeat.${repeat}`)}
        value={values.repeat}
        onChange={(repeat) => set({ repeat })}
      />
      <TextField
        control={control}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        returnKeyType="done"
      />
      <ListCard>
        <SwitchRow
          title={t('editor.override')}
          hint={quietHours?.enabled ? t('editor.quietFromTo', quietHours) : quietHours && t('editor.noQuietHours')}
          value={values.overrideQuietHours}
          onChange={(overrideQuietHours) => set({ overrideQuietHours })}
        />
      </ListCard>
    </>
  );
}
