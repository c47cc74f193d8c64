import { DERIVED_FUNCTIONS } from '../../packages/analytics/src/formula/functions/derived';
import { NATIVE_FUNCTIONS } from '../../packages/analytics/src/formula/functions/native';
import { INPUTS } from '../../packages/analytics/src/formula/sources';

/** Every name that a formula can use without defining it. */
export function describeLanguage() {
  const words = [
    ...Array.from(NATIVE_FUNCTIONS, ([name, { arity }]) => ({ name, arity })),
    ...Array.from(DERIVED_FUNCTIONS, ([name, { parameters }]) => ({ name, arity: parameters.length })),
  ].filter(({ name }) => /^\w/.test(name));
  return {
    functions: words.filter(({ arity }) => arity > 0),
    series: [...INPUTS.keys(), ...words.filter(({ arity }) => arity === 0).map(({ name }) => name)],
  };
}
