import { randomUUID } from 'node:crypto';
import { userService } from '@tidebell/server/services/user.service';
import { io } from 'socket.io-client';
import supertest from 'supertest';

export const FEED_KEY = 'a feed key for tests only';
export const PASSWORD = 'correct horse battery';

/** `get`, `post`… give the whole response; `data` gives a successful reply's data, and throws on any other. */
export function apiClient(url, token?) {
  const send = (method) => (path, body?) => {
    const request = supertest(url)[method](`/api${path}`);
    return (token ? request.auth(token, { type: 'bearer' }) : request).send(body);
  };
  return {
    get: send('get'),
    post: send('post'),
    put: send('put'),
    patch: send('patch'),
    delete: send('delete'),
    async data(method, path, body?) {
      const response = await send(method)(path, body);
      if (!response.body.ok) throw new Error(`${method} ${path} gave ${response.status} ${response.text}`);
      return response.body.data;
    },
  };
}

/** The people and systems that call the server at `url`. */
export function callersOf(url, currentContext) {
  const sockets = [];
  const guest = apiClient(url);

  return {
    url,
    guest,

    /** Posts records to `/feed/KIND`, and gives `{ accepted, rejected }`. */
    feed: (kind, records) => apiClient(url, FEED_KEY).data('post', `/feed/${kind}`, records),

    /** A new account, as an API client that also carries its `user` and tokens. */
    async signUp({ premium = false, editor = false, locale = 'en' } = {}) {
      const account = {
        email: `${randomUUID()}@example.com`,
        password: PASSWORD,
        displayName: 'Test investor',
        locale,
      };
      const session = await guest.data('post', '/auth/sign-up', account);
      if (premium || editor) {
        session.user = await userService(currentContext()).update(session.user.id, {
          premiumUntil: premium ? '2099-01-01T00:00:00Z' : undefined,
          role: editor ? 'editor' : undefined,
        });
      }
      return { ...session, ...apiClient(url, session.accessToken) };
    },

    /** A connected socket, a guest's unless a token is given. `received(event)` lists the payloads so far. */
    async connect(token?) {
      const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
      sockets.push(socket);
      const log = [];
      socket.onAny((event, payload) => log.push({ event, payload }));
      await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
      const received = (name) => log.filter(({ event }) => event === name).map(({ payload }) => payload);
      return Object.assign(socket, { received });
    },

    closeSockets: () => sockets.forEach((socket) => socket.close()),
  };
}
