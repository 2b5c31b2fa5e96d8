import { attribute, child, childElements, parsePart } from '../../ooxml/xml';
import type { Size } from '../../pages/source';
import { COLUMN_COUNT, heightOf, parseArea, ROW_COUNT, widthOf, type Area } from '../model/address';
import type { Sheet } from '../model/sheet';
import type { Workbook } from '../model/workbook';
import { flag, numberOf } from './attributes';

const POINTS_PER_INCH = 72;

/** Letter, Legal, A3, A4 and A5, by their ids in ECMA-376 §18.3.1.63. */
const PAPERS: Record<number, Size> = {
  1: { width: 612, height: 792 },
  5: { width: 612, height: 1008 },
  8: { width: 841.89, height: 1190.55 },
  9: { width: 595.28, height: 841.89 },
  11: { width: 419.53, height: 595.28 },
};

/** How a sheet asks to be printed. Lengths are in points. */
export interface PrintSetup {
  /** Empty when the sheet has no print area. */
  areas: Area[];
  /** The whole rows and the whole columns that every page repeats. */
  titleRows: Area | undefined;
  titleColumns: Area | undefined;
  /** Upright. */
  paper: Size | undefined;
  orientation: 'portrait' | 'landscape' | undefined;
  margins: { left: number; right: number; top: number; bottom: number };
  scale: number;
  /** The most pages across and down, in place of `scale`. 0 is any number. */
  fit: { across: number; down: number } | undefined;
  /** The rows and the columns that start a new page. */
  rowBreaks: number[];
  columnBreaks: number[];
  printsGridLines: boolean;
  isCentered: boolean;
  /** With Excel's codes, like "&CPage &P of &N". */
  header: string;
  footer: string;
}

export function readPrintSetup(workbook: Workbook, sheet: Sheet): PrintSetup {
  const root = parsePart(sheet.frame);
  const page = child(root, 'pageSetup');
  const titles = namedAreas(workbook, sheet, '_xlnm.Print_Titles');
  const orientation = attribute(page, 'orientation');
  const margin = (side: string, inches: number): number =>
    (numberOf(child(root, 'pageMargins'), side) ?? inches) * POINTS_PER_INCH;
  const breaks = (list: string): number[] =>
    childElements(child(root, list)).flatMap((element) => numberOf(element, 'id') ?? []);
  const fit = { across: numberOf(page, 'fitToWidth') ?? 1, down: numberOf(page, 'fitToHeight') ?? 1 };
  return {
    areas: namedAreas(workbook, sheet, '_xlnm.Print_Area'),
    titleRows: titles.find((area) => widthOf(area) === COLUMN_COUNT),
    titleColumns: titles.find((area) => heightOf(area) === ROW_COUNT),
    paper: PAPERS[numberOf(page, 'paperSize') ?? 0],
    orientation: orientation === 'portrait' || orientation === 'landscape' ? orientation : undefined,
    margins: {
      left: margin('left', 0.7),
      right: margin('right', 0.7),
      top: margin('top', 0.75),
      bottom: margin('bottom', 0.75),
    },
    scale: (numberOf(page, 'scale') || 100) / 100,
    fit: flag(child(child(root, 'sheetPr'), 'pageSetUpPr'), 'fitToPage') ? fit : undefined,
    rowBreaks: breaks('rowBreaks'),
    columnBreaks: breaks('colBreaks'),
    printsGridLines: flag(child(root, 'printOptions'), 'gridLines'),
    isCentered: flag(child(root, 'printOptions'), 'horizontalCentered'),
    header: child(child(root, 'headerFooter'), 'oddHeader')?.text ?? '',
    footer: child(child(root, 'headerFooter'), 'oddFooter')?.text ?? '',
  };
}

/** The areas of a name like `'Q1, net'!$A$1:$D$9,'Q1, net'!$F:$G`. */
function namedAreas({ settings, sheets }: Workbook, sheet: Sheet, name: string): Area[] {
  const found = settings.names.find((one) => one.name === name && one.scope === sheets.indexOf(sheet));
  const references = found?.formula.replace(/'[^']*'/g, '').split(',') ?? [];
  return references.flatMap((reference) => parseArea(reference.split('!')[1]) ?? []);
}
