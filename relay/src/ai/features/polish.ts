import type { AiResult } from '@folio/contract/relay/ai-results';
import { paragraphsIn } from '@folio/contract/relay/chunks';
import * as v from 'valibot';
import type { Ask } from '../model';
import { numbered, numberedParagraphsSchema, rewritesOf } from './paragraphs';

const INSTRUCTIONS = `You are a careful copy editor. Improve the spelling, grammar, punctuation and clarity of each of "paragraphs". The author will accept or reject each change, so make only changes that are worth it.

- Stay in the paragraph's language, regional spelling, tone and form of address. Keep its meaning and legal force, and add no facts.
- Keep every number, amount, date, name, defined term, quotation, reference, address, placeholder, line break and tab exactly as it is.
- A heading, a list item or a table cell stays one: don't make it a sentence.
- Give the whole new text of each paragraph that you change, under its id. Leave out those that need no change. Never merge, split or add paragraphs.`;

const answerSchema = v.object({ paragraphs: numberedParagraphsSchema });

export async function polish(ask: Ask, text: string): Promise<AiResult<'polish'>> {
  const originals = paragraphsIn(text);
  const answer = await ask({
    instructions: INSTRUCTIONS,
    material: { task: 'polish', paragraphs: numbered(originals) },
    answerSchema,
  });
  const proposals = rewritesOf(originals, answer.paragraphs);
  return { paragraphs: originals.map((original, id) => proposals[id] ?? original) };
}
