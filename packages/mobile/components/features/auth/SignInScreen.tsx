import { useMutation } from '@tanstack/react-query';
import { signInSchema } from '@tidebell/shared';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { describeFailure } from '../../../lib/failures';
import { continueAsGuest, signIn } from '../../../lib/session';
import { themedStyles } from '../../../theme';
import { Banner, Button, Column, Divider, Row, Text, TextField } from '../../ui';
import { AuthFrame } from './AuthFrame';
import { EMAIL_INPUT, PASSWORD_INPUT } from './inputs';
import { ForgotPasswordLink } from './ForgotPasswordLink';
import { ProviderButtons } from './ProviderButtons';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { control, handleSubmit, setFocus } = useSchemaForm(signInSchema, {
    mode: 'onSubmit',
    defaultValues: { email: '', password: '' },
  });
  const email = useWatch({ control, name: 'email' });
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn, gcTime: 0 });
  const submit = handleSubmit((values) => isPending || mutate(values));

  return (
    <AuthFrame title={t('signIn.title')}>
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <Column>
        <TextField
          {...PASSWORD_INPUT}
          control={control}
          name="password"
          label={t('password')}
          autoComplete="current-password"
          onSubmitEditing={() => submit()}
        />
        <ForgotPasswordLink email={email} />
      </Column>
      {error && <Banner tone="red" message={describeFailure(error)} />}
      <Button label={t('signIn.submit')} loading={isPending} onPress={submit} />
      <Row gap="md">
        <Column fill>
          <Divider />
        </Column>
        <Text size={13} tone="secondary">
          {t('or')}
        </Text>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      <ProviderButtons />
      <Row wrap gap="xs">
        <Button
          compact
          variant="tonal"
          label={t('signUp.open')}
          onPress={() => router.push('/sign-up')}
          style={styles.way}
        />
        <Button compact variant="tonal" label={t('guest')} onPress={continueAsGuest} style={styles.way} />
      </Row>
    </AuthFrame>
  );
}

const useStyles = themedStyles(() => ({ way: { flexGrow: 1 } }));
