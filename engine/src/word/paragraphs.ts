import type { DocumentFile } from '@folio/contract/engine/files';
import type { Paragraph, Replacement, Span } from '@folio/contract/engine/paragraphs';
import { openOffice, writeOffice } from '../ooxml/office-file';
import { PackageEdits } from '../ooxml/package-edits';
import { applySplices, type Splice } from '../ooxml/xml';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { isSameText } from '../paragraphs/pieces';
import { readWord, splicePart, type Story, type WordDocument } from './document';
import type { Part } from './excerpt';
import { isEmpty, type Inline, type Table, type WordParagraph } from './model';
import { NoteMarks } from './note-marks';
import { ListCounter } from './numbering';
import { roleOf } from './roles';
import { firstWordsOf, SavedPages } from './saved-pages';
import { spansOf, withSpans } from './spans';
import { allParagraphs, type FoundParagraph } from './walk';
import { splitLead, wrapEdited, writeParagraph } from './write';

type Entry = FoundParagraph & { story: Story };

interface Change {
  paragraph: WordParagraph;
  spans: Span[];
}

export async function openWordParagraphs(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const word = await readWord(await openOffice(context, file));
  const entries = [...allParagraphs(word)];
  return {
    paragraphs: describe(word, entries),
    writeCopy: async (replacements, out) => {
      const edits = new PackageEdits(word.office);
      for (const [part, changes] of changesByPart(entries, replacements))
        splicePart(word, edits, part, splicesFor(changes));
      return writeOffice(context, out, {
        zip: await edits.zip(),
        extension: file.extension,
        password: file.password,
      });
    },
  };
}

export function paragraphsOfWord(word: WordDocument): Paragraph[] {
  return describe(word, [...allParagraphs(word)]);
}

function describe(word: WordDocument, entries: Entry[]): Paragraph[] {
  const { source } = word.body.part;
  const [pages, notes, counter] = [new SavedPages(source), new NoteMarks(word), new ListCounter()];
  const tables = new Map<Table, number>();

  return entries.map((entry, index) => {
    const { paragraph, story, cell } = entry;
    const offset = story.kind === 'body' ? firstWordsOf(source, paragraph) : (notes.of(story)?.offset ?? 0);
    const described: Paragraph = {
      location: { page: pages.pageAt(offset), paragraph: index },
      ...roleIn(word, entry),
      spans: spansOf(paragraph.inlines),
    };
    const place = word.numbering.countedPlaceOf(paragraph.properties, isEmpty(paragraph.inlines));
    const label = place && counter.next(place);
    if (label) described.label = label;
    if (cell) {
      const table = tables.get(cell.table) ?? tables.size;
      tables.set(cell.table, table);
      described.cell = { ...cell, table };
    }
    return described;
  });
}

function roleIn(
  { styles }: WordDocument,
  { story, paragraph, isInTextBox }: Entry,
): Pick<Paragraph, 'role' | 'level'> {
  if (story.kind === 'header' || story.kind === 'footer') return { role: story.kind };
  if (story.kind !== 'body') return { role: 'note' };
  const byStyle = roleOf(styles, paragraph.properties);
  // Word puts the caption of a floating picture into a text box.
  return isInTextBox && byStyle.role !== 'caption' ? { role: 'textBox' } : byStyle;
}

function changesByPart(entries: Entry[], replacements: Replacement[]): Map<Part, Change[]> {
  const byPart = new Map<Part, Change[]>();
  for (const { paragraph: index, spans } of replacements) {
    const entry = entries[index];
    if (!entry) throw new RangeError(`There is no paragraph ${index}.`);
    if (isSameText(spans, spansOf(entry.paragraph.inlines))) continue;
    const changes = byPart.get(entry.story.part) ?? [];
    byPart.set(entry.story.part, changes);
    changes.push({ paragraph: entry.paragraph, spans });
    if (entry.twin) changes.push({ paragraph: entry.twin, spans });
  }
  return byPart;
}

/** Goes backwards, so that a text box's paragraphs are done before the paragraph that holds the box. */
function splicesFor(changes: Change[]): Splice[] {
  const wrap = wrapEdited();
  const splices: Splice[] = [];
  for (const { paragraph, spans } of changes.toSorted((a, b) => b.paragraph.start - a.paragraph.start)) {
    const { start, end } = paragraph;
    const inside = splices.splice(splices.findLastIndex((splice) => splice.start >= end) + 1);
    const { content } = splitLead(paragraph.inlines);
    const inlines = withSpans(
      content.map((inline) => withSplices(inline, inside)),
      spans,
    );
    splices.push({ start, end, text: writeParagraph({ ...paragraph, inlines }, wrap) });
  }
  return splices;
}

function withSplices(inline: Inline, splices: Splice[]): Inline {
  if (inline.type !== 'item' || inline.kind !== 'textBox') return inline;
  const { start: offset = 0, xml } = inline;
  const own = splices
    .map(({ start, end, text }) => ({ start: start - offset, end: end - offset, text }))
    .filter(({ start, end }) => start >= 0 && end <= xml.length);
  return { ...inline, xml: applySplices(xml, own) };
}
