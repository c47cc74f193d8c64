import type { ClientEvents, ErrorCode, ServerEvents } from '@tidebell/shared';
import { io, type Socket } from 'socket.io-client';
import type { SocketPort } from '../ports/socket.port';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;
const TOKEN_REFUSED: ErrorCode = 'UNAUTHENTICATED';

export const createSocketIo = (serverUrl: string): SocketPort => ({
  open(client) {
    let presented: string | undefined;
    let refused: string | undefined;
    let refusals = 0;
    let nextAttempt: ReturnType<typeof setTimeout> | undefined;

    const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
      // Long polling would tie a phone to one of several servers.
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: FIRST_DELAY_MS,
      reconnectionDelayMax: LONGEST_DELAY_MS,
      async auth(present) {
        const { engine } = socket.io;
        try {
          presented = await client.accessToken(refused);
          if (engine.readyState === 'open') present({ token: presented });
        } catch {
          // Going on without the token would give a signed-in user a guest's delayed prices.
          engine.close();
        }
      },
    });

    function dropped(): void {
      // Socket.IO retries by itself, except after the server has turned it away.
      if (!socket.active) {
        nextAttempt = setTimeout(() => socket.connect(), Math.min(FIRST_DELAY_MS * 2 ** refusals++, LONGEST_DELAY_MS));
      }
      client.onDrop();
    }

    socket.on('connect', () => {
      refusals = 0;
      client.onConnect();
    });
    socket.on('connect_error', (error) => {
      if (error.message === TOKEN_REFUSED) refused = presented;
      dropped();
    });
    socket.on('disconnect', dropped);
    socket.onAny(client.onEvent);

    return {
      emit(event, ...payload) {
        if (socket.connected) socket.emit(event, ...payload);
      },
      close() {
        clearTimeout(nextAttempt);
        socket.off().offAny().disconnect();
      },
    };
  },
});
