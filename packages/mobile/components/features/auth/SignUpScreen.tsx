import { useMutation } from '@tanstack/react-query';
import { passwordSchema, PLAN_LIMITS, signUpSchema } from '@tidebell/shared';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { describeFailure, failedWith } from '../../../lib/failures';
import { signUp } from '../../../lib/session';
import { Disclaimer } from '../../shared';
import { Banner, Button, Column, TextField } from '../../ui';
import { AuthFrame } from './AuthFrame';
import { EMAIL_INPUT, PASSWORD_INPUT } from './inputs';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { control, handleSubmit, setFocus, setError } = useSchemaForm(signUpSchema, {
    mode: 'onSubmit',
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: signUp,
    gcTime: 0,
    onError(failure) {
      if (failedWith(failure, 'EMAIL_TAKEN'))
        setError('email', { message: describeFailure(failure) }, { shouldFocus: true });
    },
  });
  const submit = handleSubmit((values) => isPending || mutate(values));

  return (
    <AuthFrame title={t('signUp.title')} hint={t('signUp.hint', { alerts: PLAN_LIMITS.free.activeAlerts })}>
      <TextField
        control={control}
        name="displayName"
        label={t('displayName')}
        icon={UserRound}
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...PASSWORD_INPUT}
        control={control}
        name="password"
        label={t('password')}
        hint={t('signUp.passwordHint', { least: passwordSchema.minLength })}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      {error && !failedWith(error, 'EMAIL_TAKEN') && <Banner tone="red" message={describeFailure(error)} />}
      <Column gap="xs">
        <Button label={t('signUp.submit')} loading={isPending} onPress={submit} />
        <Button variant="text" label={t('signUp.haveAccount')} onPress={() => router.dismissTo('/sign-in')} />
      </Column>
      <Disclaimer />
    </AuthFrame>
  );
}
