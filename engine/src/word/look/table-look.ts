import { cascade, isOn, isTrue, parseFormat, pointsOf, type Attributes, type Format } from '../format';
import type { Styles } from '../styles';
import { columnWidths, placeCells, sum, type CellPlace, type TableShape } from '../table-grid';
import { borderCss, cssText, flowCss, groundCss, scaled, textCss, type Declarations } from './css';
import type { Looks } from './looks';

export interface CellPosition {
  row: number;
  /** Among the cells of its row. */
  index: number;
  isInLastRow: boolean;
  isLastInRow: boolean;
}

/** Older files give `w:tblLook` only as these bits. */
const LOOK_BITS = {
  firstRow: 0x20,
  lastRow: 0x40,
  firstColumn: 0x80,
  lastColumn: 0x100,
  noHBand: 0x200,
  noVBand: 0x400,
};
const USUAL_LOOK = '04A0';

/** Columns shrink to this share or this width to fit the screen. Beyond that the table scrolls. */
const LEAST_SCALE = 0.75;
const NARROWEST_COLUMN_POINTS = 58;

const VERTICAL_ALIGNMENTS: Record<string, string> = { center: 'middle', bottom: 'bottom' };

/** A table's style, which gives cells a format by where they lie (ECMA-376 part 1, 17.7.6). */
export class TableStyle {
  readonly format: Format;
  private readonly id: string | undefined;

  constructor(
    private readonly styles: Styles,
    tableProperties: string,
  ) {
    const own = parseFormat(tableProperties);
    this.id = styles.find('table', own.tblStyle?.val)?.id;
    this.format = cascade(styles.format(this.id, 'tblPr'), own);
  }

  formatAt(position: CellPosition, name: 'pPr' | 'rPr' | 'tcPr'): Format {
    return cascade(
      ...[undefined, ...this.regionsAt(position)].map((region) => this.styles.format(this.id, name, region)),
    );
  }

  private has(option: keyof typeof LOOK_BITS): boolean {
    const { [option]: named, val = USUAL_LOOK } = this.format.tblLook ?? {};
    return named === undefined ? (parseInt(val, 16) & LOOK_BITS[option]) !== 0 : isTrue(named);
  }

  private regionsAt({ row, index, isInLastRow, isLastInRow }: CellPosition): string[] {
    const [firstRow, lastRow] = [row === 0 && this.has('firstRow'), isInLastRow && this.has('lastRow')];
    const [firstCol, lastCol] = [
      index === 0 && this.has('firstColumn'),
      isLastInRow && this.has('lastColumn'),
    ];
    const band = (count: number, size: Attributes | undefined): number =>
      (Math.floor(count / (Number(size?.val) || 1)) % 2) + 1;
    const applies = {
      [`band${band(index - Number(this.has('firstColumn')), this.format.tblStyleColBandSize)}Vert`]:
        !this.has('noVBand') && !firstCol && !lastCol,
      [`band${band(row - Number(this.has('firstRow')), this.format.tblStyleRowBandSize)}Horz`]:
        !this.has('noHBand') && !firstRow && !lastRow,
      firstCol,
      lastCol,
      firstRow,
      lastRow,
      nwCell: firstRow && firstCol,
      neCell: firstRow && lastCol,
      swCell: lastRow && firstCol,
      seCell: lastRow && lastCol,
    };
    return Object.entries(applies).flatMap(([region, isIn]) => (isIn ? [region] : []));
  }
}

export function tableCss({ word }: Looks, table: Omit<TableShape, 'rows'>): string {
  const { jc, bidiVisual, tblW } = new TableStyle(word.styles, table.propertiesElement).format;
  const widths = columnWidths(table.grid);
  const narrowest = sum(widths.map((width) => Math.min(width * LEAST_SCALE, NARROWEST_COLUMN_POINTS)));
  const natural = tblW?.type === 'pct' || sum(widths) === 0 ? '1000%' : scaled(sum(widths));
  return cssText({
    width: `min(${natural},max(100%,${scaled(narrowest)}))`,
    'margin-inline': { center: 'auto', right: 'auto 0', end: 'auto 0' }[jc?.val ?? ''],
    direction: isOn(bidiVisual) ? 'rtl' : undefined,
  });
}

/** The attributes of each cell's `td`, by row. */
export function cellAttributes(looks: Looks, table: TableShape): Record<string, string>[][] {
  const style = new TableStyle(looks.word.styles, table.propertiesElement);
  const widths = columnWidths(table.grid);
  const share = ({ column, columnSpan }: CellPlace): number =>
    sum(widths.slice(column, column + columnSpan)) / sum(widths);

  return placeCells(table.rows).map((places, row) =>
    places.map((place, index) => {
      const { propertiesElement = '', cells = [] } = table.rows[row] ?? {};
      const position = {
        row,
        index,
        isInLastRow: row + place.rowSpan === table.rows.length,
        isLastInRow: index === places.length - 1,
      };
      const css = cssText({
        ...cellCss(looks, style, position, parseFormat(cells[index]?.propertiesElement ?? '')),
        width: share(place) > 0 ? `${(100 * share(place)).toFixed(1)}%` : undefined,
        height: scaled(pointsOf(parseFormat(propertiesElement).trHeight?.val)),
        display: place.rowSpan === 0 ? 'none' : undefined,
      });
      // HTML can't leave the start of a row empty, so the first cell takes those columns too.
      const columns = place.columnSpan + (index === 0 ? place.column : 0);
      return { style: css, colspan: String(columns), rowspan: String(Math.max(1, place.rowSpan)) };
    }),
  );
}

function cellCss({ theme }: Looks, style: TableStyle, position: CellPosition, own: Format): Declarations {
  const cell = cascade(style.formatAt(position, 'tcPr'), own);
  const border = (sides: string[], isOuter: boolean, inside: string): string | undefined => {
    const candidates = [
      ...sides.map((side) => cell[`tcBorders.${side}`]),
      ...(isOuter ? sides : [inside]).map((side) => style.format[`tblBorders.${side}`]),
    ];
    return borderCss(theme, candidates.find(Boolean));
  };
  const shading = cell.shd ?? style.format.shd;
  return {
    ...textCss(theme, style.formatAt(position, 'rPr')),
    ...flowCss(style.formatAt(position, 'pPr')),
    ...groundCss(shading && theme.shading(shading)),
    'border-top': border(['top'], position.row === 0, 'insideH'),
    'border-bottom': border(['bottom'], position.isInLastRow, 'insideH'),
    'border-inline-start': border(['left', 'start'], position.index === 0, 'insideV'),
    'border-inline-end': border(['right', 'end'], position.isLastInRow, 'insideV'),
    'vertical-align': VERTICAL_ALIGNMENTS[cell.vAlign?.val ?? ''],
  };
}
