import type { Config } from '../config';
import type { Ports } from '../ports';
import { accountPorts } from './account-ports';
import { marketPorts } from './market-ports';
import { pushPorts } from './push-ports';

export const productionPorts = (config: Config): Ports => ({
  clock: { now: () => Date.now() },
  ...marketPorts(config),
  ...pushPorts(config),
  ...accountPorts(config),
});
