import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../../theme';
import { Button } from '../../ui';
import { useSignInMethods } from './useSignInMethods';

export function ForgotPasswordLink({ email }: { email: string }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  if (!useSignInMethods()?.passwordReset) return null;

  return (
    <Button
      compact
      variant="text"
      label={t('reset.link')}
      onPress={() => router.push({ pathname: '/forgot-password', params: { email } })}
      style={styles.link}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({ link: { alignSelf: 'flex-end', marginBottom: -space.md } }));
