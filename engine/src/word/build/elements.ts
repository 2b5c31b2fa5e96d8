// Builders for new Word XML. `properties` is always the content of the element's `w:rPr` or `w:pPr`.
import { freshId, namespaceOf } from '../../ooxml/package-edits';
import { EMU_PER_POINT } from '../../ooxml/units';
import { escapeXml } from '../../ooxml/xml';
import { twips } from '../format';
import { propertyXml, unlessEmpty } from '../properties';

export function paragraphXml(content = '', properties = ''): string {
  return `<w:p>${unlessEmpty('pPr', properties)}${content}</w:p>`;
}

/** Strict files say start and end where others say left and right. */
export function sideNames(isStrict: boolean): { start: string; end: string } {
  return isStrict ? { start: 'start', end: 'end' } : { start: 'left', end: 'right' };
}

/** Widths are in points. */
export function gridXml(widths: number[]): string {
  return `<w:tblGrid>${widths.map((width) => propertyXml('gridCol', { w: twips(width) })).join('')}</w:tblGrid>`;
}

/** A ruled table. Each cell is the XML of its paragraphs, and widths are in points. */
export function tableXml(rows: string[][], widths: number[], isStrict = false): string {
  const { start, end } = sideNames(isStrict);
  const line = { val: 'single', sz: '4', space: '0', color: 'auto' };
  const borders = ['top', start, 'bottom', end, 'insideH', 'insideV'].map((side) => propertyXml(side, line));
  const margins = [start, end].map((side) => propertyXml(side, { w: '108', type: 'dxa' }));
  const cellXml = (content: string, column: number): string =>
    `<w:tc><w:tcPr>${propertyXml('tcW', { w: twips(widths[column] ?? 0), type: 'dxa' })}</w:tcPr>${content}</w:tc>`;
  return (
    `<w:tbl><w:tblPr><w:tblW w:w="0" w:type="auto"/><w:tblBorders>${borders.join('')}</w:tblBorders>` +
    `<w:tblCellMar>${margins.join('')}</w:tblCellMar></w:tblPr>${gridXml(widths)}` +
    `${rows.map((cells) => `<w:tr>${cells.map(cellXml).join('')}</w:tr>`).join('')}</w:tbl>`
  );
}

interface PlacedPicture {
  relationshipId: string;
  /** In points. */
  width: number;
  height: number;
  description?: string;
  /** For one that text flows around: its corner, from the page's left edge and from its paragraph's top. */
  float?: { x: number; y: number };
}

const FLOATING =
  'simplePos="0" relativeHeight="1" behindDoc="0" locked="0" layoutInCell="1" allowOverlap="1" ';

function positionXml({ x, y }: { x: number; y: number }): string {
  const offset = (points: number): string =>
    `<wp:posOffset>${Math.round(points * EMU_PER_POINT)}</wp:posOffset>`;
  return (
    `<wp:simplePos x="0" y="0"/><wp:positionH relativeFrom="page">${offset(x)}</wp:positionH>` +
    `<wp:positionV relativeFrom="paragraph">${offset(y)}</wp:positionV>`
  );
}

/** A picture, as the content of a run. */
export function drawingXml(
  { relationshipId, width, height, description = '', float }: PlacedPicture,
  isStrict = false,
): string {
  const drawingml = (name: string): string => namespaceOf('drawingml', name, isStrict);
  const size = `cx="${Math.round(width * EMU_PER_POINT)}" cy="${Math.round(height * EMU_PER_POINT)}"`;
  const identity = `id="${freshId()}" name="Picture" descr="${escapeXml(description)}"`;
  const [frame, flags, position, wrap] = float
    ? ['anchor', FLOATING, positionXml(float), '<wp:wrapSquare wrapText="bothSides"/>']
    : ['inline', '', '', ''];
  return (
    `<w:drawing><wp:${frame} ${flags}xmlns:wp="${drawingml('wordprocessingDrawing')}" xmlns:a="${drawingml('main')}">` +
    `${position}<wp:extent ${size}/>${wrap}<wp:docPr ${identity}/>` +
    '<wp:cNvGraphicFramePr><a:graphicFrameLocks noChangeAspect="1"/></wp:cNvGraphicFramePr>' +
    `<a:graphic><a:graphicData uri="${drawingml('picture')}"><pic:pic xmlns:pic="${drawingml('picture')}">` +
    `<pic:nvPicPr><pic:cNvPr ${identity}/><pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill><a:blip ${relationshipAttribute('embed', relationshipId, isStrict)}/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>` +
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>` +
    `</pic:pic></a:graphicData></a:graphic></wp:${frame}></w:drawing>`
  );
}

/** It declares its own prefix, which not every part has. */
export function relationshipAttribute(name: string, id: string, isStrict: boolean): string {
  return `xmlns:r="${namespaceOf('officeDocument', 'relationships', isStrict)}" r:${name}="${id}"`;
}
