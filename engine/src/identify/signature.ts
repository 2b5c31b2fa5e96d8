export type Signature =
  'pdf' | 'office' | 'rtf' | 'jpg' | 'png' | 'gif' | 'webp' | 'bmp' | 'phonePhoto' | 'text';

/** The first rule that fits wins. A mark is the bytes, written as Latin-1, that stand at an offset. */
const RULES: [Signature, ...marks: [offset: number, bytes: string][]][] = [
  ['office', [0, 'PK\x03\x04']],
  ['office', [0, '\xd0\xcf\x11\xe0']],
  ['rtf', [0, '{\\rtf']],
  ['jpg', [0, '\xff\xd8\xff']],
  ['png', [0, '\x89PNG']],
  ['gif', [0, 'GIF8'], [5, 'a']],
  ['webp', [0, 'RIFF'], [8, 'WEBP']],
  ['bmp', [0, 'BM'], [6, '\0\0\0\0']],
  ['phonePhoto', [4, 'ftyphe']],
  ['phonePhoto', [4, 'ftypmif1']],
  ['phonePhoto', [4, 'ftypavif']],
];

/** Readers accept this much before a PDF's header, and servers do put things there. */
const PDF_HEADER_WITHIN_BYTES = 1024;

function isTextByte(byte: number): boolean {
  const isLayoutControl = byte >= 0x09 && byte <= 0x0d;
  return byte >= 0x1a || isLayoutControl;
}

/** What kind of file begins with these bytes. */
export function signatureOf(head: Uint8Array): Signature | undefined {
  const start = String.fromCharCode(...head.subarray(0, PDF_HEADER_WITHIN_BYTES));
  const rule = RULES.find(([, ...marks]) =>
    marks.every(([offset, bytes]) => start.startsWith(bytes, offset)),
  );
  if (rule) return rule[0];
  if (/%PDF-\d/.test(start)) return 'pdf';
  return head.every(isTextByte) ? 'text' : undefined;
}
