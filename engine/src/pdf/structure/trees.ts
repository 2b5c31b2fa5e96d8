// Name trees and number trees (ISO 32000, 7.9.6 and 7.9.7), read into maps and written as one node.
import { Dict, indirect, isString, latin1Bytes, latin1Text, type PdfValue } from '../file/objects';

function pairsOf(root: Dict | undefined, kind: 'Names' | 'Nums'): [PdfValue, PdfValue][] {
  const pairs: [PdfValue, PdfValue][] = [];
  const nodes = new Set(root && [root]);
  for (const node of nodes) {
    for (const kid of node.dicts('Kids')) nodes.add(kid);
    const items = node.list(kind);
    for (let index = 0; index < items.length; index += 2)
      pairs.push([items[index] ?? null, items[index + 1] ?? null]);
  }
  return pairs;
}

/** Its keys have a character for each byte. */
export function readNameTree(root: Dict | undefined): [string, PdfValue][] {
  return pairsOf(root, 'Names').flatMap(([key, value]) => (isString(key) ? [[latin1Text(key), value]] : []));
}

export function readNumberTree(root: Dict | undefined): [number, PdfValue][] {
  return pairsOf(root, 'Nums').flatMap(([key, value]) => (typeof key === 'number' ? [[key, value]] : []));
}

export function nameTree(entries: [string, PdfValue][]): Dict | undefined {
  const sorted = entries.toSorted(([a], [b]) => (a < b ? -1 : 1));
  return treeNode(
    'Names',
    sorted.flatMap(([key, value]) => [latin1Bytes(key), value]),
  );
}

export function numberTree(entries: [number, PdfValue][]): Dict | undefined {
  return treeNode('Nums', entries.toSorted(([a], [b]) => a - b).flat());
}

function treeNode(kind: 'Names' | 'Nums', items: PdfValue[]): Dict | undefined {
  return items.length > 0 ? indirect(new Dict({ [kind]: items })) : undefined;
}
