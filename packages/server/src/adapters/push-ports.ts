import type { Config } from '../config';
import type { PushPorts } from '../ports/push.port';

export const pushPorts = (_config: Config): PushPorts => ({});
