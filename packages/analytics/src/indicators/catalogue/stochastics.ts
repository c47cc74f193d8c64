import { panels } from '../declaration';
import { leavesZones, linesCross } from '../signal-rules';

export const STOCHASTICS = panels('momentum', [
  {
    id: 'stoch',
    name: ['Slow stochastic', '慢步隨機指數'],
    reading: [
      'Where the close is in its recent range. Above 80 is overbought and below 20 oversold.',
      '收市價在近期高低區間的位置，高於 80 為超買，低於 20 為超賣。',
    ],
    params: { period: 5, smooth: 3, signal: 3 },
    formula: 'LINE:=MA(RSV(PERIOD),SMOOTH); K:SKIP(LINE,SIGNAL-1); D:MA(LINE,SIGNAL)',
    guides: [20, 80],
    signals: linesCross('K', 'D'),
  },
  {
    id: 'stochrsi',
    label: 'StochRSI',
    name: ['Stochastic RSI', '隨機相對強弱指數'],
    reading: [
      'Where RSI is in its own range. It reaches its extremes far more often than RSI does.',
      'RSI 在其自身高低區間的位置，比 RSI 更常觸及極端水平。',
    ],
    params: { period: 14, lookback: 5, signal: 3 },
    formula: 'LINE:=STOCH(RSI(C,PERIOD),LOOKBACK); K:SKIP(LINE,SIGNAL-1); D:MA(LINE,SIGNAL)',
    guides: [20, 80],
    signals: leavesZones('D', 20, 80),
  },
  {
    id: 'willr',
    label: 'WR',
    name: ['Williams %R', '威廉指標'],
    reading: ['Above −20 is overbought and below −80 oversold.', '高於 −20 為超買，低於 −80 為超賣。'],
    params: { period: 14 },
    formula: 'WR:RSV(PERIOD)-100',
    guides: [-80, -20],
    signals: leavesZones('WR', -80, -20),
  },
  {
    id: 'smi',
    name: ['Stochastic momentum index', '隨機動量指數'],
    reading: [
      'The close against the middle of its range. Beyond ±40 is stretched.',
      '收市價相對區間中點的位置，超出 ±40 屬過度。',
    ],
    params: { period: 10, smooth: 3, signal: 10 },
    formula: `SMI:200*EMA2(C-MIDRANGE(PERIOD),SMOOTH,SMOOTH)/EMA2(HHV(H,PERIOD)-LLV(L,PERIOD),SMOOTH,SMOOTH);
      SIGNAL:EMA(SMI,SIGNAL)`,
    guides: [-40, 40],
    signals: linesCross('SMI', 'SIGNAL'),
  },
  {
    id: 'dss',
    name: ['Double smoothed stochastic', '雙重平滑隨機指數'],
    reading: [
      'A stochastic of a stochastic, which swings fully even inside a trend.',
      '對隨機指數再取隨機值，即使在趨勢中也能完整擺動。',
    ],
    params: { period: 10, smooth: 9 },
    formula: 'DSS:EMA(STOCH(EMA(RSV(PERIOD),SMOOTH),PERIOD),SMOOTH)',
    guides: [20, 80],
    signals: leavesZones('DSS', 20, 80),
  },
  {
    id: 'fisher',
    label: ['Fisher', '費雪'],
    name: ['Fisher transform', '費雪轉換'],
    reading: [
      'Stretches the ends of the range, so that turns at extremes are sharp.',
      '放大區間兩端的數值，令極端位置的轉向更鮮明。',
    ],
    params: { period: 10 },
    formula: `X:=CLAMP(RECUR(0.66*(STOCH(HL2,PERIOD)/100-0.5),0.67,0),-0.999,0.999);
      FT:RECUR(LN((1+X)/(1-X))/2,0.5,0); SIGNAL:REF(FT,1)`,
    guides: [-1.5, 1.5],
    signals: linesCross('FT', 'SIGNAL'),
  },
  {
    id: 'laguerre-rsi',
    label: 'LRSI',
    name: ['Laguerre RSI', '拉蓋爾 RSI'],
    reading: [
      'A quick, clean RSI that rests at 0 or 100 through a trend.',
      '反應快而雜訊少的 RSI，趨勢中會停留在 0 或 100。',
    ],
    params: { factor: 0.5 },
    formula: `L0:=RECUR((1-FACTOR)*C,FACTOR,0); L1:=ALLPASS(L0,FACTOR); L2:=ALLPASS(L1,FACTOR); L3:=ALLPASS(L2,FACTOR);
      LRSI:50+50*((L0-L1)+(L1-L2)+(L2-L3))/(ABS(L0-L1)+ABS(L1-L2)+ABS(L2-L3))`,
    guides: [20, 80],
    signals: leavesZones('LRSI', 20, 80),
  },
  {
    id: 'demarker',
    label: 'DeM',
    name: ['DeMarker', '迪馬克指標'],
    reading: [
      'Compares new highs with new lows. Above 70 or below 30, the move may be tiring.',
      '比較高位上移與低位下移的幅度，高於 70 或低於 30 表示走勢或將力竭。',
    ],
    params: { period: 14 },
    formula: 'DEM:50+BALANCE(SUM(MAX(CHANGE(H,1),0),PERIOD),SUM(MAX(-CHANGE(L,1),0),PERIOD))/2',
    guides: [30, 70],
    signals: leavesZones('DEM', 30, 70),
  },
  {
    id: 'cog',
    name: ['Centre of gravity', '重心擺動指標'],
    reading: [
      'The balance point of recent prices, which turns with almost no lag.',
      '近期股價的重心位置，轉向幾乎沒有滯後。',
    ],
    params: { period: 10 },
    formula: 'COG:(PERIOD+1)/2*(WMA(HL2,PERIOD)-MA(HL2,PERIOD))/MA(HL2,PERIOD); SIGNAL:REF(COG,1)',
    precision: 3,
    guides: [0],
    signals: linesCross('COG', 'SIGNAL'),
  },
  {
    id: 'pzo',
    name: ['Price zone oscillator', '價格區間擺動指標'],
    reading: [
      'The balance of rising and falling closes. Beyond ±40 is stretched.',
      '上升與下跌收市價的對比，超出 ±40 屬過度。',
    ],
    params: { period: 14 },
    formula: 'PZO:100*EMA(C*SIGN(C-PREVC),PERIOD)/EMA(SKIP(C,1),PERIOD)',
    guides: [-40, 40],
    signals: leavesZones('PZO', -40, 40),
  },
  {
    id: 'dvo',
    name: ['Varadi oscillator', '瓦拉迪擺動指標'],
    reading: [
      'Ranks how strongly the last bars closed against their midpoints. Low ranks tend to bounce.',
      '為最近收市價相對中間價的強弱排名，排名偏低時傾向反彈。',
    ],
    params: { smooth: 2, lookback: 126 },
    formula: 'DVO:PERCENTRANK(MA(C/HL2,SMOOTH),LOOKBACK)',
    guides: [10, 90],
    signals: leavesZones('DVO', 10, 90),
  },
]);
