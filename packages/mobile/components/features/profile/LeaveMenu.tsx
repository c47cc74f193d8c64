import { useMutation } from '@tanstack/react-query';
import { authEndpoints } from '@tidebell/shared';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../hooks/useApi';
import { forgetSession, signOut } from '../../../lib/session';
import { useIsPremium } from '../../../store/session';
import { confirm, ListCard, MenuRow, showToast, Spinner } from '../../ui';

export function LeaveMenu() {
  const { t } = useTranslation('profile');
  const premium = useIsPremium();
  const leaving = useMutation({ mutationFn: signOut });
  const deletion = useApiMutation(authEndpoints.deleteMe, {
    async onSuccess() {
      await forgetSession();
      showToast({ message: t('deletion.done') });
    },
  });
  const busy = leaving.isPending || deletion.isPending;

  async function askToSignOut(): Promise<void> {
    const question = { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.action') };
    if (await confirm(question)) leaving.mutate();
  }

  async function askToDelete(): Promise<void> {
    const message = premium ? `${t('deletion.message')}\n\n${t('deletion.premium')}` : t('deletion.message');
    const question = { title: t('deletion.title'), message, confirmLabel: t('deletion.confirm'), destructive: true };
    if (await confirm(question)) deletion.mutate({});
  }

  return (
    <ListCard>
      <MenuRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut.action')}
        trailing={leaving.isPending && <Spinner />}
        disabled={busy}
        onPress={askToSignOut}
      />
      <MenuRow
        destructive
        icon={UserRoundX}
        title={t('deletion.action')}
        trailing={deletion.isPending && <Spinner />}
        disabled={busy}
        onPress={askToDelete}
      />
    </ListCard>
  );
}
