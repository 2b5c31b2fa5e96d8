import { sha256 } from '@noble/hashes/sha2.js';
import type { Glyph } from 'fontkit';
import { Dict, indirect, latin1Bytes, Stream } from '../file/objects';
import type { Typeface } from './typeface';

/** PDF measures glyphs in thousandths of an em. */
export const GLYPH_UNITS = 1000;

const SYMBOLIC = 4;
const ITALIC = 64;
const USUAL_ITALIC_DEGREES = -12;
const MAX_MAPPINGS_PER_BLOCK = 100;

export interface EncodedGlyph {
  /** Four hexadecimal digits. */
  code: string;
  /** In glyph units. */
  width: number;
}

const hex = (value: number): string => value.toString(16).padStart(4, '0');

/** The part of a typeface that one document uses. A glyph has a code for each text that it stands for. */
export class EmbeddedFont {
  /** Empty until `finish`. */
  readonly dictionary = indirect(new Dict());
  private readonly used = new Map<string, EncodedGlyph & { glyph: Glyph; text: string }>();

  constructor(private readonly typeface: Typeface) {}

  encode(glyph: Glyph, text: string): EncodedGlyph {
    const key = `${glyph.id} ${text}`;
    const known = this.used.get(key);
    if (known) return known;
    const encoded = { glyph, text, code: hex(this.used.size + 1), width: this.scaled(glyph.advanceWidth) };
    this.used.set(key, encoded);
    return encoded;
  }

  /** ISO 32000, 9.7. */
  finish(): void {
    const { font } = this.typeface;
    const used = [...this.used.values()];
    const subset = font.createSubset();
    const glyphIds = new DataView(new ArrayBuffer(2 * (used.length + 1)));
    // `includeGlyph` returns the glyph's number in the subset, although its declared type is a boolean.
    used.forEach(({ glyph }, index) =>
      glyphIds.setUint16(2 * (index + 1), Number(subset.includeGlyph(glyph))),
    );
    const file = subset.encode();
    const name = `${subsetTag(file)}+${font.postscriptName}`;

    const glyphs = new Dict({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: new Dict({
        Registry: latin1Bytes('Adobe'),
        Ordering: latin1Bytes('Identity'),
        Supplement: 0,
      }),
      FontDescriptor: indirect(this.descriptor(name, file)),
      W: [1, used.map(({ width }) => width)],
      CIDToGIDMap: new Stream(new Uint8Array(glyphIds.buffer)),
    });
    this.dictionary.assign({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      DescendantFonts: [indirect(glyphs)],
      ToUnicode: new Stream(latin1Bytes(unicodeMap(used))),
    });
  }

  private descriptor(name: string, file: Uint8Array): Dict {
    const { font, face } = this.typeface;
    const { minX, minY, maxX, maxY } = font.bbox;
    return new Dict({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC + (face.italic ? ITALIC : 0),
      FontBBox: [minX, minY, maxX, maxY].map((length) => this.scaled(length)),
      // The font's own figure lies in a table that is slow to read, and only a substitute font would need it.
      ItalicAngle: face.italic ? USUAL_ITALIC_DEGREES : 0,
      Ascent: this.scaled(font.ascent),
      Descent: this.scaled(font.descent),
      CapHeight: this.scaled(font.capHeight || font.ascent),
      StemV: face.bold ? 160 : 80,
      FontFile2: new Stream(file, { Length1: file.length }),
    });
  }

  private scaled(fontUnits: number): number {
    return Math.round((fontUnits * GLYPH_UNITS) / this.typeface.font.unitsPerEm);
  }
}

/** Six capitals that differ between subsets, so that no reader takes one for another after a merge. */
function subsetTag(file: Uint8Array): string {
  return String.fromCharCode(
    ...sha256(file)
      .subarray(0, 6)
      .map((byte) => 65 + (byte % 26)),
  );
}

/** ISO 32000, 9.10.3. */
function unicodeMap(used: { code: string; text: string }[]): string {
  const utf16 = (text: string): string => text.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0)));
  const mappings = used.map(({ code, text }) => `<${code}> <${utf16(text)}>`);
  const blocks: string[] = [];
  while (mappings.length > 0) {
    const block = mappings.splice(0, MAX_MAPPINGS_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <ffff> endcodespacerange
${blocks.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}
