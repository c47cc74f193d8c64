import { flowService } from '@tidebell/server/services/fundamentals/flow.service';
import { fundamentalService } from '@tidebell/server/services/fundamentals/fundamental.service';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
await server.feed('securities', [{ symbol: '0700.HK' }, { symbol: 'AAPL' }]);
const fundamentals = fundamentalService(server.context);

test('figures are known from their publication date, and a partial report keeps the rest', async () => {
  await server.feed('fundamentals', [{ symbol: '700', publishedAt: '2026-03-20', pe: 18, roe: null, eps: 3 }]);
  await server.feed('fundamentals', [
    { symbol: 'HK.00700', publishedAt: '2025-11-13', pe: 20, roe: 21 },
    { symbol: '0700.HK', publishedAt: '2026-03-20', eps: 3.4 },
    { symbol: '0700.HK', publishedAt: '2026-03-20', eps: 3.5 },
    { symbol: 'AAPL', publishedAt: '2026-01-30', pe: 30 },
  ]);
  const history = await fundamentals.history('0700.HK');
  expect(history).toEqual([
    { symbol: '0700.HK', publishedAt: '2025-11-13', pe: 20, roe: 21 },
    { symbol: '0700.HK', publishedAt: '2026-03-20', pe: 18, roe: 21, eps: 3.5 },
  ]);
  expect(await fundamentals.marketHistory('HK')).toEqual(new Map([['0700.HK', history]]));
});

test('a bad report is refused by itself', async () => {
  const good = { symbol: 'AAPL', publishedAt: '2026-05-01', pb: 40 };
  const { accepted, rejected } = await server.feed('fundamentals', [
    { ...good, symbol: 'NOPE' },
    { ...good, pb: '40' },
    good,
    { ...good, pb: null },
    { ...good, publishedAt: '2026-11-04' },
    { ...good, publishedAt: '0000-01-01' },
    null,
  ]);
  expect(accepted).toBe(1);
  expect(rejected.map(({ index, reason }) => `${index} ${reason}`)).toEqual(
    [/^0 Unknown symbol/, /^1 pb/, /^3 No figures/, /^4 .*future/, /^5 .*1900/, /^6 /].map((pattern) =>
      expect.stringMatching(pattern),
    ),
  );
});

test("a day's flow sent again replaces the stored one", async () => {
  const flows = flowService(server.context);
  const friday = { symbol: '0700.HK', date: '2026-10-30', netInflow: -5e6 };
  const monday = { symbol: '0700.HK', date: '2026-11-02', netInflow: 3e6, mainNetInflow: 2e6 };
  await server.feed('flows', [{ ...monday, netInflow: 1 }]);
  const result = await server.feed('flows', [
    { ...monday, netInflow: 2 },
    monday,
    friday,
    { ...friday, date: '30/10' },
  ]);

  expect(result).toMatchObject({ accepted: 3, rejected: [{ index: 3 }] });
  expect(await flows.history('0700.HK')).toEqual([friday, monday]);
  expect(await flows.history('AAPL')).toEqual([]);
});

test.each(['fundamentals', 'flows'])('/feed/%s needs the feed key', async (kind) => {
  expect((await server.guest.post(`/feed/${kind}`, [])).status).toBe(401);
});
