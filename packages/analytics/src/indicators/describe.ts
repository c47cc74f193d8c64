import {
  inLocale,
  type Bilingual,
  type IndicatorDef,
  type Locale,
  type PlotDef,
  type ValueUnit,
} from '@tidebell/shared';
import { Plan, scopeOf, type Scope } from '../formula';
import { FAMILY_NAMES, type Declaration } from './declaration';
import { listParams, resolveParams } from './params';
import { plotLabel, TREND_KEY, type PlotStyle } from './plots';

const PRECISION: Record<ValueUnit, number> = {
  price: 3,
  percent: 2,
  volume: 0,
  pricePerVolume: 4,
  money: 0,
  multiple: 2,
  number: 2,
  flag: 0,
};

/** Text to search in: an id, and names in both languages. */
export const keywordsOf = (id: string, ...names: Bilingual[]): string =>
  [...new Set([id, ...names.flat()].map((word) => word.toLowerCase()))].join(' ');

const knownOutputs = new Map<string, Scope['outputs']>();

export function outputsOf({ id, formula, params }: Declaration): Scope['outputs'] {
  const outputs = knownOutputs.get(id) ?? scopeOf(formula, resolveParams(params, {})).outputs;
  knownOutputs.set(id, outputs);
  return outputs;
}

function describePlot({ keys, ...style }: PlotStyle, locale: Locale): PlotDef {
  const rows = keys.map((key) => ({ key, label: inLocale(plotLabel(key), locale) }));
  if (style.kind === 'strip') return { kind: 'strip', rows };
  if (style.kind === 'band') return { kind: 'band', upper: rows[0], lower: rows[1] };
  const [{ key, label }] = rows;
  return { ...style, key, label: 'param' in style ? label.replace(/\d$/, '') : label };
}

/** A strip fills its pane, so an output beside it is only there to be tested. Any other is a line unless it has a style. */
function stylesOf({ plots }: Declaration, keys: string[]): PlotStyle[] {
  if (plots.some((plot) => plot.kind === 'strip')) return plots;
  const styleOf = (key: string): PlotStyle =>
    plots.find((plot) => plot.keys.includes(key)) ?? { kind: 'line', keys: [key] };
  return [...new Set(keys.filter((key) => key !== TREND_KEY).map(styleOf))];
}

export function describeIndicator(declaration: Declaration, locale: Locale): IndicatorDef {
  const { id, name, label, family, pane, premium, guides, unit } = declaration;
  const say = (text: Bilingual) => inLocale(text, locale);
  const outputs = outputsOf(declaration);
  return {
    id,
    name: say(name),
    label: say(label),
    reading: say(declaration.reading),
    keywords: keywordsOf(id, label, name),
    family,
    familyName: say(FAMILY_NAMES[family]),
    pane,
    premium,
    params: listParams(declaration.params).map((param) => ({ ...param, label: say(param.label) })),
    plots: stylesOf(declaration, [...outputs.keys()]).map((style) => describePlot(style, locale)),
    guides,
    unit,
    precision: pane === 'main' ? null : (declaration.precision ?? PRECISION[unit]),
    needsBenchmark: new Plan(id, [...outputs.values()]).reads('benchmark'),
    signals: declaration.signals.map((rule) => ({
      kind: rule.kind,
      direction: rule.direction,
      label: say(rule.label),
      meaning: say(rule.meaning),
    })),
  };
}
