import type { Push, PushSender } from '@tidebell/server/ports/push.port';

/** Stands in for the relay: accepts every push and keeps it in memory. */
export function createPushRecorder(): PushSender & { pushes: Push[] } {
  const pushes: Push[] = [];
  return { pushes, send: async (push) => void pushes.push(push) };
}
