import { FORMULA_LIMITS } from '@tidebell/shared';
import { NAME_PATTERN, parseExpression, TOO_DEEP, type Expression } from './expression';
import { formulaError, type Span } from './rule-error';
import { tidy } from './tidy';

export interface Statement {
  name: string | undefined;
  /** False for `NAME:=…`, which only names a value for later lines. */
  isOutput: boolean;
  expression: Expression;
}

// A line's name may start with a digit, as in 5日線, although only one that does not can be referred to.
const LABEL = `(?:\\d*${NAME_PATTERN}|\\d+)`;
const HEADING = new RegExp(`^\\s*(${LABEL})\\s*:(=?)`);
const NEXT_HEADING = new RegExp(` *${LABEL} *:`, 'y');
const DRAWING_STYLE =
  /^(COLOR\w+|RGBX?\w*(\([\d\s,]*\))?|LINETHICK\d|(DOT|DASH)LINE|LINEDOT|(CIRCLE|CROSS|POINT)DOT|(VOL|LINE)?STICK|NO(DRAW|TEXT|FRAME)|DRAWABOVE|(ALIGN|VALIGN|LAYER|PRECIS)\d)$/;

/** Cuts the text into statements, and each at its outer commas. A new line that starts with a name needs no semicolon. */
function split(text: string): Span[][] {
  const statements: Span[][] = [[]];
  const open: number[] = [];
  const at = (position: number): Span => ({ text, position, length: 1 });
  let position = 0;
  for (let index = 0; index <= text.length; index++) {
    const character = text[index] ?? ';';
    NEXT_HEADING.lastIndex = index + 1;
    const ends = character === ';' || (character === '\n' && NEXT_HEADING.test(text));
    if (character === '(' && open.push(index) > FORMULA_LIMITS.depth) throw formulaError(at(index), TOO_DEEP);
    if (character === ')' && open.pop() === undefined) {
      throw formulaError(at(index), ['This bracket closes nothing', '這個右括號沒有對應的左括號']);
    }
    if (ends && open.length > 0) {
      throw formulaError(at(open[open.length - 1]), ['This bracket is never closed', '這個左括號沒有對應的右括號']);
    }
    if (ends || (character === ',' && open.length === 0)) {
      statements[statements.length - 1].push({ text, position, length: index - position });
      position = index + 1;
    }
    if (ends && index < text.length) statements.push([]);
  }
  return statements;
}

const contentOf = ({ text, position, length }: Span) => text.slice(position, position + length);

function checkStyle(style: Span): void {
  const content = contentOf(style);
  const word = content.trim();
  if (!word || DRAWING_STYLE.test(word)) return;
  throw formulaError({ ...style, position: style.position + content.indexOf(word), length: word.length }, [
    'Only a drawing style, such as COLORRED, can follow a comma here. Lines end with a semicolon',
    '這個逗號之後只可寫 COLORRED 等畫線樣式。每行須以分號結束',
  ]);
}

function parseStatement([body, ...styles]: Span[]): Statement {
  const [heading = '', name, assigns] = HEADING.exec(contentOf(body)) ?? [];
  const rest = { text: body.text, position: body.position + heading.length, length: body.length - heading.length };
  const expression = parseExpression(rest);
  styles.forEach(checkStyle);
  return { name, isOutput: !assigns, expression };
}

export const parseFormula = (text: string): Statement[] =>
  split(tidy(text))
    .filter((parts) => parts.some((part) => contentOf(part).trim()))
    .map(parseStatement);
