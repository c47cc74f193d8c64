import { formulaModel, type BuiltIn } from './model';

export const breakout: BuiltIn = {
  id: 'breakout',
  name: ['Short-term breakout', '短線突破'],
  description: ['New 20-day highs on heavy volume', '放量升穿 20 日高位'],
  models: [
    formulaModel({
      id: 'breakout',
      name: ['Breakout', '突破'],
      rule: [
        "The close is above the high of the 20 days before and in the upper half of the day's range, on over 1.5× their average volume.",
        '收市價高於之前 20 日高位，並處於當日波幅的上半部，成交量超過該 20 日平均的 1.5 倍。',
      ],
      formula: 'PRICE:C; PEAK:REF(HHV(H,20),1); STRENGTH:VOLRATIO(20); HIT:C>PEAK AND C>=HL2 AND STRENGTH>1.5;',
      reason: [
        [
          'Closed at {price:price}, above its 20-day high of {peak:price}',
          '收報 {price:price}，升穿 20 日高位 {peak:price}',
        ],
        ['on {strength:multiple} its usual volume', '成交量為平日的 {strength:multiple}'],
      ],
    }),
  ],
};

export const bottomFishing: BuiltIn = {
  id: 'bottom-fishing',
  name: ['Bottom-fishing', '短線撈底'],
  description: ['A first rise after a deep fall', '大跌後初現回升'],
  models: [
    formulaModel({
      id: 'bottom-fishing',
      name: ['Bottom-fishing', '撈底'],
      rule: [
        'A 60-day low within the last five days, at least 15% under the 60-day high, then a day that closes up, above its open and in the upper half of its range.',
        '近五日內創 60 日新低，較 60 日高位跌至少 15%，而當日收市上升、高於開市價並處於波幅的上半部。',
      ],
      formula: `BOTTOM:LLV(L,5); STRENGTH:-PERCENT(BOTTOM,HHV(H,60)); BOUNCE:PERCENT(C,BOTTOM);
        HIT:BOTTOM=LLV(L,60) AND STRENGTH>=15 AND RISING(C) AND C>O AND C>=HL2;`,
      reason: [
        [
          'Fell {strength:percent} to a 60-day low of {bottom:price}',
          '累跌 {strength:percent} 至 60 日低位 {bottom:price}',
        ],
        ['then rose {bounce:percent}', '其後回升 {bounce:percent}'],
      ],
    }),
  ],
};
