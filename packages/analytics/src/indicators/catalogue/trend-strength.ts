import { panels } from '../declaration';
import { histogram, opposed } from '../plots';
import { bullAndBear, linesCross, passes } from '../signal-rules';

export const TREND_STRENGTH = panels('trend', [
  {
    id: 'adx',
    name: ['Average directional index', '平均趨向指數'],
    reading: [
      'Above 25 there is a trend. PDI over MDI says that it is up.',
      '高於 25 表示有趨勢，PDI 高於 MDI 則方向向上。',
    ],
    params: { period: 14 },
    formula: 'ADX:ADX(PERIOD); PDI:DI(PLUSDM,PERIOD); MDI:DI(MINUSDM,PERIOD)',
    plots: opposed('pdi', 'mdi'),
    guides: [25],
    signals: linesCross('PDI', 'MDI'),
  },
  {
    id: 'adxr',
    name: ['Average directional rating', '平均趨向評估指數'],
    reading: [
      'ADX averaged with its earlier self. Under 20, trend-following works poorly.',
      'ADX 與其較早數值的平均，低於 20 時不宜順勢操作。',
    ],
    params: { period: 14 },
    formula: 'ADXR:(ADX(PERIOD)+REF(ADX(PERIOD),PERIOD-1))/2',
    guides: [20],
  },
  {
    id: 'dx',
    name: ['Directional index', '趨向指數'],
    reading: ['How one-sided recent movement is, before ADX smooths it.', '近期走勢偏向一方的程度，即未經平滑的 ADX。'],
    params: { period: 14 },
    formula: 'DX:DX(PERIOD)',
    guides: [25],
  },
  {
    id: 'chop',
    name: ['Choppiness index', '震盪指數'],
    reading: [
      'Above 61.8 the market is going sideways, and under 38.2 it is trending.',
      '高於 61.8 為上落市，低於 38.2 為單邊市。',
    ],
    params: { period: 14 },
    formula:
      'CHOP:100*LN(MAX(DIV(SUM(TR,PERIOD),HHV(MAX(H,PREVC),PERIOD)-LLV(MIN(L,PREVC),PERIOD),PERIOD),1))/LN(PERIOD)',
    guides: [38.2, 61.8],
  },
  {
    id: 'vhf',
    name: ['Vertical horizontal filter', '十字過濾線'],
    reading: ['Rises as a trend forms, and falls as the price turns sideways.', '趨勢形成時上升，轉為橫行時下降。'],
    params: { period: 28 },
    formula: 'VHF:(HHV(C,PERIOD)-LLV(C,PERIOD))/SUM(ABS(C-PREVC),PERIOD)',
  },
  {
    id: 'er',
    name: ['Efficiency ratio', '效率比率'],
    reading: [
      '1 is a straight move, and 0 is movement that went nowhere.',
      '1 代表直線升跌，0 代表來回波動而原地踏步。',
    ],
    params: { period: 10 },
    formula: 'ER:EFFICIENCY(C,PERIOD)',
    guides: [0.3],
  },
  {
    id: 'ravi',
    name: ['Range action verification index', '區間運動辨識指數'],
    reading: [
      'The gap between a short and a long average. Above 3% there is a trend.',
      '短期與長期均線的差距，高於 3% 表示有趨勢。',
    ],
    params: { fast: 7, slow: 65 },
    formula: 'RAVI:ABS(PERCENT(MA(C,FAST),MA(C,SLOW)))',
    unit: 'percent',
    guides: [3],
  },
  {
    id: 'tii',
    name: ['Trend intensity index', '趨勢強度指數'],
    reading: [
      'The share of recent distance from the average that was above it. Over 80 or under 20 is a strong trend.',
      '近期偏離均線的幅度中位於均線之上的比例，高於 80 或低於 20 為強勢單邊。',
    ],
    params: { period: 60 },
    formula: 'AWAY:=C-MA(C,PERIOD); TII:50+50*SUM(AWAY,PERIOD/2)/SUM(ABS(AWAY),PERIOD/2)',
    guides: [20, 80],
    signals: passes('TII', 80, 20),
  },
  {
    id: 'pfe',
    name: ['Polarized fractal efficiency', '極化分形效率'],
    reading: [
      'Near 100 the price climbs in a straight line, and near −100 it falls in one. Moves are taken in percent.',
      '接近 100 為直線上升，接近 −100 為直線下跌，升跌以百分比計算。',
    ],
    params: { period: 10, smooth: 5 },
    formula:
      'NET:=ROC(C,PERIOD); PFE:EMA(100*SIGN(NET)*SQRT(NET*NET+PERIOD*PERIOD)/SUM(SQRT(RET*RET+1),PERIOD),SMOOTH)',
    guides: [-50, 50],
    signals: passes('PFE', 0),
  },
  {
    id: 'gator',
    label: ['Gator', '鱷魚震盪'],
    name: ['Gator oscillator', '鱷魚震盪指標'],
    reading: [
      "The gaps between the Alligator's lines. Both sides growing means a trend is under way.",
      '鱷魚線之間的距離，上下兩邊同時擴大表示趨勢展開。',
    ],
    formula: 'TEETH:=REF(RMA(HL2,8),5); UPPER:ABS(REF(RMA(HL2,13),8)-TEETH); LOWER:-ABS(TEETH-REF(RMA(HL2,5),3))',
    unit: 'price',
    plots: [histogram('upper'), histogram('lower')],
  },
  {
    id: 'trendscore',
    label: 'TS',
    name: ['Chande trend score', '錢德趨勢評分'],
    reading: [
      'Compares the close with those 11 to 20 bars ago, from −10 to 10.',
      '把收市價與 11 至 20 期前逐一比較，評分由 −10 至 10。',
    ],
    formula: `TS:SIGN(CHANGE(C,11))+SIGN(CHANGE(C,12))+SIGN(CHANGE(C,13))+SIGN(CHANGE(C,14))+SIGN(CHANGE(C,15))+
      SIGN(CHANGE(C,16))+SIGN(CHANGE(C,17))+SIGN(CHANGE(C,18))+SIGN(CHANGE(C,19))+SIGN(CHANGE(C,20))`,
    precision: 0,
    plots: [histogram('ts')],
    signals: passes('TS', 5, -5),
  },
  {
    id: 'alignment',
    label: ['Alignment', '均線排列'],
    name: ['Average alignment', '均線排列'],
    reading: [
      '4 when the close and its 5, 10, 20 and 60-bar averages stand in bullish order, and −4 in bearish order.',
      '收市價與 5、10、20、60 期均線呈多頭排列為 4，空頭排列為 −4。',
    ],
    formula: 'SCORE:SIGN(C-MA(C,5))+SIGN(MA(C,5)-MA(C,10))+SIGN(MA(C,10)-MA(C,20))+SIGN(MA(C,20)-MA(C,60))',
    precision: 0,
    plots: [histogram('score')],
    signals: bullAndBear(
      'BEGINS(SCORE=4)',
      ['The averages came into bullish order.', '均線形成多頭排列。'],
      'BEGINS(SCORE=-4)',
      ['The averages came into bearish order.', '均線形成空頭排列。'],
    ),
  },
]);
