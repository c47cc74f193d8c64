import { DAY, HOUR, MINUTE } from '@tidebell/server/lib/time';
import { intakeService } from '@tidebell/server/services/market/intake.service';
import { afterAll, expect, test } from 'vitest';
import { candlesOf, ohlcv } from '../../../test/support/market';
import { startTestServer } from '../../../test/support/server';
import { playTapes } from '../tape-player';
import { fillHistory } from './history';
import { simulateMarket } from './market';

const SUNDAY_NIGHT = Date.parse('2026-12-27T03:00:00+08:00');
const SYMBOLS = ['0700.HK', 'AAPL', 'HSI.FUT', 'ES.FUT'];

const whole = simulateMarket(SUNDAY_NIGHT);
const market = { ...whole, instruments: whole.instruments.filter(({ security }) => SYMBOLS.includes(security.symbol)) };
const tapes = whole.tapes.filter(({ symbol }) => SYMBOLS.includes(symbol));
const server = await startTestServer({ now: SUNDAY_NIGHT, ports: { calendar: market.calendar } });
const member = await server.signUp();
afterAll(server.stop);

/** One run of the development server, in which three minutes pass. */
async function run() {
  const { clock, context } = server;
  await fillHistory(context, market);
  clock.advance(3 * MINUTE);
  const stop = await playTapes(intakeService(context), { tapes, from: clock.now(), pauseMs: 1, advance: clock.now });
  await stop();
}

test('every market ticks in the small hours of a Sunday', async () => {
  await run();
  for (const status of await member.data('get', '/markets/status')) {
    expect(status).toMatchObject({ phase: 'open', feedDownSince: null });
  }
  const quotes = await member.data('get', `/quotes?symbols=${SYMBOLS}`);
  expect(quotes.map(({ ts }) => Date.parse(ts))).toEqual(SYMBOLS.map(() => server.clock.now()));
  expect(await candlesOf(member, 'AAPL', 'day')).toHaveLength(1000);
});

test('a restart leaves no hole in the minutes', async () => {
  server.clock.advance(15 * HOUR);
  await run();
  for (const symbol of SYMBOLS) {
    const starts = (await candlesOf(member, symbol, '1m')).map(({ ts }) => Date.parse(ts));
    expect(starts).toEqual(Array.from({ length: 1000 }, (_, n) => server.clock.now() - (999 - n) * MINUTE));
  }
});

test('after weeks away, each day is there and agrees with its hours', async () => {
  server.clock.advance(20 * DAY);
  await run();
  const hours = await candlesOf(member, '0700.HK', '60m');
  const days = (await candlesOf(member, '0700.HK', 'day')).slice(-21);
  expect(Date.parse(days[0].ts)).toBe(SUNDAY_NIGHT - 3 * HOUR);

  for (const day of days.slice(0, -1)) {
    const parts = hours.filter(({ ts }) => ts >= day.ts).slice(0, 24);
    const all = (field) => parts.map((part) => part[field]);
    const volume = all('volume').reduce((sum, each) => sum + each);
    expect(ohlcv(day)).toEqual([
      parts[0].open,
      Math.max(...all('high')),
      Math.min(...all('low')),
      parts[23].close,
      volume,
    ]);
  }
});
