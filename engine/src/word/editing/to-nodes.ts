import type { Mark, Node } from 'prosemirror-model';
import { child } from '../../ooxml/xml';
import { Excerpt, type Part } from '../excerpt';
import { parseFormat } from '../format';
import { withoutMarkers, type Visible } from '../markers';
import type { Block, Inline, Item, Table, WordParagraph } from '../model';
import { readTextBoxes } from '../read-blocks';
import { marksFor, schema, types } from './schema';

export function toNodes(part: Part, blocks: Block[]): Node[] {
  return blocks.flatMap((block) => {
    if (block.type === 'paragraph') return paragraphNodes(part, block);
    return block.type === 'table' ? tableNode(part, block) : types.locked.create(block);
  });
}

function tableNode(part: Part, table: Table): Node {
  const rows = table.rows.map((row) =>
    types.row.create(
      row,
      row.cells.map((cell) => types.cell.create(cell, toNodes(part, cell.blocks))),
    ),
  );
  return types.table.create(table, rows);
}

/** A paragraph's text boxes and the end of its section follow it as blocks, so that splitting it can't double them. */
function paragraphNodes(
  part: Part,
  { start, end, open, properties, inlines, wrappers }: WordParagraph,
): Node[] {
  const { content, markers } = withoutMarkers(inlines.map(anchorAsMarker));
  const section = sectionIn(properties);
  const attributes = {
    source: { start, end },
    open,
    properties: properties.replace(section, ''),
    wrappers,
    markers,
  };
  return [
    types.paragraph.create(attributes, content.flatMap(inlineNodes)),
    ...inlines.flatMap((inline) =>
      inline.type === 'item' && inline.kind === 'textBox' ? textBoxNodes(part, inline) : [],
    ),
    ...(section === '' ? [] : [types.sectionBreak.create({ xml: section, wrappers })]),
  ];
}

function sectionIn(properties: string): string {
  if (!parseFormat(properties).sectPr) return '';
  const excerpt = new Excerpt(properties);
  const section = child(excerpt.root, 'sectPr');
  return section ? excerpt.outer(section) : '';
}

/** Deleting the text that a comment or a text box hangs on must not take it along unseen. */
function anchorAsMarker(inline: Inline): Inline {
  if (inline.type !== 'item') return inline;
  const { kind, xml, run, wrappers, start } = inline;
  if (kind === 'comment') return { type: 'marker', xml, run, wrappers, isComment: true };
  return kind === 'textBox' ? { type: 'marker', xml, run, wrappers, drawingStart: start } : inline;
}

function textBoxNodes(part: Part, drawing: Item): Node[] {
  return readTextBoxes(part, drawing).map(({ blocks }, index) =>
    types.textBox.create({ drawingStart: drawing.start, index }, toNodes(part, blocks)),
  );
}

/** An item keeps its run to itself, so that text typed after a note's mark is not raised like it. */
export function inlineNodes(inline: Visible): Node[] {
  if (inline.type === 'text') return textNodes(inline.text, marksFor(inline.wrappers, inline.run));
  return [types.item.create({ item: { ...inline, wrappers: [] } }, null, marksFor(inline.wrappers))];
}

export function textNodes(text: string, marks: readonly Mark[]): Node[] {
  const pieces = text.match(/\n|[^\n]+/g) ?? [];
  return pieces.map((piece) =>
    piece === '\n' ? types.lineBreak.create(null, null, marks) : schema.text(piece, marks),
  );
}
