import type { Bilingual, FactorGroup } from '@tidebell/shared';

/** `change` is a signed percentage, and `millions` an amount of the market's currency. */
type FactorUnit = 'change' | 'percent' | 'multiple' | 'number' | 'millions';

export interface Factor {
  id: string;
  group: FactorGroup;
  name: Bilingual;
  unit: FactorUnit;
  /** In the formula language, where the index is the market's average stock. */
  formula: string;
  /** The formula reads this signed turnover as `V`. */
  flow?: 'net' | 'main';
  /** Which way a fundamental counts until its weight can be learned. */
  presumed?: 1 | -1;
}

const inGroup =
  (group: FactorGroup, usual: Partial<Factor> = {}) =>
  (id: string, name: Bilingual, unit: FactorUnit, formula: string, more: Partial<Factor> = {}): Factor => ({
    id,
    group,
    name,
    unit,
    formula,
    ...usual,
    ...more,
  });
const technical = inGroup('technical');
const flow = inGroup('capitalFlow');
const fundamental = inGroup('fundamental', { presumed: 1 });

/** Trading days in a year, rounded down so that a year of Hong Kong's holidays still fills a window. */
export const YEAR_BARS = 240;

/** Series that several formulas read. Beta is written with running means, which cost far less than BETAEX over a year. */
export const COMMON_TERMS = `
  Y:=${YEAR_BARS};
  NIGHT:=100*LN(O/PREVC);
  SESSION:=100*LN(C/O);
  SENSITIVITY:=(MA(RET*INDEXRET,Y)-MA(RET,Y)*MA(INDEXRET,Y))/VARP(INDEXRET,Y);`;

export const FACTORS: readonly Factor[] = [
  technical('return1', ["Last day's move", '單日升跌'], 'change', 'RET'),
  technical('return3', ['3-day return', '3日回報'], 'change', 'ROC(C,3)'),
  technical('return5', ['5-day return', '5日回報'], 'change', 'ROC(C,5)'),
  technical('return20', ['20-day return', '20日回報'], 'change', 'ROC(C,20)'),
  technical('return60', ['60-day return', '60日回報'], 'change', 'ROC(C,60)'),
  technical('momentum', ['12-month momentum', '12個月動量'], 'change', 'REF(ROC(C,Y-20),20)'),
  technical(
    'ownMomentum',
    ['Momentum apart from the market', '撇除大市後的動量'],
    'number',
    '(REF(SUM(100*LOGRET,Y-20),20)-SENSITIVITY*REF(SUM(INDEXRET,Y-20),20))/(STDP(RET,Y)*SQRT(Y))',
  ),
  technical(
    'steadyGain',
    ['Typical daily gain over the market', '日常跑贏大市幅度'],
    'change',
    'EMA(CLAMP(100*LOGRET-INDEXRET,-2,2),Y)',
  ),
  technical('yearHigh', ['Distance from the 1-year high', '距一年高位'], 'change', 'PERCENT(C,HHV(H,Y))'),
  technical('yearLow', ['Rise from the 1-year low', '較一年低位升幅'], 'change', 'PERCENT(C,LLV(L,Y))'),
  technical('weekHigh', ['Distance from the 5-day high', '距5日高位'], 'change', 'PERCENT(C,HHV(H,5))'),
  technical('average20', ['Distance from MA20', '偏離20日均線'], 'change', 'PERCENT(C,MA(C,20))'),
  technical('rsi', ['RSI(14)', 'RSI(14)'], 'number', 'RSI(C,14)'),
  technical('range', ['Average daily range', '平均每日波幅'], 'percent', 'MA(PERCENT(H,L),20)'),
  technical('volatility', ['1-year volatility', '一年波動率'], 'percent', 'STDP(RET,Y)*SQRT(Y)'),
  technical('largestGain', ["The month's largest gain", '月內最大單日升幅'], 'change', 'HHV(RET,20)'),
  technical('beta', ['Sensitivity to the market', '對大市的敏感度'], 'number', 'SENSITIVITY'),
  technical('night5', ['Opening gaps over 5 days', '5日開市裂口合計'], 'change', 'SUM(NIGHT,5)'),
  technical('night20', ['Opening gaps over 20 days', '20日開市裂口合計'], 'change', 'SUM(NIGHT,20)'),
  technical('nightYear', ['Average opening gap over a year', '一年平均開市裂口'], 'change', 'MA(NIGHT,Y)'),
  technical('session1', ["Last day's open to close", '單日開市至收市升跌'], 'change', 'PERCENT(C,O)'),
  technical('session5', ['Open to close over 5 days', '5日開市至收市合計'], 'change', 'SUM(SESSION,5)'),
  technical(
    'sessionYear',
    ['Typical open to close over a year', '一年日常開市至收市升跌'],
    'change',
    'EMA(CLAMP(SESSION,-2,2),Y)',
  ),
  technical(
    'fadedOpens',
    ['Days that opened higher and then fell', '高開低走的日子比例'],
    'percent',
    '100*MA(O>PREVC AND C<O,60)',
  ),

  flow('inflow5', ['5-day net inflow to turnover', '5日淨流入佔成交額'], 'change', '100*SUM(V,5)/SUM(AMO,5)', {
    flow: 'net',
  }),
  flow('inflow20', ['20-day net inflow to turnover', '20日淨流入佔成交額'], 'change', '100*SUM(V,20)/SUM(AMO,20)', {
    flow: 'net',
  }),
  flow(
    'mainInflow',
    ['5-day net inflow of large orders', '5日大單淨流入佔成交額'],
    'change',
    '100*SUM(V,5)/SUM(AMO,5)',
    { flow: 'main' },
  ),
  flow(
    'signedVolume',
    ['Up-day less down-day volume', '升市日減跌市日成交量'],
    'change',
    '100*SUM(V*SIGN(RET),20)/SUM(V,20)',
  ),
  flow('surge1', ["Last day's volume against usual", '單日量比'], 'multiple', 'VOLRATIO(20)'),
  flow('surge5', ['5-day volume against usual', '5日量比'], 'multiple', 'MA(V,5)/MA(V,60)'),
  flow(
    'averageCost',
    ["Distance from 5-day buyers' average cost", '偏離5日平均成交價'],
    'change',
    'PERCENT(C,VWMA(HLC3,5))',
  ),
  flow('priceVolume', ['Price and volume moving together', '量價相關度'], 'number', 'RELATE(H,V,10)'),
  flow('turnover', ['Average daily turnover', '平均每日成交額'], 'millions', 'MA(AMO,60)/1000000'),

  // Price ratios are turned over, so that a loss ranks below the dearest profit.
  fundamental('earningsYield', ['Earnings yield', '盈利收益率'], 'percent', '100/PE'),
  fundamental('bookYield', ['Book value to price', '賬面值對股價'], 'multiple', '1/PB'),
  fundamental('salesYield', ['Sales to price', '收入對市值'], 'multiple', '1/PS'),
  fundamental('roe', ['Return on equity', '股本回報率'], 'percent', 'ROE'),
  fundamental('netMargin', ['Net margin', '淨利率'], 'percent', 'NETMARGIN'),
  fundamental('revenueGrowth', ['Revenue growth', '收入增長'], 'change', 'REVENUEGROWTH'),
  fundamental('earningsGrowth', ['Earnings growth', '盈利增長'], 'change', 'EARNINGSGROWTH'),
  fundamental('debtToEquity', ['Debt to equity', '負債權益比率'], 'multiple', 'DEBTTOEQUITY', { presumed: -1 }),
  fundamental('dividendYield', ['Dividend yield', '股息率'], 'percent', 'DIVIDENDYIELD'),
];

export const placeOf = (id: string): number => FACTORS.findIndex((factor) => factor.id === id);

/** The fundamentals come last. */
export const FIRST_FUNDAMENTAL = FACTORS.findIndex(({ group }) => group === 'fundamental');
