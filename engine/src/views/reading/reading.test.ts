import { linkTapped, selectionChanged, viewerEngine } from '@folio/contract/engine/viewer';
import { appearance, documentFile, surfacePage } from '@folio/test/engine/page';
import { commentMark, docx, docxWith, link, listItem, pageBreak, paragraph } from '@folio/test/fixtures/docx';
import { textSource } from './text-source';

const clauses = Array.from(
  { length: 3000 },
  (_, index) => listItem(`Clause ${index + 1}.`) + (index % 100 === 99 ? paragraph(pageBreak) : ''),
);
const longFile = documentFile('docx', docx(paragraph(link('Our shop')), ...clauses));

async function open(file, options = {}) {
  const page = await surfacePage();
  const opened = await page.call(viewerEngine, 'open', { file, appearance, ...options });
  const next = (event) => new Promise((resolve) => page.on(event, resolve));
  return {
    call: (method, params) => page.call(viewerEngine, method, params),
    opened,
    next,
    tab: await page.tab(),
  };
}

const currentMatch = (tab) => tab.evaluate(`[...CSS.highlights.get('current-match')].join()`);

test('a long Word file opens in the reading view, with only its beginning drawn', async () => {
  const { opened, tab } = await open(longFile);

  expect(opened).toMatchObject({ mode: 'reading', pageCount: 31 });
  expect(await tab.locator('p').count()).toBeLessThan(300);
});

test('a match far down is shown with its real list number', async () => {
  const { call, tab } = await open(longFile);

  await call('find', { query: 'clause 2500.' });

  expect(await tab.locator('p', { hasText: 'Clause 2500.' }).getAttribute('data-label')).toBe('2500.');
});

test('a position opens at the same place again', async () => {
  const { opened } = await open(longFile, { mode: 'reading', position: { page: 12, offset: 0 } });

  const again = await open(longFile, { mode: 'reading', position: opened.position });

  expect([opened.position.page, again.opened.position.page]).toEqual([12, 12]);
});

test('a revealed passage, once selected, has the paragraph that it was asked for by', async () => {
  const { call, tab, next } = await open(longFile);
  await call('reveal', { location: { page: 3, paragraph: 252 }, text: 'Clause 250' });
  const selected = next(selectionChanged);

  await tab.evaluate(`getSelection().addRange([...CSS.highlights.get('current-match')][0])`);

  expect(await selected).toEqual({ text: 'Clause 250', page: 3, paragraph: 252 });
});

test('a link has no href, and a tap hands its address to the app', async () => {
  const { tab, next } = await open(longFile);
  const tapped = next(linkTapped);

  await tab.getByRole('link').tap();

  expect(await tapped).toEqual({ url: 'https://example.com/' });
  expect(await tab.locator('[href]').count()).toBe(0);
});

test('a comment can be read where it is anchored, with its author', async () => {
  const file = docxWith({ comments: ['Too <short>'] }, paragraph('30 days', commentMark(1)));
  const { tab } = await open(documentFile('docx', file), { mode: 'reading' });

  expect(await tab.locator('p').ariaSnapshot()).toMatch(/30 days.*Comment · Ada.*Too <short>/);
});

test('markup in a text file stays text', async () => {
  const { call, tab } = await open(documentFile('txt', `${'Line\n'.repeat(20_000)}<b>Müller</b>`));

  await call('find', { query: '<b>mueller' });

  expect(await currentMatch(tab)).toBe('<b>Müller');
});

test.each([
  ['lines', 'One line\r\n'],
  ['words', 'word '],
  ['emoji', 'a😀'],
])('a long text of %s is cut into pieces without losing or splitting a character', (_, unit) => {
  const { pieces } = textSource(unit.repeat(20_000));
  const texts = pieces.flatMap((piece) => piece.paragraphs().map(({ text }) => text));

  expect(pieces.length).toBeGreaterThan(5);
  expect(texts.filter((text) => text.isWellFormed()).join('')).toBe(unit.replace('\r\n', '').repeat(20_000));
});
