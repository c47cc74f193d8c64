import { overlays } from '../declaration';
import { line, linePerPeriod } from '../plots';
import { bullAndBear, linesCross, passes, turns } from '../signal-rules';

export const AVERAGES = overlays('averages', [
  {
    id: 'ma',
    name: ['Moving averages', '移動平均線'],
    reading: [
      'Short averages stacked above long ones show an uptrend, and the reverse a downtrend.',
      '短期均線依次排在長期均線之上為升勢，反之為跌勢。',
    ],
    params: { period1: 5, period2: 10, period3: 20, period4: 60 },
    formula: 'MA1:MA(C,PERIOD1); MA2:MA(C,PERIOD2); MA3:MA(C,PERIOD3); MA4:MA(C,PERIOD4)',
    plots: linePerPeriod('ma', 4),
    signals: bullAndBear(
      'CROSS(MA1,MA3)',
      ['The first average crossed above the third.', '第一條均線升穿第三條均線。'],
      'CROSS(MA3,MA1)',
      ['The first average crossed below the third.', '第一條均線跌穿第三條均線。'],
    ),
  },
  {
    id: 'sma',
    name: ['Simple moving average', '簡單移動平均線'],
    reading: [
      'The mean close. A price above a rising line is in an uptrend.',
      '收市價的平均值。股價高於向上的均線即處於升勢。',
    ],
    params: { period: 30 },
    formula: 'SMA:MA(C,PERIOD)',
    signals: passes('C', 'SMA'),
  },
  {
    id: 'ema',
    name: ['Exponential moving average', '指數移動平均線'],
    reading: [
      'Weights recent closes most, so it turns sooner than a simple average.',
      '近期收市價比重較高，轉向比簡單均線快。',
    ],
    params: { period: 30 },
    formula: 'EMA:EMA(C,PERIOD)',
    signals: passes('C', 'EMA'),
  },
  {
    id: 'wma',
    name: ['Weighted moving average', '加權移動平均線'],
    reading: [
      'Weights fall in a straight line with age. Read its slope as the trend.',
      '比重隨時間直線遞減，斜度反映趨勢。',
    ],
    params: { period: 30 },
    formula: 'WMA:WMA(C,PERIOD)',
    signals: passes('C', 'WMA'),
  },
  {
    id: 'smma',
    name: ['Smoothed moving average', '平滑移動平均線'],
    reading: [
      "Wilder's slow average, which holds its course through brief swings.",
      '威爾德的慢速均線，不易受短暫波動影響。',
    ],
    params: { period: 7 },
    formula: 'SMMA:RMA(C,PERIOD)',
    signals: passes('C', 'SMMA'),
  },
  {
    id: 'trima',
    name: ['Triangular moving average', '三角移動平均線'],
    reading: [
      'Weights the middle of the period most: late, but very smooth.',
      '週期中段比重最高，反應較慢但非常平滑。',
    ],
    params: { period: 30 },
    formula: 'TRIMA:MA(MA(C,CEILING(PERIOD/2)),FLOOR(PERIOD/2)+1)',
    signals: turns('TRIMA'),
  },
  {
    id: 'dema',
    name: ['Double exponential moving average', '雙重指數移動平均線'],
    reading: ["Removes much of an EMA's lag, so it hugs a trending price.", '抵銷大部分 EMA 滯後，趨勢中更貼近股價。'],
    params: { period: 30 },
    formula: 'DEMA:2*EMA(C,PERIOD)-EMA2(C,PERIOD,PERIOD)',
    signals: passes('C', 'DEMA'),
  },
  {
    id: 'tema',
    name: ['Triple exponential moving average', '三重指數移動平均線'],
    reading: ['Has almost no lag, at the cost of overshooting at turns.', '幾乎沒有滯後，但轉勢時容易過衝。'],
    params: { period: 30 },
    formula: 'E1:=EMA(C,PERIOD); E2:=EMA(E1,PERIOD); TEMA:3*(E1-E2)+EMA(E2,PERIOD)',
    signals: passes('C', 'TEMA'),
  },
  {
    id: 'vwma',
    name: ['Volume-weighted moving average', '成交量加權移動平均線'],
    reading: [
      'Near what recent buyers paid. Above it, most of them are in profit.',
      '接近近期買家的平均成本，股價在其上表示多數人獲利。',
    ],
    params: { period: 20 },
    formula: 'VWMA:VWMA(C,PERIOD)',
    signals: passes('C', 'VWMA'),
  },
  {
    id: 'gmma',
    name: ['Guppy multiple moving averages', '顧比複合移動平均線'],
    reading: [
      'Six averages for traders and six for investors. A wide gap between the groups is a firm trend.',
      '短線及長線各六條均線，兩組距離越闊，趨勢越穩固。',
    ],
    formula: `E3:EMA(C,3); E5:EMA(C,5); E8:EMA(C,8); E10:EMA(C,10); E12:EMA(C,12); E15:EMA(C,15);
      E30:EMA(C,30); E35:EMA(C,35); E40:EMA(C,40); E45:EMA(C,45); E50:EMA(C,50); E60:EMA(C,60)`,
    plots: [
      ...[3, 5, 8, 10, 12, 15].map((bars) => line(`e${bars}`, 'up')),
      ...[30, 35, 40, 45, 50, 60].map((bars) => line(`e${bars}`, 'down')),
    ],
    signals: linesCross('E15', 'E30'),
  },
  {
    id: 'median',
    label: ['Median', '中位數'],
    name: ['Moving median', '移動中位數'],
    reading: [
      'The middle close of the period, which one freak bar cannot move.',
      '週期內收市價的中位數，不受個別異常K線影響。',
    ],
    params: { period: 21 },
    formula: 'MEDIAN:MEDIAN(C,PERIOD)',
    signals: passes('C', 'MEDIAN'),
  },
]);
