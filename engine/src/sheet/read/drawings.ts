import type { Relationship } from '../../ooxml/relationships';
import { attribute, child, childElements, descendant, localName, type XmlElement } from '../../ooxml/xml';
import type { Rect } from '../../pages/source';
import { COLUMN_COUNT, ROW_COUNT } from '../model/address';
import type { Drawing, Marker, Shape } from '../model/drawing';
import type { Palette } from '../model/style';
import { flag, numberOf, toNumber } from './attributes';
import { readDrawingColor } from './colors';

export const EMU_PER_POINT = 12_700;

export const WHOLE_SHARE: Rect = { x: 0, y: 0, width: 1, height: 1 };
/** For a chart that is a sheet of its own and has never been shown in Excel. */
const CHART_SHEET = { width: 680, height: 490 };
const ALIGNMENTS: Record<string, string> = { ctr: 'center', r: 'right', b: 'bottom' };

interface Source {
  relationships: Relationship[];
  palette: Palette;
}

export function readDrawings(root: XmlElement, relationships: Relationship[], palette: Palette): Drawing[] {
  return childElements(root).flatMap((anchor) => {
    const from = readMarker(child(anchor, 'from'), child(anchor, 'pos'));
    const size = {
      width: points(child(anchor, 'ext'), 'cx') || CHART_SHEET.width,
      height: points(child(anchor, 'ext'), 'cy') || CHART_SHEET.height,
    };
    const extent = child(anchor, 'to') ? readMarker(child(anchor, 'to')) : size;
    return membersOf(anchor, () => WHOLE_SHARE, { relationships, palette }).map((member) => ({
      from,
      extent,
      ...member,
    }));
  });
}

function points(element: XmlElement | undefined, name: string): number {
  return (numberOf(element, name) ?? 0) / EMU_PER_POINT;
}

function readMarker(marker: XmlElement | undefined, position?: XmlElement): Marker {
  const number = (name: string): number => Math.max(0, toNumber(child(marker, name)?.text) ?? 0);
  return {
    row: Math.min(ROW_COUNT - 1, number('row')),
    column: Math.min(COLUMN_COUNT - 1, number('col')),
    x: number('colOff') / EMU_PER_POINT + points(position, 'x'),
    y: number('rowOff') / EMU_PER_POINT + points(position, 'y'),
  };
}

function membersOf(
  parent: XmlElement | undefined,
  shareOf: (member: XmlElement) => Rect,
  source: Source,
): Pick<Drawing, 'share' | 'content'>[] {
  return childElements(parent).flatMap((member) => {
    if (localName(member) === 'AlternateContent') return membersOf(child(member, 'Choice'), shareOf, source);
    if (flag(child(childElements(member)[0], 'cNvPr'), 'hidden')) return [];
    if (localName(member) === 'grpSp') {
      return membersOf(member, (inner) => placeInGroup(inner, member, shareOf(member)), source);
    }
    const content = readContent(member, source);
    return content ? { share: shareOf(member), content } : [];
  });
}

function placeInGroup(member: XmlElement, group: XmlElement, groupShare: Rect): Rect {
  const own = descendant(member, 'xfrm');
  const space = descendant(group, 'xfrm');
  const scaleX = groupShare.width / (points(child(space, 'chExt'), 'cx') || 1);
  const scaleY = groupShare.height / (points(child(space, 'chExt'), 'cy') || 1);
  return {
    x: groupShare.x + (points(child(own, 'off'), 'x') - points(child(space, 'chOff'), 'x')) * scaleX,
    y: groupShare.y + (points(child(own, 'off'), 'y') - points(child(space, 'chOff'), 'y')) * scaleY,
    width: points(child(own, 'ext'), 'cx') * scaleX,
    height: points(child(own, 'ext'), 'cy') * scaleY,
  };
}

function readContent(
  element: XmlElement,
  { relationships, palette }: Source,
): Drawing['content'] | undefined {
  const partOf = (name: string, idAttribute: string): string | undefined => {
    const id = attribute(descendant(element, name), idAttribute);
    return relationships.find((one) => one.id === id && !one.isExternal)?.target;
  };
  const picture = partOf('blip', 'embed');
  if (picture) return { kind: 'picture', part: picture, crop: readCrop(descendant(element, 'srcRect')) };
  const chart = partOf('chart', 'id');
  if (chart) return { kind: 'chart', part: chart };
  return ['sp', 'cxnSp'].includes(localName(element)) ? readShape(element, palette) : undefined;
}

function readCrop(element: XmlElement | undefined): Rect {
  const cut = (side: string): number => (numberOf(element, side) ?? 0) / 100_000;
  return { x: cut('l'), y: cut('t'), width: 1 - cut('l') - cut('r'), height: 1 - cut('t') - cut('b') };
}

function readShape(shape: XmlElement, palette: Palette): Shape {
  const properties = child(shape, 'spPr');
  const body = child(shape, 'txBody');
  const paragraphs = childElements(body, 'p');
  const colorOf = (owner: XmlElement | undefined, reference: string): string | undefined => {
    if (child(owner, 'noFill')) return undefined;
    const fromStyle = child(child(shape, 'style'), reference);
    const fallback = attribute(fromStyle, 'idx') === '0' ? undefined : fromStyle;
    return readDrawingColor(child(owner, 'solidFill') ?? fallback, palette);
  };
  const runsOf = (paragraph: XmlElement): Shape['text'] =>
    childElements(paragraph).map((run) => {
      const look = child(run, 'rPr');
      const size = (numberOf(look, 'sz') ?? 1100) / 100;
      const font = {
        size,
        bold: flag(look, 'b'),
        italic: flag(look, 'i'),
        color: colorOf(look, 'fontRef') ?? '#000000',
      };
      return { text: localName(run) === 'br' ? '\n' : (child(run, 't')?.text ?? ''), font };
    });
  return {
    kind: 'shape',
    geometry:
      localName(shape) === 'cxnSp' ? 'line' : (attribute(child(properties, 'prstGeom'), 'prst') ?? ''),
    isFlipped: flag(child(properties, 'xfrm'), 'flipH') !== flag(child(properties, 'xfrm'), 'flipV'),
    fill: colorOf(properties, 'fillRef'),
    outline: colorOf(child(properties, 'ln'), 'lnRef'),
    text: paragraphs.flatMap((paragraph) => [{ text: '\n', font: {} }, ...runsOf(paragraph)]).slice(1),
    horizontal: ALIGNMENTS[attribute(child(paragraphs[0], 'pPr'), 'algn') ?? ''] ?? 'left',
    vertical: ALIGNMENTS[attribute(child(body, 'bodyPr'), 'anchor') ?? ''] ?? 'top',
  };
}
