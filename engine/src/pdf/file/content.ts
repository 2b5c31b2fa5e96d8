import { concatBytes } from '@noble/hashes/utils.js';
import { decodedData } from './decode';
import { isStream, latin1Bytes, latin1Text, type Dict } from './objects';

export interface ContentListener {
  /** A name among the operands, without its slash. */
  onName?: (name: string) => void;
  /** `start` is where the operator's operands begin, and `end` is just behind the operator. */
  onOperator?: (operator: string, start: number, end: number) => void;
}

const code = (character: string): number => character.charCodeAt(0);
const OPEN = code('(');
const CLOSE = code(')');
const BACKSLASH = code('\\');
const SLASH = code('/');
const PERCENT = code('%');
const LESS = code('<');
const GREATER = code('>');
const LINE_ENDS = [code('\n'), code('\r')];

const LETTER = 0;
const NUMERIC = 1;
const SPACE = 2;
const DELIMITER = 3;
const KINDS = new Uint8Array(256).fill(LETTER);
for (const character of '0123456789+-.') KINDS[code(character)] = NUMERIC;
for (const character of '\0\t\n\f\r ') KINDS[code(character)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[code(character)] = DELIMITER;

const kindAt = (content: Uint8Array, at: number): number => KINDS[content[at] ?? 0] ?? SPACE;

/** A page's content streams, decoded and joined. */
export function pageContent(page: Dict): Uint8Array {
  const parts = page.list('Contents').filter(isStream).map(decodedData);
  return parts.length === 1 && parts[0]
    ? parts[0]
    : concatBytes(...parts.flatMap((part) => [part, latin1Bytes('\n')]));
}

/** Goes through a content stream without building its operands (ISO 32000, 7.8.2). */
export function scanContent(content: Uint8Array, { onName, onOperator }: ContentListener): void {
  let operandsStart = 0;
  for (let at = 0; at < content.length;) {
    const start = at;
    at = endOfToken(content, start);
    if (content[start] === SLASH) {
      onName?.(unescapeName(latin1Text(content, start + 1, at)));
    } else if (kindAt(content, start) === LETTER) {
      const word = latin1Text(content, start, at);
      if (word === 'true' || word === 'false' || word === 'null') continue;
      if (word === 'ID') at = endOfInlineImage(content, at);
      onOperator?.(word, operandsStart, at);
      operandsStart = at;
    }
  }
}

function endOfToken(content: Uint8Array, start: number): number {
  const first = content[start];
  let at = start + 1;
  if (first === OPEN) return endOfString(content, at);
  if (first === LESS)
    return content[at] === LESS ? at + 1 : content.indexOf(GREATER, at) + 1 || content.length;
  if (first === PERCENT) {
    while (at < content.length && !LINE_ENDS.includes(content[at] ?? 0)) at++;
  } else if (first === SLASH || kindAt(content, start) < SPACE) {
    while (kindAt(content, at) < SPACE) at++;
  }
  return at;
}

function endOfString(content: Uint8Array, start: number): number {
  let at = start;
  for (let depth = 1; depth > 0 && at < content.length; at++) {
    if (content[at] === BACKSLASH) at++;
    else if (content[at] === OPEN) depth++;
    else if (content[at] === CLOSE) depth--;
  }
  return at;
}

/** The pixels have no stated length. They end at an "EI" that is followed by text, not by more pixels. */
function endOfInlineImage(content: Uint8Array, start: number): number {
  for (let at = content.indexOf(code('E'), start); at >= 0; at = content.indexOf(code('E'), at + 1)) {
    const ahead = latin1Text(content, at, Math.min(at + 12, content.length));
    if (/^EI([\t\n\r ][\t\n\r -~]*)?$/.test(ahead)) return at;
  }
  return content.length;
}

function unescapeName(name: string): string {
  if (!name.includes('#')) return name;
  return name.replace(/#([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}
