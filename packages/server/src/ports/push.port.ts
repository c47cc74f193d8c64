import type { AlertEvent, Device, Locale, PushMessage } from '@tidebell/shared';

/** One event's notification, for all of its owner's devices. `id` is the event's, and the same on every retry. */
export interface Push extends PushMessage {
  id: string;
  userId: string;
  devices: Device[];
  locale: Locale;
  event: AlertEvent;
}

export interface PushSender {
  /** Resolves once the push has been accepted. Any rejection is retried. */
  send(push: Push): Promise<void>;
}

export interface PushPorts {
  /** Without one, events reach only open apps and the history. */
  push: PushSender | null;
}
