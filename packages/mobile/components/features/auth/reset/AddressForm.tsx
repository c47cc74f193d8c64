import { passwordResetEndpoints, resetRequestSchema } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApi';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { Button, TextField } from '../../../ui';
import { AuthFrame } from '../AuthFrame';
import { EMAIL_INPUT } from '../inputs';

interface AddressFormProps {
  email: string;
  onSent(email: string): void;
}

export function AddressForm({ email, onSent }: AddressFormProps) {
  const { t } = useTranslation(['profile', 'auth']);
  const { control, handleSubmit } = useSchemaForm(resetRequestSchema, { mode: 'onSubmit', defaultValues: { email } });
  const { mutate, isPending } = useApiMutation(passwordResetEndpoints.sendCode, {
    onSuccess: (_, { body }) => onSent(body.email),
  });
  const submit = handleSubmit((body) => isPending || mutate({ body }));

  return (
    <AuthFrame title={t('reset.title')} hint={t('reset.hint')}>
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('auth:email')}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('reset.send')} loading={isPending} onPress={submit} />
    </AuthFrame>
  );
}
