import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { apiClient, PASSWORD } from '../support/callers';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { guest } = server;
afterAll(server.stop);
afterEach(() => vi.useRealTimers());

const skipAhead = (ms) => vi.setSystemTime(Date.now() + ms);

describe('sign-up and sign-in', () => {
  test('a new account is free, and signs in however its address is typed', async () => {
    const body = {
      email: ' New@Example.com ',
      password: PASSWORD,
      displayName: '新用戶',
      role: 'editor',
      plan: 'premium',
    };
    const { user } = await guest.data('post', '/auth/sign-up', body);
    expect(user).toMatchObject({ email: 'new@example.com', displayName: '新用戶', plan: 'free', role: 'user' });

    const session = await guest.data('post', '/auth/sign-in', { email: 'NEW@example.com', password: PASSWORD });
    expect(session.user).toEqual(user);
    expect(await apiClient(server.url, session.accessToken).data('get', '/me')).toEqual(user);
    expect((await guest.post('/auth/sign-up', body)).body.error).toBe('EMAIL_TAKEN');
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { user } = await server.signUp();
    const wrong = await guest.post('/auth/sign-in', { email: user.email, password: 'not the password' });
    const unknown = await guest.post('/auth/sign-in', { email: 'nobody@example.com', password: PASSWORD });
    expect(wrong.status).toBe(401);
    expect(unknown.body).toEqual(wrong.body);
  });

  test('bad input names each field', async () => {
    const { status, body } = await guest.post('/auth/sign-up', { email: 'x', password: 'short', displayName: ' ' });
    expect(status).toBe(400);
    expect(body.details.map((problem) => problem.path)).toEqual(['email', 'password', 'displayName']);
  });
});

describe('sessions', () => {
  test('an access token lasts 15 minutes, and the refresh token replaces it', async () => {
    const member = await server.signUp();
    skipAhead(16 * 60_000);
    expect((await member.get('/me')).status).toBe(401);
    const next = await member.data('post', '/auth/refresh', { refreshToken: member.refreshToken });
    expect(next.refreshToken).not.toBe(member.refreshToken);
    expect((await apiClient(server.url, next.accessToken).get('/me')).status).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated; reuse after it arrived ends the session', async () => {
    const { refreshToken } = await server.signUp();
    const first = await guest.data('post', '/auth/refresh', { refreshToken });
    skipAhead(5 * 60_000);
    expect((await guest.data('post', '/auth/refresh', { refreshToken })).refreshToken).toBe(first.refreshToken);

    await apiClient(server.url, first.accessToken).data('get', '/me');
    skipAhead(60_000);
    expect((await guest.post('/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await guest.post('/auth/refresh', { refreshToken: first.refreshToken })).status).toBe(401);
  });

  test('a browser gets the refresh token only in an HttpOnly cookie', async () => {
    const { user } = await server.signUp();
    const response = await guest
      .post('/auth/sign-in', { email: user.email, password: PASSWORD })
      .set('Origin', server.url);
    const [cookie] = response.headers['set-cookie'];
    expect(response.body.data).not.toHaveProperty('refreshToken');
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect((await guest.post('/auth/refresh').set('Cookie', cookie.split(';')[0])).body.data.user).toEqual(user);
  });

  test('sign-out ends both tokens and the socket', async () => {
    const member = await server.signUp();
    const socket = await server.connect(member.accessToken);
    await member.data('post', '/auth/sign-out');
    expect((await member.get('/me')).status).toBe(401);
    expect((await guest.post('/auth/refresh', { refreshToken: member.refreshToken })).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(server.connect(member.accessToken)).rejects.toThrow('UNAUTHENTICATED');
  });

  test('a socket closes though its server never heard that the session ended, and others stay', async () => {
    const [gone, staying] = [await server.signUp(), await server.signUp()];
    const sockets = [
      await server.connect(gone.accessToken),
      await server.connect(staying.accessToken),
      await server.connect(),
    ];
    await server.context.db.query('DELETE FROM sessions WHERE user_id = $1', [gone.user.id]);
    server.clock.advance(15_000);
    await expect.poll(() => sockets.map((socket) => socket.connected)).toEqual([false, true, true]);
  });
});

describe('the profile', () => {
  test('a user changes their name and language, and not their plan or role', async () => {
    const member = await server.signUp();
    const change = { displayName: 'Renamed', locale: 'zh-HK', role: 'editor', premiumUntil: '2099-01-01T00:00:00Z' };
    expect(await member.data('patch', '/me', change)).toEqual({
      ...member.user,
      displayName: 'Renamed',
      locale: 'zh-Hant',
    });
  });

  test('a write repeated under one idempotency key is done once', async () => {
    const member = await server.signUp();
    const rename = () => member.patch('/me', { displayName: 'First' }).set('Idempotency-Key', 'one');
    const first = await rename();
    await member.data('patch', '/me', { displayName: 'Second' });
    expect((await rename()).body).toEqual(first.body);
    expect((await member.data('get', '/me')).displayName).toBe('Second');
  });

  test('premium ends at premiumUntil', async () => {
    const member = await server.signUp({ premium: true });
    expect((await member.data('get', '/me')).plan).toBe('premium');
    server.clock.set(member.user.premiumUntil);
    expect((await member.data('get', '/me')).plan).toBe('free');
  });
});
