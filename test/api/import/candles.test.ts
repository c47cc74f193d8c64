import { importService } from '@tidebell/server/services/import/import.service';
import { describe, expect, test } from 'vitest';
import { startImportServer } from './support';

const { server, folderOf, importFile, candlesOf } = await startImportServer();

const HEADER = 'date,open,high,low,close,volume';
const CLEAN = [HEADER, '2024-03-12,1200.5,1250,1190.25,1240,2070000', '2024-03-13,1240,1260.75,1230,1235.5,980000'];
const hongKong = (date, time = '00:00') => new Date(`${date}T${time}+08:00`);
const EXPECTED = [
  [hongKong('2024-03-12'), 1200.5, 1250, 1190.25, 1240, 2_070_000],
  [hongKong('2024-03-13'), 1240, 1260.75, 1230, 1235.5, 980_000],
];

let lastCode = 1000;
const newSymbol = () => `${++lastCode}.HK`;
const rowsAt = (times) => [HEADER, ...times.map((time) => `${time},10,11,9,10.5,100`)];
const every = (minutes, start, count) =>
  rowsAt(
    Array.from({ length: count }, (_, step) =>
      new Date(Date.parse(`${start}Z`) + step * minutes * 60_000).toISOString().slice(0, 16),
    ),
  );

describe('the same two days, as different programs write them', () => {
  const FORMS = {
    'Yahoo, with Adj Close and a null row': [
      'Date,Open,High,Low,Adj Close,Close,Volume',
      '2024-03-11,null,null,null,null,null,null',
      '2024-03-12,1200.500049,1250.000000,1190.250000,1100.1,1240.000000,2070000',
      '2024-03-13,1240.000000,1260.749951,1230.000000,1096.2,1235.500000,980000',
    ],
    'Investing.com': [
      '\uFEFF"Date","Price","Open","High","Low","Vol.","Change %"',
      '"Mar 13, 2024","1,235.50","1,240.00","1,260.75","1,230.00","980.00K","-0.36%"',
      '"Mar 12, 2024","1,240.00","1,200.50","1,250.00","1,190.25","2.07M","1.10%"',
    ],
    'Nasdaq.com': [
      'Date, Close/Last, Volume, Open, High, Low',
      '03/13/2024, $1235.5, 980000, $1240, $1260.75, $1230',
      '03/12/2024, $1240, 2070000, $1200.5, $1250, $1190.25',
    ],
    'TradingView, with a plot named like a price': [
      'time,open,high,low,close,Volume,Volume MA,High',
      '1710207000,1200.5,1250,1190.25,1240,2070000,NaN,1',
      '1710293400,1240,1260.75,1230,1235.5,980000,NaN,1',
    ],
    'a broker in Chinese, with a title and a footer': [
      '歷史行情',
      '股票代碼,01000',
      '',
      '日期,收市價,開市價,最高,最低,成交量（萬股）',
      '2024年3月12日 星期二,1240,１２００.５,1250,1190.25,207',
      '2024年3月13日 星期三,1235.5,1240,1260.75,1230,98萬',
      '合計,,,,,305',
    ],
    'a European spreadsheet': [
      'sep=;\r',
      'DATE;OPEN;HIGH;LOW;CLOSE;VOLUME;\r',
      '12.03.2024;1.200,5;1.250;1.190,25;1.240;2.070.000;\r',
      '13.03.2024;1.240;1.260,75;1.230;1.235,5;980.000;\r',
      ';;;;;;',
    ],
    'Unicode text': Buffer.from(`\uFEFF${CLEAN.join('\r\n').replaceAll(',', '\t')}`, 'utf16le'),
  };

  test.each(Object.entries(FORMS))('%s', async (_, content) => {
    const symbol = newSymbol();
    expect(await importFile('candles', content, { symbol })).toMatchObject({ imported: 2 });
    expect(await candlesOf(symbol)).toEqual(EXPECTED);
  });

  test("yfinance's three header rows give each ticker its own candles", async () => {
    const outcome = await importFile('candles', [
      'Price,Close,Close,High,High,Low,Low,Open,Open,Volume,Volume',
      `Ticker${',0011.HK,0012.HK'.repeat(5)}`,
      'Date,,,,,,,,,,',
      '2024-03-12,1240,2,1250,3,1190.25,1,1200.5,2.5,2070000,7',
      '2024-03-13,1235.5,,1260.75,,1230,,1240,,980000,',
    ]);
    expect(outcome.reasons).toEqual({ 'No prices': [5] });
    expect(await candlesOf('0011.HK')).toEqual(EXPECTED);
    expect(await candlesOf('0012.HK')).toEqual([[hongKong('2024-03-12'), 2.5, 3, 1, 2, 7]]);
  });

  test('a second run changes nothing, and a corrected file replaces its days', async () => {
    await importFile('candles', CLEAN, { name: 'HK.00013.csv' });
    await importFile('candles', CLEAN, { name: '13.hk (1).csv' });
    expect(await candlesOf('0013.HK')).toEqual(EXPECTED);
    await importFile('candles', rowsAt(['2024-03-13']), { symbol: '0013.HK' });
    expect(await candlesOf('0013.HK')).toEqual([EXPECTED[0], [hongKong('2024-03-13'), 10, 11, 9, 10.5, 100]]);
  });

  test('a well-known index gets its usual names, until the operator gives others', async () => {
    const stored = () => server.guest.data('get', '/securities/HSTECH.IDX');
    await importFile('candles', CLEAN, { name: 'HSTECH.IDX.csv' });
    expect(await stored()).toMatchObject({ name: 'Hang Seng Tech Index', nameZh: '恒生科技指數' });
    await importFile('securities', ['symbol,name', 'HSTECH,HS TECH']);
    await importFile('candles', CLEAN, { name: 'HSTECH.IDX.csv' });
    expect(await stored()).toMatchObject({ name: 'HS TECH', nameZh: '恒生科技指數' });
  });
});

describe('times', () => {
  test('a US day keeps its date when stamped at midnight UTC, midnight in New York or the open', async () => {
    await importFile('candles', rowsAt(['2024-03-07T00:00:00Z', '2024-03-08 00:00:00-05:00', '1710163800']), {
      symbol: 'DAYS',
    });
    expect((await candlesOf('DAYS')).map(([ts]) => ts)).toEqual(
      ['2024-03-07T00:00-05:00', '2024-03-08T00:00-05:00', '2024-03-11T00:00-04:00'].map((ts) => new Date(ts)),
    );
  });

  test("minutes without an offset are on the exchange's clock, on both sides of daylight saving", async () => {
    const lines = [
      '<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>',
      '20240308,093000,1,1,1,1',
      '2024-03-11 00:00:00,9:30,1,1,1,1',
    ];
    await importFile('candles', lines, { symbol: 'MINS', interval: '1m' });
    expect((await candlesOf('MINS', '1m')).map(([ts]) => ts.toISOString())).toEqual([
      '2024-03-08T14:30:00.000Z',
      '2024-03-11T13:30:00.000Z',
    ]);
  });

  test("Futu's rows name their security, and its 09:30 auction folds into the first minute", async () => {
    const folder = await folderOf({
      'kline.csv': [
        'code,time_key,open,close,high,low,turnover_rate,volume,turnover,last_close',
        'HK.00014,2024-03-12 09:31:00,50.5,51,52,50.5,0.1,30,1530,50',
        'HK.00014,2024-03-12 09:30:00,50,50,50,50,0.1,100,5000,49',
      ],
    });
    const options = { interval: '1m', stamp: 'end' } as const;
    const [{ symbol, bars }] = await importService(server.context).readCandles(folder, options);
    expect(bars.map(({ ts }) => new Date(ts))).toEqual(['09:29', '09:30'].map((at) => hongKong('2024-03-12', at)));
    expect((await server.guest.get(`/securities/${symbol}`)).status).toBe(404);

    await importService(server.context).candles(folder, options);
    expect(await candlesOf('0014.HK', '1m')).toEqual([[hongKong('2024-03-12', '09:30'), 50, 52, 50, 51, 130]]);
  });
});

test('dirty rows are skipped or mended, each with its reason', async () => {
  const lines = [
    HEADER,
    '2024-03-18,,,,,0',
    '2024-03-19,10,9,11,10,100',
    '2024-03-20,10,10.4,9.9,10.5,100',
    '2024-03-21,10,11,9,105,100',
    '2024-03-22,about 10,11,9,10,100',
    '2024-03-25,10,11,9,10,100',
    '2024-03-25,10,11,9,10.8,200',
    '2024-03-26,10.8,10.8,10.8,10.8,0',
    '2024-03-27,10,11,9,10,1,200',
    '2024-03-29,10,11,9,10,100',
    '2024-02-30,10,11,9,10,100',
    '2024-04-02,10,11,9,1',
  ];
  expect((await importFile('candles', lines, { symbol: '0015.HK' })).reasons).toEqual({
    'No prices': [2],
    'The high is below the low': [3],
    'The high or low was widened to take in the open and close': [4],
    'The open or close is over 10% outside the high and low': [5],
    '"open" is not a number': [6],
    'A row further down has the same time and other values': [7],
    'More cells than there are columns': [10],
    'The market was closed on that date': [11],
    'Not a date': [12],
    'The row is cut short': [13],
  });
  expect(await candlesOf('0015.HK')).toEqual([
    [hongKong('2024-03-20'), 10, 10.5, 9.9, 10.5, 100],
    [hongKong('2024-03-25'), 10, 11, 9, 10.8, 200],
    [hongKong('2024-03-26'), 10.8, 10.8, 10.8, 10.8, 0],
  ]);
});

describe('a file that could be misread', () => {
  const BIG5_DATE = Buffer.from([0xa4, 0xe9, 0xb4, 0xc1]);
  const SEMICOLON_HEADER = HEADER.replaceAll(',', ';');

  test.each([
    ['--columns', CLEAN.slice(1), { columns: 'date,open,high,low,close,-' }],
    ['--date-order', rowsAt(['11/03/2024', '12/03/2024']), { dateOrder: 'dmy' }],
    ['--date-order ymd', rowsAt(['24/03/11', '24/03/12']), { dateOrder: 'ymd' }],
    ['--decimal', [SEMICOLON_HEADER, '2024-03-12;1,200;1,250;1,190;1,240;5'], { decimal: 'comma' }],
    ['--encoding', Buffer.concat([BIG5_DATE, Buffer.from(CLEAN.join('\n').slice(4))]), { encoding: 'big5' }],
    ['--interval 1m', every(1, '2024-03-12T10:00', 3), { interval: '1m' }],
    ['--interval 5m', every(5, '2024-03-12T10:00', 12), { interval: '5m' }, { interval: '1m' }],
    ['--interval day', CLEAN, { interval: 'day' }, { interval: '60m' }],
    ['--stamp end', rowsAt(['2024-03-12 12:00', '2024-03-12 13:01']), { stamp: 'end' }, { interval: '1m' }],
    ['--timezone UTC', every(1, '2024-03-12T01:30', 12), { timezone: 'UTC' }, { interval: '1m' }],
  ])('stores nothing until %s settles it', async (option, content, settled, first = {}) => {
    const symbol = newSymbol();
    expect((await importFile('candles', content, { symbol, ...first })).failure).toContain(option);
    expect((await server.guest.get(`/securities/${symbol}`)).status).toBe(404);

    expect((await importFile('candles', content, { symbol, ...first, ...settled })).notes).toEqual([]);
    expect((await candlesOf(symbol)).map(([ts]) => ts)).toContainEqual(hongKong('2024-03-12'));
  });

  test.each([
    ['give --symbol', CLEAN, { symbol: undefined, name: 'yahoo.csv' }],
    ['weeks or months', every(7 * 24 * 60, '2024-01-02T00:00', 12), {}],
    ['mixed up', every(24 * 60, '2024-03-11T00:00', 5), { columns: 'date,open,low,high,close' }],
    ['has the day first', rowsAt(['13/03/2024', '03/14/2024']), {}],
    ['does not fit --date-order mdy', rowsAt(['12/03/2024', '13/03/2024']), { dateOrder: 'mdy' }],
    ['No column for close', ['date,open,high,low,adj close', '2024-03-12,1,1,1,1'], {}],
    ['not valid CSV', [...CLEAN, '"2024-03-14,1,1,1,1,1'], {}],
    ['in lots', ['日期,开盘,最高,最低,收盘,成交量(手)', CLEAN[1]], {}],
    ['workbook', CLEAN, { name: 'prices.xlsx' }],
    ['empty', [], {}],
    ['No row', [HEADER], {}],
  ])('is refused: %s', async (message, content, options) => {
    expect((await importFile('candles', content, { symbol: newSymbol(), ...options })).failure).toContain(message);
  });

  test("one company's file is not written over another's history", async () => {
    await importFile('candles', CLEAN, { symbol: '0016.HK' });
    const other = [`code,${HEADER}`, 'HK.00017,2024-03-12,1,1,1,1,1'];
    expect((await importFile('candles', other, { symbol: '0016.HK' })).failure).toContain('holds 0017.HK');
    expect(await candlesOf('0016.HK')).toEqual(EXPECTED);
  });
});

test('days before 1970, whose times are negative, keep their dates', async () => {
  await importFile('candles', rowsAt(['1969-12-30', '1970-01-05']), { symbol: 'IBM' });
  expect(await candlesOf('IBM')).toEqual([
    [new Date('1969-12-30T00:00-05:00'), 10, 11, 9, 10.5, 100],
    [new Date('1970-01-05T00:00-05:00'), 10, 11, 9, 10.5, 100],
  ]);
});
