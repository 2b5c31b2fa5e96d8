import { applySplices, attribute, child, parsePart } from '../../ooxml/xml';
import { ownText } from '../formulas/references';
import { areaAt, areaName, cellName, type Address } from '../model/address';
import { ownFormula, type Cell, type Formula } from '../model/cell';
import { cellAt, storedArea, type Row, type Sheet } from '../model/sheet';
import { storable } from '../model/values';
import { Scanner } from '../read/scanner';
import { takeElement } from '../read/strings';
import { constantContent, resultContent, textXml } from './cell-content';
import { attributesXml, element, prefixed, prefixOf, settingAttributes } from './markup';

/** Shorter texts are joined up to this length. */
const STRETCH_LENGTH = 200_000;

/** Whether what is stored for a formula is less than its true result. */
export function needsExcel(cell: Cell | undefined): boolean {
  return cell !== undefined && (cell.doubt !== undefined || storedResult(cell) !== cell.value);
}

/** Writes a sheet's part. Rows and cells that have not changed are copied from its source. */
export class SheetWriter {
  private prefix = '';

  /** `spillMetadata` is the number by which the workbook marks a formula as spilling. */
  constructor(
    private readonly sheet: Sheet,
    private readonly spillMetadata: number | undefined,
  ) {}

  /** In stretches, so that the long untouched ones are never copied. */
  toXml(): string[] {
    const frame = this.frameWithDimension();
    const data = child(parsePart(frame), 'sheetData');
    if (!data) return [frame];
    this.prefix = prefixOf(data);
    return [
      `${frame.slice(0, data.start)}<${data.name}${attributesXml(data.attributes)}>`,
      ...this.rowsXml(),
      `</${data.name}>${frame.slice(data.end)}`,
    ];
  }

  private frameWithDimension(): string {
    const { frame } = this.sheet;
    const dimension = child(parsePart(frame), 'dimension');
    const ref = areaName(storedArea(this.sheet));
    if (!dimension || attribute(dimension, 'ref') === ref) return frame;
    return applySplices(frame, [settingAttributes(dimension, { ref })]);
  }

  private rowsXml(): string[] {
    const { source, rows } = this.sheet;
    const stretches: string[] = [];
    const add = (xml: string): void => {
      const last = stretches.pop() ?? '';
      if (last.length + xml.length < STRETCH_LENGTH) stretches.push(last + xml);
      else stretches.push(last, xml);
    };
    let untouched = { start: 0, end: 0 };
    rows.forEach((row, index) => {
      if (!row) return;
      const isUntouched =
        !row.isChanged && !row.cells.some((cell) => cell?.formula && !this.isAsInFile(cell.formula));
      if (isUntouched && row.start === untouched.end) {
        untouched.end = row.end;
        return;
      }
      add(source.slice(untouched.start, untouched.end));
      if (!isUntouched) add(this.rowXml(row, index));
      untouched = isUntouched ? { start: row.start, end: row.end } : { start: 0, end: 0 };
    });
    add(source.slice(untouched.start, untouched.end));
    return stretches;
  }

  /** A shared formula is written only in its first cell, so the others depend on that one staying. */
  private isAsInFile({ origin, home }: Formula): boolean {
    const first = cellAt(this.sheet, home)?.formula;
    return origin !== undefined && first?.origin !== undefined && first.home === home;
  }

  private tagAt(offset: number): Scanner {
    const scanner = new Scanner(this.sheet.source, offset);
    scanner.next();
    return scanner;
  }

  private rowXml(row: Row, index: number): string {
    const own = {
      r: index + 1,
      spans: undefined,
      s: row.style,
      customFormat: row.style === undefined ? undefined : 1,
      ht: row.height,
      hidden: row.isHidden ? 1 : undefined,
      customHeight: row.hasFixedHeight ? 1 : undefined,
    };
    const others = row.end > 0 ? this.tagAt(row.start).attributesBesides(Object.keys(own)) : '';
    const cells = row.cells.map((cell, column) => (cell ? this.cellXml(cell, { row: index, column }) : ''));
    return `<${this.prefix}row${attributesXml(own)}${others}>${cells.join('')}</${this.prefix}row>`;
  }

  private cellXml(cell: Cell, at: Address): string {
    const { prefix } = this;
    const opening = `<${prefix}c r="${cellName(at)}"${cell.style === 0 ? '' : ` s="${cell.style}"`}`;
    const formula = ownFormula(cell, at);
    if (cell.origin !== undefined && (!formula || (formula.kind !== 'spill' && this.isAsInFile(formula)))) {
      const tag = this.tagAt(cell.origin);
      const others = tag.attributesBesides(['r', 's']);
      if (tag.isSelfClosing) return `${opening}${others}/>`;
      const tagLength = tag.end - tag.start;
      return `${opening}${others}>${takeElement(tag).slice(tagLength)}`;
    }

    const { type, xml } = cell.formula
      ? resultContent(storedResult(cell))
      : constantContent(cell.value, cell.runs);
    const metadata = formula?.kind === 'spill' ? attributesXml({ cm: this.spillMetadata }) : '';
    const content = (formula ? this.formulaXml(formula, cell) : '') + prefixed(xml, prefix);
    return content ? `${opening}${type}${metadata}>${content}</${prefix}c>` : `${opening}/>`;
  }

  /** `ca` tells Excel to calculate the cell, and tells us that its value was left out on purpose. */
  private formulaXml(formula: Formula, { doubt }: Cell): string {
    const ca = doubt === 'outOfDate' && formula.trust === 'unreproducible' ? 1 : undefined;
    if (formula.origin !== undefined && formula.kind !== 'spill' && this.isAsInFile(formula)) {
      const tag = this.tagAt(formula.origin);
      while (tag.nextIn('c') && tag.name !== 'f');
      if (!ca) return takeElement(tag);
      return prefixed(
        `<f${tag.attributesBesides(['ca'])} ca="1">${textXml(tag.text() && formula.text)}</f>`,
        this.prefix,
      );
    }
    const array =
      formula.kind === 'plain' ? {} : { t: 'array', ref: areaName(formula.results ?? areaAt(formula)) };
    return prefixed(element('f', { ...array, ca }, textXml(ownText(formula))), this.prefix);
  }
}

/** A value that is out of date is left out, so that no reader can show it as if it were right. */
function storedResult({ value, doubt }: Cell): Cell['value'] {
  return doubt === 'outOfDate' ? null : storable(value);
}
