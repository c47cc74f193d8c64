import type { AccountPorts } from './account.port';
import type { ApiPort } from './api.port';
import type { PushPorts } from './push.port';
import type { SocketPort } from './socket.port';
import type { TokenVaultPort } from './token-vault.port';

export interface ServerPorts {
  api: ApiPort;
  socket: SocketPort;
  tokenVault: TokenVaultPort;
}

export type AppPorts = ServerPorts & PushPorts & AccountPorts;

let installed: AppPorts | undefined;

export function installPorts(given: AppPorts): void {
  installed = given;
}

/** What the entry point handed in. */
export function ports(): AppPorts {
  if (!installed) throw new Error('A port was used before the app was registered.');
  return installed;
}
