import { MAX_CHUNK_CHARS } from './ai-requests';

/** Stands for a line break inside a paragraph, because a plain one separates paragraphs. */
const INNER_BREAK = '\u2028';
const LINE_BREAK = /\r\n|\r|\n/g;

/** Where a paragraph may be cut, best first: after a sentence, after a word outside a tag, before a tag. */
const CUTS = [/[.!?…]["'”“’»)]*\s+(?=[^\s\p{Ll}\d])|[。！？]/gu, /\s(?![^<>]{0,80}>)/g, /.(?=<)/g];

/** One line of a chunk: a paragraph, or a piece of one that is too long for a chunk. */
interface Line {
  /** From 0: the place of the line's paragraph in the list that was split. */
  paragraph: number;
  text: string;
}

export interface Chunk {
  /** What is sent: a line for each of `lines`. */
  text: string;
  lines: Line[];
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** The paragraphs in a request's text, blank ones too. */
export function paragraphsIn(text: string): string[] {
  return text.split(LINE_BREAK).map((line) => line.replaceAll(INNER_BREAK, '\n'));
}

/** Packs paragraphs, in order, into chunks that the relay takes. Blank paragraphs are left out. */
export function splitIntoChunks(paragraphs: readonly string[]): Chunk[] {
  const lines = paragraphs
    .flatMap((whole, paragraph) => piecesOf(whole).map((text) => ({ paragraph, text })))
    .filter((line) => !isBlank(line.text));

  const chunks: Chunk[] = [];
  for (const line of lines) {
    const text = line.text.replace(LINE_BREAK, INNER_BREAK);
    const last = chunks.at(-1);
    if (last && last.text.length + '\n'.length + text.length <= MAX_CHUNK_CHARS) {
      last.text += `\n${text}`;
      last.lines.push(line);
    } else {
      chunks.push({ text, lines: [line] });
    }
  }
  return chunks;
}

/** Puts the chunks' rewritten lines together again: the new text of each paragraph that was sent, by its place. */
export function joinChunks(
  chunks: readonly Chunk[],
  results: readonly { paragraphs: string[] }[],
): Map<number, string> {
  const rewritten = results.flatMap((result) => result.paragraphs);
  const joined = new Map<number, string>();
  for (const [index, line] of chunks.flatMap((chunk) => chunk.lines).entries()) {
    const text = rewritten[index];
    if (text === undefined) throw new Error('The results do not belong to these chunks');
    joined.set(line.paragraph, (joined.get(line.paragraph) ?? '') + text);
  }
  return joined;
}

function piecesOf(paragraph: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (paragraph.length - start > MAX_CHUNK_CHARS) {
    const end = start + lastCutIn(paragraph.slice(start, start + MAX_CHUNK_CHARS));
    pieces.push(paragraph.slice(start, end));
    start = end;
  }
  return [...pieces, paragraph.slice(start)];
}

function lastCutIn(text: string): number {
  for (const cut of CUTS) {
    const last = [...text.matchAll(cut)].at(-1);
    if (last) return last.index + last[0].length;
  }
  const endsInHalfACharacter = /[\ud800-\udbff]$/.test(text);
  return endsInHalfACharacter ? text.length - 1 : text.length;
}
