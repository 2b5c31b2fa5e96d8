import { FolioError } from '@folio/contract/errors';
import type { OfficePackage } from '../../ooxml/package';
import { namespaceOf } from '../../ooxml/package-edits';
import type { Relationship } from '../../ooxml/relationships';
import { attribute, child, childElements, parsePart, type XmlElement } from '../../ooxml/xml';
import { Journal } from '../model/journal';
import { Parts } from '../model/parts';
import type { Sheet } from '../model/sheet';
import type { Styles } from '../model/style';
import { partBeside, visibleSheets, type Workbook, type WorkbookSettings } from '../model/workbook';
import { readAttachments } from './attachments';
import { flag, numberOf } from './attributes';
import { findRows, RowReader } from './rows';
import { readSetup } from './setup';
import { readSharedStrings, unescapeText, type CellText } from './strings';
import { readStyles } from './styles';

/** Reads every sheet, with the values that the file holds for its formulas. */
export async function readWorkbook(office: OfficePackage): Promise<Workbook> {
  const parts = new Parts(office);
  const mainPart = await office.mainPart();
  const [stylesPart = partBeside({ mainPart }, 'styles.xml')] = await parts.related(mainPart, 'styles');
  const [source, relationships, styles, strings] = await Promise.all([
    parts.readText(mainPart),
    parts.relationships(mainPart),
    readWorkbookStyles({ parts, mainPart, stylesPart }),
    relatedText(parts, mainPart, 'sharedStrings').then((text) => readSharedStrings(text ?? '')),
  ]);
  const root = parsePart(source);
  const workbook: Workbook = {
    mainPart,
    stylesPart,
    namespace: namespaceOf('spreadsheetml', 'main', isStrict(root)),
    hasLostFormulas: false,
    parts,
    settings: readSettings(root),
    styles,
    sheets: [],
    journal: new Journal(),
  };
  workbook.sheets = await Promise.all(
    childElements(child(root, 'sheets')).map((entry) => readSheet(workbook, entry, relationships, strings)),
  );
  if (visibleSheets(workbook).length === 0)
    throw new FolioError('fileCorrupt', 'The workbook shows no sheet.');
  return workbook;
}

async function relatedText(parts: Parts, mainPart: string, kind: string): Promise<string | undefined> {
  const [part] = await parts.related(mainPart, kind);
  return part && parts.readText(part);
}

function isStrict(root: XmlElement): boolean {
  return Object.values(root.attributes).includes(namespaceOf('spreadsheetml', 'main', true));
}

export async function readWorkbookStyles({
  parts,
  mainPart,
  stylesPart,
}: Pick<Workbook, 'parts' | 'mainPart' | 'stylesPart'>): Promise<Styles> {
  const source = parts.has(stylesPart) ? await parts.readText(stylesPart) : undefined;
  return readStyles(source, await relatedText(parts, mainPart, 'theme'));
}

export function readSettings(root: XmlElement): WorkbookSettings {
  const calculation = child(root, 'calcPr');
  return {
    names: childElements(child(root, 'definedNames')).map((element) => ({
      name: attribute(element, 'name') ?? '',
      scope: numberOf(element, 'localSheetId'),
      formula: element.text,
    })),
    activeSheet: numberOf(child(child(root, 'bookViews'), 'workbookView'), 'activeTab') ?? 0,
    uses1904Dates: flag(child(root, 'workbookPr'), 'date1904'),
    roundsToDisplay: !flag(calculation, 'fullPrecision', true),
    iteratesCircles: flag(calculation, 'iterate'),
    recalculatesOnOpening: flag(calculation, 'fullCalcOnLoad'),
    locksSheets: flag(child(root, 'workbookProtection'), 'lockStructure'),
  };
}

/** `entry` is the sheet's element in the workbook's part. */
async function readSheet(
  { parts, styles, settings }: Workbook,
  entry: XmlElement,
  relationships: Relationship[],
  strings: CellText[],
): Promise<Sheet> {
  const name = unescapeText(attribute(entry, 'name') ?? '');
  // The modules of very old macros are sheets without a part, and not all are marked as hidden.
  const isHidden = (attribute(entry, 'state') ?? 'visible') !== 'visible' || attribute(entry, 'id') === '';
  const { kind, target: part = '' } = relationships.find(({ id }) => id === attribute(entry, 'id')) ?? {};
  if (!part && !isHidden) throw new FolioError('fileCorrupt', `The sheet ${name} is missing.`);
  const source = part ? await parts.readText(part) : '<worksheet/>';
  const rows = findRows(source);
  const frame = rows ? source.slice(0, rows.start) + source.slice(rows.end) : source;
  const sheet: Sheet = {
    name,
    part,
    isHidden,
    isWorksheet: kind === 'worksheet',
    source,
    frame,
    setup: readSetup(frame, styles, await parts.relationships(part)),
    attachments: await readAttachments(parts, part, styles.palette),
    rows: [],
    columnCount: 0,
    isChanged: false,
  };
  if (rows) new RowReader(sheet, strings, settings.uses1904Dates, rows.start).read();
  return sheet;
}
