import { router, useNavigation, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';
import { onUserSwitch, useIsAdmitted, useSession } from '../../../store/session';

/** Where a link was leading when Sign-in came in between. */
let destination: string | undefined;

/** Opens Sign-in at the first start, after sign-out, and when the server ends the session. */
export function SignInGate() {
  const admitted = useIsAdmitted();
  const [group] = useSegments();
  const href = useUnstableGlobalHref();
  const turnedAway = !admitted && group !== '(auth)';

  useEffect(() => onUserSwitch((user) => user ?? (destination = '/')), []);
  useEffect(() => {
    if (turnedAway) destination ??= href;
  }, [turnedAway, href]);
  useEffect(() => {
    if (!turnedAway) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/sign-in');
  }, [turnedAway]);

  return null;
}

/** For the layout of the sign-in screens: leaves them all once there is a user or a guest. */
export function useLeaveWhenAdmitted(): void {
  const navigation = useNavigation();

  useEffect(() => {
    function leave(): void {
      stopListening();
      if (navigation.canGoBack()) navigation.goBack();
      else router.replace(destination ?? '/');
      destination = undefined;
    }
    const stopListening = useSession.subscribe(({ user, guest }) => (user || guest) && leave());
    if (useSession.getState().user) leave();
    return stopListening;
  }, [navigation]);
}
