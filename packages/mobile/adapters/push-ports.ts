import type { PushPorts } from '../ports/push.port';

export const createPushPorts = (): PushPorts => ({});
