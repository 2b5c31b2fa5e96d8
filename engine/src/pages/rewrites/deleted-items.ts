import {
  applySplices,
  child,
  childElements,
  descendants,
  localName,
  parsePart,
  type Splice,
  type XmlElement,
} from '../../ooxml/xml';
import { readWord, textPartsOf } from '../../word/document';
import type { Rewrite } from './rewrite';

/** In a paragraph's properties, these say that its end mark is tracked as deleted or moved away. */
export const DELETED_MARK = /<(?:\w+:)?(?:del|moveFrom)\s[^<>]*\/>/;

/** The library would count a list item that is tracked as deleted, and so give all later ones wrong numbers. */
export const withDeletedItemsUncounted: Rewrite = async (office) => {
  const changes = new Map<string, string>();
  for (const { name, source } of textPartsOf(await readWord(office))) {
    const splices = descendants(parsePart(source), 'p').flatMap((paragraph) => {
      const properties = child(paragraph, 'pPr');
      const isMarkDeleted = childElements(child(properties, 'rPr')).some(isDeletion);
      return properties && isMarkDeleted ? outOfItsList(properties) : [];
    });
    changes.set(name, applySplices(source, splices));
  }
  return office.zipWith(changes);
};

const isDeletion = (element: XmlElement): boolean => ['del', 'moveFrom'].includes(localName(element));

/** List 0 is none, whatever the paragraph's style says. */
function outOfItsList(properties: XmlElement): Splice {
  const w = properties.name.replace('pPr', '');
  const at = child(properties, 'rPr')?.start ?? properties.end;
  const { start, end } = child(properties, 'numPr') ?? { start: at, end: at };
  return { start, end, text: `<${w}numPr><${w}numId ${w}val="0"/></${w}numPr>` };
}
