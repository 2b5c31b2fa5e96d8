import { freshId, PackageEdits } from '../../ooxml/package-edits';
import type { NewPicture } from '../../ooxml/prepare-picture';
import type { Bytes } from '../../page/context';
import { splicePart, type WordDocument } from '../document';
import { textWidthOf } from '../page-setup';
import { allParagraphs } from '../walk';
import { drawingXml, paragraphXml } from './elements';

const POINTS_PER_PIXEL = 0.75;
/** Leaves room for a line or two on an A4 or Letter page. */
const MAX_HEIGHT_POINTS = 600;

export const CENTRED = '<w:jc w:val="center"/>';

/** The picture at its own size, or smaller if it would not fit. */
export function fittedDrawing(
  word: WordDocument,
  picture: NewPicture,
  relationshipId: string,
  maxWidth = textWidthOf(word),
): string {
  const { widthPx, heightPx, description } = picture;
  const scale = Math.min(POINTS_PER_PIXEL, maxWidth / widthPx, MAX_HEIGHT_POINTS / heightPx);
  return drawingXml(
    { relationshipId, width: widthPx * scale, height: heightPx * scale, description },
    word.isStrict,
  );
}

/** Returns the id by which the part `from` names the picture. */
export function addPicture(
  edits: PackageEdits,
  from: string,
  { bytes, type }: Pick<NewPicture, 'bytes' | 'type'>,
): string {
  const name = `word/media/image${freshId()}.${type}`;
  edits.addPart(name, bytes, `image/${type}`);
  return edits.relate(from, 'image', name);
}

/** For a paragraph in a text box, a note or a header, the picture follows the last one of the body before it. */
export function withPictureAfter(
  word: WordDocument,
  paragraphIndex: number,
  picture: NewPicture,
): Promise<Bytes> {
  const before = [...allParagraphs(word)].findLast(
    ({ story, isInTextBox }, index) => index <= paragraphIndex && story === word.body && !isInTextBox,
  );
  if (!before) throw new RangeError(`There is no paragraph ${paragraphIndex}.`);
  const { part } = word.body;
  const edits = new PackageEdits(word.office);
  const drawing = fittedDrawing(word, picture, addPicture(edits, part.name, picture));
  const { end } = before.paragraph;
  splicePart(word, edits, part, [{ start: end, end, text: paragraphXml(`<w:r>${drawing}</w:r>`, CENTRED) }]);
  return edits.zip();
}
