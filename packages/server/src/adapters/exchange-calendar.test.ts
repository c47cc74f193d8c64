import { expect, test } from 'vitest';
import { addDays } from '../lib/exchange-time';
import { exchangeCalendar } from './exchange-calendar';

const inUtc = (instant) => new Date(instant).toISOString().slice(5, 16);
const sessionsOf = (venue, date, added = []) =>
  exchangeCalendar.hoursOn(venue, date, added).sessions.map(({ open, close }) => `${inUtc(open)} ${inUtc(close)}`);

test.each([
  ['US', 2001, 248],
  ['US', 2012, 250],
  ['US', 2024, 252],
  ['US', 2025, 250],
  ['HK', 2023, 243],
  ['HK', 2024, 246],
])('%s traded in %d on %d days', (venue, year, count) => {
  const dates = Array.from({ length: 366 }, (_, day) => addDays(`${year}-01-01`, day));
  expect(dates.filter((date) => date.startsWith(`${year}`) && sessionsOf(venue, date).length > 0)).toHaveLength(count);
});

test('New York closes at 13:00 on the day after Thanksgiving', () => {
  expect(sessionsOf('US', '2026-11-27')).toEqual(['11-27T14:30 11-27T18:00']);
});

test('CME opens at 17:00 in Chicago on the Sundays when the clocks change', () => {
  expect(sessionsOf('CME', '2026-03-09')).toEqual(['03-08T22:00 03-09T21:00']);
  expect(sessionsOf('CME', '2026-11-02')).toEqual(['11-01T23:00 11-02T22:00']);
});

test('Hang Seng futures have no night after a half day', () => {
  expect(sessionsOf('HKFE', '2026-12-24')).toEqual(['12-23T09:15 12-23T19:00', '12-24T01:15 12-24T04:30']);
  expect(sessionsOf('HKFE', '2026-12-28')).toEqual(['12-28T01:15 12-28T04:00', '12-28T05:00 12-28T08:30']);
});

test("an operator's days override the built-in ones, for their own market and its futures", () => {
  const added = [
    { market: 'HK', date: '2026-11-03', kind: 'closed' },
    { market: 'HK', date: '2026-12-24', kind: 'open' },
  ];
  expect(['HK', 'HKFE', 'US'].map((venue) => sessionsOf(venue, '2026-11-03', added).length)).toEqual([0, 0, 1]);
  expect(sessionsOf('HK', '2026-12-24', added)).toHaveLength(2);
});
