// While text is changed, its markers are held beside it by their offsets, so that no change can lose one.
import type { Inline, Item, Marker, Text, Wrapper } from './model';

export type Visible = Text | Item;

export interface PlacedMarker {
  /** In the paragraph's characters. An item counts as one. */
  offset: number;
  marker: Marker;
  /** Its wrapper holds nothing to see, so only markers keep that wrapper in the file. */
  isAloneInWrapper?: boolean;
}

const lengthOf = (inline: Visible): number => (inline.type === 'text' ? inline.text.length : 1);

export function withoutMarkers(inlines: Inline[]): { content: Visible[]; markers: PlacedMarker[] } {
  const content: Visible[] = [];
  const markers: PlacedMarker[] = [];
  let offset = 0;
  for (const inline of inlines) {
    if (inline.type === 'marker') {
      markers.push({ offset, marker: inline });
    } else {
      content.push(inline);
      offset += lengthOf(inline);
    }
  }
  const withText = new Set(content.flatMap(({ wrappers }) => wrappers.map(({ id }) => id)));
  for (const placed of markers) {
    if (placed.marker.wrappers.some(({ id }) => !withText.has(id))) placed.isAloneInWrapper = true;
  }
  return { content, markers };
}

/** `markers` must be in order. */
export function withMarkers(content: Visible[], markers: readonly PlacedMarker[]): Inline[] {
  const inlines: Inline[] = [];
  const waiting = content.toReversed();
  let at = 0;
  for (const { offset, marker, isAloneInWrapper } of markers) {
    while (at < offset) {
      const next = waiting.pop();
      if (!next) break;
      const [taken, rest] = cut(next, offset - at);
      if (rest) waiting.push(rest);
      inlines.push(taken);
      at += lengthOf(taken);
    }
    const neighbours = [inlines.at(-1)?.wrappers ?? [], waiting.at(-1)?.wrappers ?? []] as const;
    inlines.push(isAloneInWrapper ? marker : { ...marker, wrappers: wrappersBetween(marker, ...neighbours) });
  }
  return inlines.concat(waiting.reverse());
}

function cut(inline: Visible, length: number): [Visible, Visible?] {
  if (inline.type !== 'text') return [inline];
  const splitsCharacter = (inline.text.codePointAt(length - 1) ?? 0) > 0xffff;
  const end = splitsCharacter ? length + 1 : length;
  if (end >= inline.text.length) return [inline];
  return [
    { ...inline, text: inline.text.slice(0, end) },
    { ...inline, text: inline.text.slice(end) },
  ];
}

/** A marker never cuts a wrapper in two, and never brings back one whose text has moved or gone. */
function wrappersBetween({ wrappers }: Marker, before: Wrapper[], after: Wrapper[]): Wrapper[] {
  const shared = before.filter(({ id }, depth) => after[depth]?.id === id);
  const own = wrappers.filter(({ id }, depth) => before[depth]?.id === id || after[depth]?.id === id);
  return own.length > shared.length ? own : shared;
}
