import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as onNetworkChange } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@tidebell/mobile/lib/query-client';
import { forgetQuotes } from '@tidebell/mobile/lib/quotes';
import { forgetSession } from '@tidebell/mobile/lib/session';
import { installPorts } from '@tidebell/mobile/ports';
import { useConnection } from '@tidebell/mobile/store/connection';
import { usePreferences } from '@tidebell/mobile/store/preferences';
import { useSession } from '@tidebell/mobile/store/session';
import { hideToast } from '@tidebell/mobile/store/toast';
import { createAccountStandIns } from '../../../dev/app/account-stand-ins';
import { createPushStandIns } from '../../../dev/app/push-stand-ins';
import { createMemoryServer } from './memory-server';
import { createScriptedSocket } from './scripted-socket';

const PROFILES = {
  free: {},
  premium: { plan: 'premium', premiumUntil: '2099-01-01T00:00:00.000Z' },
  editor: { role: 'editor' },
};

function memoryVault() {
  let token;
  return { read: async () => token, write: async (next) => void (token = next) };
}

/** Lets timers and answers run, as if this much time went by. */
export const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass();
}

export const setNetwork = (isConnected) => act(async () => onNetworkChange.mock.lastCall[0]({ isConnected }));

async function wipePhone() {
  await forgetSession();
  await AsyncStorage.clear();
  queryClient.clear();
  forgetQuotes();
  hideToast();
  onlineManager.setOnline(true);
  useConnection.setState(useConnection.getInitialState());
}

/**
 * Starts the whole app at a route, on a wiped phone. `as` is 'free', 'premium', 'editor', 'guest', or null for a
 * first start. `prepare(server)` sets the server's answers beforehand, and `ports` replaces stand-ins.
 */
export async function openApp(route, { as = 'free', prepare = undefined, ports = {}, ...preferences } = {}) {
  const server = createMemoryServer();
  const socket = createScriptedSocket();
  const session = PROFILES[as] && server.accounts.signUp(PROFILES[as]);
  const tokenVault = memoryVault();
  prepare?.(server);

  const standIns = { ...createPushStandIns(), ...createAccountStandIns('') };
  const crashReports = { identify: jest.fn(), report: jest.fn() };
  installPorts({ api: server, socket, tokenVault, ...standIns, crashReports, ...ports });
  await wipePhone();
  await tokenVault.write(session?.refreshToken);
  useSession.setState({ user: session?.user ?? null, guest: as === 'guest' });
  usePreferences.setState({ ...usePreferences.getInitialState(), locale: 'en', ...preferences });

  const { getPathname, getSearchParams } = renderRouter('packages/mobile/app', { initialUrl: route });
  // Each round lets one more layer of the screen mount and ask for its data.
  for (let round = 0; round < 3; round++) await pass();
  return { server, socket, crashReports, pathname: getPathname, params: getSearchParams };
}
