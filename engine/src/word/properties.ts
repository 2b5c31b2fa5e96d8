import { child, childElements, escapeXml, localName, type XmlElement } from '../ooxml/xml';
import { Excerpt } from './excerpt';
import type { Attributes } from './format';

/** Word calls a file damaged if its properties are not in the schema's order. */
const ORDERS = {
  rPr:
    'ins del moveFrom moveTo rStyle rFonts b bCs i iCs caps smallCaps strike dstrike outline shadow emboss ' +
    'imprint noProof snapToGrid vanish webHidden color spacing w kern position sz szCs highlight u effect ' +
    'bdr shd fitText vertAlign rtl cs em lang',
  pPr:
    'pStyle keepNext keepLines pageBreakBefore framePr widowControl numPr suppressLineNumbers pBdr shd tabs ' +
    'suppressAutoHyphens kinsoku wordWrap overflowPunct topLinePunct autoSpaceDE autoSpaceDN bidi ' +
    'adjustRightInd snapToGrid spacing ind contextualSpacing mirrorIndents suppressOverlap jc textDirection ' +
    'textAlignment textboxTightWrap outlineLvl divId cnfStyle rPr sectPr',
  trPr: 'cnfStyle divId gridBefore gridAfter',
  tcPr: 'cnfStyle tcW gridSpan hMerge vMerge',
};

/** By a property's name: its attributes, or its whole XML, or nothing to remove it. */
export type PropertyChanges = Record<string, Attributes | string | undefined>;

export function propertyXml(name: string, attributes: Attributes): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` w:${key}="${escapeXml(value)}"`,
  );
  return `<w:${name}${written.join('')}/>`;
}

/** Word's extensions reuse some names, such as `w14:shadow`. */
const standardName = (element: XmlElement): string => (/^w\d/.test(element.name) ? '' : localName(element));

/** Changes the content of a `w:rPr` or the like. Every other property stays as it was written. */
export function withProperties(
  kind: keyof typeof ORDERS,
  properties: string,
  changes: PropertyChanges,
): string {
  const order = ORDERS[kind].split(' ');
  const excerpt = new Excerpt(properties);
  const kept = childElements(excerpt.root)
    .map((element) => ({ name: standardName(element), xml: excerpt.outer(element) }))
    .filter(({ name }) => !Object.hasOwn(changes, name));

  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    const earlier = order.slice(0, order.indexOf(name));
    const xml = typeof value === 'string' ? value : propertyXml(name, value);
    kept.splice(kept.findLastIndex((property) => earlier.includes(property.name)) + 1, 0, { name, xml });
  }
  return kept.map(({ xml }) => xml).join('');
}

/** The same for a whole `w:trPr` or `w:tcPr`. */
export function withFrameProperties(
  kind: 'trPr' | 'tcPr',
  element: string,
  changes: PropertyChanges,
): string {
  const excerpt = new Excerpt(element);
  return unlessEmpty(kind, withProperties(kind, excerpt.inner(child(excerpt.root, kind)), changes));
}

/** The run properties of a paragraph's end mark, which its list number and an empty line take. */
export function markProperties(paragraphProperties: string): string {
  const excerpt = new Excerpt(paragraphProperties);
  return excerpt.inner(child(excerpt.root, 'rPr'));
}

/** An element around `content`, or nothing if there is none. */
export function unlessEmpty(name: string, content: string): string {
  return content === '' ? '' : `<w:${name}>${content}</w:${name}>`;
}
