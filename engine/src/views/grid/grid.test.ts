import { cellsSelected } from '@folio/contract/engine/sheet-grid';
import { surfaceEngine } from '@folio/contract/engine/surface';
import { viewerEngine, viewMoved } from '@folio/contract/engine/viewer';
import { appearance, documentFile, surfacePage } from '@folio/test/engine/page';
import { centreOfCell, xlsx } from '@folio/test/fixtures/xlsx';

const frozenRow =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" state="frozen"/></sheetView></sheetViews>';
const workbook = xlsx([
  { before: frozenRow, cells: { B2: 1, B3: 2, B4: 3, A800: 'end' } },
  { hidden: true, cells: { A1: 'Müller' } },
  { name: 'Far', cells: { C1000000: 'Müller' } },
]);

async function openGrid(file = workbook) {
  const page = await surfacePage();
  const opened = await page.call(viewerEngine, 'open', { file: documentFile('xlsx', file), appearance });
  const tab = await page.tab();
  const session = await tab.context().newCDPSession(tab);
  /** Each step has a point for each finger, and comes a frame after the last. */
  const touch = async (...steps) => {
    const start = Date.now() / 1000;
    for (const [index, touchPoints] of [...steps, []].entries()) {
      const type = index === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', {
        type: touchPoints[0] ? type : 'touchEnd',
        touchPoints,
        timestamp: start + index / 60,
      });
    }
  };
  const selectionAfter = async (action) => {
    const selection = new Promise((resolve) => page.on(cellsSelected, resolve));
    await action();
    return selection;
  };
  return {
    page,
    opened,
    touch,
    selectionAfter,
    tap: (name) => selectionAfter(() => touch([centreOfCell(name)])),
  };
}

test('dragging a handle stretches the selection', async () => {
  const { touch, tap, selectionAfter } = await openGrid();
  const corner = (name, next) => ({
    x: (centreOfCell(name).x + centreOfCell(next).x) / 2,
    y: (centreOfCell(name).y + centreOfCell(next).y) / 2,
  });
  await tap('B2');

  const selection = await selectionAfter(() =>
    touch([corner('B2', 'C3')], [corner('B3', 'C4')], [corner('B4', 'C5')]),
  );

  expect(selection).toEqual({ name: 'B2:B4', sum: '6', average: '2', count: 3 });
});

test('a frozen row stays while the others scroll', async () => {
  const { page, tap } = await openGrid();

  await page.call(viewerEngine, 'goTo', { page: 1, offset: 499 });

  expect([(await tap('A1')).name, (await tap('C2')).name]).toEqual(['A1', 'C500']);
});

test('a flick keeps scrolling after the finger has left', async () => {
  const { page, touch } = await openGrid();
  const passedRow = (row) =>
    new Promise((resolve) => page.on(viewMoved, ({ position }) => position.offset > row && resolve(true)));
  const wentFar = passedRow(30);

  await touch([{ x: 200, y: 600 }], [{ x: 200, y: 550 }], [{ x: 200, y: 500 }], [{ x: 200, y: 450 }]);

  expect(await wentFar).toBe(true);
});

test('a pinch makes the cells larger', async () => {
  const { touch, tap } = await openGrid();
  const fingers = (spread) => [
    { x: 200, y: 300 - spread },
    { x: 200, y: 300 + spread },
  ];

  await touch(fingers(40), fingers(80), fingers(160));

  expect([(await tap('A9')).name[0], (await tap('E9')).name[0]]).toEqual(['B', 'C']);
});

test('find reaches row 1,000,000 of another sheet, and passes over hidden sheets', async () => {
  const { page, opened, selectionAfter } = await openGrid();

  const selection = await selectionAfter(() => page.call(viewerEngine, 'find', { query: 'mueller' }));

  expect([opened.sheetNames, selection.name]).toEqual([['Sheet1', 'Far'], 'C1000000']);
});

test('the headings take new colours without waiting for a touch', async () => {
  const { page } = await openGrid();
  const colors = { ...appearance.colors, background: '#010203' };

  await page.call(surfaceEngine, 'restyle', { ...appearance, colors });

  const pixelOfHeading = `[...document.querySelector('.grid').getContext('2d').getImageData(10, 220, 1, 1).data]`;
  expect(await (await page.tab()).evaluate(pixelOfHeading)).toEqual([1, 2, 3, 255]);
});

test('a right-to-left sheet counts its columns from the right edge', async () => {
  const before = '<sheetViews><sheetView rightToLeft="1" workbookViewId="0"/></sheetViews>';
  const { page, touch, selectionAfter } = await openGrid(xlsx({ before, cells: { B2: 1 } }));
  const { width } = (await page.tab()).viewportSize();
  const { x, y } = centreOfCell('B2');

  const selection = await selectionAfter(() => touch([{ x: width - x, y }]));

  expect(selection.name).toBe('B2');
});
