import { Webhook } from 'standardwebhooks';
import { Agent, request } from 'undici';
import { SECOND } from '../lib/time';
import type { PushSender } from '../ports/push.port';

/** Posts each push to the operator's relay, signed as a Standard Webhook. */
export function createPushRelay(url: string, secret: string, patience = 10 * SECOND): PushSender {
  const webhook = new Webhook(secret);
  const dispatcher = new Agent({ bodyTimeout: patience });

  return {
    async send(push) {
      const body = JSON.stringify(push);
      // The relay checks this against its own time, so it cannot come from the clock port.
      const sentAt = new Date();
      const headers = {
        'content-type': 'application/json',
        'user-agent': 'Tidebell',
        'webhook-id': push.id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
        'webhook-signature': webhook.sign(push.id, sentAt, body),
      };
      // Not `fetch` with `AbortSignal.timeout`: in a burst, their streams and timers cost more than all the rest.
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(new Error('The push relay did not answer in time')), patience);
      try {
        const answer = await request(url, { method: 'POST', headers, body, dispatcher, signal: deadline.signal });
        void answer.body.dump();
        if (answer.statusCode >= 300) throw new Error(`The push relay answered ${answer.statusCode}`);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
