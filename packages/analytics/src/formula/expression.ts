import { FORMULA_LIMITS, type Bilingual } from '@tidebell/shared';
import jsep from 'jsep';
import { formulaError, type Span } from './rule-error';

/** An operator is a call named by its sign, and a bare name is one without `operands`. */
export type Expression = { span: Span } & (
  { kind: 'number'; value: number } | { kind: 'text' } | { kind: 'call'; name: string; operands?: Expression[] }
);

export const NAME_PATTERN = '[A-Z_%\\u0080-\\uffff][\\w%\\u0080-\\uffff]*';
export const TOO_DEEP: Bilingual = [
  `This is nested too deeply: the limit is ${FORMULA_LIMITS.depth} brackets. Split it into lines with :=`,
  `嵌套太深，上限為 ${FORMULA_LIMITS.depth} 層括號。請用 := 分成多行`,
];
/** A chain of operators nests too, though it has no brackets. */
const DEEPEST_TREE = 8 * FORMULA_LIMITS.depth;

const OPERATORS_BY_PRECEDENCE = ['OR ||', 'AND &&', '= == <> !=', '< > <= >=', '+ -', '* /'];
jsep.removeAllBinaryOps();
OPERATORS_BY_PRECEDENCE.forEach((signs, rank) => signs.split(' ').forEach((sign) => jsep.addBinaryOp(sign, rank + 1)));
jsep.addIdentifierChar('%');

// jsep keeps no positions, so each token is stamped with where it began.
const tokenStarts: number[] = [];
jsep.hooks.add('gobble-token', function () {
  // It calls no hook after a number.
  if (!/[\d.]/.test(this.char)) tokenStarts.push(this.index);
});
jsep.hooks.add('after-token', ({ node }) => {
  const start = tokenStarts.pop();
  if (node) node.start ??= start;
});

const TOKEN = new RegExp(
  `${NAME_PATTERN}(?:\\.${NAME_PATTERN})*|[\\d.]+(?:E[+-]?\\d+)?|''|<>|[<>=!]=|&&|\\|\\||\\S`,
  'g',
);
const JOINERS = new Set([',', ...OPERATORS_BY_PRECEDENCE.join(' ').split(' ')]);

/** Values and operators must take turns. jsep lets some slips through, such as MA(C 5), and words others for programmers. */
function checkTurns(source: string, spanAt: (index: number, length: number) => Span): void {
  let last = { token: '', index: 0 };
  let wantsValue = true;
  for (const { 0: token, index } of source.matchAll(TOKEN)) {
    const fail = (reason: Bilingual) => formulaError(spanAt(index, token.length), reason);
    const joins = JOINERS.has(token);
    const isSign = wantsValue && '+-!'.includes(token);
    const opensCall = token === '(' && !/^[\d.)']/.test(last.token);
    if (':&|'.includes(token)) throw fail([`${token} is not expected here`, `這裏不應出現「${token}」`]);
    if (wantsValue && !isSign && (joins || (token === ')' && last.token !== '('))) {
      throw fail([`A value is missing before ${token}`, `「${token}」之前缺少數值`]);
    }
    if (!wantsValue && !joins && token !== ')' && !opensCall) {
      throw last.token === 'NOT'
        ? fail(['NOT needs brackets, as in NOT(C>O)', 'NOT 須加括號，例如 NOT(C>O)'])
        : fail([
            `An operator, comma or semicolon is missing before ${token}`,
            `「${token}」之前缺少運算符、逗號或分號`,
          ]);
    }
    wantsValue = joins || token === '!' || token === '(';
    last = { token, index };
  }
  if (wantsValue)
    throw formulaError(spanAt(last.index, last.token.length), ['A value is missing here', '這裏缺少數值']);
}

function nameOf(expression: jsep.Expression): string | undefined {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Identifier') return node.name;
  if (node.type !== 'MemberExpression' || node.object.type !== 'Identifier') return undefined;
  return `${nameOf(node.object)}.${nameOf(node.property)}`;
}

/** Parses one expression of a tidied formula. */
export function parseExpression(whole: Span): Expression {
  const source = `${whole.text.slice(whole.position, whole.position + whole.length)} `;
  const spanAt = (index: unknown, length: number): Span => ({
    text: whole.text,
    position: whole.position + (typeof index === 'number' ? Math.min(index, whole.length) : source.search(/\S/)),
    length,
  });
  const unreadable = (index: unknown) =>
    formulaError(spanAt(index, 1), ['This is not a number, a name or a call', '這不是數字、名稱或函數']);

  function convert(node: jsep.Expression, depth: number): Expression {
    if (depth > DEEPEST_TREE) throw formulaError(spanAt(node.start, 1), TOO_DEEP);
    const call = (name: string | undefined, operands?: jsep.Expression[]): Expression => {
      if (!name) throw unreadable(node.start);
      const converted = operands?.map((operand) => convert(operand, depth + 1));
      return { kind: 'call', name, operands: converted, span: spanAt(node.start, name.length) };
    };
    const core = node as jsep.CoreExpression;
    switch (core.type) {
      case 'Literal': {
        const span = spanAt(core.start, core.raw.length);
        return typeof core.value === 'number' ? { kind: 'number', value: core.value, span } : { kind: 'text', span };
      }
      case 'BinaryExpression':
        return call(core.operator, [core.left, core.right]);
      case 'UnaryExpression':
        return call(`${core.operator}X`, [core.argument]);
      case 'CallExpression':
        return call(nameOf(core.callee), core.arguments);
      default:
        return call(nameOf(core));
    }
  }

  checkTurns(source, spanAt);
  let tree: jsep.Expression;
  try {
    tokenStarts.length = 0;
    tree = jsep(source);
  } catch (error) {
    throw unreadable(error instanceof Error && 'index' in error ? error.index : undefined);
  }
  return convert(tree, 0);
}
