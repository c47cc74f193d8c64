import { authEndpoints, profileChangeSchema } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../hooks/useApi';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { setUser } from '../../../lib/session';
import { Button, Sheet, TextField } from '../../ui';

interface RenameSheetProps {
  displayName: string;
  onClose(): void;
}

export function RenameSheet({ displayName, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const { control, handleSubmit } = useSchemaForm(profileChangeSchema, { defaultValues: { displayName } });
  const { mutate, isPending } = useApiMutation(authEndpoints.updateMe, { onSuccess: setUser });
  const submit = handleSubmit((body) => isPending || mutate({ body }, { onSuccess: onClose }));

  return (
    <Sheet
      visible
      title={t('account.rename')}
      onClose={onClose}
      footer={<Button label={t('common:save')} loading={isPending} onPress={submit} />}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('auth:displayName')}
        autoFocus
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
