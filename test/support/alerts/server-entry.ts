import { productionPorts } from '@tidebell/server/adapters/production-ports';
import { loadConfig } from '@tidebell/server/config';
import { stopOnSignal } from '@tidebell/server/lib/process';
import { startServer } from '@tidebell/server/server';

// The production server on a clock that its parent sets. Each message is a time, answered with the peak memory so far.
let now = Number(process.argv[2]);
const config = loadConfig(process.env);
const { port, stop } = await startServer(config, { ...productionPorts(config), clock: { now: () => now } });
stopOnSignal(stop);

process.on('message', (time) => {
  now = time;
  process.send({ peakBytes: process.resourceUsage().maxRSS * 1024 });
});
process.on('disconnect', () => process.exit());
process.send({ port });
