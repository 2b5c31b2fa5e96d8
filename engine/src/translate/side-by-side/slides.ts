import { inputFile, type DocumentFile } from '@folio/contract/engine/files';
import { openOffice, writeOffice } from '../../ooxml/office-file';
import type { OfficePackage } from '../../ooxml/package';
import { freshId, PackageEdits } from '../../ooxml/package-edits';
import { relationshipsPartOf } from '../../ooxml/relationships';
import {
  applySplices,
  attribute,
  childElements,
  localName,
  parsePart,
  type XmlElement,
} from '../../ooxml/xml';
import type { CallContext } from '../../page/context';
import type { ParagraphDocument } from '../../paragraphs/document';
import { element, settingAttributes } from '../../sheet/write/markup';
import { openSlideParagraphs } from '../../slides/paragraphs';

/** Parts that any number of slides may use. PowerPoint wants all others, like notes and charts, to have one owner. */
const SHARED_KINDS = new Set([
  'slide',
  'slideLayout',
  'notesMaster',
  'image',
  'hdphoto',
  'media',
  'audio',
  'video',
]);

/** In its copy, each slide is followed by a twin with the new text. */
export async function openWithTwinSlides(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const { paragraphs, writeCopy } = await openSlideParagraphs(context, file);
  const { extension, password } = file;
  return {
    paragraphs,
    writeCopy: async (replacements, out) => {
      const { path, pageCount = 0 } = await writeCopy(replacements, out);
      const edits = new PackageEdits(await openOffice(context, file));
      await addTwins(await openOffice(context, { ...inputFile(path), password }), edits);
      return writeOffice(context, out, {
        zip: await edits.zip(),
        extension,
        password,
        pageCount: 2 * pageCount,
      });
    },
  };
}

async function addTwins(translated: OfficePackage, edits: PackageEdits): Promise<void> {
  const main = await translated.mainPart();
  const [source, relationships] = await Promise.all([
    translated.readText(main),
    translated.relationships(main),
  ]);
  const twinIds = new Map<string | undefined, number>();
  const splices = [];
  // A slide has an entry in the deck's list, with a relationship, and may have one in a section, without.
  for (const { name, attributes, end } of slideEntriesIn(parsePart(source))) {
    const id = twinIds.get(attributes.id) ?? freshId();
    twinIds.set(attributes.id, id);
    const twin: Record<string, string | number> = { ...attributes, id };
    const link = Object.keys(attributes).find((key) => key.endsWith(':id')) ?? '';
    const slide = relationships.find((relationship) => relationship.id === attributes[link]);
    if (slide)
      twin[link] = edits.relate(main, 'slide', await copyPart(translated, slide.target, edits, new Map()));
    splices.push({ start: end, end, text: element(name, twin) });
  }
  edits.setPart(main, applySplices(source, splices));
}

function slideEntriesIn(parent: XmlElement): XmlElement[] {
  return childElements(parent).flatMap((inner) =>
    localName(inner) === 'sldId' ? inner : slideEntriesIn(inner),
  );
}

/** Copies a part with all that it owns, and gives the copy's name. `copies` holds the names given so far. */
async function copyPart(
  from: OfficePackage,
  part: string,
  edits: PackageEdits,
  copies: Map<string, string>,
): Promise<string> {
  const name = part.replace(/\d*(\.\w+)?$/, (_, ending: string = '') => `${freshId()}${ending}`);
  copies.set(part, name);
  edits.addPart(name, await from.readBytes(part), (await from.contentTypeOf(part)) ?? 'application/xml');

  const relationships = await from.relationships(part);
  if (relationships.length === 0) return name;
  const targets = new Map<string | undefined, string | undefined>();
  for (const { id, kind, target, isExternal } of relationships) {
    const isOwned = !isExternal && !SHARED_KINDS.has(kind) && from.has(target);
    if (isOwned && !copies.has(target)) await copyPart(from, target, edits, copies);
    targets.set(id, copies.get(target));
  }
  const listing = await from.readText(relationshipsPartOf(part));
  const splices = childElements(parsePart(listing)).flatMap((row) => {
    const target = targets.get(attribute(row, 'Id'));
    return target ? settingAttributes(row, { Target: `/${target}` }) : [];
  });
  edits.setPart(relationshipsPartOf(name), applySplices(listing, splices));
  return name;
}
