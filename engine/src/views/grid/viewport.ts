import { clamp } from '@folio/contract/clamp';
import type { Point } from '@folio/contract/engine/point';
import type { Address, Area } from '../../sheet/model/address';
import type { Scene } from '../../sheet/paint/scene';
import { Track } from './track';

const PIXELS_PER_POINT = 4 / 3;
const MIN_ZOOM = 0.4;
const MAX_ZOOM = 4;
const MIN_FITTING_ZOOM = 0.7;
const FIT_MARGIN_PX = 8;
const HEADING_HEIGHT_PX = 26;
const HEADING_DIGIT_PX = 7.5;
const HEADING_MARGIN_PX = 14;
/** How far one can scroll beyond the last cell that holds something. */
const SPARE_ROWS = 100;
const SPARE_COLUMNS = 20;

/** The part of a sheet that is on the screen. */
export class Viewport {
  readonly across: Track;
  readonly down: Track;
  /** Then pixels count from the right edge of the screen. */
  readonly isRightToLeft: boolean;
  private zoom = 1;

  /** A sheet that is only a little wider than the screen starts small enough to fit, so that its totals show. */
  constructor(scene: Scene, screenWidth: number) {
    this.isRightToLeft = scene.sheet.setup.isRightToLeft;
    this.across = new Track(scene.layout.columns, 0, 0);
    this.down = new Track(scene.layout.rows, 0, 0);
    this.follow(scene);
    const contentWidth = this.across.axis.startOf(this.across.reach - SPARE_COLUMNS + 1) * PIXELS_PER_POINT;
    const fitting = (screenWidth - this.across.heading - FIT_MARGIN_PX) / contentWidth;
    const fits = fitting < 1 && (fitting >= MIN_FITTING_ZOOM || !scene.sheet.isWorksheet);
    this.zoomBy(fits ? fitting : 1, { x: 0, y: 0 });
  }

  /** Keeps its place in a sheet that has changed. */
  follow({ layout, sheet }: Scene): void {
    const { bottom, right } = layout.contentArea();
    const { rows, columns } = sheet.setup.frozen;
    Object.assign(this.across, { axis: layout.columns, frozenCount: columns, reach: right + SPARE_COLUMNS });
    Object.assign(this.down, { axis: layout.rows, frozenCount: rows, reach: bottom + SPARE_ROWS });
    if (!sheet.isWorksheet) return;
    this.across.heading = Math.round(String(this.down.reach).length * HEADING_DIGIT_PX + HEADING_MARGIN_PX);
    this.down.heading = HEADING_HEIGHT_PX;
  }

  resize(width: number, height: number): void {
    this.across.length = width;
    this.down.length = height;
  }

  /** Moves by pixels, and tells if there was room to. */
  scrollBy({ x, y }: Point): boolean {
    const { across, down } = this;
    const [left, top] = [across.scroll, down.scroll];
    across.scroll += x / across.scale;
    down.scroll += y / down.scale;
    return across.scroll !== left || down.scroll !== top;
  }

  /** What lies under `centre` stays there. */
  zoomBy(factor: number, centre: Point): void {
    this.zoom = clamp(this.zoom * factor, MIN_ZOOM, MAX_ZOOM);
    const scale = this.zoom * PIXELS_PER_POINT;
    const rescale = (track: Track, pixel: number): void => {
      const distance = Math.max(0, pixel - track.heading);
      const anchor = track.scroll + distance / track.scale;
      track.scale = scale;
      track.scroll = anchor - distance / scale;
    };
    rescale(this.across, centre.x);
    rescale(this.down, centre.y);
  }

  fromScreen({ x, y }: Point): Point {
    return { x: this.isRightToLeft ? this.across.length - x : x, y };
  }

  cellAt({ x, y }: Point): Address {
    return { row: this.down.indexAt(y), column: this.across.indexAt(x) };
  }

  reveal({ top, left, bottom, right }: Area): void {
    this.across.reveal(left, right);
    this.down.reveal(top, bottom);
  }
}
