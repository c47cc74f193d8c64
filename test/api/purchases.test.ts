import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startAccountServer, writeReceipt } from '../support/accounts';
import { newInvestor } from '../support/alerts/investor';
import { startTestServer } from '../support/server';

let server, buyer;
beforeAll(async () => void (server = await startAccountServer()));
beforeEach(async () => {
  server.clock.set('2026-11-03T02:00:00Z');
  buyer = await newInvestor(server);
});
afterAll(() => server.stop());

const redeem = (receipt = writeReceipt(buyer.user.id)) => buyer.data('post', '/me/purchases', { receipt });
const planOf = async (caller) => (await caller.data('get', '/me')).plan;

test('a purchase gives thirty days, and premium ends at that instant', async () => {
  expect(await redeem()).toMatchObject({ plan: 'premium', premiumUntil: '2026-12-03T02:00:00.000Z' });

  server.clock.set('2026-12-03T01:59:59.999Z');
  expect(await planOf(buyer)).toBe('premium');
  server.clock.advance(1);
  expect(await planOf(buyer)).toBe('free');
  expect((await buyer.get('/screens/dual-trend/results?market=HK')).body.error).toBe('PREMIUM_REQUIRED');
});

test('a receipt counts once, however often it is restored', async () => {
  const receipt = writeReceipt(buyer.user.id);
  const users = await Promise.all([redeem(receipt), redeem(receipt), redeem(receipt)]);
  expect(users.map((user) => user.premiumUntil)).toEqual(Array(3).fill('2026-12-03T02:00:00.000Z'));

  server.clock.set('2026-12-10T00:00:00Z');
  expect((await redeem(receipt)).plan).toBe('free');
});

test('more days follow those that are left, or start now after a lapse', async () => {
  await redeem();
  expect((await redeem()).premiumUntil).toBe('2027-01-02T02:00:00.000Z');
  server.clock.set('2027-03-01T00:00:00Z');
  expect((await redeem()).premiumUntil).toBe('2027-03-31T00:00:00.000Z');
});

test('the server takes neither a made-up receipt, nor another’s, nor a client’s word', async () => {
  const other = await newInvestor(server);
  for (const receipt of ['premium', writeReceipt(other.user.id)]) {
    const { status, body } = await buyer.post('/me/purchases', { receipt });
    expect([status, body.error]).toEqual([402, 'PURCHASE_REFUSED']);
  }
  await buyer.patch('/me', { plan: 'premium', premiumUntil: '2099-01-01T00:00:00Z' });
  expect([await planOf(buyer), await planOf(other)]).toEqual(['free', 'free']);
});

test('production has no store, so a development receipt buys nothing', async () => {
  const production = await startTestServer({ database: server.database, clock: server.clock });
  onTestFinished(production.stop);
  const caller = await newInvestor(production);

  const { status, body } = await caller.post('/me/purchases', { receipt: writeReceipt(caller.user.id) });
  expect([status, body.error, await planOf(caller)]).toEqual([503, 'NOT_CONFIGURED', 'free']);
});
