// The pieces of XML that masters, layouts and slides share.
import type { ColorRole, Frame, Ornament } from '@folio/contract/slides/themes';
import { namespaceOf, XML_DECLARATION } from '../../ooxml/package-edits';
import { EMU_PER_POINT } from '../../ooxml/units';
import { escapeXml } from '../../ooxml/xml';

/** A shape's XML, once it is given its id on the slide. */
export type Shape = (id: number) => string;

export const emu = (points: number): number => Math.round(points * EMU_PER_POINT);

export const fill = (color: ColorRole | 'phClr'): string =>
  `<a:solidFill><a:schemeClr val="${color}"/></a:solidFill>`;

export function partXml(root: string, content: string, attributes = ''): string {
  const namespaces = Object.entries({
    a: namespaceOf('drawingml', 'main', false),
    p: namespaceOf('presentationml', 'main', false),
    r: namespaceOf('officeDocument', 'relationships', false),
  }).map(([prefix, address]) => `xmlns:${prefix}="${address}"`);
  return `${XML_DECLARATION}<${root} ${namespaces.join(' ')}${attributes}>${content}</${root}>`;
}

export function shapeTree(shapes: Shape[]): string {
  const group = '<p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr><p:grpSpPr/>';
  return `<p:spTree>${group}${shapes.map((shape, index) => shape(index + 2)).join('')}</p:spTree>`;
}

function geometry([x, y, width, height]: Frame, shape: Ornament[0] = 'rect'): string {
  const [preset, flip] = shape === 'wedge' ? ['rtTriangle', ' flipH="1"'] : [shape, ''];
  const place = `<a:off x="${emu(x)}" y="${emu(y)}"/><a:ext cx="${emu(width)}" cy="${emu(height)}"/>`;
  return `<a:xfrm${flip}>${place}</a:xfrm><a:prstGeom prst="${preset}"><a:avLst/></a:prstGeom>`;
}

export function ornamentShape([shape, color, frame]: Ornament): Shape {
  return (id) =>
    `<p:sp><p:nvSpPr><p:cNvPr id="${id}" name="Ornament ${id}"/><p:cNvSpPr/><p:nvPr userDrawn="1"/></p:nvSpPr>` +
    `<p:spPr>${geometry(frame, shape)}${fill(color)}<a:ln><a:noFill/></a:ln></p:spPr></p:sp>`;
}

export function logoShape(relationshipId: string, frame: Frame): Shape {
  return (id) =>
    `<p:pic><p:nvPicPr><p:cNvPr id="${id}" name="Logo" descr="Logo"/>` +
    '<p:cNvPicPr><a:picLocks noChangeAspect="1"/></p:cNvPicPr><p:nvPr userDrawn="1"/></p:nvPicPr>' +
    `<p:blipFill><a:blip r:embed="${relationshipId}"/><a:stretch><a:fillRect/></a:stretch></p:blipFill>` +
    `<p:spPr>${geometry(frame)}</p:spPr></p:pic>`;
}

interface PlaceholderParts {
  type: string;
  index: number;
  paragraphs: string;
  /** Without it, the placeholder inherits its place and look, as those on slides do. */
  own?: { frame: Frame; anchor: string; levelStyle: string };
}

export function placeholderShape({ type, index, paragraphs, own }: PlaceholderParts): Shape {
  const body = own
    ? `<a:bodyPr lIns="0" tIns="0" rIns="0" bIns="0" anchor="${own.anchor}"><a:normAutofit/></a:bodyPr>`
    : '<a:bodyPr/>';
  return (id) =>
    `<p:sp><p:nvSpPr><p:cNvPr id="${id}" name="${type} ${id}"/><p:cNvSpPr><a:spLocks noGrp="1"/></p:cNvSpPr>` +
    `<p:nvPr><p:ph type="${type}"${index > 0 ? ` idx="${index}"` : ''}/></p:nvPr></p:nvSpPr>` +
    `<p:spPr>${own ? geometry(own.frame) : ''}</p:spPr>` +
    `<p:txBody>${body}<a:lstStyle>${own?.levelStyle ?? ''}</a:lstStyle>${paragraphs}</p:txBody></p:sp>`;
}

export function paragraphXml(text: string, points?: number): string {
  const size = points === undefined ? '' : `<a:rPr sz="${points * 100}"/>`;
  return `<a:p><a:r>${size}<a:t>${escapeXml(text)}</a:t></a:r></a:p>`;
}
