import { attribute, childElements, localName, type XmlElement } from '../../ooxml/xml';

export function isTrue(text: string | undefined): boolean {
  return text === '1' || text === 'true';
}

export function flag(element: XmlElement | undefined, name: string, byDefault = false): boolean {
  const text = attribute(element, name);
  return text === undefined ? byDefault : isTrue(text);
}

export function toNumber(text: string | undefined): number | undefined {
  const number = text ? Number(text) : NaN;
  return Number.isFinite(number) ? number : undefined;
}

export function numberOf(element: XmlElement | undefined, name: string): number | undefined {
  return toNumber(attribute(element, name));
}

/** The elements of this name at any depth, but not those inside one another. */
export function descendants(parent: XmlElement | undefined, name: string): XmlElement[] {
  return childElements(parent).flatMap((element) =>
    localName(element) === name ? element : descendants(element, name),
  );
}
