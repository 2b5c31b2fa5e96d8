import type { DocumentFile } from '@folio/contract/engine/files';
import { sheetNameFault } from '@folio/contract/engine/sheet-editor';
import { writeOffice } from '../../ooxml/office-file';
import { applySplices, childElements, localName, parsePart } from '../../ooxml/xml';
import { freshId } from '../../ooxml/package-edits';
import type { CallContext } from '../../page/context';
import type { ParagraphDocument } from '../../paragraphs/document';
import { listedCells } from '../../sheet/listed-cells';
import { cellName } from '../../sheet/model/address';
import { newCell, newFormula } from '../../sheet/model/cell';
import { putCell } from '../../sheet/model/changes';
import { forEachCell, type Sheet } from '../../sheet/model/sheet';
import { partBeside, type Workbook } from '../../sheet/model/workbook';
import { openWorkbook } from '../../sheet/open';
import { replaceText, spansOfText } from '../../sheet/paragraphs';
import { replacing } from '../../sheet/write/markup';
import { saveWorkbook } from '../../sheet/write/save';

/** What gives a sheet its shape and needs no other part. */
const KEPT_ELEMENTS = new Set(['sheetFormatPr', 'cols', 'sheetData', 'mergeCells', 'pageMargins']);
const MAX_STEM_CHARS = 25;

/**
 * Its copy has a twin of each sheet, with the new text. A twin's formulas only show the results of the source's,
 * so even text that formulas read can be replaced there.
 */
export async function openWithTwinSheets(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const { workbook } = await openWorkbook(context, file);
  const cells = listedCells(workbook).filter(({ cell }) => typeof cell.value === 'string' && !cell.formula);
  return {
    paragraphs: cells.map(({ page, cell }, paragraph) => ({
      location: { page, paragraph },
      role: 'body',
      spans: spansOfText(cell),
    })),
    writeCopy: async (replacements, out) => {
      const zip = await workbook.journal.tryOut(() => {
        const twins = new Map<Sheet, Sheet>();
        for (const { paragraph, spans } of replacements) {
          const listed = cells[paragraph];
          if (!listed) continue;
          const sheet = twins.get(listed.sheet) ?? addTwin(workbook, listed.sheet);
          twins.set(listed.sheet, sheet);
          replaceText(workbook, { ...listed, sheet }, spans);
        }
        return saveWorkbook(workbook);
      });
      return writeOffice(context, out, { zip, extension: file.extension, password: file.password });
    },
  };
}

function addTwin(workbook: Workbook, source: Sheet): Sheet {
  const others = childElements(parsePart(source.frame)).filter(
    (inner) => !KEPT_ELEMENTS.has(localName(inner)),
  );
  const frame = applySplices(
    source.frame,
    others.map((inner) => replacing(inner, '')),
  );
  const twin: Sheet = {
    ...source,
    name: twinName(workbook, source),
    part: partBeside(workbook, `worksheets/sheet${freshId()}.xml`),
    source: frame,
    frame,
    attachments: { tables: [], pivotAreas: [], drawings: [] },
    rows: source.rows.map((row) => row && { ...row, cells: [], start: 0, end: 0, isChanged: true }),
    isChanged: true,
  };
  workbook.journal.set(workbook, 'sheets', [...workbook.sheets, twin]);
  const sheetReference = `'${source.name.replaceAll("'", "''")}'!`;
  forEachCell(source, ({ value, style, formula, runs, doubt }, row, column) => {
    const at = { row, column };
    const link = formula && newFormula(twin, at, sheetReference + cellName(at));
    putCell(workbook, twin, at, { ...newCell(value, style, link), runs, doubt });
  });
  return twin;
}

/** "Offer (2)", as Excel names a copy. */
function twinName({ sheets }: Workbook, source: Sheet): string {
  const taken = sheets.map(({ name }) => name);
  const nameWith = (number: number): string => `${source.name.slice(0, MAX_STEM_CHARS)} (${number})`;
  let number = 2;
  while (sheetNameFault(nameWith(number), taken) === 'sheetNameTaken') number++;
  return nameWith(number);
}
