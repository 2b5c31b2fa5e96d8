import { PackageEdits } from '../../ooxml/package-edits';
import { applySplices, escapeXml, type Splice } from '../../ooxml/xml';
import type { Bytes } from '../../page/context';
import { paragraphXml, relationshipAttribute } from '../build/elements';
import { addLists } from '../build/lists';
import { addPicture } from '../build/pictures';
import { splicePart, type Story } from '../document';
import type { Part } from '../excerpt';
import { noteMarksIn } from '../note-marks';
import { propertyXml } from '../properties';
import type { WordEditor } from './editor';
import { StoryWriter, type References } from './story-writer';

const CONTENT_RELATIONSHIPS = ['image', 'hyperlink', 'chart', 'oleObject', 'package'];

/** The edited file. Parts and paragraphs that were not changed keep their bytes. */
export async function save(editor: WordEditor): Promise<Bytes> {
  const { word, additions } = editor;
  const edits = new PackageEdits(word.office);
  const written = editor.foldedUp().doc.children.map((node) => {
    const story = editor.storyOf(node);
    return { story, xml: new StoryWriter(story.part, node, referencesIn(editor, edits, story.part)).write() };
  });

  const isOrphan = orphanTest(word.body.part.source, written[0]?.xml ?? '');
  for (const part of new Set(written.map(({ story }) => story.part))) {
    const splices = written
      .filter(({ story }) => story.part === part)
      .flatMap(({ story, xml }) =>
        isOrphan(story) ? { ...story.element, text: '' } : spliceFor(story, xml),
      );
    splicePart(word, edits, part, splices);
    dropRemovedContent(edits, part, applySplices(part.source, splices));
  }
  const isUsed = (id: number): boolean =>
    written.some(({ xml }) => xml.includes(propertyXml('numId', { val: String(id) })));
  await addLists(
    word,
    edits,
    additions.lists.filter(({ id }) => isUsed(id)),
  );
  return edits.zip();
}

/** A picture or a link's address that was deleted must not stay hidden in the file. */
function dropRemovedContent(edits: PackageEdits, part: Part, sourceNow: string): void {
  const content = [...part.relationships.values()].filter(({ kind }) => CONTENT_RELATIONSHIPS.includes(kind));
  if (content.length === 0 || sourceNow === part.source) return;
  const [before, now] = [idsIn(part.source), idsIn(sourceNow)];
  for (const { id } of content) {
    if (before.has(id) && !now.has(id) && !sourceNow.includes(`"${id}"`)) edits.unrelate(part.name, id);
  }
}

function idsIn(source: string): Set<string | undefined> {
  return new Set(Array.from(source.matchAll(/:(?:id|embed|link)=["']([^"']*)/g), ([, id]) => id));
}

/** A note whose mark was deleted must go too, or its text would travel on unseen. */
function orphanTest(bodyBefore: string, bodyNow: string): (story: Story) => boolean {
  const notesOf = (xml: string): Set<string> =>
    new Set(noteMarksIn(xml).map(({ kind, noteId }) => `${kind} ${noteId}`));
  const [before, now] = [notesOf(bodyBefore), notesOf(bodyNow)];
  return ({ kind, noteId }) => before.has(`${kind} ${noteId}`) && !now.has(`${kind} ${noteId}`);
}

function spliceFor({ stretches, element }: Story, text: string): Splice[] {
  const [first, last] = [stretches[0], stretches.at(-1)];
  if (first && last) return [{ start: first.start, end: last.end, text }];
  // The body had no paragraph, and the editor gave it one to type in.
  if (text === paragraphXml()) return [];
  const { contentStart, end } = element;
  return [
    contentStart === end
      ? { ...element, text: `<w:body>${text}</w:body>` }
      : { start: contentStart, end: contentStart, text },
  ];
}

function referencesIn({ word, folding, additions }: WordEditor, edits: PackageEdits, part: Part): References {
  const ids = new Map<string, string>();
  const once = (key: string, relate: () => string): string => {
    const id = ids.get(key) ?? relate();
    ids.set(key, id);
    return id;
  };
  return {
    rangeOf: (id) => folding.locate(id).range,
    savedWrapper: (wrapper) => {
      const { open, target = '' } = wrapper;
      if (open !== '') return wrapper;
      const leadsTo = target.startsWith('#')
        ? `w:anchor="${escapeXml(target.slice(1))}"`
        : relationshipAttribute(
            'id',
            once(target, () => edits.relateToAddress(part.name, target)),
            word.isStrict,
          );
      return { ...wrapper, open: `<w:hyperlink ${leadsTo}>`, close: '</w:hyperlink>' };
    },
    savedItem: (xml) => {
      const [id, picture] = [...additions.pictures].find(([added]) => xml.includes(`"${added}"`)) ?? [];
      return id && picture
        ? xml.replace(
            id,
            once(id, () => addPicture(edits, part.name, picture)),
          )
        : xml;
    },
  };
}
