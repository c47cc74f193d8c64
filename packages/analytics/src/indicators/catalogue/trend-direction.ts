import { panels } from '../declaration';
import { histogram, opposed } from '../plots';
import { bullAndBear, linesCross, passes } from '../signal-rules';

export const TREND_DIRECTION = panels('trend', [
  {
    id: 'aroon',
    label: ['Aroon', '阿隆'],
    name: ['Aroon', '阿隆指標'],
    reading: [
      'How recent the last high and low are. Up near 100 means fresh highs.',
      '反映最近的高位及低位有多新，上升線接近 100 表示剛創新高。',
    ],
    params: { period: 14 },
    formula: 'UP:100-100*HHVBARS(H,PERIOD+1)/PERIOD; DOWN:100-100*LLVBARS(L,PERIOD+1)/PERIOD; HIST:UP-DOWN',
    plots: [...opposed('up', 'down'), histogram('hist')],
    signals: linesCross('UP', 'DOWN'),
  },
  {
    id: 'dm',
    name: ['Directional movement', '動向值'],
    reading: [
      'How far highs have pushed up and lows have pushed down, in price.',
      '最高價向上及最低價向下推進的累計幅度。',
    ],
    params: { period: 14 },
    formula: 'PDM:WILDERSUM(PLUSDM,PERIOD); MDM:WILDERSUM(MINUSDM,PERIOD)',
    unit: 'price',
    plots: opposed('pdm', 'mdm'),
  },
  {
    id: 'vortex',
    label: 'VI',
    name: ['Vortex indicator', '渦旋指標'],
    reading: [
      'The upper line gives the trend, and the gap between them its strength.',
      '較高的一條線代表趨勢方向，兩線距離代表強度。',
    ],
    params: { period: 14 },
    formula: 'UP:SUM(ABS(H-REF(L,1)),PERIOD)/SUM(TR,PERIOD); DOWN:SUM(ABS(L-REF(H,1)),PERIOD)/SUM(TR,PERIOD)',
    plots: opposed('up', 'down'),
    guides: [1],
    signals: linesCross('UP', 'DOWN'),
  },
  {
    id: 'rwi',
    name: ['Random walk index', '隨機漫步指數'],
    reading: [
      'Above 1, the price has gone further that way than chance would take it.',
      '高於 1 表示該方向的升跌已超出隨機波動的範圍。',
    ],
    params: { period: 14 },
    formula: 'UP:RWI(H,L,TR,PERIOD); DOWN:RWI(-L,-H,TR,PERIOD)',
    plots: opposed('up', 'down'),
    guides: [1],
    signals: linesCross('UP', 'DOWN'),
  },
  {
    id: 'trix',
    name: ['Triple exponential rate of change', '三重指數平滑指標'],
    reading: [
      'The slope of a thrice-smoothed price, blind to short swings.',
      '三重平滑後股價的變動率，能濾走短期波動。',
    ],
    params: { period: 30, signal: 9 },
    formula: 'TRIX:ROC(EMA(EMA2(C,PERIOD,PERIOD),PERIOD),1); SIGNAL:MA(TRIX,SIGNAL)',
    precision: 3,
    guides: [0],
    signals: linesCross('TRIX', 'SIGNAL'),
  },
  {
    id: 'stc',
    name: ['Schaff trend cycle', '沙夫趨勢週期'],
    reading: [
      'MACD passed twice through a stochastic. It leaves 25 or 75 early in a new swing.',
      '把 MACD 作兩次隨機指標處理，新波段初期便會離開 25 或 75。',
    ],
    params: { fast: 23, slow: 50, period: 10 },
    formula: `ONCE:=SMA(STOCH(MACD(C,FAST,SLOW),PERIOD),2,1);
      STC:SMA(IF(HHV(ONCE,PERIOD)-LLV(ONCE,PERIOD)>0.001,STOCH(ONCE,PERIOD),ONCE),2,1)`,
    guides: [25, 75],
    signals: passes('STC', 25, 75),
  },
  {
    id: 'ttf',
    name: ['Trend trigger factor', '趨勢觸發因子'],
    reading: [
      "Compares this period's range with the last one's. Beyond ±100 is a trend.",
      '比較本段與上一段的高低區間，超出 ±100 即有趨勢。',
    ],
    params: { period: 15 },
    formula: 'HI:=HHV(H,PERIOD); LO:=LLV(L,PERIOD); TTF:2*BALANCE(HI-REF(LO,PERIOD),REF(HI,PERIOD)-LO)',
    guides: [-100, 100],
    signals: passes('TTF', 100, -100),
  },
  {
    id: 'dpo',
    name: ['Detrended price oscillator', '區間震盪線'],
    reading: [
      'The close less an earlier average, which shows the length of its swings.',
      '收市價減去較早的均線，用以觀察波段的長短。',
    ],
    params: { period: 20 },
    formula: 'DPO:C-REF(MA(C,PERIOD),PERIOD/2+1)',
    unit: 'price',
    guides: [0],
    signals: passes('DPO', 0),
  },
  {
    id: 'elder-ray',
    label: ['Elder ray', '艾達透視'],
    name: ['Elder ray', '艾達透視指標'],
    reading: [
      'How far buyers lift the high above the average, and sellers push the low below it.',
      '買方把高位推離均線及賣方把低位壓離均線的幅度。',
    ],
    params: { period: 13 },
    formula: 'BULL:H-EMA(C,PERIOD); BEAR:L-EMA(C,PERIOD)',
    unit: 'price',
    plots: opposed('bull', 'bear'),
    guides: [0],
  },
  {
    id: 'td-setup',
    label: ['Nine', '九轉'],
    name: ['Nine-bar setup count', '神奇九轉'],
    reading: [
      'Counts closes in a row above or below the close four bars before. Nine often marks exhaustion.',
      '計算連續高於或低於四期前收市價的次數，數到九常見力竭。',
    ],
    formula: 'TD:STREAK(C,4)',
    precision: 0,
    plots: [histogram('td')],
    guides: [-9, 9],
    signals: bullAndBear('TD=-9', ['A falling count reached nine.', '下跌計數到達九。'], 'TD=9', [
      'A rising count reached nine.',
      '上升計數到達九。',
    ]),
  },
  {
    id: 'cycle-period',
    label: ['Cycle', '主導週期'],
    name: ['Dominant cycle period', '主導週期'],
    reading: [
      "The length in bars of the strongest swing. Half of it suits an oscillator's period.",
      '目前最明顯波段的長度，其一半適合用作擺動指標的週期。',
    ],
    formula: 'DCP:SKIP(SMA(CYCLEPERIOD(WMA(C,4)),100,33),29)',
    precision: 1,
  },
  {
    id: 'bandpass',
    label: 'BP',
    name: ['Ehlers band-pass filter', '帶通濾波指標'],
    reading: [
      'Keeps only swings of about this period. Its peaks and troughs time that cycle.',
      '只保留接近所選週期的波動，其峰谷即該週期的高低點。',
    ],
    params: { period: { default: 20, min: 6 } },
    formula:
      'G:=1/COS(0.6*PI/PERIOD); A:=G-SQRT(G*G-1); BP:SKIP(RECUR((1-A)/2*CHANGE(C,2),COS(2*PI/PERIOD)*(1+A),-A),2*PERIOD)',
    unit: 'price',
    guides: [0],
    signals: passes('BP', 0),
  },
  {
    id: 'roofing',
    label: 'ROOF',
    name: ['Ehlers roofing filter', '屋頂濾波指標'],
    reading: [
      'The price without its noise or its long trend, leaving the tradable swings.',
      '同時濾走雜訊及長期趨勢，只留下可操作的波段。',
    ],
    params: { slow: { default: 48, min: 10 }, fast: { default: 10, min: 3 } },
    formula: `W:=SQRT(2)*PI/SLOW; K:=(1-SIN(W))/COS(W);
      ROOF:SKIP(SUPERSMOOTH(POW((1+K)/2,2)*CHANGE(CHANGE(RECUR(C,2*K,-K*K),1),1),FAST),SLOW)`,
    unit: 'price',
    guides: [0],
    signals: passes('ROOF', 0),
  },
]);
