import type { Config } from '../config';
import type { PushPorts } from '../ports/push.port';
import { createPushRelay } from './push-relay';

export const pushPorts = ({ PUSH_RELAY_URL, PUSH_RELAY_SECRET }: Config): PushPorts => ({
  push: PUSH_RELAY_URL && PUSH_RELAY_SECRET ? createPushRelay(PUSH_RELAY_URL, PUSH_RELAY_SECRET) : null,
});
