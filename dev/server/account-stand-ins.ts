import { accountPorts } from '@tidebell/server/adapters/account-ports';
import type { Config } from '@tidebell/server/config';

export async function startAccountStandIns(config: Config) {
  return { ports: accountPorts(config), stop: async () => {} };
}
