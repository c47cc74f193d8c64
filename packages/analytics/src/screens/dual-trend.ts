import { countBefore, type Bars } from '../bars';
import { trendsAt } from '../diagnosis';
import type { BuiltIn, Model } from './model';

const DAYS = 20;
/** Equal returns can differ by this much in binary arithmetic. */
const ROUNDING = 1e-9;

function closeOn(bars: Bars, ts: number): number {
  const bar = countBefore(bars, ts);
  return bars.ts[bar] === ts ? bars.close[bar] : NaN;
}

const outperformer: Model = {
  id: 'outperformer',
  name: ['Outperformer', '跑贏大市'],
  rule: [
    'MA20 is rising with the close above it, MA60 is rising, and the 20-day return beats the index over the same dates.',
    '20 天線向上且收市價企於其上，60 天線向上，而且 20 日回報高於同期大市指數。',
  ],
  screens: 'stock',
  reason: [
    [
      '{own:change} in 20 days against {market:change} for the index',
      '20 日回報 {own:change}，同期指數 {market:change}',
    ],
    ['with MA20 and MA60 rising', '20 天及 60 天線向上'],
  ],
  judge({ bars, index }) {
    const { shortTrend, midTrend } = trendsAt(bars);
    if (!index || shortTrend !== 'up' || midTrend !== 'up') return undefined;
    const [from, to] = [bars.ts[bars.length - 1 - DAYS], bars.ts[bars.length - 1]];
    const [own, market] = [bars, index].map((each) => 100 * (closeOn(each, to) / closeOn(each, from) - 1));
    return own - market > ROUNDING ? { strength: own - market, own, market } : undefined;
  },
};

export const dualTrend: BuiltIn = {
  id: 'dual-trend',
  name: ['Dual-trend outperformer', '雙趨勢強勢股'],
  description: ['Rising and beating the index', '短中線齊升，跑贏大市'],
  premium: true,
  needsIndex: true,
  models: [outperformer],
};
