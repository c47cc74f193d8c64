import type { Bilingual, CbbcTerms } from '@tidebell/shared';
import type { Bars } from '../bars';
import { compileFormula, type Formula } from '../formula';

/** One security's daily bars, ending on the day that is screened. */
export interface Candidate {
  bars: Bars;
  index?: Bars;
  cbbc?: { terms: CbbcTerms; underlying: Bars };
}

/** `strength` ranks a model's hits. The rest fill in its reason. */
export type Figures = { strength: number } & Record<string, number | string>;

export interface Model {
  id: string;
  name: Bilingual;
  /** The rule in words, as users read it. */
  rule: Bilingual;
  screens: 'stock' | 'cbbc';
  /** Clauses with `{figure:unit}` in them. One whose figure is not known is left out. */
  reason: Bilingual[];
  /** Gives nothing for a miss. */
  judge(candidate: Candidate): Figures | undefined;
}

export interface BuiltIn {
  id: string;
  name: Bilingual;
  description: Bilingual;
  premium?: boolean;
  needsIndex?: boolean;
  models: Model[];
}

/** A model of stocks whose formula has the lines HIT and STRENGTH, and one for each figure of its reason. */
export function formulaModel({ formula, ...model }: Omit<Model, 'screens' | 'judge'> & { formula: string }): Model {
  let compiled: Formula | undefined;
  return {
    ...model,
    screens: 'stock',
    judge({ bars }) {
      const { hit, strength, ...figures } = (compiled ??= compileFormula(formula)).latest({ bars });
      return hit > 0 ? { strength, ...figures } : undefined;
    },
  };
}
