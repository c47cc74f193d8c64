import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { PROJECT, runAdmin } from '../../support/admin';
import { callersOf, FEED_KEY } from '../../support/callers';
import { SAMPLES } from '../../support/routes/samples';
import { ENDPOINTS, send } from '../../support/routes/send';
import { STOCK } from '../../support/routes/world';
import { createTestDatabase } from '../../support/server';

const database = await createTestDatabase();
const child = spawn(process.execPath, ['--import', 'tsx', 'packages/server/src/main.ts'], {
  cwd: PROJECT,
  env: {
    ...process.env,
    DATABASE_URL: database.url,
    PORT: '0',
    SESSION_SECRET: 'a secret for this test only',
    FEED_KEY,
    LOG_LEVEL: 'info',
  },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exited = once(child, 'exit');
const log = [];
createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));

let server, owner;

beforeAll(async () => {
  const port = () => log.find(({ message }) => message === 'Tidebell is listening')?.port;
  await vi.waitUntil(port, 60_000);
  server = callersOf(`http://127.0.0.1:${port()}`, undefined);
  owner = await server.signUp();
  const grant = await runAdmin(database.url, ['grant', owner.user.email, '--premium-days', '1', '--role', 'editor']);
  expect(grant.code, grant.stderr).toBe(0);
});

afterAll(async () => {
  child.kill('SIGKILL');
  await exited;
  await database.drop();
});

/** What is asked for by name is not there. Everything else answers, with nothing in it. */
function expectedError(route, { params, query }) {
  if (params?.id?.length === crypto.randomUUID().length) return 'NOT_FOUND';
  return (params?.symbol ?? query?.symbol) && route !== 'GET /alerts' ? 'UNKNOWN_SYMBOL' : undefined;
}

test('on an empty database, every GET answers sensibly', async () => {
  const emptyWorld = { server, symbols: [STOCK], size: { items: 0, bars: 100 } };
  for (const { name, route, prepare } of SAMPLES.filter((sample) => sample.route.startsWith('GET'))) {
    const request = await prepare(emptyWorld, owner);
    const { ok, data, error } = await send(server.url, route, request, owner.accessToken);
    expect.soft(error, name).toBe(expectedError(route, request));
    if (ok) expect.soft(data, name).toEqual(ENDPOINTS.get(route).response.parse(data));
  }
});

test('on SIGTERM it finishes the request in hand, sends sockets elsewhere, and exits with 0', async () => {
  const socket = await server.connect(owner.accessToken);
  const request = http.request(`${server.url}/api/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${owner.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  // For this reason, and not for a server's "disconnect", an app reconnects by itself.
  expect(await new Promise((resolve) => socket.once('disconnect', resolve))).toBe('transport close');
  await expect(server.guest.get('/health')).rejects.toThrow('ECONNREFUSED');

  const [response] = await once(request.end(JSON.stringify({ displayName: 'Last in' })), 'response');
  expect(await json(response)).toMatchObject({ ok: true, data: { displayName: 'Last in' } });
  expect(await exited).toEqual([0, null]);
  expect(log.filter(({ level }) => level === 'error')).toEqual([]);
});
