import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** Checked by hand from the Standard Webhooks specification, and not by the library that signs. */
function isSigned(key, headers, body) {
  const signed = `${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`;
  const isFresh = Math.abs(Date.now() / 1000 - Number(headers['webhook-timestamp'])) < 300;
  return isFresh && headers['webhook-signature'] === `v1,${createHmac('sha256', key).update(signed).digest('base64')}`;
}

/** An operator's push relay. Replace `answer` to make it fail or stall: it gives the status for each signed request. */
export async function startRelay() {
  const key = randomBytes(24);
  const relay = {
    attempts: [],
    accepted: [],
    answer: async (_push) => 204,
    acceptedFor: (client) => relay.accepted.filter(({ userId }) => userId === client.user.id),
  };

  const server = http.createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    if (!isSigned(key, request.headers, body)) return response.writeHead(401).end();
    const push = { ...JSON.parse(body), webhookId: request.headers['webhook-id'] };
    relay.attempts.push(push);
    const status = await relay.answer(push);
    if (status < 300) relay.accepted.push(push);
    response.writeHead(status).end();
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();

  return Object.assign(relay, {
    settings: { PUSH_RELAY_URL: `http://127.0.0.1:${port}/push`, PUSH_RELAY_SECRET: `whsec_${key.toString('base64')}` },
    reopen: () => listen(port),
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  });
}
