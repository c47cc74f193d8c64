import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { paintChart } from '../layers/chart';
import { withTick } from '../model/forming-bar';
import { overwriteLastBar, readBar } from '../model/readings';
import { buildTimeAxis } from '../scales/time-axis';
import { yOfValue } from '../scales/value-scale';
import { priceTags } from './axis';
import { centreOf, overlaps } from './boxes';
import { buildFrame } from './frame';
import { layOut } from './layout';
import { alertGrips } from './lines';
import { candleWidths } from './pixels';
import { priceUnder, targetUnder } from './touch';

const palette = new Proxy({}, { get: (_, name) => ({ mark: name, text: name }) });
const PLOTS = [
  ...['line', 'dots', 'histogram', 'twoColour'].map((kind) => ({ kind, key: 'close' })),
  { kind: 'band', upper: 'high', lower: 'low' },
  { kind: 'strip', rows: ['close'] },
];

/** `closeOf` counts back from the latest bar, so that histories of any length end alike. */
function frameOf(count, { closeOf = (age) => 100 + 10 * Math.sin(age / 7), markers = [], spread = 1, ...rest } = {}) {
  const column = (valueOf) => Float64Array.from({ length: count }, (_, index) => valueOf(count - 1 - index));
  const bars = {
    ts: column((age) => Date.UTC(2026, 0, -age)),
    open: column(closeOf),
    close: column(closeOf),
    high: column((age) => closeOf(age) + spread),
    low: column((age) => closeOf(age) - spread),
    volume: column(() => 0),
  };
  const numbers = { decimals: 2, divisor: 1, suffix: '' };
  const pane = { id: 'price', columns: {}, plots: [], guides: [], markers: [], numbers, legendHeight: 20 };
  const panes = [
    { ...pane, markers },
    { ...pane, id: 'all', columns: bars, plots: PLOTS },
  ];
  const timeAxis = buildTimeAxis(bars.ts, { timeZone: 'UTC', intraday: false, monthNames: null });
  const lines = { levels: [], alerts: [], drawings: [], alertsMovable: true, comparison: null };
  const model = { current: true, style: 'candles', bars, timeAxis, panes, palette, ...lines, ...rest };
  const layout = layOut(model, { width: 370, height: 500 }, 3);
  return buildFrame({ model, layout }, count, layout.plotWidth / 80);
}

function strokesOf(frame) {
  const strokes = [];
  const record =
    (name) =>
    (...values) =>
      name === 'clipped' ? values[1]() : strokes.push([name, ...values].flat());
  paintChart(new Proxy({}, { get: (_, name) => record(name) }), frame, null);
  return strokes;
}

test('80 visible candles take the same drawing with 500 or 5,000 loaded', () => {
  const [few, many] = [frameOf(500), frameOf(5000)];
  expect(many.last - many.first + 1).toBe(80);
  expect(strokesOf(few).flatMap(([name, ...boxes]) => (name === 'rects' ? boxes : [])).length).toBeGreaterThan(160);
  expect(strokesOf(many)).toEqual(strokesOf(few));
});

test.each([1, 3, 30])('%d flat bars draw with no NaN', (count) => {
  const numbers = strokesOf(frameOf(count, { closeOf: () => 0.25, spread: 0, logarithmic: true })).flat();
  expect(numbers.filter((value) => /NaN|Infinity/.test(value))).toEqual([]);
});

test('the scale and the labels follow the visible bars only', () => {
  const frame = frameOf(500, { closeOf: (age) => 100 + age });
  expect(frame.panes[0].scale).toMatchObject({ low: 99, high: 180 });
  expect(frame.extremes.map(({ text }) => text)).toEqual(['180.00', '99.00']);
  expect(priceUnder(frame, yOfValue(frame.panes[0].scale, 150.01))).toBe(150);
});

test('a comparison counts both from the first visible bar', () => {
  const comparison = Float64Array.from({ length: 100 }, (_, index) => (index === 99 ? 1900 : 2000));
  const frame = frameOf(100, { closeOf: (age) => (age === 0 ? 55 : 50), comparison });
  expect(priceTags(frame).map(({ text }) => text)).toEqual(['+10.00%', '-5.00%']);
});

test('markers never cover one another, and every one can be reached by a tap', () => {
  const marker = fc.record({
    index: fc.integer({ min: 60, max: 99 }),
    shape: fc.constantFrom('badge', 'bell', 'arrow', 'diamond'),
    side: fc.constantFrom('above', 'below'),
  });
  const holds = fc.property(fc.array(marker, { maxLength: 120, size: 'max' }), (drawn) => {
    const markers = drawn.map((one, id) => ({ ...one, id })).sort((a, b) => a.index - b.index);
    const frame = frameOf(100, { markers });
    const boxes = frame.panes[0].markers.map(({ box }) => box);
    expect(boxes.filter((box, at) => boxes.slice(at + 1).some((other) => overlaps(box, other)))).toEqual([]);
    expect(new Set(boxes.flatMap((box) => targetUnder(frame, centreOf(box)).ids)).size).toBe(markers.length);
  });
  fc.assert(holds, { seed: 1, numRuns: 40 });
});

test('alerts at one level stand side by side, and the nearest off the scale waits at its edge', () => {
  const alerts = [100, 100, 500, 900].map((price, id) => ({ id, price }));
  const frame = frameOf(100, { alerts });
  const grips = alertGrips(frame);
  expect(grips.map(({ beyond }) => beyond)).toEqual([null, null, 'top']);
  expect(grips.map(({ box }) => targetUnder(frame, centreOf(box)).id)).toEqual([0, 1, 2]);
});

test.each([1, 2, 2.625, 3])('at %d pixels a point, a wick is centred and bodies do not touch', (ratio) => {
  for (let barWidth = 2; barWidth <= 40; barWidth += 0.37) {
    const { wick, body } = candleWidths(barWidth, ratio);
    expect(Math.round((body - wick) * ratio) % 2).toBe(0);
    expect(Math.round(body * ratio) + 1).toBeLessThanOrEqual(barWidth * ratio);
  }
});

test('a tick stretches the forming bar, and one from another minute leaves it', () => {
  const { model } = frameOf(3, { closeOf: () => 10 });
  const { bar } = readBar(model, 2);
  const after = (seconds) => withTick(bar, '1m', { ts: new Date(bar.ts + seconds * 1000).toISOString(), last: 12 });
  expect([after(-1), after(60)]).toEqual([bar, bar]);
  overwriteLastBar(model, { bar: after(59), values: {} });
  expect(readBar(model, 2)).toMatchObject({ bar: { open: 10, high: 12, low: 9, close: 12 }, previousClose: 10 });
});
