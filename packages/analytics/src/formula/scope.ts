import type { Expression } from './expression';
import { DERIVED_FUNCTIONS } from './functions/derived';
import { NATIVE_FUNCTIONS } from './functions/native';
import { DRAWING_CALLS, FUTURE_FUNCTIONS, MARKING_CALLS, whyRefused } from './functions/refused';
import type { Graph, Term } from './graph';
import { formulaError, locating, refuse } from './rule-error';
import { INPUTS } from './sources';
import { parseFormula, type Statement } from './statements';

/** Gives the series behind a name that the language does not know, such as KDJ.J, if there is one. */
export type Lookup = (name: string, settings: number[]) => Term | undefined;

function checkArity(name: string, wanted: number, given: number): void {
  if (given === wanted) return;
  const values = wanted === 1 ? 'value' : 'values';
  refuse([
    `${name} takes ${wanted} ${values} in brackets, not ${given}`,
    `${name} 需要 ${wanted} 個參數，而不是 ${given} 個`,
  ]);
}

function checkNoFuture(expression: Expression): void {
  if (expression.kind !== 'call' || !expression.operands) return;
  if (FUTURE_FUNCTIONS.has(expression.name)) throw formulaError(expression.span, whyRefused(expression.name, true));
  expression.operands.forEach(checkNoFuture);
}

/** The names of one formula, as its lines are added to a graph. */
export class Scope {
  /** The `NAME:…` lines so far, by their names in lower case. */
  readonly outputs = new Map<string, Term>();
  private readonly names = new Map<string, Term>();

  constructor(
    private readonly graph: Graph,
    given: Record<string, number | Term> = {},
    private readonly lookup?: Lookup,
  ) {
    for (const [name, value] of Object.entries(given)) {
      this.names.set(name.toUpperCase(), typeof value === 'number' ? graph.constant(value) : value);
    }
  }

  /** Adds a formula's lines, and gives its value: the last output or, failing one, where its last marker is drawn. */
  add(text: string): Term {
    const statements = parseFormula(text);
    const value = this.addStatements(statements);
    if (value) return value;
    throw formulaError(statements.at(-1)?.expression.span ?? { text, position: 0, length: 0 }, [
      'The formula has no result. End it with a line such as C>MA(C,20); that has no :=',
      '公式沒有輸出。請以不含 := 的一行作結，例如 C>MA(C,20);',
    ]);
  }

  private addStatements(statements: Statement[]): Term | undefined {
    let output: Term | undefined;
    let marker: Term | undefined;
    for (const { name, isOutput, expression } of statements) {
      checkNoFuture(expression);
      if (expression.kind === 'call' && expression.operands?.length && DRAWING_CALLS.has(expression.name)) {
        if (MARKING_CALLS.has(expression.name)) marker = this.termOf(expression.operands[0]);
        continue;
      }
      const term = this.termOf(expression);
      if (name) this.names.set(name, term);
      if (name && isOutput) this.outputs.set(name.toLowerCase(), term);
      if (isOutput) output = term;
    }
    return output ?? marker;
  }

  private termOf(expression: Expression): Term {
    if (expression.kind === 'number') return this.graph.constant(expression.value);
    if (expression.kind === 'text') {
      throw formulaError(expression.span, [
        'A text can only be drawn, not calculated with',
        '文字只可用於繪圖，不能用來計算',
      ]);
    }
    const { name, operands, span } = expression;
    const named = operands ? undefined : this.names.get(name);
    if (named) return named;
    const isKnown = INPUTS.has(name) || NATIVE_FUNCTIONS.has(name) || DERIVED_FUNCTIONS.has(name) || name.includes('.');
    const terms = isKnown ? (operands ?? []).map((operand) => this.termOf(operand)) : undefined;
    return locating(span, () => (terms && this.call(name, terms)) ?? refuse(whyRefused(name, Boolean(operands))));
  }

  private call(name: string, terms: Term[]): Term | undefined {
    const input = INPUTS.get(name);
    if (input) {
      checkArity(name, 0, terms.length);
      return this.graph.input(input);
    }
    const native = NATIVE_FUNCTIONS.get(name);
    if (native) {
      checkArity(name, native.arity, terms.length);
      return native.build(this.graph, name, terms);
    }
    const derived = DERIVED_FUNCTIONS.get(name);
    if (derived) {
      checkArity(name, derived.parameters.length, terms.length);
      const given = Object.fromEntries(derived.parameters.map((parameter, index) => [parameter, terms[index]]));
      return new Scope(this.graph, given).addStatements(derived.body);
    }
    const settings = terms.map((term) => term.value ?? NaN);
    return this.lookup?.(name, settings);
  }
}
