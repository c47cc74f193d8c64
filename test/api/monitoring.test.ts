import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { FEED_KEY } from '../support/callers';
import { bar, hk, marketOf, MINUTE } from '../support/market';
import { startTestServer } from '../support/server';

const relayIsDown = { send: () => Promise.reject(new Error('down')) };
const server = await startTestServer({ settings: { METRICS_KEY: 'metrics' }, ports: { push: relayIsDown } });
afterAll(server.stop);

const metrics = (key) => supertest(server.url).get('/metrics').auth(key, { type: 'bearer' });

test('a running server is healthy and ready', async () => {
  expect(await server.guest.data('get', '/health')).toEqual({ status: 'ok' });
  expect(await server.guest.data('get', '/ready')).toEqual({ status: 'ok' });
});

test('metrics need their own key', async () => {
  expect((await metrics(FEED_KEY)).status).toBe(401);
});

test("metrics show the feed's age, the sweep's time and the pushes that wait", async () => {
  const market = marketOf(server);
  await market.list('0700.HK');
  const member = await server.signUp();
  await member.data('post', '/devices', { token: 'a-device', platform: 'ios' });
  await member.data('post', '/alerts', { symbol: '0700.HK', kind: 'priceAbove', threshold: 1, repeat: 'once' });
  await market.play([bar('0700.HK', hk('2026-11-03 10:00'), 600)]);
  server.clock.advance(5 * MINUTE);

  const { text } = await metrics('metrics');
  expect(text).toContain('tidebell_feed_age_seconds{venue="HK",kind="bars"} 300\n');
  expect(text).toContain('tidebell_feed_down{venue="HK"} 1\n');
  expect(text).toContain('tidebell_feed_down{venue="US"} 0\n');
  expect(text).toMatch(/tidebell_alert_sweep_seconds\{market="HK"\} \d/);
  expect(text).toContain('tidebell_push_backlog 1\n');
});
