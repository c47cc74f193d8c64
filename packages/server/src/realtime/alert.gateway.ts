import { alertEventService, eventsRecorded } from '../services/alerts/event.service';
import { pushService } from '../services/alerts/push.service';
import type { Gateway } from './gateway';
import { userRoom } from './socket-server';

export const alertGateway: Gateway = (context, io) => {
  const events = alertEventService(context);
  const socketIdsOf = (userId: string) => io.sockets.adapter.rooms.get(userRoom(userId));

  const markShown = (eventId: string) =>
    pushService(context)
      .markShown(eventId)
      .catch((error: unknown) => context.log.warn('A delivery was not recorded', { error }));

  context.bus.subscribe(eventsRecorded, async (recorded) => {
    const awaited = recorded.filter(([, userId]) => socketIdsOf(userId)).map(([eventId]) => eventId);
    if (awaited.length === 0) return;

    for (const { userId, event } of await events.forOwners(awaited)) {
      for (const socketId of socketIdsOf(userId) ?? []) {
        io.sockets.sockets.get(socketId)?.emit('alertEvent', event, () => markShown(event.id));
      }
    }
  });
};
