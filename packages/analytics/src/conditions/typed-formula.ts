import { checkWork, Graph, locating, Plan, Scope, type Lookup, type Term } from '../formula';
import type { Field } from './field';
import { indicatorField } from './indicator-fields';

/** A user's own formula as a field. Throws a RuleError that says where and why, if it is wrong or too large. */
export function typedFormulaField(text: string): Field {
  let premium = false;
  function addTo(graph: Graph): Term {
    const added = new Map<string, Term | undefined>();
    const catalogue: Lookup = (name, settings) => {
      const id = name.toLowerCase().replace('.', `(${settings.join()}).`);
      if (!added.has(id)) {
        const field = indicatorField(id);
        premium ||= Boolean(field?.premium);
        added.set(id, field?.addTo(graph));
      }
      return added.get(id);
    };
    return new Scope(graph, {}, catalogue).add(text);
  }

  const plan = new Plan(text, [addTo(new Graph())]);
  locating({ text, position: 0, length: text.length }, () => checkWork(plan));
  return { name: ['The formula', '自訂公式'], group: 'indicator', unit: 'number', premium, addTo };
}
