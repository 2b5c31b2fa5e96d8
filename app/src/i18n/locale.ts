export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageChoice = Language | 'system';

export interface Locale {
  /** The language of the app's own text. */
  language: Language;
  /** BCP 47, for numbers and dates. */
  locale: string;
}

const languageOf = (tag: string): Language | undefined =>
  LANGUAGES.find((language) => tag.split('-')[0] === language);

/** Numbers and dates follow the phone, unless the user has chosen a language that the phone is not set to. */
export function resolveLocale(choice: LanguageChoice, phoneLocales: string[]): Locale {
  if (choice !== 'system') {
    return { language: choice, locale: phoneLocales.find((tag) => languageOf(tag) === choice) ?? choice };
  }
  const language = phoneLocales.map(languageOf).find(Boolean) ?? 'en';
  return { language, locale: phoneLocales[0] ?? language };
}
