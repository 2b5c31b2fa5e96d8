import { Schema, type AttributeSpec, type Mark, type Node, type ResolvedPos } from 'prosemirror-model';
import type { PlacedMarker } from '../markers';
import { PLAIN_RUN, type Frame, type Item, type Range, type Run, type Wrapped, type Wrapper } from '../model';
import type { TableShape } from '../table-grid';

export interface ParagraphAttributes extends Wrapped {
  /** Where it was read. A new paragraph has none. */
  source: Range | null;
  open: string;
  properties: string;
  /** Kept out of the text, where unseen nodes would break the keyboard's composing of words. */
  markers: PlacedMarker[];
}

/** A stretch of the file by its places in `stories` and in that story's `stretches`. */
export interface StretchId {
  story: number;
  stretch: number;
}

export const NEW_PARAGRAPH = { source: null, open: '<w:p>', markers: [] };

const withDefaults = (values: object): Record<string, AttributeSpec> =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]: [string, unknown]) => [name, { default: value }]),
  );

const frame = (name: string): Record<string, AttributeSpec> =>
  withDefaults({ open: `<w:${name}>`, propertiesElement: '', close: `</w:${name}>`, wrappers: [] });

const KEPT_BLOCK = { group: 'block', atom: true, attrs: withDefaults({ xml: '', wrappers: [] }) };

/** Each `w:tc` is a cell here, also one that only continues a merged cell, so any table can be written back. */
export const schema = new Schema({
  nodes: {
    doc: { content: 'story+' },
    story: { content: 'block+', isolating: true, selectable: false, attrs: { index: { default: 0 } } },
    paragraph: {
      group: 'block',
      content: 'inline*',
      attrs: withDefaults({ ...NEW_PARAGRAPH, properties: '', wrappers: [] }),
    },
    table: {
      group: 'block',
      content: 'row+',
      isolating: true,
      selectable: false,
      attrs: { ...frame('tbl'), grid: { default: '' } },
    },
    row: { content: 'cell+', selectable: false, attrs: frame('tr'), toDOM: () => ['tr', 0] },
    cell: {
      content: 'block+',
      isolating: true,
      selectable: false,
      attrs: frame('tc'),
      toDOM: () => ['td', 0],
    },
    textBox: {
      group: 'block',
      content: 'block+',
      isolating: true,
      selectable: false,
      attrs: { drawingStart: {}, index: {} },
    },
    sectionBreak: KEPT_BLOCK,
    locked: KEPT_BLOCK,
    folded: {
      group: 'block',
      atom: true,
      selectable: false,
      attrs: { story: {}, stretch: {}, heightPx: { default: null } },
    },
    text: { group: 'inline' },
    lineBreak: {
      group: 'inline',
      inline: true,
      selectable: false,
      leafText: () => '\n',
      toDOM: () => ['br'],
    },
    item: { group: 'inline', inline: true, atom: true, attrs: { item: {} }, leafText: () => '\ufffc' },
  },
  marks: {
    // Both hold all the wrappers around their text. They differ in whether typing at their end goes on inside.
    openWrappers: { attrs: { wrappers: {} }, excludes: 'openWrappers closedWrappers' },
    closedWrappers: { attrs: { wrappers: {} }, excludes: 'openWrappers closedWrappers', inclusive: false },
    run: { attrs: withDefaults(PLAIN_RUN) },
  },
});

export const { nodes: types } = schema;

// ProseMirror's attributes have no types, so they are read through these.
export const paragraphOf = (node: Node): ParagraphAttributes => node.attrs as ParagraphAttributes;
export const frameOf = (node: Node): Frame & { grid: string } => node.attrs as Frame & { grid: string };
export const keptOf = (node: Node): Wrapped & { xml: string } => node.attrs as Wrapped & { xml: string };
export const itemOf = (node: Node): Item => node.attrs.item as Item;
export const foldedOf = (node: Node): StretchId & { heightPx: number | null } =>
  node.attrs as StretchId & { heightPx: number | null };
/** A drawing can hold several boxes, which `index` tells apart. */
export const textBoxOf = (node: Node): { drawingStart: number; index: number } =>
  node.attrs as { drawingStart: number; index: number };
export const storyIndexOf = (node: Node): number => node.attrs.index as number;

export function runOf(marks: readonly Mark[]): Run {
  return (schema.marks.run.isInSet(marks)?.attrs as Run | undefined) ?? PLAIN_RUN;
}

export function wrappersOf(marks: readonly Mark[]): Wrapper[] {
  return (marks.find(({ type }) => type !== schema.marks.run)?.attrs.wrappers as Wrapper[] | undefined) ?? [];
}

export function marksFor(wrappers: Wrapper[], run?: Run): Mark[] {
  const type = wrappers.every(({ kind }) => kind === 'control')
    ? schema.marks.openWrappers
    : schema.marks.closedWrappers;
  return [
    ...(wrappers.length > 0 ? [type.create({ wrappers })] : []),
    ...(run ? [schema.marks.run.create(run)] : []),
  ];
}

export function shapeOf(table: Node): TableShape {
  return {
    ...frameOf(table),
    rows: table.children.map((row) => ({ ...frameOf(row), cells: row.children.map(frameOf) })),
  };
}

/** A node and the position before it. */
export interface Located {
  node: Node;
  at: number;
}

/** The nearest node of one of these types around a position. */
export function around(
  $pos: ResolvedPos,
  ...names: (keyof typeof types)[]
): (Located & { depth: number }) | undefined {
  for (let { depth } = $pos; depth > 0; depth--) {
    const node = $pos.node(depth);
    if (names.includes(node.type.name)) return { node, at: $pos.before(depth), depth };
  }
  return undefined;
}

/** Whether two positions lie in the same cell, text box or story, so that what is between them can be cut out. */
export function shareContainer($a: ResolvedPos, $b: ResolvedPos): boolean {
  return around($a, 'cell', 'textBox', 'story')?.at === around($b, 'cell', 'textBox', 'story')?.at;
}

export function paragraphsBetween(doc: Node, from: number, to: number): Located[] {
  const found: Located[] = [];
  doc.nodesBetween(from, to, (node, at) => {
    if (node.isTextblock) found.push({ node, at });
    return !node.isTextblock;
  });
  return found;
}

export function childrenOf({ node: parent, at }: Located): Located[] {
  const children: Located[] = [];
  parent.forEach((node, offset) => children.push({ node, at: at + 1 + offset }));
  return children;
}

/** The paragraphs, tables and folded stretches that lie directly in the stories. */
export function topBlocksOf(doc: Node): Located[] {
  return childrenOf({ node: doc, at: -1 }).flatMap(childrenOf);
}
