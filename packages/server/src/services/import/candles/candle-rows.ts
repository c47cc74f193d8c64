import type { Bar } from '@tidebell/analytics/bars';
import { cleanPrice } from '@tidebell/shared';
import { SetupError } from '../../../lib/errors';
import { RowProblem, type Numbered } from '../notes';
import { symbolReader, type Source } from '../source';
import { defineLayout, SYMBOL_HEADINGS } from '../table/columns';
import type { Moment } from '../table/dates';
import { Table } from '../table/table';

/** A candle whose time is still as the file wrote it. */
type CandleRow = Numbered<Omit<Bar, 'ts'> & { symbol: string; moment: Moment }>;

// "Adj Close" is left out on purpose: the open, high and low beside it are on the scale of "Close".
const LAYOUT = defineLayout({
  headings: {
    date: 'trade date, trading date, date time, day, 日期, 交易日期, 交易日, 日期時間, 日期时间',
    time: 'time key, timestamp, ts, t, epoch, unix, 時間, 时间, 交易時間, 交易时间',
    open: 'open price, opening price, o, 開盤, 开盘, 開盤價, 开盘价, 開市, 开市, 開市價, 开市价, 今開, 今开, 開, 开',
    high: 'high price, highest, day high, h, 最高, 最高價, 最高价, 高',
    low: 'low price, lowest, day low, l, 最低, 最低價, 最低价, 低',
    close:
      'close/last, close price, closing price, last, last price, price, c, ' +
      '收盤, 收盘, 收盤價, 收盘价, 收市, 收市價, 收市价, 收, 最新價, 最新价',
    volume: 'vol, total volume, share volume, shares traded, v, 成交量, 成交股數, 成交股数, 交易量',
    turnover: 'amount, value traded, 成交額, 成交额, 成交金額, 成交金额',
    symbol: SYMBOL_HEADINGS,
  },
  required: [['date', 'time'], ['open'], ['high'], ['low'], ['close']],
  example: 'date,open,high,low,close,volume',
});

/** Auction prices and Hong Kong's nominal close can lie outside the traded range, but not by more than this. */
const WIDEST_STRETCH = 1.1;
const INVERTED = 'The high is below the low';
const FAR_OUTSIDE = 'The open or close is over 10% outside the high and low';
const WIDENED = 'The high or low was widened to take in the open and close';
const FEWEST_TO_JUDGE = 5;

export function readCandleRows(source: Source): CandleRow[] {
  const { notes } = source;
  const table = new Table(source, LAYOUT);
  if (/手|\blots?\b/i.test(table.heading('volume'))) {
    throw new SetupError(
      'The volume is in lots, whose size varies: export it in shares, or leave it out with --columns',
    );
  }
  const symbolOf = symbolReader(table, source);
  const momentOf = table.has('date') ? table.moments('date', 'time') : table.moments('time');
  const number = table.numbers(['open', 'high', 'low', 'close', 'volume', 'turnover']);

  const rows = table.read((row) => {
    const moment = momentOf(row);
    const open = number(row, 'open');
    const close = number(row, 'close');
    const statedHigh = number(row, 'high');
    const statedLow = number(row, 'low');
    if (!open && !close && !statedHigh && !statedLow) throw new RowProblem('No prices');
    if (!open || !close || !statedHigh || !statedLow) throw new RowProblem('A price is missing or zero');
    if (table.endsBefore(row, 'volume')) throw new RowProblem('The row is cut short');
    if (statedHigh < statedLow && cleanPrice(statedHigh) < cleanPrice(statedLow)) throw new RowProblem(INVERTED);

    const high = Math.max(statedHigh, open, close);
    const low = Math.min(statedLow, open, close);
    if (low < 0) throw new RowProblem('A price is negative');
    if (high > statedHigh * WIDEST_STRETCH || low * WIDEST_STRETCH < statedLow) throw new RowProblem(FAR_OUTSIDE);

    const volume = number(row, 'volume') ?? 0;
    // Exports write a turnover of 0 where they have none.
    const turnover = number(row, 'turnover') || null;
    const symbol = symbolOf(row);
    if (high > statedHigh || low < statedLow) notes.remark(row.number, WIDENED);
    return { symbol, moment, open, high, low, close, volume, turnover };
  });

  const contradictory = notes.count(INVERTED) + notes.count(FAR_OUTSIDE) + notes.count(WIDENED);
  if (contradictory >= FEWEST_TO_JUDGE && contradictory > rows.length - notes.count(WIDENED)) {
    throw new SetupError(
      'In most rows the high and low do not span the open and close, so the columns seem to be mixed up: ' +
        'name them in order with --columns',
    );
  }
  return rows;
}
