import type { Config } from '../config';
import type { AccountPorts } from '../ports/account.port';

export const accountPorts = (_config: Config): AccountPorts => ({});
