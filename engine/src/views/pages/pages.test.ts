import { documentEngine } from '@folio/contract/engine/document';
import { sketchShown } from '@folio/contract/engine/surface';
import { linkTapped, selectionChanged, viewerEngine, viewMoved } from '@folio/contract/engine/viewer';
import { appearance, documentFile, surfacePage } from '@folio/test/engine/page';
import { docx, docxWith, field, pageBreak, paragraph, trackedChange } from '@folio/test/fixtures/docx';
import { pageReference, pdf } from '@folio/test/fixtures/pdf';

async function show(content: Uint8Array, position?: { page: number; offset: number }) {
  const page = await surfacePage();
  const opened = await page.call(viewerEngine, 'open', {
    file: documentFile('pdf', content),
    appearance,
    position,
  });
  const next = (event, isWanted = () => true) =>
    new Promise((resolve) => page.on(event, (payload) => isWanted(payload) && resolve(payload)));
  return { page, opened, next, tab: await page.tab() };
}

const manyPages = pdf(Array.from({ length: 200 }, (_, index) => `Clause ${index + 1}.`));
const withLink = (target: string) => ({
  entries: `/Annots [<< /Subtype /Link /Rect [72 700 300 780] ${target} >>]`,
});

/** Waits until the first page is wider than this and has a picture with a pixel for each of the screen's. */
const becomesSharpBeyond = (tab, widthPx: number) =>
  tab.evaluate(`new Promise((resolve) => setInterval(() => {
    const isSharp = (canvas) => canvas.parentElement.clientWidth > ${widthPx} && canvas.width / canvas.clientWidth > 0.99 * devicePixelRatio;
    if ([...document.querySelectorAll('canvas')].some(isSharp)) resolve(true);
  }, 20))`);

test('a document opens at the place that it is given, and only the pages near it exist', async () => {
  const { opened, tab } = await show(manyPages, { page: 120, offset: 0.25 });

  expect(opened).toMatchObject({ pageCount: 200, position: { page: 120, offset: expect.closeTo(0.25, 1) } });
  expect(await tab.locator('.page').count()).toBeLessThanOrEqual(5);
});

test('find goes to a match far away and highlights exactly its words', async () => {
  const { page, tab } = await show(manyPages);

  expect(await page.call(viewerEngine, 'find', { query: 'clause 150' })).toEqual({ current: 1, total: 1 });
  await tab.getByText('Clause 151').waitFor();
  const highlighted = await tab.evaluate(
    `[...CSS.highlights.get('current-match')].map((r) => r.startContainer.data.slice(r.startOffset, r.endOffset))[0]`,
  );
  expect(highlighted).toBe('Clause 150');
});

test('the invisible text lies over the printed text, down to the last line', async () => {
  const { tab } = await show(pdf([`${'Line\n'.repeat(30)}Last`]));

  const paper = await tab.locator('.page').boundingBox();
  const last = await tab.getByText('Last').boundingBox();
  const baseline = ((last.y + 0.82 * last.height - paper.y) * 842) / paper.height;
  expect(Math.abs(baseline - (72 + 30 * 18))).toBeLessThan(1);
});

test('selected text is reported with its page', async () => {
  const { tab, next } = await show(pdf(['One', 'The deposit']));
  const selection = next(selectionChanged, Boolean);

  await tab.getByText('The deposit').selectText();

  expect(await selection).toEqual({ text: 'The deposit', page: 2 });
});

test('a web link goes to the app and has no address of its own', async () => {
  const { tab, next } = await show(pdf([withLink('/A << /S /URI /URI (https://example.com/terms) >>')]));
  const tapped = next(linkTapped);

  await tab.getByRole('link').tap();

  expect([await tapped, await tab.locator('[href]').count()]).toEqual([
    { url: 'https://example.com/terms' },
    0,
  ]);
});

test('a link within the document goes to its page', async () => {
  const { tab, next } = await show(pdf([withLink(`/Dest [${pageReference(3)} /Fit]`), '2', '3', '4', '5']));
  const moved = next(viewMoved, ({ position }) => position.page > 1);

  await tab.getByRole('link').tap();

  expect(await moved).toMatchObject({ position: { page: 3 } });
});

test('a double tap zooms in, and the page is drawn sharp again', async () => {
  const { tab } = await show(pdf(['Small print']));

  await tab.mouse.dblclick(200, 300);

  expect(await becomesSharpBeyond(tab, 900)).toBe(true);
});

test('a pinch zooms in far, and the part on the screen is still sharp', async () => {
  const { tab } = await show(pdf(['Small print']));
  const touch = await tab.context().newCDPSession(tab);
  const fingers = (spread: number) => [195 - spread, 195 + spread].map((x, id) => ({ x, y: 300, id }));

  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(140) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  expect(await becomesSharpBeyond(tab, 2400)).toBe(true);
});

describe('a Word file', () => {
  const footer = field('NUMPAGES', '?');
  const file = documentFile(
    'docx',
    docxWith({ footer }, paragraph('Clause', pageBreak).repeat(17), paragraph('End')),
  );

  test('is sketched until its first page is there', async () => {
    const page = await surfacePage();
    const onSketch = jest.fn();
    page.on(sketchShown, onSketch);

    await page.call(viewerEngine, 'open', { file, appearance });

    expect(onSketch).toHaveBeenCalled();
    expect(await (await page.tab()).locator('.sketch').count()).toBe(0);
  });

  test('has the final count of pages on a page that was shown before the others were laid out', async () => {
    const page = await surfacePage();

    await page.call(viewerEngine, 'open', { file, appearance });

    const firstPage = (await page.tab()).locator('[data-page="1"]');
    expect(await firstPage.getByText('18').textContent()).toBe('18');
  });
});

test('a Word page shows the words that are tracked as deleted', async () => {
  const page = await surfacePage();
  const file = documentFile('docx', docx(paragraph(trackedChange('30 days', '60 days'))));

  await page.call(viewerEngine, 'open', { file, appearance, mode: 'pages' });

  expect(await page.call(viewerEngine, 'find', { query: '30 days' })).toMatchObject({ total: 1 });
});

test('a PDF opens in a covered WebView, which may get no animation frames', async () => {
  const page = await surfacePage();
  const file = documentFile('pdf', pdf(['Lease']));
  await page.call(documentEngine, 'identify', { file, name: 'Lease.pdf' });
  await (await page.tab()).evaluate('window.requestAnimationFrame = () => 0');

  expect(await page.call(viewerEngine, 'open', { file, appearance })).toMatchObject({ mode: 'pages' });
});
