import { annotateEngine } from '@folio/contract/engine/annotate';
import { inputFile } from '@folio/contract/engine/files';
import { viewerEngine } from '@folio/contract/engine/viewer';
import { appearance, documentFile, emptyOutput, surfacePage } from '../../../../test/engine/page';
import { everythingIn, readPdf } from '../../../../test/engine/pdf';
import { pdf } from '../../../../test/fixtures/pdf';
import { formPdf } from '../../../../test/fixtures/pdf-form';

const PAGE = { width: 595, height: 842 };
const DOT_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

/** Opens the editor, and works it with fingers whose places are in points on the page. */
async function openEditor(bytes = pdf(['Account 4711 is overdrawn']), draft?) {
  const page = await surfacePage();
  const call = (method, params = {}) => page.call(annotateEngine, method, params);
  await call('open', { file: documentFile('pdf', bytes), draft, appearance });
  const tab = await page.tab();
  const frame = await tab.locator('.annotate-overlay').boundingBox();
  const touchscreen = await tab.context().newCDPSession(tab);
  const scale = frame.width / PAGE.width;
  const touch = (type, ...points) =>
    touchscreen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x: frame.x + x * scale, y: frame.y + y * scale, id })),
    });
  const save = () => call('saveCopy', { out: emptyOutput() });

  return {
    call,
    touch,
    save,
    take: (name) => call('setTool', { name, color: 'blue', width: 2 }),
    async drag(from, to) {
      await touch('touchStart', from);
      await touch('touchMove', to);
      await touch('touchEnd');
    },
    /** The saved annotations as the page shows them, without their margin of 2 points. */
    async marks() {
      const { pages } = await readPdf(await save());
      return pages[0].dicts('Annots').map((annotation) => {
        const [left, bottom, right, top] = annotation.numbers('Rect').map(Math.round);
        const size = { width: right - left - 4, height: top - bottom - 4 };
        return { kind: annotation.name('Subtype'), x: left + 2, y: PAGE.height - top + 2, ...size };
      });
    },
  };
}

async function textOf({ path }) {
  const page = await surfacePage();
  await page.call(viewerEngine, 'open', { file: { ...inputFile(path), extension: 'pdf' }, appearance });
  return (await page.tab()).textContent('.page-text');
}

test('the pen draws where the finger goes', async () => {
  const editor = await openEditor();
  await editor.take('pen');
  await editor.drag([100, 200], [300, 250]);

  expect(await editor.marks()).toEqual([{ kind: 'Ink', x: 99, y: 199, width: 202, height: 52 }]);
});

test('two fingers draw nothing', async () => {
  const editor = await openEditor();
  await editor.take('pen');
  await editor.touch('touchStart', [100, 200]);
  await editor.touch('touchMove', [100, 250]);
  await editor.touch('touchStart', [100, 250], [300, 250]);
  await editor.touch('touchEnd');

  expect(await editor.marks()).toEqual([]);
});

test('the eraser takes the stroke that it crosses, and undo brings it back', async () => {
  const editor = await openEditor();
  await editor.take('pen');
  await editor.drag([100, 200], [300, 200]);
  await editor.take('eraser');
  await editor.drag([200, 100], [200, 300]);
  expect(await editor.marks()).toHaveLength(0);

  await editor.call('undo');
  expect(await editor.marks()).toHaveLength(1);
});

test('a highlight snaps to whole words', async () => {
  const editor = await openEditor();
  await editor.take('highlight');
  await editor.drag([100, 55], [140, 80]);

  expect(await editor.marks()).toMatchObject([{ kind: 'Highlight', x: 71, y: 60, width: 87 }]);
});

test('a signature is moved by its middle and resized by its corner', async () => {
  const editor = await openEditor();
  await editor.call('placeSignature', { svgPath: 'M0 0L300 100', color: 'blue' });
  const [placed] = await editor.marks();

  await editor.drag([placed.x + 50, placed.y + 20], [150, 120]);
  await editor.drag(
    [115 + placed.width, 115 + placed.height],
    [115 + 2 * placed.width, 115 + 2 * placed.height],
  );

  expect(await editor.marks()).toMatchObject([{ x: 100, y: 100, height: 2 * placed.height }]);
});

test('a draft brings the work back', async () => {
  const first = await openEditor();
  await first.take('tick');
  await first.drag([200, 200], [200, 200]);
  const draft = inputFile(await first.call('writeDraft', { out: emptyOutput() }));

  expect(await (await openEditor(undefined, draft)).marks()).toMatchObject([{ kind: 'Ink' }]);
});

test('a copy with an AI picture in it is marked as such', async () => {
  const editor = await openEditor();
  await editor.call('placePicture', { dataUri: DOT_PNG, aiGenerated: true });

  expect(await editor.save()).toMatchObject({ aiGenerated: true });
});

test('typed text can be read from the flattened copy, also where no bundled font has its letters', async () => {
  const editor = await openEditor(formPdf());
  await editor.call('stepToField', { step: 1 });
  await editor.call('setText', { id: 'Name', text: 'Müller Şahin Łódź € 한' });
  await editor.call('setFlattening', { flattens: true });

  expect(await textOf(await editor.save())).toBe('Müller Şahin Łódź € 한');
});

test('a blacked-out word is gone, and the words around it can still be read', async () => {
  const editor = await openEditor();
  await editor.take('blackOut');
  await editor.drag([133, 66], [151, 70]);
  const copy = await editor.save();

  expect(everythingIn(await readPdf(copy))).not.toContain('Account 4711');
  expect(await textOf(copy)).toBe('Account is overdrawn');
});

test("a blacked-out field's value is gone", async () => {
  const editor = await openEditor(formPdf({ name: 'Secret name' }));
  await editor.take('blackOut');
  await editor.drag([100, 100], [300, 120]);
  const copy = await editor.save();

  expect(everythingIn(await readPdf(copy)) + (await textOf(copy))).not.toContain('Secret');
});
