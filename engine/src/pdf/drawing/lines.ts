import { measureText } from './shaping';

/** In ems. */
export const LINE_HEIGHT = 1.2;
/** From a line's top to its baseline, in ems. */
export const BASELINE = 0.94;

/** Breaks text where the user did and where it would pass `width`. A word that is too long breaks anywhere. */
export function wrapLines(text: string, font: string, width: number): string[] {
  const fits = (line: string): boolean => measureText(line.trimEnd(), font).width <= width;
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const words = paragraph.split(/(?<= )(?! )/);
    const lines: string[] = [];
    let line = '';
    for (const piece of words.flatMap((word) => (fits(word) ? [word] : [...word]))) {
      if (line !== '' && !fits(line + piece)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    return [...lines, line.trimEnd()];
  });
}
