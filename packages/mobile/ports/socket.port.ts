import type { ClientEvents, ServerEvents } from '@tidebell/shared';

interface SocketClient {
  /** Asked before every attempt to connect. `refused` is a token that the server has just turned down. */
  accessToken(refused?: string): Promise<string | undefined>;
  onConnect(): void;
  /** The connection was lost, or an attempt to make it failed. */
  onDrop(): void;
  /** `acknowledge` comes with the events for which the server awaits an answer. */
  onEvent(event: keyof ServerEvents, payload: unknown, acknowledge?: () => void): void;
}

export interface SocketConnection {
  /** Does nothing while disconnected. */
  emit<Event extends keyof ClientEvents>(event: Event, ...payload: Parameters<ClientEvents[Event]>): void;
  close(): void;
}

export interface SocketPort {
  /** Connects, and reconnects with back-off until closed. */
  open(client: SocketClient): SocketConnection;
}
