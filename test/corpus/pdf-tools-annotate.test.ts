import { annotateEngine } from '@folio/contract/engine/annotate';
import { inputFile } from '@folio/contract/engine/files';
import { pdfPreviewEngine } from '@folio/contract/engine/pdf-preview';
import { nodeFiles } from '@folio/dev/node/files';
import { HeadlessPage } from '@folio/dev/node/headless-page';
import { writeDraftFile } from '../../engine/src/drafts/draft-file';
import { applyEdits } from '../../engine/src/pdf/annotate/apply';
import { pageSpace } from '../../engine/src/pdf/drawing/page-space';
import { savePdf } from '../../engine/src/pdf/file/save';
import { canBeFilled, readFields } from '../../engine/src/pdf/forms/fields';
import { browser } from '../browser';
import { nodeContext } from '../engine/context';
import { appearance, emptyOutput, jobPage } from '../engine/page';
import { readPdf } from '../engine/pdf';
import { corpus } from './corpus';
import { changedPart, popplerPages, popplerWords, qpdfSeverity } from './pdf-readers';
import { popplerText, run, shareOfWords } from './readers';

const files = corpus('pdf');
const context = nodeContext();
const NAME = 'Müller Şahin Łódź €';

let editor: HeadlessPage;

beforeAll(async () => void (editor = new HeadlessPage(await browser(), nodeFiles('/'), 'surface')));
afterAll(() => editor.end());

/** About 200 pixels across its shorter side. */
const firstPage = (file, { width, height }) =>
  popplerPages(file, { dpi: (200 * 72) / Math.min(width, height), lastPage: 1 })[0];

/** A box in the upper left of a page, where most pages have text. */
const boxOn = ({ width, height }) => ({
  x: 0.1 * width,
  y: 0.1 * height,
  width: 0.3 * width,
  height: 0.4 * height,
});

const saved = async (pdf, edits, flattens = false) =>
  savePdf(
    context,
    emptyOutput(),
    await applyEdits(context.assets, pdf, { marks: [], values: [], ...edits }, flattens),
  );

test.each(files)('a mark on $name shows where it was put, and nothing else changes', async (file) => {
  const pdf = await readPdf(file, file.password);
  const size = pageSpace(pdf.pages[0]);
  const { x, y, width, height } = boxOn(size);
  const corner = [
    [x, y],
    [x + width, y],
    [x + width, y + height],
  ];
  const pen = Math.min(size.width, size.height) / 100;
  const marks = [
    { kind: 'ink', page: 0, strokes: [corner], color: 'black', width: 3 * pen },
    { kind: 'ink', page: 0, strokes: [corner], color: 'white', width: pen },
  ];

  const copy = { ...file, ...(await saved(pdf, { marks })) };

  const [left, top, right, bottom] = [0.1, 0.1, 0.4, 0.5].map((share) => expect.closeTo(share, 1.3));
  expect(changedPart(firstPage(file, size), firstPage(copy, size))).toEqual({ left, top, right, bottom });
  expect(qpdfSeverity(copy)).toBeLessThanOrEqual(qpdfSeverity(file));
});

describe.each(files.filter(({ facts }) => facts.exercises.includes('; fields')))('the form $name', (file) => {
  test.each([false, true])(
    'shows any Latin letters in all its text fields (flattened: %s)',
    async (flattens) => {
      const pdf = await readPdf(file);
      const fields = readFields(pdf).filter(
        ({ facts, widgets }) => facts.takesText && !facts.maxLength && widgets.some(canBeFilled),
      );

      const copy = await saved(pdf, { values: fields.map(({ facts }) => [facts.name, [NAME]]) }, flattens);

      const shown = popplerText(copy.path).replace(/\s+/g, ' ').split(NAME).length - 1;
      expect(shown).toBeGreaterThanOrEqual(fields.length);
      expect(qpdfSeverity(copy)).toBeLessThanOrEqual(qpdfSeverity(file));
    },
  );
});

test.each(files.filter(({ facts }) => facts.exercises.includes('digital signature')))(
  '$name is known to be signed',
  async ({ path }) => {
    const cautions = await (await jobPage()).call(pdfPreviewEngine, 'cautions', { file: inputFile(path) });

    expect(cautions).toContain('signed');
  },
);

test.each(files)(
  'blacking out a part of $name leaves none of its words or pixels, and keeps the other words',
  async (file) => {
    const { password } = file;
    const size = pageSpace((await readPdf(file, password)).pages[0]);
    const box = boxOn(size);
    const draft = await writeDraftFile(
      context,
      emptyOutput(),
      { marks: [{ kind: 'blackOut', id: 1, page: 0, box }], values: [] },
      password,
    );
    // A page is meant to open one document, and keeps the memory of each.
    if (files.indexOf(file) % 15 === 0) editor.end();
    await editor.call(annotateEngine, 'open', {
      file: { ...inputFile(file.path), password },
      draft: inputFile(draft),
      appearance,
    });

    const copy = { password, ...(await editor.call(annotateEngine, 'saveCopy', { out: emptyOutput() })) };

    const isInBox = ({ x, y }) =>
      x > box.x && x < box.x + box.width && y > box.y + 1 && y < box.y + box.height - 1;
    const textOf = (words) => words.map(({ text }) => text).join(' ');
    const farBelow = popplerWords(file).filter(
      ({ y, text }) => y > 0.6 * size.height && /^[a-z]{4,}$/i.test(text),
    );
    const words = popplerWords(copy);
    const images = run(
      'pdfimages',
      '-upw',
      password ?? '',
      '-opw',
      password ?? '',
      '-l',
      '1',
      '-list',
      copy.path,
    ).stdout;
    const { pixels, width, height } = firstPage(copy, size);
    expect(words.filter(isInBox)).toEqual([]);
    expect(farBelow.length * (1 - shareOfWords(textOf(farBelow), textOf(words)))).toBeLessThan(
      3 + 0.05 * farBelow.length,
    );
    // The page is one picture and nothing lies over it, so what shows as black is black in the picture.
    expect(images.match(/ image /g)).toHaveLength(1);
    expect(pixels[Math.floor(0.3 * height) * width + Math.floor(0.25 * width)]).toBeLessThan(8);
    expect(qpdfSeverity(copy)).toBeLessThanOrEqual(qpdfSeverity(file));
  },
);
