import type { IndicatorParams, ParamDef } from '@tidebell/shared';

/** Parameters while they are typed: null when empty, NaN when not a number, and left out for the default. */
export type TypedParams = Record<string, number | null | undefined>;

export const typedValue = (def: ParamDef, typed: TypedParams): number | null =>
  typed[def.name] === undefined ? def.default : (typed[def.name] ?? null);

export const fitsParam = ({ min, max, step }: ParamDef, value: number | null): value is number =>
  value !== null && value >= min && value <= max && (step !== 1 || Number.isInteger(value));

/** Every parameter's value, or undefined while one of them is out of bounds. */
export function settleParams(defs: ParamDef[], typed: TypedParams): IndicatorParams | undefined {
  const params: IndicatorParams = {};
  for (const def of defs) {
    const value = typedValue(def, typed);
    if (!fitsParam(def, value)) return undefined;
    params[def.name] = value;
  }
  return params;
}
