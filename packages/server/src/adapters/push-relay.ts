import { Webhook } from 'standardwebhooks';
import { SECOND } from '../lib/time';
import type { PushSender } from '../ports/push.port';

/** Posts each push to the operator's relay, signed as a Standard Webhook. */
export function createPushRelay(url: string, secret: string, patience = 10 * SECOND): PushSender {
  const webhook = new Webhook(secret);

  return {
    async send(push) {
      const body = JSON.stringify(push);
      // The relay checks this against its own time, so it cannot come from the clock port.
      const sentAt = new Date();
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'webhook-id': push.id,
          'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
          'webhook-signature': webhook.sign(push.id, sentAt, body),
        },
        body,
        // A redirect can turn the POST into a GET, whose 200 would pass for acceptance.
        redirect: 'error',
        signal: AbortSignal.timeout(patience),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push relay answered ${response.status}`);
    },
  };
}
