import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeNumber, writePercent } from './numbers';
import { buildTimeAxis } from './time-axis';
import { barAt, keptInRange, positionAt, shiftBetween, visibleBars, xOfBar, zoomedAbout } from './time-scale';
import { barLabel, timeTicks } from './time-ticks';
import { fitScale, valueAt, valueTicks, yOfValue } from './value-scale';

const bars100To149 = { right: 150, barWidth: 6, width: 300 };
const axisOf = (times, timeZone, intraday = true) =>
  buildTimeAxis(
    Float64Array.from(times, (time) => +new Date(time)),
    { timeZone, intraday, monthNames: null },
  );

test('with bars 100 to 149 across 300 points, a touch at 63 is on bar 110', () => {
  expect(visibleBars(bars100To149, 500)).toEqual({ first: 100, last: 149 });
  expect(barAt(bars100To149, 63)).toBe(110);
  expect(xOfBar(bars100To149, 110)).toBe(63);
});

test('a zoom keeps what is under the fingers, also at its limits', () => {
  const holds = fc.property(fc.nat(300), fc.double({ min: 0.01, max: 100, noNaN: true }), (x, factor) => {
    expect(positionAt(zoomedAbout(bars100To149, x, factor), x)).toBeCloseTo(100 + x / 6);
  });
  fc.assert(holds, { seed: 1 });
});

test('three bars start at the left edge, wherever they are dragged', () => {
  for (const right of [-50, 3, Infinity]) expect(xOfBar(keptInRange({ ...bars100To149, right }, 3), 0)).toBeCloseTo(13);
});

test('bars are followed as older ones are added or dropped', () => {
  const shift = (after) => shiftBetween(Float64Array.of(30, 40, 50), Float64Array.from(after));
  expect(
    [
      [10, 20, 30, 40, 50],
      [40, 50, 60],
      [70, 80],
    ].map(shift),
  ).toEqual([2, -1, null]);
});

test('the middle of 10 to 1,000 is 505, or 100 on a log scale', () => {
  expect(valueAt(fitScale({ low: 10, high: 1000 }, 0, 200, false), 100)).toBe(505);
  expect(yOfValue(fitScale({ low: 10, high: 1000 }, 0, 200, true), 100)).toBeCloseTo(100);
  expect(yOfValue(fitScale({ low: 0.25, high: 0.25 }, 0, 200, false), 0.25)).toBeCloseTo(100);
});

test.each([
  [{ low: 563, high: 668 }, 2, ['580.00', '600.00', '620.00', '640.00', '660.00']],
  [{ low: 0.0129, high: 0.0151 }, 3, ['0.013', '0.014', '0.015']],
])('ticks over %o are round and distinct', (range, decimals, labels) => {
  const ticks = valueTicks(fitScale(range, 0, 200, false), {
    top: 0,
    bottom: 200,
    gap: 32,
    unit: 10 ** -decimals,
    origin: 0,
  });
  expect(ticks.map((tick) => writeNumber(tick, { decimals, divisor: 1, suffix: '' }))).toEqual(labels);
});

test('figures have separators and signs, and zero has no sign', () => {
  const written = [-1234567.891, -0.001].map((value) => writeNumber(value, { decimals: 2, divisor: 1, suffix: '' }));
  expect(written).toEqual(['-1,234,567.89', '0.00']);
  expect(writePercent(0.014, 0.013)).toBe('+7.69%');
});

test('New York opens at 09:30 on both sides of daylight saving', () => {
  const axis = axisOf(['2026-10-30T13:30Z', '2026-11-02T14:30Z'], 'America/New_York');
  expect([barLabel(axis, 0), barLabel(axis, 1)]).toEqual(['10/30 09:30', '11/02 09:30']);
});

test('lunch and the weekend leave no hole', () => {
  const times = ['10-30T10:30', '10-30T11:30', '10-30T13:00', '10-30T14:00', '10-30T15:00', '11-02T09:30'];
  const axis = axisOf(
    times.map((time) => `2026-${time}+08:00`),
    'Asia/Hong_Kong',
  );
  expect(timeTicks(axis, 0, 5, 30).map(({ index, label }) => [index, label])).toEqual([
    [0, '10/30'],
    [2, '13:00'],
    [5, '11/02'],
  ]);
});

test.each([1.5, 3, 6, 14, 40])('dates neither touch nor run out with bars %d wide', (barWidth) => {
  const axis = axisOf(
    Array.from({ length: 900 }, (_, day) => Date.UTC(2020, 0, day)),
    'UTC',
    false,
  );
  const places = timeTicks(axis, 0, 899, barWidth).map(({ index }) => index * barWidth);
  const gaps = places.slice(1).map((x, at) => x - places[at]);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(52);
  expect(Math.max(...gaps)).toBeLessThan(300);
});
