import { overlays } from '../declaration';
import { linesCross, passes, turns } from '../signal-rules';

export const SMOOTH_AVERAGES = overlays('averages', [
  {
    id: 'hma',
    name: ['Hull moving average', '赫爾移動平均線'],
    reading: [
      'Quick and smooth at once. Read the turns of the line, not its crossings.',
      '兼具靈敏與平滑，宜看線的轉向而非與股價的交叉。',
    ],
    params: { period: 20 },
    formula: 'HMA:WMA(2*WMA(C,PERIOD/2)-WMA(C,PERIOD),SQRT(PERIOD))',
    signals: turns('HMA'),
  },
  {
    id: 'zlema',
    name: ['Zero-lag exponential moving average', '零滯後指數移動平均線'],
    reading: [
      'Adds recent momentum to the price before averaging, to cancel the lag.',
      '先把近期動量加進股價再取平均，以抵銷滯後。',
    ],
    params: { period: 21 },
    formula: 'ZLEMA:EMA(C+CHANGE(C,(PERIOD-1)/2),PERIOD)',
    signals: passes('C', 'ZLEMA'),
  },
  {
    id: 't3',
    name: ['Tillson T3', 'T3 移動平均線'],
    reading: [
      'Six layers of smoothing with little lag. A higher factor follows more closely.',
      '六重平滑而滯後甚少，系數越高越貼近股價。',
    ],
    params: { period: 5, factor: 0.7 },
    formula: `E3:=EMA(EMA2(C,PERIOD,PERIOD),PERIOD); E4:=EMA(E3,PERIOD); E5:=EMA(E4,PERIOD); A:=FACTOR; B:=1+FACTOR;
      T3:B*B*B*E3-3*A*B*B*E4+3*A*A*B*E5-A*A*A*EMA(E5,PERIOD)`,
    signals: turns('T3'),
  },
  {
    id: 'alma',
    name: ['Arnaud Legoux moving average', 'ALMA 高斯加權均線'],
    reading: [
      'Bell-shaped weights centred near the latest bars. A lower factor is smoother and later.',
      '以鐘形分佈加權並偏重近期，系數越低越平滑、越滯後。',
    ],
    params: { period: 9, factor: 0.85 },
    formula: 'ALMA:ALMA(C,PERIOD,FACTOR,6)',
    signals: passes('C', 'ALMA'),
  },
  {
    id: 'sinema',
    label: 'SWMA',
    name: ['Sine-weighted moving average', '正弦加權移動平均線'],
    reading: [
      "Fades bars in and out gently, which brings out a market's swings.",
      '新舊數據平緩進出，有助突顯市場的波段。',
    ],
    params: { period: 14 },
    formula: 'SWMA:SINEMA(C,PERIOD)',
    signals: turns('SWMA'),
  },
  {
    id: 'supersmoother',
    label: 'SSF',
    name: ['Ehlers super smoother', '超級平滑濾波線'],
    reading: [
      'Cuts out swings shorter than the period, with less lag than an average.',
      '濾走短於所選週期的波動，滯後比均線少。',
    ],
    params: { period: { default: 20, min: 3 } },
    formula: 'SSF:SUPERSMOOTH(C,PERIOD)',
    signals: turns('SSF'),
  },
  {
    id: 'gaussian',
    label: 'GF',
    name: ['Gaussian filter', '高斯濾波線'],
    reading: ['A two-pole smoother that never overshoots the price.', '雙極平滑線，不會衝過股價的範圍。'],
    params: { period: 30 },
    formula: 'B:=(1-COS(2*PI/PERIOD))/(SQRT(2)-1); A:=SQRT(B*B+2*B)-B; GF:RECUR(A*A*C,2*(1-A),-(1-A)*(1-A))',
    signals: turns('GF'),
  },
  {
    id: 'laguerre',
    label: 'LF',
    name: ['Laguerre filter', '拉蓋爾濾波線'],
    reading: [
      'Very smooth from little data. A higher factor damps it more.',
      '以少量數據達到高度平滑，系數越高越平穩。',
    ],
    params: { factor: 0.8 },
    formula: `L0:=RECUR((1-FACTOR)*HL2,FACTOR,0); L1:=ALLPASS(L0,FACTOR); L2:=ALLPASS(L1,FACTOR);
      LF:(L0+2*L1+2*L2+ALLPASS(L2,FACTOR))/6`,
    signals: passes('C', 'LF'),
  },
  {
    id: 'decycler',
    label: 'DEC',
    name: ['Ehlers decycler', '去週期趨勢線'],
    reading: [
      'The price with its shorter cycles taken out, leaving the trend.',
      '從股價中剔除較短的週期波動，只留下趨勢。',
    ],
    params: { period: { default: 60, min: 5 } },
    formula: 'W:=2*PI/PERIOD; A:=(COS(W)+SIN(W)-1)/COS(W); DEC:RECUR(A*MA(C,2),1-A,0)',
    signals: passes('C', 'DEC'),
  },
  {
    id: 'itrend',
    label: 'IT',
    name: ['Instantaneous trendline', '瞬時趨勢線'],
    reading: [
      'The trend is up while the signal line, which runs two bars ahead, is above it.',
      '領先兩期的訊號線高於趨勢線時，趨勢向上。',
    ],
    params: { period: 28 },
    formula: `A:=2/(PERIOD+1); IT:RECUR((A-A*A/4)*HL2+A*A/2*REF(HL2,1)-(A-0.75*A*A)*REF(HL2,2),2*(1-A),-(1-A)*(1-A));
      SIGNAL:IT+CHANGE(IT,2)`,
    signals: linesCross('SIGNAL', 'IT'),
  },
  {
    id: 'rainbow',
    label: ['Rainbow', '彩虹'],
    name: ['Rainbow averages', '彩虹均線'],
    reading: [
      'Each line averages the one before. The wider they fan, the stronger the trend.',
      '每條線都是前一條的平均，散得越開，趨勢越強。',
    ],
    params: { period: { default: 4, max: 50 } },
    formula:
      'R1:MA(C,PERIOD); R2:MA(R1,PERIOD); R3:MA(R2,PERIOD); R4:MA(R3,PERIOD); R5:MA(R4,PERIOD); R6:MA(R5,PERIOD)',
    signals: linesCross('R1', 'R6'),
  },
]);
