import { sheetEngine } from '@folio/contract/engine/sheet';
import { sheetEditorEngine } from '@folio/contract/engine/sheet-editor';
import type { CellArea } from '@folio/contract/engine/sheet-grid';
import * as v from 'valibot';
import { PLAIN_APPEARANCE } from '../../stand-ins/appearance';
import { verb } from '../verb';

const locale = v.optional(v.string(), PLAIN_APPEARANCE.locale);
const cellName = v.pipe(v.string(), v.regex(/^[A-Za-z]{1,3}[1-9]\d*$/, 'A cell is named like "B2".'));

/** The cell that a user would tap. */
function areaOf(name: string): CellArea {
  const letters = [...name.replace(/\d+/, '')];
  const column = letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
  const row = Number(name.replace(/\D+/, '')) - 1;
  return { top: row, left: column, bottom: row, right: column };
}

export const setCells = verb(
  { cells: v.record(cellName, v.string()), locale },
  async (request, { file, out, callSurface }) => {
    await callSurface(sheetEditorEngine, 'open', {
      file,
      appearance: { ...PLAIN_APPEARANCE, locale: request.locale },
    });
    const { sheets } = await callSurface(sheetEditorEngine, 'state', {});
    const sheet = sheets.find(({ isWorksheet }) => isWorksheet)?.index ?? 0;
    for (const [name, text] of Object.entries(request.cells)) {
      await callSurface(sheetEditorEngine, 'edit', {
        range: { sheet, area: areaOf(name) },
        edit: { kind: 'enter', text },
      });
    }
    return { files: [(await callSurface(sheetEditorEngine, 'saveCopy', { out })).path] };
  },
);

export const recalculate = verb({ locale }, async (request, { file, call }) => ({
  values: Object.fromEntries(await call(sheetEngine, 'recalculate', { file, locale: request.locale })),
}));
