import { clamp } from '@folio/contract/clamp';
import type { Rect } from '../../pages/source';
import { columnName, type Area } from '../../sheet/model/address';
import { paintArea } from '../../sheet/paint/paint-area';
import { clipped, fillRect, mirror } from '../../sheet/paint/pen';
import type { Scene } from '../../sheet/paint/scene';
import type { SheetImages } from '../../sheet/screen/images';
import { scrollThumb } from './scroll-thumb';
import { handlesOf } from './selection';
import type { Band, Track } from './track';
import type { Viewport } from './viewport';

// Cells are paper, which stays white in dark mode. So what lies on them keeps the light theme's accent.
const SELECTION_COLOR = '#0B6670';
const SELECTION_TINT = 'rgb(11 102 112 / 10%)';
const FROZEN_EDGE_COLOR = '#8A909B';
const THUMB_COLOR = 'rgb(90 97 109 / 60%)';
const HANDLE_RADIUS_PX = 6;

/** A tint over cells, such as the matches of a search. */
export interface Mark {
  area: Area;
  color: string;
}

export interface Frame {
  scene: Scene;
  viewport: Viewport;
  images: SheetImages;
  selected: Area | undefined;
  marksIn: (area: Area) => Mark[];
}

/** One of up to four parts of the screen, between the frozen edges. */
interface Pane {
  area: Area;
  rows: Band;
  columns: Band;
}

export function panesOf({ across, down }: Viewport): Pane[] {
  return down.bands().flatMap((rows) =>
    across.bands().map((columns) => ({
      area: { top: rows.first, bottom: rows.last, left: columns.first, right: columns.last },
      rows,
      columns,
    })),
  );
}

/** Draws the whole screen. The pen's unit is a CSS pixel. */
export function drawFrame(pen: CanvasRenderingContext2D, frame: Frame): void {
  const { viewport, selected } = frame;
  if (viewport.isRightToLeft) mirror(pen, { x: 0, width: viewport.across.length });
  fillRect(pen, { x: 0, y: 0, width: viewport.across.length, height: viewport.down.length }, '#FFFFFF');
  for (const pane of panesOf(viewport)) drawPane(pen, frame, pane);
  if (frame.scene.sheet.isWorksheet) drawHeadings(pen, viewport, selected);
  for (const { x, y } of selected ? handlesOf(viewport, selected) : []) {
    pen.beginPath();
    pen.arc(x, y, HANDLE_RADIUS_PX, 0, 2 * Math.PI);
    Object.assign(pen, { fillStyle: SELECTION_COLOR, strokeStyle: '#FFFFFF', lineWidth: 2 });
    pen.fill();
    pen.stroke();
  }
  const thumb = scrollThumb(viewport);
  if (!thumb) return;
  pen.beginPath();
  pen.roundRect(thumb.x + thumb.width - 10, thumb.y + 2, 7, thumb.height - 4, 3.5);
  pen.fillStyle = THUMB_COLOR;
  pen.fill();
}

function drawPane(pen: CanvasRenderingContext2D, frame: Frame, { area, rows, columns }: Pane): void {
  const { scene, images, selected } = frame;
  const { across, down } = frame.viewport;
  // Edges far off the screen are pulled in, since a canvas loses precision on them.
  const near = (track: Track, band: Band, index: number): number =>
    clamp(track.pixelIn(band, index), band.from - 4, band.to + 4);
  const rectOf = ({ top, left, bottom, right }: Area): Rect => {
    const [x, y] = [near(across, columns, left), near(down, rows, top)];
    return { x, y, width: near(across, columns, right + 1) - x, height: near(down, rows, bottom + 1) - y };
  };

  const limits = {
    x: columns.from,
    y: rows.from,
    width: columns.to - columns.from,
    height: rows.to - rows.from,
  };
  clipped(pen, limits, () => {
    pen.save();
    pen.translate(columns.origin, rows.origin);
    pen.scale(across.scale, down.scale);
    paintArea(pen, scene, area, {
      gridLines: scene.sheet.setup.showsGridLines,
      hairline: Math.max(0.6, 1 / devicePixelRatio) / across.scale,
      paintImage: (image, rect) => images.paint(pen, image, rect),
    });
    pen.restore();
    for (const mark of frame.marksIn(area)) fillRect(pen, rectOf(mark.area), mark.color);
    if (columns.from > across.heading) fillRect(pen, { ...limits, width: 1 }, FROZEN_EDGE_COLOR);
    if (rows.from > down.heading) fillRect(pen, { ...limits, height: 1 }, FROZEN_EDGE_COLOR);
    if (selected) drawSelection(pen, rectOf(selected));
  });
}

function drawSelection(pen: CanvasRenderingContext2D, rect: Rect): void {
  fillRect(pen, rect, SELECTION_TINT);
  Object.assign(pen, { strokeStyle: SELECTION_COLOR, lineWidth: 2 });
  pen.strokeRect(rect.x, rect.y, rect.width, rect.height);
}

function drawHeadings(
  pen: CanvasRenderingContext2D,
  { across, down, isRightToLeft }: Viewport,
  selected: Area | undefined,
): void {
  const color = (token: string): string => document.documentElement.style.getPropertyValue(`--${token}`);
  const drawHeading = (label: string, rect: Rect, isSelected: boolean): void => {
    fillRect(pen, rect, color('line'));
    if (!isSelected)
      fillRect(pen, { ...rect, width: rect.width - 1, height: rect.height - 1 }, color('background'));
    pen.font = `${isSelected ? 'bold ' : ''}${Math.min(12, rect.height * 0.8)}px system-ui, sans-serif`;
    pen.fillStyle = color(isSelected ? 'accent' : 'mutedText');
    pen.save();
    if (isRightToLeft) mirror(pen, rect);
    pen.fillText(label, rect.x + rect.width / 2, rect.y + rect.height / 2, rect.width);
    pen.restore();
  };
  const drawBands = (
    track: Track,
    rectOf: (from: number, to: number) => Rect,
    labelOf: (index: number) => string,
    [first = -1, last = -1]: (number | undefined)[],
  ): void => {
    for (const band of track.bands()) {
      clipped(pen, rectOf(band.from, band.to), () => {
        Object.assign(pen, { textAlign: 'center', textBaseline: 'middle' });
        for (const index of track.axis.shown(band.first, band.last)) {
          const rect = rectOf(track.pixelIn(band, index), track.pixelIn(band, index + 1));
          drawHeading(labelOf(index), rect, index >= first && index <= last);
        }
      });
    }
  };

  const columnRect = (from: number, to: number): Rect => ({
    x: from,
    y: 0,
    width: to - from,
    height: down.heading,
  });
  const rowRect = (from: number, to: number): Rect => ({
    x: 0,
    y: from,
    width: across.heading,
    height: to - from,
  });
  drawBands(across, columnRect, columnName, [selected?.left, selected?.right]);
  drawBands(down, rowRect, (row) => String(row + 1), [selected?.top, selected?.bottom]);
  drawHeading('', columnRect(0, across.heading), false);
}
