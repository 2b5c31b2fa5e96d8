import {
  applySplices,
  childElements,
  localName,
  parsePart,
  type Splice,
  type XmlElement,
} from '../../ooxml/xml';
import { replacing, settingAttributes, settingText, type Attributes } from '../write/markup';

/** New attributes or new text for an element. `null` removes it, and `undefined` leaves it. */
export type Rewrite = (
  element: XmlElement,
) => { attributes: Attributes } | { text: string } | null | undefined;

/** Lists that the schema does not allow to be empty. */
const GONE_WHEN_EMPTY =
  `cellWatches cols conditionalFormattings dataValidations ext extLst hyperlinks ignoredErrors
  mergeCells protectedRanges scenario scenarios sparklineGroups sparklines`.split(/\s+/);

/** Offers every element of a part for rewriting. What is not rewritten keeps its bytes. */
export function rewriteXml(source: string, rewrite: Rewrite): string {
  return applySplices(source, splicesFor(parsePart(source), rewrite) ?? []);
}

function splicesFor(element: XmlElement, rewrite: Rewrite): Splice[] | null {
  const wish = rewrite(element);
  if (wish === null) return null;
  if (wish && 'text' in wish) return wish.text === element.text ? [] : [settingText(element, wish.text)];

  const children = childElements(element).map((child) => ({ child, splices: splicesFor(child, rewrite) }));
  const gone = children.filter(({ splices }) => !splices).map(({ child }) => localName(child));
  const count = children.length - gone.length;
  const isEmptied = gone.length > 0 && count === 0 && GONE_WHEN_EMPTY.includes(localName(element));
  if (isEmptied || gone.includes('sparklines')) return null;

  const attributes = {
    ...wish?.attributes,
    ...(gone.length > 0 && 'count' in element.attributes && { count }),
  };
  const differs = Object.entries(attributes).some(
    ([name, value]) => value?.toString() !== element.attributes[name],
  );
  const inner = children.flatMap(({ child, splices }) => splices ?? replacing(child, ''));
  return differs ? [settingAttributes(element, attributes), ...inner] : inner;
}
