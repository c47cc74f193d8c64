import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenVaultPort } from '../ports/token-vault.port';

const KEY = 'tidebell.refresh-token';
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVaultPort = {
  read: async () => (await getItemAsync(KEY, options)) ?? undefined,
  write: (token) => (token ? setItemAsync(KEY, token, options) : deleteItemAsync(KEY, options)),
};
