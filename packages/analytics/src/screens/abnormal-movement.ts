import { certificates } from './certificates';
import { formulaModel, type BuiltIn } from './model';

export const abnormalMovement: BuiltIn = {
  id: 'abnormal-movement',
  name: ['Abnormal movement', '異動股'],
  description: ['Spikes, rebounds and CBBCs', '成交或股價異動、超賣反彈'],
  models: [
    formulaModel({
      id: 'unusual-volume',
      name: ['Volume', '成交異動'],
      rule: ['Volume is over 3× the average of the 20 days before.', '成交量超過之前 20 日平均的 3 倍。'],
      formula: 'TODAY:V; USUAL:REF(MA(V,20),1); STRENGTH:DIV(V,USUAL,DRAWNULL); HIT:V>3*USUAL;',
      reason: [
        ['Volume {today:volume} against a usual {usual:volume}', '成交量 {today:volume}，平日 {usual:volume}'],
        ['{strength:multiple} as much', '達 {strength:multiple}'],
      ],
    }),
    formulaModel({
      id: 'unusual-price',
      name: ['Price', '股價異動'],
      rule: [
        'The change, up or down, is over 3 standard deviations of the 20 daily changes before.',
        '升幅或跌幅超過之前 20 日每日升跌幅標準差的 3 倍。',
      ],
      formula: 'MOVE:RET; USUAL:REF(STD(RET,20),1); STRENGTH:DIV(ABS(MOVE),USUAL,DRAWNULL); HIT:ABS(MOVE)>3*USUAL;',
      reason: [
        ['Moved {move:change} against a usual ±{usual:percent}', '股價 {move:change}，平日波幅 ±{usual:percent}'],
      ],
    }),
    formulaModel({
      id: 'oversold-rebound',
      name: ['Oversold rebound', '超賣反彈'],
      rule: [
        "The close is above the previous day's high, and RSI(14) was below 30 on one of the five days before.",
        '之前五日內 RSI(14) 曾低於 30，而收市價高於上日最高價。',
      ],
      // BARSLAST, unlike a five-bar window, also serves a new listing that has fewer than five RSI values.
      formula: `LEVEL:=RSI(C,14); PRICE:C; PRIOR:REF(H,1); DIP:REF(VALUEWHEN(LEVEL<30,LEVEL),1);
        STRENGTH:PERCENT(C,PRIOR); HIT:REF(BARSLAST(LEVEL<30),1)<5 AND C>PRIOR;`,
      reason: [
        ['RSI fell to {dip:number}', 'RSI 曾跌至 {dip:number}'],
        [
          'then it closed at {price:price}, above the previous high of {prior:price}',
          '其後收報 {price:price}，高於上日高位 {prior:price}',
        ],
      ],
    }),
    certificates,
  ],
};
