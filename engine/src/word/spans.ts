import { OBJECT, type Span } from '@folio/contract/engine/paragraphs';
import { fillSpans, toSpans, type Piece } from '../paragraphs/pieces';
import { parseFormat } from './format';
import { withMarkers, withoutMarkers, type Visible } from './markers';
import { PLAIN_RUN, type Inline, type Text } from './model';

/** Word cuts runs for these, although they look alike. */
const UNSEEN_PROPERTIES = new Set(['lang', 'noProof', 'webHidden']);

function lookOf({ run, wrappers }: Text): string {
  const seen = Object.entries(parseFormat(run.properties)).filter(
    ([name, attributes = {}]) => !UNSEEN_PROPERTIES.has(name) && Object.keys(attributes).join() !== 'hint',
  );
  return JSON.stringify([seen, wrappers.map(({ id }) => id)]);
}

function piecesOf(inlines: Inline[]): Piece<Visible>[] {
  return inlines
    .filter((inline) => inline.type !== 'marker')
    .map((source) => ({
      source,
      text: source.text,
      look: source.type === 'text' ? lookOf(source) : undefined,
    }));
}

export function spansOf(inlines: Inline[]): Span[] {
  return toSpans(piecesOf(inlines));
}

const flatText = (content: Visible[]): string =>
  content.map((inline) => (inline.type === 'text' ? inline.text : OBJECT)).join('');

/** A paragraph's content with new text. Its items and markers all stay. */
export function withSpans(inlines: Inline[], spans: Span[]): Inline[] {
  const content = fillSpans(piecesOf(inlines), spans).map(({ source, text }): Visible => {
    if (source?.type === 'item') return source;
    return { type: 'text', text, run: source?.run ?? PLAIN_RUN, wrappers: source?.wrappers ?? [] };
  });
  const old = withoutMarkers(inlines);
  const [before, after] = [flatText(old.content), flatText(content)];
  let offset = 0;
  const markers = old.markers.map((placed) => {
    offset = Math.max(offset, matchingOffset(before, after, placed.offset));
    return { ...placed, offset };
  });
  return withMarkers(content, markers);
}

/** The place in `after` that is most like `offset` in `before`: beside the same words, or else as far along. */
function matchingOffset(before: string, after: string, offset: number): number {
  const [head, tail] = [before.slice(0, offset), before.slice(offset)];
  if (head === '') return 0;
  if (after.endsWith(tail)) return after.length - tail.length;
  if (after.startsWith(head)) return offset;

  const isUnique = (word: string): boolean => word !== '' && after.split(word).length === 2;
  const [nextWord = ''] = tail.split(/[^\p{L}\p{N}\ufffc]/u, 1);
  const lastWord = head.split(/[^\p{L}\p{N}\ufffc]/u).at(-1) ?? '';
  if (isUnique(nextWord)) return after.indexOf(nextWord);
  if (isUnique(lastWord)) return after.indexOf(lastWord) + lastWord.length;
  const nextSpace = after.indexOf(' ', Math.floor((offset / before.length) * after.length));
  return nextSpace < 0 ? after.length : nextSpace;
}
