import { addEventListener as onNetworkChange, configure as configureNetInfo } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { authEndpoints, type User } from '@tidebell/shared';
import { AppState } from 'react-native';
import { useConnection } from '../store/connection';
import { usePreferences } from '../store/preferences';
import { clearPersonalStorage, onOwnerGone, onUserSwitch, useSession } from '../store/session';
import { api, onApiFailure } from './api';
import { clearOfflineCache, keepOfflineCache, restoreOfflineCache, saveOfflineCache } from './offline-cache';
import { queryClient } from './query-client';
import { forgetQuotes } from './quotes';
import { realtime } from './realtime';
import { setUser } from './session';

const refetchAll = () => void queryClient.invalidateQueries();

/** Fetches the plan, and tells the server in which language to push. If it fails, the next connection tries again. */
function syncProfile(): void {
  const { user } = useSession.getState();
  const { locale } = usePreferences.getState();
  if (!user) return;
  const profile =
    user.locale === locale ? api.call(authEndpoints.me) : api.call(authEndpoints.updateMe, { body: { locale } });
  profile.then(setUser, () => undefined);
}

/** Keeps the socket open while the app is in front and has a network, and fetches what it missed in between. */
function followConnectivity(): (() => void)[] {
  let missedEvents = false;

  function reconnect(): void {
    realtime.close();
    if (focusManager.isFocused() && onlineManager.isOnline()) realtime.open();
    else missedEvents = true;
  }

  // Our own calls tell whether the server can be reached, so NetInfo need not probe a third party.
  configureNetInfo({ reachabilityShouldRun: () => false });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'background') void saveOfflineCache();
  });
  focusManager.setFocused(AppState.currentState !== 'background');
  reconnect();

  return [
    () => appState.remove(),
    focusManager.subscribe(reconnect),
    onlineManager.subscribe(reconnect),
    onUserSwitch(reconnect),
    onNetworkChange(({ isConnected }) => {
      useConnection.setState({ network: isConnected !== false });
      onlineManager.setOnline(isConnected !== false);
    }),
    useConnection.subscribe(({ socket }) => (missedEvents ||= socket === 'dropped')),
    realtime.onConnect(() => {
      if (missedEvents) refetchAll();
      missedEvents = false;
      syncProfile();
    }),
    realtime.close,
  ];
}

async function clearLastViewer(user: User | null): Promise<void> {
  forgetQuotes();
  useConnection.setState({ liveAt: {} });
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
  if (!user) await clearOfflineCache();
}

const entitlements = (user: User) => String([user.plan, user.role, user.realtimeMarkets]);

/** Reads what the phone has kept. The first screen waits for this, and never for the network. */
export async function restoreApp(): Promise<void> {
  await Promise.all([usePreferences.persist.rehydrate(), useSession.persist.rehydrate()]);
  await restoreOfflineCache();
}

/** Starts everything that runs beside the screens. Returns the function that stops it. */
export function runApp(): () => void {
  const stops = [
    onUserSwitch(clearLastViewer),
    onOwnerGone(clearPersonalStorage),
    ...followConnectivity(),
    keepOfflineCache(),
    onApiFailure(({ failure }) => {
      if (failure.code === 'PREMIUM_REQUIRED' && useSession.getState().user?.plan === 'premium') syncProfile();
    }),
    useSession.subscribe(({ user }, { user: before }) => {
      if (user && user.id === before?.id && entitlements(user) !== entitlements(before)) refetchAll();
    }),
    usePreferences.subscribe(({ locale }, before) => {
      if (locale === before.locale) return;
      refetchAll();
      syncProfile();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
