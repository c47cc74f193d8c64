import type { Bilingual, FieldGroup, ValueUnit } from '@tidebell/shared';
import { Scope, type Graph, type Term } from '../formula';
import { either } from '../series';

/** One side of a condition. */
export interface Field {
  name: Bilingual;
  /** Longer names by which a search should also find it. */
  aliases?: Bilingual;
  group: FieldGroup;
  unit: ValueUnit;
  premium?: boolean;
  addTo(graph: Graph): Term;
}

export const formulaField = (group: FieldGroup, unit: ValueUnit, formula: string, name: Bilingual): Field => ({
  name,
  group,
  unit,
  addTo: (graph) => new Scope(graph).add(formula),
});

export const anyOf = (graph: Graph, flags: Term[]): Term => flags.reduce((a, b) => graph.apply('any', either, [a, b]));
