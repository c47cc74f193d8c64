import { passwordResetEndpoints, passwordResetSchema, passwordSchema, RESET_CODE } from '@tidebell/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApi';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { describeFailure, failedWith } from '../../../../lib/failures';
import { adoptSession } from '../../../../lib/session';
import { Button, Column, showFailure, TextField } from '../../../ui';
import { AuthFrame } from '../AuthFrame';
import { PASSWORD_INPUT } from '../inputs';
import { ResendButton } from './ResendButton';

interface NewPasswordFormProps {
  email: string;
  onChangeAddress(): void;
}

export function NewPasswordForm({ email, onChangeAddress }: NewPasswordFormProps) {
  const { t } = useTranslation('profile');
  const { control, handleSubmit, setError, formState } = useSchemaForm(passwordResetSchema, {
    mode: 'onSubmit',
    defaultValues: { email, code: '', password: '' },
  });
  const { mutate, isPending } = useApiMutation(passwordResetEndpoints.reset, {
    gcTime: 0,
    onSuccess: adoptSession,
    onError(failure) {
      if (!failedWith(failure, 'INVALID_RESET_CODE')) return showFailure(failure);
      setError('code', { type: 'refused', message: describeFailure(failure) }, { shouldFocus: true });
    },
  });
  const submit = handleSubmit((body) => isPending || mutate({ body }));
  const refused = formState.errors.code?.type === 'refused';

  return (
    <AuthFrame title={t('reset.sentTitle')} hint={t('reset.sentHint', { email, minutes: RESET_CODE.minutes })}>
      <TextField
        control={control}
        name="code"
        label={t('reset.code')}
        invalidText={refused ? undefined : t('reset.invalidCode', { digits: RESET_CODE.digits })}
        icon={KeyRound}
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <TextField
        {...PASSWORD_INPUT}
        control={control}
        name="password"
        label={t('reset.password')}
        hint={t('reset.passwordHint', { least: passwordSchema.minLength })}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <Column gap="xs">
        <Button label={t('reset.submit')} loading={isPending} onPress={submit} />
        <ResendButton email={email} />
        <Button variant="text" label={t('reset.otherAddress')} onPress={onChangeAddress} />
      </Column>
    </AuthFrame>
  );
}
