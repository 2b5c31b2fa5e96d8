import { substituteFor } from '../../fonts/catalogue';
import { decodedText } from '../file/decode';
import type { Widget } from './fields';

export interface WidgetStyle {
  /** The CSS font at a size. */
  font: (size: number) => string;
  /** 0 leaves the size to the reader. */
  size: number;
  color: string;
  /** From 0 for left to 1 for right. */
  alignment: number;
  background?: string;
  border?: { color: string; width: number; isUnderline: boolean };
}

/** Acrobat's names for the standard fonts, which a form need not define. */
const SHORT_FONT_NAMES = new Map(
  Object.entries({
    Cour: 'Courier',
    CoBo: 'Courier-Bold',
    TiRo: 'Times',
    TiBo: 'Times-Bold',
    HeBo: 'Helvetica-Bold',
  }),
);

/** Grey, RGB or CMYK by the number of its parts. No parts means no colour. */
function cssColor(parts: number[]): string | undefined {
  const [first, second = first, third = first, black] = parts;
  if (first === undefined) return undefined;
  const rgb = [first, second, third].map((part = 0) =>
    black === undefined ? part : (1 - part) * (1 - black),
  );
  return `rgb(${rgb.map((part) => Math.round(255 * part)).join(', ')})`;
}

/** How the form's author wants a field to look (ISO 32000, 12.7.3.3 and 12.5.6.19). */
export function styleOf({ inherited }: Widget): WidgetStyle {
  const operators = decodedText(inherited.get('DA'));
  const [, fontKey = '', size = '0'] = /\/(\S+)\s+([\d.]+)\s+Tf/.exec(operators) ?? [];
  const [, color = '0'] = /((?:[\d.]+\s+){1,4})(?:g|rg|k)\b/.exec(operators) ?? [];
  const fontName =
    inherited.dict('DR')?.dict('Font')?.dict(fontKey)?.name('BaseFont') ??
    SHORT_FONT_NAMES.get(fontKey) ??
    fontKey;
  const borderColor = cssColor(inherited.dict('MK')?.numbers('BC') ?? []);
  const borderWidth = inherited.dict('BS')?.number('W') ?? 1;
  const isUnderline = inherited.dict('BS')?.name('S') === 'U';
  return {
    font: (points) => `${/bold/i.test(fontName) ? 'bold ' : ''}${points}px ${substituteFor(fontName)}`,
    size: Number(size),
    color: cssColor(color.trim().split(/\s+/).map(Number)) ?? 'black',
    alignment: (inherited.number('Q') ?? 0) / 2,
    background: cssColor(inherited.dict('MK')?.numbers('BG') ?? []),
    border:
      borderColor && borderWidth > 0 ? { color: borderColor, width: borderWidth, isUnderline } : undefined,
  };
}
