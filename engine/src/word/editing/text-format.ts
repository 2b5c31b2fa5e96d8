import { HIGHLIGHTS, type TextSwitch } from '@folio/contract/engine/word-editor';
import { Fragment, type Node } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import { applySplices, child, childElements, localName, type Splice, type XmlElement } from '../../ooxml/xml';
import { Excerpt } from '../excerpt';
import { isOn, parseFormat, type Format } from '../format';
import type { Item } from '../model';
import { markProperties, unlessEmpty, withProperties, type PropertyChanges } from '../properties';
import type { Edit } from './editor';
import { selectedTextFormat, textFormatAt } from './formats';
import {
  itemOf,
  marksFor,
  paragraphOf,
  paragraphsBetween,
  runOf,
  types,
  wrappersOf,
  type Located,
} from './schema';
import { swapParagraphs } from './settle';
import { typingMarksOf } from './typing-look';

type Restyle = (runProperties: string) => string;

const SWITCHES: Record<TextSwitch, { names: [string, ...string[]]; on?: string; off: string }> = {
  bold: { names: ['b', 'bCs'], off: '0' },
  italic: { names: ['i', 'iCs'], off: '0' },
  underline: { names: ['u'], on: 'single', off: 'none' },
  strike: { names: ['strike'], off: '0' },
  superscript: { names: ['vertAlign'], on: 'superscript', off: 'baseline' },
  subscript: { names: ['vertAlign'], on: 'subscript', off: 'baseline' },
};

export function isSwitchedOn(format: Format, which: TextSwitch): boolean {
  const [name] = SWITCHES[which].names;
  return name === 'vertAlign' ? format.vertAlign?.val === which : isOn(format[name]);
}

/** A paragraph with `change` made to each of its inline nodes between two positions of the document. */
export function mapInlines(
  { node, at }: Located,
  { from, to }: { from: number; to: number },
  change: (inline: Node) => Node,
): Node {
  const [start, end] = [Math.max(0, from - at - 1), Math.min(node.content.size, to - at - 1)];
  const { content } = node;
  const changed = Fragment.fromArray(content.cut(start, end).content.map(change));
  return node.copy(content.cut(0, start).append(changed).append(content.cut(end)));
}

export function restyleInline(node: Node, restyle: Restyle): Node {
  if (node.type === types.item)
    return types.item.create({ item: restyleItem(itemOf(node), restyle) }, null, node.marks);
  const run = runOf(node.marks);
  return node.mark(marksFor(wrappersOf(node.marks), { ...run, properties: restyle(run.properties) }));
}

/** A field's result is text to the reader, so it takes the format of the text around it. */
function restyleItem(item: Item, restyle: Restyle): Item {
  if (item.kind !== 'field') return item;
  const excerpt = new Excerpt(item.xml);
  const splicesIn = (element: XmlElement): Splice[] => {
    const [first] = element.children;
    if (localName(element) !== 'r' || !first) return childElements(element).flatMap(splicesIn);
    const properties = child(element, 'rPr');
    const range = excerpt.rangeInPart(properties ?? { start: first.start, end: first.start });
    return [{ ...range, text: unlessEmpty('rPr', restyle(excerpt.inner(properties))) }];
  };
  const shown = item.shown?.map((text) => ({
    ...text,
    run: { ...text.run, properties: restyle(text.run.properties) },
  }));
  return { ...item, xml: applySplices(item.xml, splicesIn(excerpt.root)), shown };
}

/** A paragraph that is formatted as a whole passes the format on to its list number. */
function restyleMark(paragraph: Node, restyle: Restyle): Node {
  const { properties } = paragraphOf(paragraph);
  const rPr = unlessEmpty('rPr', restyle(markProperties(properties)));
  return types.paragraph.create(
    { ...paragraph.attrs, properties: withProperties('pPr', properties, { rPr }) },
    paragraph.content,
  );
}

export function keepingSelection(tr: Transaction, change: () => void): void {
  const selection = tr.selection.getBookmark();
  change();
  tr.setSelection(selection.resolve(tr.doc));
}

/** `changesFor` is told what a run would look like with other properties of its own. */
const format =
  (changesFor: (properties: string, lookWith: (own: string) => Format) => PropertyChanges): Edit =>
  (tr, { looks, word }) => {
    const { doc, selection } = tr;
    const { from, to, empty } = selection;
    const restyleAt =
      (position: number): Restyle =>
      (properties) =>
        withProperties(
          'rPr',
          properties,
          changesFor(properties, (own) => textFormatAt(looks, doc.resolve(position), own)),
        );
    const typing = typingMarksOf(tr, word.styles);

    keepingSelection(tr, () =>
      swapParagraphs(tr, paragraphsBetween(doc, from, to), (paragraph) => {
        const { node, at } = paragraph;
        const restyle = restyleAt(at + 1);
        const changed = mapInlines(paragraph, selection, (inline) => restyleInline(inline, restyle));
        return from <= at + 1 && to >= at + node.nodeSize - 1 ? restyleMark(changed, restyle) : changed;
      }),
    );
    if (empty)
      tr.setStoredMarks(
        marksFor(wrappersOf(typing), {
          ...runOf(typing),
          properties: restyleAt(from)(runOf(typing).properties),
        }),
      );
  };

export const toggle =
  (which: TextSwitch): Edit =>
  (tr, editor) => {
    const { names, on, off } = SWITCHES[which];
    const wanted = !isSwitchedOn(selectedTextFormat(editor.looks, tr), which);
    const setTo = (value: PropertyChanges[string]): PropertyChanges =>
      Object.fromEntries(names.map((name) => [name, value]));
    format((properties, lookWith) => {
      const isInherited = isSwitchedOn(lookWith(withProperties('rPr', properties, setTo(undefined))), which);
      return setTo(isInherited === wanted ? undefined : { val: wanted ? on : off });
    })(tr, editor);
  };

export const setFont = (name: string): Edit =>
  format((properties) => {
    const { eastAsia, eastAsiaTheme, hint } = parseFormat(properties).rFonts ?? {};
    return { rFonts: { ascii: name, hAnsi: name, cs: name, eastAsia, eastAsiaTheme, hint } };
  });

export function setSize(points: number): Edit {
  const size = { val: String(Math.round(points * 2)) };
  return format(() => ({ sz: size, szCs: size }));
}

export const setColor = (color: string | null): Edit =>
  format(() => ({ color: { val: color?.slice(1) ?? 'auto' } }));

export function setHighlight(color: string | null): Edit {
  const [name] = Object.entries(HIGHLIGHTS).find(([, known]) => known === color) ?? [];
  return format(() => ({ highlight: name === undefined ? undefined : { val: name } }));
}
