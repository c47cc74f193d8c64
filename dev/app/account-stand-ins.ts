import type { AccountPorts } from '@tidebell/mobile/ports/account.port';

export const createAccountStandIns = (_serverUrl: string): AccountPorts => ({});
