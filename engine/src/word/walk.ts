import type { Story, WordDocument } from './document';
import type { Part } from './excerpt';
import type { Block, Table, WordParagraph } from './model';
import { readStretch, readTextBoxes } from './read-blocks';
import { placeCells } from './table-grid';

interface Surroundings {
  cell?: { table: Table; row: number; column: number };
  isInTextBox?: boolean;
}

export interface FoundParagraph extends Surroundings {
  paragraph: WordParagraph;
  /** The copy of a text box's paragraph that Word keeps for older readers. */
  twin?: WordParagraph;
}

/** Every paragraph in reading order. Those of a text box follow the one that it is anchored in. */
export function* paragraphsIn(
  part: Part,
  blocks: Block[],
  around: Surroundings = {},
): Generator<FoundParagraph> {
  for (const block of blocks) {
    if (block.type === 'table') yield* paragraphsInTable(part, block, around);
    if (block.type !== 'paragraph') continue;
    yield { paragraph: block, ...around };
    yield* paragraphsInTextBoxes(part, block);
  }
}

function* paragraphsInTable(part: Part, table: Table, around: Surroundings): Generator<FoundParagraph> {
  const places = placeCells(table.rows);
  for (const [row, { cells }] of table.rows.entries()) {
    for (const [index, { blocks }] of cells.entries()) {
      yield* paragraphsIn(part, blocks, {
        ...around,
        cell: { table, row, column: places[row]?.[index]?.column ?? index },
      });
    }
  }
}

function* paragraphsInTextBoxes(part: Part, { inlines }: WordParagraph): Generator<FoundParagraph> {
  for (const inline of inlines) {
    if (inline.type !== 'item' || inline.kind !== 'textBox') continue;
    for (const { blocks, twin } of readTextBoxes(part, inline)) {
      const found = [...paragraphsIn(part, blocks, { isInTextBox: true })];
      const twins = [...paragraphsIn(part, twin?.blocks ?? [])];
      yield* twins.length === found.length
        ? found.map((one, index) => ({ ...one, twin: twins[index]?.paragraph }))
        : found;
    }
  }
}

/** Every paragraph of a document. The order is that of `TextLocation.paragraph`. */
export function* allParagraphs({ stories }: WordDocument): Generator<FoundParagraph & { story: Story }> {
  for (const story of stories) {
    const blocks = story.stretches.flatMap((stretch) => readStretch(story.part, stretch));
    for (const found of paragraphsIn(story.part, blocks)) yield { ...found, story };
  }
}
