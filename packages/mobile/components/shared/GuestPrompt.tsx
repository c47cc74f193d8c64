import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

interface GuestPromptProps {
  icon?: LucideIcon;
  title?: string;
  hint?: string;
}

/** Stands in the place of what needs an account. After signing in, the user is back here. */
export function GuestPrompt({ icon = LogIn, title, hint }: GuestPromptProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('guest.title')}
      hint={hint ?? t('guest.hint')}
      action={{ label: t('signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}
