import { attribute } from '../ooxml/xml';
import type { Story, WordDocument } from './document';
import { parseStartTag } from './excerpt';
import { isTrue } from './format';
import { formatNumber } from './number-formats';

const REFERENCE = /<(?:\w+:)?(footnote|endnote)Reference\s[^<>]*>/g;

export interface NoteMark {
  kind: string;
  noteId: string | undefined;
  offset: number;
  /** Empty where the author typed a mark of their own. */
  label: string;
}

function numberFormatIn(source: string, kind: string): string {
  const chosen = new RegExp(String.raw`${kind}Pr>\s*(?:<\w+:pos [^<]*)?<\w+:numFmt \w+:val="(\w+)"`).exec(
    source,
  )?.[1];
  return chosen ?? (kind === 'endnote' ? 'lowerRoman' : 'decimal');
}

/** The marks of footnotes and endnotes in XML, found without parsing all of it. */
export function noteMarksIn(source: string): NoteMark[] {
  const series = new Map<string, { count: number; format: string }>();
  return Array.from(source.matchAll(REFERENCE), ({ 0: tag, 1: kind = '', index }) => {
    const element = parseStartTag(tag);
    const numbers = series.get(kind) ?? { count: 0, format: numberFormatIn(source, kind) };
    series.set(kind, numbers);
    const label = isTrue(attribute(element, 'customMarkFollows'))
      ? ''
      : formatNumber(++numbers.count, numbers.format);
    return { kind, noteId: attribute(element, 'id'), offset: index, label };
  });
}

/** Where the body refers to each note, and by which number. */
export class NoteMarks {
  private readonly marks: Map<string, NoteMark>;

  constructor({ body, stories }: WordDocument) {
    const marks = stories.some(({ noteId }) => noteId !== undefined) ? noteMarksIn(body.part.source) : [];
    this.marks = new Map(marks.map((mark) => [`${mark.kind} ${mark.noteId}`, mark]));
  }

  of({ kind, noteId }: Story | NoteMark): NoteMark | undefined {
    return this.marks.get(`${kind} ${noteId}`);
  }
}
