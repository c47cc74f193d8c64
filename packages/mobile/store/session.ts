import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@tidebell/shared';
import { useStore } from 'zustand';
import { persistedStore } from './persisted';

interface SessionState {
  /** Kept between starts, so that the app opens offline. */
  user: User | null;
  /** Chose to look around without an account. */
  guest: boolean;
  /** The user whose session ended without their signing out. Their things wait on the phone for their return. */
  lapsedId: string | null;
}

export const useSession = persistedStore<SessionState>('session', { user: null, guest: false, lapsedId: null });

export const useUser = (): User | null => useSession((session) => session.user);
/** Past Sign-in, as a user or as a guest. */
export const useIsAdmitted = (): boolean => useSession(({ user, guest }) => user !== null || guest);
export const useIsPremium = (): boolean => useSession((session) => session.user?.plan === 'premium');

/** Calls back when someone signs in or out, but not when the last user is restored at start-up. */
export const onUserSwitch = (listener: (user: User | null) => void): (() => void) =>
  useSession.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id && useSession.persist.hasHydrated()) listener(user);
  });

const ownerOf = ({ user, lapsedId }: SessionState) => user?.id ?? lapsedId;

/** Calls back when a user signs out, or another takes the place of one whose session lapsed. */
export const onOwnerGone = (listener: () => void): (() => void) =>
  useSession.subscribe((session, before) => {
    if (ownerOf(before) && ownerOf(session) !== ownerOf(before)) listener();
  });

/**
 * A persisted store of one person's things, which is emptied when they are gone. While they wait for a user whose
 * session lapsed, a guest gets a store of their own.
 */
export function personalStore<State extends object>(name: string, initial: State) {
  const owners = persistedStore(`personal.${name}`, initial);
  const guests = persistedStore(`personal.guest.${name}`, initial);
  const storeFor = ({ lapsedId }: SessionState) => (lapsedId ? guests : owners);
  onOwnerGone(() => [owners, guests].forEach((store) => store.setState(initial, true)));

  function usePersonal<Part>(select: (state: State) => Part): Part {
    return useStore(useSession(storeFor), select);
  }
  const setState = (change: Partial<State> | ((state: State) => Partial<State>)) =>
    storeFor(useSession.getState()).setState(change);
  return Object.assign(usePersonal, { setState });
}

/** Reaches also the stores of screens that were never opened in this run. */
export async function clearPersonalStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('tidebell.personal.')));
}
