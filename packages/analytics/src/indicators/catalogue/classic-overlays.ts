import { overlays } from '../declaration';
import { band, linePerPeriod, opposed } from '../plots';
import { breaksOut, bullAndBear, linesCross, passes } from '../signal-rules';

export const CLASSIC_OVERLAYS = overlays('classics', [
  {
    id: 'bbi',
    name: ['Bull and bear index', '多空指數'],
    reading: [
      "The mean of four averages. Above it is a bull's market, and below it a bear's.",
      '四條均線的平均值，股價在其上為多頭市場，在其下為空頭市場。',
    ],
    params: { period1: 3, period2: 6, period3: 12, period4: 24 },
    formula: 'BBI:(MA(C,PERIOD1)+MA(C,PERIOD2)+MA(C,PERIOD3)+MA(C,PERIOD4))/4',
    signals: passes('C', 'BBI'),
  },
  {
    id: 'bbiboll',
    name: ['BBI bands', '多空布林線'],
    reading: [
      'Bands around the bull and bear index. They pinch tightly before a new trend.',
      '圍繞多空指數的通道，新趨勢出現前會明顯收窄。',
    ],
    params: { period: 11, width: 6 },
    formula:
      'BASE:=(MA(C,3)+MA(C,6)+MA(C,12)+MA(C,24))/4; ROOM:=WIDTH*STD(BASE,PERIOD); UPPER:BASE+ROOM; LOWER:BASE-ROOM; MID:BASE',
    plots: [band()],
    signals: breaksOut,
  },
  {
    id: 'dkx',
    name: ['Bull and bear line', '多空線'],
    reading: [
      'A weighted average and its own average. Their crosses mark medium-term turns.',
      '加權均線及其平均線，兩者交叉標示中線轉勢。',
    ],
    params: { period: 20, signal: 10 },
    formula: 'DKX:WMA((3*C+O+H+L)/6,PERIOD); SIGNAL:MA(DKX,SIGNAL)',
    signals: linesCross('DKX', 'SIGNAL'),
  },
  {
    id: 'mike',
    name: ['MIKE support and resistance', '麥克支撐壓力'],
    reading: [
      'Weak, medium and strong resistance above the price, and the same three supports below.',
      '股價上方的初級、中級及強力阻力，以及下方對應的三級支持。',
    ],
    params: { period: 12 },
    formula:
      'HI:=HHV(H,PERIOD); LO:=LLV(L,PERIOD); R1:2*HLC3-LO; R2:HLC3+HI-LO; R3:2*HI-LO; S1:2*HLC3-HI; S2:HLC3-(HI-LO); S3:2*LO-HI',
    plots: [1, 2, 3].flatMap((rank) => opposed(`s${rank}`, `r${rank}`)),
  },
  {
    id: 'cdp',
    name: ['Contrarian levels (CDP)', '逆勢操作指標'],
    reading: [
      'Buy near NL and sell near NH in a range. Past AH or AL, go with the move.',
      '上落市中在 NL 附近買入、NH 附近沽出，越過 AH 或 AL 則應順勢。',
    ],
    formula: 'CDP:REF((H+L+2*C)/4,1); AH:CDP+REF(H-L,1); NH:2*CDP-REF(L,1); NL:2*CDP-REF(H,1); AL:CDP-REF(H-L,1)',
    signals: passes('C', 'AH', 'AL'),
  },
  {
    id: 'pbx',
    name: ['Waterfall lines', '瀑布線'],
    reading: [
      'Blended averages that bunch before a move, and fan out as it runs.',
      '多條複合均線，變盤前聚攏，趨勢展開時如瀑布般散開。',
    ],
    params: { period1: 4, period2: 6, period3: 9, period4: 13 },
    formula: [1, 2, 3, 4].map((n) => `PB${n}:(EMA(C,PERIOD${n})+MA(C,2*PERIOD${n})+MA(C,4*PERIOD${n}))/3;`).join(''),
    plots: linePerPeriod('pb', 4),
    signals: bullAndBear(
      'CROSS(PB1,PB4)',
      ['The fastest line crossed above the slowest.', '最快的線升穿最慢的線。'],
      'CROSS(PB4,PB1)',
      ['The fastest line crossed below the slowest.', '最快的線跌穿最慢的線。'],
    ),
  },
  {
    id: 'amv',
    name: ['Cost averages', '成本均線'],
    reading: [
      'What buyers paid on average over three periods. They act as support in a rise.',
      '三個週期內買家的平均成本，升勢中具支持作用。',
    ],
    params: { period1: 5, period2: 13, period3: 34 },
    formula: 'PAID:=(O+C)/2; AMV1:VWMA(PAID,PERIOD1); AMV2:VWMA(PAID,PERIOD2); AMV3:VWMA(PAID,PERIOD3)',
    plots: linePerPeriod('amv', 3),
  },
]);
