import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { distance, union } from '../drawing/matrix';
import { glyphsOf, type PlacedText } from './glyphs';

/** In ems. A wider gap between two letters is a space. */
const WIDEST_GAP_IN_A_WORD = 0.15;

const WRITTEN_WITHOUT_SPACES = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const RIGHT_TO_LEFT = /(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** A page's words in the order of drawing, which in most files is that of reading. */
export async function wordsOf(page: PDFPageProxy): Promise<PlacedText[]> {
  const words: PlacedText[] = [];
  let word: PlacedText | undefined;
  for (const glyph of await glyphsOf(page)) {
    if (glyph.text.trim() === '') {
      word = undefined;
    } else if (word && continues(word, glyph)) {
      word.text = RIGHT_TO_LEFT.test(glyph.text) ? glyph.text + word.text : word.text + glyph.text;
      word.box = union(word.box, glyph.box);
      word.end = glyph.end;
    } else {
      word = { ...glyph };
      words.push(word);
    }
  }
  return words;
}

function continues(word: PlacedText, glyph: PlacedText): boolean {
  return (
    distance(word.end, glyph.start) < WIDEST_GAP_IN_A_WORD * glyph.size &&
    !WRITTEN_WITHOUT_SPACES.test(glyph.text)
  );
}
