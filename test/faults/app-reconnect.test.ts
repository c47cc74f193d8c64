import { randomUUID } from 'node:crypto';
import { QueryObserver } from '@tanstack/react-query';
import { createHttpApi } from '@tidebell/mobile/adapters/http-api';
import { createSocketIo } from '@tidebell/mobile/adapters/socket-io';
import { api } from '@tidebell/mobile/lib/api';
import { restoreApp, runApp } from '@tidebell/mobile/lib/lifecycle';
import { queryClient } from '@tidebell/mobile/lib/query-client';
import { watchQuote } from '@tidebell/mobile/lib/quotes';
import { realtime } from '@tidebell/mobile/lib/realtime';
import { adoptSession } from '@tidebell/mobile/lib/session';
import { installPorts } from '@tidebell/mobile/ports';
import { useConnection } from '@tidebell/mobile/store/connection';
import { alertEventEndpoints } from '@tidebell/shared';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { bar, hk, marketOf } from '../support/market';
import { startTestServer } from '../support/server';

// The app's own networking runs as it is. Only what a phone provides is missing here.
vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener: () => () => {} }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, async setItem() {}, getAllKeys: async () => [], async multiRemove() {} },
}));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en' }] }));

const [A, B] = ['0700.HK', '0005.HK'];
const ticks = [];
let server, stopApp;

const pricesOf = (symbol) => ticks.filter((quote) => quote.symbol === symbol).map((quote) => quote.last);
const socketState = () => useConnection.getState().socket;

function tickBoth(last) {
  server.clock.advance(1000);
  const ts = new Date(server.clock.now()).toISOString();
  return marketOf(server).feedAll(
    'quotes',
    [B, A].map((symbol) => ({ symbol, ts, last })),
  );
}

beforeAll(async () => {
  server = await startTestServer();
  await marketOf(server).list(A, B);
  let kept;
  installPorts({
    api: createHttpApi(server.url, randomUUID),
    socket: createSocketIo(server.url),
    tokenVault: { read: async () => kept, write: async (token) => void (kept = token) },
  });
  realtime.on('quote', (quote) => ticks.push(quote));
  await restoreApp();
  stopApp = runApp();
});

afterAll(async () => {
  stopApp();
  queryClient.clear();
  await server.stop();
});

test('a refused access token is renewed, and the socket comes back as the user', async () => {
  await adoptSession({ ...(await server.signUp()), accessToken: 'expired' });
  const stopWatching = watchQuote(A, () => {});
  await tickBoth(99);
  // A guest would not see this price for 15 minutes.
  await expect.poll(() => pricesOf(A)).toContain(99);
  stopWatching();
});

test('after a restart, a kept symbol ticks once, a dropped one never, and a missed event appears once', async () => {
  const account = await server.signUp();
  await adoptSession(account);
  await account.data('post', '/alerts', { symbol: A, kind: 'priceAbove', threshold: 105, repeat: 'once' });
  const history = new QueryObserver(queryClient, {
    queryKey: ['history'],
    queryFn: () => api.call(alertEventEndpoints.list, { query: {} }),
  });
  history.subscribe(() => {});

  watchQuote(A, () => {});
  const dropB = watchQuote(B, () => {});
  await tickBoth(100);
  await expect
    .poll(() => [pricesOf(A).at(-1), pricesOf(B).at(-1), history.getCurrentResult().data])
    .toEqual([100, 100, []]);
  dropB();

  await server.restart(async () => {
    await expect.poll(socketState).toBe('dropped');
    ticks.length = 0;
    const other = await startTestServer({ database: server.database, clock: server.clock });
    await marketOf(other).play([bar(A, hk('2026-11-03 10:01'), 106)]);
    await other.stop();
  });
  await expect.poll(() => pricesOf(A), { timeout: 40_000 }).toEqual([106]);

  for (const last of [107, 108]) {
    await tickBoth(last);
    await expect.poll(() => pricesOf(A)).toContain(last);
  }
  expect([pricesOf(A), pricesOf(B)]).toEqual([[106, 107, 108], []]);
  await expect.poll(() => history.getCurrentResult().data.map((event) => event.price)).toEqual([106]);
});
