import type { Pattern } from './declaration';

const LONG_TAIL = 'WIDE AND TAIL>=2*BODY AND TAIL>=0.6*SPAN AND WICK<=0.15*SPAN';
const LONG_WICK = 'WIDE AND WICK>=2*BODY AND WICK>=0.6*SPAN AND TAIL<=0.15*SPAN';

export const ONE_CANDLE: Pattern[] = [
  {
    id: 'hammer',
    name: ['Hammer', '鎚頭'],
    meaning: [
      'After a fall, sellers drove the price to a new low and buyers took it all back. The fall may be ending.',
      '跌勢中股價再創新低後被買盤全數收復，跌勢可能見底。',
    ],
    direction: 'up',
    candles: 1,
    after: 'fall',
    shape: `${LONG_TAIL} AND L<L1`,
  },
  {
    id: 'hanging-man',
    name: ['Hanging man', '吊頸'],
    meaning: [
      'After a rise, heavy selling appeared within the bar. A lower close next would confirm a top.',
      '升勢中盤中出現大量沽盤，若下一根收低即確認見頂。',
    ],
    direction: 'down',
    candles: 1,
    after: 'rise',
    shape: `${LONG_TAIL} AND TOP>=TOP1`,
  },
  {
    id: 'inverted-hammer',
    name: ['Inverted hammer', '倒轉鎚頭'],
    meaning: [
      'After a fall, buyers tested much higher prices. A higher close next would confirm a low.',
      '跌勢中買盤一度大幅推高股價，若下一根收高即確認見底。',
    ],
    direction: 'up',
    candles: 1,
    after: 'fall',
    shape: `${LONG_WICK} AND FOOT<=FOOT1`,
  },
  {
    id: 'shooting-star',
    name: ['Shooting star', '射擊之星'],
    meaning: [
      'After a rise, a new high was sold straight back down. The rise may be ending.',
      '升勢中股價創新高後即被沽回，升勢可能見頂。',
    ],
    direction: 'down',
    candles: 1,
    after: 'rise',
    shape: `${LONG_WICK} AND H>H1`,
  },
  {
    id: 'long-legged-doji',
    name: ['Long-legged doji', '長腳十字'],
    meaning: [
      'Wide swings both ways ended where they began. The trend has lost its conviction.',
      '股價大幅上落後收回起點，原有趨勢出現猶豫。',
    ],
    direction: 'neutral',
    candles: 1,
    after: 'either',
    shape: 'DOJI AND SPAN>1.2*USUAL AND MIN(WICK,TAIL)>0.3*SPAN',
  },
  {
    id: 'bullish-marubozu',
    name: ['Bullish marubozu', '光頭光腳大陽燭'],
    meaning: [
      'Buyers led from the open to the close, which often starts a rise.',
      '買方由開市主導至收市，往往是升勢的開端。',
    ],
    direction: 'up',
    candles: 1,
    after: 'noRise',
    shape: 'WHITE AND BODY>1.3*USUAL AND BODY>=0.92*SPAN',
  },
  {
    id: 'bearish-marubozu',
    name: ['Bearish marubozu', '光頭光腳大陰燭'],
    meaning: [
      'Sellers led from the open to the close, which often starts a fall.',
      '賣方由開市主導至收市，往往是跌勢的開端。',
    ],
    direction: 'down',
    candles: 1,
    after: 'noFall',
    shape: 'BLACK AND BODY>1.3*USUAL AND BODY>=0.92*SPAN',
  },
];
