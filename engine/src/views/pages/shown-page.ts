import { discardCanvas, scaleThatFits } from '../../pages/canvas';
import type { LinkTarget, PageSource, Rect, Region, Size } from '../../pages/source';
import { addBox } from '../surface';
import { TextLayer } from './text-layer';

/** Beyond this, the whole page stays coarse and only the part on the screen is drawn sharp. */
const WHOLE_PAGE_PIXELS = 4_000_000;

interface Picture {
  canvas: HTMLCanvasElement;
  /** Nothing once the picture is out of date. */
  region?: Region;
}

function place(element: HTMLElement, { x, y, width, height }: Rect, unit: 'px' | '%'): void {
  Object.assign(element.style, { left: x + unit, top: y + unit, width: width + unit, height: height + unit });
}

function shows(picture: Picture | undefined, region: Region): boolean {
  return JSON.stringify(picture?.region) === JSON.stringify(region);
}

/** A page on or near the screen. Only these hold memory. */
export class ShownPage {
  readonly element: HTMLElement;
  /** Lies over the picture, and places its children in points. */
  readonly layers: HTMLElement;
  textLayer?: TextLayer;
  private whole?: Picture;
  private detail?: Picture;
  private readonly life = new AbortController();

  constructor(
    column: HTMLElement,
    private readonly source: PageSource,
    readonly index: number,
  ) {
    this.element = addBox(column, 'page');
    this.element.dataset.page = String(index + 1);
    this.layers = addBox(this.element, 'page-layers');
  }

  get isRemoved(): boolean {
    return this.life.signal.aborted;
  }

  moveTo(frame: Rect, size: Size): void {
    place(this.element, frame, 'px');
    place(this.layers, { x: 0, y: 0, ...size }, 'px');
    this.layers.style.transform = `scale(${frame.width / size.width})`;
  }

  /** Draws the page at `scale` pixels a point. `visible` is its part on the screen, if it has one. */
  async paint(size: Size, scale: number, visible: Rect | undefined): Promise<void> {
    const whole = { x: 0, y: 0, ...size, scale: scaleThatFits(size, scale, WHOLE_PAGE_PIXELS) };
    if (!shows(this.whole, whole)) {
      this.whole = await this.replace(this.whole, whole, size);
      this.element.prepend(this.whole.canvas);
    }
    if (!visible || whole.scale >= scale) {
      discardCanvas(this.detail?.canvas);
      this.detail = undefined;
    } else if (!shows(this.detail, { ...visible, scale })) {
      this.detail = await this.replace(this.detail, { ...visible, scale }, size);
      this.layers.before(this.detail.canvas);
    }
  }

  async addTextAndLinks(onLink: ((target: LinkTarget) => void) | undefined): Promise<void> {
    const runs = (await this.source.text?.(this.index)) ?? [];
    this.textLayer = new TextLayer(addBox(this.layers, 'page-text'), runs);
    if (!onLink) return;
    for (const link of (await this.source.links?.(this.index)) ?? []) {
      const element = addBox(this.layers, 'page-link');
      element.role = 'link';
      place(element, link, 'px');
      element.addEventListener('click', () => onLink(link.target));
    }
  }

  /** Its pictures stay until they are painted over. Its text and links are to be added again. */
  outdate(): void {
    delete this.whole?.region;
    delete this.detail?.region;
    this.textLayer = undefined;
    this.layers.replaceChildren();
  }

  remove(): void {
    this.life.abort();
    discardCanvas(this.whole?.canvas);
    discardCanvas(this.detail?.canvas);
    this.element.remove();
    void this.source.release?.(this.index);
  }

  private async replace(old: Picture | undefined, region: Region, page: Size): Promise<Picture> {
    const canvas = await this.source.draw(this.index, region, this.life.signal);
    const [perX, perY] = [100 / page.width, 100 / page.height];
    place(
      canvas,
      { x: region.x * perX, y: region.y * perY, width: region.width * perX, height: region.height * perY },
      '%',
    );
    discardCanvas(this.isRemoved ? canvas : old?.canvas);
    return { canvas, region };
  }
}
