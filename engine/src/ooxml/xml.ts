import { withCode } from '@folio/contract/errors';
import { parseXml, XmlElement } from '@rgrove/parse-xml';

export { XmlElement };

/** New text for a range of a part's source. An empty range inserts. */
export interface Splice {
  start: number;
  end: number;
  text: string;
}

/** A part's root element. Each node's `start` and `end` are its offsets in `source`. */
export function parsePart(source: string): XmlElement {
  try {
    const { root } = parseXml(source, { includeOffsets: true });
    if (!root) throw new Error('The part has no root element.');
    return root;
  } catch (error) {
    throw withCode(error, 'fileCorrupt');
  }
}

// Elements and attributes are found by their local names, because prefixes are the writer's choice
// and Strict files use other namespaces for the same things.

export function localName({ name }: { name: string }): string {
  return name.slice(name.indexOf(':') + 1);
}

export function childElements(parent: XmlElement | undefined, name?: string): XmlElement[] {
  const elements = parent?.children.filter((node) => node instanceof XmlElement) ?? [];
  return name === undefined ? elements : elements.filter((element) => localName(element) === name);
}

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find(
    (node): node is XmlElement => node instanceof XmlElement && localName(node) === name,
  );
}

/** The first element of this name at any depth. */
export function descendant(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  for (const element of childElements(parent)) {
    const found = localName(element) === name ? element : descendant(element, name);
    if (found) return found;
  }
  return undefined;
}

/** All elements of this name at any depth, in the order of the source. */
export function descendants(parent: XmlElement, name: string): XmlElement[] {
  return childElements(parent).flatMap((element) =>
    localName(element) === name ? [element, ...descendants(element, name)] : descendants(element, name),
  );
}

export function attribute(element: XmlElement | undefined, name: string): string | undefined {
  if (!element) return undefined;
  const { attributes } = element;
  if (name in attributes) return attributes[name];
  const prefixed = Object.keys(attributes).find((key) => localName({ name: key }) === name);
  return prefixed === undefined ? undefined : attributes[prefixed];
}

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const NOT_ALLOWED_IN_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** For text and for attributes in double quotes. Characters that XML can't hold are left out. */
export function escapeXml(text: string): string {
  return text.replace(NOT_ALLOWED_IN_XML, '').replace(/[&<>"]/g, (character) => ESCAPES[character] ?? '');
}

/** Applies splices that don't overlap. All else stays as it was, character for character. */
export function applySplices(source: string, splices: Splice[]): string {
  let result = '';
  let copiedUpTo = 0;
  for (const { start, end, text } of splices.toSorted((a, b) => a.start - b.start || a.end - b.end)) {
    if (start < copiedUpTo) throw new Error('Two splices overlap.');
    result += source.slice(copiedUpTo, start) + text;
    copiedUpTo = end;
  }
  return result + source.slice(copiedUpTo);
}
