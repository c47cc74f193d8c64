import { userService } from '@tidebell/server/services/user.service';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startAccountServer } from '../support/accounts';
import { apiClient, PASSWORD } from '../support/callers';
import { startTestServer } from '../support/server';
import { startSmtpInbox } from '../support/smtp-inbox';

const NEW_PASSWORD = 'a newer and longer password';

let server;
beforeAll(async () => void (server = await startAccountServer()));
afterAll(() => server.stop());

const reset = (email, code, password = NEW_PASSWORD) =>
  server.guest.post('/auth/reset-password', { email, code, password });
const signIn = (email, password) => server.guest.post('/auth/sign-in', { email, password });
const otherThan = (code) => (code === '00000000' ? '00000001' : '00000000');
const pass = (time) =>
  server.context.db.query('UPDATE password_resets SET sent_at = ARRAY(SELECT unnest(sent_at) - $1::interval)', [time]);

/** Asks a second server, whose shutdown waits for its mail: afterwards, what was not sent never will be. */
async function askAndSettle(emails, options = { ports: server.ports }) {
  const second = await startTestServer({ database: server.database, clock: server.clock, ...options });
  const replies = await Promise.all(emails.map((email) => second.guest.post('/auth/forgot-password', { email })));
  await second.stop();
  return replies.map(({ status, body }) => ({ status, body }));
}

test('a code sets a new password once, and ends the old sessions and sockets', async () => {
  const old = await server.signUp();
  const { email } = old.user;
  const socket = await server.connect(old.accessToken);
  const code = await server.resetCodeFor(email);
  expect((await old.get('/me')).status).toBe(200);
  expect((await reset(email, code, 'short')).body.error).toBe('VALIDATION_FAILED');

  const { accessToken } = (await reset(email, code)).body.data;
  expect((await apiClient(server.url, accessToken).data('get', '/me')).id).toBe(old.user.id);
  expect((await old.get('/me')).status).toBe(401);
  expect((await server.guest.post('/auth/refresh', { refreshToken: old.refreshToken })).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);

  expect((await signIn(email, PASSWORD)).status).toBe(401);
  expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  expect((await reset(email, code)).body.error).toBe('INVALID_RESET_CODE');
});

test('a sign-in with the old password that a reset overtakes gets no session', async () => {
  const { email } = (await server.signUp()).user;
  const code = await server.resetCodeFor(email);
  const users = userService(server.context);
  const { checkPassword } = users;
  vi.spyOn(users, 'checkPassword').mockImplementationOnce((credentials) =>
    checkPassword(credentials).finally(() => reset(email, code).expect(200)),
  );
  expect((await signIn(email, PASSWORD)).body.error).toBe('INVALID_CREDENTIALS');
});

test('the mail is in the account’s language, and its code may be typed in full-width digits', async () => {
  const { email } = (await server.signUp({ locale: 'zh-Hant' })).user;
  const code = await server.resetCodeFor(email);
  expect(server.mailsTo(email)[0].subject).toContain('潮鈴');
  const typed = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
  expect((await reset(` ${email.toUpperCase()}`, typed)).status).toBe(200);
});

test('replies do not tell which addresses have accounts, and a burst sends one mail', async () => {
  const { email } = (await server.signUp()).user;
  const proof = await server.proof('google', { email: 'google@example.com', email_verified: true });
  await server.guest.data('post', '/auth/identity', proof);
  const emails = [email, email, 'google@example.com', 'nobody@example.com'];

  expect(await askAndSettle(emails)).toEqual(Array(4).fill({ status: 200, body: { ok: true, data: null } }));
  expect(emails.map((each) => server.mailsTo(each).length)).toEqual([1, 1, 0, 0]);

  const wrong = otherThan(/\d{8}/.exec(server.mailsTo(email)[0].text)[0]);
  const refusals = await Promise.all(emails.map((each) => reset(each, wrong)));
  expect(new Set(refusals.map(({ status, text }) => `${status} ${text}`)).size).toBe(1);
});

test('a code allows five tries, for fifteen minutes, until a newer one is sent', async () => {
  const { email } = (await server.signUp()).user;
  const guess = (code, times) => Promise.all(Array.from({ length: times }, () => reset(email, otherThan(code))));

  const guessedAt = await server.resetCodeFor(email);
  await guess(guessedAt, 5);
  expect((await reset(email, guessedAt)).status).toBe(400);

  await pass('1 minute');
  const stale = await server.resetCodeFor(email);
  await pass('15 minutes');
  expect((await reset(email, stale)).status).toBe(400);

  const replaced = await server.resetCodeFor(email);
  await pass('1 minute');
  const newest = await server.resetCodeFor(email);
  expect((await reset(email, replaced)).status).toBe(400);
  await guess(newest, 3);
  await pass('14 minutes');
  expect((await reset(email, newest)).status).toBe(200);
});

test('an account gets five codes in an hour', async () => {
  const { email } = (await server.signUp()).user;
  for (let sent = 0; sent < 5; sent++) {
    await server.resetCodeFor(email);
    await pass('2 minutes');
  }
  await askAndSettle([email]);
  expect(server.mailsTo(email)).toHaveLength(5);

  await pass('50 minutes');
  expect((await reset(email, await server.resetCodeFor(email))).status).toBe(200);
});

test('production sends the code by SMTP, and without SMTP says that it cannot', async () => {
  const { email } = (await server.signUp()).user;
  expect(await askAndSettle([email], {})).toMatchObject([{ status: 503, body: { error: 'NOT_CONFIGURED' } }]);

  const inbox = await startSmtpInbox();
  onTestFinished(inbox.stop);
  await askAndSettle([email], { settings: { SMTP_URL: inbox.url, MAIL_FROM: 'Tidebell <codes@example.com>' } });

  expect(inbox.lines).toEqual(expect.arrayContaining(['MAIL FROM:<codes@example.com>', `RCPT TO:<${email}>`]));
  const [, code] = /Your code is (\d+)/.exec(inbox.lines.join('\n'));
  expect((await reset(email, code)).status).toBe(200);
});
