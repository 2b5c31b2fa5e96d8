import { colord, extend } from 'colord';
import names from 'colord/plugins/names';
import { Dict, type PdfValue } from '../file/objects';
import { numberSyntax } from '../file/syntax';
import type { Matrix } from './matrix';

extend([names]);

/** Far finer than any printer. */
export function operands(...values: number[]): string {
  return values.map((value) => numberSyntax(Math.round(value * 1e4) / 1e4)).join(' ');
}

/** A matrix multiplies its rounding errors, so it keeps more digits. */
export function transformOperator(matrix: Matrix): string {
  return `${matrix.map((value) => numberSyntax(Math.round(value * 1e9) / 1e9)).join(' ')} cm`;
}

/** A CSS colour's parts, from 0 to 1. */
export function parseColor(css: string): { rgb: number[]; alpha: number } {
  const { r, g, b, a } = colord(css).rgba;
  return { rgb: [r / 255, g / 255, b / 255], alpha: a };
}

/** The fonts, pictures and graphics states that one content stream uses, under the names that it gives them. */
export class ResourceNames {
  readonly dictionary = new Dict();
  private readonly names = new Map<unknown, string>();

  /** `key` tells apart resources that are made afresh for each use. */
  nameOf(category: 'Font' | 'XObject' | 'ExtGState', resource: PdfValue, key: unknown = resource): string {
    const known = this.names.get(key);
    if (known) return known;
    const name = `${category[0]}${this.names.size + 1}`;
    this.dictionary.set(
      category,
      (this.dictionary.dict(category) ?? new Dict()).assign({ [name]: resource }),
    );
    this.names.set(key, `/${name}`);
    return `/${name}`;
  }
}
