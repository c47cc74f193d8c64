import { overlays } from '../declaration';
import { linesCross, passes } from '../signal-rules';

export const ADAPTIVE_AVERAGES = overlays('averages', [
  {
    id: 'kama',
    name: ['Kaufman adaptive moving average', '考夫曼自適應均線'],
    reading: [
      'Follows a clean trend closely, and goes flat in a choppy market.',
      '單邊市時緊貼股價，上落市時轉為平坦。',
    ],
    params: { period: 30 },
    formula: 'SPEED:=EFFICIENCY(C,PERIOD)*(2/3-2/31)+2/31; KAMA:ADAPT(C,SPEED*SPEED,PREVC)',
    signals: passes('C', 'KAMA'),
  },
  {
    id: 'vidya',
    name: ['Variable index dynamic average', '可變指數動態均線'],
    reading: ['An EMA that moves only as fast as momentum is one-sided.', '動量越偏向一方，均線移動得越快。'],
    params: { period: 12, lookback: 9 },
    formula: 'VIDYA:DMA(C,2/(PERIOD+1)*EFFICIENCY(C,LOOKBACK))',
    signals: passes('C', 'VIDYA'),
  },
  {
    id: 'frama',
    name: ['Fractal adaptive moving average', '分形自適應均線'],
    reading: ['Holds still through congestion, then jumps to follow a breakout.', '整固時幾乎不動，突破後迅速跟上。'],
    params: { period: { default: 16, min: 4 } },
    formula: `N:=FLOOR(PERIOD/2); HALF:=HHV(H,N)-LLV(L,N); WHOLE:=HHV(H,2*N)-LLV(L,2*N);
      FRAMA:DMA(HL2,POW(MAX((HALF+REF(HALF,N))/WHOLE,1),-4.6/LN(2)))`,
    signals: passes('C', 'FRAMA'),
  },
  {
    id: 'mama',
    name: ['MESA adaptive moving average', 'MESA 自適應均線'],
    reading: [
      "Steps with the market's cycle. MAMA above FAMA is an uptrend.",
      '按市場週期分段跟隨股價，MAMA 高於 FAMA 為升勢。',
    ],
    params: { limit: 0.5, step: 0.05 },
    formula: `SPEED:=MAX(LIMIT/MAX(-CHANGE(CYCLEPHASE(WMA(HL2,4)),1),1),STEP); LEADER:=DMA(HL2,SPEED);
      MAMA:SKIP(LEADER,28); FAMA:SKIP(DMA(LEADER,SPEED/2),28)`,
    signals: linesCross('MAMA', 'FAMA'),
  },
  {
    id: 'ht-trendline',
    label: 'HT',
    name: ['Hilbert trendline', '希爾伯特趨勢線'],
    reading: [
      'Averages over exactly one market cycle, which cancels that cycle out.',
      '以剛好一個市場週期取平均，從而抵銷週期波動。',
    ],
    formula: 'CYCLE:=SMA(CYCLEPERIOD(SKIP(WMA(C,4),34)),100,33); HT:SKIP(WMA(MA(C,ROUND(CYCLE)),4),23)',
    signals: passes('C', 'HT'),
  },
  {
    id: 'mcginley',
    label: 'MD',
    name: ['McGinley dynamic', '麥金利動態均線'],
    reading: [
      'Speeds up in falls and slows in rises, so it is whipsawed less.',
      '跌市加快、升市放慢，較少出現反覆穿越。',
    ],
    params: { period: 14 },
    formula: 'MD:SKIP(MCGINLEY(C,PERIOD),PERIOD)',
    signals: passes('C', 'MD'),
  },
  {
    id: 'evwma',
    name: ['Elastic volume-weighted average', '彈性成交量加權均線'],
    reading: [
      "Moves towards the price only as fast as shares change hands, like holders' average cost.",
      '按換手速度向股價靠攏，近似持貨者的平均成本。',
    ],
    params: { period: 20 },
    formula: 'EVWMA:DMA(C,V/SUM(V,PERIOD))',
    signals: passes('C', 'EVWMA'),
  },
  {
    id: 'dsma',
    name: ['Deviation-scaled moving average', '偏差調整均線'],
    reading: [
      'Speeds up when a move is large for this stock, and ignores the rest.',
      '升跌幅相對異常時加快跟隨，其餘時間保持平穩。',
    ],
    params: { period: { default: 40, min: 6 } },
    formula: 'MOVE:=SUPERSMOOTH(CHANGE(C,2),PERIOD/2); DSMA:DMA(C,5/PERIOD*ABS(MOVE)/SQRT(ABS(MA(MOVE*MOVE,PERIOD))))',
    signals: passes('C', 'DSMA'),
  },
]);
