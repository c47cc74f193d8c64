import { addDays } from '@tidebell/server/lib/exchange-time';
import { EDITOR, STOCK, TODAY } from '../world';
import { about, afterMany, sample } from './sample';

let briefings = 0;

const DRAFTS = {
  // A day has one briefing, so each goes a day further back.
  briefings: () => ({
    date: addDays(TODAY, -++briefings),
    review: 'Up',
    outlook: 'Calm',
    news: 'None',
    watch: 'Banks',
  }),
  topics: () => ({ date: TODAY, title: 'Rates', sector: 'Banks', logic: 'Margins widen.', symbols: [STOCK] }),
  reports: () => ({
    date: TODAY,
    brokerName: 'Sample',
    symbol: STOCK,
    title: 'Results',
    rating: 'buy',
    targetPrice: 60,
    summary: 'Ahead.',
  }),
  posts: () => ({ authorHandle: 'desk', body: '銀行股造好', symbols: [STOCK], hidden: false }),
};

export const published =
  (kind) =>
  async ({ member }) =>
    (await member(EDITOR)).data('post', `/console/${kind}`, DRAFTS[kind]());

export const BOOK = ['bid', 'ask'].map((side, step) => ({
  symbol: STOCK,
  side,
  level: 1,
  price: 50 + step,
  size: 500,
  brokerIds: ['0123', 4567],
}));

const page = { query: { limit: 50 } };

export const contentSamples = [
  sample('GET /briefings/latest', 'everyone', afterMany(published('briefings'))),
  ...['topics', 'reports', 'posts'].map((kind) => sample(`GET /${kind}`, 'members', afterMany(published(kind), page))),

  sample('GET /console/next-briefing', 'editors'),
  ...Object.entries(DRAFTS).flatMap(([kind, draft]) => [
    sample(`GET /console/${kind}`, 'editors', afterMany(published(kind), page)),
    sample(`POST /console/${kind}`, 'editors', () => ({ body: draft() })),
    sample(`GET /console/${kind}/:id`, 'editors', about(published(kind))),
    sample(`PATCH /console/${kind}/:id`, 'editors', (scene) =>
      about(published(kind), { body: { ...draft(), version: 1 } })(scene),
    ),
    sample(`DELETE /console/${kind}/:id`, 'editors', about(published(kind))),
  ]),

  sample('GET /brokers/:symbol', 'realTime', async ({ server }) => {
    await server.feed('depth', BOOK);
    return { params: { symbol: STOCK } };
  }),
  sample('POST /feed/depth', 'feed', { body: BOOK.map((level) => ({ ...level, ts: `${TODAY}T10:30:30+08:00` })) }),
  sample('POST /feed/seats', 'feed', { body: [{ id: '0123', name: 'Sample Securities', nameZh: '示例證券' }] }),
];
