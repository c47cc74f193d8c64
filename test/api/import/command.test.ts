import path from 'node:path';
import { expect, test } from 'vitest';
import { PROJECT, runAdmin } from '../../support/admin';
import { startImportServer } from './support';

const { server, folderOf, candlesOf } = await startImportServer();
const admin = (words, cwd?) => runAdmin(server.database.url, words.split(' '), cwd);

test('a folder is found from where npm was run, goes on past a bad file, and ends in failure', async () => {
  const HEADER = 'date,open,high,low,close,volume';
  const folder = await folderOf({
    'prices/HK/0005.HK.csv': [HEADER, '01/02/2024,1,1,1,1,1'],
    'prices/US/acme.CSV': [HEADER, '2024-03-12,10,11,9,10.5,100', '2024-03-13,,,,,'],
    'prices/README.md': ['Not a table'],
  });
  const { code, stdout, stderr } = await admin('import candles prices', folder);

  expect(code).toBe(1);
  expect(stderr).toMatch(/\[1\/2] HK\/0005.HK.csv: nothing imported.*--date-order dmy/);
  expect(stdout.trimEnd().split('\n')).toEqual([
    '[2/2] US/acme.CSV: 1 row imported',
    '  1 row skipped: No prices (row 3)',
    '1 row imported from 1 file, 1 row skipped',
  ]);
  expect(await candlesOf('ACME')).toEqual([[new Date('2024-03-12T00:00-04:00'), 10, 11, 9, 10.5, 100]]);
});

test('a folder large enough to be shared between processes reports every file', async () => {
  const padded = (close) => [
    'date,open,high,low,close,remark',
    ...Array(100).fill(`2024-03-12,1,9,1,${close},${'.'.repeat(30_000)}`),
  ];
  const folder = await folderOf({ '1.csv': padded(1), '2.csv': padded(2), '3.csv': padded(3), '4.csv': padded('') });
  const { code, stdout, stderr } = await admin('import candles .', folder);

  expect(code).toBe(1);
  expect(stdout).toContain('3 rows imported from 3 files, 297 rows skipped');
  expect(stderr).toContain('1 file failed: 4.csv');
  for (const close of [1, 2, 3]) expect((await candlesOf(`${close}.HK`))[0][4]).toBe(close);
});

test('large files of many securities are imported in order, though their names could be codes', async () => {
  const year = (close, codes, padding) => [
    'symbol,date,open,high,low,close,remark',
    ...codes.map((code) => `${code},2024-03-12,1,9,1,${close},${'.'.repeat(padding)}`),
  ];
  const codes = Array.from({ length: 110 }, (_, n) => 100 + n);
  const folder = await folderOf({ '2023.csv': year(3, codes, 95_000), '2024.csv': year(4, codes.toReversed(), 0) });

  const { code, stdout } = await admin('import candles .', folder);
  expect([code, stdout.trimEnd().split('\n').at(-1)]).toEqual([0, '220 rows imported from 2 files, 0 rows skipped']);
  for (const symbol of ['100', '209']) expect((await candlesOf(symbol))[0][4]).toBe(4);
});

test('options reach the reader, and a running server sees the result', async () => {
  const folder = await folderOf({ 'hours.csv': ['2024-03-12 11:30,1,2,1,2,5', '2024-03-12 12:00,2,3,2,3,6'] });
  const options = '--symbol 700 --interval 60m --stamp end --columns time,open,high,low,close,volume';
  expect(await admin(`import candles hours.csv ${options}`, folder)).toMatchObject({ code: 0 });
  expect(await candlesOf('0700.HK', '60m')).toEqual([
    [new Date('2024-03-12T10:30+08:00'), 1, 2, 1, 2, 5],
    [new Date('2024-03-12T11:30+08:00'), 2, 3, 2, 3, 6],
  ]);
});

test('reference data goes in by the same command', async () => {
  const folder = await folderOf({ 'list.csv': ['symbol,name', '9988,Alibaba'] });
  expect(await admin('import securities list.csv', folder)).toMatchObject({ code: 0 });
  expect((await server.guest.data('get', '/securities/9988')).name).toBe('Alibaba');
});

test('a missing file gives one line', async () => {
  const { code, stderr } = await admin('import securities nowhere.csv');
  expect([code, stderr]).toEqual([1, `There is no file or folder at ${path.join(PROJECT, 'nowhere.csv')}\n`]);
});

test('grant sets a plan and a role, and refuses an unknown account', async () => {
  const member = await server.signUp();
  expect(await admin(`grant ${member.user.email} --premium-days 36500 --role editor`)).toMatchObject({ code: 0 });
  await expect.poll(() => member.data('get', '/me')).toMatchObject({ plan: 'premium', role: 'editor' });
  expect(await admin('grant nobody@example.com --role editor')).toMatchObject({ code: 1, stderr: 'No such account\n' });
});
