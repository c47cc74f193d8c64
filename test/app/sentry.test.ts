import { close, flush } from '@sentry/react-native';
import { createSentry } from '@tidebell/mobile/adapters/sentry';

// In a file of its own, because Sentry takes over the global error handlers.
const network = jest.fn(async () => ({ status: 200, headers: new Map() }));
let reports;

beforeAll(() => {
  globalThis.fetch = network;
  ErrorUtils.setGlobalHandler(() => {});
  reports = createSentry('http://key@127.0.0.1/1');
});
beforeEach(() => network.mockClear());
afterAll(close);

async function eventsSent() {
  await new Promise((resolve) => setTimeout(resolve));
  await flush();
  const items = network.mock.calls.flatMap(([, request]) => String(request?.body).split('\n'));
  return items.filter((item) => item.includes('"exception"')).map((item) => JSON.parse(item));
}

test('the account’s id goes with an unhandled error, and nothing else of the user does', async () => {
  reports.identify('user-1');
  await fetch('http://127.0.0.1/sign-in-return#id_token=secret');
  ErrorUtils.getGlobalHandler()(new Error('Unhandled'), false);

  const events = await eventsSent();
  expect(events).toMatchObject([{ exception: { values: [{ value: 'Unhandled' }] } }]);
  expect(events[0].user).toEqual({ id: 'user-1' });
  expect(JSON.stringify(events)).not.toContain('secret');
});

test('a report that cannot be sent is dropped, and the account’s id ends at sign-out', async () => {
  const working = network.getMockImplementation();
  network.mockImplementation(() => Promise.reject(new TypeError('Network request failed')));
  reports.report(new Error('Lost'));
  expect(await eventsSent()).toHaveLength(1);

  network.mockClear().mockImplementation(working);
  reports.identify(null);
  reports.report(new Error('Next'), { level: 'warning', tags: { code: 'CONFLICT' } });
  const events = await eventsSent();
  expect(events).toMatchObject([{ level: 'warning', tags: { code: 'CONFLICT' } }]);
  expect(events[0].user?.id).toBeUndefined();
});
