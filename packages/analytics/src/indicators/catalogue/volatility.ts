import { panels } from '../declaration';
import { dots, histogram } from '../plots';
import { bullAndBear, leavesZones, passes } from '../signal-rules';

export const VOLATILITY = panels('volatility', [
  {
    id: 'atr',
    name: ['Average true range', '平均真實波幅'],
    reading: [
      'How far the price usually moves in one bar, gaps included. Useful for placing stops.',
      '每根K線連裂口計的慣常波幅，可用來設定止蝕位。',
    ],
    params: { period: { default: 14, min: 1 } },
    formula: 'ATR:ATR(PERIOD)',
    unit: 'price',
  },
  {
    id: 'natr',
    name: ['Normalized average true range', '標準化真實波幅'],
    reading: [
      'ATR as a percentage of the price, to compare one stock with another.',
      'ATR 佔股價的百分比，方便比較不同股票。',
    ],
    params: { period: 14 },
    formula: 'NATR:100*ATR(PERIOD)/C',
    unit: 'percent',
  },
  {
    id: 'tr',
    name: ['True range', '真實波幅'],
    reading: [
      "Each bar's range, with any gap from the last close. Spikes mark news or panic.",
      '每根K線連同裂口的波幅，急升多因消息或恐慌。',
    ],
    formula: 'TR:TR',
    unit: 'price',
    plots: [histogram('tr', { tone: 'neutral' })],
  },
  {
    id: 'adr',
    name: ['Average bar range', '平均振幅'],
    reading: [
      'The usual distance from low to high in percent, leaving gaps out.',
      '最低至最高價的平均百分比幅度，不計裂口。',
    ],
    params: { period: 20 },
    formula: 'ADR:MA(PERCENT(H,L),PERIOD)',
    unit: 'percent',
  },
  {
    id: 'bbw',
    name: ['Bollinger bandwidth', '保力加通道寬度'],
    reading: [
      "The bands' width against their middle. A long low often ends in a breakout.",
      '通道寬度相對中軌的比例，長期偏低後常有突破。',
    ],
    params: { period: 20, width: 2 },
    formula: 'BBW:200*WIDTH*STDP(C,PERIOD)/MA(C,PERIOD)',
    unit: 'percent',
  },
  {
    id: 'percent-b',
    label: '%B',
    name: ['Bollinger %B', '保力加 %B'],
    reading: [
      'Where the close is in the bands: 1 at the upper and 0 at the lower.',
      '收市價在通道中的位置，1 為上軌，0 為下軌。',
    ],
    params: { period: 20, width: 2 },
    formula: 'PB:0.5+ZSCORE(C,PERIOD)/(2*WIDTH)',
    guides: [0, 1],
    signals: leavesZones('PB', 0, 1),
  },
  {
    id: 'squeeze',
    label: ['Squeeze', '擠壓'],
    name: ['Squeeze momentum', '擠壓動量'],
    reading: [
      'Dots show Bollinger Bands inside the Keltner channel. When they end, the bars give the direction.',
      '圓點表示保力加通道縮進肯特納通道，圓點消失時以柱的方向為準。',
    ],
    params: { period: 20, width: 1.5 },
    formula: `HIST:FORCAST(C-(MIDRANGE(PERIOD)+MA(C,PERIOD))/2,PERIOD);
      TIGHT:=2*STDP(C,PERIOD)<WIDTH*MA(TR,PERIOD); SQZ:IF(TIGHT,0,DRAWNULL)`,
    unit: 'price',
    plots: [histogram('hist'), dots('sqz', { tone: 'neutral' })],
    signals: bullAndBear(
      'FALLING(TIGHT) AND HIST>0',
      ['A squeeze ended with momentum up.', '擠壓結束，動量向上。'],
      'FALLING(TIGHT) AND HIST<0',
      ['A squeeze ended with momentum down.', '擠壓結束，動量向下。'],
    ),
  },
  {
    id: 'cvi',
    name: ['Chaikin volatility', '佳慶波幅指標'],
    reading: [
      'The change in the average range. A quick rise often comes near a top or a panic low.',
      '平均波幅的變化率，急升常見於頂部或恐慌低位。',
    ],
    params: { period: 10, lookback: 10 },
    formula: 'CVI:ROC(EMA(H-L,PERIOD),LOOKBACK)',
    unit: 'percent',
    guides: [0],
  },
  {
    id: 'mass',
    name: ['Mass index', '梅斯線'],
    reading: [
      'A rise above 27 and then a fall under 26.5 warns that the trend may reverse.',
      '升越 27 後再跌穿 26.5，預示趨勢可能逆轉。',
    ],
    params: { period: 25, smooth: 9 },
    formula: 'MASS:SUM(DIV(EMA(H-L,SMOOTH),EMA2(H-L,SMOOTH,SMOOTH),1),PERIOD)',
    guides: [26.5, 27],
  },
  {
    id: 'rvi',
    name: ['Relative volatility index', '相對波幅指數'],
    reading: ['Above 50, volatility is coming mostly on rising bars.', '高於 50 表示波動主要來自上升的K線。'],
    params: { period: 14, lookback: 10 },
    formula: 'SPREAD:=STDP(C,LOOKBACK); RVI:50+BALANCE(RMA(SPREAD*RISING(C),PERIOD),RMA(SPREAD*FALLING(C),PERIOD))/2',
    guides: [40, 60],
    signals: passes('RVI', 60, 40),
  },
  {
    id: 'range-ratio',
    label: 'TRR',
    name: ['Volatility ratio', '波幅比率'],
    reading: [
      "This bar's true range against the usual one. Above 2 is a wide-ranging bar.",
      '本期真實波幅與慣常波幅之比，高於 2 屬大波幅。',
    ],
    params: { period: 14 },
    formula: 'TRR:TR/REF(ATR(PERIOD),1)',
    unit: 'multiple',
    plots: [histogram('trr', { tone: 'neutral' })],
    guides: [2],
  },
  {
    id: 'vix-fix',
    label: 'WVF',
    name: ['Williams VIX fix', '威廉恐慌指標'],
    reading: [
      'How far the low is under the recent best close. Spikes show fear, often near a bottom.',
      '最低價距近期最高收市價的跌幅，急升反映恐慌，常見於底部。',
    ],
    params: { period: 22 },
    formula: 'WVF:-PERCENT(L,HHV(C,PERIOD)); UPPER:MA(WVF,20)+2*STDP(WVF,20)',
    unit: 'percent',
    plots: [histogram('wvf', { tone: 'neutral' })],
  },
]);
