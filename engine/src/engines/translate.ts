import { textOf } from '@folio/contract/engine/paragraphs';
import { translateMarkup, type TranslateCalls } from '@folio/contract/engine/translate';
import { FolioError } from '@folio/contract/errors';
import { isInRanges } from '@folio/contract/text/page-ranges';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Handlers } from '../page/context';
import { PackTranslator } from '../translate/bergamot/pack-translator';
import { openForTranslation } from '../translate/open';
import { markupForLanguageModel, translateParagraphs, type Translator } from '../translate/pipeline';

const PAGES_THAT_TELL_THE_LANGUAGE = 3;

export const calls: Handlers<TranslateCalls> = {
  detectLanguage: async ({ file, out }, context) => {
    const options = { out, sideBySide: false, maxPages: PAGES_THAT_TELL_THE_LANGUAGE };
    const { paragraphs } = await openForTranslation(context, file, options);
    return (await import('../translate/detect-language')).languageOf(paragraphs.map(textOf)) ?? null;
  },

  listMarkup: async ({ file, ...options }, context) =>
    markupForLanguageModel((await openForTranslation(context, file, options)).paragraphs),

  translate: async ({ file, languages, packs, sideBySide, pages, out }, context) => {
    const { paragraphs, writeCopy } = await openForTranslation(context, file, { out, sideBySide });
    const chosen = paragraphs.filter(({ location }) => !pages || isInRanges(location.page, pages));
    const pageCount = chosen.reduce((last, { location }) => Math.max(last, location.page), 1);

    const withPacks = packs && new PackTranslator(context, packs);
    const byTheApp: Translator = {
      kind: 'languageModel',
      translate: (texts) => context.ask(translateMarkup, { texts }),
    };
    const { replacements, pairs } = await translateParagraphs(
      chosen,
      withPacks ?? byTheApp,
      languages,
      (share) => context.progress(share * pageCount, pageCount),
    ).finally(() => withPacks?.end());

    if (pairs.length === 0) throw new FolioError('nothingToTranslate');
    return { file: await writeCopy(replacements, out), pairs };
  },

  hashOf: async ({ file }, context) => bytesToHex(sha256(await context.read(file))),
};
