import {
  AnnotationMode,
  OPS,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { IDENTITY, multiply, type Matrix } from '../../drawing/matrix';
import { pdfLinks } from '../../navigation';
import { pdfPageAt } from '../../page-at';
import { boxOf, holds, intersection, touches, transformBox, turned } from '../boxes';
import { typedText } from '../letters';
import type { PageMarks, Word } from '../model';
import { loadPageFont, type PageFont } from './fonts';
import { addPath } from './paths';
import { initialState, type GraphicsState } from './state';
import { WordCollector, type ShownGlyph } from './words';

type Layers = Awaited<ReturnType<PDFDocumentProxy['getOptionalContentConfig']>>;
type Corners = [left: number, top: number, right: number, bottom: number];

const BOTH = [OPS.fillStroke, OPS.eoFillStroke, OPS.closeFillStroke, OPS.closeEOFillStroke];
const FILLING = new Set([OPS.fill, OPS.eoFill, ...BOTH]);
const STROKING = new Set([OPS.stroke, OPS.closeStroke, ...BOTH]);
const UNIT_SQUARE = { left: 0, top: 0, right: 1, bottom: 1 };

/**
 * Follows the operators that pdf.js would draw, filled form fields included. Its text content would be less
 * work, but has no colours or rules, and runs the cells of a tight table together.
 */
export async function readPageMarks(
  pdf: PDFDocumentProxy,
  index: number,
  withAnnotations = true,
): Promise<PageMarks> {
  const [page, layers] = await Promise.all([pdfPageAt(pdf, index), pdf.getOptionalContentConfig()]);
  const annotationMode = withAnnotations ? AnnotationMode.ENABLE : AnnotationMode.DISABLE;
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode });
  const operands = argsArray as (unknown[] | null)[];
  const fonts = new Map<unknown, PageFont>();
  for (const [at, operator] of fnArray.entries()) {
    const id = operator === OPS.setFont && operands[at]?.[0];
    if (typeof id === 'string' && !fonts.has(id)) fonts.set(id, await loadPageFont(page, id));
  }
  const reader = new MarkReader(page, fonts, layers);
  fnArray.forEach((operator, at) => reader.operators[operator]?.(...((operands[at] ?? []) as never[])));
  page.cleanup();

  for (const word of reader.marks.words) word.text = typedText(word.text);
  const words = reader.marks.words.filter(({ text }) => text !== '');
  await addLinks(words, pdf, page);
  return { ...reader.marks, words, isGarbled: reader.collector.isGarbled };
}

async function addLinks(words: Word[], pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<void> {
  for (const { target, ...rect } of await pdfLinks(pdf, page)) {
    if (!('url' in target)) continue;
    const box = boxOf(rect);
    for (const word of words) {
      if (holds(box, turned(word, word.angle))) word.look = { ...word.look, link: target.url };
    }
  }
}

class MarkReader {
  readonly marks: PageMarks;
  readonly collector = new WordCollector();
  private readonly initial: GraphicsState;
  private readonly saved: GraphicsState[] = [];
  /** Whether each open stretch of marked content is shown. */
  private readonly shown: boolean[] = [];
  private state: GraphicsState;
  private clipsNextPath = false;

  constructor(
    page: PDFPageProxy,
    private readonly fonts: Map<unknown, PageFont>,
    private readonly layers: Layers,
  ) {
    const { width, height, transform } = page.getViewport({ scale: 1 });
    const { words } = this.collector;
    this.marks = { size: { width, height }, words, rules: [], fills: [], pictures: [], shapes: [] };
    this.initial = initialState(transform as Matrix, { left: 0, top: 0, right: width, bottom: height });
    this.state = { ...this.initial };
  }

  readonly operators: Record<number, (...operands: never[]) => unknown> = {
    [OPS.save]: () => this.save(),
    [OPS.restore]: () => this.restore(),
    [OPS.transform]: (...matrix: Matrix) => this.transform(matrix),
    [OPS.beginGroup]: () => this.save(),
    [OPS.endGroup]: () => this.restore(),
    [OPS.paintFormXObjectBegin]: (matrix: Matrix | null, box: Corners | null) => {
      this.save();
      this.transform(matrix ?? IDENTITY);
      if (box) this.clipTo(box);
    },
    [OPS.paintFormXObjectEnd]: () => this.restore(),
    [OPS.beginAnnotation]: (_: string, box: Corners, place: Matrix, matrix: Matrix) => {
      this.state = { ...this.initial };
      this.clipTo(box);
      this.transform(multiply(place, matrix));
    },
    [OPS.beginMarkedContent]: () => this.shown.push(true),
    [OPS.beginMarkedContentProps]: (tag: string, layer: unknown) =>
      this.shown.push(tag !== 'OC' || Boolean(this.layers.isVisible(layer))),
    [OPS.endMarkedContent]: () => this.shown.pop(),

    [OPS.setFillRGBColor]: (color: string) => (this.state.fillColor = color),
    [OPS.setStrokeRGBColor]: (color: string) => (this.state.strokeColor = color),
    [OPS.setGState]: (entries: [string, unknown][]) =>
      (this.state.fillOpacity = Number(new Map(entries).get('ca') ?? this.state.fillOpacity)),
    [OPS.clip]: () => (this.clipsNextPath = true),
    [OPS.eoClip]: () => (this.clipsNextPath = true),
    [OPS.constructPath]: (paint: number, [steps]: [Float32Array | null], box: Corners | null) => {
      const [fills, strokes] = [FILLING.has(paint), STROKING.has(paint)];
      if (steps && (fills || strokes) && !this.isHidden)
        addPath(this.marks, steps, { fills, strokes }, this.state);
      if (box && this.clipsNextPath) this.clipTo(box);
      this.clipsNextPath = false;
    },
    [OPS.paintImageXObject]: () => this.addPicture(),
    [OPS.paintInlineImageXObject]: () => this.addPicture(),
    [OPS.paintImageMaskXObject]: () => this.addPicture(),

    [OPS.beginText]: () => this.startLine(IDENTITY),
    [OPS.setTextMatrix]: (matrix: Matrix) => this.startLine(matrix),
    [OPS.moveText]: (x: number, y: number) => this.moveLine(x, y),
    [OPS.setLeadingMoveText]: (x: number, y: number) => {
      this.state.leading = -y;
      this.moveLine(x, y);
    },
    [OPS.nextLine]: () => this.moveLine(0, -this.state.leading),
    [OPS.setLeading]: (leading: number) => (this.state.leading = leading),
    [OPS.setCharSpacing]: (spacing: number) => (this.state.characterSpacing = spacing),
    [OPS.setWordSpacing]: (spacing: number) => (this.state.wordSpacing = spacing),
    [OPS.setHScale]: (percent: number) => (this.state.stretch = percent / 100),
    [OPS.setTextRise]: (rise: number) => (this.state.rise = rise),
    [OPS.setTextRenderingMode]: (mode: number) => (this.state.renderingMode = mode),
    [OPS.setFont]: (id: string, size: number) => {
      this.state.font = this.fonts.get(id) ?? this.initial.font;
      this.state.fontSize = size;
    },
    [OPS.showText]: (glyphs: ShownGlyph[]) => this.collector.show(glyphs, this.state, this.isHidden),
  };

  private get isHidden(): boolean {
    return this.shown.includes(false);
  }

  private save(): void {
    this.saved.push({ ...this.state });
  }

  private restore(): void {
    this.state = this.saved.pop() ?? this.state;
  }

  private transform(matrix: Matrix): void {
    this.state.toPage = multiply(this.state.toPage, matrix);
  }

  private clipTo([left, top, right, bottom]: Corners): void {
    this.state.clip = intersection(
      this.state.clip,
      transformBox(this.state.toPage, { left, top, right, bottom }),
    );
  }

  private startLine(matrix: Matrix): void {
    this.state.lineMatrix = matrix;
    this.state.pen = 0;
  }

  private moveLine(x: number, y: number): void {
    this.startLine(multiply(this.state.lineMatrix, [1, 0, 0, 1, x, y]));
  }

  private addPicture(): void {
    const { toPage, clip } = this.state;
    const box = transformBox(toPage, UNIT_SQUARE);
    if (!this.isHidden && touches(box, clip)) this.marks.pictures.push(intersection(box, clip));
  }
}
