import { attribute, childElements, parsePart } from './xml';

export interface Relationship {
  id: string;
  /** The last word of the type's address, like "styles". It is the same in Strict and Transitional files. */
  kind: string;
  /** The name of a part, or for an external relationship its address. */
  target: string;
  isExternal: boolean;
}

/** The name of the part that lists a part's relationships. The package itself is the part "". */
export function relationshipsPartOf(partName: string): string {
  const nameStart = partName.lastIndexOf('/') + 1;
  return `${partName.slice(0, nameStart)}_rels/${partName.slice(nameStart)}.rels`;
}

export function parseRelationships(source: string, fromPart: string): Relationship[] {
  return childElements(parsePart(source), 'Relationship').map((element) => {
    const target = attribute(element, 'Target') ?? '';
    const isExternal = attribute(element, 'TargetMode') === 'External';
    return {
      id: attribute(element, 'Id') ?? '',
      kind: attribute(element, 'Type')?.split('/').pop() ?? '',
      target: isExternal ? target : resolveTarget(fromPart, target.replaceAll('\\', '/')),
      isExternal,
    };
  });
}

function resolveTarget(fromPart: string, target: string): string {
  const segments = target.startsWith('/') ? [] : fromPart.split('/').slice(0, -1);
  for (const segment of target.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}
