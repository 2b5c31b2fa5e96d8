import { formatSize } from './format';
import { resolveLocale } from './locale';
import * as namespaces from './namespaces';

function placeholders(texts: object, prefix: string): string[] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [...new Set(text.match(/{{\w+/g))]
          .filter((name) => name !== '{{count')
          .map((name) => `${prefix}.${key} ${name}`)
      : placeholders(text, `${prefix}.${key}`),
  );
}

test.each(Object.entries(namespaces))(
  'the German texts of %s name the same values as the English',
  (name, { en, de }) => {
    expect(placeholders(de, name).sort()).toEqual(placeholders(en, name).sort());
  },
);

test.each([
  ['system', ['de-CH', 'en-GB'], { language: 'de', locale: 'de-CH' }],
  ['system', ['tr-TR', 'de-DE'], { language: 'de', locale: 'tr-TR' }],
  ['system', ['fr-FR'], { language: 'en', locale: 'fr-FR' }],
  ['de', ['en-US'], { language: 'de', locale: 'de' }],
])('the choice %s on a phone set to %j gives %j', (choice, phoneLocales, locale) => {
  expect(resolveLocale(choice, phoneLocales)).toEqual(locale);
});

test('sizes follow the locale', () => {
  expect([formatSize(1_250_000, 'de-DE'), formatSize(300, 'en-US')]).toEqual(['1,3\u00a0MB', '1\u00a0kB']);
});
