import type { DocumentFile } from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import { applySplices, childElements, escapeXml, parsePart, type XmlElement } from '../ooxml/xml';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { readTextFile, writeTextFile } from '../text/lines';
import type { Range } from './sentences';

/** A stretch of a file that holds wording. */
interface Wording extends Range {
  text: string;
  /** Spells other text so that it can stand in this place. Several texts stand side by side. */
  spell: (texts: string[]) => string;
}

/** A shorter line was ended on purpose. */
const MIN_WRAPPED_CHARS = 50;
const MAX_WRAPPED_CHARS = 100;

/** A text file by its wording, not by its lines: wrapped sentences are whole, and CSV and XML keep their form. */
export async function openTextFile(
  context: CallContext,
  file: DocumentFile,
  sideBySide: boolean,
): Promise<ParagraphDocument> {
  const { extension } = file;
  const { text: source, hasBom } = await readTextFile(context, file);
  const wordings = wordingsIn(source, extension);
  return {
    paragraphs: wordings.map(({ text }, paragraph) => ({
      location: { page: 1, paragraph },
      role: 'body',
      spans: [{ text, style: 0 }],
    })),
    writeCopy: async (replacements, out) => {
      const splices = replacements.flatMap((replacement) => {
        const wording = wordings[replacement.paragraph];
        if (!wording) return [];
        return {
          ...wording,
          text: wording.spell([...(sideBySide ? [wording.text] : []), textOf(replacement)]),
        };
      });
      return writeTextFile(context, out, { text: applySplices(source, splices), hasBom, extension });
    },
  };
}

function wordingsIn(source: string, extension: DocumentFile['extension']): Wording[] {
  if (extension === 'xml') return elementTextsIn(parsePart(source));
  return extension === 'csv' ? fieldsIn(source) : paragraphsIn(source);
}

function elementTextsIn(element: XmlElement): Wording[] {
  const inner = childElements(element);
  const [first, last] = [element.children[0], element.children.at(-1)];
  if (inner.length > 0 || !first || !last) return inner.flatMap(elementTextsIn);
  return [
    { start: first.start, end: last.end, text: element.text, spell: (texts) => escapeXml(texts.join(' / ')) },
  ];
}

function fieldsIn(source: string): Wording[] {
  const unquoted = source.replace(/"[^"]*"/g, '');
  const separator =
    ['\t', ';'].find((sign) => unquoted.split(sign).length > unquoted.split('\n').length / 2 + 1) ?? ',';
  const field = new RegExp(`"((?:[^"]|"")*)"|[^${separator}\r\n]+`, 'g');
  return Array.from(source.matchAll(field), ({ 0: whole, 1: quoted, index }) => ({
    start: index,
    end: index + whole.length,
    text: quoted?.replaceAll('""', '"') ?? whole,
    spell: (texts) => {
      const text = texts.join(' / ');
      const needsQuotes = quoted !== undefined || text.includes(separator) || text.includes('"');
      return needsQuotes ? `"${text.replaceAll('"', '""')}"` : text;
    },
  }));
}

function paragraphsIn(source: string): Wording[] {
  const ending = /\r\n?|\n/.exec(source)?.[0] ?? '\n';
  const paragraphs: (Range & { lines: string[] })[] = [];
  for (const { 0: line, index } of source.matchAll(/[^\r\n]+/g)) {
    const last = paragraphs.at(-1);
    if (last?.end === index - ending.length && wrapsInto(last.lines.at(-1) ?? '', line)) {
      last.lines.push(line.trim());
      last.end = index + line.length;
    } else {
      paragraphs.push({ start: index, end: index + line.length, lines: [line] });
    }
  }
  return paragraphs.map(({ start, end, lines }) => {
    const width = lines.reduce((widest, line) => Math.max(widest, line.length), 0);
    const wrapped = (text: string): string =>
      lines.length === 1
        ? text
        : text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), `$1${ending}`);
    const spell = (texts: string[]): string =>
      texts.map(wrapped).join(ending) + (texts.length > 1 ? ending : '');
    return { start, end, text: lines.join(' '), spell };
  });
}

function wrapsInto(line: string, next: string): boolean {
  const isFull = line.length >= MIN_WRAPPED_CHARS && line.length <= MAX_WRAPPED_CHARS;
  const isProse = !/^#|\S(?:\t| {3})/.test(line) && /[\p{L}\d,] ?$/u.test(line);
  // Before a capital, only a comma or a little word shows that the line is no heading.
  const leadsOn = /(?:,| \p{Ll}{1,3}) ?$/u.test(line) && /^\s*(?!\d+[.)] )[\p{L}\d\p{Sc}]/u.test(next);
  return isFull && isProse && (leadsOn || /^\s*\p{Ll}(?![.)])/u.test(next));
}
