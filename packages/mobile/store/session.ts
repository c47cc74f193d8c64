import type { User } from '@tidebell/shared';
import { persistedStore } from './persisted';

interface SessionState {
  /** Kept between starts, so that the app opens offline. */
  user: User | null;
  /** Chose to look around without an account. */
  guest: boolean;
}

export const useSession = persistedStore<SessionState>('session', { user: null, guest: false });

export const useUser = (): User | null => useSession((session) => session.user);
/** Past Sign-in, as a user or as a guest. */
export const useIsAdmitted = (): boolean => useSession(({ user, guest }) => user !== null || guest);
export const useIsPremium = (): boolean => useSession((session) => session.user?.plan === 'premium');

/** Calls back when someone signs in or out, but not when the last user is restored at start-up. */
export const onUserSwitch = (listener: (user: User | null) => void): (() => void) =>
  useSession.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id && useSession.persist.hasHydrated()) listener(user);
  });

/** A persisted store of one person's things, which is emptied when they sign out. */
export function personalStore<State extends object>(name: string, initial: State) {
  const store = persistedStore(`personal.${name}`, initial);
  onUserSwitch((user) => user ?? store.setState(initial, true));
  return store;
}
