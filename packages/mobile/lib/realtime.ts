import type { ServerEvents } from '@tidebell/shared';
import { ports } from '../ports';
import type { SocketConnection } from '../ports/socket.port';
import { noteHeard, useConnection } from '../store/connection';
import { createListeners } from './listeners';
import { accessToken } from './tokens';

export type EventPayload<Event extends keyof ServerEvents> = Parameters<ServerEvents[Event]>[0];

const events = createListeners<{ event: keyof ServerEvents; payload: unknown; acknowledge?(): void }>();
const connects = createListeners();
let connection: SocketConnection | undefined;

const emit: SocketConnection['emit'] = (event, ...payload) => connection?.emit(event, ...payload);

/** The app's one socket. Listeners stay through every reconnection and change of user. */
export const realtime = {
  emit,

  on: <Event extends keyof ServerEvents>(
    wanted: Event,
    listener: (payload: EventPayload<Event>, acknowledge?: () => void) => void,
  ) =>
    events.add(
      ({ event, payload, acknowledge }) => event === wanted && listener(payload as EventPayload<Event>, acknowledge),
    ),

  /** The server forgets subscriptions with each connection, so this is where to make them again. */
  onConnect: connects.add,

  open(): void {
    connection?.close();
    connection = ports().socket.open({
      accessToken,
      onConnect() {
        connects.notify();
        useConnection.setState({ socket: 'connected', reachable: true });
      },
      onDrop: () => useConnection.setState({ socket: 'dropped' }),
      onEvent(event, payload, acknowledge) {
        noteHeard();
        events.notify({ event, payload, acknowledge });
      },
    });
  },

  close(): void {
    connection?.close();
    connection = undefined;
    useConnection.setState({ socket: 'connecting' });
  },
};
