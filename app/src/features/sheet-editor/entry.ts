// What is being typed into the formula bar.
import type { CellRange, SheetEditorState, TouchedCells } from '@folio/contract/engine/sheet-editor';
import { FUNCTION_NAMES } from '@folio/contract/engine/sheet-functions';

const MAX_SUGGESTIONS = 8;
const STARTED_NAME = /[A-Za-zÄÖÜäöü][\w.ÄÖÜäöü]*$/;

interface TextRange {
  start: number;
  end: number;
}

export interface Entry {
  /** The cell that it goes into, which stays the same while other cells are tapped for a formula. */
  range: CellRange;
  cellName: string;
  original: string;
  text: string;
  caret: TextRange;
  /** Whether we placed the caret, so that the field has to follow. */
  movesCaret: boolean;
  /** The reference that the last tap put in. The next tap replaces it. */
  tapped?: TextRange;
}

export const isFormula = ({ text }: Pick<Entry, 'text'>): boolean => text.startsWith('=');

/** A value is selected, so that typing replaces it. A formula is there to be continued. */
export function entryFor({ range, cell: { name, input: text } }: SheetEditorState): Entry {
  const caret = { start: isFormula({ text }) ? text.length : 0, end: text.length };
  return { range, cellName: name, original: text, text, caret, movesCaret: true };
}

/** The field reports its caret a moment after its text, so until then the caret is reckoned. */
export function withText(entry: Entry, text: string): Entry {
  const at = Math.max(0, entry.caret.end + text.length - entry.text.length);
  return { ...entry, text, caret: { start: at, end: at }, movesCaret: false, tapped: undefined };
}

export function withCaret(entry: Entry, caret: TextRange): Entry {
  return {
    ...entry,
    caret,
    movesCaret: false,
    tapped: caret.start === entry.tapped?.end ? entry.tapped : undefined,
  };
}

export function withInserted(entry: Entry, inserted: string, { start, end } = entry.caret): Entry {
  const at = start + inserted.length;
  const text = entry.text.slice(0, start) + inserted + entry.text.slice(end);
  return { ...entry, text, caret: { start: at, end: at }, movesCaret: true, tapped: undefined };
}

function expectsOperand(before: string): boolean {
  const isInText = before.replace(/[^"“”„]/g, '').length % 2 === 1;
  return before.startsWith('=') && !isInText && /[=(;,:+\-*/^&<>]\s*$/.test(before);
}

/** Gives nothing where a formula can't take a reference. */
export function withReference(entry: Entry, { sheet, name, sheetPrefix }: TouchedCells): Entry | undefined {
  const place = entry.tapped ?? entry.caret;
  const before = entry.text.slice(0, place.start);
  if (!expectsOperand(before)) return undefined;
  const reference = sheet === entry.range.sheet || before.endsWith(':') ? name : sheetPrefix + name;
  return {
    ...withInserted(entry, reference, place),
    tapped: { start: place.start, end: place.start + reference.length },
  };
}

function startedName({ text, caret }: Entry): string {
  return STARTED_NAME.exec(text.slice(0, caret.start))?.[0] ?? '';
}

/** The functions that start like the name being typed, and right after "=" the most used ones. */
export function suggestionsFor(entry: Entry, locale: string): string[] {
  const started = startedName(entry);
  const before = entry.text.slice(0, entry.caret.start - started.length);
  if (entry.tapped || !expectsOperand(before) || (started === '' && entry.text !== '=')) return [];
  return FUNCTION_NAMES.map(({ en, de }) => (locale.startsWith('de') ? de : en))
    .filter((name) => name.startsWith(started.toUpperCase()))
    .slice(0, MAX_SUGGESTIONS);
}

export function withFunction(entry: Entry, name: string): Entry {
  return withInserted(entry, `${name}(`, {
    ...entry.caret,
    start: entry.caret.start - startedName(entry).length,
  });
}
