import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** What pdf.js tells of a font, given `fontExtraProperties`. Of a font that it can't read, it tells nothing. */
interface LoadedFont {
  name?: string;
  bold?: boolean;
  italic?: boolean;
  vertical?: boolean;
  isType3Font?: boolean;
  isMonospace?: boolean;
  isSerifFont?: boolean;
  fontMatrix?: number[];
  bbox?: number[];
}

export interface PageFont {
  family: string;
  bold: boolean;
  italic: boolean;
  isVertical: boolean;
  /** The font size's share that one unit of a glyph's width takes. */
  unit: number;
  /** The height of its letters, in font sizes. Only a Type 3 font has another than 1. */
  em: number;
}

const USUAL_UNIT = 0.001;

/** PostScript names, and those of free look-alikes, by the family that an office computer has. */
const FAMILIES: [RegExp, string][] = [
  [/calibri|carlito/i, 'Calibri'],
  [/cambria|caladea/i, 'Cambria'],
  [/courier|cousine|mono(?!type)|NimbusMon|^(CM|SF)TT/i, 'Courier New'],
  [/(arial|helvetica|sans).*(narrow|cond)/i, 'Arial Narrow'],
  [/arial|helvetica|arimo|LiberationSans|NimbusSan|^(CM|SF)SS/i, 'Arial'],
  [/times|tinos|LiberationSerif|NimbusRom|^(CM|SF|LM)[A-Z]/i, 'Times New Roman'],
  [/verdana|DejaVuSans/i, 'Verdana'],
  [/segoe|NotoSans|OpenSans/i, 'Segoe UI'],
  [/tahoma/i, 'Tahoma'],
  [/aptos/i, 'Aptos'],
  [/georgia/i, 'Georgia'],
  [/garamond/i, 'Garamond'],
  [/trebuchet/i, 'Trebuchet MS'],
  [/consolas/i, 'Consolas'],
  [/palatino|palladio/i, 'Palatino Linotype'],
  [/sans|gothic/i, 'Arial'],
  [/serif|roman|minion|century|bookman|song|simsun|mincho/i, 'Times New Roman'],
];

export function describeFont(font: LoadedFont): PageFont {
  const name = (font.name ?? '').replace(/^[A-Z]{6}\+/, '');
  const [unit = USUAL_UNIT, , , unitUp = USUAL_UNIT] = font.fontMatrix ?? [];
  const [, low = 0, , high = 0] = font.bbox ?? [];
  return {
    family: FAMILIES.find(([pattern]) => pattern.test(name))?.[1] ?? familyOfKind(font),
    bold:
      Boolean(font.bold) || /bold|black|heavy|demi|-Bd|-Blk|-Medi(?!um)|^(CM|SF)(SS)?(BX|SX|B\d)/i.test(name),
    italic: Boolean(font.italic) || /ital|obli|-(Bold)?It$|^(CM|SF)(BX)?(TI|MI|SL)/i.test(name),
    isVertical: Boolean(font.vertical),
    unit,
    em: (font.isType3Font && unit > USUAL_UNIT && Math.abs((high - low) * unitUp)) || 1,
  };
}

function familyOfKind({ isMonospace, isSerifFont, isType3Font }: LoadedFont): string {
  if (isMonospace && !isType3Font) return 'Courier New';
  return isSerifFont ? 'Times New Roman' : 'Arial';
}

export async function loadPageFont(page: PDFPageProxy, id: string): Promise<PageFont> {
  return describeFont(await new Promise<LoadedFont>((resolve) => void page.commonObjs.get(id, resolve)));
}
