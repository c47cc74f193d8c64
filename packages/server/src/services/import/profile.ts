import type { FeedSecurity } from '@tidebell/shared';
import { keyOf, SYMBOL_HEADINGS } from './table/columns';
import type { Row } from './table/grid';
import type { Table } from './table/table';

/** The columns that say who a company is, in a list of securities or of fundamentals. */
export const PROFILE_HEADINGS = {
  symbol: SYMBOL_HEADINGS,
  name:
    'english name, name en, name of securities, security name, stock name, company name, company, security, ' +
    'short name, long name, 英文名稱, 英文名称, 英文名',
  nameZh:
    'chinese name, name cn, name tc, 中文名稱, 中文名称, 中文名, 股份名稱, 股份名称, 股票名稱, 股票名称, ' +
    '證券名稱, 证券名称, 股份簡稱, 股票简称, 证券简称, 公司名稱, 公司名称, 名稱, 名称',
  sector: 'gics sector, industry, 行業, 行业, 所屬行業, 所属行业, 行業分類, 行业分类, 板塊, 板块',
};

/** Hang Seng publishes these in a PDF, and tables taken from it keep its line-end hyphens: "Consumer Sta-ples". */
const LONG_SECTORS = ['Consumer Discretionary', 'Consumer Staples', 'Telecommunications', 'Information Technology'];

const isChinese = (text: string) => /\p{Script=Han}/u.test(text);

export function readProfile<Field extends string>(
  table: Table<Field | keyof typeof PROFILE_HEADINGS>,
  row: Row,
): Pick<FeedSecurity, keyof typeof PROFILE_HEADINGS> {
  const name = table.text(row, 'name');
  const nameZh = table.text(row, 'nameZh');
  const sector = table.text(row, 'sector');
  return {
    symbol: table.symbol(row, 'symbol'),
    // A broker's one column of names holds whichever language its app was set to.
    name: name && isChinese(name) ? undefined : name,
    nameZh: nameZh ?? (name && isChinese(name) ? name : undefined),
    sector: sector && (LONG_SECTORS.find((whole) => keyOf(whole) === keyOf(sector)) ?? sector),
  };
}
