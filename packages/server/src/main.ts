import { existsSync } from 'node:fs';
import { productionPorts } from './adapters/production-ports';
import { loadConfig } from './config';
import { runCommand, stopOnSignal } from './lib/process';
import { WEB_APP_FOLDER } from './paths';
import { startServer } from './server';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const webApp = existsSync(WEB_APP_FOLDER) ? WEB_APP_FOLDER : undefined;
  const server = await startServer(config, productionPorts(config), webApp);
  stopOnSignal(server.stop);
  server.context.log.info('Tidebell is listening', { port: server.port, servesWebApp: Boolean(webApp) });
});
