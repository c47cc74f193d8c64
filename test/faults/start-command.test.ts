import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../support/callers';
import { createTestDatabase, testSettings } from '../support/server';

test('the built server starts on an empty database, and stops when npm is sent SIGTERM', async () => {
  execSync('npm run build:server', { stdio: 'pipe' });
  const database = await createTestDatabase();
  const npm = spawn('npm', ['start', '--silent'], {
    env: { ...process.env, ...testSettings(database.url, { LOG_LEVEL: 'info' }) },
    detached: true,
  });
  onTestFinished(async () => {
    if (npm.exitCode === null) process.kill(-npm.pid, 'SIGKILL');
    await database.drop();
  });
  const [line] = await once(createInterface(npm.stdout), 'line');
  const guest = apiClient(`http://127.0.0.1:${JSON.parse(line).port}`);
  expect(await guest.data('get', '/ready')).toEqual({ status: 'ok' });

  npm.kill('SIGTERM');
  expect(await once(npm, 'exit')).toEqual([0, null]);
  await expect(guest.get('/ready')).rejects.toThrow('ECONNREFUSED');
});
