const CONTROL_CHARACTER = /(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff]/gu;
const HTML_BREAK = /<br\s*\/?>/gi;
const HTML_STYLE = /<\/?(b|i|u|em|strong|code)>/gi;
const MARKDOWN_STYLE = /(\*\*|`)(\S(?:.*?\S)?)\1/g;
/** Not before a digit, where a dash may be a minus. */
const LIST_MARK = /^(?:[•*]|#+|-(?! \p{Sc}?\d)) /u;

/** Drops what no XML document can hold. */
export function withoutControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER, '');
}

/** One line of text, without the styling that a model adds out of habit. */
export function plainLabel(text: string): string {
  return withoutControlCharacters(text)
    .replace(HTML_BREAK, ' ')
    .replace(HTML_STYLE, '')
    .replace(MARKDOWN_STYLE, '$2')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LIST_MARK, '');
}
