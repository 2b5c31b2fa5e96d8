import { svgPathOf } from '@folio/contract/ink';
import type { Shape } from '../../pdf/annotate/shapes';
import { parseFont } from '../../pdf/drawing/typeface';

/** Text is scaled down from this size, because browsers enlarge tiny text. */
const FONT_PX = 100;

export function svgElement(name: string, attributes: object, ...children: (Node | string)[]): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', name);
  for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, String(value));
  element.append(...children);
  return element;
}

export function svgOf(shape: Shape): SVGElement {
  switch (shape.kind) {
    case 'ink':
      return svgElement('path', {
        d: svgPathOf(shape.strokes),
        stroke: shape.color,
        'stroke-width': shape.width,
      });
    case 'text': {
      const { face, size } = parseFont(shape.font);
      const font = {
        'font-family': `${face.family}, sans-serif`,
        'font-size': FONT_PX,
        'font-weight': face.bold ? 700 : 400,
      };
      const transform = `translate(${shape.x} ${shape.y}) scale(${size / FONT_PX})`;
      return svgElement('text', { ...font, transform, fill: shape.color }, shape.text);
    }
    case 'picture':
      return svgElement('image', { ...shape.box, href: shape.dataUri });
    default:
      return svgElement('rect', { ...shape.box, fill: shape.color });
  }
}
