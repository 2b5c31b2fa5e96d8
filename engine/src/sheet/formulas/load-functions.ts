import { allFormulas, type Workbook } from '../model/workbook';
import { worksWithoutLibrary } from './functions/index';
import { loadLibrary } from './functions/lazy-library';
import { withoutFilePrefixes } from './program';

/** A name that is called, or passed as a function. A match within quoted text only loads more than is needed. */
const FUNCTION_NAME = /_xleta\.[\w.]*|(?<![\w.\\?\u0080-\uffff])[\w.\\?\u0080-\uffff]+(?=\s*\()/gi;

const searched = new WeakSet<Workbook>();

/** Loads the functions that a workbook's file uses. None of its formulas can be compiled before this. */
export async function loadFunctionsOf(workbook: Workbook): Promise<void> {
  if (searched.has(workbook)) return;
  if (needsLibrary(workbook)) await loadLibrary();
  searched.add(workbook);
}

export function needsLibrary(workbook: Workbook): boolean {
  return formulaTextsOf(workbook).some(namesOtherFunction);
}

function namesOtherFunction(text: string): boolean {
  const names = text.match(FUNCTION_NAME) ?? [];
  return names.some((name) => !worksWithoutLibrary(withoutFilePrefixes(name)));
}

function formulaTextsOf(workbook: Workbook): string[] {
  const ofRulesAndTables = workbook.sheets.flatMap(({ setup: { formatRules, validations }, attachments }) => [
    ...[...formatRules, ...validations].flatMap(({ formulas }) => formulas),
    ...formatRules.flatMap(({ thresholds }) => thresholds.map(({ formula }) => formula)),
    ...attachments.tables.flatMap(({ columnFormulas }) => columnFormulas.map((text) => text ?? '')),
  ]);
  return ofRulesAndTables.concat(
    workbook.settings.names.map(({ formula }) => formula),
    allFormulas(workbook).map(({ text }) => text),
  );
}
