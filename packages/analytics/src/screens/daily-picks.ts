import { formulaModel, type BuiltIn } from './model';

export const dailyPicks: BuiltIn = {
  id: 'daily-picks',
  name: ['Daily picks', '每日精選'],
  description: ['Quiet buying and tight ranges', '資金吸納、蓄勢突破、主力控盤'],
  models: [
    formulaModel({
      id: 'accumulation',
      name: ['Accumulation', '資金吸納'],
      rule: [
        'The price moved less than 5% in 20 days, while over 55% of the volume came on rising days and Chaikin money flow is above 0.1. Inferred from price and volume.',
        '股價 20 日內變動少於 5%，但逾 55% 成交來自上升日，蔡金資金流量高於 0.1。按價量推斷。',
      ],
      formula: `MOVE:ROC(C,20); BUYING:100*SUM(V*RISING(C),20)/SUM(V,20); STRENGTH:CMF(20);
        HIT:ABS(MOVE)<5 AND BUYING>55 AND STRENGTH>0.1;`,
      reason: [
        ['Only {move:change} in 20 days', '20 日僅 {move:change}'],
        ['yet {buying:percent} of the volume came on rising days', '但 {buying:percent} 成交來自上升日'],
      ],
    }),
    formulaModel({
      id: 'breakout-ready',
      name: ['Breakout-ready', '蓄勢突破'],
      rule: [
        'The close is above MA20 and at most 3% under the high of the 60 days before, and the last 10 closes lie within 6%.',
        '收市價高於 20 天線，距之前 60 日高位不多於 3%，近 10 日收市價上落不超過 6%。',
      ],
      formula: `PEAK:REF(HHV(H,60),1); GAP:-PERCENT(C,PEAK); SPREAD:PERCENT(HHV(C,10),LLV(C,10));
        STRENGTH:-GAP-SPREAD; HIT:BETWEEN(GAP,0,3) AND SPREAD<=6 AND C>MA(C,20);`,
      reason: [
        ['{gap:percent} under its 60-day high of {peak:price}', '距 60 日高位 {peak:price} 僅 {gap:percent}'],
        ['after 10 days within {spread:percent}', '近 10 日上落 {spread:percent}'],
      ],
    }),
    formulaModel({
      id: 'major-player',
      name: ['Major player (inferred)', '主力控盤（推斷）'],
      rule: [
        'Up over 10% in 60 days, above MA20 today and on at least 24 of the last 30 days, while 10-day volume is under 90% of the 60-day average: few holders are selling. Inferred from price and volume, not from holdings.',
        '60 日升逾 10%，當日及近 30 日中至少 24 日收於 20 天線之上，而 10 日平均成交量低於 60 日平均的 90%，顯示沽貨者少。按價量推斷，並非根據持股資料。',
      ],
      formula: `GAIN:ROC(C,60); HELD:COUNT(C>MA(C,20),30); ACTIVITY:100*MA(V,10)/MA(V,60); STRENGTH:-ACTIVITY;
        HIT:GAIN>10 AND HELD>=24 AND C>MA(C,20) AND RANGE(ACTIVITY,0,90);`,
      reason: [
        ['Inferred from price and volume: up {gain:percent} in 60 days', '按價量推斷：60 日升 {gain:percent}'],
        ['above MA20 on {held:number} of 30 days', '30 日中有 {held:number} 日企於 20 天線上'],
        ['on {activity:percent} of its usual volume', '成交僅為平日的 {activity:percent}'],
      ],
    }),
  ],
};
