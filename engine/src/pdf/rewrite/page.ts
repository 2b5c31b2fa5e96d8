import { colord } from 'colord';
import RBush, { type BBox } from 'rbush';
import type { PdfCanvas } from '../drawing/canvas';
import type { Embedder } from '../drawing/embedder';
import { addLinks } from '../drawing/links';
import { IDENTITY, invert, rotation, transformRect, type Point } from '../drawing/matrix';
import { drawOverPage } from '../drawing/over-page';
import { pageSpace, rectOf as readRectangle } from '../drawing/page-space';
import { loadFont } from '../drawing/typeface';
import type { Dict } from '../file/objects';
import { boxOf, heightOf, holds, rectOf, turned, type Box, type Extent } from '../layout/boxes';
import type { PageMarks, Word } from '../layout/model';
import type { TextArea } from './areas';
import { arrange, type SetArea } from './arrange';
import type { Cover } from './covers';
import { erase, type Erasure } from './erase';
import { fontOf } from './fit';

/** pdf.js calculates in single precision, so its places differ a little from ours. */
const SAME_PLACE_POINTS = 0.05;
const UNDERLINE = { dropEms: 0.1, thicknessEms: 0.05, reachEms: 0.5 };
const SIDES = ['left', 'right'] as const;

/** Takes the old text of the redrawn areas off a page, and sets their new text. */
export async function rewritePage(
  embedder: Embedder,
  page: Dict,
  { marks, areas, covers }: { marks: PageMarks; areas: TextArea[]; covers: Cover[] },
): Promise<void> {
  const redrawn = areas.filter(({ isRedrawn }) => isRedrawn);
  if (redrawn.length === 0) return;
  for (const { look, text } of redrawn.flatMap(({ spans }) => spans))
    await loadFont(embedder.assets, fontOf(look), text);

  const fields = page.dicts('Annots').filter((annotation) => annotation.name('Subtype') === 'Widget');
  const arranged = arrange(
    areas,
    marks,
    fields.map((field) => shownBoxOf(field, page)),
  );
  const oldWords = redrawn.flatMap(({ words }) => words);
  erase(page, erasureOf(oldWords));
  moveLinks(page, oldWords, arranged);
  await drawOverPage(embedder, page, (canvas) => draw(canvas, arranged, covers));
}

function shownBoxOf(annotation: Dict, page: Dict): Box {
  return boxOf(
    transformRect(invert(pageSpace(page).toFile) ?? IDENTITY, readRectangle(annotation.numbers('Rect'))),
  );
}

function erasureOf(words: Word[]): Erasure {
  const near = ([x, y]: Point): BBox => ({
    minX: x,
    minY: y,
    maxX: x + SAME_PLACE_POINTS,
    maxY: y + SAME_PLACE_POINTS,
  });
  const starts = new RBush<BBox>().load(words.flatMap(({ penStarts = [] }) => penStarts.map(near)));
  const underlined = words.filter(({ look }) => look.underline ?? look.link);
  return {
    isOldText: (penStart) => starts.collides(near(penStart)),
    isOldUnderline: (path) =>
      SIDES.every((side) =>
        underlined.some((word) => endsUnder(word, turned(boxOf(path), -word.angle), side)),
      ),
  };
}

function endsUnder(word: Word, line: Box, side: keyof Extent): boolean {
  const reach = UNDERLINE.reachEms * word.look.size;
  const isAtBaseline = heightOf(line) < reach && Math.abs(line.top - word.baseline) < reach;
  return isAtBaseline && line[side] > word.left - reach && line[side] < word.right + reach;
}

/** A link to an address follows its words. */
function moveLinks(page: Dict, oldWords: Word[], arranged: SetArea[]): void {
  const linked = oldWords.filter(({ look }) => look.link).map((word) => turned(word, word.angle));
  if (linked.length === 0) return;
  const isOld = (annotation: Dict): boolean =>
    annotation.name('Subtype') === 'Link' && linked.some((word) => holds(shownBoxOf(annotation, page), word));
  page.set(
    'Annots',
    page.dicts('Annots').filter((annotation) => !isOld(annotation)),
  );
  const links = arranged.flatMap(({ area, texts }) =>
    texts.flatMap((text) =>
      text.look.link ? { ...rectOf(turned(text, area.angle)), target: { url: text.look.link } } : [],
    ),
  );
  addLinks(page, links, []);
}

function draw(canvas: PdfCanvas, arranged: SetArea[], covers: Cover[]): void {
  for (const cover of covers) {
    const { x, y, width, height } = rectOf(cover);
    canvas.setTransform(...rotation(cover.area.angle));
    canvas.fillStyle = cover.color;
    canvas.fillRect(x, y, width, height);
  }
  for (const { area, texts } of arranged) {
    const paper = covers.find((cover) => cover.area === area)?.color;
    const ink = paper && (colord(paper).brightness() < 0.35 ? 'white' : 'black');
    canvas.setTransform(...rotation(area.angle));
    for (const { text, look, left, right, baseline } of texts) {
      canvas.font = fontOf(look);
      canvas.fillStyle = ink ?? look.color;
      canvas.fillText(text, left, baseline);
      if (look.underline)
        canvas.fillRect(
          left,
          baseline + UNDERLINE.dropEms * look.size,
          right - left,
          UNDERLINE.thicknessEms * look.size,
        );
    }
  }
}
