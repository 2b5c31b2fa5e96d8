import { inputFile } from '@folio/contract/engine/files';
import { surfaceEngine } from '@folio/contract/engine/surface';
import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import { appearance, documentFile, emptyOutput, surfacePage } from '@folio/test/engine/page';
import { smallPicture } from '@folio/test/engine/word-editor';
import {
  bodyOf,
  bold,
  bookmark,
  docx,
  field,
  listItem,
  paragraph,
  paragraphWith,
  table,
} from '@folio/test/fixtures/docx';
import { readFileSync } from 'node:fs';

const open = (...blocks) => openAs('Chrome/140', ...blocks);

/** ProseMirror goes by the user agent in how it takes keys. */
async function openAs(userAgent, ...blocks) {
  const page = await surfacePage();
  const call = (method, params) => page.call(wordEditorEngine, method, params);
  await page.call(surfaceEngine, 'restyle', appearance);
  const tab = await page.tab();
  const session = await tab.context().newCDPSession(tab);
  await session.send('Emulation.setUserAgentOverride', { userAgent });
  await call('open', { file: documentFile('docx', docx(...blocks)), appearance });
  await call('setTyping', { isTyping: true });
  return {
    call,
    tab,
    /** The page hears of a moved selection a frame later. */
    press: async (...keys) => {
      for (const key of keys) {
        await tab.keyboard.press(key);
        await tab.evaluate('new Promise((done) => requestAnimationFrame(() => setTimeout(done, 25)))');
      }
    },
    /** Types as a swipe or CJK keyboard does: provisional text, then the final word. */
    compose: async (...stages) => {
      for (const text of stages.slice(0, -1)) {
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      }
      await session.send('Input.insertText', { text: stages.at(-1) });
    },
    savedBody: async () => bodyOf(readFileSync((await call('saveCopy', { out: emptyOutput() })).path)),
  };
}

const clauses = Array.from({ length: 1500 }, (_, index) => listItem(`Clause ${index + 1}.`));

test('list numbers follow as items are typed', async () => {
  const { tab, press } = await open(listItem('One'), listItem('Three'));

  await press('End', 'Enter');
  await tab.keyboard.type('Two');

  expect(await tab.locator('p[data-label="2."], p[data-label="3."]').allTextContents()).toEqual([
    'Two',
    'Three',
  ]);
});

test('on Android, where the browser splits a paragraph itself, both halves keep their format', async () => {
  const centred = (text) => paragraphWith('<w:jc w:val="center"/>', bold(text));
  const { press, savedBody } = await openAs('Android 15 Chrome/140', centred('AB'));

  await press('ArrowRight', 'Enter', 'Shift', 'x');

  expect(await savedBody()).toBe(centred('A') + centred('xB'));
});

test('on Android, where the browser joins paragraphs itself, a field stays a field', async () => {
  const content = [bold('B'), field('DATE', 'today'), 'C'];
  const { tab, press, savedBody } = await openAs(
    'Android 15 Chrome/140',
    paragraph('A'),
    paragraph(...content),
  );
  await press('End', 'ArrowRight');

  await tab.evaluate(`document.execCommand('delete')`);
  await press('Shift');

  expect(await savedBody()).toBe(paragraph('A', ...content));
});

test('a composed word is typed once, also where it moves a bookmark', async () => {
  const { press, compose, savedBody } = await open(paragraph(bookmark('Place', '()')));

  await press('ArrowRight');
  await compose('に', 'にほ', 'にほん', '日本');

  expect(await savedBody()).toBe(paragraph(bookmark('Place', '(日本)')));
});

test('a word composed in an empty paragraph has the look of that paragraph', async () => {
  const { compose, savedBody } = await open(paragraphWith('<w:rPr><w:b/></w:rPr>'));

  await compose('h', 'he', 'hel', 'Hello');

  expect(await savedBody()).toBe(paragraphWith('<w:rPr><w:b/></w:rPr>', bold('Hello')));
});

test('a word that autocorrect replaces keeps its look', async () => {
  const { tab, savedBody } = await open(paragraph(bold('teh'), ' end'));

  await tab.evaluate(`document.querySelector('.run').replaceWith('The')`);

  expect(await savedBody()).toBe(paragraph(bold('The'), ' end'));
});

test('typing over a selection across cells keeps the cells', async () => {
  const { tab, press, savedBody } = await open(table(['Ab', 'Cd']), paragraph());
  await tab.evaluate(`{
    const [first, second] = document.querySelectorAll('.run');
    getSelection().setBaseAndExtent(first.firstChild, 1, second.firstChild, 1);
  }`);

  await press('Shift', 'x');

  expect(await savedBody()).toBe(table(['Ax', 'd']) + paragraph());
});

test('text that is cut and pasted keeps its look', async () => {
  const { press, savedBody } = await open(paragraph(bold('A'), 'B'));

  await press('Shift+ArrowRight', 'ControlOrMeta+x', 'End', 'ControlOrMeta+v');

  expect(await savedBody()).toBe(paragraph('B', bold('A')));
});

test('Select all reaches the end of a long file', async () => {
  const { press, savedBody } = await open(...clauses);

  await press('ControlOrMeta+a', 'x');

  expect(await savedBody()).toBe(listItem('x'));
});

test('text that has scrolled far away leaves the page', async () => {
  const { tab, call } = await open(...clauses);

  for (const query of ['Clause 500.', 'Clause 1000.']) await call('find', { query });

  expect(await tab.locator('p[data-label="500."], p[data-label="1000."]').allTextContents()).toEqual([
    'Clause 1000.',
  ]);
});

test('an inserted picture is shown', async () => {
  const { tab, call } = await open(paragraph());

  await call('insertPicture', {
    picture: inputFile(documentFile('png', smallPicture.bytes).path),
    description: 'Logo',
  });

  await expect(
    tab.waitForFunction(`document.querySelector('img[alt=Logo]').naturalWidth === 1`),
  ).resolves.toBeDefined();
});
