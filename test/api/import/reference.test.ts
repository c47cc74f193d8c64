import { fundamentalService } from '@tidebell/server/services/fundamentals/fundamental.service';
import { snapshotService } from '@tidebell/server/services/market/snapshot.service';
import { describe, expect, test } from 'vitest';
import { startImportServer } from './support';

const { server, importFile, candlesOf } = await startImportServer();
const securityOf = (symbol) => server.guest.data('get', `/securities/${symbol}`);
const reportsOf = (symbol) => fundamentalService(server.context).history(symbol);
const market = () => snapshotService(server.context).take();

describe('securities', () => {
  const EXCHANGE_LIST = [
    'List of Securities',
    'Updated as at 02/03/2026',
    'Stock Code,Name of Securities,Category,Board Lot,"Spread Table\n1 = Part A",Trading Currency',
    '00021,HARBOUR ENERGY,Equity,"2,000",1,HKD',
    '="00822",PEAK REIT,Real Estate Investment Trusts,100,1,HKD',
    '82801,TIDE FUND-R,Exchange Traded Products,500,5,RMB',
    '04001,HARBOUR N3006,Debt Securities,10,3,USD',
    '02499,HARBOUR W29,Equity Warrants (Main Board),500,1,HKD',
    '55001,XX#HSI RC2609A,Callable Bull/Bear Contracts,"10,000",1,HKD',
    'Notes,,,,,',
  ];
  const INDUSTRIES_HEADER = 'Stock Code,Stock Name,Industry';
  const INDUSTRIES = [INDUSTRIES_HEADER, '21,HARBOUR EN-ERGY,Energy', INDUSTRIES_HEADER, '22,RICE,Consumer Sta-ples'];

  test("the exchange's list gives lots, types and currencies, and leaves bonds out", async () => {
    expect(await importFile('securities', EXCHANGE_LIST)).toMatchObject({
      imported: 5,
      reasons: { 'Bonds are not carried': [7] },
    });
    expect(await securityOf('0021.HK')).toMatchObject({ name: 'HARBOUR ENERGY', lotSize: 2000, type: 'stock' });
    expect(await securityOf('82801.HK')).toMatchObject({ currency: 'CNY', type: 'stock' });
    expect(await securityOf('2499.HK')).toMatchObject({ type: 'warrant' });
    expect(await securityOf('55001.HK')).toMatchObject({ type: 'cbbc', lotSize: 10_000 });
    expect(await server.guest.data('get', '/search?q=peak')).toMatchObject([{ symbol: '0822.HK' }]);
  });

  test('a list of industries adds sectors, and replaces names only when told to', async () => {
    await importFile('securities', EXCHANGE_LIST);
    expect((await importFile('securities', INDUSTRIES)).imported).toBe(2);
    expect(await securityOf('0021.HK')).toMatchObject({ name: 'HARBOUR ENERGY', lotSize: 2000, sector: 'Energy' });
    expect(await securityOf('0022.HK')).toMatchObject({ name: 'RICE', sector: 'Consumer Staples' });
    await importFile('securities', INDUSTRIES, { rename: true });
    expect((await securityOf('0021.HK')).name).toBe('HARBOUR EN-ERGY');
  });

  test('a Chinese name goes beside the English one, whatever its column is called', async () => {
    await importFile('securities', ['code,name', '23,"Ferry\u00A0&\nTram "', 'HK.00023,渡輪電車']);
    expect(await securityOf('0023.HK')).toMatchObject({ name: 'Ferry & Tram', nameZh: '渡輪電車' });
  });
});

describe('fundamentals', () => {
  test('an undated snapshot needs --as-of, and creates its companies', async () => {
    const lines = [
      'Symbol,Name,Period End,Price,Price/Earnings,Dividend Yield,Market Cap',
      'ACME-B,Acme,2025-12-31,50,Infinity,0.0175,$2.07B',
      'NA,Nothing Yet,2025-12-31,,,,',
    ];
    expect((await importFile('fundamentals', lines)).failure).toContain('--as-of');
    const outcome = await importFile('fundamentals', lines, { asOf: '2026-03-20' });
    expect(outcome.reasons).toMatchObject({
      'No figures': [3],
      '"Price/Earnings" is not a number and was left out': [2],
    });
    expect(await reportsOf('ACME.B')).toEqual([
      { symbol: 'ACME.B', publishedAt: '2026-03-20', dividendYield: 1.75, marketCap: 2_070_000_000 },
    ]);
    expect((await securityOf('ACME.B')).name).toBe('Acme');
  });

  test('Chinese headings carry their units', async () => {
    await importFile('fundamentals', [
      '代码,公告日期,股息率(%),ROE,总市值(亿元),D/E',
      '31,2026/3/20,0.1,(0.5%),3.2,150',
    ]);
    expect(await reportsOf('0031.HK')).toMatchObject([
      { publishedAt: '2026-03-20', dividendYield: 0.1, roe: -0.5, marketCap: 320_000_000, debtToEquity: 1.5 },
    ]);
  });

  test('a rate that could be a fraction or a percentage needs --rates', async () => {
    const lines = ['symbol,date,roe,debt to equity', 'EDGE,2026-03-20,1.2,0.8'];
    expect((await importFile('fundamentals', lines)).failure).toContain('--rates');
    await importFile('fundamentals', lines, { rates: 'fraction' });
    expect(await reportsOf('EDGE')).toMatchObject([{ roe: 120, debtToEquity: 0.8 }]);
    await importFile('fundamentals', lines, { rates: 'percent' });
    expect(await reportsOf('EDGE')).toMatchObject([{ roe: 1.2, debtToEquity: 0.8 }]);
  });

  test('a file that fails takes back the companies that it created', async () => {
    const outcome = await importFile('fundamentals', ['symbol,date,pe', 'SOON,2027-03-20,9']);
    expect(outcome).toMatchObject({
      failure: 'No row could be imported',
      reasons: { 'The time is in the future': [2] },
    });
    expect((await server.guest.get('/securities/SOON')).status).toBe(404);
  });
});

describe('actions', () => {
  const RAW = ['date,open,high,low,close', '2024-03-12,200,200,200,200', '2024-03-13,50,50,50,50'];
  const HEADER = 'Ex-Date,Type,Ratio,Amount';
  let lastCode = 2000;

  test.each([
    [['Date,Stock Splits', '2024-03-13,4:1'], 50],
    [['Date,Dividends,Stock Splits', '2024-03-12,0.0,0.0', '2024-03-13,10,0.0'], 190],
    [['除淨日,類型,比例', '2024年3月13日,合股,10合1'], 2000],
    [[HEADER, '13 Mar 2024,Split,4-for-1', '13 Mar 2024,Split,4-for-1'], 50],
    [[HEADER, '2024-03-13,Final dividend,,HK$5', '2024-03-13,Special dividend,,HK$5'], 190],
    [[HEADER, '2024-03-13,Cash,,5', '2024-03-13,Cash,,5'], 195],
  ])('%j, imported twice, makes the close of 200 before it %d', async (lines, adjusted) => {
    const symbol = `${++lastCode}.HK`;
    await importFile('candles', RAW, { symbol, raw: true });
    await importFile('actions', lines, { symbol });
    await importFile('actions', lines, { symbol });
    expect((await candlesOf(symbol)).map((candle) => candle[4])).toEqual([adjusted, 50]);
  });

  test('history imported without --raw is not adjusted again', async () => {
    await importFile('candles', RAW, { symbol: '0041.HK' });
    expect((await importFile('actions', [HEADER, '2024-03-13,split,4,'], { symbol: '0041.HK' })).imported).toBe(1);
    expect((await candlesOf('0041.HK'))[0][4]).toBe(200);
  });

  test('rows that would adjust prices wrongly are skipped', async () => {
    await importFile('candles', RAW, { symbol: '0042.HK' });
    const lines = [
      HEADER,
      '2024-03-13,Dividend,,USD 0.1',
      '2024-03-13,Reverse split,10,',
      '2024-03-13,Rights issue,2,',
    ];
    expect((await importFile('actions', lines, { symbol: '0042.HK' })).reasons).toEqual({
      'The dividend is not in HKD, in which the stock trades': [2],
      'A consolidation leaves fewer shares: write 10 into 1 as 1:10 or 0.1': [3],
      '"Type" is none of split, dividend, delisting': [4],
    });
  });
});

test('calendar days extend the calendar into a new year', async () => {
  const lines = ['date,kind,close_time', '2031-01-01,Holiday,', '2031-11-28,Early close,1:00 PM'];
  expect((await importFile('calendar', lines)).failure).toContain('--market');
  expect((await market()).calendars.US.dayOn('2031-01-02')).toBeNull();

  await importFile('calendar', lines, { name: 'calendar-US.csv' });
  const calendar = (await market()).calendars.US;
  expect(calendar.dayOn('2031-01-01')).toBeNull();
  expect(calendar.dayOn('2031-01-02').close).toBe(Date.parse('2031-01-02T16:00-05:00'));
  expect(calendar.dayOn('2031-11-28').close).toBe(Date.parse('2031-11-28T13:00-05:00'));
});
