import { marketEndpoints, type Alert, type AlertKind, type SecurityDetail } from '@tidebell/shared';
import { router, useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApi';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { describeFailure } from '../../../../lib/failures';
import { useOnline } from '../../../../store/connection';
import { Header, Screen } from '../../../layout';
import { Footnotes } from '../../../shared';
import { Button, IconButton, Text } from '../../../ui';
import { refusesRule } from '../../conditions/refusal';
import { AlertStatus } from '../AlertStatus';
import { LimitSheet } from '../LimitSheet';
import { useDeleteAlert } from '../useDeleteAlert';
import { ChangeFields } from './ChangeFields';
import { ConditionFields } from './ConditionFields';
import { DeliveryFields } from './DeliveryFields';
import { IndicatorFields } from './IndicatorFields';
import { KindPicker } from './KindPicker';
import { PriceFields } from './PriceFields';
import { RehearsalSection } from './RehearsalSection';
import { TargetField } from './TargetField';
import { useAlertForm, type AlertForm, type AlertStart } from './useAlertForm';
import { useRehearsal } from './useRehearsal';
import { useSaveAlert } from './useSaveAlert';

const RULE_FIELDS: Record<AlertKind, ComponentType<{ form: AlertForm; security: SecurityDetail | undefined }>> = {
  priceAbove: PriceFields,
  priceBelow: PriceFields,
  changePct: ChangeFields,
  indicatorReversal: IndicatorFields,
  condition: ConditionFields,
};

/** Edits `alert` if one is given, and otherwise makes a new one. */
export function AlertEditor({ start, alert }: { start: AlertStart; alert?: Alert }) {
  const { t } = useTranslation(['alerts', 'common']);
  const online = useOnline();
  const navigation = useNavigation();
  const form = useAlertForm(start);
  const {
    values: { symbol, kind },
    draft,
  } = form;
  const target = useApiQuery(
    marketEndpoints.security,
    { params: { symbol } },
    { enabled: symbol !== '', offline: true },
  );
  const rehearsal = useRehearsal(draft);
  const [atLimit, setAtLimit] = useState(false);

  const leaveUnasked = useDiscardGuard(form.isDirty);
  const leave = () => leaveUnasked(() => (navigation.canGoBack() ? navigation.goBack() : router.replace('/alerts')));
  const saving = useSaveAlert(alert, { onLimitReached: () => setAtLimit(true) });
  const save = () => draft && saving.mutate(draft, { onSuccess: leave });
  const deleteAlert = useDeleteAlert();

  const RuleFields = RULE_FIELDS[kind];
  const remove = alert && (
    <IconButton
      icon={Trash}
      tone="red"
      label={t('remove.label')}
      disabled={!online}
      onPress={() => void deleteAlert(alert).then((gone) => gone && leave())}
    />
  );
  const footer = (
    <>
      {!online && (
        <Text size={13} tone="secondary" align="center">
          {t('offline')}
        </Text>
      )}
      <Button
        label={t(alert?.state === 'triggered' ? 'editor.saveAndRearm' : 'common:save')}
        disabled={!draft || !online || refusesRule(rehearsal.error)}
        loading={saving.isPending || saving.isSuccess}
        onPress={save}
      />
    </>
  );

  return (
    <Screen header={<Header title={t(alert ? 'editor.edit' : 'editor.new')} actions={remove} />} footer={footer}>
      <TargetField
        symbol={symbol}
        security={target.data}
        error={target.isLoadingError ? describeFailure(target.error) : undefined}
        onChange={(picked) => form.set({ symbol: picked })}
      />
      {alert && <AlertStatus alert={alert} />}
      <KindPicker value={kind} onChange={form.setKind} />
      <RuleFields form={form} security={target.data} />
      <RehearsalSection draft={draft} security={target.data} rehearsal={rehearsal} />
      <DeliveryFields form={form} />
      <Footnotes />
      <LimitSheet visible={atLimit} onClose={() => setAtLimit(false)} onSlotFreed={save} />
    </Screen>
  );
}
