import type { Box, RecognizedLine, RecognizedWord } from '@folio/contract/engine/recognition';
import type { PdfCanvas } from '../pdf/drawing/canvas';

/** A line that is more than this many times as high as its highest word runs at a slant. */
const LEVEL_LINE = 1.5;

/** Lays invisible words over the printed ones, with a space between those of a line. */
export function drawTextLayer(canvas: Pick<PdfCanvas, 'invisibleText'>, lines: RecognizedLine[]): void {
  for (const line of lines) {
    const words = atOneHeight(line.words);
    for (const [index, { text, box }] of words.entries()) {
      canvas.invisibleText(text, box);
      const next = words[index + 1];
      if (next) canvas.invisibleText(' ', gapBetween(box, next.box));
    }
  }
}

/** Readers take words of different heights for different lines, and "were" has a lower box than "Type". */
function atOneHeight(words: RecognizedWord[]): RecognizedWord[] {
  const top = Math.min(...words.map(({ box }) => box.y));
  const bottom = Math.max(...words.map(({ box }) => box.y + box.height));
  const highest = Math.max(...words.map(({ box }) => box.height));
  const isLevel = bottom - top <= LEVEL_LINE * highest;
  return words.map(({ text, box }) => ({
    text,
    box: isLevel
      ? { ...box, y: top, height: bottom - top }
      : { ...box, y: box.y + (box.height - highest) / 2, height: highest },
  }));
}

function gapBetween(word: Box, next: Box): Box {
  const x = word.x + word.width;
  return { ...word, x, width: Math.max(next.x - x, word.height / 10) };
}
