import type { Assets } from '../../page/context';
import { createCanvas, paperOf } from '../../pages/canvas';
import { areaAt, type Area } from '../../sheet/model/address';
import { mergeAt, type Sheet } from '../../sheet/model/sheet';
import type { OpenWorkbook } from '../../sheet/open';
import type { Scene } from '../../sheet/paint/scene';
import { SheetImages } from '../../sheet/screen/images';
import { screenScene } from '../../sheet/screen/scene';
import { addStyles, RESTYLED } from '../surface';
import type { Touchable } from './drags';
import { drawFrame, panesOf, type Mark } from './draw';
import { Gestures } from './gestures';
import styles from './grid.css';
import { selectionOf, type CellSelection } from './selection';
import { Viewport } from './viewport';

interface GridListener {
  onMoved?: () => void;
  /** The user has chosen cells. */
  onSelected?: (how: 'tap' | 'drag') => void;
}

/** Where the user is in a sheet. */
interface Place {
  viewport: Viewport;
  selection?: CellSelection;
}

/** A workbook on the screen, a sheet at a time. Only the cells in view are painted. */
export class Grid implements Touchable {
  listener: GridListener = {};
  /** The matches of a search, and the cells that were copied. */
  marksIn: (area: Area) => Mark[] = () => [];
  mark: Mark | undefined;
  private readonly canvas = createCanvas(1, 1);
  private readonly pen = paperOf(this.canvas);
  private readonly places = new Map<Sheet, Place>();
  private readonly images: SheetImages;
  private isDrawPending = false;

  static async create(root: HTMLElement, assets: Assets, open: OpenWorkbook, sheet: Sheet): Promise<Grid> {
    return new Grid(root, assets, open, await screenScene(assets, open, sheet));
  }

  private constructor(
    private readonly root: HTMLElement,
    private readonly assets: Assets,
    readonly open: OpenWorkbook,
    public scene: Scene,
  ) {
    this.images = new SheetImages(assets, open);
    addStyles(styles);
    this.canvas.className = 'grid';
    root.append(this.canvas);
    new Gestures(this).listenOn(this.canvas);
    new ResizeObserver(() => this.onResized()).observe(root);
    addEventListener(RESTYLED, () => this.draw());
    this.onResized();
  }

  get sheet(): Sheet {
    return this.scene.sheet;
  }

  get viewport(): Viewport {
    return this.place.viewport;
  }

  get selection(): CellSelection | undefined {
    return this.place.selection;
  }

  /** Shows another sheet, or the same one after an edit. */
  async show(sheet: Sheet): Promise<void> {
    this.scene = await screenScene(this.assets, this.open, sheet);
    this.viewport.follow(this.scene);
    this.viewport.resize(this.root.clientWidth, this.root.clientHeight);
    this.onMoved();
  }

  /** Selects cells and scrolls to the first of them. */
  select(area: Area): void {
    this.stretch(area);
    this.revealActiveCell();
    this.onMoved();
  }

  stretch(area: Area | undefined): void {
    this.place.selection = area && this.sheet.isWorksheet ? selectionOf(this.sheet, area) : undefined;
    this.redraw();
  }

  settle(how: 'tap' | 'drag'): void {
    this.listener.onSelected?.(how);
  }

  onMoved(): void {
    this.redraw();
    this.listener.onMoved?.();
  }

  redraw(): void {
    if (this.isDrawPending) return;
    this.isDrawPending = true;
    requestAnimationFrame(() => {
      this.isDrawPending = false;
      this.draw();
    });
  }

  private get place(): Place {
    const place = this.places.get(this.sheet) ?? {
      viewport: new Viewport(this.scene, this.root.clientWidth),
    };
    this.places.set(this.sheet, place);
    return place;
  }

  private revealActiveCell(): void {
    const active = this.selection?.active;
    if (active) this.viewport.reveal(mergeAt(this.sheet, active) ?? areaAt(active));
  }

  private onResized(): void {
    const { clientWidth, clientHeight } = this.root;
    const active = this.selection?.active;
    const wasInView = active && this.viewport.down.edgeOf(active.row, 'end') !== undefined;
    this.canvas.width = Math.round(clientWidth * devicePixelRatio);
    this.canvas.height = Math.round(clientHeight * devicePixelRatio);
    this.viewport.resize(clientWidth, clientHeight);
    // The keyboard must not come to cover the cell that is being edited.
    if (wasInView) this.viewport.down.reveal(active.row, active.row);
    this.draw();
  }

  private draw(): void {
    const { pen, scene, viewport, images } = this;
    const marksIn = (area: Area): Mark[] => this.marksIn(area).concat(this.mark ?? []);
    pen.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    drawFrame(pen, { scene, viewport, images, marksIn, selected: this.selection?.area });
    for (const { area } of panesOf(viewport)) {
      void images.load(scene, area).then((hasMore) => hasMore && this.redraw());
    }
  }
}
