import { isBlank } from '@folio/contract/relay/chunks';
import * as v from 'valibot';
import { unusableAnswer, type NumberedParagraph } from '../model';
import { withoutControlCharacters } from './plain-text';

export const numberedParagraphsSchema = v.array(v.object({ id: v.number(), text: v.string() }));

/** The model sees no blank paragraphs, and no space around the others. */
export function numbered(paragraphs: string[]): NumberedParagraph[] {
  return paragraphs.map((text, id) => ({ id, text: text.trim() })).filter(({ text }) => !isBlank(text));
}

/**
 * The model's new text for each paragraph, with the space that stood around the old one, or undefined where
 * it gave none. An id that is unknown or repeated fails the answer: the others may have slipped with it.
 */
export function rewritesOf(paragraphs: string[], answers: NumberedParagraph[]): (string | undefined)[] {
  const rewrites = new Map<number, string>();
  for (const { id, text } of answers.filter((answer) => !isBlank(answer.text))) {
    if (rewrites.has(id) || isBlank(paragraphs[id] ?? '')) throw unusableAnswer('it has extra paragraphs');
    rewrites.set(id, withoutControlCharacters(text).trim());
  }
  return paragraphs.map((original, id) => {
    const rewrite = rewrites.get(id);
    return rewrite === undefined ? undefined : original.replace(original.trim(), () => rewrite);
  });
}
