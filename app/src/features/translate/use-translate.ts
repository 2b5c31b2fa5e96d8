import type { ParagraphPair, TranslationRequest } from '@folio/contract/engine/translate';
import { keptResult } from '../../ai/kept-result';
import type { Document } from '../../documents/document';
import { runJob } from '../../jobs/run-job';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import { showResults, useAppNavigation } from '../../shell/routes';
import { KEPT_PAIRS } from './kept';
import { languageName } from './languages';
import type { Method } from './methods';

export type Choices = Pick<TranslationRequest, 'languages' | 'sideBySide' | 'pages'>;

/** Runs the job that turns a Document into its translation, and opens the result. Tells whether there is one. */
export function useTranslate(
  document: Document,
  mode: 'device' | 'ai',
): (choices: Choices, method: Method) => Promise<boolean> {
  const folio = useFolio();
  const navigation = useAppNavigation();
  const { library, passwords, t } = folio;

  return async ({ languages, sideBySide, pages }, method) => {
    const file = await passwords.unlock(document);
    let pairs: ParagraphPair[] = [];
    const [result] =
      (await runJob(folio, {
        kind: 'translate',
        title: t('translate.running'),
        inputs: [document],
        params: { sourceLang: languages.source, targetLang: languages.target, mode, sideBySide },
        describeStep: ({ done, total }) =>
          t('pageOf', { page: Math.min(Math.floor(done) + 1, total), pageCount: total }),
        work: async (tools) => {
          const translated = await method({ file, languages, sideBySide, pages, out: tools.out }, tools);
          pairs = translated.pairs;
          const shown = sideBySide ? [languages.source, languages.target] : [languages.target];
          const label = shown.map((language) => languageName(t, language)).join('–');
          return [{ name: library.nameForCopy(document, label), file: translated.file }];
        },
      })) ?? [];
    if (!result) return false;

    await keepPairs(folio, result, pairs, sideBySide).catch(folio.showError);
    const hasUntranslated = pairs.some(({ untranslated }) => untranslated.length > 0);
    if (hasUntranslated) navigation.replace('ParagraphPairs', { documentId: result.id, isNew: true });
    else showResults(navigation, [result]);
    return true;
  };
}

async function keepPairs(
  folio: Folio,
  result: Document,
  pairs: ParagraphPair[],
  sideBySide: boolean,
): Promise<void> {
  await keptResult(folio, KEPT_PAIRS, result).keep(pairs);
  await folio.library.update(result, { translation: sideBySide ? 'sideBySide' : 'alone' });
}
