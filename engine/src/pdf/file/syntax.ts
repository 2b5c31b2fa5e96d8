import { bytesToHex } from '@noble/hashes/utils.js';
import { isIndirect, isString, type Dict, type PdfValue } from './objects';

export interface SyntaxOptions {
  /** Without it, every object is written in place. */
  numberOf?: (object: Dict | PdfValue[]) => number;
  encrypt?: (bytes: Uint8Array) => Uint8Array;
}

/** PDF has no exponents. */
export function numberSyntax(value: number): string {
  if (!Number.isFinite(value)) return '0';
  if (Math.abs(value) >= 1e21) return BigInt(value).toString();
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);
}

function nameSyntax(name: string): string {
  const escape = (character: string): string => `#${character.charCodeAt(0).toString(16).padStart(2, '0')}`;
  return `/${name.replace(/[^!-~]|[#%()/<>[\]{}]/g, escape)}`;
}

/** The text of a dictionary or an array. The indirect objects in it become references. */
export function objectSyntax(object: Dict | PdfValue[], options: SyntaxOptions): string {
  if (Array.isArray(object)) return `[${object.map((item) => valueSyntax(item, options)).join(' ')}]`;
  let text = '<<';
  for (const [key, value] of object.entries) {
    if (value !== null) text += `${nameSyntax(key)} ${valueSyntax(value, options)}`;
  }
  return `${text} >>`;
}

function valueSyntax(value: PdfValue, options: SyntaxOptions): string {
  if (typeof value === 'number') return numberSyntax(value);
  if (typeof value === 'string') return nameSyntax(value);
  if (value === null || typeof value === 'boolean') return String(value);
  if (isString(value)) return `<${bytesToHex(options.encrypt?.(value) ?? value)}>`;
  return options.numberOf && isIndirect(value)
    ? `${options.numberOf(value)} 0 R`
    : objectSyntax(value, options);
}
