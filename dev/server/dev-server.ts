import { productionPorts } from '@tidebell/server/adapters/production-ports';
import type { Config } from '@tidebell/server/config';
import { openRuntime } from '@tidebell/server/runtime';
import { startServer } from '@tidebell/server/server';
import { dailyService } from '@tidebell/server/services/diagnosis/daily.service';
import { STOCK_MARKETS } from '@tidebell/shared';
import { startAccountStandIns } from './account-stand-ins';
import { startSampleContent } from './content';
import type { DevMarket } from './dev-market';
import { seedLogins } from './logins';
import { createPushRecorder } from './push-recorder';

export async function seedDevDatabase(config: Config, market: DevMarket): Promise<void> {
  const { context, close } = await openRuntime(config, { ...productionPorts(config), ...market.ports });
  try {
    await market.seed(context);
    await Promise.all([seedLogins(context), ...STOCK_MARKETS.map((name) => dailyService(context).runIfDue(name))]);
  } finally {
    await close();
  }
}

/** The real server, with a stand-in at every port. */
export async function startDevServer(config: Config, market: DevMarket, webAppFolder?: string) {
  const push = createPushRecorder();
  const accounts = await startAccountStandIns(config);
  const server = await startServer(config, { ...market.ports, ...accounts.ports, push }, webAppFolder);
  server.context.onStop(accounts.stop);
  await startSampleContent(server.context);
  return { ...server, accounts, pushes: push.pushes };
}
