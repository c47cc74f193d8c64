import { panels } from '../declaration';
import { histogram, linePerPeriod } from '../plots';
import { linesCross, passes } from '../signal-rules';

export const CLASSICS = panels('classics', [
  {
    id: 'kdj',
    name: ['KDJ stochastic', 'KDJ 隨機指標'],
    reading: [
      'K crossing above D is bullish, most of all under 20. J beyond 0 or 100 is extreme.',
      'K 線升穿 D 線為利好，在 20 以下尤甚。J 線超出 0 或 100 屬極端。',
    ],
    params: { period: 9, smooth: 3, signal: 3 },
    formula: 'K:SMA(RSV(PERIOD),SMOOTH,1); D:SMA(K,SIGNAL,1); J:3*K-2*D',
    guides: [20, 80],
    signals: linesCross('K', 'D'),
  },
  {
    id: 'bias',
    name: ['Bias ratio', '乖離率'],
    reading: [
      'How far the close is from three averages, in percent. A large gap tends to close.',
      '收市價偏離三條均線的百分比，乖離過大時傾向回歸。',
    ],
    params: { period1: 6, period2: 12, period3: 24 },
    formula: 'BIAS1:PERCENT(C,MA(C,PERIOD1)); BIAS2:PERCENT(C,MA(C,PERIOD2)); BIAS3:PERCENT(C,MA(C,PERIOD3))',
    unit: 'percent',
    plots: linePerPeriod('bias', 3),
    guides: [0],
  },
  {
    id: 'bias36',
    label: 'B3612',
    name: ['Three-less-six bias', '三減六日乖離'],
    reading: [
      'The gaps between the 3, 6 and 12-bar averages. Both above zero is a short-term rise.',
      '3、6 及 12 期均線之間的差距，同為正數表示短線向上。',
    ],
    formula: 'B36:MA(C,3)-MA(C,6); B612:MA(C,6)-MA(C,12)',
    unit: 'price',
    guides: [0],
    signals: passes('B36', 0),
  },
  {
    id: 'dma',
    name: ['Difference of moving averages', '平行線差指標'],
    reading: [
      'A short average less a long one. Crossing above its own average is bullish.',
      '短期與長期均線之差，升穿其平均線為利好。',
    ],
    params: { fast: 10, slow: 50, signal: 10 },
    formula: 'DIF:MA(C,FAST)-MA(C,SLOW); AMA:MA(DIF,SIGNAL)',
    unit: 'price',
    guides: [0],
    signals: linesCross('DIF', 'AMA'),
  },
  {
    id: 'skdj',
    name: ['Slow KD', '慢速隨機指標'],
    reading: [
      'A calmer KDJ for medium-term turns, with zones at 20 and 80.',
      '較平穩的 KDJ，適合捕捉中線轉向，以 20 及 80 為界。',
    ],
    params: { period: 9, signal: 3 },
    formula: 'K:EMA2(RSV(PERIOD),SIGNAL,SIGNAL); D:MA(K,SIGNAL)',
    guides: [20, 80],
    signals: linesCross('K', 'D'),
  },
  {
    id: 'asi',
    name: ['Accumulation swing index', '振動升降指標'],
    reading: [
      "Adds up each bar's real swing. Passing its last high before the price does hints at a breakout.",
      '累計每根K線的實質升跌，若先於股價升破前高，預示突破。',
    ],
    params: { period: 26, signal: 10 },
    formula: `A:=ABS(H-PREVC); B:=ABS(L-PREVC); E:=ABS(H-REF(L,1)); BODY:=REF(C-O,1);
      R:=IF(A>B AND A>E,A+B/2,IF(B>E AND B>A,B+A/2,E))+ABS(BODY)/4;
      ASI:SUM(16*(C-PREVC+(C-O)/2+BODY)/R*MAX(A,B),PERIOD); SIGNAL:MA(ASI,SIGNAL)`,
    unit: 'price',
    precision: 2,
    signals: linesCross('ASI', 'SIGNAL'),
  },
  {
    id: 'osc',
    name: ['Oscillation line', '變動速率線'],
    reading: [
      "The close's distance from its average. Above zero and its signal line is strong.",
      '收市價與均線的距離，高於零軸及訊號線為強勢。',
    ],
    params: { period: 20, signal: 6 },
    formula: 'OSC:100*(C-MA(C,PERIOD)); SIGNAL:EMA(OSC,SIGNAL)',
    guides: [0],
    unit: 'price',
    precision: 2,
    signals: linesCross('OSC', 'SIGNAL'),
  },
  {
    id: 'dbcd',
    name: ['Bias convergence divergence', '異同離差乖離率'],
    reading: [
      'The smoothed change in bias, with fewer false turns than bias itself.',
      '乖離率變化的平滑值，假訊號比乖離率少。',
    ],
    params: { period: 5, shift: 16, smooth: 76 },
    formula: 'DBCD:SMA(CHANGE(PERCENT(C,MA(C,PERIOD)),SHIFT),SMOOTH,1); SIGNAL:MA(DBCD,5)',
    precision: 3,
    guides: [0],
    signals: linesCross('DBCD', 'SIGNAL'),
  },
  {
    id: 'ddi',
    name: ['Directional divergence index', '方向標準離差指數'],
    reading: [
      'Compares the size of upward and downward shifts in the range. Above zero is bullish.',
      '比較波幅區間上移與下移的幅度，零軸之上為利好。',
    ],
    params: { period: 13 },
    formula: `SIZE:=MAX(ABS(CHANGE(H,1)),ABS(CHANGE(L,1)));
      DDI:BALANCE(SUM(SIZE*RISING(HL2),PERIOD),SUM(SIZE*FALLING(HL2),PERIOD))`,
    plots: [histogram('ddi')],
    signals: passes('DDI', 0),
  },
  {
    id: 'mi',
    name: ['Smoothed momentum', '動力指標'],
    reading: [
      'The change over the period, smoothed. Its side of zero gives the trend.',
      '週期內升跌的平滑值，正負代表趨勢方向。',
    ],
    params: { period: 12 },
    formula: 'MI:SMA(CHANGE(C,PERIOD),PERIOD,1)',
    unit: 'price',
    guides: [0],
    signals: passes('MI', 0),
  },
  {
    id: 'micd',
    name: ['Momentum convergence divergence', '異同離差動力指數'],
    reading: [
      'A MACD of momentum, which turns when a move speeds up or slows.',
      '以動力計算的 MACD，走勢加速或放緩時便會轉向。',
    ],
    params: { fast: 10, slow: 20 },
    formula: 'DRIVE:=REF(SMA(C-PREVC,3,1),1); DIF:MA(DRIVE,FAST)-MA(DRIVE,SLOW); MICD:SMA(DIF,10,1)',
    unit: 'price',
    guides: [0],
    signals: linesCross('DIF', 'MICD'),
  },
  {
    id: 'srmi',
    name: ['Modified momentum', 'MI 修正指標'],
    reading: [
      'The change as a share of the higher of the two closes, so that rises and falls weigh alike.',
      '以較高的收市價為基數計算升跌，令升幅與跌幅對稱。',
    ],
    params: { period: 9 },
    formula: 'SRMI:CHANGE(C,PERIOD)/MAX(C,REF(C,PERIOD))',
    precision: 3,
    guides: [0],
    signals: passes('SRMI', 0),
  },
  {
    id: 'cye',
    name: ['Market trend slope', '市場趨勢指標'],
    reading: [
      'The slopes of a short and a medium average, in percent a bar. Both above zero is an uptrend.',
      '短線及中線均線每期的升跌百分比，同為正數即處於升勢。',
    ],
    formula: 'FAST:ROC(MA(C,5),1); SLOW:ROC(MA(MA(C,20),5),1)',
    unit: 'percent',
    guides: [0],
    signals: passes('SLOW', 0),
  },
]);
