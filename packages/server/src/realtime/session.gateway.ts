import { ApiError } from '../lib/errors';
import { SECOND } from '../lib/time';
import { sessionsEnded, sessionService } from '../services/session.service';
import { userChanged } from '../services/user.service';
import { GUEST } from '../services/viewer';
import { followClock } from './follow-clock';
import type { Gateway } from './gateway';
import { userRoom } from './socket-server';

const SESSION_CHECK_STEP = 15 * SECOND;

const sessionRoom = (sessionId: string) => `session:${sessionId}`;

/** Tells who is on each socket, and closes it when that stops being true. A refusal's message is its error code. */
export const sessionGateway: Gateway = (context, io) => {
  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth as { token?: unknown };
    try {
      socket.data.viewer =
        token && typeof token === 'string' ? await sessionService(context).authenticate(token) : GUEST;
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'INTERNAL_ERROR'));
    }
  });

  io.on('connection', (socket) => {
    const { viewer } = socket.data;
    if (viewer.user) void socket.join([userRoom(viewer.user.id), sessionRoom(viewer.sessionId)]);
  });

  function close(sessionIds: string[]): void {
    if (sessionIds.length > 0) io.local.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
  }

  async function closeEnded(): Promise<void> {
    const ids = [...io.sockets.sockets.values()].flatMap(({ data: { viewer } }) =>
      viewer.user ? viewer.sessionId : [],
    );
    if (ids.length > 0) close(await sessionService(context).endedAmong(ids));
  }

  context.bus.subscribe(sessionsEnded, close);
  // That message misses a socket that is still shaking hands, and a server whose database connection is cut.
  followClock(context, SESSION_CHECK_STEP, closeEnded, 'The sessions of open sockets could not be checked');

  context.bus.subscribe(userChanged, (user) => {
    for (const id of io.sockets.adapter.rooms.get(userRoom(user.id)) ?? []) {
      const socket = io.sockets.sockets.get(id);
      // The app reconnects, and its subscriptions are then judged by the new entitlement.
      if (String(socket?.data.viewer.user?.realtimeMarkets) !== String(user.realtimeMarkets)) socket?.conn.close();
    }
  });
};
