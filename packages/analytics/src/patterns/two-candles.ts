import type { Pattern } from './declaration';

const ENGULFS = 'TOP>=TOP1 AND FOOT<=FOOT1 AND BODY>BODY1 AND NOT(SMALL)';
const INSIDE_BODY = 'LONG1 AND TOP<TOP1 AND FOOT>FOOT1 AND BODY<0.5*BODY1';

export const TWO_CANDLES: Pattern[] = [
  {
    id: 'bullish-engulfing',
    name: ['Bullish engulfing', '看漲吞噬（穿頭破腳）'],
    meaning: [
      'After a fall, a rising body swallowed the falling one before it. Buyers have taken over.',
      '跌勢中陽燭實體完全包住前一根陰燭，買方取得主導。',
    ],
    direction: 'up',
    candles: 2,
    after: 'fall',
    shape: `BLACK1 AND WHITE AND ${ENGULFS}`,
  },
  {
    id: 'bearish-engulfing',
    name: ['Bearish engulfing', '看跌吞噬（穿頭破腳）'],
    meaning: [
      'After a rise, a falling body swallowed the rising one before it. Sellers have taken over.',
      '升勢中陰燭實體完全包住前一根陽燭，賣方取得主導。',
    ],
    direction: 'down',
    candles: 2,
    after: 'rise',
    shape: `WHITE1 AND BLACK AND ${ENGULFS}`,
  },
  {
    id: 'bullish-doji-star',
    name: ['Bullish doji star', '底部十字星'],
    meaning: [
      'A long fall was followed by a lower bar that went nowhere. Selling may be spent.',
      '大陰燭後低開並收成十字，沽壓可能已經耗盡。',
    ],
    direction: 'up',
    candles: 2,
    after: 'fall',
    shape: 'BLACK1 AND LONG1 AND DOJI AND TOP<FOOT1',
  },
  {
    id: 'bearish-doji-star',
    name: ['Bearish doji star', '頂部十字星'],
    meaning: [
      'A long rise was followed by a higher bar that went nowhere. Buying may be spent.',
      '大陽燭後高開並收成十字，買盤可能後勁不繼。',
    ],
    direction: 'down',
    candles: 2,
    after: 'rise',
    shape: 'WHITE1 AND LONG1 AND DOJI AND FOOT>TOP1',
  },
  {
    id: 'piercing-line',
    name: ['Piercing line', '曙光初現'],
    meaning: [
      "The price opened lower, then won back more than half of the last bar's fall.",
      '股價低開後回升，收復前一根陰燭過半跌幅。',
    ],
    direction: 'up',
    candles: 2,
    after: 'fall',
    shape: 'BLACK1 AND LONG1 AND O<C1 AND C>MIDDLE1 AND C<O1',
  },
  {
    id: 'dark-cloud-cover',
    name: ['Dark cloud cover', '烏雲蓋頂'],
    meaning: [
      "The price opened higher, then gave up more than half of the last bar's rise.",
      '股價高開後回落，蒸發前一根陽燭過半升幅。',
    ],
    direction: 'down',
    candles: 2,
    after: 'rise',
    shape: 'WHITE1 AND LONG1 AND O>C1 AND C<MIDDLE1 AND C>O1',
  },
  {
    id: 'bullish-harami',
    name: ['Bullish harami', '底部身懷六甲'],
    meaning: [
      'A small body inside a long falling one. The fall has stalled.',
      '小實體藏於前一根大陰燭之內，跌勢暫止。',
    ],
    direction: 'up',
    candles: 2,
    after: 'fall',
    shape: `BLACK1 AND NOT(BLACK) AND ${INSIDE_BODY}`,
  },
  {
    id: 'bearish-harami',
    name: ['Bearish harami', '頂部身懷六甲'],
    meaning: ['A small body inside a long rising one. The rise has stalled.', '小實體藏於前一根大陽燭之內，升勢暫止。'],
    direction: 'down',
    candles: 2,
    after: 'rise',
    shape: `WHITE1 AND NOT(WHITE) AND ${INSIDE_BODY}`,
  },
  {
    id: 'tweezer-bottom',
    name: ['Tweezer bottom', '平底'],
    meaning: [
      'Two bars found buyers at the same low, and the second closed up.',
      '兩根K線在同一低位獲得承接，第二根更收陽燭。',
    ],
    direction: 'up',
    candles: 2,
    after: 'fall',
    shape: 'BLACK1 AND LONG1 AND WHITE AND NOT(SMALL) AND ABS(L-L1)<=0.03*USUAL',
  },
  {
    id: 'tweezer-top',
    name: ['Tweezer top', '平頂'],
    meaning: [
      'Two bars met sellers at the same high, and the second closed down.',
      '兩根K線在同一高位遇到沽壓，第二根更收陰燭。',
    ],
    direction: 'down',
    candles: 2,
    after: 'rise',
    shape: 'WHITE1 AND LONG1 AND BLACK AND NOT(SMALL) AND ABS(H-H1)<=0.03*USUAL',
  },
  {
    id: 'bullish-kicker',
    name: ['Bullish kicker', '向上反衝'],
    meaning: [
      'A long fall was answered by a gap over its open and a long rise. Opinion has changed sharply.',
      '大陰燭後裂口高開並收大陽燭，市場看法急轉向好。',
    ],
    direction: 'up',
    candles: 2,
    after: 'noRise',
    shape: 'BLACK1 AND LONG1 AND WHITE AND LONG AND O>O1',
  },
  {
    id: 'bearish-kicker',
    name: ['Bearish kicker', '向下反衝'],
    meaning: [
      'A long rise was answered by a gap under its open and a long fall. Opinion has changed sharply.',
      '大陽燭後裂口低開並收大陰燭，市場看法急轉向淡。',
    ],
    direction: 'down',
    candles: 2,
    after: 'noFall',
    shape: 'WHITE1 AND LONG1 AND BLACK AND LONG AND O<O1',
  },
];
