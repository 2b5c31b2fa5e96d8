import { pageContent, scanContent } from '../file/content';
import { decodedData } from '../file/decode';
import { Dict, isDict, isStream, type PdfValue } from '../file/objects';

/** These stand in for the device's colour spaces without being named (ISO 32000, 8.6.5.6). */
const USED_UNNAMED = ['DefaultGray', 'DefaultRGB', 'DefaultCMYK'];

/** The content streams of a page, a form, a pattern or a font that draws its own glyphs. */
function contentsOf(owner: Dict): Uint8Array[] {
  if (isStream(owner)) return owner.name('Subtype') === 'Image' ? [] : [decodedData(owner)];
  const glyphs = owner.dict('CharProcs');
  return glyphs ? [...glyphs.entries.values()].filter(isStream).map(decodedData) : [pageContent(owner)];
}

/**
 * The resources that `owner` really draws with. Many programs give all pages one list, through which each
 * would carry the pictures of all others. `needed` gathers those that the new file holds anyway.
 */
export function usedResources(owner: Dict, resources: Dict, needed: Set<PdfValue>): Dict {
  const listed = [...resources.entries.values()]
    .filter(isDict)
    .flatMap(({ entries }) => [...entries.values()]);
  if (listed.every((resource) => needed.has(resource))) return resources;

  const used = new Dict({ ProcSet: resources.get('ProcSet') });
  const names = new Set(USED_UNNAMED);
  const collectNames = (drawer: Dict): void =>
    contentsOf(drawer).forEach((content) => scanContent(content, { onName: (name) => names.add(name) }));

  collectNames(owner);
  for (const name of names) {
    for (const category of resources.entries.keys()) {
      const resource = resources.dict(category)?.get(name);
      if (resource === undefined) continue;
      needed.add(resource);
      used.set(category, (used.dict(category) ?? new Dict()).assign({ [name]: resource }));
      if (borrowsResources(resource)) collectNames(resource);
    }
  }
  return used;
}

function borrowsResources(resource: PdfValue): resource is Dict {
  return (
    isDict(resource) &&
    !resource.get('Resources') &&
    Boolean(resource.get('BBox') ?? resource.get('CharProcs'))
  );
}
