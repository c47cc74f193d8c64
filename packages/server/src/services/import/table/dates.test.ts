import { expect, test } from 'vitest';
import { parseMoment } from './dates';

test.each([
  '2024-01-31',
  '2024/1/31',
  '2024.01.31',
  '20240131',
  '2024年1月31日（星期三）',
  '31/1/24',
  '31.01.2024',
  '31-Jan-24',
  'Wednesday, January 31st, 2024',
  '45322',
])('%s is 31 January 2024', (text) => expect(parseMoment(text, 'dmy')).toEqual({ wallClock: Date.UTC(2024, 0, 31) }));

test.each([
  '2024-01-31T13:05',
  '1/31/2024 1:05 PM',
  '2024/1/31 下午 01:05:00',
  '20240131 130500',
  '202401311305',
  '45322.54514',
])('%s is five past one on a clock that it does not name', (text) =>
  expect(parseMoment(text, 'mdy')).toEqual({ wallClock: Date.UTC(2024, 0, 31, 13, 5) }),
);

test.each([
  '2024-01-31T14:30:00.000Z',
  '2024-01-31 09:30:00-05:00',
  '2024-01-31 22:30 GMT+8',
  '2024-01-31 9:30 EST',
  '1706711400',
  '1706711400000',
  '1706711400000000000',
])("%s is New York's open", (text) => {
  const moment = parseMoment(text, 'dmy');
  expect(Number(moment?.wallClock) - Number(moment?.offset)).toBe(Date.UTC(2024, 0, 31, 14, 30));
});

test.each(['2023-02-29', '2024-13-01', '2024-01-31 25:00', '31 Foo 2024', '2024', '1.70671E+09', '09:30'])(
  '%s is no date',
  (text) => expect(parseMoment(text, 'dmy')).toBeUndefined(),
);
