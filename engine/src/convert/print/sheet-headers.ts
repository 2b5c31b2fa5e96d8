export interface HeaderFields {
  page: number;
  pageCount: number;
  sheetName: string;
  fileName: string;
  locale: string;
  now: Date;
}

type Side = 'left' | 'center' | 'right';

const SIDES: Record<string, Side> = { L: 'left', C: 'center', R: 'right' };

/** A font, a size, a colour or any one letter after "&" (ECMA-376 §18.3.1.39). */
const CODE = /&("[^"]*"|\d+|K[\w+-]{6}|.)/;

/** The three parts of a sheet's header or footer, with its fields filled in. Its formatting is left out. */
export function headerParts(codes: string, fields: HeaderFields): Record<Side, string> {
  const parts = { left: '', center: '', right: '' };
  let side: Side = 'center';
  for (const [index, piece] of codes.split(CODE).entries()) {
    const isCode = index % 2 === 1;
    if (isCode) side = SIDES[piece] ?? side;
    parts[side] += isCode ? fieldText(piece, fields) : piece;
  }
  return parts;
}

function fieldText(
  code: string,
  { page, pageCount, sheetName, fileName, locale, now }: HeaderFields,
): string {
  switch (code) {
    case '&':
      return '&';
    case 'P':
      return String(page);
    case 'N':
      return String(pageCount);
    case 'A':
      return sheetName;
    case 'F':
      return fileName;
    case 'D':
      return now.toLocaleDateString(locale);
    case 'T':
      return now.toLocaleTimeString(locale, { timeStyle: 'short' });
    default:
      return '';
  }
}
