import type { SideText } from '@folio/contract/engine/word-editor';
import { FolioError } from '@folio/contract/errors';
import type { OfficePackage } from '../ooxml/package';
import { namespaceOf, type PackageEdits } from '../ooxml/package-edits';
import { applySplices, attribute, parsePart, type Splice, type XmlElement } from '../ooxml/xml';
import { parseStartTag, type Part } from './excerpt';
import type { Range } from './model';
import { Numbering } from './numbering';
import { outline, stretchesOf, type Outlined } from './outline';
import { Styles } from './styles';

type StoryKind = 'body' | SideText;

/** A flow of text: the body, or one header, footer or note. */
export interface Story {
  kind: StoryKind;
  part: Part;
  element: Outlined;
  noteId?: string;
  /** Set for a header or footer that is not the one for most pages. */
  pages?: 'first' | 'even';
  /** Its content, in pieces that `readStretch` reads one at a time. */
  stretches: Range[];
}

export interface WordDocument {
  office: OfficePackage;
  isStrict: boolean;
  body: Story;
  /** The body, then footnotes, endnotes, headers and footers. */
  stories: Story[];
  styles: Styles;
  numbering: Numbering;
}

/** By the kind of their relationship, in the order that they are listed. */
const SIDE_PARTS: [string, StoryKind][] = [
  ['footnotes', 'footnote'],
  ['endnotes', 'endnote'],
  ['header', 'header'],
  ['footer', 'footer'],
];

export async function readWord(office: OfficePackage): Promise<WordDocument> {
  const main = await readPart(office, await office.mainPart());
  const root = rootOf(main);
  const element = outline(main.source, root).find(({ name }) => name === 'body');
  if (!element) throw new FolioError('fileCorrupt', 'The document has no body.');

  const [stylesRoot, numberingRoot, ...others] = await Promise.all([
    readRelated(office, main, 'styles'),
    readRelated(office, main, 'numbering'),
    ...SIDE_PARTS.flatMap(([relationship, kind]) =>
      relatedParts(office, main, relationship).map(async (name) =>
        storiesIn(await readPart(office, name), kind),
      ),
    ),
  ]);
  const body = storyOf('body', main, element);
  const styles = new Styles(stylesRoot);
  return {
    office,
    isStrict: startTagOf(main, root).includes(namespaceOf('wordprocessingml', 'main', true)),
    body,
    stories: [body, ...withPages(main, others.flat())],
    styles,
    numbering: new Numbering(numberingRoot, styles),
  };
}

export function textPartsOf({ stories }: WordDocument): Part[] {
  return [...new Set(stories.map(({ part }) => part))];
}

export function relatedParts(office: OfficePackage, from: Part, kind: string): string[] {
  const related = [...from.relationships.values()].filter(
    (link) => link.kind === kind && office.has(link.target),
  );
  return [...new Set(related.map(({ target }) => target))].sort(
    (a, b) => a.length - b.length || (a < b ? -1 : 1),
  );
}

export async function readRelated(
  office: OfficePackage,
  from: Part,
  kind: string,
): Promise<XmlElement | undefined> {
  const [name] = relatedParts(office, from, kind);
  return name === undefined ? undefined : parsePart(await office.readText(name));
}

export async function readPart(office: OfficePackage, name: string): Promise<Part> {
  const [source, relationships] = await Promise.all([office.readText(name), office.relationships(name)]);
  return { name, source, relationships: new Map(relationships.map((link) => [link.id, link])) };
}

type Source = Pick<Part, 'name' | 'source'>;

export function rootOf({ name, source }: Source): Outlined {
  const [root] = outline(source);
  if (!root) throw new FolioError('fileCorrupt', `The part ${name} is empty.`);
  return root;
}

export function startTagOf({ source }: Source, { start, contentStart }: Outlined): string {
  return source.slice(start, contentStart);
}

function storyOf(kind: StoryKind, part: Part, element: Outlined): Story {
  return { kind, part, element, stretches: stretchesOf(part.source, element) };
}

function storiesIn(part: Part, kind: StoryKind): Story[] {
  const root = rootOf(part);
  if (kind === 'header' || kind === 'footer') return [storyOf(kind, part, root)];
  return outline(part.source, root).flatMap((element) => {
    const note = parseStartTag(startTagOf(part, element));
    const isSeparator = (attribute(note, 'type') ?? 'normal') !== 'normal';
    return isSeparator ? [] : [{ ...storyOf(kind, part, element), noteId: attribute(note, 'id') }];
  });
}

const HEADER_REFERENCE = /<(?:\w+:)?(?:header|footer)Reference\s[^<>]*>/g;

/** Tells headers and footers which pages they are for, and puts those for most pages first. */
function withPages(main: Part, stories: Story[]): Story[] {
  const pagesByPart = new Map<string | undefined, Story['pages']>();
  for (const [tag] of main.source.matchAll(HEADER_REFERENCE)) {
    const reference = parseStartTag(tag);
    const type = attribute(reference, 'type');
    if (type === 'first' || type === 'even')
      pagesByPart.set(main.relationships.get(attribute(reference, 'id') ?? '')?.target, type);
  }
  return stories
    .map((story) => ({ ...story, pages: pagesByPart.get(story.part.name) }))
    .sort((a, b) => Number(a.pages !== undefined) - Number(b.pages !== undefined));
}

/** Changes a part. Our XML uses the prefix `w`, so a part that has another one is given that too. */
export function splicePart(
  { isStrict }: WordDocument,
  edits: PackageEdits,
  part: Source,
  splices: Splice[],
): void {
  const changes = splices.filter(({ start, end, text }) => text !== part.source.slice(start, end));
  if (changes.length === 0) return;
  const root = rootOf(part);
  const startTag = startTagOf(part, root);
  if (!/\sxmlns:w\s*=/.test(startTag)) {
    const at = root.start + startTag.search(/[\s/>]/);
    changes.push({
      start: at,
      end: at,
      text: ` xmlns:w="${namespaceOf('wordprocessingml', 'main', isStrict)}"`,
    });
  }
  edits.setPart(part.name, applySplices(part.source, changes));
}
