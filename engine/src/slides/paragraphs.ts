import type { DocumentFile } from '@folio/contract/engine/files';
import type { Paragraph, ParagraphRole } from '@folio/contract/engine/paragraphs';
import { openOffice, writeOffice } from '../ooxml/office-file';
import type { OfficePackage } from '../ooxml/package';
import {
  applySplices,
  attribute,
  child,
  childElements,
  descendant,
  localName,
  parsePart,
  type Splice,
  type XmlElement,
} from '../ooxml/xml';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { isSameText, toSpans } from '../paragraphs/pieces';
import { piecesOf, replaceRuns } from './paragraphs-runs';

interface TextPart {
  name: string;
  source: string;
  slide: number;
  role: ParagraphRole;
}

type Setting = Pick<Paragraph, 'role' | 'level' | 'cell'>;

/** A slide's further parts with text. SmartArt holds its text twice: as data, and as it was last drawn. */
const RELATED_ROLES: Record<string, ParagraphRole> = {
  diagramData: 'textBox',
  diagramDrawing: 'textBox',
  notesSlide: 'note',
};

const PLACEHOLDERS: Record<string, Setting> = {
  title: { role: 'heading', level: 1 },
  ctrTitle: { role: 'heading', level: 1 },
  hdr: { role: 'header' },
  ftr: { role: 'footer' },
  dt: { role: 'footer' },
  sldNum: { role: 'footer' },
};

export async function openSlideParagraphs(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const office = await openOffice(context, file);
  const slides = await slideNames(office);
  const parts = await Promise.all(slides.map((name, index) => textPartsOf(office, name, index + 1)));
  const tables: XmlElement[] = [];
  const entries = parts.flat().flatMap((part) =>
    Array.from(paragraphsIn(parsePart(part.source), { role: part.role }, tables), (found) => ({
      ...found,
      part,
      spans: toSpans(piecesOf(part.source, found.element)),
    })),
  );

  return {
    paragraphs: entries.map(({ part, setting, spans }, paragraph) => ({
      location: { page: part.slide, paragraph },
      ...setting,
      spans,
    })),
    writeCopy: async (replacements, out) => {
      const splices = new Map<TextPart, Splice[]>();
      for (const { paragraph, spans } of replacements) {
        const entry = entries[paragraph];
        if (!entry) throw new RangeError(`There is no paragraph ${paragraph}.`);
        if (isSameText(spans, entry.spans)) continue;
        const { part, element } = entry;
        splices.set(part, [...(splices.get(part) ?? []), replaceRuns(part.source, element, spans)]);
      }
      const changes = new Map(
        Array.from(splices, ([{ name, source }, own]) => [name, applySplices(source, own)]),
      );
      const { extension, password } = file;
      return writeOffice(context, out, {
        zip: await office.zipWith(changes),
        extension,
        password,
        pageCount: slides.length,
      });
    },
  };
}

async function slideNames(office: OfficePackage): Promise<string[]> {
  const main = await office.mainPart();
  const targets = new Map((await office.relationships(main)).map(({ id, target }) => [id, target]));
  return childElements(child(parsePart(await office.readText(main)), 'sldIdLst')).flatMap(
    ({ attributes }) => {
      // A slide has both a number named `id` and a relationship named `r:id`.
      const [, id = ''] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
      return targets.get(id) ?? [];
    },
  );
}

async function textPartsOf(office: OfficePackage, slideName: string, slide: number): Promise<TextPart[]> {
  const relationships = await office.relationships(slideName);
  const related = Object.entries(RELATED_ROLES).flatMap(([kind, role]) =>
    relationships.filter((link) => link.kind === kind).map(({ target }) => ({ name: target, role })),
  );
  const parts = [{ name: slideName, role: 'body' as const }, ...related].filter(({ name }) =>
    office.has(name),
  );
  return Promise.all(
    parts.map(async (part) => ({ ...part, slide, source: await office.readText(part.name) })),
  );
}

/** `tables` collects the tables met so far, which gives each its number. */
function* paragraphsIn(
  element: XmlElement,
  setting: Setting,
  tables: XmlElement[],
): Generator<{ element: XmlElement; setting: Setting }> {
  const name = localName(element);
  if (name === 'p') {
    yield { element, setting };
  } else if (name === 'tbl') {
    const table = tables.push(element) - 1;
    for (const [row, cells] of childElements(element, 'tr').entries()) {
      for (const [column, cell] of childElements(cells, 'tc').entries()) {
        yield* paragraphsIn(cell, { ...setting, cell: { table, row, column } }, tables);
      }
    }
  } else if (name !== 'Fallback') {
    const placeholder =
      name === 'sp' ? attribute(descendant(child(element, 'nvSpPr'), 'ph'), 'type') : undefined;
    for (const member of childElements(element))
      yield* paragraphsIn(member, PLACEHOLDERS[placeholder ?? ''] ?? setting, tables);
  }
}
