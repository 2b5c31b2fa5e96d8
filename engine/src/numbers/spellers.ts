/** Writes a whole number in words. */
export type Spell = (value: number) => string;

const SPELLERS: Partial<Record<string, () => Promise<{ toCardinal: Spell }>>> = {
  ar: () => import('n2words/ar-SA'),
  az: () => import('n2words/az-AZ'),
  cs: () => import('n2words/cs-CZ'),
  da: () => import('n2words/da-DK'),
  de: () => import('n2words/de-DE'),
  el: () => import('n2words/el-GR'),
  en: () => import('n2words/en-GB'),
  es: () => import('n2words/es-ES'),
  fa: () => import('n2words/fa-IR'),
  fi: () => import('n2words/fi-FI'),
  fr: () => import('n2words/fr-FR'),
  he: () => import('n2words/he-IL'),
  hr: () => import('n2words/hr-HR'),
  hu: () => import('n2words/hu-HU'),
  id: () => import('n2words/id-ID'),
  it: () => import('n2words/it-IT'),
  lt: () => import('n2words/lt-LT'),
  lv: () => import('n2words/lv-LV'),
  ms: () => import('n2words/ms-MY'),
  nb: () => import('n2words/nb-NO'),
  nl: () => import('n2words/nl-NL'),
  pl: () => import('n2words/pl-PL'),
  pt: () => import('n2words/pt-PT'),
  ro: () => import('n2words/ro-RO'),
  ru: () => import('n2words/ru-RU'),
  sr: () => import('n2words/sr-Cyrl-RS'),
  sv: () => import('n2words/sv-SE'),
  tr: () => import('n2words/tr-TR'),
  uk: () => import('n2words/uk-UA'),
  vi: () => import('n2words/vi-VN'),
};

export async function spellerOf(language: string): Promise<Spell | undefined> {
  return (await SPELLERS[language]?.())?.toCardinal;
}
