import type { RecognizedLine } from '@folio/contract/engine/recognition';
import type { Size } from '../../pages/source';
import { rotation, transformPoint, type Point } from '../drawing/matrix';
import { ASCENT, DESCENT } from './letters';
import type { PageMarks, Word } from './model';
import { median, sum } from './statistics';

type Recognized = RecognizedLine['words'][number];

const MIN_SKEW_RADIANS = 0.002;
/** What recognition makes of the lines between a table's cells. */
const TABLE_LINE = /^[|_[\]]+$/;

/** Recognised words as a page's marks. The slant of a crooked scan becomes their angle. */
export function recognizedMarks(lines: RecognizedLine[], size: Size, pointsPerUnit = 1): PageMarks {
  const skew = median(lines.flatMap(slantOf)) ?? 0;
  const angle = Math.abs(skew) < MIN_SKEW_RADIANS ? 0 : skew;
  return {
    size,
    words: lines.flatMap((line) => wordsOf(line, angle, pointsPerUnit)),
    rules: [],
    fills: [],
    pictures: [],
    shapes: [],
  };
}

const centerOf = ({ box }: Recognized): Point => [box.x + box.width / 2, box.y + box.height / 2];

function slantOf({ words }: RecognizedLine): number[] {
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last || words.length < 3) return [];
  const [[x1, y1], [x2, y2]] = [centerOf(first), centerOf(last)];
  return [Math.atan2(y2 - y1, x2 - x1)];
}

function wordsOf({ words }: RecognizedLine, angle: number, scale: number): Word[] {
  const isOnItsSide = Math.abs(Math.sin(angle)) > Math.SQRT1_2;
  const upright = words
    .filter(({ text }) => !TABLE_LINE.test(text))
    .map((word) => {
      const [x, y] = transformPoint(rotation(-angle), centerOf(word));
      const [width, height] = [word.box.width * scale, word.box.height * scale];
      return {
        text: word.text,
        x: x * scale,
        y: y * scale,
        width: isOnItsSide ? height : width,
        height: isOnItsSide ? width : height,
      };
    });
  const byHeight = median(upright.map(({ text, height }) => height / inkHeightOf(text))) ?? 0;
  const byWidth = sum(upright, ({ width }) => width) / sum(upright, ({ text }) => widthInEms(text));
  const size = Math.max(
    1,
    Math.round(sum(upright, ({ text }) => text.length) > 4 ? Math.min(byHeight, byWidth) : byHeight),
  );
  const baseline = median(upright.map(({ text, y, height }) => y + height / 2 - descentOf(text) * size)) ?? 0;
  const look = { font: 'Arial', size, bold: false, italic: false, color: '#000000', isRecognized: true };
  return upright.map(({ text, x, width }) => ({
    text,
    look,
    left: x - width / 2,
    right: x + width / 2,
    top: baseline - ASCENT * size,
    bottom: baseline + DESCENT * size,
    baseline,
    angle,
    spacesBefore: 1,
    continuesRun: false,
  }));
}

/** Roughly, in Arial. Text that is set in it must not need more room than the print did. */
const widthInEms = (text: string): number =>
  0.47 * text.length + 0.1 * text.replace(/[^\d\p{Lu}]/gu, '').length;

const descentOf = (text: string): number => (/[gjpqy(),;]/.test(text) ? DESCENT : 0);

/** The share of the font size that a word's letters cover. */
function inkHeightOf(text: string): number {
  return (/^[acegmnopqrsuvwxyz.,-]+$/.test(text) ? 0.56 : 0.76) + descentOf(text);
}
