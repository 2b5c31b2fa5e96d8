import { FolioError } from '@folio/contract/errors';
import type { SlideTheme } from '@folio/contract/slides/themes';
import type { Assets } from '../../page/context';
import { wrapLines } from '../../pdf/drawing/lines';
import { measureText } from '../../pdf/drawing/shaping';
import { loadFont } from '../../pdf/drawing/typeface';
import { isTitle, type Placeholder } from './layouts';

/** In points. */
export const BULLET_INDENT = 26;
/** Between a list's items, as a share of a line. */
export const ITEM_GAP = 0.55;

/** In ems: a little more than the tallest of our fonts takes. */
const LINE_HEIGHT = 1.23;
/** Programs differ slightly in kerning, so lines are given this share of their room. */
const SAFE_WIDTH = 0.97;
const SMALLEST_POINTS = 6;
/** Down to this size, text shrinks sooner than let a long word break. */
const WHOLE_WORDS_DOWN_TO_POINTS = 14;

/** The largest size, up to the placeholder's own, at which the paragraphs stay inside it. */
export async function fittingSize(
  assets: Assets,
  theme: SlideTheme,
  placeholder: Placeholder,
  paragraphs: string[],
): Promise<number> {
  const { frame, isBold, isList } = placeholder;
  const family = isTitle(placeholder) ? theme.fonts.heading : theme.fonts.body;
  const fontAt = (points: number): string => `${isBold ? 'bold ' : ''}${points}px ${family}`;
  const width = (frame[2] - (isList ? BULLET_INDENT : 0)) * SAFE_WIDTH;
  const words = paragraphs.join(' ').match(/[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\d.,:]+/gu) ?? [];
  await loadFont(assets, fontAt(1), paragraphs.join(''));

  function fitsAt(points: number): boolean {
    const font = fontAt(points);
    if (points > WHOLE_WORDS_DOWN_TO_POINTS && words.some((word) => measureText(word, font).width > width))
      return false;
    const lines =
      paragraphs.flatMap((text) => wrapLines(text, font, width)).length + ITEM_GAP * (paragraphs.length - 1);
    return lines * LINE_HEIGHT * points <= frame[3];
  }

  for (let points = placeholder.points; points >= SMALLEST_POINTS; points--)
    if (fitsAt(points)) return points;
  throw new FolioError('slideTooFull', 'The text does not fit its slide.', {
    start: paragraphs.join(' ').slice(0, 30),
  });
}
