import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/session';
import { Header, Screen } from '../../layout';
import { GuestPrompt } from '../../shared';
import { EmptyState } from '../../ui';

export function EditorsOnly({ children }: PropsWithChildren) {
  const { t } = useTranslation('console');
  const user = useUser();
  if (user?.role === 'editor') return children;
  const Refusal = user ? EmptyState : GuestPrompt;
  return (
    <Screen header={<Header title={t('title')} />}>
      <Refusal icon={Lock} title={t('forbidden')} hint={t('forbiddenHint')} />
    </Screen>
  );
}
