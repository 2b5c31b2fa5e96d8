import { createInstance, type i18n, type TFunction } from 'i18next';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES } from './locale';
import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;
type Texts = Namespaces['general']['en'] & {
  [Name in Exclude<keyof Namespaces, 'general'>]: Namespaces[Name]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

/** Takes keys like `library.title`. Those of `general` go without a prefix, like `cancel`. */
export type Translate = TFunction;

function textsIn(language: (typeof LANGUAGES)[number]): object {
  const { general, ...others } = namespaces;
  return {
    ...general[language],
    ...Object.fromEntries(Object.entries(others).map(([name, both]) => [name, both[language]])),
  };
}

export function createI18n(language: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: Object.fromEntries(LANGUAGES.map((each) => [each, { translation: textsIn(each) }])),
    initAsync: false,
    // React Native shows text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
