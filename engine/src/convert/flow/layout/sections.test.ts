import { cells, page, text } from '../../../../../test/fixtures/page-marks';
import { analyseLayout } from '../../../pdf/layout/analyse';
import type { PageMarks } from '../../../pdf/layout/model';
import { tablesOf } from '../../to-excel/tables';
import { plainTextOf } from '../../to-text';
import { textOfCell } from '../model';
import { flowOfLayout } from './sections';

const flowOf = (...pages: PageMarks[]) => flowOfLayout(analyseLayout(pages));

test('a sentence that runs on to the next page is one paragraph', () => {
  const flow = flowOf(
    page([text(50, 780, 'The deposit is paid back with in-')]),
    page([text(50, 60, 'terest.')]),
  );
  expect(plainTextOf(flow)).toBe('The deposit is paid back with interest.');
});

test('a table goes on across pages, without its repeated heading', () => {
  const heading = ['Item', 'Price'];
  const flow = flowOf(
    page([cells(720, heading, ['Bolts', '1.50'])]),
    page([cells(60, heading, ['Nuts', '0.25'])]),
  );
  expect(plainTextOf(flow)).toBe('Item\tPrice\nBolts\t1.50\nNuts\t0.25');
});

test('a column that is empty on the next page keeps its place', () => {
  const flow = flowOf(
    page([cells(720, ['Item', 'Note', 'Price'], ['Bolts', 'Steel', '1.50'])]),
    page([cells(60, ['Nuts', '', '0.25'], ['Pins', '', '0.05'])]),
  );
  expect(plainTextOf(flow)).toContain('Steel\t1.50\nNuts\t\t0.25');
});

test('an entry that equals the first one is not taken for a repeated heading', () => {
  const rent = ['Rent', '800.00'];
  const flow = flowOf(
    page([cells(720, rent, ['Power', '60.00'])]),
    page([cells(60, rent, ['Water', '20.00'])]),
  );
  expect(plainTextOf(flow).match(/Rent/g)).toHaveLength(2);
});

test('the page number in a footer becomes a field', () => {
  const [section] = flowOf(
    ...[1, 2].map((number) => page([text(50, 200, `Clause ${number}.`), text(50, 800, `Page ${number}`)])),
  );
  expect(section.footer[0].runs).toMatchObject([{ text: 'Page ' }, { isPageNumber: true }]);
});

test('the columns that had no room on a page join their table for Excel', () => {
  const rows = (...columns: string[]) => [1, 2, 3, 4].map((row) => columns.map((column) => column + row));
  const flow = flowOf(
    page([cells(60, ...rows('A', 'B', 'C', 'D', 'E'))]),
    page([cells(60, ...rows('F', 'G'))]),
  );
  expect(tablesOf(flow).map((table) => table.rows[3].cells.map(textOfCell).join())).toEqual([
    'A4,B4,C4,D4,E4,F4,G4',
  ]);
});
