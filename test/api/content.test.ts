import { afterAll, describe, expect, test } from 'vitest';
import { hk, marketOf } from '../support/market';
import { startTestServer } from '../support/server';

const server = await startTestServer({ now: hk('2026-11-03 10:00') });
afterAll(server.stop);
const market = marketOf(server);
const [editor, reader] = await Promise.all([server.signUp({ editor: true }), server.signUp()]);
await market.feedAll('securities', [{ symbol: '700', name: 'Tencent', nameZh: '騰訊控股' }, { symbol: 'AAPL' }]);
await market.feedAll('quotes', [{ symbol: '700', ts: hk('2026-11-03 09:59'), last: 630, open: 601, prevClose: 600 }]);

const date = '2026-11-03';
const WRITTEN = {
  topics: { date, title: 'Games', sector: 'Internet', logic: 'New licences.', symbols: ['0700.HK', 'AAPL'] },
  reports: { date, brokerName: 'A broker', symbol: '0700.HK', title: 'Steady', rating: 'buy', summary: 'Ads grow.' },
  posts: { authorHandle: '潮人', body: "<b>5 > 3</b>\n'); DROP TABLE posts; 📈", symbols: ['0700.HK'] },
};
const write = (kind, fields = {}) => editor.data('post', `/console/${kind}`, { ...WRITTEN[kind], ...fields });
const change = (kind, { id }, fields) => editor.data('patch', `/console/${kind}/${id}`, fields);
const idsOf = (pieces) => pieces.map(({ id }) => id);

describe.each(Object.keys(WRITTEN))('%s', (kind) => {
  const seen = async ({ id }) => (await reader.data('get', `/${kind}`)).find((piece) => piece.id === id);

  test('reach readers only between publishing and hiding, as they were written', async () => {
    const draft = await write(kind, { hidden: true });
    expect(draft.publishedAt).toBeNull();
    expect(await seen(draft)).toBeUndefined();
    await change(kind, draft, { hidden: false });
    expect(await seen(draft)).toMatchObject({ ...WRITTEN[kind], publishedAt: hk('2026-11-03 10:00') });
    await change(kind, draft, { hidden: true });
    await change(kind, draft, {});
    expect(await seen(draft)).toBeUndefined();
    expect(idsOf(await editor.data('get', `/console/${kind}`))).toContain(draft.id);
  });

  test('are closed to guests, and their console to readers', async () => {
    const { id } = await write(kind, { hidden: true });
    expect((await server.guest.get(`/${kind}`)).status).toBe(401);
    const attempts = await Promise.all([
      reader.get(`/console/${kind}`),
      reader.get(`/console/${kind}/${id}`),
      reader.post(`/console/${kind}`, WRITTEN[kind]),
      reader.patch(`/console/${kind}/${id}`, { hidden: false }),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });
});

test('topics and reports come by day with their moves, and not before their date', async () => {
  const [today, yesterday] = [await write('topics'), await write('topics', { date: '2026-11-02' })];
  await write('topics', { date: '2026-11-04' });
  const [first] = await reader.data('get', '/topics?limit=1');
  expect(first).toMatchObject({
    id: today.id,
    securities: [{ quote: { changePct: 5 } }, { symbol: 'AAPL', quote: null }],
  });
  expect(idsOf(await reader.data('get', `/topics?before=${first.id}`))).toEqual([yesterday.id]);

  const report = await write('reports', { targetPrice: 712.35 });
  await change('reports', report, { rating: 'hold' });
  expect(await reader.data('get', '/reports')).toMatchObject([
    { rating: 'hold', targetPrice: 712.35, security: { name: 'Tencent', quote: { last: 630 } } },
  ]);
});

test('the feed pages without gaps or repeats while posts come and go', async () => {
  const draft = await write('posts', { hidden: true });
  const posts = [];
  for (let count = 0; count < 5; count++) posts.unshift(await write('posts'));
  const page = await reader.data('get', '/posts?limit=2');
  await change('posts', page[1], { hidden: true });
  await change('posts', draft, { hidden: false });
  const rest = await reader.data('get', `/posts?before=${page[1].id}`);
  expect(idsOf([...page, ...rest])).toEqual(idsOf(posts));

  await change('posts', page[1], { hidden: false });
  expect(idsOf(await reader.data('get', '/posts'))).toEqual(idsOf([draft, ...posts]));
});

test('sockets get a post once, nothing of drafts, and guests only word of the briefing', async () => {
  const [member, guest] = await Promise.all([server.connect(reader.accessToken), server.connect()]);
  const draft = await write('posts', { hidden: true, authorHandle: ' @tide ', symbols: ['700', 'HK.00700'] });
  await change('posts', draft, { body: 'Still a secret' });
  await change('posts', draft, { body: 'Out now', hidden: false });
  await expect.poll(() => member.received('post')).toHaveLength(1);
  await change('posts', draft, { hidden: true });
  await write('reports');
  await write('briefings', { date, review: 'r', outlook: 'o', news: 'n', watch: 'w' });

  await expect.poll(() => member.received('contentChanged')).toEqual(['posts', 'reports', 'briefings']);
  await expect.poll(() => guest.received('contentChanged')).toEqual(['briefings']);
  expect(member.received('post')).toMatchObject([
    { authorHandle: 'tide', body: 'Out now', symbols: ['0700.HK'], securities: [{ nameZh: '騰訊控股' }] },
  ]);
  expect(guest.received('post')).toEqual([]);
});

describe('deleting', () => {
  const remove = (kind, { id }) => editor.delete(`/console/${kind}/${id}`);

  test.each(Object.keys(WRITTEN))('one of the %s takes it from everyone, and paging goes on past it', async (kind) => {
    const [older, piece] = [await write(kind), await write(kind)];
    const member = await server.connect(reader.accessToken);
    await remove(kind, piece).expect(200);

    await expect.poll(() => member.received('contentChanged')).toEqual([kind]);
    for (const page of ['', `before=${piece.id}`]) {
      expect(idsOf(await reader.data('get', `/${kind}?limit=1&${page}`))).toEqual([older.id]);
    }
    await editor.get(`/console/${kind}/${piece.id}`).expect(404);
    await editor.patch(`/console/${kind}/${piece.id}`, { hidden: false }).expect(404);
    await remove(kind, piece).expect(404);
  });

  test("a briefing frees its day, and a draft's going is not announced", async () => {
    const member = await server.connect(reader.accessToken);
    const briefing = { date: '2026-11-02', review: 'r', outlook: 'o', news: 'n', watch: 'w' };
    await remove('topics', await write('topics', { hidden: true })).expect(200);
    await remove('briefings', await write('briefings', briefing)).expect(200);
    await write('briefings', briefing);
    await expect.poll(() => member.received('contentChanged')).toEqual(Array(3).fill('briefings'));
  });
});

test('of two edits of one version, one is kept and the other is told', async () => {
  const { id, version } = await write('posts');
  const replies = await Promise.all(
    ['Mine', 'Theirs'].map((body) => editor.patch(`/console/posts/${id}`, { body, version })),
  );
  const [kept, refused] = replies.sort((a, b) => a.status - b.status);
  expect(refused.body).toMatchObject({ error: 'CONFLICT', details: { field: 'version' } });
  expect(await editor.data('get', `/console/posts/${id}`)).toEqual(kept.body.data);
});

test.each([
  ['posts', { body: ' \n ' }, 'VALIDATION_FAILED'],
  ['posts', { body: 'a\0b' }, 'VALIDATION_FAILED'],
  ['posts', { authorHandle: '@' }, 'VALIDATION_FAILED'],
  ['posts', { symbols: ['NOPE'] }, 'UNKNOWN_SYMBOL'],
  ['topics', { title: 'x'.repeat(121) }, 'VALIDATION_FAILED'],
  ['topics', { date: '2026-02-30' }, 'VALIDATION_FAILED'],
  ['reports', { symbol: 'NOPE' }, 'UNKNOWN_SYMBOL'],
  ['reports', { targetPrice: 0 }, 'VALIDATION_FAILED'],
])('%s with %o are refused', async (kind, fields, error) => {
  expect((await editor.post(`/console/${kind}`, { ...WRITTEN[kind], ...fields })).body.error).toBe(error);
});
