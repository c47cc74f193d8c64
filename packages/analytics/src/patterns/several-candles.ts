import type { Pattern } from './declaration';

const RESTS_INSIDE =
  'LONG4 AND LONG AND REF(HHV(BODY,3),1)<0.6*BODY4 AND REF(HHV(TOP,3),1)<=H4 AND REF(LLV(FOOT,3),1)>=L4';

export const SEVERAL_CANDLES: Pattern[] = [
  {
    id: 'rising-three-methods',
    name: ['Rising three methods', '上升三部曲'],
    meaning: [
      'Three small bars rested inside a long rise, and then the rise went on.',
      '大陽燭後三根小K線在其範圍內整固，其後升勢延續。',
    ],
    direction: 'up',
    candles: 5,
    after: 'noFall',
    shape: `WHITE4 AND WHITE AND C1<C4 AND C>C4 AND ${RESTS_INSIDE}`,
  },
  {
    id: 'falling-three-methods',
    name: ['Falling three methods', '下跌三部曲'],
    meaning: [
      'Three small bars rested inside a long fall, and then the fall went on.',
      '大陰燭後三根小K線在其範圍內整固，其後跌勢延續。',
    ],
    direction: 'down',
    candles: 5,
    after: 'noRise',
    shape: `BLACK4 AND BLACK AND C1>C4 AND C<C4 AND ${RESTS_INSIDE}`,
  },
  {
    id: 'three-white-soldiers',
    name: ['Three white soldiers', '紅三兵（三白兵）'],
    meaning: [
      'Three solid rises in a row, each closing near its high. Buyers are in steady control.',
      '連續三根陽燭節節上升並收近高位，買方穩步控制局面。',
    ],
    direction: 'up',
    candles: 3,
    after: 'noRise',
    shape: 'EVERY(WHITE AND NOT(SMALL) AND WICK<=0.5*BODY,3) AND EVERY(C>C1 AND O>O1 AND O<=C1+0.1*USUAL,2)',
  },
  {
    id: 'three-black-crows',
    name: ['Three black crows', '三隻烏鴉'],
    meaning: [
      'Three solid falls in a row, each closing near its low. Sellers are in steady control.',
      '連續三根陰燭節節下跌並收近低位，賣方穩步控制局面。',
    ],
    direction: 'down',
    candles: 3,
    after: 'noFall',
    shape: 'EVERY(BLACK AND NOT(SMALL) AND TAIL<=0.5*BODY,3) AND EVERY(C<C1 AND O<O1 AND O>=C1-0.1*USUAL,2)',
  },
  {
    id: 'morning-star',
    name: ['Morning star', '早晨之星'],
    meaning: [
      'A long fall, a pause below it, then a strong rise. A classic bottom.',
      '大陰燭後在低位喘定，再以陽燭大幅回升，屬典型見底形態。',
    ],
    direction: 'up',
    candles: 3,
    after: 'fall',
    shape: 'BLACK2 AND LONG2 AND SMALL1 AND TOP1<=FOOT2 AND WHITE AND NOT(SMALL) AND C>MIDDLE2',
  },
  {
    id: 'evening-star',
    name: ['Evening star', '黃昏之星'],
    meaning: [
      'A long rise, a pause above it, then a strong fall. A classic top.',
      '大陽燭後在高位停頓，再以陰燭大幅回落，屬典型見頂形態。',
    ],
    direction: 'down',
    candles: 3,
    after: 'rise',
    shape: 'WHITE2 AND LONG2 AND SMALL1 AND FOOT1>=TOP2 AND BLACK AND NOT(SMALL) AND C<MIDDLE2',
  },
  {
    id: 'three-inside-up',
    name: ['Three inside up', '內困三紅'],
    meaning: [
      "A fall stalled inside its last long bar, and then the price closed above that bar's open.",
      '跌勢在大陰燭內止步，其後收市價升越該陰燭的開市價。',
    ],
    direction: 'up',
    candles: 3,
    after: 'fall',
    shape: 'BLACK2 AND LONG2 AND WHITE1 AND TOP1<TOP2 AND FOOT1>FOOT2 AND WHITE AND C>O2',
  },
  {
    id: 'three-inside-down',
    name: ['Three inside down', '內困三黑'],
    meaning: [
      "A rise stalled inside its last long bar, and then the price closed below that bar's open.",
      '升勢在大陽燭內止步，其後收市價跌破該陽燭的開市價。',
    ],
    direction: 'down',
    candles: 3,
    after: 'rise',
    shape: 'WHITE2 AND LONG2 AND BLACK1 AND TOP1<TOP2 AND FOOT1>FOOT2 AND BLACK AND C<O2',
  },
];
