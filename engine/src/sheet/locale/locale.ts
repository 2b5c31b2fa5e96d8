import { addLocale, getLocale, type LocaleData } from 'numfmt';

/** What decides how a workbook's numbers and dates are shown and typed. */
export interface Conventions {
  /** A tag that numfmt knows. */
  locale: string;
  uses1904Dates: boolean;
}

/**
 * Like Excel, takes words from the language and numbers from the region. So a phone that is set to English
 * in Germany shows and takes 1.234,50, which is also what its keypad offers.
 */
export function conventionsFor(tag: string, uses1904Dates = false): Conventions {
  const { language, region = 'US' } = new Intl.Locale(tag).maximize();
  const locale = `${language}-${region}`;
  const words = getLocale(locale) ?? localeData('en');
  const regional = getLocale(`${new Intl.Locale(`und-${region}`).maximize().language}-${region}`);
  const decimal = new Intl.NumberFormat(locale, { numberingSystem: 'latn' }).format(0.5).charAt(1);
  const numbers = words.decimal !== decimal && regional?.decimal === decimal ? regional : words;
  if (numbers !== getLocale(locale)) {
    const { group, currency, format } = numbers;
    addLocale({ ...words, decimal: numbers.decimal, group, currency, format }, locale);
  }
  return { locale, uses1904Dates };
}

export function localeData(locale: string): LocaleData {
  const data = getLocale(locale);
  if (!data) throw new Error(`${locale} did not come from conventionsFor.`);
  return data;
}

export function isGerman({ locale }: Conventions): boolean {
  return locale.startsWith('de-');
}

export const GERMAN_ERRORS: Record<string, string> = {
  '#VALUE!': '#WERT!',
  '#REF!': '#BEZUG!',
  '#NUM!': '#ZAHL!',
  '#N/A': '#NV',
  '#SPILL!': '#ÜBERLAUF!',
  '#CALC!': '#KALK!',
};
