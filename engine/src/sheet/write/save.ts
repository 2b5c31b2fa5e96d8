import { CONTENT_TYPES_PART } from '../../ooxml/package';
import { PackageEdits } from '../../ooxml/package-edits';
import { relationshipsPartOf } from '../../ooxml/relationships';
import {
  applySplices,
  attribute,
  child,
  childElements,
  localName,
  parsePart,
  type XmlElement,
} from '../../ooxml/xml';
import type { Bytes } from '../../page/context';
import { cellAt } from '../model/sheet';
import { allFormulas, type Workbook } from '../model/workbook';
import { numberOf } from '../read/attributes';
import { element, escapeText, inserting, replacing, settingAttributes } from './markup';
import { SPREADSHEET_TYPES } from './new-workbook';
import { needsExcel, SheetWriter } from './sheet-part';
import { spillMetadata } from './spill-metadata';

const BEFORE_CALCULATION = ['sheets', 'functionGroups', 'externalReferences', 'definedNames'];

/** The zip of a workbook with its edits. Parts that no edit touched are copied raw. */
export async function saveWorkbook(workbook: Workbook): Promise<Bytes> {
  const { parts, mainPart, stylesPart } = workbook;
  const edits = new PackageEdits(parts.original);
  const formulas = allFormulas(workbook);
  for (const [part, text] of parts.changes) edits.setPart(part, text);
  if (parts.has(stylesPart) && !parts.original.has(stylesPart)) {
    edits.addPart(stylesPart, await parts.readText(stylesPart), `${SPREADSHEET_TYPES}.styles+xml`);
    edits.relate(mainPart, 'styles', stylesPart);
  }

  const source = await parts.readText(mainPart);
  let main = withNewSheets(workbook, source, edits);
  const changed = workbook.sheets.filter((sheet) => sheet.isChanged);
  const spills = formulas.some(({ kind, sheet }) => kind === 'spill' && sheet.isChanged);
  const metadata = spills ? await spillMetadata(workbook, edits) : undefined;
  for (const sheet of changed) edits.setPart(sheet.part, new SheetWriter(sheet, metadata).toXml());

  if (changed.length > 0 && formulas.some((formula) => needsExcel(cellAt(formula.sheet, formula)))) {
    main = askingForCalculation(main);
  }
  if (main !== source) edits.setPart(mainPart, main);
  if (workbook.hasLostFormulas) await dropCalculationChain(workbook, edits);
  return edits.zip();
}

function withNewSheets({ sheets, parts, mainPart }: Workbook, main: string, edits: PackageEdits): string {
  const added = sheets.filter((sheet) => sheet.isChanged && !parts.original.has(sheet.part));
  const list = child(parsePart(main), 'sheets');
  if (!list || added.length === 0) return main;
  const entries = childElements(list);
  const lastId = Math.max(...entries.map((entry) => numberOf(entry, 'sheetId') ?? 0));
  // The first entry shows how this file spells and declares the relationship's attribute.
  const model = entries[0]?.attributes ?? {};
  const idAttribute = Object.keys(model).find((name) => localName({ name }) === 'id') ?? 'r:id';
  const xml = added.map(({ name, part, frame }, index) => {
    edits.addPart(part, frame, `${SPREADSHEET_TYPES}.worksheet+xml`);
    const own = { name: escapeText(name), sheetId: lastId + index + 1, state: undefined };
    return element('sheet', { ...model, ...own, [idAttribute]: edits.relate(mainPart, 'worksheet', part) });
  });
  return applySplices(main, [inserting(list, xml.join(''))]);
}

function askingForCalculation(main: string): string {
  const root = parsePart(main);
  const settings = child(root, 'calcPr');
  const splice = settings
    ? settingAttributes(settings, { fullCalcOnLoad: 1 })
    : inserting(root, '<calcPr fullCalcOnLoad="1"/>', BEFORE_CALCULATION);
  return applySplices(main, [splice]);
}

/** Excel offers to repair a chain that names a cell without a formula, and makes a new one if there is none. */
async function dropCalculationChain({ parts, mainPart }: Workbook, edits: PackageEdits): Promise<void> {
  const chain = (await parts.relationships(mainPart)).find(({ kind }) => kind === 'calcChain');
  if (!chain) return;
  const dropEntry = async (listing: string, isIt: (entry: XmlElement) => boolean): Promise<void> => {
    const source = await parts.readText(listing);
    const entries = childElements(parsePart(source)).filter(isIt);
    edits.setPart(
      listing,
      applySplices(
        source,
        entries.map((entry) => replacing(entry, '')),
      ),
    );
  };
  edits.setPart(chain.target, null);
  await dropEntry(relationshipsPartOf(mainPart), (entry) => attribute(entry, 'Id') === chain.id);
  await dropEntry(
    CONTENT_TYPES_PART,
    (entry) => attribute(entry, 'ContentType') === `${SPREADSHEET_TYPES}.calcChain+xml`,
  );
}
