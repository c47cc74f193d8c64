import { FORMULA_LIMITS, type Bilingual } from '@tidebell/shared';
import { formulaError } from './rule-error';

const LOOK_ALIKES: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '−': '-',
  '–': '-',
  '×': '*',
  '÷': '/',
};
const COMMENT_OR_TEXT = /\{[^}]*\}?|\/\/.*|'[^'\n]*'?/g;
const STRAY_CHARACTER = /[^\s\w\u0080-\uffff%'.,;:()+\-*/<>=!&|]|[≥≤≠。、【】]/;

function plainCharacter(character: string): string {
  if (/[\s\p{Cf}]/u.test(character)) return ' ';
  const plain = LOOK_ALIKES[character] ?? character.normalize('NFKC').toUpperCase();
  return plain.length === 1 ? plain : character;
}

function whyStray(character: string): Bilingual {
  return character === '#'
    ? [
        'A formula reads one period. For another, such as #WEEK, add a condition on that period',
        '一條公式只讀取一個週期。如需 #WEEK 等其他週期，請另加一項該週期的條件',
      ]
    : [`The character ${character} has no meaning in a formula`, `公式不能使用「${character}」這個符號`];
}

/**
 * The text in upper case and half-width punctuation, with comments and the insides of texts blanked.
 * Every character keeps its position, so that mistakes can be pointed at in what was typed.
 */
export function tidy(text: string): string {
  const { characters } = FORMULA_LIMITS;
  const errorAt = (position: number, reason: Bilingual) => formulaError({ text, position, length: 1 }, reason);
  if (text.length > characters) {
    throw errorAt(characters, [
      `A formula can have at most ${characters} characters`,
      `公式最多只可有 ${characters} 個字元`,
    ]);
  }

  const tidied = text
    .replace(/[^\n -`{-~]/g, plainCharacter)
    .replace(COMMENT_OR_TEXT, (found: string, position: number) => {
      if (/^\{[^}]*$/.test(found)) throw errorAt(position, ['This comment has no closing }', '這段註解缺少結尾的 }']);
      if (/^'[^']*$/.test(found)) throw errorAt(position, ['This text has no closing quote', '這段文字缺少結尾的引號']);
      return found.startsWith("'") ? "''".padEnd(found.length) : found.replace(/./g, ' ');
    })
    // Double quotes only ever wrap a reference such as "KDJ.J", which reads the same without them.
    .replaceAll('"', ' ');

  const stray = STRAY_CHARACTER.exec(tidied);
  if (stray) throw errorAt(stray.index, whyStray(stray[0]));
  return tidied;
}
