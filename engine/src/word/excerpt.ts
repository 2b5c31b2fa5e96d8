import type { Relationship } from '../ooxml/relationships';
import { attribute, child, childElements, localName, parsePart, type XmlElement } from '../ooxml/xml';
import type { Range, Wrapper } from './model';

export interface Part {
  name: string;
  source: string;
  relationships: ReadonlyMap<string, Relationship>;
}

const HOLDER = '<x>';

/** Parses elements that have no common root, as the children of one. */
export function parseFragment(xml: string): XmlElement {
  return parsePart(`${HOLDER}${xml}</x>`);
}

/** Parses a start tag as an empty element. */
export function parseStartTag(tag: string): XmlElement {
  return parsePart(tag.replace(/\/?>$/, '/>'));
}

const WRAPPER_KINDS: Record<string, Wrapper['kind']> = {
  hyperlink: 'link',
  sdt: 'control',
  ins: 'insertion',
  moveTo: 'insertion',
  smartTag: 'other',
  customXml: 'other',
  dir: 'other',
  bdo: 'other',
};

/** A content control's settings by which Word shows its text as a placeholder, or puts a bound value in its place. */
export function textOverridesOf(control: XmlElement | undefined): XmlElement[] {
  return childElements(child(control, 'sdtPr')).filter((setting) =>
    ['showingPlcHdr', 'dataBinding'].includes(localName(setting)),
  );
}

/** A parsed piece of a part, which can give each element's XML as it was written. */
export class Excerpt {
  readonly root: XmlElement;

  /** `offset` is where `xml` stands in the part. */
  constructor(
    private readonly xml: string,
    private readonly offset = 0,
    private readonly part?: Part,
  ) {
    this.root = parseFragment(xml);
  }

  /** Takes offsets as the parsed elements have them. */
  between(start: number, end: number): string {
    return this.xml.slice(start - HOLDER.length, end - HOLDER.length);
  }

  outer(element: XmlElement): string {
    return this.between(element.start, element.end);
  }

  inner(element: XmlElement | undefined): string {
    const [first, last] = [element?.children[0], element?.children.at(-1)];
    return first && last ? this.between(first.start, last.end) : '';
  }

  startTag(element: XmlElement): string {
    const [first] = element.children;
    return first
      ? this.between(element.start, first.start)
      : this.outer(element).replace(/\/>$|><\/[^<]+$/, '>');
  }

  rangeInPart({ start, end }: Range): Range {
    const shift = this.offset - HOLDER.length;
    return { start: start + shift, end: end + shift };
  }

  /** If `element` only wraps other content: the wrapper, and the element whose children are that content. */
  unwrap(element: XmlElement): { wrapper: Wrapper; holder: XmlElement; content: Range } | undefined {
    const name = localName(element);
    const kind = WRAPPER_KINDS[name];
    const holder = name === 'sdt' ? child(element, 'sdtContent') : element;
    const [first, last] = [holder?.children[0], holder?.children.at(-1)];
    if (!kind || !holder || !first || !last) return undefined;

    const content = { start: child(holder, `${name}Pr`)?.end ?? first.start, end: last.end };
    const wrapper: Wrapper = {
      kind,
      id: this.rangeInPart(element).start,
      open: this.between(element.start, content.start),
      close: this.between(content.end, element.end),
    };
    if (kind === 'link') wrapper.target = this.targetOf(element);
    if (textOverridesOf(element).length > 0) wrapper.originalText = holder.text;
    return { wrapper, holder, content };
  }

  private targetOf(link: XmlElement): string {
    const address = this.part?.relationships.get(attribute(link, 'id') ?? '')?.target ?? '';
    const anchor = attribute(link, 'anchor');
    return anchor ? `${address}#${anchor}` : address;
  }
}
