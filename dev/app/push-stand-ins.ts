import type { PushPorts } from '@tidebell/mobile/ports/push.port';

export const createPushStandIns = (_serverUrl: string): PushPorts => ({});
