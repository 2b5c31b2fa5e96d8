import { parse, tokenize, tokenTypes, type AstExpression, type Token } from '@borgar/fx/xlsx';
import { columnOf, type Address } from '../model/address';
import type { Locator } from './locate';
import type { Evaluate } from './operands';

/** Cells that a formula reads. */
export interface Input {
  locate: Locator['locate'];
  /** As in SUM(A1:A9): what the texts among them say makes no difference. */
  ignoresText: boolean;
}

/** A compiled formula. It serves every cell that holds a copy of that formula. */
export interface Program {
  evaluate: Evaluate;
  inputs: Input[];
  /** As with INDIRECT: it can read more than its inputs. */
  readsAnywhere: boolean;
  /** As with TODAY and RAND: it can change while no cell does. */
  isVolatile: boolean;
  /** It hands several values to something that takes one, so as an array formula it means something else. */
  usesArrays: boolean;
}

/** Files mark newer functions and the variables of LET and LAMBDA with prefixes that users never see. */
export function withoutFilePrefixes(name: string): string {
  return name.replace(/^(_xl(fn|ws|pm|op|eta)\.)+/i, '');
}

/** A deleted cell leaves "Prices!#REF!" behind, and a deleted sheet "#REF!A1". Both are just the error. */
function withBareErrors(text: string): string {
  if (!text.includes('#REF!')) return text;
  const broken = /"[^"]*"|(?:'(?:[^']|'')+'!|[\p{L}\d_.]+!)?#REF!(?:#REF!|[$\w:]+)?/gu;
  return text.replace(broken, (part) => (part.startsWith('"') ? part : '#REF!'));
}

/** A minus is an operator, except in an array like {-1,2}, which holds only values. */
function withSignedArrayNumbers(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  let isInArray = false;
  for (const token of tokens) {
    if (token.value === '{' || token.value === '}') isInArray = token.value === '{';
    const isNegative = isInArray && token.type === tokenTypes.NUMBER && joined.at(-1)?.value === '-';
    if (isNegative) joined.splice(-1, 1, { ...token, value: `-${token.value}` });
    else joined.push(token);
  }
  return joined;
}

/** Gives nothing for text that is no formula. */
export function parseFormula(text: string): AstExpression | undefined {
  const tokens = tokenize(withBareErrors(text), { negativeNumbers: false }).map((token) =>
    token.type === tokenTypes.FUNCTION ? { ...token, value: withoutFilePrefixes(token.value) } : token,
  );
  if (tokens.some((token) => token.unterminated)) return undefined;
  try {
    return parse(withSignedArrayNumbers(tokens));
  } catch {
    return undefined;
  }
}

/** Quoted text and names, a table's columns, a cell, or whole columns or rows. */
const SHAPE_PART =
  /"[^"]*"|'[^']*'|\[(?:'.|[^\]])*\]|(?<![\w.$\\?\u0080-\uffff])(?:(\$?[A-Z]{1,2})(\$?[1-9]\d{0,5})(?![\w.(![\\?\u0080-\uffff]|:[^:!(),"']*!)|(\$?[A-Za-z]{1,3}\$?\d|[A-Za-z$]{1,4}\.?:|\$?\d+\.?:))/g;

/**
 * A key that copies of one formula share, much like its R1C1 form and far quicker to get. Where a formula has
 * references that this does not make relative, the key names the formula's own column or cell.
 */
export function shapeOf(text: string, { row, column }: Address): string {
  let shape = '';
  let copiedUpTo = 0;
  for (let part = SHAPE_PART.exec(text); part; part = SHAPE_PART.exec(text)) {
    shape += text.slice(copiedUpTo, part.index) + shapeOfPart(part, row, column);
    copiedUpTo = SHAPE_PART.lastIndex;
  }
  return shape + text.slice(copiedUpTo);
}

function shapeOfPart(
  { 0: part, 1: letters, 2: digits, 3: other }: RegExpExecArray,
  row: number,
  column: number,
): string {
  if (other) return `${part}\0${column}\0${/\d/.test(other) ? row : ''}\0`;
  if (!letters || !digits) return part;
  const across = letters.startsWith('$') ? letters : columnOf(letters) - column;
  return `\0${across}\0${digits.startsWith('$') ? digits : Number(digits) - row}\0`;
}
