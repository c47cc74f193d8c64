import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../lib/navigation';
import { confirm } from '../store/confirm';
import { useIsAdmitted } from '../store/session';

/** Asks before a screen with unsaved changes is left. Returns the way to leave it unasked, after a save. */
export function useDiscardGuard(unsaved: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const admitted = useIsAdmitted();
  const saved = useRef(false);

  usePreventRemove(unsaved && admitted, async ({ data }) => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    saved.current = true;
    navigate();
  };
}
