// What the analysis knows of characters.

/** The shares of the font size that a word's box takes above and below its baseline. */
export const ASCENT = 0.8;
export const DESCENT = 0.2;

/** Kerning stays below this, and the thinnest space is above it. */
export const WORD_GAP_EMS = 0.12;

const RIGHT_TO_LEFT = /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const WRITTEN_WITHOUT_SPACES = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;
const LIGATURES_AND_LETTER_FORMS = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/g;
const BULLET = /^[•◦▪▫■□●○◆◇►▶▸‣⁃∙·➢➤✓✔❖☐☒*–—-]$/;
const ITEM_NUMBER = /^(\(?(\d{1,3}|[a-zA-Z]|[ivx]{2,5})\)|(\d{1,3}|[a-z]|[ivx]{2,5}|[IVX]{1,5})\.)$/;

/** Symbol and Wingdings have no Unicode of their own. These are the signs that Word's lists and forms use. */
const SYMBOLS: Record<string, string> = {
  '\uf0b7': '•',
  '\uf0a7': '▪',
  '\uf06c': '●',
  '\uf06e': '■',
  '\uf06f': '□',
  '\uf0a8': '□',
  '\uf076': '❖',
  '\uf0d8': '➢',
  '\uf0fc': '✓',
  '\uf0fe': '☑',
};

/** TeX draws an accent, and then its letter under it. */
const ACCENTS: Record<string, string> = {
  '¨': '\u0308',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  ˇ: '\u030c',
};

export const isRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);
export const isWrittenWithoutSpaces = (text: string): boolean => WRITTEN_WITHOUT_SPACES.test(text);
export const isBullet = (text: string): boolean => BULLET.test(text);
export const isListMarker = (text: string): boolean => BULLET.test(text) || ITEM_NUMBER.test(text);
export const startsInLowerCase = (text: string): boolean => /^\p{Ll}/u.test(text);
export const endsSentence = (text: string): boolean => /[.!?:;。！？：]["'”“»«)]?$/.test(text);

/** An amount, a date or the like: digits, and no more letters than a unit has. */
export function isFigure(text: string): boolean {
  return /\d/.test(text) && /^([A-Z]{3} )?[^\p{L}]+(\p{L}{1,3}\.?)?$/u.test(text);
}

/** A word as it is typed, from its glyphs as they stand from left to right. */
export function typedText(drawn: string): string {
  if (/^[!-~]*$/.test(drawn)) return drawn;
  return (isRightToLeft(drawn) ? Array.from(drawn).reverse().join('') : drawn)
    .toWellFormed()
    .replace(LIGATURES_AND_LETTER_FORMS, (form) => form.normalize('NFKC'))
    .replace(/[\uf000-\uf0ff]/g, (symbol) => SYMBOLS[symbol] ?? symbol)
    .replace(
      /([¨´ˆ˜ˇ])([aeiıouncz])/gi,
      (_, accent: string, letter: string) => `${letter.replace('ı', 'i')}${ACCENTS[accent]}`,
    )
    .replace(/\u00ad/g, '-')
    .replace(/[\p{Cc}\ufffe\uffff]/gu, '')
    .normalize('NFC');
}
