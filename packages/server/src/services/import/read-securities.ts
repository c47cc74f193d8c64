import type { FeedSecurity } from '@tidebell/shared';
import { CURRENCY_HEADINGS, currencyIn } from './currencies';
import { RowProblem, type Numbered } from './notes';
import { PROFILE_HEADINGS, readProfile } from './profile';
import type { Source } from './source';
import { defineLayout } from './table/columns';
import { Table } from './table/table';

const LAYOUT = defineLayout({
  headings: {
    ...PROFILE_HEADINGS,
    lotSize: 'board lot, round lot size, lot, 買賣單位, 买卖单位, 每手股數, 每手股数, 每手',
    type: 'category, security type, stock type, asset type, 分類, 分类, 類別, 类别, 類型, 类型',
    currency: CURRENCY_HEADINGS,
    status: 'listing status, 狀態, 状态',
  },
  required: [['symbol']],
  example: 'symbol,name,sector',
});

/** The order matters: "Equity Warrants" are warrants. Funds and trusts trade and chart like stocks. */
const TYPES = {
  cbbc: /cbbc|bull|牛熊/i,
  warrant: /warrant|權證|权证|窩輪|窝轮|認股證|认股证|界內證|界内证/i,
  stock: /equit|stock|share|exchange.traded|fund|trust|receipt|^(et[fpn]|reit|adr)s?$|股|基金|信[託托]|交易所[買买]/i,
  bond: /debt|bond|note|[債债]/i,
  future: /future|期[貨货]/i,
  index: /ind(ex|ices)|idx|指[數数]/i,
};

const STATUSES = {
  delisted: /delist|inactive|除牌|退市|摘牌/i,
  suspended: /suspend|halt|停牌/i,
  listed: /^(listed|active|normal|trading)$|上市|正常/i,
};

/** A lot is a whole number, so a mark before three digits groups thousands, whichever mark it is. */
function parseLot(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const ungrouped = text.normalize('NFKC').replace(/[,.'\s](?=\d{3}(?!\d))/g, '');
  const lot = Number(ungrouped.replace(',', '.').replace(/shares|股/i, ''));
  if (!Number.isInteger(lot)) throw new RowProblem('The lot size is not a whole number', text);
  return lot;
}

export function readSecurities(source: Source): Numbered<FeedSecurity>[] {
  const table = new Table(source, LAYOUT);
  // HKEX's own list always has lots. A list of industries without them has names cut and hyphenated to fit a page.
  const onlyClassifies = table.has('sector') && !table.has('lotSize') && !source.options.rename;

  return table.read((row) => {
    // A word below the table, such as "Notes", would pass for a ticker.
    if (table.has('name') && row.cells.filter(Boolean).length === 1) throw new RowProblem('Only one cell is filled');
    const type = table.choice(row, 'type', TYPES);
    if (type === 'bond') throw new RowProblem('Bonds are not carried');
    const currency = table.text(row, 'currency');
    const security = {
      ...readProfile(table, row),
      type,
      currency: currencyIn(currency) ?? currency,
      lotSize: parseLot(table.text(row, 'lotSize')),
      status: table.choice(row, 'status', STATUSES),
    };

    const stored = source.market.securities.get(security.symbol);
    const hasOwnName = stored?.market === 'HK' && stored.name !== stored.symbol && stored.name !== stored.nameZh;
    if (onlyClassifies && hasOwnName && security.name && security.name !== stored.name) {
      source.notes.remark(row.number, "The stored name stays; --rename takes this file's");
      return { ...security, name: undefined };
    }
    return security;
  });
}
