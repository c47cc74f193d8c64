import { indicatorDefSchema, INDICATOR_FAMILIES, LOCALES } from '@tidebell/shared';
import { mean, standardDeviation } from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { barsOf, randomWalk, walkRows } from '../../../../test/support/made-up-bars';
import { sliceBars } from '../bars';
import { createCarry } from '../formula';
import { CATALOGUE, computePage, describeIndicator, prepareIndicator } from '.';

const history = randomWalk(6300, 1);
const benchmark = randomWalk(6300, 2, 20_000);
const bars = sliceBars(history, 0, 600);
const splitBars = barsOf(
  walkRows(600, 1).map((row) => row.map((value, column) => (column < 4 ? value / 4 : value * 4))),
);

/** Plots that are drawn only on some bars: a stop while in a trade, a squeeze's dots, the last swing once there is one. */
const PART_TIME_PLOTS = ['trading-king.stop', 'squeeze.sqz', 'fractals.upper', 'fractals.lower'];

const AWKWARD_BARS = {
  flat: barsOf(Array(400).fill(0.25)),
  'flat at a price that binary cannot hold': barsOf(Array(400).fill(0.31)),
  'without volume': barsOf(walkRows(400, 3).map((row) => row.with(4, 0))),
  tiny: randomWalk(400, 4, 0.0001),
  'suspended after trading': barsOf([...walkRows(300, 5), ...Array(300).fill([41.3, 41.3, 41.3, 41.3, 0])]),
  collapsing: barsOf([...walkRows(300, 6, 900), ...walkRows(200, 7, 0.02)]),
};

const firstDifference = (a, b) => a.findIndex((value, index) => !Object.is(value, b[index]));
const kindsAt = (signals, at) => signals.filter(({ index }) => index === at).map(({ rule }) => rule.kind);
const keysOf = (plot) =>
  [plot, plot.upper, plot.lower, ...(plot.rows ?? []), { key: plot.trendKey }].flatMap((part) => part?.key ?? []);

describe.each(CATALOGUE.map((declaration) => [declaration.id, declaration]))('%s', (id, declaration) => {
  const indicator = prepareIndicator(id);
  const whole = indicator.compute({ bars: history, benchmark });
  const fullTime = (plots) => Object.entries(plots).filter(([key]) => !PART_TIME_PLOTS.includes(`${id}.${key}`));

  /** Equal to the whole history's value, to a millionth of the plot's recent size. */
  function isCharted(key, index, value) {
    const charted = whole.plots[key];
    if (Object.is(value, charted[index])) return true;
    const size = charted.subarray(-300).reduce((most, each) => Math.max(most, Math.abs(each) || 0), 0);
    return Math.abs(value - charted[index]) <= 1e-6 * size;
  }

  it('is described in both languages, and draws only what it computes', () => {
    const [english, chinese] = LOCALES.map((locale) =>
      indicatorDefSchema.parse(describeIndicator(declaration, locale)),
    );
    expect(english.name + english.reading).not.toMatch(/\p{Script=Han}/u);
    for (const text of [chinese.name, chinese.reading]) expect(text).toMatch(/\p{Script=Han}/u);
    expect(Object.keys(whole.plots)).toEqual(expect.arrayContaining(english.plots.flatMap(keysOf)));
  });

  it('has one value for each bar, from the warm-up that it declares, and gives each of its signals', () => {
    for (const values of Object.values(whole.plots)) expect(values.length).toBe(history.length);
    const firstValues = fullTime(whole.plots).map(([, values]) => values.findIndex(Number.isFinite));
    if (firstValues.length > 0) expect(Math.max(...firstValues)).toBe(indicator.warmUp);
    const given = new Set(whole.signals.map(({ rule }) => rule.kind));
    expect([...given].sort()).toEqual(indicator.signals.map(({ kind }) => kind).sort());
  });

  it('is finite after its warm-up on awkward bars, and silent on flat ones', () => {
    for (const [name, awkward] of Object.entries({ usual: bars, ...AWKWARD_BARS })) {
      const { plots, signals } = indicator.compute({
        bars: awkward,
        benchmark: name.startsWith('flat') ? awkward : benchmark,
      });
      const broken = fullTime(plots).filter(([, values]) => !values.subarray(indicator.warmUp).every(Number.isFinite));
      expect(
        broken.map(([key]) => key),
        name,
      ).toEqual([]);
      if (name.startsWith('flat')) expect(signals, name).toEqual([]);
      if (name.startsWith('suspended')) expect(signals.filter(({ index }) => index >= 304)).toEqual([]);
    }
  });

  it('declares the unit by which a split changes it', () => {
    const [before, after] = [bars, splitBars].map(
      (each) => Object.values(indicator.latest({ bars: each, benchmark }).values)[0],
    );
    const factor = { price: 1 / 4, volume: 4, pricePerVolume: 1 / 16 }[declaration.unit] ?? 1;
    expect(after / factor).toBeCloseTo(before, 5);
  });

  it('works with each parameter at each of its bounds', () => {
    for (const { name, min, max } of describeIndicator(declaration, 'en').params) {
      for (const value of [min, max]) {
        const { values } = prepareIndicator(id, { [name]: value }).latest({ bars: history, benchmark });
        expect(
          fullTime(values).filter(([, last]) => !Number.isFinite(last)),
          `${name}=${value}`,
        ).toEqual([]);
      }
    }
  });

  it('never changes a past value or signal, however short the history was', () => {
    for (const length of [0, 1, 2, 3, indicator.warmUp, indicator.warmUp + 1, 301, 302, 303, 599]) {
      const early = indicator.compute({
        bars: sliceBars(history, 0, length),
        benchmark: sliceBars(benchmark, 0, length),
      });
      for (const [key, values] of Object.entries(early.plots)) {
        expect([values.length, firstDifference(values, whole.plots[key])], key).toEqual([length, -1]);
      }
      expect(early.signals).toEqual(whole.signals.filter(({ index }) => index < length));
    }
  });

  it('gives a bar the same value and signals on every page', () => {
    const pageOf = (first, end) => computePage(indicator, { bars: sliceBars(history, 0, end), benchmark }, first);
    const [wide, narrow] = [pageOf(6000, 6300), pageOf(6200, 6250)];
    expect(wide.signals).toEqual(whole.signals.filter(({ index }) => index >= 6000));
    expect(narrow.signals).toEqual(wide.signals.filter(({ index }) => index >= 6200 && index < 6250));
    for (const [key, values] of Object.entries(narrow.plots)) {
      expect(firstDifference(values, wide.plots[key].subarray(200)), key).toBe(-1);
      expect(
        wide.plots[key].findIndex((value, at) => !isCharted(key, 6000 + at, value)),
        key,
      ).toBe(-1);
    }
  });

  it('agrees with the chart from a sliding window of the length that it asks for', () => {
    const carry = createCarry();
    for (let end = history.length - 40; end <= history.length; end++) {
      const source = { bars: sliceBars(history, end - indicator.window, end), benchmark, carry };
      if (end === history.length - 40 && indicator.lacksHistory(source)) source.bars = sliceBars(history, 0, end);
      const { values, signals } = indicator.latest(source);
      const astray = Object.entries(values).filter(([key, value]) => !isCharted(key, end - 1, value));
      expect([astray, signals.map(({ kind }) => kind)]).toEqual([[], kindsAt(whole.signals, end - 1)]);
    }
  });
});

describe('the catalogue', () => {
  it('has over 200 indicators, in every family, each with its own id and names', () => {
    expect(CATALOGUE.length).toBeGreaterThan(200);
    expect(new Set(CATALOGUE.map(({ family }) => family))).toEqual(new Set(INDICATOR_FAMILIES));
    const words = CATALOGUE.flatMap(({ id, name }) => [id.replaceAll('-', ''), ...name]);
    expect(words.filter((word, index) => words.indexOf(word) < index)).toEqual([]);
  });

  // With equal periods too, so that one indicator cannot pass as two by another default, scale or offset.
  it.each([
    ['their defaults', {}],
    ['equal periods', { period: 20, fast: 10, slow: 30, signal: 5, smooth: 5, lookback: 40, atr: 20, width: 2 }],
  ])('has no two indicators alike, with %s', (_, shared) => {
    const shapes = CATALOGUE.map(({ id, params }) => {
      const given = Object.fromEntries(Object.entries(shared).filter(([name]) => name in params));
      const { plots } = prepareIndicator(id, given).compute({ bars, benchmark });
      const tails = Object.values(plots).map((values) => Array.from(values.subarray(-250), (value) => value || 0));
      const [centre, spread] = [mean(tails[0]), standardDeviation(tails[0])];
      return tails.map((tail) => tail.map((value) => Math.abs(value - centre) / spread));
    });
    const isSame = (a, b) => a.every((value, at) => Math.abs(value - b[at]) < 1e-4);
    const addsNothing = (a, b) => a.every((plot) => b.some((other) => isSame(plot, other)));
    const alike = shapes.flatMap((a, i) =>
      shapes.flatMap((b, j) =>
        i < j && addsNothing(a, b) && addsNothing(b, a) ? [[CATALOGUE[i].id, CATALOGUE[j].id]] : [],
      ),
    );
    expect(alike).toEqual([]);
  });
});
