import { EMU_PER_POINT } from '../ooxml/units';
import { attribute, descendant, type XmlElement } from '../ooxml/xml';
import { parseFragment } from './excerpt';
import { pointsOf } from './format';

export interface Picture {
  relationshipId: string | undefined;
  /** In points. */
  width: number;
  height: number;
  /** The shares that are cut off. */
  crop: { left: number; top: number; right: number; bottom: number };
  description: string;
}

/** Strict files write "12.5%" where others write thousandths of a percent. */
function shareOf(value = '0'): number {
  return parseFloat(value) / (value.endsWith('%') ? 100 : 100_000);
}

function styledLength(shape: XmlElement | undefined, name: string): number | undefined {
  return pointsOf(
    new RegExp(String.raw`(?:^|;)\s*${name}:\s*([^;\s]+)`).exec(attribute(shape, 'style') ?? '')?.[1],
    1,
  );
}

/** Reads a picture, or the preview of an embedded object, in DrawingML or in the older VML. */
export function readPicture(xml: string): Picture {
  const root = parseFragment(xml);
  const [extent, shape, cut] = ['extent', 'shape', 'srcRect'].map((name) => descendant(root, name));
  const side = (name: string): number => shareOf(attribute(cut, name));
  return {
    relationshipId:
      attribute(descendant(root, 'blip'), 'embed') ?? attribute(descendant(root, 'imagedata'), 'id'),
    width: pointsOf(attribute(extent, 'cx'), EMU_PER_POINT) ?? styledLength(shape, 'width') ?? 0,
    height: pointsOf(attribute(extent, 'cy'), EMU_PER_POINT) ?? styledLength(shape, 'height') ?? 0,
    crop: { left: side('l'), top: side('t'), right: side('r'), bottom: side('b') },
    description: attribute(descendant(root, 'docPr'), 'descr') ?? attribute(shape, 'alt') ?? '',
  };
}

/** A picture's XML at `factor` times its size. */
export function scalePicture(xml: string, factor: number): string {
  return xml
    .replace(/(?<=\sc[xy]=["'])\d+/g, (length) => String(Math.round(Number(length) * factor)))
    .replace(/(?<=["';]\s*(?:width|height):\s*)[\d.]+/g, (length) => (Number(length) * factor).toFixed(2));
}
