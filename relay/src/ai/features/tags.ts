import { isDeepStrictEqual } from 'node:util';
import { TAG } from '@folio/contract/relay/markup';
import { unusableAnswer } from '../model';

const BARE_AMPERSAND = /&(?!#?\w+;)/g;
const BARE_ANGLE_BRACKET = /<(?!\/?[a-z][^<>]*>)/gi;

/**
 * Makes a translation's markup as sound as its source's. If the styles are tangled or invented, the words stay
 * and the styles go. A placeholder stands for an amount or a field, so losing or repeating one fails the answer.
 */
export function mendTags(source: string, translation: string): string {
  const sourceTags = tagsIn(source);
  const placeholders = unpairedIn(source);
  const isSound = (text: string): boolean =>
    tagsIn(text).every((tag) => sourceTags.includes(tag)) &&
    isDeepStrictEqual(unpairedIn(text), placeholders);

  const escaped = translation.replace(BARE_AMPERSAND, '&amp;').replace(BARE_ANGLE_BRACKET, '&lt;');
  if (isSound(escaped)) return escaped;
  const unstyled = escaped.replace(TAG, (tag) => (placeholders.includes(tag) ? tag : ''));
  if (isSound(unstyled)) return unstyled;
  throw unusableAnswer('it lost or repeated a placeholder');
}

function tagsIn(markup: string): string[] {
  return markup.match(TAG) ?? [];
}

/** The tags that are not half of a well-nested pair, sorted. */
function unpairedIn(markup: string): string[] {
  const unpaired: string[] = [];
  const open: string[] = [];
  for (const tag of tagsIn(markup)) {
    if (!tag.startsWith('</')) {
      open.push(tag);
      continue;
    }
    const start = open.findLastIndex((other) => nameOf(other) === nameOf(tag));
    unpaired.push(...(start === -1 ? [tag] : open.splice(start).slice(1)));
  }
  return [...unpaired, ...open].sort();
}

function nameOf(tag: string): string | undefined {
  return /[\w-]+/.exec(tag)?.[0];
}
