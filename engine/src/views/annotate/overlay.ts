import { clamp } from '@folio/contract/clamp';
import type { Rect, Size } from '../../pages/source';
import { shapesOf, type Mark } from '../../pdf/annotate/marks';
import type { Point } from '../../pdf/drawing/matrix';
import type { ShownPage } from '../pages/shown-page';
import { addBox } from '../surface';
import type { Touchdown } from './fingers';
import { svgElement, svgOf } from './svg';

/** The marks, the fields and the selection over one page. */
export class Overlay {
  readonly element: HTMLElement;
  /** Highlights have a layer of their own, because WebKit blends only whole layers with the page. */
  private readonly highlights: SVGElement;
  private readonly drawing: SVGElement;
  private readonly selection: HTMLElement;
  private readonly handle: HTMLElement;
  private readonly drawn = new WeakMap<Mark, SVGElement[]>();

  constructor(
    readonly page: ShownPage,
    readonly size: Size,
  ) {
    const viewBox = `0 0 ${size.width} ${size.height}`;
    this.element = addBox(page.element, 'annotate-overlay');
    this.highlights = this.element.appendChild(svgElement('svg', { viewBox, class: 'annotate-highlights' }));
    this.drawing = this.element.appendChild(svgElement('svg', { viewBox, class: 'annotate-drawing' }));
    this.selection = addBox(this.element, 'annotate-selection');
    this.handle = addBox(this.selection, 'annotate-handle');
  }

  get pointsPerPixel(): number {
    return this.size.width / this.element.getBoundingClientRect().width;
  }

  /** The nearest point on the page. */
  pointOf({ clientX, clientY }: PointerEvent): Point {
    const { left, top } = this.element.getBoundingClientRect();
    const onPage = (pixels: number, most: number): number => clamp(pixels * this.pointsPerPixel, 0, most);
    return [onPage(clientX - left, this.size.width), onPage(clientY - top, this.size.height)];
  }

  partOf(target: EventTarget | null): Touchdown['part'] {
    if (target === this.handle) return 'handle';
    return target === this.selection ? 'selection' : 'page';
  }

  show(fields: SVGElement[], marks: Mark[], selected: Rect | undefined): void {
    const elementsOf = (...kinds: Mark['kind'][]): SVGElement[] =>
      marks.filter(({ kind }) => kinds.includes(kind)).flatMap((mark) => this.draw(mark));
    this.highlights.replaceChildren(...elementsOf('highlight'));
    this.drawing.replaceChildren(
      ...fields,
      ...elementsOf('ink', 'text', 'picture'),
      ...elementsOf('blackOut'),
    );

    this.selection.hidden = !selected;
    if (!selected) return;
    const { width, height } = this.size;
    Object.assign(this.selection.style, {
      left: `${(100 * selected.x) / width}%`,
      top: `${(100 * selected.y) / height}%`,
      width: `${(100 * selected.width) / width}%`,
      height: `${(100 * selected.height) / height}%`,
    });
  }

  private draw(mark: Mark): SVGElement[] {
    const elements = this.drawn.get(mark) ?? shapesOf(mark).map(svgOf);
    this.drawn.set(mark, elements);
    return elements;
  }
}
