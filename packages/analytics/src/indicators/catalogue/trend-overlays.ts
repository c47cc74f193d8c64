import { overlays } from '../declaration';
import { band, BY_TREND, dots, opposed, twoColour } from '../plots';
import { bullAndBear, flips, linesCross, passes, stopFlips } from '../signal-rules';

export const TREND_OVERLAYS = overlays('trend', [
  {
    id: 'sar',
    name: ['Parabolic SAR', '拋物線轉向指標'],
    reading: ['Dots below the price trail a rise, and dots above it a fall.', '圓點在股價下方為升勢，在上方為跌勢。'],
    params: { step: 0.02, limit: 0.2 },
    formula: 'GUARD:=PARABOLIC(H,L,STEP,LIMIT); SAR:ABS(GUARD); TREND:SIGN(GUARD)',
    plots: [dots('sar', BY_TREND)],
    signals: stopFlips,
  },
  {
    id: 'supertrend',
    label: ['Supertrend', '超級趨勢'],
    name: ['Supertrend', '超級趨勢線'],
    reading: [
      'A stop some ATRs from the price that only tightens, and changes side when the close breaks it.',
      '與股價相距數倍 ATR 且只會收緊的止蝕線，收市價穿越時轉向。',
    ],
    params: { atr: 10, width: 3 },
    formula: 'GUARD:=SUPERTREND(C,HL2-WIDTH*ATR(ATR),HL2+WIDTH*ATR(ATR)); STOP:ABS(GUARD); TREND:SIGN(GUARD)',
    plots: [twoColour('stop')],
    signals: stopFlips,
  },
  {
    id: 'chandelier',
    label: ['Chandelier', '吊燈'],
    name: ['Chandelier exit', '吊燈止蝕'],
    reading: [
      'Stops hung from the highest high for a long trade, and from the lowest low for a short one.',
      '好倉止蝕位由最高價向下計算，淡倉止蝕位由最低價向上計算。',
    ],
    params: { period: 22, width: 3 },
    formula: 'BULL:HHV(H,PERIOD)-WIDTH*ATR(PERIOD); BEAR:LLV(L,PERIOD)+WIDTH*ATR(PERIOD)',
    plots: opposed('bull', 'bear'),
    signals: passes('C', 'BEAR', 'BULL'),
  },
  {
    id: 'chande-kroll',
    label: 'CKS',
    name: ['Chande Kroll stop', '錢德克羅止蝕'],
    reading: [
      'The tightest recent stop for each side. A close above both lines is an uptrend.',
      '好淡雙方近期最緊的止蝕位，收市價高於兩線為升勢。',
    ],
    params: { atr: 10, width: 1, period: 9 },
    formula: 'BULL:HHV(HHV(H,ATR)-WIDTH*ATR(ATR),PERIOD); BEAR:LLV(LLV(L,ATR)+WIDTH*ATR(ATR),PERIOD)',
    plots: opposed('bull', 'bear'),
    signals: passes('C', 'BULL', 'BEAR'),
  },
  {
    id: 'trailing-stop',
    label: ['Trail', '追蹤止蝕'],
    name: ['Percent trailing stop', '百分比追蹤止蝕'],
    reading: [
      'Changes side when the close moves a set percentage against its best level.',
      '收市價由最佳水平逆向移動達指定百分比時轉向。',
    ],
    params: { percent: 8 },
    formula: 'GUARD:=WIDETRAIL(C,C*(1-PERCENT/100),C*(1+PERCENT/100)); STOP:ABS(GUARD); TREND:SIGN(GUARD)',
    plots: [dots('stop', BY_TREND)],
    signals: stopFlips,
  },
  {
    id: 'safezone',
    label: ['SafeZone', '安全區'],
    name: ['Elder SafeZone stops', '安全區止蝕'],
    reading: [
      'Stops set beyond the usual depth of moves against the trend.',
      '把止蝕位設於慣常逆勢幅度之外，避開市場雜訊。',
    ],
    params: { period: 10, width: 2.5 },
    formula: `DIP:=MAX(-CHANGE(L,1),0); POKE:=MAX(CHANGE(H,1),0);
      BULL:HHV(REF(L-WIDTH*SUM(DIP,PERIOD)/COUNT(DIP,PERIOD),1),3);
      BEAR:LLV(REF(H+WIDTH*SUM(POKE,PERIOD)/COUNT(POKE,PERIOD),1),3)`,
    plots: opposed('bull', 'bear'),
    signals: passes('C', 'BEAR', 'BULL'),
  },
  {
    id: 'hilo',
    label: 'HiLo',
    name: ['Gann HiLo activator', '江恩高低線'],
    reading: [
      'Follows the average low in a rise, and the average high in a fall.',
      '升勢時跟隨最低價均線，跌勢時跟隨最高價均線。',
    ],
    params: { period: 3 },
    formula:
      'HI:=MA(H,PERIOD); LO:=MA(L,PERIOD); WAY:=TOGGLE(C>REF(HI,1),C<REF(LO,1)); STOP:IF(WAY<0,HI,LO); TREND:WAY',
    plots: [twoColour('stop')],
    signals: stopFlips,
  },
  {
    id: 'ichimoku',
    label: ['Ichimoku', '一目'],
    name: ['Ichimoku cloud', '一目均衡表'],
    reading: [
      'Above the cloud is an uptrend and below it a downtrend. The lagging line is left out, as it is drawn into the past.',
      '股價在雲帶之上為升勢，之下為跌勢。遲行線須畫在過去，故不顯示。',
    ],
    params: { fast: 9, medium: 26, slow: 52 },
    formula:
      'FAST:MIDRANGE(FAST); BASE:=MIDRANGE(MEDIUM); A:REF((FAST+BASE)/2,MEDIUM); B:REF(MIDRANGE(SLOW),MEDIUM); SLOW:BASE',
    plots: [band('a', 'b')],
    signals: bullAndBear(
      'CROSS(C,MAX(A,B))',
      ['The close rose above the cloud.', '收市價升穿雲帶。'],
      'CROSS(MIN(A,B),C)',
      ['The close fell below the cloud.', '收市價跌穿雲帶。'],
    ),
  },
  {
    id: 'alligator',
    label: ['Alligator', '鱷魚'],
    name: ['Williams Alligator', '鱷魚線'],
    reading: [
      'Tangled lines mean no trend. When they spread in order, one has begun.',
      '三線糾纏表示沒有趨勢，依次張開表示趨勢展開。',
    ],
    formula: 'FAST:REF(RMA(HL2,5),3); MID:REF(RMA(HL2,8),5); SLOW:REF(RMA(HL2,13),8)',
    signals: linesCross('FAST', 'SLOW'),
  },
  {
    id: 'fractals',
    label: ['Fractals', '分形'],
    name: ['Williams fractals', '威廉分形'],
    reading: [
      'The last swing high and low. Each appears only once later bars have confirmed it.',
      '最近的波段高位及低位，須待其後的K線確認才會顯示。',
    ],
    params: { side: 2 },
    formula: 'UPPER:VALUEWHEN(SWINGHIGH(H,SIDE),REF(H,SIDE)); LOWER:VALUEWHEN(SWINGLOW(L,SIDE),REF(L,SIDE))',
    plots: [dots('upper', { tone: 'down' }), dots('lower', { tone: 'up' })],
    signals: bullAndBear(
      'SWINGLOW(L,SIDE)',
      ['Higher lows confirmed a swing low.', '其後低位上移，確認波段低位。'],
      'SWINGHIGH(H,SIDE)',
      ['Lower highs confirmed a swing high.', '其後高位下移，確認波段高位。'],
    ),
  },
  {
    id: 'impulse',
    label: ['Impulse', '脈衝'],
    name: ['Elder impulse system', '艾達脈衝系統'],
    reading: [
      'The line has the up colour when it and the MACD histogram both rise, and the down colour when both fall.',
      '均線與 MACD 柱同升時顯示升色，同跌時顯示跌色。',
    ],
    params: { period: 13 },
    formula: `MAIN:EMA(C,PERIOD); PUSH:=MACD(C,12,26)-EMA(MACD(C,12,26),9);
      TREND:(RISING(MAIN) AND RISING(PUSH))-(FALLING(MAIN) AND FALLING(PUSH))`,
    plots: [twoColour('main')],
    signals: flips(
      ['Trend and momentum now both rise.', '趨勢與動量轉為同時向上。'],
      ['Trend and momentum now both fall.', '趨勢與動量轉為同時向下。'],
      'TOGGLE(TREND>0,TREND<0)',
    ),
  },
]);
