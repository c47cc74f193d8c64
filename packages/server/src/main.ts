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
  // pg-boss's scheduler leaves a statement unawaited, so a database restart at that moment would end the process.
  process.on('unhandledRejection', (error) => server.context.log.error('A background task failed', { error }));
  server.context.log.info('Tidebell is listening', { port: server.port, servesWebApp: Boolean(webApp) });
});
