import type { AccountPorts } from '../ports/account.port';

export const createAccountPorts = (): AccountPorts => ({});
