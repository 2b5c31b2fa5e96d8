/**
 * Text for translation can carry HTML-like tags. A pair such as `<b>…</b>` or `<s1>…</s1>` marks a style, and
 * moves with its words. A tag that stands alone, such as `<x1/>`, is a placeholder and always comes back.
 * The text's own `&`, `<` and `>` are written as entities.
 */
export const TAG = /<\/?[a-z][^<>]*>/gi;

const ENTITY = /&#?\w+;/g;

/** How many characters a reader sees. */
export function visibleLength(markup: string): number {
  return markup.replace(TAG, '').replace(ENTITY, '&').length;
}

export function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function unescapeMarkup(text: string): string {
  return text
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&amp;', '&');
}
