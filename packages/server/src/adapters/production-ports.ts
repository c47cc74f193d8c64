import type { Config } from '../config';
import type { Ports } from '../ports';
import { accountPorts } from './account-ports';
import { exchangeCalendar } from './exchange-calendar';
import { createPushRelay } from './push-relay';

export function productionPorts(config: Config): Ports {
  const { FEED_NAME, PUSH_RELAY_URL, PUSH_RELAY_SECRET } = config;
  return {
    clock: { now: () => Date.now() },
    calendar: exchangeCalendar,
    // The operator's feed posts to `/api/feed/*`, so there is nothing to start.
    feed: { source: FEED_NAME },
    push: PUSH_RELAY_URL && PUSH_RELAY_SECRET ? createPushRelay(PUSH_RELAY_URL, PUSH_RELAY_SECRET) : null,
    ...accountPorts(config),
  };
}
