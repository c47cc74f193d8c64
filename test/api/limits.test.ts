import { randomBytes } from 'node:crypto';
import { loadConfig } from '@tidebell/server/config';
import { afterAll, describe, expect, test } from 'vitest';
import { apiClient, FEED_KEY } from '../support/callers';
import { createMember } from '../support/routes/world';
import { startTestServer } from '../support/server';

const rates = { RATE_LIMIT_GENERAL: '30', RATE_LIMIT_CREDENTIALS: '3', RATE_LIMIT_COMPUTE: '2' };
const direct = await startTestServer({ settings: rates });
const proxied = await startTestServer({ database: direct.database, settings: { ...rates, TRUSTED_PROXIES: '1' } });
afterAll(() => proxied.stop().then(direct.stop));

async function statusesOf(count, request) {
  const statuses = [];
  for (let n = 0; n < count; n++) statuses.push((await request(n)).status);
  return statuses;
}

describe('rates', () => {
  const signIn = (server, forwardedFor) => server.guest.post('/auth/sign-in', {}).set('X-Forwarded-For', forwardedFor);

  test('behind a proxy, sign-ins are counted by the address that the proxy saw', async () => {
    expect(await statusesOf(4, (n) => signIn(proxied, `198.51.100.${n}, 203.0.113.1`))).toEqual([400, 400, 400, 429]);
    expect((await signIn(proxied, '203.0.113.2')).status).toBe(400);
  });

  test('with no proxy, a forwarded address counts for nothing', async () => {
    expect(await statusesOf(4, (n) => signIn(direct, `203.0.113.${n}`))).toEqual([400, 400, 400, 429]);
  });

  test('screening and rehearsal are counted per user', async () => {
    const [busy, other] = [await proxied.signUp(), await proxied.signUp()];
    expect(await statusesOf(3, () => busy.post('/screens/run', {}))).toEqual([400, 400, 429]);
    expect(await statusesOf(3, () => other.post('/alerts/rehearsal', {}))).toEqual([400, 400, 429]);
    expect((await busy.get('/me')).status).toBe(200);
  });

  test('a refusal says when to come back, and the feed is never refused', async () => {
    const status = () => proxied.guest.get('/markets/status').set('X-Forwarded-For', '203.0.113.9');
    expect(new Set(await statusesOf(30, status))).toEqual(new Set([200]));
    const refused = await status();
    expect(refused.body.error).toBe('RATE_LIMITED');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect(new Set(await statusesOf(40, () => apiClient(proxied.url, FEED_KEY).post('/feed/quotes', [])))).toEqual(
      new Set([200]),
    );
  });
});

describe('sizes', () => {
  test('a body past 256 KB is refused', async () => {
    const { status, body } = await direct.guest.post('/auth/refresh', { refreshToken: 'x'.repeat(256 * 1024) });
    expect([status, body.error]).toEqual([413, 'PAYLOAD_TOO_LARGE']);
  });

  test('a request names up to 200 symbols', async () => {
    const quotes = (count) => direct.guest.get(`/quotes?symbols=${Array.from({ length: count }, (_, n) => n + 1)}`);
    expect([(await quotes(200)).status, (await quotes(201)).status]).toEqual([200, 400]);
  });

  test('a device token holds up to 2,000 ASCII characters', async () => {
    const member = await createMember(direct.context, direct.url);
    const register = async (token) => (await member.post('/devices', { token, platform: 'web' })).status;
    const chinese = String.fromCharCode(...Array.from({ length: 2000 }, (_, n) => 0x4e00 + n));
    expect([await register(randomBytes(1000).toString('hex')), await register(chinese)]).toEqual([201, 400]);
  });

  test('a feed request holds up to 10,000 records', async () => {
    const post = (count) => apiClient(direct.url, FEED_KEY).post('/feed/actions', Array(count).fill(null));
    expect([(await post(10_000)).status, (await post(10_001)).status]).toEqual([200, 400]);
  });
});

test('start-up names every missing setting at once', () => {
  const start = () => loadConfig({ PORT: 'eighty', PUSH_RELAY_URL: 'http://127.0.0.1/push' });
  expect(start).toThrow(/DATABASE_URL[^]*SESSION_SECRET[^]*FEED_KEY[^]*PORT[^]*PUSH_RELAY_SECRET/);
});
