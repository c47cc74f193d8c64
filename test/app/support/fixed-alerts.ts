import { randomUUID } from 'node:crypto';
import { NOW } from './fixed-market';

const RULE = {
  kind: 'priceAbove',
  threshold: 561,
  direction: null,
  indicatorId: null,
  interval: null,
  params: null,
  conditions: null,
};
const ABOUT = { symbol: '0700.HK', market: 'HK', ruleText: 'Price rises to 561.00 or above', note: null };

export const STANDING = { price: 510, value: 510, distance: 10, alreadyTrue: false, readings: [] };

export const alertWith = ({ quiet = null, ...changes } = {}) => ({
  ...RULE,
  ...ABOUT,
  id: randomUUID(),
  userId: randomUUID(),
  name: 'Tencent',
  repeat: 'once',
  state: 'active',
  overrideQuietHours: false,
  lastFiredAt: null,
  createdAt: NOW,
  monitoring: { ...STANDING, lastCheckedAt: NOW, quiet },
  ...changes,
});

export const eventWith = (changes = {}) => ({
  ...ABOUT,
  id: randomUUID(),
  alertId: randomUUID(),
  kind: 'fired',
  firedAt: NOW,
  price: 561,
  title: 'Tencent',
  message: '0700.HK traded at 561.00.',
  rule: RULE,
  readings: [],
  bar: { interval: '1m', ts: NOW, open: 560, high: 561, low: 560, close: 561 },
  delivered: false,
  delivery: 'noDevice',
  read: true,
  ...changes,
});
