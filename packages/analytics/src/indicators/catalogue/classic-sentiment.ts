import { panels } from '../declaration';
import { leavesZones, linesCross, passes } from '../signal-rules';

export const CLASSIC_SENTIMENT = panels('classics', [
  {
    id: 'psy',
    name: ['Psychological line', '心理線'],
    reading: [
      'The share of bars that rose. Above 75 is too hopeful and below 25 too gloomy.',
      '上升K線所佔的比例，高於 75 過份樂觀，低於 25 過份悲觀。',
    ],
    params: { period: 12, signal: 6 },
    formula: 'PSY:100*COUNT(RISING(C),PERIOD)/PERIOD; SIGNAL:MA(PSY,SIGNAL)',
    guides: [25, 75],
    signals: leavesZones('PSY', 25, 75),
  },
  {
    id: 'brar',
    name: ['Sentiment (BRAR)', '人氣意願指標'],
    reading: [
      'AR measures pushes from the open and BR from the last close. 100 is balance.',
      'AR 以開市價、BR 以前收市價衡量買賣氣勢，100 為均衡。',
    ],
    params: { period: 26 },
    formula: `BR:100*ODDS(SUM(MAX(H-PREVC,0),PERIOD),SUM(MAX(PREVC-L,0),PERIOD));
      AR:100*ODDS(SUM(H-O,PERIOD),SUM(O-L,PERIOD))`,
    guides: [100],
    signals: leavesZones('AR', 60, 150),
  },
  {
    id: 'cr',
    name: ['Energy (CR)', '能量指標'],
    reading: [
      "Pushes above and below the last bar's midpoint. Under 60 is washed out, and over 200 heated.",
      '以前一期中間價衡量好淡力量，低於 60 為超賣，高於 200 為過熱。',
    ],
    params: { period: 26 },
    formula: `CR:100*ODDS(SUM(MAX(H-REF(HL2,1),0),PERIOD),SUM(MAX(REF(HL2,1)-L,0),PERIOD));
      FAST:REF(MA(CR,10),5); SLOW:REF(MA(CR,20),9)`,
    guides: [100],
    signals: leavesZones('CR', 60, 200),
  },
  {
    id: 'vr',
    name: ['Volume variation ratio', '成交量變異率'],
    reading: [
      'Volume on rises over volume on falls. Under 70 is a low zone, and over 250 a heated one.',
      '上升與下跌成交量之比，低於 70 為低價區，高於 250 為過熱區。',
    ],
    params: { period: 26 },
    formula: 'EVEN:=SUM(V*(C=PREVC),PERIOD)/2; VR:100*ODDS(SUM(V*RISING(C),PERIOD)+EVEN,SUM(V*FALLING(C),PERIOD)+EVEN)',
    guides: [70, 250],
    signals: leavesZones('VR', 70, 250),
  },
  {
    id: 'adtm',
    name: ['Dynamic buying and selling', '動態買賣氣指標'],
    reading: [
      'Who follows through after the open, from −1 to 1. Beyond ±0.5 is stretched.',
      '衡量開市後買賣雙方的氣勢，介乎 −1 至 1，超出 ±0.5 屬過度。',
    ],
    params: { period: 23, signal: 8 },
    formula: `BUYING:=SUM(RISING(O)*MAX(H-O,CHANGE(O,1)),PERIOD); SELLING:=SUM(FALLING(O)*(O-L),PERIOD);
      ADTM:(BUYING-SELLING)/MAX(BUYING,SELLING); SIGNAL:MA(ADTM,SIGNAL)`,
    guides: [-0.5, 0.5],
    signals: leavesZones('ADTM', -0.5, 0.5),
  },
  {
    id: 'cys',
    name: ['Market profit and loss', '市場盈虧指標'],
    reading: [
      'The average gain of recent buyers, in percent. Deep losses often come before a rebound.',
      '近期買家的平均盈虧百分比，深度虧損後常有反彈。',
    ],
    params: { period: 13 },
    formula: 'CYS:PERCENT(C,EMA(C*V,PERIOD)/EMA(V,PERIOD))',
    unit: 'percent',
    guides: [0],
    signals: passes('CYS', 0),
  },
  {
    id: 'cyr',
    name: ['Market strength', '市場強弱指標'],
    reading: [
      "How fast holders' average cost is rising. The strongest stocks lead on it.",
      '持貨成本上升的速度，強勢股的數值較高。',
    ],
    params: { period: 13, signal: 5 },
    formula: 'CYR:ROC(EMA(C*V,PERIOD)/EMA(V,PERIOD),1); SIGNAL:MA(CYR,SIGNAL)',
    unit: 'percent',
    guides: [0],
    signals: linesCross('CYR', 'SIGNAL'),
  },
  {
    id: 'rccd',
    name: ['Rate-of-change convergence divergence', '異同離差變化率指數'],
    reading: [
      'A slow MACD of the long-term rate of change, for medium-term turns.',
      '以長期變化率計算的慢速 MACD，用於判斷中線轉勢。',
    ],
    params: { period: 59, fast: 21, slow: 28 },
    formula: 'RATE:=SMA(REF(ROC(C,PERIOD),2),PERIOD,1); DIF:MA(RATE,FAST)-MA(RATE,SLOW); RCCD:SMA(DIF,PERIOD,1)',
    guides: [0],
    signals: linesCross('DIF', 'RCCD'),
  },
]);
