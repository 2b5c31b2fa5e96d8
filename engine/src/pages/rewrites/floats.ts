import {
  applySplices,
  childElements,
  localName,
  parsePart,
  type Splice,
  type XmlElement,
} from '../../ooxml/xml';
import { readWord, textPartsOf } from '../../word/document';
import type { Rewrite } from './rewrite';

/** What places a picture, a table or a frame apart from the text. */
const PLACEMENT =
  /^(simplePos|position[HV]|wrap(None|Square|Tight|Through|TopAndBottom)|sizeRel[HV]|tblpPr|framePr)$/;

/** A Word file in which whatever text flowed around stands in the line instead. */
export const withoutFloats: Rewrite = async (office) => {
  const parts = textPartsOf(await readWord(office));
  return office.zipWith(
    new Map(parts.map(({ name, source }) => [name, applySplices(source, splicesFor(parsePart(source)))])),
  );
};

function splicesFor(element: XmlElement): Splice[] {
  const { name, start, end } = element;
  const children = childElements(element);
  if (PLACEMENT.test(localName(element))) return [{ start, end, text: '' }];
  if (localName(element) !== 'anchor') return children.flatMap(splicesFor);

  const [first, last] = [children[0], children.at(-1)];
  if (!first || !last || children.some((child) => localName(child) === 'wrapNone')) return [];
  const inline = name.replace('anchor', 'inline');
  return [
    { start, end: start + 1 + name.length, text: `<${inline}` },
    ...children.flatMap(splicesFor),
    { start: last.end, end, text: `</${inline}>` },
  ];
}
