import type { Node } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import type { PlacedMarker } from '../markers';
import { around, paragraphOf, paragraphsBetween, types, type Located } from './schema';
import type { Change } from './settle';

interface Moved {
  placed: PlacedMarker;
  from: number;
  to: number;
}

/** Carries the markers of the changed paragraphs to where their places are now, in their order. */
export function keepMarkers(tr: Transaction, change: Change): void {
  const { from, to, oldTo } = change;
  const moved = paragraphsBetween(tr.before, from, oldTo).flatMap((paragraph) =>
    moveMarkersOf(tr, change, paragraph),
  );
  const byParagraph = new Map(
    paragraphsBetween(tr.doc, from, to).map(({ at }) => [at, new Array<PlacedMarker>()]),
  );
  const outside = new Set<number>();

  for (const { placed, to: position } of withoutEmptiedFields(moved)) {
    const $place = tr.doc.resolve(placeInText(tr.doc, position));
    if (!$place.parent.isTextblock) continue;
    const at = $place.before();
    if (!byParagraph.has(at)) outside.add(at);
    const markers = byParagraph.get(at) ?? [];
    markers.push({ ...placed, offset: Math.max($place.parentOffset, markers.at(-1)?.offset ?? 0) });
    byParagraph.set(at, markers);
  }

  for (const [at, arrived] of byParagraph) {
    const present = paragraphOf(tr.doc.resolve(at + 1).parent).markers;
    const own = outside.has(at) ? present : [];
    const markers = at < from ? [...own, ...arrived] : [...arrived, ...own];
    if (!areSame(markers, present)) tr.setNodeAttribute(at, 'markers', markers);
  }
}

function moveMarkersOf(tr: Transaction, change: Change, { node, at }: Located): Moved[] {
  const { markers } = paragraphOf(node);
  const textBox = markers.length > 0 ? around(tr.before.resolve(at), 'textBox') : undefined;
  if (textBox && tr.mapping.mapResult(textBox.at + 1).deletedAcross) return [];

  return markers.map((placed) => {
    const from = at + 1 + placed.offset;
    // Text that is typed over a bookmark's text stays inside the bookmark.
    if (from === change.oldTo && from > change.from) return { placed, from, to: change.to };
    const $before = tr.doc.resolve(tr.mapping.map(from, -1));
    // Enter at the start of a heading must not leave its bookmark on the empty line above.
    const isLeftBehind = node.childCount > 0 && $before.parent.childCount === 0;
    return { placed, from, to: isLeftBehind ? tr.mapping.map(from, 1) : $before.pos };
  });
}

/** A field whose whole result was deleted would come back when Word updates it. */
function withoutEmptiedFields(moved: Moved[]): Moved[] {
  const kept: Moved[] = [];
  const begins: Moved[] = [];
  for (const one of moved) {
    const part = one.placed.marker.field?.part;
    kept.push(one);
    if (part === 'begin') begins.push(one);
    const begin = part === 'end' ? begins.pop() : undefined;
    if (begin?.to !== one.to || begin.from === one.from) continue;
    kept.push(...kept.splice(kept.indexOf(begin)).filter(({ placed }) => !placed.marker.field));
  }
  return kept;
}

/** For a position between blocks: the start of the next paragraph in the same flow of text, or else the end of the last. */
function placeInText(doc: Node, position: number): number {
  const $position = doc.resolve(position);
  const flow = around($position, 'textBox', 'story');
  if ($position.parent.isTextblock || !flow) return position;
  const ends: number[] = [];
  flow.node.descendants((node, offset) => {
    if (node.isTextblock) ends.push(flow.at + offset + 2, flow.at + offset + node.nodeSize);
    return !node.isTextblock && node.type !== types.textBox;
  });
  return ends.find((end) => end >= position) ?? ends.at(-1) ?? position;
}

function areSame(a: PlacedMarker[], b: PlacedMarker[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ offset, marker }, index) => offset === b[index]?.offset && marker === b[index].marker)
  );
}
