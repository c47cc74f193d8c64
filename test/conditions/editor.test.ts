import { compileConditions, listFields } from '@tidebell/analytics/conditions';
import { CATALOGUE, describeIndicator } from '@tidebell/analytics/indicators';
import { conditionOf, draftOf, emptyDraft } from '@tidebell/mobile/components/features/conditions/condition-draft';
import { readSeries, seriesId, seriesName } from '@tidebell/mobile/components/features/conditions/series';
import { alertPresets } from '@tidebell/server/services/alerts/presets';
import { inLocale, LOCALES } from '@tidebell/shared';
import { expect, test } from 'vitest';

const catalogueIn = (locale) => ({
  fields: listFields(locale),
  indicators: CATALOGUE.map((declaration) => describeIndicator(declaration, locale)),
  barsParam: { name: 'bars', label: 'Bars', default: 20, min: 1, max: 1000, step: 1 },
});
const catalogue = catalogueIn('en');

function withLastParamRaised(series) {
  const def = series.defs.at(-1);
  if (!def) return series;
  return { ...series, params: { [def.name]: Math.min(def.max, def.default + def.step) } };
}

test('a listed field is sent back under its own id', () => {
  const ids = catalogue.fields.map(({ id }) => id);
  expect(ids.map((id) => seriesId(readSeries(id, catalogue)))).toEqual(ids);
});

test.each(LOCALES)(
  'with other parameters, the engine knows every field by the name that the editor shows (%s)',
  (locale) => {
    const local = catalogueIn(locale);
    const misnamed = local.fields.flatMap(({ id }) => {
      const series = withLastParamRaised(readSeries(id, local));
      const field = seriesId(series);
      const [phrase] = compileConditions([{ field, op: 'lt', value: 1, interval: 'day' }]).phrases;
      const shown = seriesName(readSeries(field, local));
      return inLocale(phrase, locale).startsWith(shown) ? [] : [[shown, phrase]];
    });
    expect(misnamed).toEqual([]);
  },
);

test.each([
  ['ma30', 'MA30'],
  ['RSI6', 'rsi(6)'],
  ['MACD(5, 35).dea', 'macd(5,35,9).dea'],
  ['kdj', 'kdj.k'],
  ['high', 'high'],
  ['high(55)', 'high55'],
])('a field that another client spelled %s is edited as %s', (spelled, id) => {
  expect(seriesId(readSeries(spelled, catalogue))).toBe(id);
});

test('opening a condition and pressing Done changes nothing', () => {
  const conditions = [
    ...alertPresets('en').flatMap((preset) => preset.conditions),
    { field: 'pe', op: 'between', value: 0, value2: 15, interval: 'day' },
    { field: 'close', op: 'between', value: 'boll.lower', value2: 'MA20', interval: 'week' },
    { field: 'formula', formula: 'C>O', op: 'gt', value: 0, interval: '5m' },
  ];
  expect(conditions.map((condition) => conditionOf(draftOf(condition, catalogue, 'en'), 'en'))).toEqual(conditions);
});

test.each([
  ['no value', {}],
  ['text for a number', { numbers: [NaN, null] }],
  ['a range that is upside down', { op: 'between', numbers: [70, 30] }],
  ['an average of no bars', { against: 'series', series: [readSeries('MA0', catalogue), undefined] }],
])('a draft with %s is not a condition yet', (_, change) => {
  expect(conditionOf({ ...emptyDraft('day'), left: readSeries('close', catalogue), ...change }, 'en')).toBeUndefined();
});
