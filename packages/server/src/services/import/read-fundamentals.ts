import { FUNDAMENTAL_FIELDS, type FeedSecurity, type Fundamentals } from '@tidebell/shared';
import { SetupError } from '../../lib/errors';
import { RowProblem, type Numbered } from './notes';
import { PROFILE_HEADINGS, readProfile } from './profile';
import { rateConversion } from './rates';
import type { Source } from './source';
import { defineLayout } from './table/columns';
import { Table } from './table/table';

// A period's end is not among the dates on purpose: December's results are not known until March.
const LAYOUT = defineLayout({
  headings: {
    ...PROFILE_HEADINGS,
    publishedAt:
      'published, publication date, publish date, announcement date, filing date, release date, as of, as of date, ' +
      'date, 公佈日期, 公布日期, 公告日期, 發佈日期, 发布日期, 日期',
    pe: 'pe ttm, pe ratio, trailing pe, price/earnings, price to earnings, price to earnings ratio, 市盈率ttm, 市盈率',
    pb: 'pb ratio, price/book, price to book, price to book ratio, 市賬率, 市帳率, 市淨率, 市净率',
    ps: 'ps ttm, ps ratio, price/sales, price to sales, price to sales ratio, 市銷率, 市销率',
    eps: 'eps ttm, trailing eps, earnings/share, earnings per share, diluted eps, 每股盈利, 每股收益, 每股盈餘',
    roe: 'return on equity, 股本回報率, 股東權益回報率, 淨資產收益率, 净资产收益率',
    netMargin: 'net profit margin, profit margin, profit margins, 純利率, 淨利率, 净利率, 淨利潤率, 净利润率',
    revenueGrowth: 'revenue growth yoy, sales growth, 收入增長, 收入增長率, 收入增长率, 營收增長率, 营收增长率',
    earningsGrowth: 'earnings growth yoy, profit growth, eps growth, 盈利增長, 盈利增長率, 淨利潤增長率, 净利润增长率',
    debtToEquity: 'debt/equity, debt to equity ratio, d/e, 負債權益比率, 負債權益比, 产权比率',
    dividendYield: 'dividend yield ttm, div yield, yield, 股息率, 股息率ttm, 周息率, 週息率, 股息收益率',
    marketCap: 'market capitalization, market capitalisation, mkt cap, market value, 總市值, 总市值, 市值',
    ebitda: '息稅折舊攤銷前利潤, 息税折旧摊销前利润',
  },
  required: [['symbol'], [...FUNDAMENTAL_FIELDS]],
  example: 'symbol,date,pe,pb',
});

export function readFundamentals(source: Source): Numbered<{ security: FeedSecurity; report: Fundamentals }>[] {
  const { options, notes } = source;
  const table = new Table(source, LAYOUT);
  if (!table.has('publishedAt') && !options.asOf) {
    throw new SetupError('No column says when these figures were published: give --as-of YYYY-MM-DD');
  }
  const dateOf = table.dates('publishedAt');
  const number = table.numbers(FUNDAMENTAL_FIELDS);

  const rows = table.read((row) => {
    const security = readProfile(table, row);
    const publishedAt = options.asOf && !table.text(row, 'publishedAt') ? options.asOf : dateOf(row);
    const report: Fundamentals = { symbol: security.symbol, publishedAt };
    for (const field of FUNDAMENTAL_FIELDS) {
      try {
        report[field] = number(row, field);
      } catch (error) {
        // A P/E of "Infinity" or "虧損" is no reason to lose the company's other figures.
        if (!(error instanceof RowProblem)) throw error;
        notes.remark(row.number, `${error.message} and was left out`);
      }
    }
    return { security, report };
  });

  for (const field of FUNDAMENTAL_FIELDS) {
    const column = {
      heading: table.heading(field),
      values: rows.flatMap(({ report }) => report[field] ?? []),
      hasPercentSigns: [...table.cells([field])].some(({ text }) => /[%％]/.test(text)),
    };
    const conversion = rateConversion(field, column, options.rates);
    if (!conversion) continue;
    for (const { row, report } of rows) {
      const value = report[field];
      if (value === undefined) continue;
      report[field] = conversion.convert(value);
      notes.remark(row, conversion.remark);
    }
  }
  return rows;
}
