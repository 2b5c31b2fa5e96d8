// Finds where the elements of a part lie without parsing them. It is many times faster than parsing, so
// a long file costs only as much as the stretches of it that are read.
import { FolioError } from '@folio/contract/errors';
import { localName } from '../ooxml/xml';
import type { Range } from './model';

export interface Outlined extends Range {
  /** Without its prefix. */
  name: string;
  contentStart: number;
}

/** About a screen of text. */
const STRETCH_LENGTH = 8000;

export const BLOCK_NAMES = new Set(['p', 'tbl', 'altChunk', 'AlternateContent', 'oMathPara', 'oMath']);
const HOLDS_PARAGRAPH = /<(?:\w+:)?p[\s/>]/;

const NOT_A_TAG = String.raw`<!--[^]*?-->|<!\[CDATA\[[^]*?\]\]>|<\?[^]*?\?>`;
const REST_OF_TAG = String.raw`(?=[\s/>])(?:[^<>"']|"[^"<]*"|'[^'<]*')*>`;
const ANY_TAG = new RegExp(String.raw`${NOT_A_TAG}|<(/?)([\p{L}\p{N}_:.-]+)${REST_OF_TAG}`, 'gu');
const tagsByName = new Map<string, RegExp>();

function endOfElement(source: string, name: string, contentStart: number): number {
  const tags = tagsByName.get(name) ?? new RegExp(`${NOT_A_TAG}|<(/?)${name}${REST_OF_TAG}`, 'g');
  tagsByName.set(name, tags);
  tags.lastIndex = contentStart;
  let depth = 1;
  while (depth > 0) {
    const tag = tags.exec(source);
    if (!tag) throw new FolioError('fileCorrupt', `The element ${name} never ends.`);
    if (tag[1] === '/') depth--;
    else if (tag[1] === '' && !tag[0].endsWith('/>')) depth++;
  }
  return tags.lastIndex;
}

/** The elements in `parent`, or without one the part's root. */
export function outline(source: string, parent?: Outlined): Outlined[] {
  const children: Outlined[] = [];
  let at = parent?.contentStart ?? 0;
  while (at < (parent?.end ?? source.length)) {
    ANY_TAG.lastIndex = at;
    const tag = ANY_TAG.exec(source);
    if (!tag || tag[1] === '/') break;
    const [text, , name] = tag;
    const contentStart = tag.index + text.length;
    at = name === undefined || text.endsWith('/>') ? contentStart : endOfElement(source, name, contentStart);
    if (name !== undefined)
      children.push({ name: localName({ name }), start: tag.index, contentStart, end: at });
  }
  return children;
}

/** Cuts the paragraphs and tables in `parent` into adjoining stretches, each of which ends with one of them. */
export function stretchesOf(source: string, parent: Outlined): Range[] {
  const stretches: Range[] = [];
  for (const { name, start, end } of outline(source, parent)) {
    if (!BLOCK_NAMES.has(name) && !HOLDS_PARAGRAPH.test(source.slice(start, end))) continue;
    const last = stretches.at(-1);
    if (last && last.end - last.start < STRETCH_LENGTH) last.end = end;
    else stretches.push({ start: last?.end ?? parent.contentStart, end });
  }
  return stretches;
}

const PARAGRAPH_PROPERTIES = /<(?:\w+:)?p(?:\s[^<>]*)?>\s*<((?:\w+:)?pPr)>/g;
const RUN_PROPERTIES = /<((?:\w+:)?rPr)>/g;

/** The content of each paragraph's `w:pPr`. */
export function paragraphPropertiesIn(xml: string): string[] {
  return contentsAfter(PARAGRAPH_PROPERTIES, xml);
}

/** The content of each `w:rPr`. */
export function runPropertiesIn(xml: string): string[] {
  return contentsAfter(RUN_PROPERTIES, xml);
}

/** `opening` ends with a start tag, and captures its name. */
function contentsAfter(opening: RegExp, xml: string): string[] {
  return Array.from(xml.matchAll(opening), ({ 0: tags, 1: name = '', index }) => {
    const start = index + tags.length;
    return xml.slice(start, xml.lastIndexOf('<', endOfElement(xml, name, start) - 1));
  });
}
