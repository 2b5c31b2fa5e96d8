import type { ItemKind } from '@folio/contract/engine/word-editor';
import { attribute, child, childElements, descendant, localName, type XmlElement } from '../ooxml/xml';
import { equationText } from './equation-text';
import type { Excerpt } from './excerpt';
import { groupFields } from './fields';
import { textOfInlines, type Inline, type Item, type Run, type Wrapper } from './model';
import { symbolAsUnicode } from './symbols';

const CHARACTERS: Record<string, string> = {
  tab: '\t',
  cr: '\n',
  noBreakHyphen: '\u2011',
  softHyphen: '\u00ad',
};

const ITEM_KINDS: Record<string, ItemKind> = {
  footnoteReference: 'footnote',
  endnoteReference: 'endnote',
  footnoteRef: 'noteNumber',
  endnoteRef: 'noteNumber',
  commentReference: 'comment',
  object: 'object',
  contentPart: 'shape',
  pgNum: 'field',
};

/** The first element that a drawing holds tells what it is. */
const DRAWING_KINDS: [string, ItemKind][] = [
  ['txbxContent', 'textBox'],
  ['chart', 'chart'],
  ['relIds', 'diagram'],
  ['wgp', 'shape'],
  ['pic', 'picture'],
  ['imagedata', 'picture'],
];

export function readInlines(excerpt: Excerpt, paragraph: XmlElement): Inline[] {
  const content = childElements(paragraph).filter((element) => localName(element) !== 'pPr');
  return groupFields(
    content.flatMap((element) => readElement(excerpt, element, [])),
    excerpt.rangeInPart(paragraph).start,
  );
}

function readElement(excerpt: Excerpt, element: XmlElement, wrappers: Wrapper[]): Inline[] {
  const name = localName(element);
  const inlines =
    name === 'r' ? readRun(excerpt, element, wrappers) : readWrapped(excerpt, element, wrappers);
  if (inlines.length > 0) return inlines;

  const xml = excerpt.outer(element);
  const item = { type: 'item', start: excerpt.rangeInPart(element).start, xml, wrappers } as const;
  const shown = childElements(name === 'AlternateContent' ? child(element, 'Choice') : element)
    .flatMap((member) => readElement(excerpt, member, []))
    .filter((inline) => inline.type === 'text');
  switch (name) {
    case 'fldSimple':
      return [{ ...item, kind: 'field', text: textOfInlines(shown), shown }];
    case 'del':
    case 'moveFrom':
      return [{ ...item, kind: 'deletion', text: '', shown }];
    case 'oMath':
    case 'oMathPara':
      return [{ ...item, kind: 'equation', text: equationText(element) }];
    case 'AlternateContent':
    case 'subDoc':
      return [{ ...item, kind: 'object', text: textOfInlines(shown) }];
    default:
      return [{ type: 'marker', xml, wrappers }];
  }
}

/** Gives nothing for a wrapper with nothing to see in it, which is then kept whole as a marker. */
function readWrapped(excerpt: Excerpt, element: XmlElement, outer: Wrapper[]): Inline[] {
  const unwrapped = excerpt.unwrap(element);
  if (!unwrapped) return [];
  const wrappers = [...outer, unwrapped.wrapper];
  const inlines = childElements(unwrapped.holder)
    .filter(({ start }) => start >= unwrapped.content.start)
    .flatMap((member) => readElement(excerpt, member, wrappers));
  return inlines.some((inline) => inline.type !== 'marker' || inline.field) ? inlines : [];
}

function readRun(excerpt: Excerpt, element: XmlElement, wrappers: Wrapper[]): Inline[] {
  const properties = child(element, 'rPr');
  const run = { open: excerpt.startTag(element), properties: excerpt.inner(properties) };
  return childElements(element)
    .filter((member) => member !== properties)
    .map((member) => readRunContent(excerpt, member, run, wrappers));
}

function readRunContent(excerpt: Excerpt, element: XmlElement, run: Run, wrappers: Wrapper[]): Inline {
  const name = localName(element);
  const text = textOf(element, name);
  if (text) return { type: 'text', text, run, wrappers };

  const kept = { xml: excerpt.outer(element), run, wrappers };
  const item = describeItem(element, name);
  if (item) return { type: 'item', start: excerpt.rangeInPart(element).start, ...item, ...kept };
  if (name === 'fldChar')
    return { type: 'marker', ...kept, field: { part: attribute(element, 'fldCharType') ?? '' } };
  if (name === 'instrText') return { type: 'marker', ...kept, field: { part: 'code', code: element.text } };
  return { type: 'marker', ...kept };
}

function textOf(element: XmlElement, name: string): string | undefined {
  if (name === 't' || name === 'delText') return element.text.replace(/[\r\n]/g, ' ');
  if (name !== 'br') return CHARACTERS[name];
  const isPlain =
    (attribute(element, 'type') ?? 'textWrapping') === 'textWrapping' && !attribute(element, 'clear');
  return isPlain ? '\n' : undefined;
}

function describeItem(element: XmlElement, name: string): Pick<Item, 'kind' | 'text'> | undefined {
  switch (name) {
    case 'br':
      if (attribute(element, 'type') === 'page') return { kind: 'pageBreak', text: '\n' };
      return { kind: attribute(element, 'type') === 'column' ? 'columnBreak' : 'symbol', text: '\n' };
    case 'ptab':
      return { kind: 'symbol', text: '\t' };
    case 'sym': {
      const character = String.fromCharCode(parseInt(attribute(element, 'char') ?? '20', 16));
      return { kind: 'symbol', text: symbolAsUnicode(character, attribute(element, 'font')) };
    }
    case 'ruby':
      return { kind: 'symbol', text: child(element, 'rubyBase')?.text.trim() ?? '' };
    case 'drawing':
    case 'pict':
    case 'AlternateContent':
      // Word saves an emoji as a choice between its own element and plain text.
      if (descendant(element, 'symEx')) return { kind: 'symbol', text: element.text.trim() };
      return {
        kind:
          DRAWING_KINDS.find(([sign]) => descendant(child(element, 'Choice') ?? element, sign))?.[1] ??
          'shape',
        text: '',
      };
    default:
      return ITEM_KINDS[name] && { kind: ITEM_KINDS[name], text: '' };
  }
}
