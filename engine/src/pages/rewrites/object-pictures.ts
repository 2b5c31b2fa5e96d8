// PowerPoint 2007 keeps the picture of an embedded sheet, chart or equation in a VML part beside the slide.
// The library looks only inside the object, where later versions put it.
import type { OfficePackage } from '../../ooxml/package';
import { namespaceOf, PackageEdits } from '../../ooxml/package-edits';
import { applySplices, attribute, child, descendants, parsePart } from '../../ooxml/xml';
import type { Rewrite } from './rewrite';

const NAMESPACES =
  `xmlns:p="${namespaceOf('presentationml', 'main', false)}" xmlns:a="${namespaceOf('drawingml', 'main', false)}" ` +
  `xmlns:r="${namespaceOf('officeDocument', 'relationships', false)}"`;

export const withObjectPictures: Rewrite = async (office) => {
  const edits = new PackageEdits(office);
  let added = 0;
  for (const { kind, target } of await office.relationships(await office.mainPart())) {
    if (kind === 'slide' || kind === 'slideMaster') added += await addPictures(office, edits, target);
  }
  return added > 0 ? edits.zip() : undefined;
};

/** Gives the number of pictures that it added. */
async function addPictures(office: OfficePackage, edits: PackageEdits, slide: string): Promise<number> {
  const vml = (await office.relationships(slide)).find(({ kind }) => kind === 'vmlDrawing');
  if (!vml || !office.has(vml.target)) return 0;
  const [source, pictures] = await Promise.all([office.readText(slide), picturesByShape(office, vml.target)]);
  const splices = descendants(parsePart(source), 'graphicData').flatMap((graphic) => {
    const object = child(graphic, 'oleObj');
    const [picture, end] = [pictures.get(attribute(object, 'spid') ?? ''), object?.children.at(-1)?.end];
    if (!picture || !end || child(object, 'pic')) return [];
    const fill = `<a:blip r:embed="${edits.relate(slide, 'image', picture)}"/><a:stretch><a:fillRect/></a:stretch>`;
    return {
      start: end,
      end,
      text: `<p:pic ${NAMESPACES}><p:blipFill>${fill}</p:blipFill><p:spPr/></p:pic>`,
    };
  });
  edits.setPart(slide, applySplices(source, splices));
  return splices.length;
}

/** Office's VML need not be well-formed XML, so it is read as the HTML that it was made for. */
async function picturesByShape(office: OfficePackage, vml: string): Promise<Map<string, string | undefined>> {
  const [source, links] = await Promise.all([office.readText(vml), office.relationships(vml)]);
  const shapes = new DOMParser().parseFromString(source, 'text/html').getElementsByTagName('v:shape');
  return new Map(
    Array.from(shapes, (shape) => {
      const pictureId = shape.getElementsByTagName('v:imagedata')[0]?.getAttribute('o:relid');
      return [shape.getAttribute('o:spid') ?? shape.id, links.find(({ id }) => id === pictureId)?.target];
    }),
  );
}
