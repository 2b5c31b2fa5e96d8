import type { MarkedUpText } from '@folio/contract/engine/translate';
import { joinChunks } from '@folio/contract/relay/chunks';
import { TAG, unescapeMarkup } from '@folio/contract/relay/markup';
import { isInRanges, parsePageRanges, type PageRange } from '@folio/contract/text/page-ranges';
import type { Ai } from '../../ai/ai';
import type { AiJob } from '../../ai/ai-job';
import type { AiTranslation } from './kept';
import { withAnswers, type Method } from './methods';

type Translations = AiTranslation['translations'];

/** The texts on the pages that the user has typed, each once. Nothing typed means all pages. */
export function textsOnPages(
  all: MarkedUpText[],
  typed: string,
  pageCount: number,
): { texts: string[]; pages?: PageRange[]; error?: unknown } {
  try {
    const pages = typed.trim() === '' ? undefined : parsePageRanges(typed, pageCount);
    const chosen = all.filter(({ page }) => !pages || isInRanges(page, pages));
    return { texts: [...new Set(chosen.map(({ markup }) => markup))], pages };
  } catch (error) {
    return { texts: [], error };
  }
}

/** What a placeholder stands for stays on the phone. */
export function asItLeaves(markup: string): string {
  return unescapeMarkup(markup.replace(TAG, (tag) => (tag.endsWith('/>') ? '[…]' : '')));
}

export function withTranslations(translations: Translations): Method {
  const byText = new Map(translations);
  return withAnswers((texts) => Promise.resolve(texts.map((text) => byText.get(text) ?? '')));
}

/** `job` was planned for `texts`. It is sent and paid for once, however often writing the Document is tried. */
export function withAi(
  ai: Ai,
  job: AiJob<'translate'>,
  texts: string[],
  keep: (paid: Translations) => Promise<void>,
): Method {
  let paid: Translations | undefined;
  return async (request, tools) => {
    if (!paid) {
      const results = await ai.run(job, {
        signal: tools.signal,
        report: ({ done, total }) => tools.report({ done: (job.cost * done) / total, total: job.cost }),
      });
      const translated = joinChunks(job.chunks, results);
      paid = texts.map((text, index) => [text, translated.get(index) ?? '']);
      await keep(paid);
    }
    return withTranslations(paid)(request, tools);
  };
}
