import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { i18n } from '../i18n';
import { goBack } from '../lib/navigation';
import { confirm } from '../store/confirm';
import { useIsAdmitted } from '../store/session';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });

/** Asks before a screen with unsaved changes is left. Returns the way to leave it unasked, after a save. */
export function useDiscardGuard(unsaved: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const admitted = useIsAdmitted();
  const saved = useRef(false);

  usePreventRemove(unsaved && admitted, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    saved.current = true;
    navigate();
  };
}
