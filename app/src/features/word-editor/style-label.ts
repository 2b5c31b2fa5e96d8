import type { Translate } from '../../i18n/i18n';

const BUILT_IN = [
  'normal',
  'heading',
  'title',
  'subtitle',
  'quote',
  'caption',
  'header',
  'footer',
  'list paragraph',
  'no spacing',
  'body text',
  'toc',
] as const;

/** Files name Word's own styles in English, and Word shows them in the user's language. */
export function styleLabel(t: Translate, name: string): string {
  const stem = name.replace(/ \d$/, '');
  const builtIn = BUILT_IN.find((known) => known === stem.toLowerCase());
  return builtIn ? t(`wordEditor.styles.${builtIn}`) + name.slice(stem.length) : name;
}
