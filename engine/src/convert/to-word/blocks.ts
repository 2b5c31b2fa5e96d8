import { isSafeLink } from '@folio/contract/links';
import { colord } from 'colord';
import { escapeXml } from '../../ooxml/xml';
import { isRightToLeft } from '../../pdf/layout/letters';
import { pairsOf, sum } from '../../pdf/layout/statistics';
import { gridXml, relationshipAttribute } from '../../word/build/elements';
import { listItemXml } from '../../word/build/lists';
import { CELL_MARGIN } from '../flow/layout/blocks';
import type { Block, Cell, Paragraph, Picture, Run, SideBySide, Table } from '../flow/model';
import { border, shading, twips, w } from './markup';
import { lookXml, type Styles } from './styles';
import { partsThatWordTakes } from './wide-tables';

/** What the text of one part needs of the document around it. */
export interface Surroundings {
  styles: Styles;
  listIds: Map<Paragraph, number>;
  /** Adds the picture to the file, and gives its drawing. */
  drawing: (picture: Picture) => string;
  /** Gives the id of a relationship to the address. */
  linkTo: (url: string) => string;
}

const ALIGNMENTS = { left: undefined, center: 'center', right: 'right', justify: 'both' };

export const EMPTY_LINE: Paragraph = { kind: 'paragraph', runs: [], lineHeight: 1 };

export function blocksXml(blocks: Block[], around: Surroundings): string {
  return blocks.map((block) => blockXml(block, around)).join('');
}

function blockXml(block: Block, around: Surroundings): string {
  if (block.kind === 'paragraph') return paragraphXml(block, around);
  if (block.kind === 'sideBySide') return sideBySideXml(block, around);
  return partsThatWordTakes(block)
    .map((part) => tableXml(part, around))
    .join(w('p'));
}

const length = (name: string, points: number): string => w(name, { w: twips(points), type: 'dxa' });

/** A table of one row without lines, as people would make it in Word. */
function sideBySideXml({ parts }: SideBySide, around: Surroundings): string {
  const margins = w('tblCellMar', {}, length('left', 0), length('right', 0));
  const cells = parts.map(({ width, gap, blocks }) =>
    w(
      'tc',
      {},
      w('tcPr', {}, length('tcW', width), w('tcMar', {}, length('right', gap))),
      blocksXml([...blocks, EMPTY_LINE], around),
    ),
  );
  const properties = w(
    'tblPr',
    {},
    length(
      'tblW',
      sum(parts, ({ width }) => width),
    ),
    w('tblLayout', { type: 'fixed' }),
    margins,
  );
  return w('tbl', {}, properties, gridXml(parts.map(({ width }) => width)), w('tr', {}, ...cells));
}

export function paragraphXml(paragraph: Paragraph, around: Surroundings, sectionXml?: string): string {
  const { marker, runs, pictures = [] } = paragraph;
  const typedMarker =
    marker && !around.listIds.has(paragraph) ? [{ ...runs[0], link: undefined, text: `${marker}\t` }] : [];
  return w(
    'p',
    {},
    propertiesXml(paragraph, around, sectionXml),
    pictures.map((picture) => w('r', {}, around.drawing(picture))).join(''),
    [...typedMarker, ...runs].map((run) => runXml(run, paragraph, around)).join(''),
  );
}

function propertiesXml(paragraph: Paragraph, { listIds }: Surroundings, sectionXml?: string): string {
  const {
    headingLevel,
    startsPage,
    rule,
    fill,
    tabs = [],
    spaceBefore,
    lineHeight,
    indent,
    alignment = 'left',
    runs,
  } = paragraph;
  const listId = listIds.get(paragraph);
  const readsFromRight = isRightToLeft(/\p{L}/u.exec(runs[0]?.text ?? '')?.[0] ?? '');
  const stops = tabs.map((tab) =>
    w('tab', { val: tab.alignment, leader: tab.hasDots ? 'dot' : undefined, pos: twips(tab.position) }),
  );
  const line = lineHeight
    ? { line: Math.max(1, twips(lineHeight)), lineRule: runs.length > 0 ? 'atLeast' : 'exact' }
    : {};
  return w(
    'pPr',
    {},
    headingLevel !== undefined && w('pStyle', { val: `Heading${headingLevel}` }),
    startsPage && w('pageBreakBefore'),
    listId !== undefined && listItemXml(listId, 0),
    rule && w('pBdr', {}, border('bottom', rule)),
    shading(fill),
    stops.length > 0 && w('tabs', {}, ...stops),
    readsFromRight && w('bidi'),
    Boolean(spaceBefore || lineHeight) && w('spacing', { before: twips(spaceBefore ?? 0), ...line }),
    // In a paragraph that is read from the right, Word swaps the sides.
    indent && !readsFromRight && indentXml(indent),
    ALIGNMENTS[alignment] &&
      !(readsFromRight && alignment === 'right') &&
      w('jc', { val: ALIGNMENTS[alignment] }),
    sectionXml,
  );
}

function indentXml({ left, right, firstLine }: NonNullable<Paragraph['indent']>): string {
  const unlessNone = (points: number): number | undefined =>
    Math.abs(points) < 1 ? undefined : twips(points);
  const lengths = {
    left: unlessNone(left),
    right: unlessNone(right),
    [firstLine < 0 ? 'hanging' : 'firstLine']: unlessNone(Math.abs(firstLine)),
  };
  return Object.values(lengths).some(Boolean) ? w('ind', lengths) : '';
}

function runXml(run: Run, { headingLevel = 0, fill }: Paragraph, { styles, linkTo }: Surroundings): string {
  // White text stood on a picture or a shape that is no longer behind it.
  const isUnseen = !fill && run.color !== undefined && colord(run.color).brightness() > 0.9;
  const look =
    lookXml(isUnseen ? { ...run, color: '#000000' } : run, styles.get(headingLevel) ?? {}) +
    (isRightToLeft(run.text) ? w('rtl') : '');
  const xml = w(
    'r',
    {},
    look && w('rPr', {}, look),
    run.text
      .split(/([\t\n])/)
      .map(textXml)
      .join(''),
  );
  if (run.isPageNumber) return w('fldSimple', { instr: 'PAGE' }, xml);
  if (!run.link || !isSafeLink(run.link)) return xml;
  return `<w:hyperlink ${relationshipAttribute('id', linkTo(run.link), false)}>${xml}</w:hyperlink>`;
}

function textXml(text: string): string {
  if (text === '\t') return w('tab');
  if (text === '\n') return w('br');
  return text && w('t', { 'xml:space': 'preserve' }, escapeXml(text));
}

function tableXml({ columnEdges, rows }: Table, around: Surroundings): string {
  const [left = 0, right = 0] = [columnEdges[0], columnEdges.at(-1)];
  const reachingDown = new Map<number, { cell: Cell; lastRow: number }>();

  const rowsXml = rows.map(({ cells, height, isHeading }, row) => {
    let cellsXml = '';
    for (let column = 0; column < columnEdges.length - 1;) {
      const above = reachingDown.get(column);
      const isCovered = above !== undefined && above.lastRow >= row;
      const own = cells.find((cell) => cell.column === column) ?? {
        column,
        columnSpan: 1,
        rowSpan: 1,
        paragraphs: [],
      };
      const cell = isCovered ? { ...above.cell, paragraphs: [] } : own;
      if (!isCovered) reachingDown.set(column, { cell, lastRow: row + cell.rowSpan - 1 });
      const width = (columnEdges[column + cell.columnSpan] ?? right) - (columnEdges[column] ?? left);
      cellsXml += cellXml(cell, length('tcW', width), isCovered, around);
      column += cell.columnSpan;
    }
    const properties = w(
      'trPr',
      {},
      height !== undefined && w('trHeight', { val: Math.max(0, twips(height - 0.5)) }),
      isHeading && w('tblHeader'),
    );
    return w('tr', {}, properties, cellsXml);
  });

  const cellMargins = w('tblCellMar', {}, length('left', CELL_MARGIN), length('right', CELL_MARGIN));
  return w(
    'tbl',
    {},
    w(
      'tblPr',
      {},
      length('tblW', right - left),
      length('tblInd', left),
      w('tblLayout', { type: 'fixed' }),
      cellMargins,
    ),
    gridXml(pairsOf(columnEdges).map(([start, end]) => Math.max(0, end - start))),
    rowsXml.join(''),
  );
}

function cellXml(cell: Cell, widthXml: string, isCovered: boolean, around: Surroundings): string {
  const { columnSpan, rowSpan, borders = {}, fill, isTurned, verticalAlignment } = cell;
  const lines = (['top', 'left', 'bottom', 'right'] as const).map((side) => border(side, borders[side]));
  const properties = w(
    'tcPr',
    {},
    widthXml,
    columnSpan > 1 && w('gridSpan', { val: columnSpan }),
    rowSpan > 1 && w('vMerge', { val: isCovered ? undefined : 'restart' }),
    lines.some(Boolean) && w('tcBorders', {}, ...lines),
    shading(fill),
    isTurned && w('textDirection', { val: 'btLr' }),
    verticalAlignment && w('vAlign', { val: verticalAlignment }),
  );
  const paragraphs = cell.paragraphs.map((paragraph) => ({ ...paragraph, fill }));
  return w('tc', {}, properties, blocksXml(paragraphs.length > 0 ? paragraphs : [EMPTY_LINE], around));
}
