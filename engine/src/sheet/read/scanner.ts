import { FolioError } from '@folio/contract/errors';

const SPACE = 0x20;
const EXCLAMATION_MARK = 0x21;
const DOUBLE_QUOTE = 0x22;
const SINGLE_QUOTE = 0x27;
const SLASH = 0x2f;
const COLON = 0x3a;
const EQUALS = 0x3d;
const TAG_END = 0x3e;

const CDATA_START = '<![CDATA[';
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const LAST_CODE_POINT = 0x10ffff;

/**
 * Steps from tag to tag without building a tree, which for a million cells would take seconds and
 * hundreds of megabytes. Only rows and shared strings are read this way.
 */
export class Scanner {
  /** The current tag's local name. */
  name = '';
  isClosing = false;
  isSelfClosing = false;
  /** The current tag's offsets in the source. */
  start = 0;
  end: number;
  /** For each attribute: where its name starts and ends, and where its value does. */
  private readonly marks: number[] = [];
  private markCount = 0;

  constructor(
    readonly source: string,
    from = 0,
  ) {
    this.end = from;
  }

  /** Moves to the next tag, and tells if there is one. */
  next(): boolean {
    const { source } = this;
    let at = source.indexOf('<', this.end);
    while (at >= 0 && source.charCodeAt(at + 1) === EXCLAMATION_MARK) {
      at = source.indexOf('<', this.find(source.startsWith(CDATA_START, at) ? ']]>' : '-->', at));
    }
    if (at < 0) return false;
    this.start = at;
    this.isClosing = source.charCodeAt(at + 1) === SLASH;
    this.end = this.readAttributes(this.readName(at + (this.isClosing ? 2 : 1)));
    this.isSelfClosing = source.charCodeAt(this.end - 2) === SLASH;
    return true;
  }

  /** Moves to the next opening tag inside an element. At the element's closing tag it stops, with false. */
  nextIn(parent: string): boolean {
    while (this.next()) {
      if (!this.isClosing) return true;
      if (this.name === parent) return false;
    }
    throw cutOff();
  }

  /** Moves past what follows the current tag, if a sticky pattern matches there. */
  take(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.end;
    const match = pattern.exec(this.source);
    if (match) this.end = pattern.lastIndex;
    return match;
  }

  attribute(name: string): string | undefined {
    const { marks, source } = this;
    for (let index = 0; index < this.markCount; index += 4) {
      const nameStart = marks[index] ?? 0;
      if (marks[index + 1] === nameStart + name.length && source.startsWith(name, nameStart)) {
        return source.slice(marks[index + 2], marks[index + 3]);
      }
    }
    return undefined;
  }

  /** The current tag's attributes as they are written, each after a space, without those named. */
  attributesBesides(names: readonly string[]): string {
    let kept = '';
    for (let index = 0; index < this.markCount; index += 4) {
      const [start, nameEnd, , valueEnd = 0] = this.marks.slice(index, index + 4);
      if (!names.includes(this.source.slice(start, nameEnd)))
        kept += ` ${this.source.slice(start, valueEnd + 1)}`;
    }
    return kept;
  }

  /** The text that follows the current tag. */
  text(): string {
    if (this.isSelfClosing) return '';
    const { source } = this;
    let end = this.find('<', this.end);
    let text = decodeEntities(source.slice(this.end, end));
    while (source.charCodeAt(end + 1) === EXCLAMATION_MARK) {
      const isData = source.startsWith(CDATA_START, end);
      const close = this.find(isData ? ']]>' : '-->', end);
      if (isData) text += source.slice(end + CDATA_START.length, close);
      end = this.find('<', close);
      text += decodeEntities(source.slice(close + ']]>'.length, end));
    }
    return text;
  }

  private readName(from: number): number {
    const { source } = this;
    let nameStart = from;
    let at = from;
    for (let code = source.charCodeAt(at); code > SPACE && code !== TAG_END && code !== SLASH;) {
      if (code === COLON) nameStart = at + 1;
      code = source.charCodeAt(++at);
    }
    this.name = source.slice(nameStart, at);
    return at;
  }

  /** Returns where the tag ends. */
  private readAttributes(from: number): number {
    const { source, marks } = this;
    let nameStart = 0;
    let nameEnd = 0;
    this.markCount = 0;
    for (let at = from; at < source.length; at++) {
      const code = source.charCodeAt(at);
      if (code === TAG_END) return at + 1;
      if (code === DOUBLE_QUOTE || code === SINGLE_QUOTE) {
        marks[this.markCount++] = nameStart;
        marks[this.markCount++] = nameEnd;
        marks[this.markCount++] = ++at;
        while (at < source.length && source.charCodeAt(at) !== code) at++;
        marks[this.markCount++] = at;
      } else if (code > SPACE && code !== EQUALS) {
        if (nameEnd !== at) nameStart = at;
        nameEnd = at + 1;
      }
    }
    throw cutOff();
  }

  private find(text: string, from: number): number {
    const at = this.source.indexOf(text, from);
    if (at < 0) throw cutOff();
    return at;
  }
}

function cutOff(): FolioError {
  return new FolioError('fileCorrupt', 'A part of the workbook ends in the middle of an element.');
}

export function decodeEntities(text: string): string {
  if (!text.includes('&') && !text.includes('\r')) return text;
  return text.replace(/\r\n?/g, '\n').replace(/&(#?)(\w+);/g, (entity, isNumeric: string, name: string) => {
    if (!isNumeric) return Object.hasOwn(ENTITIES, name) ? (ENTITIES[name] ?? entity) : entity;
    const codePoint = Number(`0${name}`);
    return codePoint <= LAST_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
  });
}
