import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import { Dependencies } from '../../engine/src/sheet/calculation/dependencies';
import { resultsOf } from '../../engine/src/sheet/calculation/results';
import { cellName } from '../../engine/src/sheet/model/address';
import { cellAt, forEachCell } from '../../engine/src/sheet/model/sheet';
import { allFormulas } from '../../engine/src/sheet/model/workbook';
import { editing } from '../engine/workbook';
import { makeEdits, sheetEdits } from '../fixtures/sheet-edits';
import { partsOf } from '../fixtures/zip';
import { tempFolder } from '../temp-folder';
import { corpus, engine } from './corpus';
import { libreOffice, ooxmlFaults } from './readers';

const workbooks = corpus('xlsx').filter(({ password }) => !password);
const MARK = 'Edited in Folio';

/** What Excel stored for each formula, leaving out those that depend on the day or on chance. */
async function excelResults(path) {
  const { workbook, editor } = await editing(readFileSync(path));
  const { evaluator } = editor.calculator;
  const { readers } = new Dependencies(evaluator);
  const formulas = allFormulas(workbook);
  const changing = new Set(formulas.filter((formula) => evaluator.programOf(formula).isVolatile));
  for (const formula of changing)
    readers
      .listsOver(formula.sheet, resultsOf(formula))
      .flat()
      .forEach((reader) => changing.add(reader));
  return formulas
    .map((formula) => ({ formula, ...cellAt(formula.sheet, formula) }))
    .filter(({ formula, origin, value }) => !changing.has(formula) && origin !== undefined && value !== null)
    .map(({ formula, value }) => [`${formula.sheet.name}!${cellName(formula)}`, value.code ?? value]);
}

const agree = (a, b) =>
  a === b ||
  (typeof a === 'number' && typeof b === 'number' && Math.abs(a - b) <= Math.max(1e-12, 1e-9 * Math.abs(a)));

test('recalculated formulas equal Excel’s results at 98% or better, as the mean over the workbooks', async () => {
  const shares = [];
  for (const { path } of workbooks.filter(({ facts }) => facts.exercises.includes('formula-set'))) {
    const [{ values }, expected] = await Promise.all([
      engine({ do: 'recalculate', files: [path] }),
      excelResults(path),
    ]);
    if (expected.length > 0)
      shares.push(expected.filter(([name, value]) => agree(value, values[name])).length / expected.length);
  }

  const mean = shares.reduce((sum, share) => sum + share) / shares.length;
  console.log(
    `${(mean * 100).toFixed(2)}% over ${shares.length} workbooks, the lowest ${(Math.min(...shares) * 100).toFixed(1)}%`,
  );
  expect(mean).toBeGreaterThanOrEqual(0.98);
});

test('a copy of a protected workbook has the edit, and stays protected', async () => {
  const { path, password } = corpus('xlsx').find((file) => file.password);

  const { files } = await engine({ do: 'setCells', files: [path], password, cells: { B2: MARK } });

  expect(await engine({ do: 'inspect', files })).toMatchObject({ error: 'needsPassword' });
  expect((await engine({ do: 'inspect', files, password })).text).toContain(MARK);
});

/** A file that makes LibreOffice crash ends its run, so it is started again for those after it. */
function savedByLibreOffice(files) {
  const results = files.length > 0 ? libreOffice(files, 'xlsx') : [];
  const reached = results.indexOf(undefined) + 1;
  return reached === 0
    ? results
    : [...results.slice(0, reached), ...savedByLibreOffice(files.slice(reached))];
}

describe('after seeded random edits', () => {
  const copies = [];

  beforeAll(async () => {
    const folder = tempFolder();
    for (const [seed, { name, path }] of workbooks.entries()) {
      const book = await editing(readFileSync(path));
      const before = objectsIn(book.workbook);
      const sheets = book.workbook.sheets.flatMap(({ isWorksheet, isHidden }, index) =>
        isWorksheet && !isHidden ? index : [],
      );
      const range = { sheet: sheets[0], area: { top: 40, left: 1, bottom: 40, right: 1 } };
      const [actions] = fc.sample(
        fc.noBias(sheetEdits({ sheets: sheets.slice(0, 3), rows: 14, columns: 7, count: 25 })),
        { seed, numRuns: 1 },
      );
      await makeEdits(book.editor, [...actions, { range, from: range, edit: { kind: 'enter', text: MARK } }]);
      writeFileSync(`${folder}/${name}`, await book.save());
      copies.push({
        name,
        original: path,
        path: `${folder}/${name}`,
        before,
        typed: typedCells(book.workbook),
      });
    }
  }, 200_000);

  const objectsIn = ({ sheets }) =>
    ['drawings', 'pivotAreas', 'tables'].map(
      (kind) => sheets.flatMap(({ attachments }) => attachments[kind]).length,
    );

  function typedCells({ sheets }) {
    const typed = [];
    for (const sheet of sheets) {
      forEachCell(sheet, ({ value, formula, origin }, row, column) => {
        const isOurs =
          [7, 0.19, 2.5, 46394, 'a <b> & "c"', MARK].includes(value) && !formula && origin === undefined;
        if (isOurs) typed.push({ sheet: sheet.name, row, column, value });
      });
    }
    return typed;
  }

  test('no chart, pivot table, drawing or macro is lost', async () => {
    for (const { name, original, path, before } of copies) {
      const [old, saved] = [partsOf(readFileSync(original)), partsOf(readFileSync(path))];
      const isKept = (part) =>
        part in saved && (/\.(xml|vml|rels)$/.test(part) || Buffer.from(old[part]).equals(saved[part]));
      const lost = Object.keys(old).filter((part) => !/\/$|calcChain/.test(part) && !isKept(part));

      expect([name, lost, objectsIn((await editing(readFileSync(path))).workbook)]).toEqual([
        name,
        [],
        before,
      ]);
    }
  });

  test('Excel would have nothing new to repair', () => {
    expect(copies.flatMap(({ path, original }) => ooxmlFaults(path, original))).toEqual([]);
  });

  test('LibreOffice has every typed value in its cell', async () => {
    const converted = savedByLibreOffice(copies.map(({ path }) => path));
    const missing = [];
    for (const [index, { name, original, typed }] of copies.entries()) {
      const failsOnOriginalToo = !converted[index] && !savedByLibreOffice([original])[0];
      if (failsOnOriginalToo) continue;
      const { sheets = [] } = converted[index]
        ? (await editing(readFileSync(converted[index]))).workbook
        : {};
      const isThere = ({ sheet, value, ...at }) =>
        sheets.some((one) => one.name === sheet && cellAt(one, at)?.value === value);
      missing.push(
        ...typed.filter((cell) => !isThere(cell)).map((cell) => `${name}: ${cell.sheet}!${cellName(cell)}`),
      );
    }

    expect(converted.filter(Boolean).length / copies.length).toBeGreaterThan(0.95);
    expect(missing).toEqual([]);
  });
});
