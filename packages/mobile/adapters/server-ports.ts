import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { ServerPorts } from '../ports';
import { createHttpApi } from './http-api';
import { createSocketIo } from './socket-io';
import { tokenVault } from './token-vault';

export const configuredServerUrl = (): string | undefined =>
  Constants.expoConfig?.extra?.apiUrl?.replace(/(\/api)?\/?$/, '') || undefined;

export const pageOrigin = (): string | undefined => (Platform.OS === 'web' ? window.location.origin : undefined);

export const createServerPorts = (serverUrl: string): ServerPorts => ({
  api: createHttpApi(serverUrl, randomUUID),
  socket: createSocketIo(serverUrl),
  tokenVault,
});
