import { inLocale, type AlertPreset, type Bilingual, type Locale } from '@tidebell/shared';

const PRESETS: (Omit<AlertPreset, 'name'> & { name: Bilingual })[] = [
  {
    id: 'volume-spike',
    name: ['Volume spike', '成交量急增'],
    repeat: 'daily',
    conditions: [{ field: 'volumeRatio', op: 'gt', value: 3, interval: '5m' }],
  },
  {
    id: 'five-minute-jump',
    name: ['Up 2% in five minutes', '五分鐘急升 2%'],
    repeat: 'everySignal',
    conditions: [{ field: 'change5', op: 'gt', value: 2, interval: '1m' }],
  },
  {
    id: 'five-minute-drop',
    name: ['Down 2% in five minutes', '五分鐘急跌 2%'],
    repeat: 'everySignal',
    conditions: [{ field: 'change5', op: 'lt', value: -2, interval: '1m' }],
  },
  {
    id: 'dip-in-uptrend',
    name: ['Rebound within an uptrend', '升勢中超賣反彈'],
    repeat: 'everySignal',
    conditions: [
      { field: 'rsi', op: 'crossUp', value: 30, interval: '15m' },
      { field: 'close', op: 'gt', value: 'MA60', interval: 'day' },
    ],
  },
  {
    id: 'twenty-day-breakout',
    name: ['Close above the 20-day high', '收市突破 20 日高位'],
    repeat: 'everySignal',
    conditions: [{ field: 'close', op: 'gt', value: 'high20', interval: 'day' }],
  },
  {
    id: 'below-ma20',
    name: ['Close falls through MA20', '收市跌穿 20 天線'],
    repeat: 'everySignal',
    conditions: [{ field: 'close', op: 'crossDown', value: 'MA20', interval: 'day' }],
  },
  {
    id: 'bullish-pattern',
    name: ['Bullish candle pattern', '利好K線形態'],
    repeat: 'everySignal',
    conditions: [{ field: 'pattern.up', op: 'gt', value: 0, interval: 'day' }],
  },
  {
    id: 'bearish-pattern',
    name: ['Bearish candle pattern', '利淡K線形態'],
    repeat: 'everySignal',
    conditions: [{ field: 'pattern.down', op: 'gt', value: 0, interval: 'day' }],
  },
];

export const alertPresets = (locale: Locale): AlertPreset[] =>
  PRESETS.map((preset) => ({ ...preset, name: inLocale(preset.name, locale) }));
