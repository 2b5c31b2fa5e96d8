import { textOf } from '@folio/contract/engine/paragraphs';
import { readFileSync, writeFileSync } from 'node:fs';
import { openParagraphs } from '../../engine/src/paragraphs/open';
import { draftOf, restoreDraft } from '../../engine/src/word/editing/draft';
import { save } from '../../engine/src/word/editing/save';
import { nodeContext } from '../engine/context';
import { documentFile, emptyOutput } from '../engine/page';
import { listParagraphs } from '../engine/paragraphs';
import { act, openEditor, shown } from '../engine/word-editor';
import { editAtRandom } from '../engine/word-random-edits';
import { partsOf } from '../fixtures/zip';
import { tempFolder } from '../temp-folder';
import { corpus, engine } from './corpus';
import { libreOffice, ooxmlFaults } from './readers';

const STEPS = 40;
const FIRST_SEED = Number(process.env.SEED ?? 1);

/** A text box's second copy changes with it, and a content control stops being bound or a placeholder. */
const FOLLOWS_THE_TEXT = /<mc:Fallback.*?<\/mc:Fallback>|<w:(dataBinding|showingPlcHdr)[^>]*>/gs;

const unprotected = (folder: 'docx' | 'pptx') =>
  corpus(folder)
    .filter(({ password }) => !password)
    .map((file, index) => ({ ...file, folder, seed: FIRST_SEED + index }));
const files = unprotected('docx');
const bytesOf = (path: string) => new Uint8Array(readFileSync(path));

/** For each part that differs, what lies between its first and its last difference, before and after. */
function differences(original: Uint8Array, copy: Uint8Array, ignored = /^/) {
  const [before, after] = [partsOf(original), partsOf(copy)];
  const names = Object.keys({ ...before, ...after }).filter((name) => !name.endsWith('/'));
  return names.flatMap((name) => {
    if (before[name] && after[name] && Buffer.from(before[name]).equals(after[name])) return [];
    const [old, now] = [before[name], after[name]].map((bytes) =>
      new TextDecoder().decode(bytes).replace(ignored, ''),
    );
    let [start, fromEnd] = [0, 0];
    while (start < old.length && old[start] === now[start]) start++;
    while (
      start + fromEnd < Math.min(old.length, now.length) &&
      old.at(-1 - fromEnd) === now.at(-1 - fromEnd)
    )
      fromEnd++;
    return { name, was: old.slice(start, old.length - fromEnd), is: now.slice(start, now.length - fromEnd) };
  });
}

test.each(files)('$name: saving with no edit leaves every part identical', async ({ path }) => {
  const editor = await openEditor(bytesOf(path));
  editor.refold((tr) => editor.folding.unfold(tr, () => true));

  expect(differences(bytesOf(path), await save(editor))).toEqual([]);
});

test('one changed word alters only its paragraph', async () => {
  let changed = 0;
  for (const { name, path } of files) {
    const spans = (await listParagraphs('docx', bytesOf(path))).flatMap((one) => one.spans);
    const words = spans.flatMap(({ text, locked }) => (locked ? [] : (text.match(/\p{L}{3,}/gu) ?? [])));
    if (words.length === 0) continue;

    const reply = await engine({
      do: 'replaceText',
      files: [path],
      find: words[words.length >> 1],
      replace: '§Folio§',
    });

    expect({ name, ...reply }).toMatchObject({ name, ok: true });
    const [difference, ...others] = differences(bytesOf(path), bytesOf(reply.files[0]), FOLLOWS_THE_TEXT);
    expect({ name, others, ...difference }).toMatchObject({
      others: [],
      was: expect.not.stringContaining('</w:p>'),
      is: expect.stringContaining('§Folio§'),
    });
    changed++;
  }
  expect(changed / files.length).toBeGreaterThan(0.8);
});

test.each(files)(
  '$name: after random edits, the saved file reopens to what the editor showed',
  async ({ path, seed }) => {
    const editor = editAtRandom(await openEditor(bytesOf(path)), seed, STEPS);

    const reopened = shown(await openEditor(await save(editor)));

    // The editor still shows a note whose mark was deleted, and the file no longer has it.
    expect(shown(editor)).toMatchObject(reopened);
  },
);

test.each(files)('$name: undoing random edits leaves every part identical', async ({ path, seed }) => {
  const editor = editAtRandom(await openEditor(bytesOf(path)), seed, STEPS);

  while (editor.hasChanges) act(editor, { type: 'undo' });

  expect(differences(bytesOf(path), await save(editor))).toEqual([]);
});

test.each(files)('$name: a draft of random edits comes back whole', async ({ path, seed }) => {
  const editor = editAtRandom(await openEditor(bytesOf(path)), seed, STEPS);
  const { looks } = await openEditor(bytesOf(path));

  const restored = restoreDraft(looks, JSON.parse(JSON.stringify(draftOf(editor))));

  expect(shown(restored)).toEqual(shown(editor));
});

describe('files saved after random edits', () => {
  const folder = tempFolder();
  beforeAll(async () => {
    for (const { name, path, seed } of files) {
      writeFileSync(
        `${folder}/${name}`,
        await save(editAtRandom(await openEditor(bytesOf(path)), seed, STEPS)),
      );
    }
  });

  test.each(files)('$name gives Word nothing new to repair', ({ name, path }) => {
    expect(ooxmlFaults(`${folder}/${name}`, path)).toEqual([]);
  });

  test('LibreOffice opens them all', () => {
    const results = libreOffice(
      files.map(({ name }) => `${folder}/${name}`),
      'txt',
    );

    expect(files.filter((_, index) => !results[index]).map(({ name }) => name)).toEqual([]);
  });
});

test.each([...files, ...unprotected('pptx')])(
  '$name: with every paragraph replaced, it is sound and has the new text',
  async ({ path, folder }) => {
    const { paragraphs, writeCopy } = await openParagraphs(
      nodeContext(),
      documentFile(folder, bytesOf(path)),
    );
    const replacements = paragraphs.map(({ spans }, paragraph) => ({
      paragraph,
      spans: spans
        .map((span) => (span.locked ? span : { ...span, text: `«${span.text.toUpperCase()}»` }))
        .reverse(),
    }));

    const copy = await writeCopy(replacements, emptyOutput());

    expect((await listParagraphs(folder, bytesOf(copy.path))).map(textOf).sort()).toEqual(
      replacements.map(textOf).sort(),
    );
    expect(ooxmlFaults(copy.path, path)).toEqual([]);
  },
);
