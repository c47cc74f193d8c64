import { overlays, panels } from '../declaration';
import { band, histogram, twoColour } from '../plots';
import { signal } from '../signal-rules';

/**
 * How far heavy bars have leant to one side (1 for buyers, −1 for sellers), counted for more the further the price
 * stands towards the other end of its range: buying near the lows, or selling near the highs.
 */
const pressure = (side: 1 | -1) => `
  WEIGHT:=MIN(V,3*MA(V,LOOKBACK));
  LEAN:=${side}*WMA(WEIGHT*(2*CLV+SIGN(C-PREVC))/3,PERIOD)/WMA(WEIGHT,PERIOD);
  DEPTH:=0.5-${side}*(MA(RSV(LOOKBACK),PERIOD)/100-0.5);
  SCORE:100*MA(CLAMP((LEAN+0.1)/0.35,0,1)*CLAMP((DEPTH-0.4)/0.35,0,1)*(SUM(V,PERIOD)>0),3)`;

const pressureParams = { period: { default: 15, min: 5, max: 60 }, lookback: { default: 60, min: 20 } };
const PRESSURE_BUILDS = 'CHANGE(TOGGLE(SCORE>60,SCORE<20),1)=2';

export const TIDEBELL_TOOLS = [
  ...overlays('tidebell', [
    {
      id: 'three-channel',
      label: ['Three Channels', '三通道'],
      name: ['Three-channel band', '三通道'],
      reading: [
        'Bands one and two ATRs either side of the average. A turn back from the outer band marks a short-term high or low.',
        '在均線上下一倍及兩倍 ATR 畫出通道，股價由外軌折返即為短線高位或低位。',
      ],
      params: { period: 20, atr: 14 },
      formula: `MID:EMA(C,PERIOD); UNIT:=ATR(ATR);
        UPPER:MID+UNIT; LOWER:MID-UNIT; TOP:MID+2*UNIT; BOTTOM:MID-2*UNIT;
        DIPPED:=TOGGLE(L<BOTTOM, C>BOTTOM AND C>REF(H,1) OR C>LOWER AND L>=BOTTOM);
        SPIKED:=TOGGLE(H>TOP, C<TOP AND C<REF(L,1) OR C<UPPER AND H<=TOP)`,
      plots: [band(), band('top', 'bottom')],
      signals: [
        signal(
          'buy',
          'FILTER(CHANGE(DIPPED,1)=-2 AND C<MID,5)',
          ['Short-term low', '短線低位'],
          [
            'After dipping under the outer lower band, the price has turned up and is still below the middle.',
            '股價跌穿外下軌後掉頭回升，仍低於中軌。',
          ],
        ),
        signal(
          'sell',
          'FILTER(CHANGE(SPIKED,1)=-2 AND C>MID,5)',
          ['Short-term high', '短線高位'],
          [
            'After rising over the outer upper band, the price has turned down and is still above the middle.',
            '股價升穿外上軌後掉頭回落，仍高於中軌。',
          ],
        ),
      ],
    },
    {
      id: 'two-colour',
      label: ['Two-colour', '雙色'],
      name: ['Two-colour buy/sell line', '雙色買賣線'],
      reading: [
        'Hold while the line has the up colour, and stand aside while it has the down colour. Small wobbles do not change it.',
        '升色時持貨，跌色時觀望。輕微波動不會令線轉色。',
      ],
      params: { fast: 6, slow: 18, width: { default: 0.3, max: 2 } },
      formula: `MAIN:EMA(HLC3,SLOW); GAP:=EMA(HLC3,FAST)-MAIN; MARGIN:=WIDTH*ATR(14);
        TREND:TOGGLE(GAP>MARGIN AND C>MAIN, GAP<-MARGIN AND C<MAIN)`,
      plots: [twoColour('main')],
      signals: [
        signal(
          'buy',
          'CHANGE(TREND,1)=2',
          ['Buy', '買入'],
          [
            'The fast average and the close have both moved clearly above the line.',
            '短期均線及收市價均明顯升越主線。',
          ],
        ),
        signal(
          'sell',
          'CHANGE(TREND,1)=-2',
          ['Sell', '賣出'],
          [
            'The fast average and the close have both moved clearly below the line.',
            '短期均線及收市價均明顯跌破主線。',
          ],
        ),
      ],
    },
  ]),
  ...panels('tidebell', [
    {
      id: 'accumulation',
      label: ['Accumulation', '吸籌'],
      name: ['Accumulation', '吸籌指標'],
      reading: [
        'High when heavy bars close strongly while the price is still low in its range. An estimate from price and volume.',
        '股價仍處低位而大成交的K線收得強，數值便會上升。此為按價量所作的估算。',
      ],
      precision: 0,
      params: pressureParams,
      formula: pressure(1),
      plots: [histogram('score', { tone: 'up' })],
      guides: [60],
      signals: [
        signal(
          'reversalUp',
          PRESSURE_BUILDS,
          ['Accumulating', '低位吸籌'],
          [
            'The score rose from under 20 to over 60: buyers seem to be taking up stock near the lows.',
            '評分由 20 以下升至 60 以上，低位似有買盤收集。',
          ],
        ),
      ],
    },
    {
      id: 'distribution',
      label: ['Distribution', '派發'],
      name: ['Distribution', '派發指標'],
      reading: [
        'High when heavy bars close weakly while the price is still high in its range. An estimate from price and volume.',
        '股價仍處高位而大成交的K線收得弱，數值便會上升。此為按價量所作的估算。',
      ],
      precision: 0,
      params: pressureParams,
      formula: pressure(-1),
      plots: [histogram('score', { tone: 'down' })],
      guides: [60],
      signals: [
        signal(
          'reversalDown',
          PRESSURE_BUILDS,
          ['Distributing', '高位派發'],
          [
            'The score rose from under 20 to over 60: holders seem to be selling near the highs.',
            '評分由 20 以下升至 60 以上，高位似有沽盤派貨。',
          ],
        ),
      ],
    },
  ]),
];
