import type { ServerEvents } from '@tidebell/shared';
import { useEffect, useEffectEvent } from 'react';
import { realtime, type EventPayload } from '../lib/realtime';

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: EventPayload<Event>) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => realtime.on(event, (payload) => onEvent(payload)), [event]);
}
