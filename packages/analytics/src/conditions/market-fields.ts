import { FUNDAMENTAL_FIELDS, type Bilingual, type FundamentalField, type ValueUnit } from '@tidebell/shared';
import { formulaField, type Field } from './field';

const FUNDAMENTALS: Record<FundamentalField, [ValueUnit, Bilingual]> = {
  pe: ['multiple', ['P/E ratio', '市盈率']],
  pb: ['multiple', ['P/B ratio', '市賬率']],
  ps: ['multiple', ['P/S ratio', '市銷率']],
  eps: ['number', ['Earnings per share', '每股盈利']],
  roe: ['percent', ['Return on equity', '股本回報率']],
  netMargin: ['percent', ['Net margin', '淨利潤率']],
  revenueGrowth: ['percent', ['Revenue growth', '收入增長']],
  earningsGrowth: ['percent', ['Earnings growth', '盈利增長']],
  debtToEquity: ['multiple', ['Debt to equity', '負債權益比率']],
  dividendYield: ['percent', ['Dividend yield', '股息率']],
  marketCap: ['money', ['Market cap', '市值']],
  ebitda: ['money', ['EBITDA', 'EBITDA']],
};

export const FIXED_FIELDS: Record<string, Field> = {
  close: formulaField('price', 'price', 'C', ['Close', '收市價']),
  open: formulaField('price', 'price', 'O', ['Open', '開市價']),
  high: formulaField('price', 'price', 'H', ['High', '最高價']),
  low: formulaField('price', 'price', 'L', ['Low', '最低價']),
  changePct: formulaField('price', 'percent', 'RET', ['Change', '升跌幅']),
  amplitude: formulaField('price', 'percent', '100*(H-L)/PREVC', ['Amplitude', '振幅']),
  volume: formulaField('volume', 'volume', 'V', ['Volume', '成交量']),
  turnover: formulaField('volume', 'money', 'AMOUNT', ['Turnover', '成交額']),
  volumeRatio: formulaField('volume', 'multiple', 'DIV(V,REF(MA(V,20),1),DRAWNULL)', ['Volume ratio', '量比']),
  ...Object.fromEntries(
    FUNDAMENTAL_FIELDS.map((id) => [id, formulaField('fundamental', FUNDAMENTALS[id][0], id, FUNDAMENTALS[id][1])]),
  ),
};

/** Fields written as a stem and any number of bars, such as MA20. `usual` are the numbers offered in lists. */
export const PERIOD_FIELDS: Record<string, { usual: number[]; over(bars: number): Field }> = {
  change: {
    usual: [5, 10, 20, 60, 250],
    over: (n) => formulaField('price', 'percent', `ROC(C,${n})`, [`${n}-bar change`, `${n} 期升跌幅`]),
  },
  high: {
    usual: [20, 60, 250],
    over: (n) => formulaField('price', 'price', `REF(HHV(H,${n}),1)`, [`Prior ${n}-bar high`, `前 ${n} 期最高價`]),
  },
  low: {
    usual: [20, 60, 250],
    over: (n) => formulaField('price', 'price', `REF(LLV(L,${n}),1)`, [`Prior ${n}-bar low`, `前 ${n} 期最低價`]),
  },
  volumeMA: {
    usual: [5, 10, 20],
    over: (n) => formulaField('volume', 'volume', `MA(V,${n})`, [`${n}-bar average volume`, `${n} 期平均成交量`]),
  },
  MA: {
    usual: [5, 10, 20, 50, 60, 100, 200, 250],
    over: (n) => ({
      ...formulaField('average', 'price', `MA(C,${n})`, [`MA${n}`, `MA${n}`]),
      aliases: ['Moving average', '移動平均線 均線'],
    }),
  },
  EMA: {
    usual: [12, 20, 26, 50],
    over: (n) => ({
      ...formulaField('average', 'price', `EMA(C,${n})`, [`EMA${n}`, `EMA${n}`]),
      aliases: ['Exponential moving average', '指數移動平均線 均線'],
    }),
  },
};

const ignoringCase = <Value>(record: Record<string, Value>, key: string) =>
  Object.entries(record).find(([name]) => name.toLowerCase() === key)?.[1];

/** A field of price, volume or fundamentals, by its id in lower case. */
export function marketField(id: string): Field | undefined {
  const [, stem, bars] = /^([a-z]+)\(?([1-9]\d*)\)?$/.exec(id) ?? [];
  return stem ? ignoringCase(PERIOD_FIELDS, stem)?.over(Number(bars)) : ignoringCase(FIXED_FIELDS, id);
}
