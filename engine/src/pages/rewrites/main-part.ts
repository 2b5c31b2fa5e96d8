import { CONTENT_TYPES_PART } from '../../ooxml/package';
import { relationshipsPartOf } from '../../ooxml/relationships';
import type { NewContent } from '../../ooxml/zip';
import type { Rewrite } from './rewrite';

export const USUAL_MAIN_PART = 'word/document.xml';

/** Word for the web saves its text as `word/document2.xml`, where the library does not look. */
export const withUsualMainPart: Rewrite = async (office) => {
  const main = await office.mainPart();
  const changes = new Map<string, NewContent>([[USUAL_MAIN_PART, await office.readBytes(main)]]);
  if (office.has(relationshipsPartOf(main)))
    changes.set(relationshipsPartOf(USUAL_MAIN_PART), await office.readBytes(relationshipsPartOf(main)));
  for (const listing of [CONTENT_TYPES_PART, relationshipsPartOf('')])
    changes.set(listing, (await office.readText(listing)).replace(main, USUAL_MAIN_PART));
  return office.zipWith(changes);
};
