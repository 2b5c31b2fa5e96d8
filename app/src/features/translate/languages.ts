import { SOURCE_LANGUAGES, TARGET_LANGUAGES, type TargetLanguage } from '@folio/contract/text/languages';
import type { Translate } from '../../i18n/i18n';

export function languageName(t: Translate, tag: string): string {
  const language = SOURCE_LANGUAGES.find((known) => known === tag);
  return language ? t(`languageNames.${language}`) : tag;
}

/** The first of the user's languages that the document is not already written in. */
export function usualTarget(locales: string[], source: string | undefined): TargetLanguage {
  const known = [...locales, 'en'].flatMap(
    (locale) => TARGET_LANGUAGES.find((language) => language === locale.split('-')[0]) ?? [],
  );
  return known.find((language) => language !== source) ?? 'de';
}
