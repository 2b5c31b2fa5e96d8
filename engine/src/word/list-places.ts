import type { Story } from './document';
import { isEmpty, type Range } from './model';
import type { ListPlace, Numbering } from './numbering';
import { paragraphPropertiesIn } from './outline';
import { readStretch } from './read-blocks';
import { paragraphsIn } from './walk';

const known = new WeakMap<Range, ListPlace[]>();

/** The list paragraphs of a stretch that is not shown, which the numbers after it count on from. */
export function listPlacesIn(numbering: Numbering, { part }: Story, stretch: Range): ListPlace[] {
  let places = known.get(stretch);
  if (!places) {
    const xml = part.source.slice(stretch.start, stretch.end);
    // Only reading tells a text box from its copy for older readers, and a bare section break from an item.
    const found = /txbxContent|sectPr/.test(xml)
      ? Array.from(paragraphsIn(part, readStretch(part, stretch)), ({ paragraph }) =>
          numbering.countedPlaceOf(paragraph.properties, isEmpty(paragraph.inlines)),
        )
      : paragraphPropertiesIn(xml).map((own) => numbering.countedPlaceOf(own, false));
    places = found.filter((place) => place !== undefined);
    known.set(stretch, places);
  }
  return places;
}
