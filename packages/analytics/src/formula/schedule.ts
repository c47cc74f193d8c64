import type { Primitive } from '../series';
import type { Node, Term } from './graph';
import { BAR_SLOTS } from './slots';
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
  /** Where its values are. A buffer is handed on once its last reader has run. */
  slot: number;
  /** Its operands' slots. The first stands in for any that it lacks. */
  a: number;
  b: number;
  c: number;
}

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
    slot: 0,
    a: 0,
    b: 0,
    c: 0,
  };
}

function spreadNeeds(steps: Step[]): void {
  for (const step of steps.toReversed()) {
    step.span += step.needed - 1;
    for (const operand of step.operands) operand.needed = Math.max(operand.needed, step.span);
  }
}

function assignSlots(steps: Step[], results: Step[]): void {
  const lastReader = new Map(steps.flatMap((step) => step.operands.map((operand) => [operand, step] as const)));
  for (const result of results) lastReader.delete(result);
  const free: number[] = [];
  let made = BAR_SLOTS.length;
  for (const step of steps) {
    step.slot = step.input?.origin === 'bars' ? BAR_SLOTS.indexOf(step.input.column) : (free.pop() ?? made++);
    [step.a = 0, step.b = step.a, step.c = step.a] = step.operands.map(({ slot }) => slot);
    for (const operand of new Set(step.operands)) {
      if (lastReader.get(operand) === step && operand.slot >= BAR_SLOTS.length) free.push(operand.slot);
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
  assignSlots(steps, results);
  return { steps, results };
}
