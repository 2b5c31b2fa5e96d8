import type { Rect } from '../../pages/source';
import { areaAt, contains, cornerOf, overlaps, type Address, type Area } from '../model/address';
import { hasContent, type Cell } from '../model/cell';
import { cellAt } from '../model/sheet';
import { paintBorders } from './borders';
import { layOutCellText, paintCellText, type CellText } from './cell-text';
import { paintDrawing } from './drawings';
import { CELL_PADDING } from './layout';
import { lineOf, paintLines } from './lines';
import { clipped, fillRect, inset, measureWith, mirror, type Pen } from './pen';
import type { Look, PaintOptions, Scene } from './scene';

const GRID_LINE_COLOR = '#D9DBE0';
const OUT_OF_DATE_FILL = '#FFF1CC';
/** Text is followed across at most this many columns beyond its own. */
const MAX_OVERFLOW_COLUMNS = 40;

/** A cell, or merged cells. */
interface Box {
  at: Address;
  isMerged: boolean;
  rect: Rect;
  look: Look;
  cell: Cell | undefined;
}

interface PlacedText {
  text: CellText;
  limits: Rect;
  overflows: boolean;
}

/**
 * Paints any rows and columns of a sheet onto white paper, with their first corner at the pen's origin.
 * A right-to-left sheet needs a mirrored pen.
 */
export function paintArea(pen: Pen, scene: Scene, area: Area, options: PaintOptions): void {
  new AreaPainter(pen, scene, area, options).paint();
}

class AreaPainter {
  private readonly frame: Rect;
  private readonly rows: number[];
  private readonly columns: number[];
  /** Those in the area's rows, also beside it. */
  private readonly merges: Area[];

  constructor(
    private readonly pen: Pen,
    private readonly scene: Scene,
    private readonly area: Area,
    private readonly options: PaintOptions,
  ) {
    this.frame = scene.layout.rectOf(area);
    this.rows = scene.layout.rows.shown(area.top, area.bottom);
    this.columns = scene.layout.columns.shown(area.left, area.right);
    this.merges = scene.sheet.setup.merges.filter(
      ({ top, bottom }) => top <= area.bottom && bottom >= area.top,
    );
  }

  paint(): void {
    const { pen, options } = this;
    const boxes = this.boxes();
    const texts = [...boxes, ...this.neighbours()].flatMap((box) => this.textOf(box) ?? []);
    clipped(pen, inset(this.onPaper(this.frame), -options.hairline), () => {
      if (options.gridLines) this.paintGridLines(texts);
      for (const box of boxes) this.paintBackground(box);
      for (const text of texts) this.paintText(text);
      for (const { look, rect } of boxes) paintBorders(pen, look.borders, rect);
      this.paintDrawings();
    });
  }

  /** Canvases keep too few digits for the offset of row 500,000, so it is taken off before they see it. */
  private onPaper({ x, y, width, height }: Rect): Rect {
    return { x: x - this.frame.x, y: y - this.frame.y, width, height };
  }

  private boxes(): Box[] {
    const merged = this.merges.filter((merge) => overlaps(merge, this.area));
    const singles = this.rows
      .flatMap((row) => this.columns.map((column) => ({ row, column })))
      .filter((at) => !merged.some((merge) => contains(merge, at)));
    const mergedBoxes = merged.map((merge) => this.mergedBox(merge));
    return [
      ...singles.map((at) => this.boxAt(at)),
      ...mergedBoxes.filter(({ rect }) => rect.width * rect.height > 0),
    ];
  }

  private boxAt(at: Address): Box {
    const { sheet, layout, lookAt } = this.scene;
    return {
      at,
      isMerged: false,
      rect: this.onPaper(layout.rectOf(areaAt(at))),
      look: lookAt(at),
      cell: cellAt(sheet, at),
    };
  }

  private mergedBox(merge: Area): Box {
    const box = this.boxAt(cornerOf(merge));
    const own = box.look.borders;
    const far = this.scene.lookAt({ row: merge.bottom, column: merge.right }).borders;
    const borders = { ...own, right: far.right ?? own.right, bottom: far.bottom ?? own.bottom };
    return {
      ...box,
      isMerged: true,
      rect: this.onPaper(this.scene.layout.rectOf(merge)),
      look: { ...box.look, borders },
    };
  }

  /** The cells beside the area whose text may run into it. */
  private neighbours(): Box[] {
    const { left, right } = this.area;
    const isOpen = (row: number, column: number): boolean => this.isFree({ row, column });
    return this.rows
      .flatMap((row) => [
        ...(isOpen(row, left)
          ? [{ row, column: this.lastFree({ row, column: left }, -1, Infinity) - 1 }]
          : []),
        ...(isOpen(row, right)
          ? [{ row, column: this.lastFree({ row, column: right }, 1, Infinity) + 1 }]
          : []),
      ])
      .filter((at) => typeof cellAt(this.scene.sheet, at)?.value === 'string' && !this.isMerged(at))
      .map((at) => this.boxAt(at));
  }

  private isMerged(at: Address): boolean {
    return this.merges.some((merge) => contains(merge, at));
  }

  private isFree(at: Address): boolean {
    return at.column >= 0 && !hasContent(cellAt(this.scene.sheet, at)) && !this.isMerged(at);
  }

  /** Walks over empty cells until they add up to `width`, and gives the column that it gets to. */
  private lastFree({ row, column }: Address, step: 1 | -1, width: number): number {
    let reached = column;
    for (
      let gained = 0;
      gained < width && Math.abs(reached - column) < MAX_OVERFLOW_COLUMNS;
      reached += step
    ) {
      if (!this.isFree({ row, column: reached + step })) break;
      gained += this.scene.layout.columns.sizeOf(reached + step);
    }
    return reached;
  }

  private textOf(box: Box): PlacedText | undefined {
    const { at, cell, look } = box;
    if (!cell || (cell.value === null && !cell.doubt) || look.hidesValue || box.rect.width === 0)
      return undefined;
    if (cell.value === 0 && !this.scene.sheet.setup.showsZeros) return undefined;
    const rect = look.horizontal === 'centerContinuous' && !box.isMerged ? this.centringRect(at) : box.rect;
    const text = layOutCellText(this.scene, cell, look, rect, measureWith(this.pen));
    const excess = (text.lines[0]?.width ?? 0) - text.box.width - CELL_PADDING;
    const overflows = excess > 0 && !box.isMerged && !look.wraps && look.rotation === 0;
    const limits = overflows ? this.overflowRect(at, excess, text.placement.across) : rect;
    const reachesArea = limits.x < this.frame.width && limits.x + limits.width > 0;
    return reachesArea ? { text, limits, overflows } : undefined;
  }

  private overflowRect(at: Address, excess: number, across: number): Rect {
    const shareBefore = this.scene.sheet.setup.isRightToLeft ? 1 - across : across;
    const left = this.lastFree(at, -1, excess * shareBefore);
    const right = this.lastFree(at, 1, excess * (1 - shareBefore));
    return this.onPaper(this.scene.layout.rectOf({ ...areaAt(at), left, right }));
  }

  /** "Center across selection" spans the empty cells to the right that have it too. */
  private centringRect(at: Address): Rect {
    const area = areaAt(at);
    const continues = (next: Address): boolean =>
      this.isFree(next) && this.scene.lookAt(next).horizontal === 'centerContinuous';
    while (area.right - area.left < MAX_OVERFLOW_COLUMNS && continues({ ...at, column: area.right + 1 }))
      area.right++;
    return this.onPaper(this.scene.layout.rectOf(area));
  }

  private paintGridLines(texts: PlacedText[]): void {
    const { pen, frame } = this;
    const { hairline } = this.options;
    const { rows, columns } = this.scene.layout;
    pen.fillStyle = GRID_LINE_COLOR;
    for (const row of this.rows)
      pen.fillRect(0, rows.startOf(row + 1) - frame.y - hairline / 2, frame.width, hairline);
    for (const column of this.columns) {
      pen.fillRect(columns.startOf(column + 1) - frame.x - hairline / 2, 0, hairline, frame.height);
    }
    for (const { limits, overflows } of texts)
      if (overflows) fillRect(pen, inset(limits, hairline), '#FFFFFF');
  }

  private paintBackground({ rect, look, cell }: Box): void {
    const { pen } = this;
    const fill = cell?.doubt === 'outOfDate' ? OUT_OF_DATE_FILL : look.fill;
    // Fills overlap a little, or the grid would shine through between them.
    if (fill) fillRect(pen, inset(rect, -this.options.hairline), fill);
    const inner = inset(rect, 1.5);
    if (look.bar) {
      const { from, to, color } = look.bar;
      fillRect(pen, { ...inner, x: inner.x + from * inner.width, width: (to - from) * inner.width }, color);
    }
    if (look.icon) {
      const font = { ...this.scene.styles.at(0).font, color: look.icon.color };
      paintLines(pen, [lineOf([{ text: look.icon.glyph, font, width: font.size }])], inner, {
        across: 0,
        down: 0.5,
      });
    }
  }

  private paintText({ text, limits }: PlacedText): void {
    const { box } = text;
    const x = this.scene.sheet.setup.isRightToLeft
      ? 2 * box.x + box.width - limits.x - limits.width
      : limits.x;
    this.unmirrored(box, () => paintCellText(this.pen, text, { ...limits, x }));
  }

  private paintDrawings(): void {
    const { sheet, layout } = this.scene;
    for (const drawing of sheet.attachments.drawings) {
      const rect = layout.rectOfDrawing(drawing);
      if (!overlaps(layout.areaUnder(rect), this.area)) continue;
      const place = this.onPaper(rect);
      this.unmirrored(place, () => paintDrawing(this.pen, drawing, place, this.scene, this.options));
    }
  }

  /** A right-to-left sheet mirrors where texts and pictures lie, but not what they show. */
  private unmirrored(rect: Rect, paint: () => void): void {
    if (!this.scene.sheet.setup.isRightToLeft) return paint();
    this.pen.save();
    mirror(this.pen, rect);
    paint();
    this.pen.restore();
  }
}
