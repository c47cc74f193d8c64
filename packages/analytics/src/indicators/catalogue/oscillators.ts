import { panels } from '../declaration';
import { histogram } from '../plots';
import { leavesZones, linesCross, passes } from '../signal-rules';

export const OSCILLATORS = panels('momentum', [
  {
    id: 'macd',
    name: ['Moving average convergence divergence', '移動平均匯聚背馳指標'],
    reading: [
      'DIF above DEA shows momentum building, and both above zero an uptrend.',
      'DIF 高於 DEA 表示動力增強，兩線同在零軸之上為升勢。',
    ],
    params: { fast: 12, slow: 26, signal: 9 },
    formula: 'GAP:=MACD(C,FAST,SLOW); DIF:SKIP(GAP,SIGNAL-1); DEA:EMA(GAP,SIGNAL); HIST:DIF-DEA',
    precision: 3,
    plots: [histogram('hist')],
    guides: [0],
    signals: linesCross('DIF', 'DEA'),
  },
  {
    id: 'rsi',
    name: ['Relative strength index', '相對強弱指數'],
    reading: ['Above 70 is overbought and below 30 oversold.', '高於 70 為超買，低於 30 為超賣。'],
    params: { period: 14 },
    formula: 'RSI:RSI(C,PERIOD)',
    guides: [30, 70],
    signals: leavesZones('RSI', 30, 70),
  },
  {
    id: 'cci',
    name: ['Commodity channel index', '順勢指標'],
    reading: ['Beyond ±100, the price is unusually far from its average.', '超出 ±100 表示股價異常偏離平均水平。'],
    params: { period: 14 },
    formula: 'CCI:CCI(HLC3,PERIOD)',
    guides: [-100, 100],
    signals: leavesZones('CCI', -100, 100),
  },
  {
    id: 'cmo',
    name: ['Chande momentum oscillator', '錢德動量擺動指標'],
    reading: [
      'The net move as a share of all movement. Beyond ±50 is stretched.',
      '淨升跌佔總波動的比例，超出 ±50 屬過度。',
    ],
    params: { period: 14 },
    formula: 'CMO:100*CHANGE(C,PERIOD)/SUM(ABS(C-PREVC),PERIOD)',
    guides: [-50, 50],
    signals: leavesZones('CMO', -50, 50),
  },
  {
    id: 'ultosc',
    label: 'UO',
    name: ['Ultimate oscillator', '終極擺動指標'],
    reading: [
      'Buying pressure over three periods at once. Above 70 is overbought and below 30 oversold.',
      '綜合三個週期的買盤力量，高於 70 為超買，低於 30 為超賣。',
    ],
    params: { fast: 7, medium: 14, slow: 28 },
    formula: `BUYING:=C-MIN(L,PREVC); A:=DIV(SUM(BUYING,FAST),SUM(TR,FAST),0.5);
      B:=DIV(SUM(BUYING,MEDIUM),SUM(TR,MEDIUM),0.5); UO:100*(4*A+2*B+DIV(SUM(BUYING,SLOW),SUM(TR,SLOW),0.5))/7`,
    guides: [30, 70],
    signals: leavesZones('UO', 30, 70),
  },
  {
    id: 'tsi',
    name: ['True strength index', '真實強度指數'],
    reading: [
      'Twice-smoothed momentum from −100 to 100. Its side of zero gives the trend.',
      '經雙重平滑的動量，介乎 −100 至 100，正負代表趨勢方向。',
    ],
    params: { slow: 25, fast: 13, signal: 7 },
    formula: 'TSI:100*EMA2(C-PREVC,SLOW,FAST)/EMA2(ABS(C-PREVC),SLOW,FAST); SIGNAL:EMA(TSI,SIGNAL)',
    guides: [0],
    signals: linesCross('TSI', 'SIGNAL'),
  },
  {
    id: 'rmi',
    name: ['Relative momentum index', '相對動量指數'],
    reading: [
      'An RSI of moves over several bars, which swings more cleanly between 30 and 70.',
      '以多根K線的升跌計算 RSI，在 30 與 70 之間的擺動更清晰。',
    ],
    params: { period: 20, shift: 5 },
    formula: 'MOVE:=CHANGE(C,SHIFT); RMI:50+50*RMA(MOVE,PERIOD)/RMA(ABS(MOVE),PERIOD)',
    guides: [30, 70],
    signals: leavesZones('RMI', 30, 70),
  },
  {
    id: 'crsi',
    name: ['Connors RSI', '康納斯 RSI'],
    reading: [
      'Blends a short RSI, the run of rises or falls, and the size of the last move. Extremes are 10 and 90.',
      '結合短期 RSI、連升連跌及最新升跌幅，10 及 90 為極端水平。',
    ],
    params: { period: 3, fast: 2, lookback: 100 },
    formula: `RUN:=BARSLASTCOUNT(RISING(C))-BARSLASTCOUNT(FALLING(C));
      CRSI:(RSI(C,PERIOD)+RSI(RUN,FAST)+PERCENTRANK(RET,LOOKBACK))/3`,
    guides: [10, 90],
    signals: leavesZones('CRSI', 10, 90),
  },
  {
    id: 'ift-rsi',
    label: 'IFT',
    name: ['Inverse Fisher RSI', '反費雪轉換 RSI'],
    reading: ['Pushes RSI towards −1 or 1, so that its turns are plain.', '把 RSI 推向 −1 或 1，令轉向一目了然。'],
    params: { period: 5, smooth: 9 },
    formula: 'E:=EXP(0.2*WMA(RSI(C,PERIOD)-50,SMOOTH)); IFT:(E-1)/(E+1)',
    guides: [-0.5, 0.5],
    signals: leavesZones('IFT', -0.5, 0.5),
  },
  {
    id: 'qqe',
    name: ['Quantitative qualitative estimation', 'QQE 指標'],
    reading: [
      'A smoothed RSI with a trailing level. Momentum is up while it stays above that level.',
      '平滑 RSI 配上追蹤線，企於追蹤線之上表示動力向上。',
    ],
    params: { period: 14, smooth: 5, width: 4.236 },
    formula: `QQE:EMA(RSI(C,PERIOD),SMOOTH); ROOM:=WIDTH*EMA2(ABS(CHANGE(QQE,1)),2*PERIOD-1,2*PERIOD-1);
      SLOW:ABS(TRAIL(QQE,QQE-ROOM,QQE+ROOM))`,
    guides: [50],
    signals: linesCross('QQE', 'SLOW'),
  },
  {
    id: 'dosc',
    name: ['Derivative oscillator', '衍生擺動指標'],
    reading: [
      'A twice-smoothed RSI less its own average. Bars above zero show momentum rising.',
      '雙重平滑 RSI 與其均線之差，柱在零軸之上表示動力上升。',
    ],
    params: { period: 14, signal: 9 },
    formula: 'SMOOTHED:=EMA2(RSI(C,PERIOD),5,3); DOSC:SMOOTHED-MA(SMOOTHED,SIGNAL)',
    plots: [histogram('dosc')],
    signals: passes('DOSC', 0),
  },
  {
    id: 'wavetrend',
    label: 'WT',
    name: ['WaveTrend oscillator', '波浪趨勢指標'],
    reading: ['Crosses of its two lines count most beyond ±60.', '兩線在 ±60 以外交叉時最值得留意。'],
    params: { fast: 10, slow: 21 },
    formula: 'AWAY:=HLC3-EMA(HLC3,FAST); WT:EMA(AWAY/(0.015*EMA(ABS(AWAY),FAST)),SLOW); SIGNAL:MA(WT,4)',
    guides: [-60, 60],
    signals: linesCross('WT', 'SIGNAL'),
  },
]);
