import * as series from '../../series';
import { plain, type NativeFunction } from './define';

/** A product with a number remembers its parts, so that a sum can take it in without a pass of its own. */
const product: NativeFunction = {
  arity: 2,
  build(graph, name, [a, b]) {
    const term = graph.apply(name, series.multiply, [a, b]);
    const [of, factor] = a.value === undefined ? [a, b.value] : [b, a.value];
    return factor ? { ...term, multiple: { of, factor } } : term;
  },
};

const sum = (sign: 1 | -1): NativeFunction => ({
  arity: 2,
  build(graph, _name, [a, b]) {
    const { of, factor } = b.multiple ?? { of: b, factor: 1 };
    return graph.apply(`+${sign * factor}*`, series.addScaled(sign * factor), [a, of]);
  },
});

export const OPERATORS = {
  '+': sum(1),
  '-': sum(-1),
  '*': product,
  '>': plain(2, series.greater),
  '=': plain(2, series.equal),
  AND: plain(2, series.both),
  OR: plain(2, series.either),
  NOT: plain(1, series.not),
};
