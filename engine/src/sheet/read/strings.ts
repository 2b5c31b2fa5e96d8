import type { Run } from '../model/cell';
import { Scanner } from './scanner';

export interface CellText {
  text: string;
  runs: Run[] | undefined;
}

/** Characters that XML can't hold are written like "_x000D_" (ECMA-376 §22.9.2.19). */
export function unescapeText(text: string): string {
  if (!text.includes('_x')) return text;
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

export function readSharedStrings(source: string): CellText[] {
  const scanner = new Scanner(source);
  const strings: CellText[] = [];
  while (scanner.next()) {
    if (scanner.name === 'si' && !scanner.isClosing) strings.push(readCellText(scanner));
  }
  return strings;
}

/** Reads the `<si>` or `<is>` element that the scanner is at. */
export function readCellText(scanner: Scanner): CellText {
  const element = scanner.name;
  const result: CellText = { text: '', runs: undefined };
  if (scanner.isSelfClosing) return result;
  let properties = '';
  while (scanner.nextIn(element)) {
    switch (scanner.name) {
      case 't': {
        const text = unescapeText(scanner.text());
        result.text += text;
        result.runs?.push({ text, properties });
        break;
      }
      case 'r':
        result.runs ??= result.text ? [{ text: result.text, properties: '' }] : [];
        properties = '';
        break;
      case 'rPr':
        properties = takeElement(scanner).replace(/<(\/?)[\w.-]+:/g, '<$1');
        break;
      case 'rPh':
        // A reading aid for Japanese, which is not part of the text.
        takeElement(scanner);
    }
  }
  return result;
}

/** Moves to the end of the element that the scanner is at, and returns its source. */
export function takeElement(scanner: Scanner): string {
  const { name, start } = scanner;
  if (!scanner.isSelfClosing) while (scanner.nextIn(name));
  return scanner.source.slice(start, scanner.end);
}
