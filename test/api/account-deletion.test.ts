import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startAccountServer, writeReceipt } from '../support/accounts';
import { above } from '../support/alerts/investor';
import { newStage } from '../support/alerts/stage';
import { apiClient, PASSWORD } from '../support/callers';

let server;
beforeAll(async () => void (server = await startAccountServer()));
afterAll(() => server.stop());

const names = async (query) => (await server.context.db.query(query)).map(({ name }) => name).sort();

/** Every table that leads to users by foreign keys, however many. */
const tablesOfUsers = () =>
  names(`WITH RECURSIVE owned (id) AS (
           SELECT 'users'::regclass::oid UNION SELECT conrelid FROM pg_constraint JOIN owned ON confrelid = owned.id
         ) SELECT id::regclass::text AS name FROM owned`);

/** The tables, in any schema, that have one of these texts anywhere in a row, as text or as bytes. */
async function tablesMentioning(marks) {
  const tables = await names(`SELECT relid::regclass::text AS name FROM pg_stat_user_tables`);
  const patterns = marks.flatMap((mark) => [`%${mark}%`, `%${Buffer.from(mark).toString('hex')}%`]);
  const found = await Promise.all(
    tables.map((table) =>
      server.context.db.first(`SELECT 1 FROM ${table} AS whole WHERE whole::text LIKE ANY ($1) LIMIT 1`, [patterns]),
    ),
  );
  return tables.filter((_, index) => found[index]);
}

/** Stores something through every feature, and gives the texts by which those rows can be told. */
async function useEveryFeature(session, symbol) {
  const caller = apiClient(server.url, session.accessToken);
  const typed = randomUUID();
  await caller.data('patch', '/me', { displayName: typed });
  await caller.data('post', '/me/purchases', { receipt: writeReceipt(session.user.id) });
  await caller.post('/watchlist', { symbol }).set('Idempotency-Key', typed).expect(201);
  await caller.data('post', '/devices', { token: typed, platform: 'ios' });
  await caller.data('patch', '/notification-settings', { push: { US: false } });
  const alert = await caller.data('post', '/alerts', above(symbol, 100, { note: typed }));
  const conditions = [{ field: 'close', op: 'gt', value: 1, interval: 'day' }];
  const strategy = await caller.data('post', '/strategies', {
    name: typed,
    type: 'indicator',
    market: 'HK',
    conditions,
  });
  return { ...session, ...caller, marks: [session.user.id, session.user.email, typed, alert.id, strategy.id] };
}

async function signUpWithGoogle(sub) {
  const claims = { sub, email: `${sub}@example.com`, email_verified: true };
  return server.guest.data('post', '/auth/identity', await server.proof('google', claims));
}

test('a deleted account leaves no row in any table, and takes nothing of anyone else’s', async () => {
  const { symbol, trade } = await newStage(server);
  const subject = randomUUID();
  const sessions = [await server.signUp({ editor: true }), await signUpWithGoogle(subject), await server.signUp()];
  const [editor, byGoogle, bystander] = await Promise.all(sessions.map((each) => useEveryFeature(each, symbol)));
  await server.resetCodeFor(editor.user.email);
  const post = await editor.data('post', '/console/posts', { authorHandle: 'desk', body: 'Quiet open.', symbols: [] });
  await trade('Mon 10:00', 99, 101);

  const marks = [...editor.marks, ...byGoogle.marks, subject];
  const bystandersTables = await tablesMentioning(bystander.marks);
  // Fails for a new table of users' data until useEveryFeature fills it.
  expect(await tablesMentioning(marks)).toEqual(await tablesOfUsers());

  for (const leaver of [editor, byGoogle]) await leaver.delete('/me').set('Idempotency-Key', 'leaving').expect(200);

  expect(await tablesMentioning(marks)).toEqual([]);
  expect(await tablesMentioning(bystander.marks)).toEqual(bystandersTables);
  expect(await bystander.data('get', '/alert-events')).toHaveLength(1);
  expect(await tablesMentioning([post.id])).not.toEqual([]);
});

test('deletion ends every device’s tokens and sockets at once, and frees the address', async () => {
  const phone = await server.signUp({ premium: true });
  const credentials = { email: phone.user.email, password: PASSWORD };
  const tablet = await server.guest.data('post', '/auth/sign-in', credentials);
  const sockets = await Promise.all([phone, tablet].map(({ accessToken }) => server.connect(accessToken)));

  await phone.data('delete', '/me');

  for (const { accessToken, refreshToken } of [phone, tablet]) {
    expect((await apiClient(server.url, accessToken).get('/me')).status).toBe(401);
    expect((await server.guest.post('/auth/refresh', { refreshToken })).status).toBe(401);
  }
  await expect.poll(() => sockets.map((socket) => socket.connected)).toEqual([false, false]);
  expect((await server.guest.post('/auth/sign-in', credentials)).status).toBe(401);

  const again = await server.guest.data('post', '/auth/sign-up', { ...credentials, displayName: 'Back again' });
  expect(again.user.plan).toBe('free');
});
