import type { Appearance } from '@folio/contract/engine/surface';
import type { ViewPosition, ViewState } from '@folio/contract/engine/viewer';
import type { LinkTarget, PageSource, Rect, Size } from '../../pages/source';
import { addBox, addStyles } from '../surface';
import { Column } from './column';
import styles from './pages.css';
import { ShownPage } from './shown-page';
import { Viewport } from './viewport';

const CANNOT_DRAW = { en: 'This page can’t be shown.', de: 'Diese Seite lässt sich nicht anzeigen.' };

export interface PageListOptions {
  language: Appearance['language'];
  position?: ViewPosition;
  onMoved?: (state: ViewState) => void;
  /** Without it, links can't be tapped. */
  onLink?: (target: LinkTarget) => void;
  /** A page has come near the screen and has its picture and text. Add to its `layers` here. */
  onPageReady?: (page: ShownPage, size: Size) => void;
}

/** Scrolling, zoomable pages, of which only those near the screen exist. */
export class PageList {
  readonly shown = new Map<number, ShownPage>();
  private readonly viewport: Viewport;
  private readonly failed = new WeakSet<ShownPage>();
  private painting?: Promise<void>;
  private isPaintStale = false;
  private readonly firstPaint = Promise.withResolvers<void>();

  /** Resolves once the first page has been drawn. */
  static async open(root: HTMLElement, source: PageSource, options: PageListOptions): Promise<PageList> {
    addStyles(styles);
    const list = new PageList(root, source, new Column(await source.size(0), source.pageCount), options);
    list.goTo(options.position ?? { page: 1, offset: 0 });
    await list.firstPaint.promise;
    return list;
  }

  private constructor(
    root: HTMLElement,
    private readonly source: PageSource,
    private readonly column: Column,
    private readonly options: PageListOptions,
  ) {
    this.viewport = new Viewport(root, column, () => this.update());
    source.layout?.onMorePages(() => this.viewport.keepingPlace(() => column.setPageCount(source.pageCount)));
  }

  get state(): ViewState {
    return { position: this.viewport.position, pageCount: this.column.pageCount };
  }

  goTo(position: ViewPosition): void {
    this.viewport.goTo(position);
  }

  /** Scrolls a part of a page, given in points, to the upper middle of the screen. */
  async bringIntoView(index: number, part: Rect): Promise<void> {
    const size = await this.learnSize(index);
    const frame = this.column.frameOf(index);
    const scale = frame.width / size.width;
    const { width, height } = this.viewport.visible;
    this.viewport.scrollTo(
      frame.x + (part.x + part.width / 2) * scale - width / 2,
      frame.y + part.y * scale - height / 3,
    );
  }

  /** Draws the shown pages anew, after their content has changed. */
  async redraw(): Promise<void> {
    while (this.painting) await this.painting;
    for (const page of this.shown.values()) page.outdate();
    this.update();
  }

  /** The part of a page that is on the screen, in points. */
  visiblePartOf(index: number): Rect | undefined {
    const frame = this.column.frameOf(index);
    const screen = this.viewport.visible;
    const scale = this.column.sizeOf(index).width / frame.width;
    const [left, top] = [Math.max(0, screen.x - frame.x), Math.max(0, screen.y - frame.y)];
    const width = Math.min(frame.width, screen.x + screen.width - frame.x) - left;
    const height = Math.min(frame.height, screen.y + screen.height - frame.y) - top;
    if (width < 1 || height < 1) return undefined;
    return { x: left * scale, y: top * scale, width: width * scale, height: height * scale };
  }

  private update(): void {
    const { y, height } = this.viewport.visible;
    const [first, last] = [this.column.indexAt(y - height / 2), this.column.indexAt(y + 2 * height)];
    for (const [index, page] of this.shown) {
      if (index >= first && index <= last) continue;
      page.remove();
      this.shown.delete(index);
    }
    for (let index = last; index >= first; index--) {
      (this.shown.get(index) ?? this.add(index)).moveTo(
        this.column.frameOf(index),
        this.column.sizeOf(index),
      );
    }
    this.options.onMoved?.(this.state);
    this.isPaintStale = true;
    this.painting ??= this.paintAll().finally(() => (this.painting = undefined));
  }

  private add(index: number): ShownPage {
    const page = new ShownPage(this.viewport.content, this.source, index);
    // A selection across pages follows the order of their elements.
    this.shown.get(index + 1)?.element.before(page.element);
    this.shown.set(index, page);
    return page;
  }

  /** Paints one page at a time, those on the screen first, and starts over when the view has moved. */
  private async paintAll(): Promise<void> {
    while (this.isPaintStale) {
      this.isPaintStale = false;
      const rank = ({ index }: ShownPage): number =>
        (this.visiblePartOf(index) ? 0 : this.column.pageCount) + index;
      for (const page of [...this.shown.values()].sort((a, b) => rank(a) - rank(b))) {
        if (!this.failed.has(page))
          await this.paint(page).catch((error: unknown) => this.showFailure(page, error));
        this.firstPaint.resolve();
        if (this.isPaintStale) break;
      }
    }
  }

  private async paint(page: ShownPage): Promise<void> {
    const size = await this.learnSize(page.index);
    const scale = (this.column.frameOf(page.index).width / size.width) * devicePixelRatio;
    await page.paint(size, scale, this.visiblePartOf(page.index));
    this.firstPaint.resolve();
    if (page.textLayer || page.isRemoved) return;
    await page.addTextAndLinks(this.options.onLink);
    this.options.onPageReady?.(page, size);
  }

  private async learnSize(index: number): Promise<Size> {
    const size = await this.source.size(index);
    const assumed = this.column.sizeOf(index);
    if (size.width !== assumed.width || size.height !== assumed.height) {
      this.viewport.keepingPlace(() => this.column.setSize(index, size));
    }
    return size;
  }

  private showFailure(page: ShownPage, error: unknown): void {
    // Drawing is cancelled when a page scrolls away.
    if (page.isRemoved) return;
    console.error(error);
    this.failed.add(page);
    addBox(page.element, 'page-failure').textContent = CANNOT_DRAW[this.options.language];
  }
}
