import { Dict, indirect, isDict, isIndirect, isStream, Stream, type PdfValue } from '../file/objects';
import type { Pdf } from '../file/pdf';

export type Container = Dict | PdfValue[];

const isContainer = (value: PdfValue | undefined): value is Container =>
  isDict(value) || Array.isArray(value);

/** Every dictionary, stream and array that saving would write. */
export function containersOf({ catalog, pages }: Pdf): Container[] {
  const found = new Set<Container>([catalog, ...pages]);
  for (const container of found) {
    for (const value of isDict(container) ? container.entries.values() : container) {
      if (isContainer(value)) found.add(value);
    }
  }
  return [...found];
}

/** A dictionary, the one that its entry `key` names, and so on. Damaged files loop, so a repeat ends it. */
export function chain(first: Dict | undefined, key: string): Dict[] {
  const links = new Set<Dict>();
  for (let link = first; link && !links.has(link); link = link.dict(key)) links.add(link);
  return [...links];
}

interface CopyRules {
  /** A dictionary that is left out becomes null, and what only it leads to is not reached. */
  isLeftOut: (dict: Dict) => boolean;
  /** What to copy for an entry, in place of its value. */
  entryOf: (owner: Dict, key: string, value: PdfValue) => PdfValue;
}

/** Copies all that `root` leads to. The data of streams is shared. */
export function copyGraph(root: Dict, { isLeftOut, entryOf }: CopyRules): Dict {
  const rootCopy = new Dict();
  const copies = new Map<Container, Container>([[root, rootCopy]]);

  function copyOf(value: PdfValue): PdfValue {
    if (!isContainer(value)) return value;
    if (isDict(value) && isLeftOut(value)) return null;
    const copy = copies.get(value) ?? emptyLike(value);
    copies.set(value, copy);
    return copy;
  }

  for (const [original, copy] of copies) {
    if (isDict(original) && isDict(copy)) {
      for (const [key, value] of original.entries) copy.set(key, copyOf(entryOf(original, key, value)));
    } else if (Array.isArray(original) && Array.isArray(copy)) {
      for (const item of original) copy.push(copyOf(item));
    }
  }
  return rootCopy;
}

function emptyLike(container: Container): Container {
  if (isStream(container)) return new Stream(container.data);
  const empty = isDict(container) ? new Dict() : [];
  return isIndirect(container) ? indirect(empty) : empty;
}

/** One dictionary with the entries of all. Where several have a key, the first wins. */
export function unite(dicts: (Dict | undefined)[]): Dict {
  const union = new Dict();
  for (const dict of dicts.toReversed()) {
    for (const [key, value] of dict?.entries ?? []) union.set(key, value);
  }
  return union;
}
