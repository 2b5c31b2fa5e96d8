import type { RuleFinding } from '@folio/contract/engine/check';
import type { Paragraph } from '@folio/contract/engine/paragraphs';
import { tablesIn } from '@folio/contract/text/tables';
import { checkCaptions } from './captions';
import { checkHeadings } from './headings';
import { linesOf } from './line';
import { checkSources } from './sources';
import { checkAgainstTables } from './table-numbers';

/** All that the rules on the device find, in the document's order. They read English and German. */
export function applyRules(paragraphs: Paragraph[]): RuleFinding[] {
  const lines = linesOf(paragraphs);
  return [
    ...checkHeadings(lines),
    ...checkCaptions(lines),
    ...checkSources(lines),
    ...checkAgainstTables(lines, tablesIn(paragraphs)),
  ].sort((a, b) => a.location.paragraph - b.location.paragraph);
}
