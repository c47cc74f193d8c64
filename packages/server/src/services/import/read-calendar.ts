import path from 'node:path';
import { STOCK_MARKETS, type CalendarDay } from '@tidebell/shared';
import { SetupError } from '../../lib/errors';
import { isoInstant } from '../../lib/time';
import { RowProblem, type Numbered } from './notes';
import type { Source } from './source';
import { defineLayout } from './table/columns';
import { parseTime } from './table/dates';
import { Table } from './table/table';

const LAYOUT = defineLayout({
  headings: {
    date: 'holiday date, day, 日期',
    market: 'exchange, 市場, 市场, 交易所',
    kind: 'type, status, session, 類型, 类型, 類別, 类别, 狀態, 状态',
    closeTime: 'closing time, early close, closes at, close, 收市時間, 收市时间, 收盤時間, 收盘时间',
  },
  required: [['date'], ['kind']],
  example: 'date,kind,closeTime',
});

const MARKETS = {
  HK: /\b(hk|hkex|sehk|xhkg|hong kong)\b|港/i,
  US: /\b(us|usa|nyse|nasdaq|xnys|xnas)\b|美/i,
};

const KINDS = {
  half: /half|early|short|半|提[早前]/i,
  closed: /close|holiday|(no|non|not).(trading|open)|休|假|非交易/i,
  open: /open|^full|normal|regular|[開开]市|正常|^全日/i,
};

function parseCloseTime(text: string | undefined): string | undefined {
  if (text === undefined) return undefined;
  const time = parseTime(text);
  if (!time) throw new RowProblem('Not a time of day', text);
  return isoInstant(time.wallClock).slice(11, 16);
}

function marketOfFile({ options, file }: Source) {
  const name = path.parse(file.path).name.replace(/[_\d]/g, ' ');
  const named = STOCK_MARKETS.filter((market) => MARKETS[market].test(name));
  return options.market ?? (named.length === 1 ? named[0] : undefined);
}

export function readCalendar(source: Source): Numbered<CalendarDay>[] {
  const table = new Table(source, LAYOUT);
  const dateOf = table.dates('date');
  const usualMarket = marketOfFile(source);
  if (!usualMarket && !table.has('market')) {
    throw new SetupError("Neither a column nor the file's name says which market this is: give --market HK or US");
  }

  return table.read((row) => {
    const date = dateOf(row);
    const market = table.choice(row, 'market', MARKETS) ?? usualMarket;
    const kind = table.choice(row, 'kind', KINDS);
    if (!market || !kind) throw new RowProblem(market ? 'No kind of day' : 'No market');
    return { market, date, kind, closeTime: parseCloseTime(table.text(row, 'closeTime')) };
  });
}
