import { checkWork, Graph, locating, Plan, Scope, type Lookup } from '../formula';
import type { Field } from './field';
import { indicatorField } from './indicator-fields';

/** A user's own formula as a field. Throws a RuleError that says where and why, if it is wrong or too large. */
export function typedFormulaField(text: string): Field {
  let premium = false;
  const catalogue: Lookup = (graph, name, settings) => {
    const field = indicatorField(name.toLowerCase().replace('.', `(${settings.join()}).`));
    premium ||= Boolean(field?.premium);
    return field?.addTo(graph);
  };
  const addTo = (graph: Graph) => new Scope(graph, {}, catalogue).add(text);

  const plan = new Plan(text, [addTo(new Graph())]);
  locating({ text, position: 0, length: text.length }, () => checkWork(plan));
  return { name: ['The formula', '自訂公式'], group: 'indicator', unit: 'number', premium, addTo };
}
