import { REQUEST_LIMITS, type ClientEvents, type ServerEvents } from '@tidebell/shared';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Config } from '../config';
import type { Viewer } from '../services/viewer';

interface SocketData {
  viewer: Viewer;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type AppSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export const userRoom = (userId: string): string => `user:${userId}`;

export const createSocketServer = (config: Config): SocketServer =>
  new Server({
    serveClient: false,
    maxHttpBufferSize: REQUEST_LIMITS.socketMessageBytes,
    cors: { origin: config.CORS_ORIGINS, credentials: true },
  });
