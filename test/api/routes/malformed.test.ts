import { inspect } from 'node:util';
import { randomLcg } from 'd3-random';
import { shuffle } from 'simple-statistics';
import { afterAll, expect, test } from 'vitest';
import { FEED_KEY } from '../../support/callers';
import { CLIENT_EVENTS } from '../../support/routes/events';
import { SAMPLES } from '../../support/routes/samples';
import { ENDPOINTS, send } from '../../support/routes/send';
import { nested, ODD_VALUES, spoiled, spoiledRequests } from '../../support/routes/spoil';
import { ALL_RIGHTS, startWorld } from '../../support/routes/world';

/** A seeded draw from each sample's spoiled copies. SPOILS_PER_SAMPLE=Infinity sends them all, in some minutes. */
const SPOILS_PER_SAMPLE = Number(process.env.SPOILS_PER_SAMPLE ?? 10);

const world = await startWorld();
afterAll(world.stop);

async function prepared({ prepare, audience }) {
  const owner = await world.member(ALL_RIGHTS);
  return { request: await prepare(world, owner), token: audience === 'feed' ? FEED_KEY : owner.accessToken };
}

async function expectOrderlyReply(route, request, token) {
  const reply = await send(world.server.url, route, request, token);
  const sent = `${route} ${inspect(request, { depth: 5, maxStringLength: 60, breakLength: Infinity, compact: true })}`;
  expect.soft(reply.status, sent).toBeLessThan(500);
  // With a path's parameter left empty, the request is one for another route.
  if (reply.ok && !Object.values(request.params ?? {}).includes('')) {
    expect.soft(ENDPOINTS.get(route).response.safeParse(reply.data).error?.issues[0], sent).toBeUndefined();
  }
  return reply;
}

test.for(SAMPLES.map((sample, seed) => [sample.name, sample, seed]))('%s', async ([, sample, seed]) => {
  let { request, token } = await prepared(sample);
  let copies = spoiledRequests(request);
  for (const index of shuffle([...copies.keys()], randomLcg(seed)).slice(0, SPOILS_PER_SAMPLE)) {
    const { ok } = await expectOrderlyReply(sample.route, copies[index], token);
    if (!ok || sample.route.startsWith('GET') || sample.audience === 'feed') continue;
    // The write went through, and may have used up what the next copy needs.
    ({ request, token } = await prepared(sample));
    copies = spoiledRequests(request);
  }
});

test('an unknown field is dropped, however deeply it nests', async () => {
  const request = { body: { displayName: 'Mei', unknown: nested('[', ']') }, headers: { 'Idempotency-Key': 'one' } };
  const reply = await send(world.server.url, 'PATCH /me', request, (await world.member()).accessToken);
  expect(reply.data).toMatchObject({ displayName: 'Mei' });
});

test('whatever odd values were let in, every list and page still reads', async () => {
  for (const sample of SAMPLES.filter(({ route }) => route.startsWith('GET'))) {
    const { request, token } = await prepared(sample);
    expect.soft((await expectOrderlyReply(sample.route, request, token)).status, sample.name).toBe(200);
  }
});

test.for(Object.entries(CLIENT_EVENTS))('the socket event %s', async ([event, valid]) => {
  const socket = await world.server.connect((await world.member()).accessToken);
  socket.emit(event);
  socket.emit(event, valid, 'not a callback');
  expect((await socket.emitWithAck(event)).error).toBe('VALIDATION_FAILED');
  for (const payload of spoiled(valid, [...ODD_VALUES, Buffer.from('bytes')])) {
    expect([undefined, 'VALIDATION_FAILED', 'UNKNOWN_SYMBOL'], inspect(payload)).toContain(
      (await socket.emitWithAck(event, payload)).error,
    );
  }
  expect((await socket.emitWithAck(event, valid)).ok).toBe(true);
});

test('a socket with an odd token is refused, or is a guest', async () => {
  const standingOf = async (socket) => (await socket.emitWithAck('followDepth', CLIENT_EVENTS.followDepth)).error;
  for (const token of ODD_VALUES) {
    expect(await world.server.connect(token).then(standingOf, ({ message }) => message)).toBe('UNAUTHENTICATED');
  }
});

test.for([
  ['broken JSON', '2["subscribe",['],
  ['deep nesting', `2["subscribe",${'['.repeat(7000)}${']'.repeat(7000)}]`],
  ['more than 16 KB', `2["subscribe",["${'7'.repeat(16 * 1024)}"]]`],
  ['an unknown packet type', '9'],
  ...['error', 'constructor', '__proto__', 'disconnect', 'newListener'].map((name) => [
    `the name ${name}`,
    `2["${name}",1]`,
  ]),
])('a socket message with %s harms no other socket', async ([, packet]) => {
  const [sender, bystander] = [await world.server.connect(), await world.server.connect()];
  sender.io.engine.write(packet);
  // Whether it is answered or cut off, the server has then dealt with the message before it.
  await Promise.allSettled([sender.emitWithAck('unsubscribe', [])]);
  expect((await bystander.emitWithAck('subscribe', CLIENT_EVENTS.subscribe)).ok).toBe(true);
});
