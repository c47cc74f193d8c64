import { screenEndpoints, strategyDraftSchema, strategyEndpoints, type Strategy } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApi';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { Banner, Button, Sheet, showToast, TextField } from '../../../ui';
import { describeRefusal } from '../../conditions/refusal';
import type { Rule } from './RuleFields';

const nameSchema = strategyDraftSchema.pick({ name: true });

interface SaveSheetProps {
  visible: boolean;
  rule: Rule;
  /** The strategy that is being edited. */
  saved?: Strategy;
  onClose(): void;
  onSaved(): void;
}

export function SaveSheet({ visible, rule, saved, onClose, onSaved }: SaveSheetProps) {
  const { t } = useTranslation(['screens', 'common']);
  const { control, handleSubmit } = useSchemaForm(nameSchema, { defaultValues: { name: saved?.name ?? '' } });
  const outcome = {
    // A failure shows in the sheet, beside what was typed.
    onError: undefined,
    onSuccess() {
      onClose();
      showToast({ message: t('builder.saved') });
      onSaved();
    },
  };
  const create = useApiMutation(strategyEndpoints.create, { ...outcome, invalidates: [strategyEndpoints.list] });
  const update = useApiMutation(strategyEndpoints.update, {
    ...outcome,
    invalidates: [
      strategyEndpoints.list,
      strategyEndpoints.get,
      strategyEndpoints.trackRecord,
      screenEndpoints.results,
    ],
  });
  const { isPending, error } = saved ? update : create;

  const save = handleSubmit(({ name }) => {
    if (isPending) return;
    const body = { ...rule, name };
    if (saved) update.mutate({ params: { id: saved.id }, body });
    else create.mutate({ body });
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('builder.saveTitle')}
      footer={<Button label={t('common:save')} loading={isPending} onPress={save} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('builder.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      {error && <Banner tone="red" message={describeRefusal(error)} />}
    </Sheet>
  );
}
