import { productionPorts } from '@tidebell/server/adapters/production-ports';
import { loadConfig } from '@tidebell/server/config';
import { openRuntime } from '@tidebell/server/runtime';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase, testSettings } from '../support/server';

test('a process that leaves the bus tells the others', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const config = loadConfig(testSettings(database.url));
  const open = () => openRuntime(config, productionPorts(config));
  // With the date stopped, a peer is never dropped for its missed heartbeats.
  const date = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  onTestFinished(() => date.mockRestore());

  const staying = await open();
  onTestFinished(staying.close);
  const servers = () => staying.io.of('/').adapter.serverCount();
  const leaving = await open();
  await expect.poll(servers).toBe(2);
  await leaving.close();
  await expect.poll(servers).toBe(1);
});
