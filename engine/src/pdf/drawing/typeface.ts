import { create, type Font, type Glyph } from 'fontkit';
import { BUNDLED_FACES, faceAssetName, substituteFor, type Face } from '../../fonts/catalogue';
import { fontBytes } from '../../fonts/load';
import type { Assets } from '../../page/context';
import { remembering } from '../../remembering';

/** Lengths are in ems. */
export interface ShapedGlyph {
  glyph: Glyph;
  /** The characters that it stands for. It is empty for a part of a letter, such as an Arabic letter's dots. */
  text: string;
  advance: number;
  offsetX: number;
  offsetY: number;
}

export interface ShapedText {
  /** From left to right. */
  glyphs: ShapedGlyph[];
  width: number;
}

/** `unkerned` runs from left to right. */
export type Setting = 'ltr' | 'rtl' | 'unkerned';

/** Letters that neither join nor carry separate accents. */
const STAND_ALONE = /^(?:(?![\p{M}\p{Cf}])[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}])*$/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const FALLBACK_FACES = BUNDLED_FACES.filter(({ family }) => family.startsWith('Noto Sans '));

/** A bundled face that is ready to shape text. */
export class Typeface {
  readonly font: Font;
  private readonly shapers: Record<Setting, (word: string) => ShapedGlyph[]> = {
    ltr: remembering((word) => this.shapeWord(word, 'ltr')),
    rtl: remembering((word) => this.shapeWord(word, 'rtl')),
    unkerned: remembering((word) =>
      STAND_ALONE.test(word) ? Array.from(word, this.letter) : this.shapeWord(word, 'ltr'),
    ),
  };
  private readonly characters = new Set<string>();

  constructor(
    readonly face: Face,
    bytes: Uint8Array,
  ) {
    this.font = create(bytes as Parameters<typeof create>[0]) as Font;
    // fontkit remembers a glyph with the characters that it first stood for. Letters that share a glyph
    // would then be copied and searched as one another.
    const sharedGlyph = this.font.getGlyph.bind(this.font);
    this.font.getGlyph = (id, codePoints = []) =>
      Object.assign(Object.create(sharedGlyph(id)) as Glyph, { codePoints });
  }

  has(text: string): boolean {
    for (const character of text) {
      if (this.characters.has(character)) continue;
      if (!this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) && !INVISIBLE.test(character))
        return false;
      this.characters.add(character);
    }
    return true;
  }

  /** Shaping is slow and words repeat, so it is done once for each word. */
  shape(text: string, setting: Setting): ShapedText {
    const words = text.match(/ |[^ ]+/g) ?? [];
    const glyphs: ShapedGlyph[] = [];
    let width = 0;
    for (const word of setting === 'rtl' ? words.toReversed() : words) {
      for (const glyph of this.shapers[setting](word)) {
        glyphs.push(glyph);
        width += glyph.advance;
      }
    }
    return { glyphs, width };
  }

  /** A letter by itself needs none of the font's layout tables, which are slow to read. */
  private readonly letter = remembering((text): ShapedGlyph => {
    const glyph = this.font.glyphForCodePoint(text.codePointAt(0) ?? 0);
    return { glyph, text, advance: glyph.advanceWidth / this.font.unitsPerEm, offsetX: 0, offsetY: 0 };
  });

  private shapeWord(word: string, direction: 'ltr' | 'rtl'): ShapedGlyph[] {
    const { unitsPerEm } = this.font;
    // The tables that place accents are the slowest of a font's to read.
    const features: Record<string, boolean> = STAND_ALONE.test(word)
      ? { ccmp: false, mark: false, mkmk: false }
      : {};
    const { glyphs, positions } = this.font.layout(word, features, undefined, undefined, direction);
    const shaped = glyphs.map((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
      // Readers turn right-to-left text round letter by letter, inside a ligature too.
      const text = String.fromCodePoint(
        ...(direction === 'rtl' ? glyph.codePoints.toReversed() : glyph.codePoints),
      );
      return {
        glyph,
        text,
        advance: xAdvance / unitsPerEm,
        offsetX: xOffset / unitsPerEm,
        offsetY: yOffset / unitsPerEm,
      };
    });
    // fontkit turns soft hyphens and joiners into spaces without width, which would split the word.
    return shaped.filter(({ text, advance }) => text !== ' ' || advance > 0);
  }
}

export interface CssFont {
  face: Face;
  size: number;
}

/** Reads a font like `italic bold 12px "Times New Roman", serif`. A bundled family stands in for the first. */
export const parseFont = remembering((font): CssFont => {
  const [, style = '', size = '10', unit, family = ''] =
    /^(.*?)([\d.]+)(px|pt)\S*\s+([^,]*)/.exec(font) ?? [];
  return {
    face: {
      family: substituteFor(family),
      bold: /bold|[6-9]00/.test(style),
      italic: /italic|oblique/.test(style),
    },
    size: Number(size) * (unit === 'pt' ? 4 / 3 : 1),
  };
});

/** As on a canvas, tabs and line breaks are spaces. So is the no-break space, whose Carlito glyph fontkit can't read. */
export function drawableText(text: string): string {
  return text.normalize('NFC').replace(/[\p{Cc}\p{Zl}\p{Zp}\u00a0]/gu, ' ');
}

const loaded = new Map<string, Typeface>();

function facesToTry(face: Face): Face[] {
  return [face, { ...face, family: 'Noto Sans' }, { ...face, family: 'Arimo' }, ...FALLBACK_FACES];
}

/** Loads a CSS font, and those fallbacks that `text` needs. Only measuring needs this first; drawing doesn't. */
export async function loadFont(assets: Assets, font: string, text = ''): Promise<void> {
  let missing = [...new Set(drawableText(text))];
  for (const face of facesToTry(parseFont(font).face)) {
    const name = faceAssetName(face);
    const bytes = await fontBytes(assets, face);
    const typeface = loaded.get(name) ?? new Typeface(face, bytes);
    loaded.set(name, typeface);
    missing = missing.filter((character) => !typeface.has(character));
    if (missing.length === 0) return;
  }
}

export function loadedTypeface(face: Face): Typeface {
  const typeface = loaded.get(faceAssetName(face));
  if (!typeface) throw new Error(`Call loadFont before measuring text in ${face.family}.`);
  return typeface;
}

/** The first loaded typeface that has all of `text`, starting with the face that was asked for. */
export function typefaceWith(text: string, face: Face): Typeface | undefined {
  return facesToTry(face)
    .map((candidate) => loaded.get(faceAssetName(candidate)))
    .find((typeface) => typeface?.has(text));
}
