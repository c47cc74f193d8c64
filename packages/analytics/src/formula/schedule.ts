import type { Primitive, Series } from '../series';
import type { Node, Term } from './graph';
import type { Input } from './sources';

/** A node as one plan runs it. Every step has the same shape, which keeps the loop over them fast. */
export interface Step {
  input: Input | undefined;
  run: Primitive['run'] | undefined;
  warmUp: number;
  cost: number;
  carries: Primitive['carries'];
  /** True if it must start afresh after each gap in its operands. */
  restarts: boolean;
  operands: Step[];
  from: number;
  /** How many of its newest values go into the plan's latest ones, and how many bars it must run over for them. */
  needed: number;
  span: number;
  /** Which scratch buffer it writes. A buffer is handed on once its last reader has run. */
  buffer: number;
  /** Its values and its operands' in the current run. */
  values: Series;
  operandValues: Series[];
}

const NOT_RUN = new Float64Array(0);

function stepFor({ action, operands, from }: Node, stepOf: (node: Node) => Step): Step {
  const primitive = 'run' in action ? action : undefined;
  return {
    input: 'run' in action ? undefined : action,
    run: primitive?.run,
    warmUp: primitive?.warmUp ?? 0,
    cost: primitive ? (primitive.cost ?? 1) : 0,
    carries: primitive?.carries,
    restarts: !primitive?.readsGaps && operands.some((operand) => operand.hasGaps),
    operands: operands.map(stepOf),
    from,
    needed: 1,
    span: 1 + (primitive?.memory ?? primitive?.warmUp ?? 0),
    buffer: 0,
    values: NOT_RUN,
    operandValues: operands.map(() => NOT_RUN),
  };
}

function spreadNeeds(steps: Step[]): void {
  for (const step of steps.toReversed()) {
    step.span += step.needed - 1;
    for (const operand of step.operands) operand.needed = Math.max(operand.needed, step.span);
  }
}

function assignBuffers(steps: Step[], results: Step[]): void {
  const lastReader = new Map(steps.flatMap((step) => step.operands.map((operand) => [operand, step] as const)));
  for (const result of results) lastReader.delete(result);
  const free: number[] = [];
  let made = 0;
  for (const step of steps) {
    step.buffer = free.pop() ?? made++;
    for (const operand of new Set(step.operands)) {
      if (lastReader.get(operand) === step) free.push(operand.buffer);
    }
  }
}

/** The steps that these terms depend on, in an order in which they can run, and the step behind each term. */
export function schedule(terms: readonly Term[]): { steps: Step[]; results: Step[] } {
  const nodes = new Set(terms.map((term) => term.node));
  for (const node of nodes) node.operands.forEach((operand) => nodes.add(operand));

  const byId: Step[] = [];
  const stepOf = (node: Node) => byId[node.id];
  const steps = [...nodes].sort((a, b) => a.id - b.id).map((node) => (byId[node.id] = stepFor(node, stepOf)));
  const results = terms.map((term) => stepOf(term.node));
  spreadNeeds(steps);
  assignBuffers(steps, results);
  return { steps, results };
}
