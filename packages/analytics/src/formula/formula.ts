import { FORMULA_LIMITS } from '@tidebell/shared';
import type { Series } from '../series';
import { Graph } from './graph';
import { Plan } from './plan';
import { refuse } from './rule-error';
import { Scope } from './scope';
import type { SeriesSource } from './sources';

export interface Formula {
  /** How many recent bars `latest` needs. */
  window: number;
  /** Each `NAME:…` line on every bar, by its name in lower case. */
  compute(source: SeriesSource): Record<string, Series>;
  latest(source: SeriesSource): Record<string, number>;
}

export function byName<Value>(names: readonly string[], values: readonly Value[]): Record<string, Value> {
  const named: Record<string, Value> = {};
  for (let index = 0; index < names.length; index++) named[names[index]] = values[index];
  return named;
}

/** A formula's names, for reading its outputs or adding lines that use them. */
export function scopeOf(text: string, constants: Record<string, number> = {}, graph = new Graph()): Scope {
  const scope = new Scope(graph, constants);
  scope.add(text);
  return scope;
}

export function compileFormula(text: string, constants: Record<string, number> = {}): Formula {
  const scope = scopeOf(text, constants);
  const names = [...scope.outputs.keys()];
  const plan = new Plan(JSON.stringify([text, constants]), [...scope.outputs.values()]);
  return {
    window: plan.window,
    compute: (source) =>
      byName(
        names,
        plan.view(source).map((values) => values.slice()),
      ),
    latest: (source) => byName(names, plan.latest(source)),
  };
}

/** Refuses a plan that would take more than a user's share of work. */
export function checkWork(plan: Plan): void {
  const { history, stepsPerBar, work } = FORMULA_LIMITS;
  if (plan.window > history) {
    refuse([
      `This looks back over more than ${history} bars. Use shorter periods`,
      `所需的歷史數據超過 ${history} 根K線，請縮短週期`,
    ]);
  }
  if (plan.stepsPerBar > stepsPerBar || plan.work > work) {
    refuse(['This takes too much work. Use fewer lines or shorter periods', '運算量超出上限，請減少行數或縮短週期']);
  }
}
