import { alertPlanService } from '@tidebell/server/services/alerts/plan.service';
import { userService } from '@tidebell/server/services/user.service';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { above, below, moves, newInvestor, turns, when } from '../support/alerts/investor';
import { newStage } from '../support/alerts/stage';
import { marketOf } from '../support/market';
import { startTestServer } from '../support/server';

const TENCENT = '0700.HK';
let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2026-01-01T00:00:00Z' });
  await marketOf(server).list(TENCENT, 'AAPL', 'HSI.FUT');
});
afterAll(() => server.stop());

async function armInOrder(investor, drafts) {
  const alerts = [];
  for (const draft of drafts) alerts.push(await investor.arm(draft));
  return alerts;
}

const levels = (symbol, count, more = {}) =>
  Array.from({ length: count }, (_, index) => above(symbol, 100 + index, more));
const statusesOf = async (requests) => (await Promise.all(requests)).map(({ status }) => status).sort();

describe('saving', () => {
  test('an alert can be created, listed, edited and deleted, by its owner only', async () => {
    const [owner, other] = [await newInvestor(server), await newInvestor(server)];
    const [alert, apple] = await armInOrder(owner, [above('700', 1, { repeat: 'once' }), moves('AAPL', 5)]);
    expect(alert).toMatchObject({ symbol: TENCENT, userId: owner.user.id, state: 'active', lastFiredAt: null });
    expect(await owner.data('get', '/alerts')).toEqual([apple, alert]);
    expect(await owner.data('get', '/alerts?market=US')).toEqual([apple]);
    expect(await owner.data('get', '/alerts?symbol=HK.00700')).toEqual([alert]);

    const path = `/alerts/${alert.id}`;
    expect(await statusesOf([other.get(path), other.patch(path, { note: 'x' }), other.delete(path)])).toEqual([
      404, 404, 404,
    ]);
    expect((await server.guest.post('/alerts', above(TENCENT, 1))).status).toBe(401);

    await owner.edit(alert, { note: ' Take profit ', repeat: 'daily' });
    expect(await owner.edit(alert, { kind: 'priceBelow', threshold: 3.125 })).toMatchObject({
      ruleText: 'Price falls to 3.125 or below',
      note: 'Take profit',
      repeat: 'daily',
    });
    expect((await owner.patch(`/alerts/${apple.id}`, { threshold: 80 })).status).toBe(400);
    await owner.data('delete', path);
    expect(await owner.data('get', '/alerts')).toEqual([apple]);
  });

  test.each([
    [above(TENCENT, 0), 'threshold'],
    [below(TENCENT, undefined), 'threshold'],
    [moves(TENCENT, 80), 'threshold'],
    [moves(TENCENT, 0.09), 'threshold'],
    [above(TENCENT, 1, { repeat: 'everySignal' }), 'repeat'],
    [above(TENCENT, 1, { note: 'x'.repeat(201) }), 'note'],
    [turns(TENCENT, 'macd', undefined), 'interval'],
    [turns(TENCENT, undefined, 'day'), 'indicatorId'],
    [turns(TENCENT, 'atr', 'day'), 'indicatorId'],
    [when(TENCENT, []), 'conditions'],
    [when(TENCENT, Array(6).fill({ field: 'close', op: 'gt', value: 1 })), 'conditions'],
    [when(TENCENT, [{ field: 'mood', op: 'gt', value: 1 }]), 'conditions.0.field'],
  ])('%j is refused for its %s', async (draft, path) => {
    const { body } = await (await newInvestor(server)).post('/alerts', draft);
    expect(body).toMatchObject({ error: 'VALIDATION_FAILED', details: [{ path }] });
  });

  test.each([
    [above('9999.HK', 1), 'UNKNOWN_SYMBOL'],
    [turns(TENCENT, 'no-such', 'day'), 'UNKNOWN_INDICATOR'],
    [turns(TENCENT, 'trading-king', 'day'), 'PREMIUM_REQUIRED'],
    [when(TENCENT, [{ field: 'signal.trading-king.buy', op: 'gt', value: 0 }]), 'PREMIUM_REQUIRED'],
  ])('%j gives %s, to save or to rehearse', async (draft, error) => {
    const investor = await newInvestor(server);
    expect((await investor.post('/alerts', draft)).body.error).toBe(error);
    expect((await investor.post('/alerts/rehearsal', draft)).body.error).toBe(error);
  });

  test('every preset can be saved on the free plan', async () => {
    const presets = await server.guest.data('get', '/alert-presets');
    expect(presets.length).toBeGreaterThan(3);
    for (const { conditions, repeat } of presets) {
      expect(await (await newInvestor(server)).arm(when('HSI.FUT', conditions, { repeat }))).toMatchObject({
        conditions,
      });
    }
  });

  test('a paused alert sees nothing of the pause, and a new rule wakes a spent one', async () => {
    const { symbol, trade, wait } = await newStage(server);
    const investor = await newInvestor(server);
    const alert = await investor.arm(above(symbol, 10));
    await investor.edit(alert, { state: 'paused' });
    expect((await investor.edit(alert, { threshold: 11 })).state).toBe('paused');
    await trade('Mon 10:00', 12);
    wait('Mon 10:05');
    await investor.edit(alert, { state: 'active' });
    await trade('Mon 10:04', 13, 14);

    expect((await investor.edit(alert, { note: 'Done' })).state).toBe('triggered');
    expect((await investor.edit(alert, { threshold: 15 })).state).toBe('active');
    await trade('Mon 10:06', 15);
    await investor.data('delete', `/alerts/${alert.id}`);
    expect(await investor.events(alert)).toMatchObject([
      { price: 14, rule: { threshold: 11 }, note: null },
      { price: 15, rule: { threshold: 15 }, note: 'Done' },
    ]);
  });
});

describe('limits', () => {
  test('five active alerts, under parallel creates and resumes', async () => {
    const investor = await newInvestor(server);
    const paused = await armInOrder(investor, levels(TENCENT, 4));
    await Promise.all(paused.map((alert) => investor.edit(alert, { state: 'paused' })));

    const replies = await Promise.all([
      ...levels(TENCENT, 8).map((draft) => investor.post('/alerts', draft)),
      ...paused.map(({ id }) => investor.patch(`/alerts/${id}`, { state: 'active' })),
    ]);
    const refusal = { error: 'ALERT_LIMIT_REACHED', details: { limit: 5, plan: 'free' } };
    expect(replies.map(({ body }) => body).filter(({ ok }) => !ok)).toMatchObject(Array(7).fill(refusal));
    const active = (await investor.data('get', '/alerts')).filter(({ state }) => state === 'active');
    expect(active).toHaveLength(5);
    expect((await investor.edit(active[0], { threshold: 7 })).threshold).toBe(7);
  });

  test('a hundred on premium', async () => {
    const investor = await newInvestor(server, { premium: true });
    const statuses = await statusesOf(levels(TENCENT, 102).map((draft) => investor.post('/alerts', draft)));
    expect(statuses).toEqual([...Array(100).fill(201), 403, 403]);
  });

  test('a fired daily alert keeps its slot, and a spent one frees it', async () => {
    const { symbol, trade } = await newStage(server);
    const investor = await newInvestor(server);
    await armInOrder(investor, [...levels(symbol, 4, { repeat: 'daily' }), above(symbol, 1)]);
    await trade('Mon 10:00', 200);
    expect(await statusesOf(levels(symbol, 2).map((draft) => investor.post('/alerts', draft)))).toEqual([201, 403]);
  });

  test.each([
    ['the schedule', () => alertPlanService(server.context).enforceLapses()],
    ['the next bar', () => {}],
  ])('a lapse found by %s pauses the newest and the premium alerts, with notice', async (_finder, look) => {
    const { symbol, trade, wait, at } = await newStage(server);
    const investor = await newInvestor(server);
    await userService(server.context).update(investor.user.id, { premiumUntil: at('Mon 11:00') });
    const [king, ...plain] = await armInOrder(investor, [turns(symbol, 'trading-king', 'day'), ...levels(symbol, 7)]);

    wait('Mon 11:00');
    await look();
    await trade('Mon 11:00', 200);
    const idsOf = async (kind) =>
      new Set((await investor.events()).filter((event) => event.kind === kind).map(({ alertId }) => alertId));
    expect(await investor.events()).toHaveLength(8);
    expect(await idsOf('fired')).toEqual(new Set(plain.slice(0, 5).map(({ id }) => id)));
    expect(await idsOf('paused')).toEqual(new Set([king, ...plain.slice(5)].map(({ id }) => id)));
    expect((await investor.reload(king)).monitoring).toMatchObject({ quiet: { reason: 'planLapsed' }, readings: [] });
    expect((await investor.patch(`/alerts/${king.id}`, { state: 'active' })).body.error).toBe('PREMIUM_REQUIRED');
  });

  test('without real time in a market, its alerts pause and no more can be set', async () => {
    const investor = await newInvestor(server, { premium: true });
    const [tencent, apple] = await armInOrder(investor, [above(TENCENT, 1), above('AAPL', 1)]);
    await userService(server.context).update(investor.user.id, { realtimeMarkets: ['HK'] });

    await expect.poll(() => investor.events()).toMatchObject([{ kind: 'paused', alertId: apple.id }]);
    expect((await investor.reload(tencent)).state).toBe('active');
    expect((await investor.post('/alerts', above('AAPL', 2))).body.error).toBe('REALTIME_REQUIRED');
  });
});
