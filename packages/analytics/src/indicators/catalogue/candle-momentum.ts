import { panels } from '../declaration';
import { histogram } from '../plots';
import { leavesZones, linesCross, passes } from '../signal-rules';

export const CANDLE_MOMENTUM = panels('momentum', [
  {
    id: 'bop',
    name: ['Balance of power', '均勢指標'],
    reading: ["How much of each bar's range its body took, and which way.", '每根K線的實體佔全幅的比例及方向。'],
    params: { period: 14 },
    formula: 'BOP:(C-O)/(H-L); AVERAGE:MA(BOP,PERIOD)',
    plots: [histogram('bop')],
    signals: passes('AVERAGE', 0),
  },
  {
    id: 'qstick',
    label: 'Qstick',
    name: ['Qstick', '量化陰陽燭'],
    reading: [
      'The average candle body. Above zero, rising candles outweigh falling ones.',
      'K線實體的平均值，正數表示陽燭佔優。',
    ],
    params: { period: 8 },
    formula: 'QSTICK:MA(C-O,PERIOD)',
    unit: 'price',
    plots: [histogram('qstick')],
    signals: passes('QSTICK', 0),
  },
  {
    id: 'imi',
    name: ['Intraday momentum index', '日內動量指數'],
    reading: [
      'An RSI of candle bodies. Above 70 is overbought and below 30 oversold.',
      '以K線實體計算的 RSI，高於 70 為超買，低於 30 為超賣。',
    ],
    params: { period: 14 },
    formula: 'IMI:50+50*SUM(C-O,PERIOD)/SUM(ABS(C-O),PERIOD)',
    guides: [30, 70],
    signals: leavesZones('IMI', 30, 70),
  },
  {
    id: 'rvgi',
    name: ['Relative vigour index', '相對活力指數'],
    reading: [
      'In a healthy rise, bars close above their opens. This measures by how much.',
      '健康的升勢中收市價多高於開市價，此指標量度其程度。',
    ],
    params: { period: 10 },
    formula: 'RVGI:SUM(SWMA(C-O),PERIOD)/SUM(SWMA(H-L),PERIOD); SIGNAL:SWMA(RVGI)',
    precision: 3,
    guides: [0],
    signals: linesCross('RVGI', 'SIGNAL'),
  },
  {
    id: 'ibs',
    name: ['Internal bar strength', 'K線內部強度'],
    reading: [
      'Where the close is in its own bar. Closes at the very low often bounce.',
      '收市價在該K線高低之間的位置，收於最低位附近後常有反彈。',
    ],
    params: { smooth: 3 },
    formula: 'IBS:MA(RSV(1),SMOOTH)',
    guides: [20, 80],
    signals: leavesZones('IBS', 20, 80),
  },
  {
    id: 'shadows',
    label: ['Shadows', '影線'],
    name: ['Shadow balance', '影線力量'],
    reading: [
      'Above zero, lower shadows outweigh upper ones: dips are being bought.',
      '正數表示下影線多於上影線，即低位有買盤承接。',
    ],
    params: { period: 14 },
    formula: 'SB:BALANCE(SUM(MIN(O,C)-L,PERIOD),SUM(H-MAX(O,C),PERIOD))',
    plots: [histogram('sb')],
  },
  {
    id: 'gaps',
    label: ['Gaps', '裂口'],
    name: ['Gap and session returns', '裂口與盤中回報'],
    reading: [
      "Splits the period's return into what came between bars and what came within them.",
      '把週期回報分為K線之間的裂口及盤中升跌兩部分。',
    ],
    params: { period: 20 },
    formula: 'GAP:SUM(PERCENT(O,PREVC),PERIOD); SESSION:SUM(PERCENT(C,O),PERIOD)',
    unit: 'percent',
    guides: [0],
  },
  {
    id: 'wad',
    name: ['Williams accumulation/distribution', '威廉多空力度線'],
    reading: [
      'Adds up the ground that each side won. A new price high without one here is suspect.',
      '累計好淡雙方取得的幅度，股價創新高而此線未能跟隨便要提防。',
    ],
    params: { signal: 30 },
    formula: 'WAD:SUM(RISING(C)*(C-MIN(L,PREVC))+FALLING(C)*(C-MAX(H,PREVC)),0); SIGNAL:MA(WAD,SIGNAL)',
    unit: 'price',
    signals: linesCross('WAD', 'SIGNAL'),
  },
  {
    id: 'streak',
    label: ['Streak', '連升跌'],
    name: ['Rising and falling streak', '連升連跌'],
    reading: ['How many bars in a row have closed higher, or lower.', '連續上升或下跌的K線數目。'],
    formula: 'RUN:STREAK(C,1)',
    precision: 0,
    plots: [histogram('run')],
  },
]);
