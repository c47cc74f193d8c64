import { overlays } from '../declaration';
import { band } from '../plots';
import { breaksOut, returnsInside } from '../signal-rules';

export const BANDS = overlays('volatility', [
  {
    id: 'boll',
    name: ['Bollinger Bands', '保力加通道'],
    reading: [
      'Most closes fall inside the bands. Narrow bands often come before a large move.',
      '股價大多在通道內運行，通道收窄往往是大變動的先兆。',
    ],
    params: { period: 20, width: 2 },
    formula: 'MID:MA(C,PERIOD); ROOM:=WIDTH*STDP(C,PERIOD); UPPER:MID+ROOM; LOWER:MID-ROOM',
    plots: [band()],
    signals: returnsInside,
  },
  {
    id: 'keltner',
    label: 'KC',
    name: ['Keltner channel', '肯特納通道'],
    reading: [
      'Bands of average true range around an EMA. A close outside shows a strong move.',
      '以平均真實波幅圍繞 EMA，收市價在通道外表示走勢強勁。',
    ],
    params: { period: 20, atr: 10, width: 2 },
    formula: 'MID:EMA(HLC3,PERIOD); UPPER:MID+WIDTH*ATR(ATR); LOWER:MID-WIDTH*ATR(ATR)',
    plots: [band()],
    signals: breaksOut,
  },
  {
    id: 'donchian',
    label: 'DC',
    name: ['Donchian channel', '唐奇安通道'],
    reading: [
      'The highest high and lowest low of the bars before. A close outside is a breakout.',
      '之前一段時間的最高及最低價，收市價越過即為突破。',
    ],
    params: { period: 20 },
    formula: 'UPPER:REF(HHV(H,PERIOD),1); LOWER:REF(LLV(L,PERIOD),1); MID:(UPPER+LOWER)/2',
    plots: [band()],
    signals: breaksOut,
  },
  {
    id: 'ene',
    name: ['Moving average envelope', '軌道線'],
    reading: [
      'Bands a fixed percentage from the average, for trading a range.',
      '在均線上下按固定百分比畫出軌道，適合上落市。',
    ],
    params: { period: 25, percent: 6 },
    formula: 'MID:MA(C,PERIOD); UPPER:MID*(1+PERCENT/100); LOWER:MID*(1-PERCENT/100)',
    plots: [band()],
    signals: returnsInside,
  },
  {
    id: 'starc',
    name: ['Stoller average range channel', '史托勒波幅通道'],
    reading: [
      'Buying near the upper band, or selling near the lower, is chasing.',
      '在上軌附近買入或下軌附近沽出，屬高追低沽。',
    ],
    params: { period: 6, atr: 15, width: 2 },
    formula: 'MID:MA(C,PERIOD); UPPER:MID+WIDTH*ATR(ATR); LOWER:MID-WIDTH*ATR(ATR)',
    plots: [band()],
    signals: returnsInside,
  },
  {
    id: 'abands',
    name: ['Acceleration bands', '加速通道'],
    reading: [
      "Widens with each bar's range. Closes above it show a rise gathering speed.",
      '通道隨每根K線的波幅擴闊，收於其上表示升勢加速。',
    ],
    params: { period: 20, width: 4 },
    formula: 'ROOM:=WIDTH*(H-L)/(H+L); UPPER:MA(H*(1+ROOM),PERIOD); LOWER:MA(L*(1-ROOM),PERIOD); MID:MA(C,PERIOD)',
    plots: [band()],
    signals: breaksOut,
  },
  {
    id: 'seb',
    name: ['Standard error bands', '標準誤差通道'],
    reading: ['Tight while a trend is orderly, and wider as it breaks up.', '趨勢有序時通道收窄，趨勢瓦解時擴闊。'],
    params: { period: { default: 21, min: 3 }, width: 2 },
    formula: 'MID:MA(FORCAST(C,PERIOD),3); ROOM:=WIDTH*MA(STDERR(C,PERIOD),3); UPPER:MID+ROOM; LOWER:MID-ROOM',
    plots: [band()],
    signals: returnsInside,
  },
  {
    id: 'hlc',
    name: ['High-low channel', '高低價均線通道'],
    reading: [
      'The average high and the average low. Closes between them show no trend.',
      '最高價及最低價的均線，收市價在兩者之間表示未有趨勢。',
    ],
    params: { period: 10 },
    formula: 'UPPER:MA(H,PERIOD); LOWER:MA(L,PERIOD)',
    plots: [band()],
    signals: breaksOut,
  },
  {
    id: 'apz',
    name: ['Adaptive price zone', '自適應價格區間'],
    reading: [
      'A fast band for choppy markets, where a step outside tends to reverse.',
      '適用於反覆市況的快速通道，股價越界後傾向折返。',
    ],
    params: { period: 5, width: 2 },
    formula: 'MID:EMA2(C,PERIOD,PERIOD); ROOM:=WIDTH*EMA2(H-L,PERIOD,PERIOD); UPPER:MID+ROOM; LOWER:MID-ROOM',
    plots: [band()],
    signals: returnsInside,
  },
  {
    id: 'quartiles',
    label: 'IQR',
    name: ['Quartile bands', '四分位通道'],
    reading: [
      'Half of recent closes lie inside. A close outside has left the usual range.',
      '近期一半收市價落在通道內，收於通道外即脫離慣常區間。',
    ],
    params: { period: 50 },
    formula: 'UPPER:QUANTILE(C,PERIOD,0.75); LOWER:QUANTILE(C,PERIOD,0.25)',
    plots: [band()],
    signals: breaksOut,
  },
  {
    id: 'kirshenbaum',
    label: 'KB',
    name: ['Kirshenbaum bands', '柯申鮑姆通道'],
    reading: [
      'Like Bollinger Bands, but only scatter about the trend widens them.',
      '類似保力加通道，但只有偏離趨勢的波動才會令通道擴闊。',
    ],
    params: { period: 30, lookback: { default: 20, min: 3 }, width: 1.75 },
    formula: 'ROOM:=WIDTH*STDERR(C,LOOKBACK); UPPER:EMA(C,PERIOD)+ROOM; LOWER:EMA(C,PERIOD)-ROOM; MID:EMA(C,PERIOD)',
    plots: [band()],
    signals: returnsInside,
  },
  {
    id: 'vwap-bands',
    label: 'VWAP',
    name: ['Rolling VWAP bands', '滾動成交均價通道'],
    reading: [
      'The volume-weighted typical price, with bands where most of that volume traded.',
      '按成交量加權的典型價格，通道涵蓋大部分成交所在的價位。',
    ],
    params: { period: 30, width: 2 },
    formula: `MID:VWMA(HLC3,PERIOD); ROOM:=WIDTH*SQRT(MAX(VWMA(HLC3*HLC3,PERIOD)-MID*MID,0));
      UPPER:MID+ROOM; LOWER:MID-ROOM`,
    plots: [band()],
    signals: returnsInside,
  },
]);
