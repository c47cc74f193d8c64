import type { Bilingual, IndicatorParams } from '@tidebell/shared';
import { byName, Plan, RuleError, scopeOf, type SeriesSource } from '../formula';
import type { Series } from '../series';
import { findDeclaration } from './catalogue';
import type { Declaration } from './declaration';
import { resolveParams } from './params';
import { countsAt, type SignalRule } from './signal-rules';

interface SignalHit {
  index: number;
  rule: SignalRule;
}

export interface IndicatorResult {
  plots: Record<string, Series>;
  /** Oldest first. */
  signals: SignalHit[];
}

/** An indicator with its parameters settled. */
export interface Indicator {
  id: string;
  params: IndicatorParams;
  label: Bilingual;
  /** The label with the parameters: MACD(12,26,9). */
  title: Bilingual;
  premium: boolean;
  needsBenchmark: boolean;
  signals: SignalRule[];
  /** Bars that pass before every plot has a value. */
  warmUp: number;
  /** How many recent bars make `latest` agree with the whole history. */
  window: number;
  compute(source: SeriesSource): IndicatorResult;
  /** The same, with the signals from the bar `from` on. The plots are lent: they hold until anything else is worked out. */
  trace(source: SeriesSource, from?: number): IndicatorResult;
  /** The lent plots alone. */
  view(source: SeriesSource): Record<string, Series>;
  findSignals(source: SeriesSource): SignalHit[];
  latest(source: SeriesSource): { values: Record<string, number>; signals: SignalRule[] };
  /** True if `latest` must see the whole history, because the source does not carry the level of a running total. */
  lacksHistory(source: SeriesSource): boolean;
}

export function titleOf({ label }: Declaration, params: IndicatorParams): Bilingual {
  const values = Object.values(params).join();
  return values ? [`${label[0]}(${values})`, `${label[1]}(${values})`] : label;
}

/** The bars from `from` on which any of these flags is set, oldest first, each with what its flag stands for. */
export function flagged<Rule>(flags: Series[], rules: readonly Rule[], from = 0): { index: number; rule: Rule }[] {
  const hits: { index: number; rule: Rule }[] = [];
  const next = flags.map((flag) => flag.indexOf(1, from));
  for (;;) {
    let soonest = -1;
    for (let at = 0; at < next.length; at++)
      if (next[at] >= 0 && (soonest < 0 || next[at] < next[soonest])) soonest = at;
    if (soonest < 0) return hits;
    hits.push({ index: next[soonest], rule: rules[soonest] });
    next[soonest] = flags[soonest].indexOf(1, next[soonest] + 1);
  }
}

function build(declaration: Declaration, params: IndicatorParams, key: string): Indicator {
  const { id, label, premium, signals } = declaration;
  const scope = scopeOf(declaration.formula, params);
  const names = [...scope.outputs.keys()];
  const plotTerms = [...scope.outputs.values()];
  const signalTerms = signals.map((rule) => scope.add(rule.when));
  const plotPlan = new Plan(`${key} plots`, plotTerms);
  const fullPlan = new Plan(key, [...plotTerms, ...signalTerms]);

  function trace(source: SeriesSource, from = 0): IndicatorResult {
    const series = fullPlan.view(source);
    const hits = flagged(series.slice(names.length), signals, from);
    return {
      plots: byName(names, series),
      signals: hits.filter(({ index, rule }) => countsAt(rule, source.bars, index)),
    };
  }

  return {
    id,
    params,
    label,
    title: titleOf(declaration, params),
    premium,
    needsBenchmark: fullPlan.reads('benchmark'),
    signals,
    warmUp: Math.max(...plotTerms.map((term) => term.start)),
    window: Math.max(fullPlan.window, ...signals.map(({ tradedWithin = 0 }) => tradedWithin + 1)),
    compute(source) {
      const { plots, signals } = trace(source);
      return {
        plots: byName(
          names,
          names.map((name) => plots[name].slice()),
        ),
        signals,
      };
    },
    trace,
    view: (source) => byName(names, plotPlan.view(source)),
    findSignals: (source) => trace(source).signals,
    latest(source) {
      const values = fullPlan.latest(source);
      const { bars } = source;
      return {
        values: byName(names, values),
        signals: signals.filter((rule, at) => values[names.length + at] > 0 && countsAt(rule, bars, bars.length - 1)),
      };
    },
    lacksHistory: (source) => fullPlan.lacksHistory(source),
  };
}

const MOST_KEPT = 5000;
const prepared = new Map<string, Indicator>();

/** Throws a RuleError for an unknown id or a bad parameter. */
export function prepareIndicator(id: string, given: IndicatorParams | number[] = {}): Indicator {
  const declaration = findDeclaration(id);
  if (!declaration) {
    throw new RuleError(
      'UNKNOWN_INDICATOR',
      [`There is no indicator called ${id}`, `沒有名為 ${id} 的指標`],
      'indicatorId',
    );
  }
  const params = resolveParams(declaration.params, given);
  const key = `${declaration.id}(${Object.values(params).join()})`;
  const indicator = prepared.get(key) ?? build(declaration, params, key);
  if (prepared.size >= MOST_KEPT) prepared.clear();
  prepared.set(key, indicator);
  return indicator;
}
