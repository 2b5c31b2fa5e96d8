// Writing SpreadsheetML into parts that others wrote.
import { childElements, escapeXml, localName, type Splice, type XmlElement } from '../../ooxml/xml';

/** An attribute without a value is left out. */
export type Attributes = Record<string, string | number | undefined>;

/** Escapes what XML can't hold like "_x0007_", and text that merely looks like such an escape. */
export function escapeText(text: string): string {
  const escape = (character: string): string =>
    `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  return text.replace(/_(?=x[\dA-Fa-f]{4}_)|[^\t\n\u0020-\u{10ffff}]/gu, escape);
}

export function attributesXml(attributes: Attributes): string {
  let xml = '';
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== undefined) xml += ` ${name}="${escapeXml(String(value)).replaceAll('\n', '&#10;')}"`;
  }
  return xml;
}

/** `content` is XML. */
export function element(name: string, attributes: Attributes = {}, content = ''): string {
  const opening = `<${name}${attributesXml(attributes)}`;
  return content ? `${opening}>${content}</${name}>` : `${opening}/>`;
}

/** Like "x:" in a part whose writer chose a prefix. */
export function prefixOf({ name }: { name: string }): string {
  return name.slice(0, name.indexOf(':') + 1);
}

/** Gives a prefix to the elements that have none. */
export function prefixed(xml: string, prefix: string): string {
  return prefix ? xml.replace(/<(\/?)(?=\w+[\s/>])/g, `<$1${prefix}`) : xml;
}

export function innerXml(source: string, { children }: XmlElement): string {
  return source.slice(children[0]?.start ?? 0, children.at(-1)?.end ?? 0);
}

export function replacing({ start, end }: XmlElement, text: string): Splice {
  return { start, end, text };
}

/** Rewrites only the opening tag, so that other splices can change what is inside. */
export function settingAttributes(target: XmlElement, changes: Attributes): Splice {
  const opening = `<${target.name}${attributesXml({ ...target.attributes, ...changes })}`;
  const [first] = target.children;
  return first
    ? { start: target.start, end: first.start, text: `${opening}>` }
    : replacing(target, `${opening}/>`);
}

export function settingText(target: XmlElement, text: string): Splice {
  return replacing(target, element(target.name, target.attributes, escapeXml(text)));
}

/** Adds a child after those that the schema puts before it, or without `predecessors` after all. */
export function inserting(parent: XmlElement, xml: string, predecessors?: string[]): Splice {
  const text = prefixed(xml, prefixOf(parent));
  const before = childElements(parent).findLast(
    (sibling) => predecessors?.includes(localName(sibling)) ?? true,
  );
  const at = before?.end ?? parent.children[0]?.start;
  return at === undefined
    ? replacing(parent, element(parent.name, parent.attributes, text))
    : { start: at, end: at, text };
}
