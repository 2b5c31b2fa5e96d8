import type { AiParams } from '@folio/contract/relay/ai-requests';
import type { AiResult } from '@folio/contract/relay/ai-results';
import { isBlank, paragraphsIn } from '@folio/contract/relay/chunks';
import { extendGlossary } from '@folio/contract/relay/glossary';
import * as v from 'valibot';
import { unusableAnswer, type Ask } from '../model';
import { numbered, numberedParagraphsSchema, rewritesOf } from './paragraphs';
import { mendTags } from './tags';

const INSTRUCTIONS = `You are a professional translator of contracts, quotations and business documents.
Translate each of "paragraphs" from "sourceLang" into "targetLang". Both are BCP 47 tags, and "auto" means that you detect the language. The paragraphs are one part of a longer document.

- Give exactly one paragraph for each id. Never merge, split, add or leave out a paragraph. One with nothing to translate comes back unchanged.
- Keep the full meaning and legal force, in the terms that professionals of the target language use. Keep line breaks and tabs.
- Address the reader as "formality" says: formal (Sie, vous, usted) or informal (du, tu, tú).
- Copy every number, amount, date in digits, reference, IBAN, mail or web address and sign such as § exactly, with its own separators. Convert nothing. Keep the names of people and firms.
- When "markup" is true, the text holds tags. A pair like <b>…</b> or <s1>…</s1> marks a style: put the same pair around the matching words. A tag without a partner, like <x1/>, stands for protected content: use it exactly once, where it belongs. Copy tags letter for letter, invent none, and write &, < and > as &amp;, &lt; and &gt;.
- "glossary" is binding: translate each of its terms as it says, inflected as grammar needs.
- In your answer's "glossary", give the base form of your translation for each of "terms" that the glossary lacks, and for each further term that these paragraphs define or use as a defined term, such as the "Supplier". Use those translations throughout.`;

const answerSchema = v.object({
  glossary: v.optional(v.array(v.object({ term: v.string(), translation: v.string() })), []),
  paragraphs: numberedParagraphsSchema,
});

export async function translate(
  ask: Ask,
  text: string,
  params: AiParams<'translate'>,
): Promise<AiResult<'translate'>> {
  const sources = paragraphsIn(text);
  const answer = await ask({
    instructions: INSTRUCTIONS,
    material: { task: 'translate', ...params, paragraphs: numbered(sources) },
    answerSchema,
  });

  const translations = rewritesOf(sources, answer.paragraphs);
  const paragraphs = sources.map((source, id) => {
    if (isBlank(source)) return source;
    const translation = translations[id];
    if (translation === undefined) throw unusableAnswer('a paragraph is missing');
    return params.markup ? mendTags(source, translation) : translation;
  });
  const found = answer.glossary.filter(({ term }) => params.terms.includes(term) || text.includes(term));
  return { paragraphs, glossary: extendGlossary(params.glossary, found) };
}
