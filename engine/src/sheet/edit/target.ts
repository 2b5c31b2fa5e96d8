import { parsePart } from '../../ooxml/xml';
import type { Calculator } from '../calculation/calculator';
import type { Area } from '../model/address';
import type { Sheet } from '../model/sheet';
import type { OpenWorkbook, Workbook } from '../model/workbook';
import { readAttachments } from '../read/attachments';
import { readSetup } from '../read/setup';
import { readSettings } from '../read/workbook';
import type { StyleChange } from '../write/style-sheet';

export interface Cells {
  sheet: Sheet;
  area: Area;
}

/** The cells that an edit is for, with all that it needs to change them. */
export interface Target extends OpenWorkbook, Cells {
  calculator: Calculator;
  /** The index of a style that is like another but for a change. `workbook.styles` has it once the edit is over. */
  restyled: (style: number, change: StyleChange) => number;
}

// All but the cells is edited as XML and then read again, so the model can't drift from what is saved.

export async function setFrame(
  { journal, parts, styles }: Workbook,
  sheet: Sheet,
  frame: string,
): Promise<void> {
  if (frame === sheet.frame) return;
  const setup = readSetup(frame, styles, await parts.relationships(sheet.part));
  journal.set(sheet, 'frame', frame);
  journal.set(sheet, 'setup', setup);
  journal.set(sheet, 'isChanged', true);
}

/** `owner` is the sheet that the part is attached to. */
export async function changePart(
  workbook: Workbook,
  part: string,
  owner: Sheet | undefined,
  change: (source: string) => string,
): Promise<void> {
  const { journal } = workbook;
  const source = await workbook.parts.readText(part);
  const changed = change(source);
  if (changed === source) return;
  journal.set(workbook, 'parts', workbook.parts.with(part, changed));
  if (part === workbook.mainPart) journal.set(workbook, 'settings', readSettings(parsePart(changed)));
  if (owner)
    journal.set(
      owner,
      'attachments',
      await readAttachments(workbook.parts, owner.part, workbook.styles.palette),
    );
}
