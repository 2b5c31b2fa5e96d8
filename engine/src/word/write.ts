import { freshId } from '../ooxml/package-edits';
import { child, childElements, escapeXml } from '../ooxml/xml';
import { Excerpt, textOverridesOf } from './excerpt';
import {
  textOfInlines,
  type Inline,
  type Run,
  type WordParagraph,
  type Wrapped,
  type Wrapper,
} from './model';
import { unlessEmpty } from './properties';

/** Writes a wrapper around its content. */
export type Wrap = (wrapper: Wrapper, content: string) => string;

export const wrapAsRead: Wrap = ({ open, close }, content) => open + content + close;

const CHARACTER_ELEMENTS: Record<string, string> = {
  '\t': '<w:tab/>',
  '\n': '<w:br/>',
  '\u2011': '<w:noBreakHyphen/>',
  '\u00ad': '<w:softHyphen/>',
};

/** Text as the content of a run. */
function textXml(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/([\t\n\u2011\u00ad])|[^\t\n\u2011\u00ad]+/g, (piece, special?: string) =>
      special ? (CHARACTER_ELEMENTS[special] ?? '') : `<w:t xml:space="preserve">${escapeXml(piece)}</w:t>`,
    );
}

function endTagOf(startTag: string): string {
  return `</${startTag.slice(1, startTag.search(/[\s>]/))}>`;
}

/** Cuts a list wherever two neighbours don't belong together. */
function adjoining<T>(members: T[], belongTogether: (a: T, b: T) => boolean): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  for (const member of members) {
    const group = groups.at(-1);
    if (group && belongTogether(group[0], member)) group.push(member);
    else groups.push([member]);
  }
  return groups;
}

/** Writes members so that neighbours in the same wrapper share it. */
export function writeWrapped<T extends Wrapped>(
  members: T[],
  write: (bare: T[]) => string,
  wrap: Wrap,
  depth = 0,
): string {
  return adjoining(members, (a, b) => a.wrappers[depth]?.id === b.wrappers[depth]?.id)
    .map((group) => {
      const wrapper = group[0].wrappers[depth];
      return wrapper ? wrap(wrapper, writeWrapped(group, write, wrap, depth + 1)) : write(group);
    })
    .join('');
}

function writeRun({ open, properties }: Run, content: string): string {
  return open + unlessEmpty('rPr', properties) + content + endTagOf(open);
}

function isSameText(a: Inline, b: Inline): boolean {
  return (
    a.type === 'text' &&
    b.type === 'text' &&
    a.run.open === b.run.open &&
    a.run.properties === b.run.properties
  );
}

function writeRuns(inlines: Inline[]): string {
  return adjoining(inlines, isSameText)
    .map((group) => {
      const [first] = group;
      const content = first.type === 'text' ? textXml(textOfInlines(group)) : first.xml;
      return first.run ? writeRun(first.run, content) : content;
    })
    .join('');
}

export function writeInlines(inlines: Inline[], wrap = wrapAsRead): string {
  return writeWrapped(inlines, writeRuns, wrap);
}

/** Parts a paragraph's content into what stands before its start tag, as XML, and the rest. */
export function splitLead(inlines: Inline[]): { lead: string; content: Inline[] } {
  const first = inlines.findIndex((inline) => inline.type !== 'marker' || !inline.isOutside);
  const count = first < 0 ? inlines.length : first;
  return { lead: writeInlines(inlines.slice(0, count)), content: inlines.slice(count) };
}

export function writeParagraph(
  { open, properties, inlines }: Pick<WordParagraph, 'open' | 'properties' | 'inlines'>,
  wrap: Wrap,
): string {
  return open + unlessEmpty('pPr', properties) + writeInlines(inlines, wrap) + endTagOf(open);
}

/** Wraps the edited content of one part, in which a wrapper may have been cut in two or filled anew. */
export function wrapEdited(): Wrap {
  const written = new Set<number>();
  return (wrapper, content) => {
    const isRepeat = written.has(wrapper.id);
    written.add(wrapper.id);
    if (wrapper.kind === 'control') return isRepeat ? content : writeControl(wrapper, content);
    if (wrapper.kind !== 'insertion' || !isRepeat) return wrapAsRead(wrapper, content);
    return wrapper.open.replace(/(?<=:id=["'])\d+/, String(freshId())) + content + wrapper.close;
  };
}

function writeControl(control: Wrapper, content: string): string {
  const xml = wrapAsRead(control, content);
  if (control.originalText === undefined) return xml;
  const excerpt = new Excerpt(xml);
  const element = childElements(excerpt.root, 'sdt').at(-1);
  const withoutSpace = (text = ''): string => text.replace(/\s/g, '');
  if (withoutSpace(child(element, 'sdtContent')?.text) === withoutSpace(control.originalText)) return xml;
  return textOverridesOf(element).reduce((rest, setting) => rest.replace(excerpt.outer(setting), ''), xml);
}
