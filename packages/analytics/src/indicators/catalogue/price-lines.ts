import { overlays } from '../declaration';
import { twoColour } from '../plots';
import { flips, passes } from '../signal-rules';

export const PRICE_LINES = overlays('averages', [
  {
    id: 'typprice',
    label: 'TP',
    name: ['Typical price', '典型價格'],
    reading: [
      'The mean of high, low and close: a steadier line than the close alone.',
      '最高、最低及收市價的平均，比單看收市價平穩。',
    ],
    formula: 'TP:HLC3',
  },
  {
    id: 'heikin-ashi',
    label: 'HA',
    name: ['Heikin-Ashi line', '平均K線'],
    reading: [
      "The averaged candle's close, coloured by its body. Runs of one colour are trends.",
      '平均K線的收市價，按陰陽着色，連續同色即為趨勢。',
    ],
    formula: 'HA:OHLC4; TREND:SIGN(HA-REF(SMA(HA,2,1),1))',
    plots: [twoColour('ha')],
    signals: flips(
      ['The averaged candle turned from falling to rising.', '平均K線由陰轉陽。'],
      ['The averaged candle turned from rising to falling.', '平均K線由陽轉陰。'],
    ),
  },
  {
    id: 'midpoint',
    label: 'MID',
    name: ['Midpoint of closes', '收市價中點'],
    reading: [
      'Halfway between the highest and lowest close, where pullbacks often pause.',
      '最高與最低收市價的中點，回調常在此喘定。',
    ],
    params: { period: 14 },
    formula: 'MID:(HHV(C,PERIOD)+LLV(C,PERIOD))/2',
    signals: passes('C', 'MID'),
  },
  {
    id: 'pivots',
    label: ['Pivots', '樞軸'],
    name: ['Pivot points', '樞軸點'],
    reading: [
      'The pivot of the bars before, with two supports below it and two resistances above.',
      '按之前K線計算的樞軸，以及上下各兩級阻力和支持。',
    ],
    params: { period: { default: 5, min: 1 } },
    formula: `HI:=REF(HHV(H,PERIOD),1); LO:=REF(LLV(L,PERIOD),1); P:(HI+LO+PREVC)/3;
      R1:2*P-LO; S1:2*P-HI; R2:P+HI-LO; S2:P-(HI-LO)`,
    signals: passes('C', 'R1', 'S1'),
  },
  {
    id: 'camarilla',
    label: 'CAM',
    name: ['Camarilla levels', '卡瑪利拉樞軸'],
    reading: [
      'Prices tend to turn at R3 and S3, and to run on once past R4 or S4.',
      '股價傾向在 R3 及 S3 折返，越過 R4 或 S4 則多會延續。',
    ],
    params: { period: { default: 5, min: 1 } },
    formula:
      'UNIT:=1.1*REF(HHV(H,PERIOD)-LLV(L,PERIOD),1); R3:PREVC+UNIT/4; S3:PREVC-UNIT/4; R4:PREVC+UNIT/2; S4:PREVC-UNIT/2',
    signals: passes('C', 'R4', 'S4'),
  },
  {
    id: 'fibonacci',
    label: 'FIB',
    name: ['Fibonacci retracements', '黃金比率回調線'],
    reading: [
      '38.2%, 50% and 61.8% of the way down the recent range, where pullbacks often end.',
      '近期波幅由高位回落 38.2%、50% 及 61.8% 的位置，回調常在此結束。',
    ],
    params: { period: 120 },
    formula: 'HI:=HHV(H,PERIOD); SPAN:=HI-LLV(L,PERIOD); F382:HI-0.382*SPAN; F500:HI-0.5*SPAN; F618:HI-0.618*SPAN',
  },
]);
