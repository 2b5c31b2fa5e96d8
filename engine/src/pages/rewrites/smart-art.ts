// Word saves SmartArt as data, and as the shapes that it last drew from them. The library draws neither.
import type { OfficePackage } from '../../ooxml/package';
import { namespaceOf, PackageEdits } from '../../ooxml/package-edits';
import {
  applySplices,
  attribute,
  child,
  childElements,
  descendant,
  descendants,
  escapeXml,
  localName,
  parsePart,
  type Splice,
  type XmlElement,
} from '../../ooxml/xml';
import { readWord, textPartsOf } from '../../word/document';
import type { Part } from '../../word/excerpt';
import type { Rewrite } from './rewrite';

const GROUP = 'http://schemas.microsoft.com/office/word/2010/wordprocessingGroup';
const SHAPE = 'http://schemas.microsoft.com/office/word/2010/wordprocessingShape';
const DRAWING = namespaceOf('drawingml', 'main', false);
const LINKS = namespaceOf('officeDocument', 'relationships', false);
const WORD = namespaceOf('wordprocessingml', 'main', false);

/** SmartArt sets its lines at 90%, whatever the document's styles say. */
const TIGHT_LINES = '<w:spacing w:before="0" w:after="0" w:line="216" w:lineRule="auto"/>';

const ALIGNMENTS: Record<string, string> = { ctr: 'center', r: 'right', just: 'both' };

const SHAPE_PROPERTY = /^(xfrm|(prst|cust)Geom|(no|solid|grad|patt|blip)Fill|ln)$/;

/** A Word file in which each SmartArt graphic is a group of ordinary shapes. */
export const withSmartArtAsShapes: Rewrite = async (office) => {
  const edits = new PackageEdits(office);
  for (const part of textPartsOf(await readWord(office))) {
    const splices: Splice[] = [];
    for (const frame of descendants(parsePart(part.source), 'drawing')) {
      const graphic = descendant(frame, 'graphicData');
      const shapesPart = await shapesPartOf(office, part, graphic);
      if (!graphic || !shapesPart) continue;
      let shapes = await office.readText(shapesPart);
      for (const { id, kind, target } of await office.relationships(shapesPart)) {
        if (kind === 'image' && office.has(target))
          shapes = shapes.replaceAll(`:embed="${id}"`, `:embed="${edits.relate(part.name, kind, target)}"`);
      }
      splices.push({ start: graphic.start, end: graphic.end, text: groupXml(shapes, frame) });
    }
    if (splices.length > 0) edits.setPart(part.name, applySplices(part.source, splices));
  }
  return edits.zip();
};

async function shapesPartOf(
  office: OfficePackage,
  { relationships }: Part,
  graphic: XmlElement | undefined,
): Promise<string | undefined> {
  const partWith = (id = ''): string | undefined => {
    const name = relationships.get(id)?.target;
    return name && office.has(name) ? name : undefined;
  };
  const dataPart = partWith(attribute(child(graphic, 'relIds'), 'dm'));
  if (!dataPart) return undefined;
  const data = parsePart(await office.readText(dataPart));
  return partWith(attribute(descendant(data, 'dataModelExt'), 'relId'));
}

function groupXml(source: string, frame: XmlElement): string {
  const extent = descendant(frame, 'extent');
  const size = `cx="${Number(attribute(extent, 'cx'))}" cy="${Number(attribute(extent, 'cy'))}"`;
  const shapes = descendants(parsePart(source), 'sp').map(
    (shape) => shapeXml(source, shape) + labelXml(source, shape),
  );
  return (
    `<a:graphicData uri="${GROUP}" xmlns:a="${DRAWING}" xmlns:r="${LINKS}" xmlns:wpg="${GROUP}" xmlns:wps="${SHAPE}"><wpg:wgp>` +
    `<wpg:grpSpPr><a:xfrm><a:off x="0" y="0"/><a:ext ${size}/><a:chOff x="0" y="0"/><a:chExt ${size}/></a:xfrm></wpg:grpSpPr>` +
    `${shapes.join('')}</wpg:wgp></a:graphicData>`
  );
}

const xmlOf = (source: string, elements: XmlElement[]): string =>
  elements.map(({ start, end }) => source.slice(start, end)).join('');

function shapeXml(source: string, shape: XmlElement): string {
  const properties = childElements(child(shape, 'spPr')).filter((one) => SHAPE_PROPERTY.test(localName(one)));
  const style = childElements(child(shape, 'style'));
  return `<wps:wsp><wps:spPr>${xmlOf(source, properties)}</wps:spPr><wps:style>${xmlOf(source, style)}</wps:style></wps:wsp>`;
}

/** A shape's text has a frame of its own, so it becomes an unseen box on top of the shape. */
function labelXml(source: string, shape: XmlElement): string {
  const body = child(shape, 'txBody');
  if (!body?.text.trim()) return '';
  const frame = childElements(child(shape, 'txXfrm') ?? descendant(shape, 'xfrm'));
  const colour = childElements(descendant(body, 'solidFill') ?? descendant(shape, 'fontRef'));
  const placement = Object.entries(child(body, 'bodyPr')?.attributes ?? {}).map(
    ([name, value]) => `${name}="${escapeXml(value)}"`,
  );
  return (
    `<wps:wsp><wps:spPr><a:xfrm>${xmlOf(source, frame)}</a:xfrm><a:prstGeom prst="rect"/><a:noFill/></wps:spPr>` +
    `<wps:style><a:fontRef idx="minor">${xmlOf(source, colour)}</a:fontRef></wps:style>` +
    `<wps:txbx><w:txbxContent xmlns:w="${WORD}">${childElements(body, 'p').map(paragraphXml).join('')}</w:txbxContent></wps:txbx>` +
    `<wps:bodyPr ${placement.join(' ')}/></wps:wsp>`
  );
}

function paragraphXml(paragraph: XmlElement): string {
  const alignment = ALIGNMENTS[attribute(child(paragraph, 'pPr'), 'algn') ?? ''] ?? 'left';
  const runs = childElements(paragraph).map(runXml).join('');
  return `<w:p><w:pPr>${TIGHT_LINES}<w:jc w:val="${alignment}"/></w:pPr>${runs}</w:p>`;
}

function runXml(run: XmlElement): string {
  if (localName(run) === 'br') return '<w:r><w:br/></w:r>';
  const [text, properties] = [child(run, 't')?.text, child(run, 'rPr')];
  if (!text) return '';
  const points = Number(attribute(properties, 'sz') ?? 1800) / 100;
  const look = `<w:b w:val="${attribute(properties, 'b') === '1'}"/><w:sz w:val="${Math.round(2 * points)}"/>`;
  return `<w:r><w:rPr>${fontXml(properties)}${look}</w:rPr><w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`;
}

/** A name like "+mn-lt" stands for a font of the theme. */
function fontXml(properties: XmlElement | undefined): string {
  const name = escapeXml(attribute(child(properties, 'latin'), 'typeface') ?? '+mn-lt');
  return name.startsWith('+')
    ? '<w:rFonts w:asciiTheme="minorHAnsi" w:hAnsiTheme="minorHAnsi"/>'
    : `<w:rFonts w:ascii="${name}" w:hAnsi="${name}"/>`;
}
