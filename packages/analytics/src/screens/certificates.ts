import { compileFormula } from '../formula';
import type { Model } from './model';

const CALL_DISTANCE = { least: 3, most: 20 };
const LEAST_GEARING = 3;

const underlyingMove = compileFormula('SPOT:C; TOP:H; BOTTOM:L; MOVE:RET; LEAD:C-MA(C,5);');

export const certificates: Model = {
  id: 'cbbc',
  name: ['Bull/bear certificates', '牛熊證'],
  rule: [
    'Bulls whose underlying rose and closed above its MA5, and bears whose underlying did the opposite, 3–20% from the call price and geared at least 3×. A certificate that is called can lose all of its value.',
    '相關資產上升並收於 5 天線之上的牛證，或走勢相反的熊證；距收回價 3% 至 20%，槓桿至少 3 倍。牛熊證一旦被收回，可損失全部本金。',
  ],
  screens: 'cbbc',
  reason: [
    ['{underlying:text} moved {move:change}', '相關資產 {underlying:text} {move:change}'],
    ['{distance:percent} from the call price of {call:price}', '距收回價 {call:price} 尚有 {distance:percent}'],
    ['gearing {strength:multiple}', '槓桿 {strength:multiple}'],
  ],
  judge({ bars, cbbc }) {
    if (!cbbc || cbbc.underlying.ts.at(-1) !== bars.ts.at(-1)) return undefined;
    const { underlying, side, callPrice: call, ratio } = cbbc.terms;
    const { spot, top, bottom, move, lead } = underlyingMove.latest({ bars: cbbc.underlying });
    const way = side === 'bull' ? 1 : -1;
    const distance = (100 * way * (spot - call)) / spot;
    const gearing = spot / (bars.close[bars.length - 1] * ratio);

    const wasCalled = side === 'bull' ? bottom <= call : top >= call;
    const movesItsWay = way * move > 0 && way * lead > 0;
    const suits = distance >= CALL_DISTANCE.least && distance <= CALL_DISTANCE.most && gearing >= LEAST_GEARING;
    return movesItsWay && suits && !wasCalled ? { strength: gearing, underlying, move, distance, call } : undefined;
  },
};
