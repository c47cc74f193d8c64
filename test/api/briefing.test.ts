import { afterAll, expect, test } from 'vitest';
import { seedPieces } from '../../dev/server/content/seed-pieces';
import { bar, hk, marketOf } from '../support/market';
import { startTestServer } from '../support/server';

// Friday 16 October 2026 is followed by a weekend and by the holiday for the Chung Yeung Festival.
const server = await startTestServer({ now: hk('2026-10-16 08:30') });
afterAll(server.stop);
const editor = await server.signUp({ editor: true });
const SECTIONS = { review: 'Up.', outlook: 'Sideways.', news: 'None.', watch: 'Banks.' };

function latestAt(time) {
  server.clock.set(hk(time));
  return server.guest.data('get', '/briefings/latest');
}
const next = () => editor.data('get', '/console/next-briefing');

test('an unfinished draft is kept from readers, and is out once all four sections are published', async () => {
  const unfinished = { date: '2026-10-16', ...SECTIONS, news: '', hidden: true };
  const { id } = await editor.data('post', '/console/briefings', unfinished);
  expect(await latestAt('2026-10-16 08:50')).toMatchObject({ briefing: null, pending: true });
  expect(await next()).toMatchObject({ date: '2026-10-16', draft: { id } });

  const early = await editor.patch(`/console/briefings/${id}`, { hidden: false });
  expect(early.body).toMatchObject({ error: 'VALIDATION_FAILED', details: [{ path: 'news' }] });
  await editor.data('patch', `/console/briefings/${id}`, { hidden: false, news: 'None.' });
  expect(await latestAt('2026-10-16 09:30')).toMatchObject({
    briefing: { date: '2026-10-16', publishedAt: hk('2026-10-16 08:50'), ...SECTIONS },
    pending: false,
    overdue: false,
  });
  expect(await next()).toMatchObject({ date: '2026-10-20', draft: null });
});

test.each([
  ['Saturday', '2026-10-17 09:30', false, false],
  ['Sunday', '2026-10-18 09:30', false, false],
  ['the holiday', '2026-10-19 09:30', false, false],
  ["the holiday's last second", '2026-10-19 23:59:59', false, false],
  ['midnight, while London and New York are still on Monday', '2026-10-20 00:00', true, false],
  ['a second before the deadline', '2026-10-20 09:09:59', true, false],
  ['the deadline', '2026-10-20 09:10', true, true],
])("Friday's briefing stands at %s", async (_, time, pending, overdue) => {
  expect(await latestAt(time)).toMatchObject({
    briefing: { date: '2026-10-16' },
    today: time.slice(0, 10),
    pending,
    overdue,
    dueAt: pending ? '2026-10-20T01:10:00.000Z' : null,
  });
});

test("the form starts from each market's last trading day", async () => {
  server.clock.set(hk('2026-10-20 07:00'));
  const market = marketOf(server);
  await market.feedAll('securities', [
    { symbol: 'HSI', name: 'Hang Seng Index', nameZh: '恒生指數' },
    { symbol: 'SPX', name: 'S&P 500' },
    { symbol: '1', name: 'Big Bank', sector: 'Banks' },
    { symbol: '2', name: 'Thin Bank', sector: 'Banks' },
    { symbol: '3', name: 'Driller', sector: 'Energy' },
    { symbol: '4', name: 'Halted', sector: 'Property' },
  ]);
  const days = (symbol, closes, volume = 100) =>
    market.importBars(
      Object.entries(closes).map(([day, close]) => bar(symbol, `2026-10-${day}T12:00Z`, close, volume, 'day')),
    );
  await days('HSI.IDX', { 15: 25_000, 16: 25_250 });
  await days('SPX.IDX', { 15: 6100, 16: 6000, 19: 5970 });
  await days('0001.HK', { 15: 100, 16: 102 }, 90);
  await days('0002.HK', { 15: 8.5, 16: 10.2 });
  await days('0003.HK', { 15: 20, 16: 21 });
  await days('0004.HK', { 14: 1, 15: 2 });

  // Banks: 9,180 traded at +2% and 1,020 at +20%.
  expect((await next()).review.split('\n')).toEqual([
    'Hong Kong · 2026-10-16',
    'Hang Seng Index closed at 25,250.00 (+1.00%).',
    'Best sectors, weighted by turnover:',
    '• Energy +5.00%, led by Driller +5.00%',
    '• Banks +3.80%, led by Thin Bank +20.00%',
    '',
    'US · 2026-10-19',
    'S&P 500 closed at 5,970.00 (-0.50%).',
  ]);
  const chinese = await editor.get('/console/next-briefing').set('Accept-Language', 'zh-HK');
  expect(chinese.body.data.review).toContain('恒生指數收報 25,250.00（+1.00%）。');
  expect(chinese.body.data.review).toContain('• 能源 +5.00%，龍頭為Driller +5.00%\n• Banks +3.80%');
});

test('a briefing published the evening before waits for its day, and a day has only one', async () => {
  server.clock.set(hk('2026-10-20 21:00'));
  const { date } = await next();
  expect(date).toBe('2026-10-21');
  const { id } = await editor.data('post', '/console/briefings', { date, ...SECTIONS });
  expect((await latestAt('2026-10-20 23:59')).briefing.date).toBe('2026-10-16');
  expect(await latestAt('2026-10-21 00:00')).toMatchObject({ briefing: { id }, pending: false });

  const taken = { error: 'CONFLICT', details: { field: 'date' } };
  expect((await editor.post('/console/briefings', { date, ...SECTIONS })).body).toMatchObject(taken);
  expect((await editor.patch(`/console/briefings/${id}`, { date: '2026-10-16' })).body).toMatchObject(taken);
});

test("sample content is seeded once, and leaves today's briefing pending", async () => {
  const counts = () =>
    Promise.all(
      ['briefings', 'topics', 'posts'].map(async (kind) => (await editor.data('get', `/console/${kind}`)).length),
    );
  server.clock.set(hk('2026-10-26 08:00'));
  await seedPieces(server.context);
  const seeded = await counts();
  await seedPieces(server.context);
  expect(seeded).not.toContain(0);
  expect(await counts()).toEqual(seeded);
  expect(await latestAt('2026-10-26 08:00')).toMatchObject({ briefing: { date: '2026-10-23' }, pending: true });
});
