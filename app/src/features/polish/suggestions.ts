import { textOf, withoutObjects, type Paragraph } from '@folio/contract/engine/paragraphs';
import { haveSameFigures } from '@folio/contract/text/numbers';
import * as v from 'valibot';
import type { ResultKind } from '../../ai/kept-result';
import { reword } from './rewording';

/** Numbers and months that are spelled out, in English and German. "One" and "ein" are mostly no numbers. */
const SPELLED_OUT =
  /(?<!\p{L})(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\p{L}+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|zwei|drei|vier|fünf|sechs|sieben|acht|neun|elf|zwölf|\p{L}*(?:zehn|zwanzig|dreißig|hundert|tausend)|[mb]illi(?:on|ard)\p{L}*|(?:jan|febr)uary?|march|märz|april|ju[nl][eiy]|august|(?:septem|o[ck]to|novem|de[cz]em)ber)(?!\p{L})/giu;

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

export function changesNumber({
  original,
  proposed,
}: Pick<PolishSuggestion, 'original' | 'proposed'>): boolean {
  const spelledOut = (text: string): string => (text.toLowerCase().match(SPELLED_OUT) ?? []).sort().join();
  return !haveSameFigures(original, proposed) || spelledOut(original) !== spelledOut(proposed);
}

export function isLeftForAcceptAll(suggestion: PolishSuggestion): boolean {
  return suggestion.decision === 'pending' && !changesNumber(suggestion);
}

export function withAllAccepted(suggestions: PolishSuggestion[]): PolishSuggestion[] {
  return suggestions.map((suggestion) =>
    isLeftForAcceptAll(suggestion) ? { ...suggestion, decision: 'accepted' } : suggestion,
  );
}
