import type { AiParams } from '@folio/contract/relay/ai-requests';
import { aiResultSchemas, type AiResult, type ModelFinding } from '@folio/contract/relay/ai-results';
import { isBlank, paragraphsIn } from '@folio/contract/relay/chunks';
import type { Ask } from '../model';
import { numbered } from './paragraphs';
import { plainLabel } from './plain-text';

const INSTRUCTIONS = `You give a document its final check before it is sent. "paragraphs" is one part of it, and "tables" holds tables from the same document. Report faults of these types only:

- numberMismatch: a number, share, total or trend in the text that contradicts a table or another paragraph, also when it is reworded ("a third", "doubled"). Fair rounding and another way of writing the same number are no faults.
- source: a statistic, study or quotation from outside that is stated with no source. The author's own prices, terms and results need none.
- headingNumber: heading numbers that skip, repeat or are out of order.
- figureNumber: figure or table numbers that skip, repeat or are out of order, or a reference to the wrong one.

You see only a part, so never report that something outside it is missing. Report what you are sure of: no findings is a good answer.
For each finding, "paragraph" is the paragraph's id, and "quote" is the few words at fault, copied letter for letter from that paragraph. "message" says in one sentence what is wrong and names both values of a mismatch, in the language whose BCP 47 tag is "language".`;

export async function check(ask: Ask, text: string, params: AiParams<'check'>): Promise<AiResult<'check'>> {
  const paragraphs = paragraphsIn(text);
  const answer = await ask({
    instructions: INSTRUCTIONS,
    material: { task: 'check', ...params, paragraphs: numbered(paragraphs) },
    answerSchema: aiResultSchemas.check,
  });
  const located = answer.findings.flatMap((finding) => locate(finding, paragraphs) ?? []);
  const byPlace = new Map(
    located.map((finding) => [`${finding.type} ${finding.paragraph} ${finding.quote}`, finding]),
  );
  return { findings: [...byPlace.values()] };
}

/** Ties a finding to the text that it quotes, in the paragraph that it names or else in another. */
function locate(finding: ModelFinding, paragraphs: string[]): ModelFinding | undefined {
  const sought = withPlainSigns(finding.quote.trim());
  const message = plainLabel(finding.message);
  if (isBlank(sought) || isBlank(message)) return undefined;

  for (const paragraph of [finding.paragraph, ...paragraphs.keys()]) {
    const text = paragraphs[paragraph] ?? '';
    const start = withPlainSigns(text).indexOf(sought);
    if (start !== -1)
      return { ...finding, paragraph, message, quote: text.slice(start, start + sought.length) };
  }
  return undefined;
}

/** Models retype special spaces and quotation marks. Each sign becomes one sign, so positions hold. */
function withPlainSigns(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(/[„“”«»]/g, '"')
    .replace(/[‚‘’]/g, "'");
}
