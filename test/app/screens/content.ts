import { fireEvent, screen } from '@testing-library/react-native';
import { ApiFailure } from '@tidebell/mobile/ports/api.port';
import { brokerEndpoints, consoleEndpoints, nextBriefingEndpoints, readingEndpoints } from '@tidebell/shared';
import { NOW, securityOf } from '../support/fixed-market';
import { openApp, pass, press } from '../support/open-app';

const date = '2026-11-03';
const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const PUBLISHED = { id: idOf(0), hidden: false, createdAt: NOW, publishedAt: NOW, version: 1 };
const postOf = (number) => ({
  ...PUBLISHED,
  id: idOf(number),
  authorHandle: 'tide',
  body: `Post ${number}`,
  symbols: [],
  securities: [],
});

async function tap(text) {
  fireEvent.press(screen.getByText(text));
  await pass();
}

test('Research gives a guest the briefing, and asks them to sign in for the rest', async () => {
  const briefing = {
    ...PUBLISHED,
    date: '2026-11-02',
    review: 'Up.',
    outlook: 'Flat.',
    news: 'None.',
    watch: 'Banks.',
  };
  const latest = { briefing, today: date, pending: true, dueAt: NOW, overdue: true };
  await openApp('/research', { as: 'guest', prepare: (server) => server.answer(readingEndpoints.briefing, latest) });
  for (const text of ['Mon 2 Nov', 'Banks.', /running late/]) expect(screen.getByText(text)).toBeTruthy();
  await tap('Reports');
  expect(screen.getByText('Sign in for topics and reports')).toBeTruthy();
});

test('Research shows topics and reports with their stocks', async () => {
  const security = securityOf('0700.HK');
  const topic = {
    title: 'Games',
    sector: 'Internet',
    logic: 'Licences.',
    symbols: ['0700.HK'],
    securities: [security],
  };
  const report = {
    brokerName: 'A',
    symbol: '0700.HK',
    title: 'T',
    rating: 'buy',
    targetPrice: 700,
    summary: 'S',
    security,
  };
  await openApp('/research?tab=topics', {
    prepare(server) {
      server.answer(readingEndpoints.topics, [{ ...PUBLISHED, date, ...topic }]);
      server.answer(readingEndpoints.reports, [{ ...PUBLISHED, date, ...report }]);
    },
  });
  for (const text of ['Licences.', security.name]) expect(screen.getByText(text)).toBeTruthy();
  await tap('Reports');
  expect(screen.getByText('Target HKD 700.00')).toBeTruthy();
});

test('Insights puts a live post first, once, and goes on from the oldest that it has', async () => {
  const newest = Array.from({ length: 20 }, (_, index) => postOf(30 - index));
  const { server, socket } = await openApp('/insights', {
    prepare: (api) => api.answer(readingEndpoints.posts, ({ query }) => (query.before ? [postOf(10)] : newest)),
  });
  for (let times = 0; times < 2; times++) await socket.send('post', postOf(31));
  await pass();
  const [first, second] = screen.getAllByText(/^Post/);
  expect([first.props.children, second.props.children]).toEqual(['Post 31', 'Post 30']);

  await tap('Show older');
  expect(server.callsTo(readingEndpoints.posts).at(-1).query.before).toBe(idOf(11));
  expect(screen.queryByText('Show older')).toBeNull();
});

test('Broker Queue filters seats by name or by ID, however they are typed', async () => {
  const brokers = [
    { id: '0042', name: 'Coral', nameZh: '珊瑚' },
    { id: '7777', name: null, nameZh: null },
  ];
  const bid = {
    symbol: '0700.HK',
    side: 'bid',
    level: 1,
    price: 600,
    size: 100,
    brokerIds: ['0042', '7777'],
    brokers,
    ts: NOW,
  };
  await openApp('/stock/0700.HK/brokers', { prepare: (server) => server.answer(brokerEndpoints.queue, [bid]) });
  expect(screen.getAllByTestId('seat')).toHaveLength(2);
  for (const typed of [' CORAL', '珊瑚', '４２', '0042']) {
    fireEvent.changeText(screen.getByPlaceholderText('Seat ID or broker name'), typed);
    expect(screen.getByTestId('seat')).toHaveTextContent('0042Coral');
  }
});

test('The editor console turns a reader away', async () => {
  await openApp('/console', { as: 'premium' });
  expect(screen.getByText('This is for editors')).toBeTruthy();
});

test('The editor console keeps a briefing whose day is taken', async () => {
  await openApp('/console', {
    as: 'editor',
    prepare(server) {
      server.answer(nextBriefingEndpoints.get, { date, review: 'The index rose.', draft: null });
      server.answer(consoleEndpoints.briefings.create, () =>
        Promise.reject(new ApiFailure('CONFLICT', 'Taken', { field: 'date' })),
      );
    },
  });
  await tap('Write the next briefing');
  fireEvent.changeText(screen.getByDisplayValue('The index rose.'), 'The index leapt.');
  await tap('Save draft');
  expect(screen.getByText(/already has a briefing/)).toBeTruthy();
  expect(screen.getByDisplayValue('The index leapt.')).toBeTruthy();
});

test("The editor console asks before replacing another editor's changes", async () => {
  const { update, get } = consoleEndpoints.posts;
  const outdated = new ApiFailure('CONFLICT', 'Edited', { field: 'version' });
  const { server } = await openApp(`/console/posts?id=${idOf(1)}`, {
    as: 'editor',
    prepare(api) {
      api.answer(get, postOf(1));
      api.answer(update, ({ body }) => (body.version ? Promise.reject(outdated) : postOf(1)));
    },
  });
  fireEvent.changeText(screen.getByDisplayValue('Post 1'), 'Mine');
  await tap('Publish changes');
  expect(server.callsTo(update)).toHaveLength(1);
  await press('Replace');
  expect(server.callsTo(update).at(-1).body).toMatchObject({ body: 'Mine', hidden: false });
  expect(screen.getByText('Readers can see it now')).toBeTruthy();
});
