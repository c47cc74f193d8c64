import { userService } from '@tidebell/server/services/user.service';
import { MARKETS } from '@tidebell/shared';
import { bar, MINUTE } from '../../market';
import { PREMIUM, STOCK } from '../world';
import { about, afterMany, sample } from './sample';

const CONDITIONS = [
  { field: 'rsi', op: 'between', value: 1, value2: 99, interval: 'day' },
  { field: 'formula', formula: 'C > LLV(L, 20)', op: 'gt', value: 0, interval: 'day' },
];
const BY_THE_MINUTE = [{ field: 'close', op: 'gt', value: 1, interval: '5m' }];
const PREMIUM_CONDITIONS = [{ field: 'volume', op: 'gt', value: 'trading-king', interval: 'day' }];

const PRICE = { symbol: STOCK, kind: 'priceAbove', threshold: 55, repeat: 'daily', note: 'Take profit' };
const CHANGE = { symbol: STOCK, kind: 'changePct', threshold: 3, direction: 'down', overrideQuietHours: true };
const REVERSAL = { symbol: STOCK, kind: 'indicatorReversal', indicatorId: 'macd', interval: '5m', params: { fast: 8 } };
const CONDITION = { symbol: STOCK, kind: 'condition', conditions: CONDITIONS, repeat: 'everySignal' };
const TRADING_KING = { kind: 'indicatorReversal', symbol: STOCK, indicatorId: 'trading-king', interval: 'day' };
const strategyOf = (conditions) => ({ name: 'Steady', type: 'custom', market: 'HK', conditions, liquidOnly: true });

/** Saves something while the owner has every right to, as if those that they now lack had lapsed since. */
const saved =
  (path, body) =>
  async ({ server, owner }) => {
    const { id, premiumUntil, realtimeMarkets } = owner.user;
    await userService(server.context).update(id, { ...PREMIUM, realtimeMarkets: MARKETS });
    const thing = await owner.data('post', path, body);
    await userService(server.context).update(id, {
      premiumUntil: premiumUntil ?? '2026-01-01T00:00:00Z',
      realtimeMarkets,
    });
    return thing;
  };
const alert = saved('/alerts', PRICE);
const strategy = saved('/strategies', strategyOf(CONDITIONS));
const premiumStrategy = saved('/strategies', strategyOf(PREMIUM_CONDITIONS));

let volume = 0;

/** On a symbol of their own, by the minute in progress. Each volume is new, as a bar sent again changes nothing. */
export async function fireAlerts(scene) {
  if (scene.size.items === 0) return;
  const { feed, clock } = scene.server;
  const symbol = '9999.HK';
  await feed('securities', [{ symbol, type: 'warrant' }]);
  await afterMany(saved('/alerts', { symbol, kind: 'priceAbove', threshold: 1, note: scene.owner.user.id }))(scene);
  await feed('bars', [bar(symbol, clock.now() - (clock.now() % MINUTE), 2, ++volume)]);
}

export const ruleSamples = [
  sample('GET /alerts', 'ownList', afterMany(alert, { query: { symbol: STOCK, market: 'HK' } })),
  sample(
    'GET /alerts, conditions',
    'ownList',
    afterMany(saved('/alerts', { ...CONDITION, conditions: BY_THE_MINUTE })),
  ),
  sample('POST /alerts', 'realTime', { body: PRICE }),
  sample('POST /alerts, a change', 'realTime', { body: CHANGE }),
  sample('POST /alerts, a reversal', 'realTime', { body: REVERSAL }),
  sample('POST /alerts, conditions', 'realTime', { body: CONDITION }),
  sample('POST /alerts, Trading King', 'realTimeSubscribers', { body: TRADING_KING }),
  sample('GET /alert-presets', 'everyone'),
  sample('POST /alerts/rehearsal', 'realTime', { body: PRICE }),
  sample('POST /alerts/rehearsal, conditions', 'realTime', { body: CONDITION }),
  sample('POST /alerts/rehearsal, Trading King', 'realTimeSubscribers', { body: TRADING_KING }),
  sample('GET /alerts/:id', 'owner', about(alert)),
  sample('GET /alerts/:id, Trading King', 'owner', about(saved('/alerts', TRADING_KING))),
  sample('PATCH /alerts/:id', 'owner', about(alert, { body: { state: 'paused', note: 'Later' } })),
  sample('PATCH /alerts/:id, its rule', 'realTimeOwner', about(alert, { body: { threshold: 60, state: 'active' } })),
  sample('DELETE /alerts/:id', 'owner', about(alert)),

  sample('GET /alert-events', 'ownEvents', async (scene) => {
    await fireAlerts(scene);
    return { query: { market: 'HK', kind: 'fired', limit: 100 } };
  }),
  sample('GET /alert-events/unread', 'members'),
  sample('POST /alert-events/read', 'members', async (scene) => {
    await fireAlerts(scene);
    return { body: { upTo: (await scene.owner.data('get', '/alert-events'))[0]?.id } };
  }),
  sample('GET /notification-settings', 'members'),
  sample('PATCH /notification-settings', 'members', {
    body: { push: { US: false }, quietHours: { enabled: true, start: '23:00', end: '07:00', timeZone: 'Asia/Tokyo' } },
  }),
  sample('POST /devices', 'members', { body: { token: 'a device token', platform: 'android' } }),
  sample('DELETE /devices', 'members'),

  sample('GET /screens', 'everyone', { query: { market: 'HK', liquidOnly: false } }),
  sample('GET /screens/:id/results', 'everyone', { params: { id: 'daily-picks' }, query: { market: 'HK' } }),
  sample('GET /screens/:id/results, dual trend', 'premium', { params: { id: 'dual-trend' } }),
  sample('GET /screens/:id/results, saved', 'unlisted', about(strategy)),
  sample('GET /screens/:id/results, saved with Trading King', 'unlistedPremium', about(premiumStrategy)),
  sample('POST /screens/run', 'everyone', { body: { market: 'HK', conditions: CONDITIONS, liquidOnly: true } }),
  sample('POST /screens/run, minutes', 'everyone', { body: { market: 'HK', conditions: BY_THE_MINUTE } }),
  sample('POST /screens/run, Trading King', 'premium', { body: { market: 'HK', conditions: PREMIUM_CONDITIONS } }),
  sample('GET /strategies', 'ownList', afterMany(strategy)),
  sample('POST /strategies', 'members', { body: strategyOf(CONDITIONS) }),
  sample('POST /strategies, Trading King', 'subscribers', { body: strategyOf(PREMIUM_CONDITIONS) }),
  sample('GET /strategies/:id', 'owner', about(strategy)),
  sample('PATCH /strategies/:id', 'owner', about(strategy, { body: { name: 'Fast', conditions: BY_THE_MINUTE } })),
  sample(
    'PATCH /strategies/:id, to Trading King',
    'premiumOwner',
    about(strategy, { body: { conditions: PREMIUM_CONDITIONS } }),
  ),
  sample('DELETE /strategies/:id', 'owner', about(strategy)),
  sample('GET /strategies/:id/track-record', 'owner', about(strategy)),
  sample('GET /strategies/:id/track-record, Trading King', 'premiumOwner', about(premiumStrategy)),
];
