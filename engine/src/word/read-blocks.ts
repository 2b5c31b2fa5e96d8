import { child, childElements, localName, type XmlElement } from '../ooxml/xml';
import { Excerpt, type Part } from './excerpt';
import type { Block, Cell, Frame, Inline, Item, Range, Row, Table, WordParagraph, Wrapper } from './model';
import { BLOCK_NAMES } from './outline';
import { readInlines } from './read-inlines';

/** A block, row or cell, with whatever stands between it and the one before. */
interface Member {
  element: XmlElement;
  lead: string;
  wrappers: Wrapper[];
}

const ROW_NAMES = new Set(['tr']);
const CELL_NAMES = new Set(['tc']);

export function readStretch(part: Part, { start, end }: Range): Block[] {
  return readContent(new Excerpt(part.source.slice(start, end), start, part)).blocks;
}

/** Reads XML that is not yet in any part. */
export function parseBlocks(xml: string): Block[] {
  return readContent(new Excerpt(xml)).blocks;
}

interface Content {
  blocks: Block[];
  /** Where the blocks lie in the part. */
  range: Range;
}

/** Word saves a text box a second time for older readers, which is its `twin`. */
export type TextBox = Content & { twin?: Content };

export function readTextBoxes(part: Part, drawing: Pick<Item, 'xml' | 'start'>): TextBox[] {
  const excerpt = new Excerpt(drawing.xml, drawing.start, part);
  const boxes: Content[] = [];
  const twins: Content[] = [];
  const search = (element: XmlElement, into: Content[]): void => {
    const name = localName(element);
    if (name === 'txbxContent') into.push(readContent(excerpt, element));
    else childElements(element).forEach((member) => search(member, name === 'Fallback' ? twins : into));
  };
  search(excerpt.root, boxes);
  return boxes
    .map((box, index) => (twins.length === boxes.length ? { ...box, twin: twins[index] } : box))
    .filter(({ blocks }) => blocks.length > 0);
}

function readContent(excerpt: Excerpt, parent = excerpt.root): Content {
  const start = parent.children[0]?.start ?? 0;
  const { members, end } = membersOf(excerpt, parent, BLOCK_NAMES, start);
  return {
    blocks: members.map((member) => readBlock(excerpt, member)),
    range: excerpt.rangeInPart({ start, end }),
  };
}

/** The elements of these names in `parent`, also those in content controls, and where the last one ends. */
function membersOf(
  excerpt: Excerpt,
  parent: XmlElement,
  names: Set<string>,
  from: number,
): { members: Member[]; end: number } {
  const members: Member[] = [];
  let end = from;
  for (const element of childElements(parent)) {
    const lead = excerpt.between(end, element.start);
    const found = names.has(localName(element))
      ? [{ element, lead, wrappers: [] }]
      : wrappedMembers(excerpt, element, names, lead);
    for (const member of found) members.push(member);
    if (found.length > 0) end = element.end;
  }
  return { members, end };
}

function wrappedMembers(excerpt: Excerpt, element: XmlElement, names: Set<string>, lead: string): Member[] {
  const unwrapped = excerpt.unwrap(element);
  if (!unwrapped) return [];
  const { members, end } = membersOf(excerpt, unwrapped.holder, names, unwrapped.content.start);
  const wrapper = {
    ...unwrapped.wrapper,
    open: lead + unwrapped.wrapper.open,
    close: excerpt.between(end, element.end),
  };
  return members.map((member) => ({ ...member, wrappers: [wrapper, ...member.wrappers] }));
}

function readBlock(excerpt: Excerpt, member: Member): Block {
  const { element, lead, wrappers } = member;
  switch (localName(element)) {
    case 'p':
      return readParagraph(excerpt, member);
    case 'tbl': {
      const table = readTable(excerpt, member);
      if (isWhole(table)) return table;
    }
  }
  return { type: 'locked', xml: lead + excerpt.outer(element), wrappers };
}

function isWhole({ rows }: Table): boolean {
  return (
    rows.length > 0 &&
    rows.every(({ cells }) => cells.length > 0 && cells.every(({ blocks }) => blocks.length > 0))
  );
}

function readParagraph(excerpt: Excerpt, { element, lead, wrappers }: Member): WordParagraph {
  const before: Inline[] = lead === '' ? [] : [{ type: 'marker', xml: lead, isOutside: true, wrappers: [] }];
  return {
    type: 'paragraph',
    ...excerpt.rangeInPart(element),
    open: excerpt.startTag(element),
    properties: excerpt.inner(child(element, 'pPr')),
    inlines: before.concat(readInlines(excerpt, element)),
    wrappers,
  };
}

/** `last` is the last element before the content, if that is not the properties. */
function readFrame(
  excerpt: Excerpt,
  { element, lead, wrappers }: Member,
  names: Set<string>,
  last?: XmlElement,
): { frame: Frame; afterProperties: string; members: Member[] } {
  const properties = child(element, `${localName(element)}Pr`);
  const openEnd =
    properties?.start ?? child(element, 'tblPrEx')?.end ?? element.children[0]?.start ?? element.end;
  const propertiesEnd = properties?.end ?? openEnd;
  const contentStart = Math.max(propertiesEnd, last?.end ?? 0);
  const { members, end } = membersOf(excerpt, element, names, contentStart);
  const frame = {
    open: lead + excerpt.between(element.start, openEnd),
    propertiesElement: excerpt.between(openEnd, propertiesEnd),
    close: excerpt.between(end, element.end),
    wrappers,
  };
  // Properties that follow the content can't be written back in their place, so such a table stays locked.
  const isInOrder = members.every((member) => member.element.start >= contentStart);
  return {
    frame,
    afterProperties: excerpt.between(propertiesEnd, contentStart),
    members: isInOrder ? members : [],
  };
}

function readTable(excerpt: Excerpt, table: Member): Table {
  const { frame, afterProperties, members } = readFrame(
    excerpt,
    table,
    ROW_NAMES,
    child(table.element, 'tblGrid'),
  );
  return {
    type: 'table',
    ...frame,
    grid: afterProperties,
    rows: members.map((row) => readRow(excerpt, row)),
  };
}

function readRow(excerpt: Excerpt, row: Member): Row {
  const { frame, members } = readFrame(excerpt, row, CELL_NAMES);
  return { ...frame, cells: members.map((cell) => readCell(excerpt, cell)) };
}

function readCell(excerpt: Excerpt, cell: Member): Cell {
  const { frame, members } = readFrame(excerpt, cell, BLOCK_NAMES);
  return { ...frame, blocks: members.map((block) => readBlock(excerpt, block)) };
}
