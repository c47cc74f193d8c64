import { cleanPrice, type FeedAction } from '@tidebell/shared';
import { groupBy, lastOfEach } from '../../lib/collections';
import { CURRENCY_HEADINGS, currencyIn } from './currencies';
import { RowProblem, type Notes, type Numbered } from './notes';
import { symbolReader, type Source } from './source';
import { defineLayout, SYMBOL_HEADINGS } from './table/columns';
import type { Row } from './table/grid';
import { Table } from './table/table';

const LAYOUT = defineLayout({
  headings: {
    symbol: SYMBOL_HEADINGS,
    exDate:
      'ex dividend date, ex div date, ex/eff date, effective date, date, ' +
      '除淨日, 除净日, 除淨日期, 除權除息日, 除权除息日, 除息日, 除權日, 除权日, 生效日期, 日期',
    kind: 'type, action, event, 類型, 类型, 類別, 类别, 事項, 事项',
    ratio: 'split ratio, stock splits, stock split, splits, split, 比例, 拆股比例',
    amount:
      'dividend, dividends, cash amount, cash dividend, dividend per share, 股息, 每股股息, 派息, 每股派息, 金額, 金额',
    value: '數值, 数值',
    currency: CURRENCY_HEADINGS,
  },
  required: [['exDate'], ['kind', 'ratio', 'amount']],
  example: 'symbol,exDate,kind,ratio,amount',
});

const KINDS = {
  split: /split|subdivision|consolidation|拆|合股|合[併并]/i,
  dividend: /^(?!.*(stock|scrip)).*(div|cash)|息|分[紅红]/i,
  delisting: /delist|除牌|退市|摘牌/i,
};
const CONSOLIDATION = /reverse|consolidation|合/i;

/** "4:1" and "4-for-1" put the new shares first; "1拆4" and "10合1" put them last. A spreadsheet saves 4:1 as 4:01:00. */
const NEW_FOR_OLD = /^([\d.]+)[\s-]*(?:[:：/]|for)[\s-]*([\d.]+)(?::00)?$/i;
const OLD_INTO_NEW = /^([\d.]+)[\s股-]*(?:拆|合|into)[\s-]*([\d.]+)股?$/i;

function ratioIn(text = ''): number | undefined {
  const shares = NEW_FOR_OLD.exec(text)?.slice(1) ?? OLD_INTO_NEW.exec(text)?.slice(1).reverse();
  return shares && Number(shares[0]) / Number(shares[1]);
}

/** A final and a special dividend often go ex together, and the price falls by both. */
function withDividendsAdded(actions: Numbered<FeedAction>[], notes: Notes): Numbered<FeedAction>[] {
  const groups = groupBy(actions, ({ symbol, exDate, kind }) => `${symbol} ${exDate} ${kind}`);
  return Array.from(groups.values(), (group) =>
    group.reduce((earlier, action) => {
      if (earlier.kind !== 'dividend' || action.kind !== 'dividend') return action;
      notes.remark(action.row, 'Added to another dividend with the same ex-date');
      return { ...earlier, amount: cleanPrice(earlier.amount + action.amount) };
    }),
  );
}

export function readActions(source: Source): Numbered<FeedAction>[] {
  const table = new Table(source, LAYOUT);
  const symbolOf = symbolReader(table, source);
  const dateOf = table.dates('exDate');
  const number = table.numbers(['ratio', 'amount', 'value']);
  const ratioField = table.has('ratio') ? 'ratio' : 'value';
  const amountField = table.has('amount') ? 'amount' : 'value';

  function split(row: Row) {
    const ratio = ratioIn(table.text(row, ratioField)) ?? number(row, ratioField);
    if (!ratio) return [];
    if (ratio > 1 && CONSOLIDATION.test(table.text(row, 'kind') ?? '')) {
      throw new RowProblem('A consolidation leaves fewer shares: write 10 into 1 as 1:10 or 0.1');
    }
    return [{ kind: 'split' as const, ratio }];
  }

  function dividend(row: Row, symbol: string) {
    const amount = number(row, amountField);
    if (!amount) return [];
    // Many Hong Kong companies declare in yuan or US dollars, and prices are adjusted in the trading currency.
    const stated = table.text(row, 'currency');
    const currency = currencyIn(`${stated} ${table.text(row, amountField)} ${table.heading(amountField)}`) ?? stated;
    const traded = source.market.securities.get(symbol)?.currency;
    if (currency && traded && currency !== traded) {
      throw new RowProblem(`The dividend is not in ${traded}, in which the stock trades`, currency);
    }
    return [{ kind: 'dividend' as const, amount }];
  }

  function eventsOf(row: Row, symbol: string) {
    const kind = table.choice(row, 'kind', KINDS);
    if (kind === 'delisting') return [{ kind }];
    // Without a kind, as in Yahoo's files, one row can hold both.
    return [...(kind === 'dividend' ? [] : split(row)), ...(kind === 'split' ? [] : dividend(row, symbol))];
  }

  const rows = table.read((row) => {
    const exDate = dateOf(row);
    const symbol = symbolOf(row);
    const events = eventsOf(row, symbol);
    if (events.length === 0) throw new RowProblem('No split ratio or dividend amount');
    return { symbol, exDate, events, label: table.text(row, 'kind') };
  });
  const distinct = lastOfEach(rows, ({ row, ...content }) => JSON.stringify(content));
  const actions = distinct.flatMap(({ events, label, ...day }) => events.map((event) => ({ ...day, ...event })));
  return withDividendsAdded(actions, source.notes);
}
