import { formulaModel, type BuiltIn } from './model';

export const mediumTerm: BuiltIn = {
  id: 'medium-term',
  name: ['Medium-term', '中線選股'],
  description: ['Firm bases and steady climbs', '底部穩固或量價穩步上升'],
  models: [
    formulaModel({
      id: 'bottom-support',
      name: ['Bottom support', '底部支撐'],
      rule: [
        'The 20-day low is between 2% below and 5% above the low of the 100 days before it, and the close is back above a rising MA10 and above MA20.',
        '近 20 日低位介乎之前 100 日低位之下 2% 至之上 5%，收市價重上 10 天及 20 天線，而且 10 天線向上。',
      ],
      formula: `SUPPORT:REF(LLV(L,100),20); TESTED:LLV(L,20); STRENGTH:PERCENT(C,TESTED);
        HIT:BETWEEN(PERCENT(TESTED,SUPPORT),-2,5) AND C>MA(C,20) AND C>MA(C,10) AND RISING(MA(C,10));`,
      reason: [
        [
          'Held at {tested:price} near its earlier low of {support:price}',
          '於 {tested:price} 守穩前低位 {support:price} 附近',
        ],
        ['and is up {strength:percent} since', '其後回升 {strength:percent}'],
      ],
    }),
    formulaModel({
      id: 'volume-price-rise',
      name: ['Volume-price rise', '量價齊升'],
      rule: [
        'Up 10–60% in 60 days, with the close above MA20 and MA20 above a rising MA60, on 20-day volume over 10% above that of the 40 days before.',
        '60 日升 10% 至 60%，收市價高於 20 天線，20 天線高於向上的 60 天線，近 20 日平均成交量較之前 40 日多逾 10%。',
      ],
      formula: `GAIN:ROC(C,60); GROWTH:PERCENT(MA(V,20),REF(MA(V,40),20)); STRENGTH:TRENDFIT(C,60);
        HIT:BETWEEN(GAIN,10,60) AND GROWTH>10 AND C>MA(C,20) AND MA(C,20)>MA(C,60);`,
      reason: [
        ['Up {gain:percent} in 60 days', '60 日升 {gain:percent}'],
        ['with average volume up {growth:percent}', '平均成交量增加 {growth:percent}'],
      ],
    }),
  ],
};
