import { constant, type Primitive } from '../series';
import type { Input } from './sources';

export interface Node {
  /** Nodes are numbered as they are made, so a node's operands always have lower numbers. */
  id: number;
  action: Primitive | Input;
  operands: Node[];
  /** The first bar on which every operand has warmed up. */
  from: number;
  hasGaps: boolean;
}

/** A series in a graph. It has no value before the bar `start`. */
export interface Term {
  node: Node;
  start: number;
  /** Set if it is the same on every bar. */
  value?: number;
  /** Set if it is another term times a number. */
  multiple?: { of: Term; factor: number };
}

/** The steps of one or more formulas. A step that is asked for twice is made once. */
export class Graph {
  private readonly nodes = new Map<string, Node>();

  constant(given: number): Term {
    const value = Number.isFinite(given) ? given : NaN;
    return { ...this.apply(`${value}`, constant(value), []), value };
  }

  input(input: Input): Term {
    const node = { action: input, operands: [], from: 0, hasGaps: input.origin !== 'bars' };
    return { node: this.share(`${input.origin}.${input.column}`, node), start: 0 };
  }

  /** `name` tells this primitive, with its settings, from every other. */
  apply(name: string, primitive: Primitive, terms: Term[]): Term {
    const isPointwise = primitive.warmUp === 0 && !primitive.memory;
    if (isPointwise && terms.length > 0 && terms.every((term) => term.value !== undefined)) {
      const [a, b = a, c = a] = terms.map((term) => Float64Array.of(term.value ?? NaN));
      const out = new Float64Array(1);
      primitive.run(out, 0, 1, a, b, c);
      return this.constant(out[0]);
    }
    const operands = terms.map((term) => term.node);
    const from = Math.max(0, ...terms.map((term) => term.start));
    const hasGaps = Boolean(primitive.leavesGaps) || operands.some((operand) => operand.hasGaps);
    const key = `${name}:${operands.map((operand) => operand.id).join()}@${from}`;
    return { node: this.share(key, { action: primitive, operands, from, hasGaps }), start: from + primitive.warmUp };
  }

  private share(key: string, fresh: Omit<Node, 'id'>): Node {
    const node = this.nodes.get(key) ?? { id: this.nodes.size, ...fresh };
    this.nodes.set(key, node);
    return node;
  }
}
