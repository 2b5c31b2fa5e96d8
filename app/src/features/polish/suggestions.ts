import { textOf, withoutObjects, type Paragraph } from '@folio/contract/engine/paragraphs';
import * as v from 'valibot';
import type { ResultKind } from '../../ai/kept-result';
import { reword } from './rewording';

const suggestionSchema = v.object({
  paragraphIndex: v.number(),
  original: v.string(),
  proposed: v.string(),
  /** The proposed text in the paragraph's own looks. */
  spans: v.array(v.object({ text: v.string(), style: v.number(), locked: v.optional(v.boolean()) })),
  decision: v.picklist(['pending', 'accepted', 'rejected']),
});

export type PolishSuggestion = v.InferOutput<typeof suggestionSchema>;

export const KEPT_SUGGESTIONS: ResultKind<PolishSuggestion[]> = {
  name: 'polish',
  schema: v.array(suggestionSchema),
};

export function canBePolished({ role, spans }: Paragraph): boolean {
  return role !== 'contents' && spans.some(({ text, locked }) => !locked && /\p{L}{2}/u.test(text));
}

const LEAST_PROSE_CELL_CHARS = 30;

/** A short cell is mostly a label, a date or an amount, which would use quota for nothing. */
export function isProse({ cell, spans }: Paragraph): boolean {
  return !cell || textOf({ spans }).length >= LEAST_PROSE_CELL_CHARS;
}

/** `rewritten` holds the model's text by paragraph. One that it left as it was gives no suggestion. */
export function suggestionsFrom(paragraphs: Paragraph[], rewritten: Map<number, string>): PolishSuggestion[] {
  return paragraphs.flatMap((paragraph, paragraphIndex) => {
    const text = rewritten.get(paragraphIndex);
    if (text === undefined) return [];
    const spans = reword(paragraph.spans, text);
    const [original, proposed] = [withoutObjects(textOf(paragraph)), withoutObjects(textOf({ spans }))];
    return proposed === original
      ? []
      : [{ paragraphIndex, original, proposed, spans, decision: 'pending' as const }];
  });
}

export type ChangesNumber = (suggestion: PolishSuggestion) => boolean;

export function isLeftForAcceptAll(suggestion: PolishSuggestion, changesNumber: ChangesNumber): boolean {
  return suggestion.decision === 'pending' && !changesNumber(suggestion);
}

export function withAllAccepted(
  suggestions: PolishSuggestion[],
  changesNumber: ChangesNumber,
): PolishSuggestion[] {
  return suggestions.map((suggestion) =>
    isLeftForAcceptAll(suggestion, changesNumber) ? { ...suggestion, decision: 'accepted' } : suggestion,
  );
}
