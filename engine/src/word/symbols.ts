// Symbol fonts put their own pictures at the codes of ordinary letters. Phones don't have these fonts.

const SYMBOL_FROM_SPACE =
  ' !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼';
const SYMBOL_FROM_A0 = '€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…';

const WINGDINGS: Record<number, string> = {
  0x28: '☎',
  0x2a: '✉',
  0x4a: '☺',
  0x4c: '☹',
  0x6c: '●',
  0x6e: '■',
  0x6f: '☐',
  0x70: '☐',
  0x71: '❑',
  0x72: '❒',
  0x75: '◆',
  0x76: '❖',
  0xa1: '○',
  0xa7: '▪',
  0xa8: '☐',
  0xd8: '➢',
  0xdf: '←',
  0xe0: '→',
  0xe8: '➔',
  0xf0: '⇨',
  0xfb: '✗',
  0xfc: '✓',
  0xfd: '☒',
  0xfe: '☑',
  0x78: '☒',
};

const PRIVATE_BLOCK = 0xf000;
const BULLET = '•';

/** The Unicode character that looks like `character` does in `font`. */
export function symbolAsUnicode(character: string, font = ''): string {
  const isPrivate = (character.charCodeAt(0) & 0xff00) === PRIVATE_BLOCK;
  const code = character.charCodeAt(0) - (isPrivate ? PRIVATE_BLOCK : 0);
  if (code > 0xff) return character;
  if (/^symbol$/i.test(font)) return SYMBOL_FROM_SPACE[code - 0x20] ?? SYMBOL_FROM_A0[code - 0xa0] ?? BULLET;
  if (/^wingdings$/i.test(font)) return WINGDINGS[code] ?? BULLET;
  return isPrivate || /dings/i.test(font) ? BULLET : character;
}
